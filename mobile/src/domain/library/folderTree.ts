import { groupByKey } from '../collections';
import type { Folder } from '../entities/folder';
import { sortByName } from './itemNames';

export interface FolderNode extends Folder {
  /** The ids of the enclosing folders, outermost first. */
  ancestorIds: readonly string[];
  subfolderCount: number;
  /** Includes the documents in subfolders. */
  documentCount: number;
}

/** Returns the folder `folderId` and its ancestors, innermost first. It stops at a missing parent or a cycle. */
export function getFolderChain(foldersById: ReadonlyMap<string, Folder>, folderId: string | null): Folder[] {
  const chain: Folder[] = [];
  let folder = folderId === null ? undefined : foldersById.get(folderId);
  while (folder && !chain.includes(folder)) {
    chain.push(folder);
    folder = folder.parentId === null ? undefined : foldersById.get(folder.parentId);
  }
  return chain;
}

export function indexFoldersById(folders: readonly Folder[]): Map<string, Folder> {
  return new Map(folders.map((folder) => [folder.id, folder]));
}

/**
 * Returns the folders outside Trash, depth first and by name. A folder whose parent is missing, in Trash or its own
 * descendant (concurrent moves on two devices) is placed at the root, so that it stays reachable.
 */
export function buildFolderTree(
  folders: readonly Folder[],
  documentCounts: ReadonlyMap<string | null, number>,
): FolderNode[] {
  const liveFolders = folders.filter((folder) => folder.deletedAt === null);
  const foldersById = indexFoldersById(liveFolders);
  const foldersByParentId = groupByKey(
    sortByName(liveFolders, (folder) => folder.name),
    (folder) => {
      const ancestors = getFolderChain(foldersById, folder.parentId);
      return ancestors.length === 0 || ancestors.includes(folder) ? null : folder.parentId;
    },
  );

  function buildNodes(parentId: string | null, ancestorIds: readonly string[]): FolderNode[] {
    return (foldersByParentId.get(parentId) ?? []).flatMap((folder) => {
      const descendants = buildNodes(folder.id, [...ancestorIds, folder.id]);
      const subfolderCount = foldersByParentId.get(folder.id)?.length ?? 0;
      const documentCount = [folder, ...descendants].reduce((sum, { id }) => sum + (documentCounts.get(id) ?? 0), 0);
      return [{ ...folder, parentId, ancestorIds, subfolderCount, documentCount }, ...descendants];
    });
  }

  return buildNodes(null, []);
}

/** Returns whether `node` is one of `folderIds` or a descendant of one. */
export function isInSubtree(node: FolderNode, folderIds: readonly string[]): boolean {
  return [node.id, ...node.ancestorIds].some((id) => folderIds.includes(id));
}

/** Returns `folderIds` and the ids of the folders that the Library displays inside them. */
export function listSubtreeIds(folders: readonly Folder[], folderIds: readonly string[]): string[] {
  return buildFolderTree(folders, new Map())
    .filter((node) => isInSubtree(node, folderIds))
    .map((node) => node.id);
}
