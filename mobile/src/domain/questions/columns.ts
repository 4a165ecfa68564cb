import type { Rect, Size } from '../geometry';
import type { TextRun } from '../pageText';
import { findGutterCandidates, type Gutter, GUTTER_HALF_WIDTH_PX, TALL_RULE_HEIGHT_RATIO } from './gutters';
import { countInkedRows, findInkBands, type InkRows } from './inkRows';
import { findLinesInArea, type TextLine } from './textLines';
import { containsPrompt, parseLastChoice, parseNumberLabel } from './textPatterns';

/** The share of a page's inked rows that lie beside a blank gutter, with and without a question to its right. */
const MIN_NUMBERED_INK_RATIO = 0.4;
const MIN_UNNUMBERED_INK_RATIO = 0.8;
/** The share of the page height that a right column without a question fills with ink. */
const MIN_FILLED_HEIGHT_RATIO = 0.2;
/** A title can cut a centre gutter to this share of the length of the blank strips beside it. */
const MIN_CENTER_GUTTER_RATIO = 0.8;
/** The centre of a title lies within this share of the page width from the centre of the page. */
const MAX_TITLE_OFFSET_RATIO = 0.02;

/** A `spanning` area lies above or below the columns. A `ruled` column is as tall as the line beside it. */
export type ColumnKind = 'plain' | 'ruled' | 'spanning';

export interface ColumnArea extends Rect {
  kind: ColumnKind;
}

interface PageContent extends Size {
  rows: InkRows;
  runs: readonly TextRun[];
}

/** Returns the area between the gutter and the x coordinate `right`. */
function getRightArea({ x, top, bottom }: Gutter, right: number): Rect {
  const left = x + GUTTER_HALF_WIDTH_PX + 1;
  return { x: left, y: top, w: right - left, h: bottom - top };
}

function measureInkHeight(rows: InkRows, area: Rect): number {
  return findInkBands(rows, area).reduce((total, band) => total + band.h, 0);
}

/** Returns the share of the page's inked rows that lie beside `gutter`. */
function measureInkRatio({ rows }: PageContent, { top, bottom }: Gutter): number {
  return countInkedRows(rows.slice(top, bottom)) / countInkedRows(rows);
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
function hasRightColumn(page: PageContent, gutter: Gutter): boolean {
  const { rows, runs, width, height } = page;
  const area = getRightArea(gutter, width);
  if (gutter.isRuled && area.h >= TALL_RULE_HEIGHT_RATIO * height) return true;

  const lines = findLinesInArea(runs, area);
  const inkRatio = measureInkRatio(page, gutter);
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

function findLongGutter(page: PageContent, xRatio: number): Gutter | undefined {
  return findGutterCandidates(page.rows, page, xRatio).find(
    (gutter) => measureInkRatio(page, gutter) > MIN_NUMBERED_INK_RATIO,
  );
}

/** Returns the row at which three columns start. A short centred title above them crosses neither gutter. */
function findColumnTop({ rows, width, height }: PageContent, left: Gutter, right: Gutter): number {
  const top = Math.max(left.top, right.top);
  const isTitle = ({ x, w }: Rect): boolean =>
    x > left.x && x + w < right.x && Math.abs(x + w / 2 - width / 2) < MAX_TITLE_OFFSET_RATIO * width;
  return findInkBands(rows, { x: 0, y: top, w: width, h: height - top }).find((band) => !isTitle(band))?.y ?? top;
}

/** Returns the two gutters of three columns, cut to the same rows, or null. The last column may be blank. */
function findThreeColumnGutters(page: PageContent): [Gutter, Gutter] | null {
  const left = findLongGutter(page, 1 / 3);
  const right = left && findLongGutter(page, 2 / 3);
  if (!left || !right) return null;
  const sharedRows = { top: findColumnTop(page, left, right), bottom: Math.min(left.bottom, right.bottom) };
  const first = { ...left, ...sharedRows };
  const hasMiddleColumn = measureInkRatio(page, first) > MIN_NUMBERED_INK_RATIO && hasRightColumn(page, first);
  return hasMiddleColumn ? [first, { ...right, ...sharedRows }] : null;
}

/** Decides between two and three columns, where short lines leave blank strips for both layouts. */
function hasThirdColumn(page: PageContent, centerGutter: Gutter, lastGutter: Gutter): boolean {
  const { rows, runs, width } = page;
  if (measureInkRatio(page, centerGutter) < MIN_CENTER_GUTTER_RATIO * measureInkRatio(page, lastGutter)) return true;
  const areaBetweenGutters = getRightArea(centerGutter, lastGutter.x - GUTTER_HALF_WIDTH_PX);
  const isSameStrip = !centerGutter.isRuled && measureInkHeight(rows, areaBetweenGutters) === 0;
  return isSameStrip || hasNumberAtLeftEdge(findLinesInArea(runs, getRightArea(lastGutter, width)));
}

/** Returns the gutters of the page from left to right. They all have the same `top` and `bottom`. */
function findGutters(page: PageContent): Gutter[] {
  const centerGutter = findGutterCandidates(page.rows, page, 1 / 2).find((gutter) => hasRightColumn(page, gutter));
  const gutterPair = findThreeColumnGutters(page);
  if (!centerGutter) return gutterPair ?? [];
  return gutterPair && hasThirdColumn(page, centerGutter, gutterPair[1]) ? gutterPair : [centerGutter];
}

/** Returns the page as one area, or as two or three columns between two full-width areas, in reading order. */
export function findColumnAreas(page: PageContent): ColumnArea[] {
  const { width, height } = page;
  const gutters = findGutters(page);
  const [firstGutter] = gutters;
  if (!firstGutter) return [{ x: 0, y: 0, w: width, h: height, kind: 'plain' }];
  const { top, bottom, isRuled } = firstGutter;
  const kind: ColumnKind = isRuled ? 'ruled' : 'plain';
  const getColumnRight = (nextGutter?: Gutter): number => (nextGutter ? nextGutter.x - GUTTER_HALF_WIDTH_PX : width);
  return [
    { x: 0, y: 0, w: width, h: top, kind: 'spanning' },
    { x: 0, y: top, w: getColumnRight(firstGutter), h: bottom - top, kind },
    ...gutters.map((gutter, index) => ({ ...getRightArea(gutter, getColumnRight(gutters[index + 1])), kind })),
    { x: 0, y: bottom, w: width, h: height - bottom, kind: 'spanning' },
  ];
}
