import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../theme/tokens';
import type { PaneController } from '../pane/paneController';
import { useReaderStore } from '../ReaderContext';
import { useDocumentTitle } from '../useDocumentTitle';
import { SidebarTabs } from './SidebarTabs';

interface SidebarSheetProps {
  pane: PaneController;
  /** The sheets that open over this one. */
  children: ReactNode;
}

/** The sidebar of a phone. It closes when a page is chosen. */
export function SidebarSheet({ pane, children }: SidebarSheetProps): ReactNode {
  const readerStore = useReaderStore();
  const title = useDocumentTitle(pane.documentStore);
  const closeSidebar = (): void => readerStore.setState({ isSidebarOpen: false });

  function showPage(pageId: string): void {
    pane.scrollToPage(pageId);
    closeSidebar();
  }

  return (
    <Sheet title={title} isScrollable={false} onClose={closeSidebar}>
      <View style={styles.content}>
        <SidebarTabs pane={pane} onSelectPage={showPage} />
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { height: 600, flexShrink: 1, marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
});
