import { findDocument } from '../../db/repositories/documentRepository';
import { findPage } from '../../db/repositories/pageRepository';
import { findPastPaper } from '../../db/repositories/pastPaperRepository';
import type { ClipContent, ClipDraft, ClipPart } from '../../domain/clips/clipDraft';
import { findPaperAnswer, type SourceLabelFormatter } from '../../domain/clips/clipSource';
import { getItemAt } from '../../domain/collections';
import { isPdfPage, type PdfPage } from '../../domain/entities/page';
import { denormalizeRect } from '../../domain/pageSpace';
import { DocumentNotFoundError } from '../documents/applyDocumentEdit';
import type { PageRegion } from '../questions/questionFinder';
import type { Services } from '../services';
import { storeBytes } from '../storedFiles';

/** 216 dpi. */
const PIXELS_PER_POINT = 3;

/** The texture size that every GPU supports. Only a region over 52 cm long falls below 200 dpi. */
const MAX_IMAGE_SIDE_PX = 4096;

type CaptureServices = Pick<Services, 'database' | 'pdfClient' | 'fileStorage' | 'createId'>;

export interface QuestionToCapture {
  questionNumber: number | null;
  /** On PDF pages, in reading order. Never empty. */
  regions: readonly PageRegion[];
  passageRegions: readonly PageRegion[];
  /** Without it, the answer comes from the key of the document's past paper. */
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

async function loadPdfPage({ database }: CaptureServices, pageId: string): Promise<PdfPage> {
  const page = await findPage(database, pageId);
  if (!page || !isPdfPage(page)) throw new RangeError(`no PDF page has id ${pageId}`);
  return page;
}

async function renderPart(services: CaptureServices, region: PageRegion, signal?: AbortSignal): Promise<ClipPart> {
  const { pageId, ...sourceRect } = region;
  const page = await loadPdfPage(services, pageId);
  const { w: width, h: height } = denormalizeRect(sourceRect, page);
  const scale = Math.min(PIXELS_PER_POINT, MAX_IMAGE_SIDE_PX / Math.max(width, height));
  const bytes = await services.pdfClient.renderImage(
    page,
    { region: sourceRect, format: 'png', width: Math.round(width * scale), height: Math.round(height * scale) },
    { signal },
  );
  const imagePath = await storeBytes(services, bytes, 'png');
  return { imagePath, fromDocId: page.documentId, fromPageId: pageId, sourceRect, width, height };
}

/** Renders `questions` from the PDF, without annotations. A passage that several of them share is rendered once. */
export async function captureQuestions(
  services: CaptureServices,
  { documentId, questions, formatLabel }: CaptureQuestionsInput,
  { signal, onProgress }: CaptureOptions = {},
): Promise<ClipDraft[]> {
  const document = await findDocument(services.database, documentId);
  if (!document) throw new DocumentNotFoundError(documentId);
  const { title, sourcePaperId } = document;
  const paper = sourcePaperId === null ? null : await findPastPaper(services.database, sourcePaperId);
  const passagesByRegions = new Map<string, ClipContent>();

  async function captureContent(regions: readonly PageRegion[], questionNumber: number | null): Promise<ClipContent> {
    const firstPage = await loadPdfPage(services, getItemAt(regions, 0).pageId);
    const parts = await Promise.all(regions.map((region) => renderPart(services, region, signal)));
    return { parts, sourceLabel: formatLabel({ title, pageNumber: firstPage.index + 1, questionNumber }) };
  }

  async function capturePassage(regions: readonly PageRegion[]): Promise<ClipContent | null> {
    if (regions.length === 0) return null;
    const key = JSON.stringify(regions);
    const passage = passagesByRegions.get(key) ?? (await captureContent(regions, null));
    passagesByRegions.set(key, passage);
    return passage;
  }

  async function findAnswer({ answer, questionNumber, regions }: QuestionToCapture): Promise<string | null> {
    if (answer !== undefined) return answer;
    if (!paper || questionNumber === null) return null;
    return findPaperAnswer(paper, await loadPdfPage(services, getItemAt(regions, 0).pageId), questionNumber);
  }

  const drafts: ClipDraft[] = [];
  for (const question of questions) {
    const { questionNumber } = question;
    const content = await captureContent(question.regions, questionNumber);
    const passage = await capturePassage(question.passageRegions);
    drafts.push({ ...content, passage, questionNumber, answer: await findAnswer(question) });
    onProgress?.(drafts.length, questions.length);
  }
  return drafts;
}
