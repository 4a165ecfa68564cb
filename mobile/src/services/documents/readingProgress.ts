import { updateDocument } from '../../db/repositories/documentRepository';
import type { ReadingPosition } from '../../domain/entities/document';
import type { Services } from '../services';

/** Stores where and when a document was last read. Both are local to the device, so this is not an edit. */
export async function saveReadingProgress(
  { database, clock, events }: Pick<Services, 'database' | 'clock' | 'events'>,
  documentId: string,
  readingPosition: ReadingPosition,
): Promise<void> {
  await updateDocument(database, documentId, { readingPosition, lastOpenedAt: clock.getTime() });
  events.emit('recordsChanged', ['document']);
}
