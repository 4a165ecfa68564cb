import { updateDocument } from '../../db/repositories/documentRepository';
import type { ReadingPosition } from '../../domain/entities/document';
import type { Services } from '../services';

/** Stores where a document was last read. It is local to the device, so it is not an edit, and nothing refetches. */
export async function saveReadingPosition(
  { database }: Pick<Services, 'database'>,
  documentId: string,
  readingPosition: ReadingPosition,
): Promise<void> {
  await updateDocument(database, documentId, { readingPosition });
}

/** Stores that a document was opened or closed at `readingPosition`, and refreshes the Library. */
export async function recordDocumentVisit(
  { database, clock, events }: Pick<Services, 'database' | 'clock' | 'events'>,
  documentId: string,
  readingPosition: ReadingPosition,
): Promise<void> {
  await updateDocument(database, documentId, { readingPosition, lastOpenedAt: clock.getTime() });
  events.emit('recordsChanged', ['document']);
}
