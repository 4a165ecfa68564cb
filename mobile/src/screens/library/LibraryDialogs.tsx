import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { NameSheet } from '../../components/NameSheet';
import { useServices } from '../../contexts/ServicesContext';
import type { Document } from '../../domain/entities/document';
import { MAX_FOLDER_NAME_LENGTH } from '../../domain/entities/folder';
import type { FolderNode } from '../../domain/library/folderTree';
import { MAX_TITLE_LENGTH } from '../../domain/library/itemNames';
import { TRASH_RETENTION_DAYS } from '../../domain/library/trashEntries';
import { createFolder } from '../../services/library/createFolder';
import { renameDocument, renameFolder } from '../../services/library/renameItems';
import { ExportSheet } from '../export/ExportSheet';
import { usePracticeMenuItems } from '../omr/usePracticeMenuItems';
import { MoveSheet } from './MoveSheet';
import { NewNoteSheet } from './NewNoteSheet';
import { useItemActions } from './useItemActions';
import type { LibraryState } from './useLibraryState';

interface LibraryDialogsProps {
  state: LibraryState;
  folderTree: readonly FolderNode[];
}

export function LibraryDialogs({ state, folderTree }: LibraryDialogsProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { moveToFolder, deleteItems } = useItemActions();
  const listPracticeItems = usePracticeMenuItems();
  const { dialog, setDialog } = state;
  const closeDialog = (): void => setDialog(null);

  const renameItem = { label: t('library.rename'), icon: 'pencil-outline' } as const;
  const moveItem = { label: t('library.move.action'), icon: 'folder-move-outline' } as const;
  const deleteItem = { label: t('common.delete'), icon: 'trash-can-outline', isDestructive: true } as const;

  function buildDocumentMenu(document: Document): MenuItem[] {
    const items = { folderIds: [], documentIds: [document.id] };
    return [
      ...listPracticeItems(document),
      { ...renameItem, onPress: () => setDialog({ kind: 'renameDocument', document }) },
      { ...moveItem, onPress: () => setDialog({ kind: 'move', items, originId: document.folderId }) },
      { label: t('pdfExport.action'), icon: 'export-variant', onPress: () => setDialog({ kind: 'export', document }) },
      {
        label: t('library.selection.start'),
        icon: 'check-circle-outline',
        onPress: () => state.toggleSelection(document.id),
      },
      { ...deleteItem, onPress: () => deleteItems(items) },
    ];
  }

  function buildFolderMenu(folder: FolderNode): MenuItem[] {
    const items = { folderIds: [folder.id], documentIds: [] };
    const isEmpty = folder.documentCount === 0 && folder.subfolderCount === 0;
    return [
      {
        label: t('library.newSubfolder'),
        icon: 'folder-plus-outline',
        onPress: () => setDialog({ kind: 'newFolder', folderId: folder.id }),
      },
      { ...renameItem, onPress: () => setDialog({ kind: 'renameFolder', folder }) },
      { ...moveItem, onPress: () => setDialog({ kind: 'move', items, originId: folder.parentId }) },
      { ...deleteItem, onPress: () => (isEmpty ? deleteItems(items) : setDialog({ kind: 'deleteFolder', folder })) },
    ];
  }

  if (dialog === null) return null;
  switch (dialog.kind) {
    case 'documentMenu':
      return (
        <MenuSheet title={dialog.document.title} items={buildDocumentMenu(dialog.document)} onClose={closeDialog} />
      );
    case 'folderMenu':
      return <MenuSheet title={dialog.folder.name} items={buildFolderMenu(dialog.folder)} onClose={closeDialog} />;
    case 'move':
      return (
        <MoveSheet
          items={dialog.items}
          originId={dialog.originId}
          folderTree={folderTree}
          onSelect={(destination) => {
            closeDialog();
            state.setSelectedIds(null);
            moveToFolder(dialog.items, destination);
          }}
          onClose={closeDialog}
        />
      );
    case 'export':
      return <ExportSheet documentId={dialog.document.id} onClose={closeDialog} />;
    case 'newNote':
      return <NewNoteSheet folderId={dialog.folderId} onClose={closeDialog} />;
    case 'newFolder':
      return (
        <NameSheet
          title={t('library.newFolder')}
          label={t('library.folderName')}
          confirmLabel={t('library.createFolder')}
          maxLength={MAX_FOLDER_NAME_LENGTH}
          onSubmit={(name) => createFolder(services, { name, parentId: dialog.folderId })}
          onClose={closeDialog}
        />
      );
    case 'renameFolder':
      return (
        <NameSheet
          title={t('library.rename')}
          label={t('library.folderName')}
          confirmLabel={t('common.save')}
          initialName={dialog.folder.name}
          maxLength={MAX_FOLDER_NAME_LENGTH}
          onSubmit={(name) => renameFolder(services, dialog.folder.id, name)}
          onClose={closeDialog}
        />
      );
    case 'renameDocument':
      return (
        <NameSheet
          title={t('library.rename')}
          label={t('library.title')}
          confirmLabel={t('common.save')}
          initialName={dialog.document.title}
          maxLength={MAX_TITLE_LENGTH}
          onSubmit={(title) => renameDocument(services, dialog.document.id, title)}
          onClose={closeDialog}
        />
      );
    case 'deleteFolder':
      return (
        <ConfirmationSheet
          isDestructive
          title={t('library.delete.folderTitle', { name: dialog.folder.name })}
          message={t('library.delete.folderMessage', { dayCount: TRASH_RETENTION_DAYS })}
          confirmLabel={t('library.delete.confirm')}
          onConfirm={() => {
            closeDialog();
            deleteItems({ folderIds: [dialog.folder.id], documentIds: [] });
          }}
          onClose={closeDialog}
        />
      );
  }
}
