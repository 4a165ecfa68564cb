import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type MenuItem, MenuSheet } from '../../../components/MenuSheet';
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
  const title = useDocumentTitle(pane.documentStore);

  const overflowActions = isCondensed ? [actions.sidebar, actions.redo, actions.layout, actions.split] : [];
  const items: MenuItem[] = [
    ...overflowActions.map(({ label, icon, disabled, onPress }) => ({ label, icon, disabled, onPress })),
    { label: t('reader.goTo.title'), icon: 'dialpad', onPress: () => openDialog({ kind: 'goToPage' }) },
  ];
  return <MenuSheet title={title} items={items} onClose={closeDialog} />;
}
