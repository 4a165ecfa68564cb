import { listDisplayedAnnotations } from '../../db/repositories/annotationRepository';
import { findClip } from '../../db/repositories/clipRepository';
import { findDocument } from '../../db/repositories/documentRepository';
import { findPage } from '../../db/repositories/pageRepository';
import { listClipParts } from '../../db/repositories/reviewRepository';
import { findWrittenSolution } from '../../domain/clips/pageOccupancy';
import type { Clip } from '../../domain/entities/clip';
import type { Page } from '../../domain/entities/page';
import type { Rect } from '../../domain/geometry';
import type { CardClip } from '../../domain/review/reviewQueue';
import type { QuestionClips } from '../../domain/review/scratchPage';
import { findKeyAnswer } from '../clips/findKeyAnswer';
import { applyDocumentEdit } from '../documents/applyDocumentEdit';
import type { Services } from '../services';

type ReadServices = Pick<Services, 'database'>;

/** The part of an error-note page in which the student wrote about a question. */
export interface Solution {
  page: Page;
  /** In page points. */
  area: Rect;
}

export interface CardContent extends QuestionClips {
  clip: Clip;
  answer: string | null;
  /** One for each page of the question that has writing beside it. */
  solutions: Solution[];
}

/** The source's key can be added after the question was clipped. */
async function findSourceAnswer(services: ReadServices, clip: Clip): Promise<string | null> {
  const document = await findDocument(services.database, clip.fromDocId);
  const page = await findPage(services.database, clip.fromPageId);
  return document && page && findKeyAnswer(services, document, page, clip);
}

async function listSolutions({ database }: ReadServices, parts: readonly Clip[]): Promise<Solution[]> {
  const solutions: Solution[] = [];
  for (const [pageId, part] of new Map(parts.map((clip) => [clip.pageId, clip]))) {
    const page = await findPage(database, pageId);
    const annotations = await listDisplayedAnnotations(database, pageId);
    const area = page && findWrittenSolution(page, annotations, part);
    if (area) solutions.push({ page, area });
  }
  return solutions;
}

/** Returns null when the question has been deleted from its note. */
export async function loadCardContent(services: ReadServices, { id, noteId }: CardClip): Promise<CardContent | null> {
  const questionParts = await listClipParts(services.database, noteId, id);
  const clip = questionParts.find((part) => part.id === id);
  if (!clip) return null;
  return {
    clip,
    questionParts,
    passageParts: clip.passageClipId === null ? [] : await listClipParts(services.database, noteId, clip.passageClipId),
    answer: clip.answer ?? (await findSourceAnswer(services, clip)),
    solutions: await listSolutions(services, questionParts),
  };
}

/** Stores `text` as the answer of a card. Blank text returns it to the answer in its source's key. */
export async function saveCardAnswer(
  services: Pick<Services, 'database' | 'clock' | 'events'>,
  { id, noteId }: CardClip,
  text: string,
): Promise<void> {
  const clip = await findClip(services.database, id);
  if (!clip) throw new RangeError(`no clip has id ${id}`);
  const editedClip = { ...clip, answer: text.trim().normalize('NFC') || null };
  await applyDocumentEdit(services, { documentId: noteId, before: { clips: [clip] }, after: { clips: [editedClip] } });
}
