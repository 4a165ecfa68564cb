import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { MenuItem } from '../../../components/MenuSheet';
import type { Page } from '../../../domain/entities/page';
import type { PaneController } from '../pane/paneController';
import { useReaderStore } from '../ReaderContext';
import { useBookmarks } from './useBookmarks';
import { usePageActions } from './usePageActions';

type PageMenuItems = Record<'bookmark' | 'add' | 'merge' | 'move' | 'delete', MenuItem>;

/** Returns a function that builds the menu items of a page. */
export function usePageMenuItems(pane: PaneController): (page: Page) => PageMenuItems {
  const { t } = useTranslation();
  const { openDialog } = useReaderStore();
  const { deletePage } = usePageActions(pane);
  const { bookmarkedPageIds, toggleBookmark } = useBookmarks(pane.documentStore);
  const isOnlyPage = useStore(pane.documentStore, (state) => state.pages.length === 1);

  return (page) => ({
    bookmark: {
      label: bookmarkedPageIds.has(page.id)
        ? t('reader.pages.removeBookmark')
        : t('reader.pages.addBookmark', { pageNumber: page.index + 1 }),
      icon: bookmarkedPageIds.has(page.id) ? 'bookmark-remove-outline' : 'bookmark-outline',
      onPress: () => toggleBookmark(page.id),
    },
    add: {
      label: t('reader.pages.addAfter'),
      icon: 'file-plus-outline',
      onPress: () => openDialog({ kind: 'addPage', page }),
    },
    merge: { label: t('reader.merge.action'), icon: 'call-merge', onPress: () => openDialog({ kind: 'merge', page }) },
    move: {
      label: t('reader.pages.move'),
      description: t('reader.pages.moveHint'),
      icon: 'swap-vertical',
      disabled: isOnlyPage,
      onPress: () => openDialog({ kind: 'movePage', page }),
    },
    delete: {
      label: t('reader.pages.delete'),
      description: isOnlyPage ? t('reader.pages.onlyPage') : undefined,
      icon: 'trash-can-outline',
      isDestructive: true,
      disabled: isOnlyPage,
      onPress: () => deletePage(page),
    },
  });
}
