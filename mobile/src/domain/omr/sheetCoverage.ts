import type { Clip } from '../entities/clip';
import type { OmrSession } from '../entities/omrSession';
import { intersectsRect } from '../geometry';

export type QuestionSource = Pick<Clip, 'questionNumber' | 'fromPageId' | 'sourceRect'>;

/** Returns whether the sheet answers the question at `source`, and not another one with the same number. */
export function coversQuestion(
  { questionLocations }: Pick<OmrSession, 'questionLocations'>,
  source: QuestionSource,
): boolean {
  return questionLocations.some(
    (location) =>
      location.questionNumber === source.questionNumber &&
      location.pageId === source.fromPageId &&
      intersectsRect(location, source.sourceRect),
  );
}
