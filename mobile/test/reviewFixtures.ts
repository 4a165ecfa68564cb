import type { ClipDraft } from '../src/domain/clips/clipDraft';
import type { Page } from '../src/domain/entities/page';
import { addClipsToNote } from '../src/services/clips/addClipsToNote';
import { createErrorNote } from '../src/services/documents/createDocument';
import { listReviewCards } from '../src/services/review/listReviewCards';
import { createTestPdfDocument } from './fakePdfClient';
import { createTestServices } from './testServices';

function buildPart(page: Page, y: number) {
  const source = { fromDocId: page.documentId, fromPageId: page.id, sourceRect: { x: 0.1, y, w: 0.4, h: 0.1 } };
  return { ...source, imagePath: `files/${'0'.repeat(64)}.png`, width: 240, height: 80 };
}

/** Stores a paper, and an error note with its question 2: a passage, then two parts. */
export async function createTestCard() {
  const services = await createTestServices();
  const paper = await createTestPdfDocument(services, { pages: [{}] });
  const sourcePage = paper.pages[0]!;
  const draft: ClipDraft = {
    parts: [buildPart(sourcePage, 0.3), buildPart(sourcePage, 0.5)],
    passage: { parts: [buildPart(sourcePage, 0.1)], sourceLabel: 'Workbook · p. 1' },
    sourceLabel: 'Workbook · p. 1 · No. 2',
    questionNumber: 2,
    answer: null,
  };
  const note = await createErrorNote(services, { title: 'Errors', folderId: null });
  const clips = await addClipsToNote(services, { documentId: note.id, drafts: [draft] });
  const [card] = await listReviewCards(services);
  const location = { questionNumber: 2, pageId: sourcePage.id, ...card!.sourceRect };
  /** The fields of an OMR session that covers the card's question. */
  const sheetFields = { documentId: paper.document.id, questionLocations: [location] };
  return { services, note, clips, card: card!, sheetFields };
}
