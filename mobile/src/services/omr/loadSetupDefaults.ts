import type { Queryable } from '../../db/database';
import { findOmrSession, listOmrSessions } from '../../db/repositories/omrSessionRepository';
import { listPages } from '../../db/repositories/pageRepository';
import { findPastPaper } from '../../db/repositories/pastPaperRepository';
import { DEFAULT_OMR_SETUP, type OmrSetup, omrSetupSchema } from '../../domain/entities/omrSession';
import type { Page } from '../../domain/entities/page';
import type { PastPaper } from '../../domain/entities/pastPaper';
import type { SetupDefaults } from '../../domain/omr/setupForm';
import { createPageRanges } from '../../domain/omr/sheetPages';
import { isPaperPage } from '../../domain/papers/paperPages';
import { findLiveDocument } from './sheetPaper';

export interface SetupSource {
  documentId?: string;
  /** The attempt to repeat. It takes precedence over `documentId`. */
  previousSessionId?: string;
}

function applyPastPaper(setup: OmrSetup, paper: PastPaper, pages: readonly Page[]): OmrSetup {
  const alternatives = new Map(paper.acceptedAnswers?.map((entry) => [entry.questionNumber, entry.answers]));
  return {
    ...setup,
    pageRanges: paper.pageRanges?.length ? createPageRanges(pages.filter((page) => isPaperPage(paper, page))) : [],
    questionCount: paper.questionCount,
    choiceCount: paper.choiceCount,
    firstQuestionNumber: 1,
    numericQuestionNumbers: paper.numericQuestionNumbers ?? [],
    durationSec: paper.durationMinutes ? paper.durationMinutes * 60 : null,
    answerKey: paper.answerKey?.map((answer, index) => alternatives.get(index + 1) ?? [answer]) ?? setup.answerKey,
    questionPoints: paper.answerKey ? (paper.questionPoints ?? null) : setup.questionPoints,
  };
}

/** Prefills a new sheet from the attempt that it repeats, the catalogue, or the last attempt at the document. */
export async function loadSetupDefaults(database: Queryable, source: SetupSource): Promise<SetupDefaults> {
  const repeatedSession = source.previousSessionId ? await findOmrSession(database, source.previousSessionId) : null;
  const document = await findLiveDocument(database, repeatedSession?.documentId ?? source.documentId ?? null);
  const pages = document ? await listPages(database, document.id) : [];
  if (repeatedSession) {
    return { setup: { ...omrSetupSchema.parse(repeatedSession), documentId: document?.id ?? null }, pages };
  }
  if (!document) return { setup: DEFAULT_OMR_SETUP, pages };

  const [lastSession] = await listOmrSessions(database, document.id);
  const setup = lastSession
    ? omrSetupSchema.parse(lastSession)
    : { ...DEFAULT_OMR_SETUP, title: document.title, documentId: document.id };
  const paper = document.sourcePaperId === null ? null : await findPastPaper(database, document.sourcePaperId);
  return { setup: paper ? applyPastPaper(setup, paper, pages) : setup, pages };
}
