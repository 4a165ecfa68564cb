import type { QuestionRegion } from './detectedQuestion';
import type { PageLayout } from './pageLayout';

const MIN_TITLE_SIZE_EM = 1.1;
/** The period of the exam day, which shares a line with the title and is the same for every elective. */
const EXAM_PERIOD = /제\s*\d\s*교시/;

/** Returns the text in large type, such as the name of an elective, above the first region of a section. */
export function findSectionTitle(page: PageLayout, firstRegion: QuestionRegion): string | null {
  const centerX = (firstRegion.x + firstRegion.w / 2) * page.width;
  const title = page.columns
    .filter(({ area }) => area.x <= centerX && centerX < area.x + area.w)
    .flatMap(({ blocks }) => blocks.filter((block) => block.y < firstRegion.y * page.height))
    .sort((first, second) => second.h - first.h)
    .flatMap(({ lines }) => lines.filter((line) => line.h >= MIN_TITLE_SIZE_EM * page.em))
    .map(({ text }) => text.replace(EXAM_PERIOD, '').trim())
    .find((text) => /[A-Za-z가-힣]/.test(text));
  return title?.replace(/^\(([^()]+)\)$/, '$1') ?? null;
}
