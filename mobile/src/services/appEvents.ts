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
};

export type AppEvents = Emitter<EventPayloads>;

export function createAppEvents(): AppEvents {
  return mitt<EventPayloads>();
}
