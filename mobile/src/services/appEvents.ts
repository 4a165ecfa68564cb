import mitt, { type Emitter } from 'mitt';
import type { DocumentEdit } from '../domain/documentEdit';
import type { RecordKind } from '../domain/recordKind';

type EventPayloads = {
  /** Stored records of these kinds changed. Local queries refetch, and backup looks for work. */
  recordsChanged: readonly RecordKind[];
  /** `applyDocumentEdit` committed this edit. The payload is the object that its caller passed. */
  documentEdited: DocumentEdit;
  /** A document's rows changed without an edit (backup, flattening), so an open copy must reload. */
  documentReplaced: { documentId: string };
  /** The server refused the token, and the user has been signed out. */
  sessionExpired: undefined;
  /** A past-paper download gave up. */
  downloadFailed: { title: string; error: unknown };
};

export type AppEvents = Emitter<EventPayloads>;

export function createAppEvents(): AppEvents {
  return mitt<EventPayloads>();
}
