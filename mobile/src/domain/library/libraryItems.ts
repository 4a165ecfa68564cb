/** The part of the library that is listed. */
export type LibraryScope = { kind: 'all' } | { kind: 'recent' } | { kind: 'folder'; folderId: string };

/** The folders and documents that an action applies to. */
export interface ItemIds {
  folderIds: readonly string[];
  documentIds: readonly string[];
}
