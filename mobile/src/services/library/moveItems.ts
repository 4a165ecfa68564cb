import { listFolders } from '../../db/repositories/folderRepository';
import { listDocumentsByIds } from '../../db/repositories/libraryRepository';
import { groupByKey } from '../../domain/collections';
import { getFolderChain, indexFoldersById } from '../../domain/library/folderTree';
import type { ItemIds } from '../../domain/library/libraryItems';
import { type LibraryChange, type LibraryServices, runLibraryChange } from './libraryChange';

export interface ItemMove extends ItemIds {
  /** Null is the root of the library. */
  destinationId: string | null;
}

export class FolderCycleError extends Error {
  constructor(folderId: string, destinationId: string | null) {
    super(`destinationId ${destinationId} is folder ${folderId} or one of its descendants`);
  }
}

/** Stores the parent that the Library displays for each folder in a cycle, which would otherwise block or follow a move. */
async function breakFolderCycles({ transaction, writeFolders }: LibraryChange): Promise<void> {
  const folders = await listFolders(transaction);
  const foldersById = indexFoldersById(folders);
  const cycleMembers = folders.filter((folder) => getFolderChain(foldersById, folder.parentId).includes(folder));
  await writeFolders(cycleMembers.map((folder) => ({ ...folder, parentId: null })));
}

async function writeMove(
  change: LibraryChange,
  { folderIds, documentIds, destinationId }: ItemMove,
): Promise<ItemMove[]> {
  const folders = await listFolders(change.transaction);
  const destinationChain = getFolderChain(indexFoldersById(folders), destinationId);
  const enclosingFolder = destinationChain.find((folder) => folderIds.includes(folder.id));
  if (enclosingFolder) throw new FolderCycleError(enclosingFolder.id, destinationId);

  const movedFolders = folders.filter((folder) => folderIds.includes(folder.id));
  const documents = await listDocumentsByIds(change.transaction, documentIds);
  const documentsByFolderId = groupByKey(documents, (document) => document.folderId);
  await change.writeFolders(movedFolders.map((folder) => ({ ...folder, parentId: destinationId })));
  await change.writeDocuments(documentIds, { folderId: destinationId });

  return [
    ...movedFolders.map((folder) => ({ folderIds: [folder.id], documentIds: [], destinationId: folder.parentId })),
    ...[...documentsByFolderId].map(([folderId, group]) => ({
      folderIds: [],
      documentIds: group.map((document) => document.id),
      destinationId: folderId,
    })),
  ];
}

/** Applies `moves` atomically, and returns the moves that undo them. */
export function moveItems(services: LibraryServices, moves: readonly ItemMove[]): Promise<ItemMove[]> {
  return runLibraryChange(services, async (change) => {
    if (moves.some((move) => move.folderIds.length > 0)) await breakFolderCycles(change);
    const inverseMoves: ItemMove[] = [];
    for (const move of moves) inverseMoves.unshift(...(await writeMove(change, move)));
    return inverseMoves;
  });
}
