import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { createThemedStyles } from '../../../theme/appTheme';
import { spacing } from '../../../theme/tokens';
import type { PaneController } from '../pane/paneController';
import { useDocumentTitle } from '../useDocumentTitle';
import { SidebarTabs } from './SidebarTabs';

const SIDEBAR_WIDTH_DP = 240;

/** The sidebar of a tablet, beside the panes. */
export function SidebarPanel({ pane }: { pane: PaneController }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = useDocumentTitle(pane.documentStore);
  return (
    <SafeAreaView edges={['bottom']} role="navigation" aria-label={t('reader.sidebar.action')} style={styles.panel}>
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <SidebarTabs pane={pane} onSelectPage={pane.scrollToPage} />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { width: SIDEBAR_WIDTH_DP, borderRightWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  title: { marginTop: spacing.md, marginBottom: spacing.xs, marginHorizontal: spacing.lg },
}));
