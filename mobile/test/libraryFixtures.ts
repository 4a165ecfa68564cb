import { randomUUID } from 'node:crypto';
import type { Page } from '../src/domain/entities/page';
import { applyDocumentEdit } from '../src/services/documents/applyDocumentEdit';
import type { Services } from '../src/services/services';
import { createTestPdfDocument } from './fakePdfClient';

export function buildItemIds({ folders = [] as { id: string }[], documents = [] as { id: string }[] }) {
  return { folderIds: folders.map(({ id }) => id), documentIds: documents.map(({ id }) => id) };
}

/** Stores a PDF with one line of text per page. An empty string makes a scanned page. */
export function createTextPdf(
  services: Services,
  pageTexts: string[],
  options: { title?: string; password?: string } = {},
) {
  const pages = pageTexts.map((text) => ({ runs: text ? [{ text, x: 50, y: 100, w: 400, h: 12 }] : [] }));
  return createTestPdfDocument(services, { ...options, pages });
}

export async function addMemo(services: Services, page: Page, text: string) {
  const memo = {
    id: randomUUID(),
    pageId: page.id,
    createdAt: 1,
    x: 0.5,
    y: 0.5,
    w: 0.25,
    h: 0.125,
    text,
    color: '#000000',
    fontSize: 12,
  };
  await applyDocumentEdit(services, { documentId: page.documentId, before: {}, after: { memos: [memo] } });
}
