import { deleteOmrSessionRow, listSessionStrokes } from '../../db/repositories/omrSessionRepository';
import { incrementVersions } from '../../db/repositories/recordVersionRepository';
import type { DocumentEdit } from '../../domain/documentEdit';
import type { OmrSession } from '../../domain/entities/omrSession';
import { writeDocumentEdit } from '../documents/applyDocumentEdit';
import type { Services } from '../services';

/** Permanently deletes an attempt, together with its ink on the paper. */
export async function deleteOmrSession(
  { database, clock, events }: Pick<Services, 'database' | 'clock' | 'events'>,
  { id, documentId }: Pick<OmrSession, 'id' | 'documentId'>,
): Promise<void> {
  const inkEdit = await database.runTransaction(async (transaction) => {
    await deleteOmrSessionRow(transaction, id);
    await incrementVersions(transaction, 'omrSession', [id]);
    if (documentId === null) return null;
    const strokes = await listSessionStrokes(transaction, documentId, id);
    if (strokes.length === 0) return null;
    const edit: DocumentEdit = { documentId, before: { strokes }, after: {} };
    await writeDocumentEdit(transaction, edit, clock.getTime());
    return edit;
  });
  if (inkEdit) events.emit('documentEdited', inkEdit);
  events.emit('recordsChanged', inkEdit ? ['omrSession', 'document', 'page'] : ['omrSession']);
}
