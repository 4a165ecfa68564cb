import { millisecondsInDay } from 'date-fns/constants';
import type { Document } from '../entities/document';
import type { Folder } from '../entities/folder';
import { getFolderChain, indexFoldersById } from './folderTree';
import type { ItemIds } from './libraryItems';

export const TRASH_RETENTION_DAYS = 30;

/** One deleted document, or one deleted folder with everything that was deleted along with it. */
export interface TrashEntry extends ItemIds {
  id: string;
  name: string;
  deletedAt: number;
  /** Null for a folder. */
  document: Document | null;
  folderIds: string[];
  documentIds: string[];
}

/** Groups the items in Trash into entries, newest first. `folders` includes the folders outside Trash. */
export function buildTrashEntries(folders: readonly Folder[], documents: readonly Document[]): TrashEntry[] {
  const foldersById = indexFoldersById(folders);
  const entriesById = new Map<string, TrashEntry>();

  /** An item belongs to the entry of the outermost enclosing folder that was deleted at the same instant. */
  function getEntry(
    item: Pick<TrashEntry, 'id' | 'name' | 'deletedAt' | 'document'>,
    parentId: string | null,
  ): TrashEntry {
    let root = item;
    for (const { id, name, deletedAt } of getFolderChain(foldersById, parentId)) {
      if (deletedAt !== item.deletedAt) break;
      root = { id, name, deletedAt, document: null };
    }
    const entry = entriesById.get(root.id) ?? { ...root, folderIds: [], documentIds: [] };
    entriesById.set(root.id, entry);
    return entry;
  }

  for (const { id, name, deletedAt, parentId } of folders) {
    if (deletedAt !== null) getEntry({ id, name, deletedAt, document: null }, parentId).folderIds.push(id);
  }
  for (const document of documents) {
    const { id, title, deletedAt, folderId } = document;
    if (deletedAt !== null) getEntry({ id, name: title, deletedAt, document }, folderId).documentIds.push(id);
  }
  return [...entriesById.values()].sort((first, second) => second.deletedAt - first.deletedAt);
}

/** Returns the number of days, rounded up, until the entry is deleted permanently. At 0 it has expired. */
export function getRemainingDayCount({ deletedAt }: TrashEntry, currentTime: number): number {
  const elapsedDayCount = Math.max(0, Math.floor((currentTime - deletedAt) / millisecondsInDay));
  return Math.max(0, TRASH_RETENTION_DAYS - elapsedDayCount);
}

export function collectItemIds(entries: readonly TrashEntry[]): ItemIds {
  return {
    folderIds: entries.flatMap((entry) => entry.folderIds),
    documentIds: entries.flatMap((entry) => entry.documentIds),
  };
}
