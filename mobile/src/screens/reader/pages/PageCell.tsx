import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PageThumbnail } from '../../../components/PageThumbnail';
import { Touchable } from '../../../components/Touchable';
import type { Page } from '../../../domain/entities/page';
import { CELL_LABEL_HEIGHT_DP, CELL_PADDING_DP, type ThumbnailGrid } from '../../../domain/thumbnailGrid';
import { createThemedStyles } from '../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../../theme/tokens';

const RING_OFFSET_DP = 4;
/** The menu button extends over the bottom of the thumbnail, to reach the minimum touch target. */
const MENU_OVERLAP_DP = MIN_TOUCH_TARGET_DP - CELL_LABEL_HEIGHT_DP;

interface PageCellProps {
  page: Page;
  grid: ThumbnailGrid;
  isCurrent: boolean;
  isBookmarked?: boolean;
  onPress(): void;
  /** Makes the page number a menu button. */
  onOpenMenu?(): void;
}

export function PageCell({ page, grid, isCurrent, isBookmarked, onPress, onOpenMenu }: PageCellProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const pageNumber = page.index + 1;
  const numberLabel = (
    <AppText
      aria-hidden
      variant={isCurrent ? 'captionStrong' : 'caption'}
      color={isCurrent ? 'label' : 'tertiaryLabel'}
    >
      {pageNumber}
    </AppText>
  );
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={t(isBookmarked ? 'reader.pages.bookmarkedPage' : 'reader.pages.page', { pageNumber })}
        aria-selected={isCurrent}
        onPress={onPress}
        style={[styles.thumbnailArea, grid.thumbnailSize]}
      >
        <View>
          {isCurrent && <View style={styles.ring} />}
          <PageThumbnail page={page} {...grid.thumbnailSize} />
          {isBookmarked && (
            <View style={styles.bookmark}>
              <AppIcon name="bookmark" size={14} color="onPrimary" />
            </View>
          )}
        </View>
      </Touchable>
      {onOpenMenu ? (
        <Touchable
          aria-label={t('reader.pages.options', { pageNumber })}
          onPress={onOpenMenu}
          style={[styles.label, styles.menuButton]}
        >
          {numberLabel}
          <AppIcon name="chevron-down" size={16} color="tertiaryLabel" />
        </Touchable>
      ) : (
        <View style={styles.label}>{numberLabel}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, paddingTop: CELL_PADDING_DP, paddingHorizontal: CELL_PADDING_DP },
  thumbnailArea: { alignItems: 'center', justifyContent: 'flex-end' },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET_DP,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.link,
  },
  bookmark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  menuButton: { marginTop: -MENU_OVERLAP_DP, paddingTop: MENU_OVERLAP_DP },
}));
