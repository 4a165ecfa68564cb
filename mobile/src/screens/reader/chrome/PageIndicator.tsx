import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { getItemAt } from '../../../domain/collections';
import { formatPageRange } from '../../../domain/pageNumbers';
import { createThemedStyles } from '../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../../theme/tokens';
import { GoToPageSheet } from '../pages/GoToPageSheet';
import { useBookmarks } from '../pages/useBookmarks';
import type { PaneController } from '../pane/paneController';
import { PageScrubber } from './PageScrubber';

interface PageIndicatorProps {
  pane: PaneController;
  /** The height of the system area that overlaps the pane's bottom edge, in dp. */
  bottomInset?: number;
  /** A control at the other end of the indicator's row. */
  children?: ReactNode;
}

/** Floats over the bottom of a pane. A press shows the scrubber and the button that asks for a page number. */
export function PageIndicator({ pane, bottomInset = 0, children }: PageIndicatorProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pages = useStore(pane.documentStore, (state) => state.pages);
  const currentPages = useStore(pane.store, (state) => state.currentPages);
  const { bookmarkedPageIds } = useBookmarks(pane.documentStore);
  const isBookmarked = currentPages.some((page) => bookmarkedPageIds.has(page.id));
  const firstIndex = currentPages[0]?.index ?? 0;
  const range = formatPageRange({ firstIndex, lastIndex: currentPages.at(-1)?.index ?? 0 });
  const pageCount = pages.length;
  const isArranged = currentPages.length > 0;
  const hasScrubber = isExpanded && pageCount > 1;

  const pill = (
    <View style={[styles.surface, styles.pill]}>
      {isBookmarked && <AppIcon name="bookmark" size={16} color="link" />}
      <AppText variant="captionStrong" color="secondaryLabel" style={styles.pageNumbers}>
        {`${range} / ${pageCount}`}
      </AppText>
      {hasScrubber && <AppIcon name="chevron-down" size={16} color="secondaryLabel" />}
    </View>
  );
  return (
    <View style={[styles.container, { bottom: bottomInset + spacing.sm }]}>
      {hasScrubber && (
        <View style={[styles.surface, styles.scrubberBar]}>
          <PageScrubber
            pageIndex={firstIndex}
            pageCount={pageCount}
            pageStep={currentPages.length}
            onChange={(pageIndex) => pane.scrollToPage(getItemAt(pages, pageIndex).id)}
          />
          <IconButton icon="dialpad" label={t('reader.goTo.title')} onPress={() => setIsSheetOpen(true)} />
        </View>
      )}
      <View style={styles.row}>
        {children}
        {isArranged && pageCount === 1 && <View style={[styles.target, styles.inert]}>{pill}</View>}
        {isArranged && pageCount > 1 && (
          <Touchable
            aria-label={t('reader.goTo.indicator', { range, pageCount })}
            aria-expanded={hasScrubber}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.target}
          >
            {pill}
          </Touchable>
        )}
      </View>
      {isSheetOpen && <GoToPageSheet pane={pane} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, gap: spacing.xs, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  target: { minHeight: MIN_TOUCH_TARGET_DP, justifyContent: 'center', marginLeft: 'auto' },
  inert: { pointerEvents: 'none' },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
  pill: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  pageNumbers: { fontVariant: ['tabular-nums'] },
  scrubberBar: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'flex-end',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
}));
