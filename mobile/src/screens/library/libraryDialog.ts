import type { Document } from '../../domain/entities/document';
import type { FolderNode } from '../../domain/library/folderTree';
import type { ItemIds } from '../../domain/library/libraryItems';

/** The sheet that is open over the Library. */
export type LibraryDialog =
  | { kind: 'newNote' | 'newFolder'; folderId: string | null }
  | { kind: 'documentMenu' | 'renameDocument' | 'export'; document: Document }
  | { kind: 'folderMenu' | 'renameFolder' | 'deleteFolder'; folder: FolderNode }
  /** `originId` is omitted for a selection, whose documents can be in different folders. */
  | { kind: 'move'; items: ItemIds; originId?: string | null };
