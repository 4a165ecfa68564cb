import type { Size } from '../geometry';
import { countCoverage, countInkedRows, type InkRows, type InkSpan } from './inkRows';

/** A gutter lies within this share of the page width from its expected position. */
const SEARCH_RADIUS_RATIO = 0.1;
export const GUTTER_HALF_WIDTH_PX = 3;
const MAX_RULE_WIDTH_PX = 4;
const MIN_BOX_WIDTH_PX = 40;
const MAX_DASH_GAP_PX = 8;
/** More horizontal lines than this across a vertical one make it part of a table. */
const MAX_RULE_CROSSING_COUNT = 5;
const MAX_RULE_CROSSED_RATIO = 0.3;
/** The side of a passage's box can be nearly as long as the rule beside it. */
const RULE_CANDIDATE_RATIO = 0.8;
/** Shares of the page height. */
const MIN_RULE_HEIGHT_RATIO = 0.07;
export const TALL_RULE_HEIGHT_RATIO = 0.5;
const MAX_TITLE_HEIGHT_RATIO = 0.04;

/** A vertical line between two columns, from row `top` up to, and not including, row `bottom`. */
export interface Gutter {
  x: number;
  top: number;
  bottom: number;
  isRuled: boolean;
}

interface Interval {
  start: number;
  end: number;
}

/** The span that each row has at one x. */
type RowSpans = readonly (InkSpan | undefined)[];

function findLongestInterval({ start, end }: Interval, isIncluded: (index: number) => boolean): Interval {
  let longest = { start, end: start };
  let intervalStart = start;
  for (let index = start; index <= end; index++) {
    if (index < end && isIncluded(index)) continue;
    if (index - intervalStart > longest.end - longest.start) longest = { start: intervalStart, end: index };
    intervalStart = index + 1;
  }
  return longest;
}

function isWideSpan(span: InkSpan | undefined): span is InkSpan {
  return span !== undefined && span.end - span.start > MAX_RULE_WIDTH_PX;
}

function isThinSpan(span: InkSpan | undefined): boolean {
  return span !== undefined && span.end - span.start <= MAX_RULE_WIDTH_PX;
}

function findSpansAt(rows: InkRows, x: number, tolerance: number): RowSpans {
  return rows.map((spans) => spans.find((span) => span.end > x - tolerance && span.start <= x + tolerance));
}

function isBetweenDashes(spans: RowSpans, y: number): boolean {
  const spanBelow = spans.slice(y, y + MAX_DASH_GAP_PX).find(Boolean);
  return isThinSpan(spanBelow) && isThinSpan(spans.slice(Math.max(0, y - MAX_DASH_GAP_PX), y).findLast(Boolean));
}

function isPartOfBox(lineSpans: RowSpans, x: number, pageHeight: number): boolean {
  const crossingCount = lineSpans.filter((span, index) => isWideSpan(span) && !isWideSpan(lineSpans[index - 1])).length;
  const closedEnds = [lineSpans[0], lineSpans.at(-1)].filter(isWideSpan);
  const isCorner = ({ start, end }: InkSpan): boolean =>
    Math.min(x - start, end - x) <= MAX_RULE_WIDTH_PX && end - start >= MIN_BOX_WIDTH_PX;
  return (
    crossingCount > MAX_RULE_CROSSING_COUNT ||
    lineSpans.filter(isWideSpan).length > MAX_RULE_CROSSED_RATIO * lineSpans.length ||
    closedEnds.some(isCorner) ||
    (closedEnds.length === 2 && lineSpans.length < TALL_RULE_HEIGHT_RATIO * pageHeight)
  );
}

function findRuleAt(rows: InkRows, x: number): Gutter | null {
  const spans = findSpansAt(rows, x, 1);
  const { start: top, end: bottom } = findLongestInterval(
    { start: 0, end: rows.length },
    (y) => spans[y] !== undefined || isBetweenDashes(spans, y),
  );
  const isRule =
    bottom - top >= MIN_RULE_HEIGHT_RATIO * rows.length && !isPartOfBox(spans.slice(top, bottom), x, rows.length);
  return isRule ? { x, top, bottom, isRuled: true } : null;
}

function findLongestRule(rows: InkRows, search: Interval, width: number): Gutter | null {
  const thinRows = rows.map((spans) => spans.filter(isThinSpan));
  const counts = countCoverage(thinRows, width);
  const highestCount = Math.max(...counts.subarray(search.start, search.end));
  // A dashed rule has ink in about half of its rows.
  const minimumCount = Math.max(RULE_CANDIDATE_RATIO * highestCount, (MIN_RULE_HEIGHT_RATIO * rows.length) / 2);
  let longest: Gutter | null = null;
  for (let x = search.start; x < search.end; x++) {
    const isPeak = counts[x]! >= minimumCount && counts[x]! > counts[x - 1]! && counts[x]! >= counts[x + 1]!;
    const rule = isPeak ? findRuleAt(rows, x) : null;
    if (rule && (!longest || rule.bottom - rule.top > longest.bottom - longest.top)) longest = rule;
  }
  return longest;
}

/** Moves each end of `rule` outwards past a line of text that it would otherwise cut in half. */
function extendToBlankRows(rows: InkRows, rule: Gutter): Gutter {
  const isColumnRow = (y: number): boolean =>
    Boolean(rows[y]?.length) && !rows[y]?.some((span) => span.start <= rule.x && rule.x < span.end);
  let { top, bottom } = rule;
  while (isColumnRow(top - 1) && rows[top]!.length > 1) top--;
  while (isColumnRow(bottom) && rows[bottom - 1]!.length > 1) bottom++;
  return { ...rule, top, bottom };
}

function findBlankStripAt(rows: InkRows, searchRows: InkRows, x: number): Gutter {
  // Only rows with ink count, or the blank end of a short page would be the longest gutter.
  const inkedYs = [...rows.keys()].filter((y) => rows[y]?.length);
  const spans = findSpansAt(searchRows, x, GUTTER_HALF_WIDTH_PX);
  const { start, end } = findLongestInterval({ start: 0, end: inkedYs.length }, (index) => !spans[inkedYs[index]!]);

  // The rest of a full-width line that ends the gutter stays outside it.
  let top = (inkedYs[start - 1] ?? -1) + 1;
  let bottom = inkedYs[end] ?? rows.length;
  while (top < bottom && rows[top]?.length) top++;
  while (top < bottom && rows[bottom - 1]?.length) bottom--;
  return { x, top, bottom, isRuled: false };
}

function findBlankGutter(rows: InkRows, searchRows: InkRows, search: Interval, { width, height }: Size): Gutter {
  const counts = countCoverage(searchRows, width);
  const titleHeight = MAX_TITLE_HEIGHT_RATIO * height;
  function findValley(interval: Interval, tolerance: number): Interval {
    const limit = Math.min(...counts.subarray(interval.start, interval.end)) + tolerance;
    return findLongestInterval(interval, (x) => counts[x]! <= limit);
  }
  function findStrip(interval: Interval): Gutter {
    const { start, end } = findValley(interval, 0);
    return findBlankStripAt(rows, searchRows, Math.floor((start + end) / 2));
  }
  const measureLength = ({ top, bottom }: Gutter): number => countInkedRows(rows.slice(top, bottom));

  // The widest valley is usually the gutter, even under a title. Beside short lines it can be the inside of a box.
  const widestStrip = findStrip(findValley(search, titleHeight));
  const deepestStrip = findStrip(search);
  return measureLength(deepestStrip) > measureLength(widestStrip) + titleHeight ? deepestStrip : widestStrip;
}

/** Returns the longest vertical rule near `xRatio` of the page width, if there is one, then the longest blank strip. */
export function findGutterCandidates(rows: InkRows, size: Size, xRatio: number): Gutter[] {
  const search = {
    start: Math.floor(size.width * (xRatio - SEARCH_RADIUS_RATIO)),
    end: Math.ceil(size.width * (xRatio + SEARCH_RADIUS_RATIO)),
  };
  const searchRows = rows.map((spans) => spans.filter((span) => span.end > search.start && span.start < search.end));
  const rule = findLongestRule(searchRows, search, size.width);
  const blankGutter = findBlankGutter(rows, searchRows, search, size);
  return rule ? [extendToBlankRows(rows, rule), blankGutter] : [blankGutter];
}
