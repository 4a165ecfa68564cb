import { findFolder } from '../../db/repositories/folderRepository';
import { MAX_FOLDER_NAME_LENGTH } from '../../domain/entities/folder';
import { MAX_TITLE_LENGTH, parseName } from '../../domain/library/itemNames';
import { type LibraryServices, runLibraryChange } from './libraryChange';

export function renameFolder(services: LibraryServices, id: string, name: string): Promise<void> {
  return runLibraryChange(services, async ({ transaction, writeFolders }) => {
    const folder = await findFolder(transaction, id);
    if (!folder) throw new Error(`no folder has id ${id}`);
    await writeFolders([{ ...folder, name: parseName(name, MAX_FOLDER_NAME_LENGTH) }]);
  });
}

export function renameDocument(services: LibraryServices, id: string, title: string): Promise<void> {
  return runLibraryChange(services, ({ writeDocuments }) =>
    writeDocuments([id], { title: parseName(title, MAX_TITLE_LENGTH) }),
  );
}
