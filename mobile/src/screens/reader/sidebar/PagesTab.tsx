import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../../theme/tokens';
import { AddPageButton } from '../pages/AddPageButton';
import { PageCell } from '../pages/PageCell';
import { PageGrid } from '../pages/PageGrid';
import { useBookmarks } from '../pages/useBookmarks';
import { usePageActions } from '../pages/usePageActions';
import { useReaderStore } from '../ReaderContext';
import type { SidebarTabProps } from './sidebarTab';

export function PagesTab({ pane, onSelectPage }: SidebarTabProps): ReactNode {
  const { openDialog } = useReaderStore();
  const pages = useStore(pane.documentStore, (state) => state.pages);
  const currentPages = useStore(pane.store, (state) => state.currentPages);
  const { bookmarkedPageIds } = useBookmarks(pane.documentStore);
  const { movePage } = usePageActions(pane);
  return (
    <View style={styles.tab}>
      <PageGrid
        pages={pages}
        revealedPage={currentPages[0]}
        onMovePage={movePage}
        renderCell={(page, grid) => (
          <PageCell
            page={page}
            grid={grid}
            isCurrent={currentPages.some(({ id }) => id === page.id)}
            isBookmarked={bookmarkedPageIds.has(page.id)}
            onPress={() => onSelectPage(page.id)}
            onOpenMenu={() => openDialog({ kind: 'pageMenu', page })}
          />
        )}
      />
      <AddPageButton pane={pane} style={styles.addButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, paddingHorizontal: spacing.sm },
  addButton: { margin: spacing.sm },
});
