import type { ClipDraft } from '../../domain/clips/clipDraft';
import type { SourceLabelFormatter } from '../../domain/clips/clipSource';
import { getItemAt } from '../../domain/collections';
import type { Document } from '../../domain/entities/document';
import type { Page } from '../../domain/entities/page';
import { getOverlapRatio, type Rect } from '../../domain/geometry';
import { PdfError } from '../../domain/pdfError';
import type { Services } from '../services';
import { renderClipPart, storeClipPart } from './clipParts';
import { findKeyAnswer } from './findKeyAnswer';

/** The intersection over union above which a loosely drawn lasso is taken to be a question. */
const MIN_QUESTION_OVERLAP = 0.5;

export interface LassoInput {
  document: Document;
  documentPages: readonly Page[];
  page: Page;
  /** 0–1 over `page`. */
  rect: Rect;
  /** The PNG file of `rect` as the screen displays it. Null renders `rect` from the PDF, without annotations. */
  screenshot: Uint8Array | null;
  formatLabel: SourceLabelFormatter;
}

async function findQuestionNumber(
  services: Services,
  { documentPages, page, rect }: LassoInput,
): Promise<number | null> {
  const center = { x: rect.x + rect.w / 2, y: rect.y + rect.h / 2 };
  try {
    const selection = await services.questionFinder.findSwipeSelection(documentPages, page.index, [center]);
    if (selection?.kind !== 'question') return null;
    const region = getItemAt(selection.regions, 0);
    const isEnclosed = region.pageId === page.id && getOverlapRatio(region, rect) > MIN_QUESTION_OVERLAP;
    return isEnclosed ? selection.questionNumber : null;
  } catch (error) {
    // A screenshot does not need the PDF worker, so it is still clipped, without a number.
    if (!(error instanceof PdfError)) throw error;
    services.reportError(error);
    return null;
  }
}

/** Stores a lassoed region. When it matches a detected question, it gets that question's number and answer. */
export async function captureLasso(services: Services, input: LassoInput): Promise<ClipDraft> {
  const { document, page, rect, screenshot, formatLabel } = input;
  const [part, questionNumber] = await Promise.all([
    screenshot ? storeClipPart(services, page, rect, screenshot) : renderClipPart(services, page, rect),
    findQuestionNumber(services, input),
  ]);
  return {
    parts: [part],
    passage: null,
    questionNumber,
    sourceLabel: formatLabel({ title: document.title, pageNumber: page.index + 1, questionNumber }),
    answer: await findKeyAnswer(services, document, page, { questionNumber, sourceRect: rect }),
  };
}
