import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { getSaveErrorKey } from '../../../hooks/useOpenDocument';
import type { DocumentStore } from '../../../stores/documentStore';
import { createThemedStyles } from '../../../theme/appTheme';
import { MAX_COLUMN_WIDTH_DP, spacing } from '../../../theme/tokens';

/** Stays over the top of the pane for as long as an edit cannot be saved. */
export function SaveErrorBanner({ documentStore }: { documentStore: DocumentStore }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const saveError = useStore(documentStore, (state) => state.saveError);
  if (!saveError) return null;
  return (
    <View style={styles.container}>
      <NoticeBanner
        tone="danger"
        message={t(getSaveErrorKey(saveError))}
        action={{ label: t('common.retry'), onPress: documentStore.flushEdits }}
        style={styles.banner}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  container: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: MAX_COLUMN_WIDTH_DP, boxShadow: shadows.floating },
}));
