import type { Rect, Size } from '../geometry';
import type { TextRun } from '../pageText';
import { countCoverage, findInkBands, type InkRows, type InkSpan } from './inkRows';
import { getCenterY, groupIntoLines } from './textLines';
import { containsPrompt, parseLastChoice, parseNumberLabel } from './textPatterns';

/** The gutter lies between these shares of the page width. */
const GUTTER_SEARCH_START = 0.4;
const GUTTER_SEARCH_END = 0.6;
const GUTTER_HALF_WIDTH_PX = 3;
const MAX_RULE_WIDTH_PX = 4;
/** More horizontal lines than this across a vertical one make it part of a table. */
const MAX_RULE_CROSSING_COUNT = 5;
const MAX_DASH_GAP_PX = 8;
/** Shares of the page height. */
const MIN_RULE_HEIGHT = 0.07;
const CONCLUSIVE_RULE_HEIGHT = 0.5;
const MAX_TITLE_HEIGHT = 0.04;
const MIN_FILLED_COLUMN_HEIGHT = 0.2;

/** A `spanning` area lies above or below two columns. A `ruled` column is as tall as the line beside it. */
export type ColumnKind = 'plain' | 'ruled' | 'spanning';

export interface ColumnArea extends Rect {
  kind: ColumnKind;
}

/** A vertical line from row `top` up to, and not including, row `bottom`. */
interface Gutter {
  x: number;
  top: number;
  bottom: number;
  isRuled: boolean;
}

interface PageContent extends Size {
  rows: InkRows;
  runs: readonly TextRun[];
}

export function selectRunsInArea(runs: readonly TextRun[], area: Rect): TextRun[] {
  return runs.filter((run) => {
    const centerX = run.x + run.w / 2;
    const centerY = getCenterY(run);
    return centerX >= area.x && centerX < area.x + area.w && centerY >= area.y && centerY < area.y + area.h;
  });
}

function findLongestInterval(start: number, end: number, isIncluded: (index: number) => boolean): InkSpan {
  let longest = { start, end: start };
  let intervalStart = start;
  for (let index = start; index < end; index++) {
    if (!isIncluded(index)) intervalStart = index + 1;
    else if (index + 1 - intervalStart > longest.end - longest.start)
      longest = { start: intervalStart, end: index + 1 };
  }
  return longest;
}

function isWideSpan(span: InkSpan | undefined): span is InkSpan {
  return span !== undefined && span.end - span.start > MAX_RULE_WIDTH_PX;
}

/** Returns, for each row, the span within `tolerance` pixels of `x`. */
function findSpansAt(rows: InkRows, x: number, tolerance: number): (InkSpan | undefined)[] {
  return rows.map((spans) => spans.find((span) => span.end > x - tolerance && span.start <= x + tolerance));
}

/** Returns whether the vertical line at `x`, given as its span in each row, belongs to a box or a table. */
function isPartOfBox(spans: readonly (InkSpan | undefined)[], x: number, pageHeight: number): boolean {
  const crossingCount = spans.filter((span, index) => isWideSpan(span) && !isWideSpan(spans[index - 1])).length;
  if (crossingCount > MAX_RULE_CROSSING_COUNT || spans.filter(isWideSpan).length > 0.3 * spans.length) return true;
  const closedEnds = [spans[0], spans.at(-1)].filter(isWideSpan);
  const isCorner = ({ start, end }: InkSpan): boolean => Math.min(x - start, end - x) <= MAX_RULE_WIDTH_PX;
  return closedEnds.length === 2 && (closedEnds.every(isCorner) || spans.length < CONCLUSIVE_RULE_HEIGHT * pageHeight);
}

function findRuledGutter(rows: InkRows, search: InkSpan, { width, height }: Size): Gutter | null {
  const thinRows = rows.map((spans) => spans.filter((span) => !isWideSpan(span)));
  const counts = countCoverage(thinRows, width).subarray(search.start, search.end);
  const x = search.start + counts.indexOf(Math.max(...counts));
  const spans = findSpansAt(rows, x, 1);
  const isOnRule = (y: number): boolean => {
    const isThinSpan = (span?: InkSpan): boolean => span !== undefined && !isWideSpan(span);
    const hasDashAbove = (): boolean => spans.slice(Math.max(0, y - MAX_DASH_GAP_PX), y).some(isThinSpan);
    return spans[y] !== undefined || (hasDashAbove() && isThinSpan(spans.slice(y, y + MAX_DASH_GAP_PX).find(Boolean)));
  };
  const { start: top, end: bottom } = findLongestInterval(0, height, isOnRule);
  const isRule = bottom - top >= MIN_RULE_HEIGHT * height && !isPartOfBox(spans.slice(top, bottom), x, height);
  return isRule ? { x, top, bottom, isRuled: true } : null;
}

function findBlankGutter(rows: InkRows, search: InkSpan, page: PageContent): Gutter {
  const counts = countCoverage(rows, page.width);
  const findValley = ({ start, end }: InkSpan, tolerance: number): InkSpan => {
    const limit = Math.min(...counts.subarray(start, end)) + tolerance;
    return findLongestInterval(start, end, (x) => counts[x]! <= limit);
  };
  const valley = findValley(findValley(search, MAX_TITLE_HEIGHT * page.height), 0);
  const x = Math.floor((valley.start + valley.end) / 2);
  const spans = findSpansAt(rows, x, GUTTER_HALF_WIDTH_PX);
  // Only rows with ink count, or the blank end of a short page would be the longest gutter.
  const inkedYs = [...page.rows.keys()].filter((y) => page.rows[y]?.length);
  const { start, end } = findLongestInterval(0, inkedYs.length, (index) => spans[inkedYs[index]!] === undefined);
  return { x, top: (inkedYs[start - 1] ?? -1) + 1, bottom: inkedYs[end] ?? page.height, isRuled: false };
}

function getRightArea({ x, top, bottom }: Gutter, width: number): Rect {
  const left = x + GUTTER_HALF_WIDTH_PX + 1;
  return { x: left, y: top, w: width - left, h: bottom - top };
}

function measureInkHeight(rows: InkRows, area: Rect): number {
  return findInkBands(rows, area).reduce((total, band) => total + band.h, 0);
}

/** Tells a second column from the right half of a table, or of choices that are set two to a line. */
function hasRightColumn({ rows, runs, width, height }: PageContent, gutter: Gutter): boolean {
  const { isRuled } = gutter;
  const area = getRightArea(gutter, width);
  if (isRuled && area.h >= CONCLUSIVE_RULE_HEIGHT * height) return true;

  const lines = groupIntoLines(selectRunsInArea(runs, area));
  const left = Math.min(...lines.map((line) => line.x));
  const inkShare =
    measureInkHeight(rows, { ...area, x: 0, w: width }) / measureInkHeight(rows, { x: 0, y: 0, w: width, h: height });
  const hasQuestion = lines.some((line) => {
    const label = line.x - left < line.h ? parseNumberLabel(line.text) : null;
    return label && (label.style !== 'bare' || /^0\d|[A-Za-z가-힣]{2}/.test(line.text));
  });
  if (hasQuestion) return isRuled || inkShare > 0.4 || lines.some((line) => containsPrompt(line.text));

  const isChoiceGrid = lines.filter((line) => parseLastChoice(line.text) > 0).length > lines.length / 2;
  return !isChoiceGrid && inkShare > 0.8 && measureInkHeight(rows, area) > MIN_FILLED_COLUMN_HEIGHT * height;
}

/** Moves each end of `gutter` outwards past a line of text that it would otherwise cut in half. */
function extendToBlankRows(rows: InkRows, gutter: Gutter): Gutter {
  const { x } = gutter;
  const isColumnRow = (y: number): boolean =>
    Boolean(rows[y]?.length) && !rows[y]?.some((span) => span.start <= x && x < span.end);
  const extended = { ...gutter };
  while (isColumnRow(extended.top - 1) && rows[extended.top]!.length > 1) extended.top--;
  while (isColumnRow(extended.bottom) && rows[extended.bottom - 1]!.length > 1) extended.bottom++;
  return extended;
}

/** Moves each end of `gutter` inwards past the rest of the full-width line that ends it. */
function shrinkToBlankRows(rows: InkRows, gutter: Gutter): Gutter {
  const shrunk = { ...gutter };
  while (rows[shrunk.top]?.length && shrunk.top < shrunk.bottom) shrunk.top++;
  while (rows[shrunk.bottom - 1]?.length && shrunk.top < shrunk.bottom) shrunk.bottom--;
  return shrunk;
}

function findGutter(page: PageContent): Gutter | null {
  const search = {
    start: Math.floor(page.width * GUTTER_SEARCH_START),
    end: Math.ceil(page.width * GUTTER_SEARCH_END),
  };
  const rows = page.rows.map((spans) => spans.filter((span) => span.end > search.start && span.start < search.end));
  const ruledGutter = findRuledGutter(rows, search, page);
  if (ruledGutter && hasRightColumn(page, ruledGutter)) return extendToBlankRows(page.rows, ruledGutter);
  const blankGutter = findBlankGutter(rows, search, page);
  return hasRightColumn(page, blankGutter) ? shrinkToBlankRows(page.rows, blankGutter) : null;
}

/** Returns the page as one area, or as two columns between two full-width areas, in reading order. */
export function findColumnAreas(page: PageContent): ColumnArea[] {
  const { width, height } = page;
  const gutter = findGutter(page);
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
