import type { Queryable } from '../../db/database';
import { listFolders } from '../../db/repositories/folderRepository';
import {
  listDocumentIdsInFolders,
  listDocumentsByIds,
  listTrashedDocuments,
} from '../../db/repositories/libraryRepository';
import { getFolderChain, indexFoldersById, listSubtreeIds } from '../../domain/library/folderTree';
import type { ItemIds } from '../../domain/library/libraryItems';
import { buildTrashEntries, type TrashEntry } from '../../domain/library/trashEntries';
import { type LibraryServices, runLibraryChange } from './libraryChange';

export async function listTrashEntries(database: Queryable): Promise<TrashEntry[]> {
  return buildTrashEntries(await listFolders(database), await listTrashedDocuments(database));
}

/** Moves the items and the contents of the folders to Trash, and returns the ids of everything that it moved. */
export function moveToTrash(services: LibraryServices, items: ItemIds): Promise<ItemIds> {
  return runLibraryChange(services, async ({ transaction, timestamp, writeFolders, writeDocuments }) => {
    const folders = await listFolders(transaction);
    const folderIds = listSubtreeIds(folders, items.folderIds);
    const trashedFolders = folders.filter((folder) => folderIds.includes(folder.id));
    const documentIds = [
      ...new Set([...items.documentIds, ...(await listDocumentIdsInFolders(transaction, folderIds))]),
    ];
    await writeFolders(trashedFolders.map((folder) => ({ ...folder, deletedAt: timestamp })));
    await writeDocuments(documentIds, { deletedAt: timestamp });
    return { folderIds, documentIds };
  });
}

/** Returns the items to their original folders. An enclosing folder in Trash is restored too, without its other contents. */
export function restoreFromTrash(services: LibraryServices, { folderIds, documentIds }: ItemIds): Promise<void> {
  return runLibraryChange(services, async ({ transaction, writeFolders, writeDocuments }) => {
    const foldersById = indexFoldersById(await listFolders(transaction));
    const documents = await listDocumentsByIds(transaction, documentIds);
    const innermostIds = [...folderIds, ...documents.map((document) => document.folderId)];
    const requiredFolders = new Set(innermostIds.flatMap((id) => getFolderChain(foldersById, id)));
    const trashedFolders = [...requiredFolders].filter((folder) => folder.deletedAt !== null);
    await writeFolders(trashedFolders.map((folder) => ({ ...folder, deletedAt: null })));
    await writeDocuments(documentIds, { deletedAt: null });
  });
}
