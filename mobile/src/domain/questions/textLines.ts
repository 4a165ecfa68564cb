import { containsPoint, type Rect } from '../geometry';
import type { TextRun } from '../pageText';

const WORD_GAP_EM = 0.2;

/** The runs of one line of a column. `y` and `h` are those of the leftmost run, so `h` is its font size. */
export interface TextLine extends Rect {
  text: string;
}

export function getCenterY(rect: Rect): number {
  return rect.y + rect.h / 2;
}

/** Joins the runs in `area` into lines, from top to bottom. Content order often differs from the layout. */
export function findLinesInArea(runs: readonly TextRun[], area: Rect): TextLine[] {
  const areaRuns = runs.filter((run) => containsPoint(area, { x: run.x + run.w / 2, y: getCenterY(run) }));
  const lines: TextLine[] = [];
  for (const run of areaRuns.sort((first, second) => first.x - second.x)) {
    const centerY = getCenterY(run);
    const line = lines.find(({ y, h }) => centerY > y && centerY < y + h);
    if (!line) {
      lines.push({ ...run, text: run.text.trimStart() });
      continue;
    }
    const gap = run.x - (line.x + line.w);
    // Some word processors simulate bold type by drawing a run twice.
    if (gap < -run.w / 2 && line.text.endsWith(run.text)) continue;
    line.text += gap > WORD_GAP_EM * run.h ? ` ${run.text}` : run.text;
    line.w = Math.max(line.w, run.x + run.w - line.x);
  }
  return lines.sort((first, second) => getCenterY(first) - getCenterY(second));
}
