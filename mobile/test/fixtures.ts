import { randomUUID } from 'node:crypto';
import type { Clip } from '../src/domain/entities/clip';
import type { Link } from '../src/domain/entities/link';
import { createTemplatePage, type Page, type TemplateOptions } from '../src/domain/entities/page';
import { createDocument } from '../src/services/documents/createDocument';
import type { Services } from '../src/services/services';

export const BLANK_A4: TemplateOptions = { templateId: 'blank', size: 'A4', backgroundColor: '#FFFFFF' };

export function buildPage(documentId: string, index: number) {
  return createTemplatePage({ id: randomUUID(), documentId, index }, BLANK_A4);
}

export function buildMask(pageId: string, createdAt = 1) {
  return { id: randomUUID(), pageId, createdAt, x: 0.1, y: 0.2, w: 0.3, h: 0.05 };
}

export function buildLink(pageId: string, targetPage: Pick<Page, 'id' | 'documentId'> = buildPage('book', 0)): Link {
  return { ...buildMask(pageId), targetDocId: targetPage.documentId, targetPageId: targetPage.id };
}

export function buildClip(pageId: string, fields: Partial<Clip> = {}): Clip {
  return {
    ...buildMask(pageId),
    imagePath: `files/${'0'.repeat(64)}.png`,
    fromDocId: 'source-document',
    fromPageId: 'source-page',
    sourceRect: { x: 0.1, y: 0.1, w: 0.4, h: 0.2 },
    sourceLabel: 'Paper · p. 1',
    role: 'image',
    isWide: false,
    firstClipId: null,
    passageClipId: null,
    questionNumber: null,
    answer: null,
    ...fields,
  };
}

/** Stores a note of blank pages. */
export async function createTestNote(
  services: Services,
  { pageCount = 1, title = 'Note', folderId = null as string | null } = {},
) {
  const id = services.createId();
  const pages = Array.from({ length: pageCount }, (_, index) => ({ ...buildPage(id, index), id: services.createId() }));
  const fields = { id, title, folderId, kind: 'note', filePath: null, sourcePaperId: null } as const;
  return { document: await createDocument(services, fields, { pages }), pages };
}
