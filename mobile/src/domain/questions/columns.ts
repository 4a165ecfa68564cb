import type { Rect, Size } from '../geometry';
import type { TextRun } from '../pageText';
import { findGutterCandidates, type Gutter, GUTTER_HALF_WIDTH_PX, TALL_RULE_HEIGHT_RATIO } from './gutters';
import { findInkBands, type InkRows } from './inkRows';
import { findLinesInArea, type TextLine } from './textLines';
import { containsPrompt, parseLastChoice, parseNumberLabel } from './textPatterns';

/** The share of a page's inked rows that lie beside a blank gutter, with and without a question to its right. */
const MIN_NUMBERED_INK_RATIO = 0.4;
const MIN_UNNUMBERED_INK_RATIO = 0.8;
/** The share of the page height that a right column without a question fills with ink. */
const MIN_FILLED_HEIGHT_RATIO = 0.2;

/** A `spanning` area lies above or below two columns. A `ruled` column is as tall as the line beside it. */
export type ColumnKind = 'plain' | 'ruled' | 'spanning';

export interface ColumnArea extends Rect {
  kind: ColumnKind;
}

interface PageContent extends Size {
  rows: InkRows;
  runs: readonly TextRun[];
}

function getRightArea({ x, top, bottom }: Gutter, width: number): Rect {
  const left = x + GUTTER_HALF_WIDTH_PX + 1;
  return { x: left, y: top, w: width - left, h: bottom - top };
}

function measureInkHeight(rows: InkRows, area: Rect): number {
  return findInkBands(rows, area).reduce((total, band) => total + band.h, 0);
}

function hasNumberAtLeftEdge(lines: readonly TextLine[]): boolean {
  const left = Math.min(...lines.map((line) => line.x));
  return lines.some((line) => {
    const label = line.x - left < line.h ? parseNumberLabel(line.text) : null;
    return label && (label.style !== 'bare' || /^0\d|[A-Za-z가-힣]{2}/.test(line.text));
  });
}

/** Returns whether each of `rightChoiceLines` only continues a row of choices that starts on the left. */
function isChoiceGrid(leftLines: readonly TextLine[], rightChoiceLines: readonly TextLine[]): boolean {
  const leftChoiceLines = leftLines.filter((line) => parseLastChoice(line.text) > 0);
  return rightChoiceLines.every((right) =>
    leftChoiceLines.some(
      (left) => Math.abs(left.y - right.y) < left.h && parseLastChoice(left.text) < parseLastChoice(right.text),
    ),
  );
}

/** Tells a second column from the right half of a table, or of choices that are set two to a line. */
function hasRightColumn({ rows, runs, width, height }: PageContent, gutter: Gutter): boolean {
  const area = getRightArea(gutter, width);
  if (gutter.isRuled && area.h >= TALL_RULE_HEIGHT_RATIO * height) return true;

  const lines = findLinesInArea(runs, area);
  const pageInkHeight = measureInkHeight(rows, { x: 0, y: 0, w: width, h: height });
  const inkRatio = measureInkHeight(rows, { ...area, x: 0, w: width }) / pageInkHeight;
  if (hasNumberAtLeftEdge(lines)) {
    const hasPrompt = lines.some((line) => containsPrompt(line.text));
    // A single line without a prompt is the label of a figure.
    return hasPrompt || (lines.length > 1 && (gutter.isRuled || inkRatio > MIN_NUMBERED_INK_RATIO));
  }
  if (inkRatio <= MIN_UNNUMBERED_INK_RATIO) return false;
  const choiceLines = lines.filter((line) => parseLastChoice(line.text) > 0);
  if (choiceLines.length === 0) return measureInkHeight(rows, area) > MIN_FILLED_HEIGHT_RATIO * height;
  return !isChoiceGrid(findLinesInArea(runs, { ...area, x: 0, w: gutter.x }), choiceLines);
}

/** Returns the page as one area, or as two columns between two full-width areas, in reading order. */
export function findColumnAreas(page: PageContent): ColumnArea[] {
  const { width, height } = page;
  const gutter = findGutterCandidates(page.rows, page).find((candidate) => hasRightColumn(page, candidate));
  if (!gutter) return [{ x: 0, y: 0, w: width, h: height, kind: 'plain' }];
  const { x, top, bottom } = gutter;
  const kind = gutter.isRuled ? 'ruled' : 'plain';
  return [
    { x: 0, y: 0, w: width, h: top, kind: 'spanning' },
    { x: 0, y: top, w: x - GUTTER_HALF_WIDTH_PX, h: bottom - top, kind },
    { ...getRightArea(gutter, width), kind },
    { x: 0, y: bottom, w: width, h: height - bottom, kind: 'spanning' },
  ];
}
