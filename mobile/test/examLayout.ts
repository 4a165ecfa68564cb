import { PAPER_DIMENSIONS } from '../src/domain/entities/page';
import { containsPoint, type Rect } from '../src/domain/geometry';
import type { TextRun } from '../src/domain/pageText';
import type { DetectionPage } from '../src/domain/questions/pageLayout';
import { getDetectionRasterSize } from '../src/domain/questions/rasterSize';
import { paintRaster } from './paintRaster';

export const PAGE_SIZE = PAPER_DIMENSIONS.A4;
export const LEFT_COLUMN_X = 60;
export const RIGHT_COLUMN_X = 310;
export const COLUMN_RULE = { x: 297, y: 80, w: 1, h: 700 };
export const THREE_COLUMN_RULES = [210, 390].map((x) => ({ ...COLUMN_RULE, x }));
export const FULL_WIDTH_LINE = 'This line of text runs across the whole width of the page, from side to side.';
const FONT_SIZE = 10;
const LINE_HEIGHT = 16;
const CHARACTER_WIDTH = 6;
const BODY_TOP = 90;

/** A run of text, or without `text`, a filled rectangle such as a figure or a rule. */
export type PageItem = Rect & { text?: string };

export function createRun(text: string, x: number, y: number, fontSize = FONT_SIZE): TextRun {
  return { text, x, y, w: (text.length * CHARACTER_WIDTH * fontSize) / FONT_SIZE, h: fontSize };
}

/** Sets one line under another. Leading spaces indent a line, and an empty line is a gap. */
export function typesetLines(lines: readonly string[], { x = LEFT_COLUMN_X, y = BODY_TOP } = {}): TextRun[] {
  return lines.flatMap((line, index) => {
    const indent = (line.length - line.trimStart().length) * CHARACTER_WIDTH;
    return line === '' ? [] : [createRun(line.trimStart(), x + indent, y + index * LINE_HEIGHT)];
  });
}

/** Sets the lines of up to three columns, which `THREE_COLUMN_RULES` would separate. */
export function typesetThreeColumns(...columnLines: (readonly string[])[]): TextRun[] {
  return columnLines.flatMap((lines, index) => typesetLines(lines, { x: 40 + index * 180 }));
}

export function createQuestionLines(label: string, bodyLines: readonly string[] = []) {
  return [`${label} Which one is correct?`, ...bodyLines, '  ① one ② two ③ three', '  ④ four ⑤ five', ''];
}

export function createNumberedLines(...questionNumbers: number[]) {
  return questionNumbers.flatMap((questionNumber) => createQuestionLines(`${questionNumber}.`));
}

export function createBox({ x, y, w, h }: Rect): PageItem[] {
  return [
    { x, y, w, h: 1 },
    { x, y: y + h - 1, w, h: 1 },
    { x, y, w: 1, h },
    { x: x + w - 1, y, w: 1, h },
  ];
}

export function createDetectionPage(items: readonly PageItem[]): DetectionPage {
  const runs = items.filter((item): item is TextRun => item.text !== undefined);
  return { text: { ...PAGE_SIZE, runs }, raster: paintRaster(PAGE_SIZE, getDetectionRasterSize(PAGE_SIZE), items) };
}

/** Converts a position in points to 0–1 page coordinates. */
export function normalizePoint(x: number, y: number) {
  return { x: x / PAGE_SIZE.width, y: y / PAGE_SIZE.height };
}

export function containsItem(region: Rect, { x, y, w, h }: Rect) {
  return containsPoint(region, normalizePoint(x, y)) && containsPoint(region, normalizePoint(x + w, y + h));
}
