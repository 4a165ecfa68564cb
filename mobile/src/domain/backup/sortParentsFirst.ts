import type { Folder } from '../entities/folder';

/** Orders `folderIds` so that each folder comes after its ancestors. */
export function sortParentsFirst(folderIds: readonly string[], folders: readonly Folder[]): string[] {
  const parentIds = new Map(folders.map((folder) => [folder.id, folder.parentId]));

  function countAncestors(folderId: string): number {
    const ancestorIds = new Set<string>();
    for (let id = parentIds.get(folderId); id && !ancestorIds.has(id); id = parentIds.get(id)) ancestorIds.add(id);
    return ancestorIds.size;
  }

  return [...folderIds].sort((first, second) => countAncestors(first) - countAncestors(second));
}
