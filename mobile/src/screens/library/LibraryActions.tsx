import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { useImportPdfs } from '../../hooks/useImportPdfs';
import { useLibraryLayout } from './useLibraryLayout';
import type { LibraryState } from './useLibraryState';

interface LibraryActionsProps {
  state: LibraryState;
  /** An empty library offers Import PDF and New note in its empty state instead. */
  hasDocuments: boolean;
}

/** The buttons of the heading row. Each adds to the open folder. */
export function LibraryActions({ state, hasDocuments }: LibraryActionsProps): ReactNode {
  const { t } = useTranslation();
  const { hasSidebar } = useLibraryLayout();
  const importPdfs = useImportPdfs();
  const folderId = state.folder?.id ?? null;
  const Button = hasSidebar ? ActionButton : IconButton;
  return (
    <>
      {!hasSidebar && (
        <IconButton
          variant="secondary"
          icon="folder-plus-outline"
          label={t('library.newFolder')}
          onPress={() => state.setDialog({ kind: 'newFolder', folderId })}
        />
      )}
      {hasDocuments && (
        <>
          <Button
            variant="secondary"
            icon="file-import-outline"
            label={t('library.importPdf')}
            onPress={() => importPdfs(folderId)}
          />
          <Button
            variant="primary"
            icon="plus"
            label={t('library.newNote')}
            onPress={() => state.setDialog({ kind: 'newNote', folderId })}
          />
        </>
      )}
    </>
  );
}
