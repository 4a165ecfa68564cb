import type { QuestionRegion } from './detectedQuestion';
import type { PageLayout } from './pageLayout';

const MIN_TITLE_SIZE_EM = 1.1;

/** Returns the text in large type, such as the name of an elective, above the first region of a section. */
export function findSectionTitle(page: PageLayout, firstRegion: QuestionRegion): string | null {
  const centerX = (firstRegion.x + firstRegion.w / 2) * page.width;
  const titles = page.columns
    .filter(({ area }) => area.x <= centerX && centerX < area.x + area.w)
    .flatMap(({ blocks }) => blocks)
    .filter((block) => block.y < firstRegion.y * page.height && block.label?.style !== 'period')
    .flatMap(({ lines, h }) => lines.map((line) => ({ line, blockHeight: h })))
    .filter(({ line }) => line.h >= MIN_TITLE_SIZE_EM * page.em && /[A-Za-z가-힣]/.test(line.text))
    .sort((first, second) => second.blockHeight - first.blockHeight);
  return titles[0]?.line.text.trim() ?? null;
}
