import mitt, { type Emitter } from 'mitt';
import type { DocumentEdit } from '../domain/documentEdit';
import type { RecordKind } from '../domain/recordKind';
import type { ExternalFile } from '../platform/fileExchange';

export interface PickedFiles {
  files: readonly ExternalFile[];
  folderId: string | null;
}

type EventPayloads = {
  /** Stored records of these kinds changed. Local queries refetch, and backup looks for work. */
  recordsChanged: readonly RecordKind[];
  /** `applyDocumentEdit` committed this edit. The payload is the object that its caller passed. */
  documentEdited: DocumentEdit;
  /** A document's rows changed without an edit (backup, flattening), so an open copy must reload. */
  documentReplaced: { documentId: string };
  /** No pane displays the document any longer, and its edits are saved. */
  documentClosed: { documentId: string };
  /** Backup added a conflict copy to the library. */
  conflictCopyReceived: { title: string };
  /** The user picked files to import. */
  filesPicked: PickedFiles;
  /** The password of a stored PDF has been saved, so its pages can now be displayed. */
  fileUnlocked: { filePath: string };
  /** The server refused the token, and the user has been signed out. */
  sessionExpired: undefined;
  /** A past-paper download gave up. */
  downloadFailed: { title: string; error: unknown };
};

export type AppEvents = Emitter<EventPayloads>;

export function createAppEvents(): AppEvents {
  return mitt<EventPayloads>();
}
