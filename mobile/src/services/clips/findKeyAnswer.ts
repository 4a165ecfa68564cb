import { findPastPaper } from '../../db/repositories/pastPaperRepository';
import { findPaperAnswer } from '../../domain/clips/clipSource';
import type { Document } from '../../domain/entities/document';
import type { Page } from '../../domain/entities/page';
import type { Services } from '../services';

/** Returns the answer to a question on `page` from the key of `document`, or null when there is none. */
export async function findKeyAnswer(
  { database }: Pick<Services, 'database'>,
  { sourcePaperId }: Document,
  page: Page,
  questionNumber: number | null,
): Promise<string | null> {
  if (questionNumber === null || sourcePaperId === null) return null;
  const paper = await findPastPaper(database, sourcePaperId);
  return paper && findPaperAnswer(paper, page, questionNumber);
}
