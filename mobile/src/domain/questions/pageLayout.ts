import type { Rect, Size } from '../geometry';
import type { GrayscaleRaster, PositionedText, TextRun } from '../pageText';
import { type ColumnKind, findColumnAreas } from './columns';
import { findCleanBands } from './inkNoise';
import { findInkBands, type InkRows } from './inkRows';
import { classifyLeadingToken, type TokenShape } from './leadingToken';
import { extractPageInk, type PageInk } from './pageInk';
import { skewPoint } from './skew';
import { findLinesInArea, getCenterY, type TextLine } from './textLines';
import { type NumberLabel, parseLastChoice, parseNumberLabel, parsePassageRange } from './textPatterns';

/** A circled digit that is not text cannot be read, so it counts as the last choice that a paper can have. */
const UNREADABLE_CHOICE = 5;
/** The heights of a line of body text, as shares of the page's longer side. */
const MIN_LINE_HEIGHT_RATIO = 0.006;
const MAX_LINE_HEIGHT_RATIO = 0.025;
const DEFAULT_LINE_HEIGHT_RATIO = 0.012;
const MAX_LINE_INDENT_EM = 3;
const MAX_LABEL_INDENT_EM = 1.5;
const MIN_BOX_PADDING_EM = 0.25;
/** A fraction or an integral in the first line of a question rises this far above its number. */
const MAX_FORMULA_RISE_EM = 2.5;
/** Hangul is taller than the digits that start its line. */
const CUT_CLEARANCE_EM = 0.25;

export interface DetectionPage {
  text: PositionedText;
  /** The page at `getDetectionRasterSize`. */
  raster: GrayscaleRaster;
}

export interface BlockLabel extends NumberLabel {
  x: number;
  fontSize: number;
  /** True when ink, usually the side of a box, lies to the left of the number. */
  isEnclosed: boolean;
}

/** A line of text, a box or a figure: ink with blank rows above and below it. */
export interface Block extends Rect {
  lines: TextLine[];
  text: string;
  label: BlockLabel | null;
  /** The highest choice marked on the last line that marks one, or 0. */
  lastChoice: number;
  tokenShape: TokenShape;
}

export interface Column {
  kind: ColumnKind;
  area: Rect;
  blocks: Block[];
}

/** All that detection keeps of a page, in raster pixels. It is small enough to cache for a whole workbook. */
export interface PageLayout extends Size {
  /** The size of the body text. */
  em: number;
  /** The slope of a scan's lines. Columns and blocks are positioned as if it were 0. */
  skew: number;
  columns: Column[];
}

/** Converts the runs of `text` from points to the pixels of the levelled raster. */
function convertRuns(text: PositionedText, { raster, skew }: PageInk): TextRun[] {
  const scale = raster.height / text.height;
  return text.runs.map((run) => {
    const { x, y } = skewPoint({ x: run.x * scale, y: run.y * scale }, -skew, raster);
    return { text: run.text, x, y, w: run.w * scale, h: run.h * scale };
  });
}

/** Returns the height that covers the middle of the total width, so that labels and subscripts count for little. */
function getWeightedMedianHeight(rects: readonly Rect[]): number | undefined {
  let remainingWidth = rects.reduce((total, rect) => total + rect.w, 0) / 2;
  for (const rect of [...rects].sort((first, second) => first.h - second.h)) {
    remainingWidth -= rect.w;
    if (remainingWidth <= 0) return rect.h;
  }
  return undefined;
}

/** Returns the heights of the bands that may be single lines of text, in ascending order. */
function listLineHeights(bands: readonly Rect[], longSide: number): number[] {
  return bands
    .map((band) => band.h)
    .filter((height) => height >= MIN_LINE_HEIGHT_RATIO * longSide && height <= MAX_LINE_HEIGHT_RATIO * longSide)
    .sort((first, second) => first - second);
}

function selectLinesInBand(lines: readonly TextLine[], band: Rect): TextLine[] {
  return lines.filter((line) => getCenterY(line) >= band.y && getCenterY(line) < band.y + band.h);
}

/** Returns the rows inside `band` where a number or a passage heading starts. */
function findTextCuts(band: Rect, lines: readonly TextLine[], em: number): number[] {
  return selectLinesInBand(lines, band)
    .filter((line) => line.x - band.x < MAX_LINE_INDENT_EM * em)
    .filter((line, index) => index > 0 || line.y - band.y > MAX_FORMULA_RISE_EM * em)
    .filter((line) => parseNumberLabel(line.text) ?? parsePassageRange(line.text))
    .map((line) => Math.max(band.y, Math.floor(line.y)));
}

/** Returns the rows inside `band` of a scan where a line starts, judging by the ink along its left edge. */
function findScanCuts(band: Rect, rows: InkRows, em: number): number[] {
  const glyphs = findInkBands(rows, { ...band, w: Math.ceil(em / 2) });
  const areAllText = glyphs.every(({ h }) => h > em / 2 && h < 1.5 * em);
  return areAllText ? glyphs.slice(1).map(({ y }) => y - Math.round(CUT_CLEARANCE_EM * em)) : [];
}

/** Splits a band whose lines are joined by tight spacing, a border or a watermark at the rows in `cuts`. */
function splitBand(rows: InkRows, band: Rect, cuts: readonly number[]): Rect[] {
  if (cuts.length === 0) return [band];
  return [band.y, ...cuts].flatMap((y, index) =>
    findInkBands(rows, { ...band, y, h: (cuts[index] ?? band.y + band.h) - y }),
  );
}

function findBlockLabel(band: Rect, lines: readonly TextLine[], em: number): BlockLabel | null {
  const line = lines.find(({ x }) => x - band.x < MAX_LABEL_INDENT_EM * em);
  const label = line && parseNumberLabel(line.text);
  return label
    ? { ...label, x: line.x, fontSize: line.h, isEnclosed: line.x - band.x > MIN_BOX_PADDING_EM * em }
    : null;
}

/** Reduces a page to columns of blocks. This is the costly step of detection, and it needs no other page. */
export function analyzePage({ text, raster }: DetectionPage): PageLayout {
  const { width, height } = raster;
  const ink = extractPageInk(raster);
  const { rows, skew } = ink;
  const runs = convertRuns(text, ink);
  const areas = findColumnAreas({ width, height, rows, runs }).map(({ kind, ...area }) => ({
    kind,
    area,
    bands: findCleanBands(rows, area),
  }));
  const longSide = Math.max(width, height);
  const pageBands = areas.flatMap(({ bands }) => bands);
  const lineHeights = listLineHeights(pageBands, longSide);
  const isScan = runs.length <= lineHeights.length / 2;
  // Fractions and lines that touch make many bands taller than the text, and few are shorter.
  const textSize = isScan ? lineHeights[Math.floor(lineHeights.length / 3)] : getWeightedMedianHeight(runs);
  const em = textSize ?? DEFAULT_LINE_HEIGHT_RATIO * longSide;

  function createBlock(band: Rect, lines: TextLine[]): Block {
    const tokenShape = classifyLeadingToken(ink, band, em);
    const scannedChoice = isScan && tokenShape === 'circled' ? UNREADABLE_CHOICE : 0;
    return {
      ...band,
      lines,
      text: lines.map((line) => line.text).join('\n'),
      label: findBlockLabel(band, lines, em),
      lastChoice: lines.reduce((choice, line) => parseLastChoice(line.text) || choice, scannedChoice),
      tokenShape,
    };
  }

  const columns = areas.map(({ kind, area, bands }) => {
    const lines = findLinesInArea(runs, area);
    const blocks = bands
      .flatMap((band) =>
        splitBand(
          rows,
          band,
          isScan && lines.length === 0 ? findScanCuts(band, rows, em) : findTextCuts(band, lines, em),
        ),
      )
      .map((band) => createBlock(band, selectLinesInBand(lines, band)));
    return { kind, area, blocks };
  });
  return { width, height, em, skew, columns };
}
