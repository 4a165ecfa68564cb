import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { type MenuItem, MenuSheet } from '../../../components/MenuSheet';
import type { Page } from '../../../domain/entities/page';
import { usePracticeMenuItems } from '../../omr/usePracticeMenuItems';
import { usePageMenuItems } from '../pages/usePageMenuItems';
import type { PaneController } from '../pane/paneController';
import { useReaderStore } from '../ReaderContext';
import { useDocumentTitle } from '../useDocumentTitle';
import { useReaderActions } from './useReaderActions';
import { useTopBarLayout } from './useTopBarLayout';

export function MoreMenu({ pane }: { pane: PaneController }): ReactNode {
  const { t } = useTranslation();
  const { openDialog, closeDialog } = useReaderStore();
  const { isCondensed } = useTopBarLayout();
  const actions = useReaderActions(pane);
  const buildPageItems = usePageMenuItems(pane);
  const listPracticeItems = usePracticeMenuItems();
  const document = useStore(pane.documentStore, (state) => state.document);
  const title = useDocumentTitle(pane.documentStore);
  const currentPage = useStore(pane.store, (state) => state.currentPages[0]);

  function listPageItems(page: Page): MenuItem[] {
    const { bookmark, add, merge } = buildPageItems(page);
    const openPageMenu = (): void => openDialog({ kind: 'pageMenu', page });
    return [
      bookmark,
      add,
      { label: t('reader.pages.moveOrDelete'), icon: 'file-edit-outline', onPress: openPageMenu },
      merge,
    ];
  }

  const overflowActions = isCondensed
    ? [actions.sidebar, actions.search, actions.redo, actions.layout, actions.split]
    : [];
  const items: MenuItem[] = [
    ...overflowActions.map(({ label, icon, disabled, onPress }) => ({ label, icon, disabled, onPress })),
    { label: t('reader.goTo.title'), icon: 'dialpad', onPress: () => openDialog({ kind: 'goToPage' }) },
    ...(currentPage ? listPageItems(currentPage) : []),
    ...(document ? listPracticeItems(document) : []),
    { label: t('lectures.title'), icon: 'play-box-outline', onPress: () => openDialog({ kind: 'lectures' }) },
    { label: t('library.rename'), icon: 'pencil-outline', onPress: () => openDialog({ kind: 'rename' }) },
    { label: t('pdfExport.action'), icon: 'export-variant', onPress: () => openDialog({ kind: 'export' }) },
  ];
  return <MenuSheet title={title} items={items} onClose={closeDialog} />;
}
