import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useOpenDocument } from '../../../hooks/useOpenDocument';
import { createThemedStyles } from '../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../../theme/tokens';
import type { DocumentPosition } from '../readerStore';
import { useDocumentTitle } from '../useDocumentTitle';

/** Names where the last jump began. */
export function BackChip({ origin, onPress }: { origin: DocumentPosition; onPress(): void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const documentStore = useOpenDocument(origin.documentId);
  const title = useDocumentTitle(documentStore);
  const page = useStore(documentStore, (state) => state.pages).find(({ id }) => id === origin.pageId);
  const label = page ? t('links.backToPage', { title, pageNumber: page.index + 1 }) : t('links.backToPrevious');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        <AppIcon name="arrow-u-left-top" size={18} color="background" />
        <AppText
          variant="captionStrong"
          color="background"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  target: { minHeight: MIN_TOUCH_TARGET_DP, maxWidth: 420, flexShrink: 1, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    // In the dark theme the chip is nearly white, and needs an edge over a white page.
    borderWidth: 1,
    borderColor: colors.onPrimary,
    backgroundColor: colors.label,
    boxShadow: shadows.soft,
  },
  label: { flexShrink: 1 },
}));
