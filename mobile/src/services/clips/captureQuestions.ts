import { findDocument } from '../../db/repositories/documentRepository';
import { findPage } from '../../db/repositories/pageRepository';
import type { ClipContent, ClipDraft } from '../../domain/clips/clipDraft';
import type { SourceLabelFormatter } from '../../domain/clips/clipSource';
import { getItemAt } from '../../domain/collections';
import type { Page } from '../../domain/entities/page';
import { DocumentNotFoundError } from '../documents/applyDocumentEdit';
import type { PageRegion } from '../questions/questionFinder';
import type { Services } from '../services';
import { renderClipPart } from './clipParts';
import { findKeyAnswer } from './findKeyAnswer';

type CaptureServices = Pick<Services, 'database' | 'pdfClient' | 'fileStorage' | 'createId'>;

export interface QuestionToCapture {
  questionNumber: number | null;
  /** On PDF pages, in reading order. Never empty. */
  regions: readonly PageRegion[];
  passageRegions: readonly PageRegion[];
  /** Without it, the answer comes from the document's key. */
  answer?: string | null;
}

export interface CaptureQuestionsInput {
  documentId: string;
  questions: readonly QuestionToCapture[];
  formatLabel: SourceLabelFormatter;
}

export interface CaptureOptions {
  /** Aborting it rejects with a `PdfError` of the code `cancelled`. */
  signal?: AbortSignal;
  onProgress?(completedCount: number, totalCount: number): void;
}

async function loadPage({ database }: CaptureServices, { pageId }: PageRegion): Promise<Page> {
  const page = await findPage(database, pageId);
  if (!page) throw new RangeError(`no page has id ${pageId}`);
  return page;
}

/** Renders `questions` from the PDF, without annotations. A passage that several of them share is rendered once. */
export async function captureQuestions(
  services: CaptureServices,
  { documentId, questions, formatLabel }: CaptureQuestionsInput,
  { signal, onProgress }: CaptureOptions = {},
): Promise<ClipDraft[]> {
  const document = await findDocument(services.database, documentId);
  if (!document) throw new DocumentNotFoundError(documentId);
  const { title } = document;
  const passagesByRegions = new Map<string, ClipContent>();

  async function captureContent(regions: readonly PageRegion[], questionNumber: number | null): Promise<ClipContent> {
    const firstPage = await loadPage(services, getItemAt(regions, 0));
    const parts = await Promise.all(
      regions.map(async (region) => renderClipPart(services, await loadPage(services, region), region, signal)),
    );
    return { parts, sourceLabel: formatLabel({ title, pageNumber: firstPage.index + 1, questionNumber }) };
  }

  async function capturePassage(regions: readonly PageRegion[]): Promise<ClipContent | null> {
    if (regions.length === 0) return null;
    const key = JSON.stringify(regions);
    const passage = passagesByRegions.get(key) ?? (await captureContent(regions, null));
    passagesByRegions.set(key, passage);
    return passage;
  }

  const drafts: ClipDraft[] = [];
  for (const { questionNumber, regions, passageRegions, answer } of questions) {
    const sourceRect = getItemAt(regions, 0);
    const firstPage = await loadPage(services, sourceRect);
    drafts.push({
      ...(await captureContent(regions, questionNumber)),
      passage: await capturePassage(passageRegions),
      questionNumber,
      answer: answer ?? (await findKeyAnswer(services, document, firstPage, { questionNumber, sourceRect })),
    });
    onProgress?.(drafts.length, questions.length);
  }
  return drafts;
}
