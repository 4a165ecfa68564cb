import type { Point, Rect } from '@galpi/mobile/src/domain/geometry';
import { type Ink, NOMINAL_PRESSURE } from '@galpi/mobile/src/domain/ink/inkPoint';
import { INK_PALETTES } from '@galpi/mobile/src/domain/tools/toolOptions';
import { getGlyph } from './traceGlyph';

export const { pen: PEN_COLORS, highlighter: HIGHLIGHTER_COLORS } = INK_PALETTES;

const PEN_WIDTH_PT = 1.3;
const PEN_WIDTH_EM = 0.06;
const SLANT = 0.12;
const LETTER_SPACING_EM = 0.025;
const CURVE_SEGMENT_COUNT = 40;

interface HandwritingStyle {
  color?: string;
  fontSize?: number;
  lineHeight?: number;
}

/** Jitter and pressure are functions of the position, so copies of a letter differ and the output is deterministic. */
function createPenInk(points: Point[], color: string, width = PEN_WIDTH_PT): Ink {
  return {
    tool: 'pen',
    color,
    width,
    points: points.map(({ x, y }) => ({
      x: x + 0.3 * Math.sin(y / 4 + x / 9),
      y: y + 0.6 * Math.sin(x / 17 + y / 23),
      p: NOMINAL_PRESSURE + 0.1 * Math.sin(x / 5 + y / 3),
    })),
  };
}

function sampleCurve(getPoint: (fraction: number) => Point): Point[] {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => getPoint(index / CURVE_SEGMENT_COUNT));
}

/** `origin` is the start of the first baseline. */
export function createHandwriting(
  text: string,
  origin: Point,
  { color = PEN_COLORS.blue, fontSize = 21, lineHeight = fontSize * 1.15 }: HandwritingStyle = {},
): Ink[] {
  const inks: Ink[] = [];
  for (const [lineIndex, line] of text.split('\n').entries()) {
    const baseline = origin.y + lineIndex * lineHeight;
    let left = origin.x;
    for (const { advance, polylines } of [...line].map(getGlyph)) {
      for (const polyline of polylines) {
        const points = polyline.map(({ x, y }) => ({
          x: left + (x - y * SLANT) * fontSize,
          y: baseline + y * fontSize,
        }));
        inks.push(createPenInk(points, color, fontSize * PEN_WIDTH_EM));
      }
      left += (advance + LETTER_SPACING_EM) * fontSize;
    }
  }
  return inks;
}

/** Returns a loop that overshoots its start, as a circle drawn by hand does. */
export function createCircle(center: Point, radius: number): Ink {
  const points = sampleCurve((fraction) => {
    const angle = -2 - fraction * 2.2 * Math.PI;
    const distance = radius * (0.92 + 0.2 * fraction);
    return { x: center.x + distance * Math.cos(angle), y: center.y + distance * Math.sin(angle) };
  });
  return createPenInk(points, PEN_COLORS.red);
}

export function createPenLine(start: Point, end: Point, color: string): Ink {
  const getPoint = (fraction: number): Point => ({
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  });
  return createPenInk(sampleCurve(getPoint), color);
}

/** Returns two axes and a curve for each colour. A curve maps x in 0–1 to y in 0–1. */
export function createGraphSketch({ x, y, w, h }: Rect, curvesByColor: Record<string, (x: number) => number>): Ink[] {
  const origin = { x, y: y + h };
  return [
    createPenLine({ x, y }, origin, PEN_COLORS.black),
    createPenLine(origin, { x: x + w, y: origin.y }, PEN_COLORS.black),
    ...Object.entries(curvesByColor).map(([color, getValue]) =>
      createPenInk(
        sampleCurve((fraction) => ({ x: x + fraction * w, y: origin.y - getValue(fraction) * h })),
        color,
      ),
    ),
  ];
}

function getHorizontalPoints({ x, w }: Rect, y: number): Ink['points'] {
  return [x, x + w].map((pointX) => ({ x: pointX, y, p: NOMINAL_PRESSURE }));
}

export function createHighlight(rect: Rect, color: string = HIGHLIGHTER_COLORS.yellow): Ink {
  return { tool: 'highlighter', color, width: rect.h, points: getHorizontalPoints(rect, rect.y + rect.h / 2) };
}

export function createUnderline(rect: Rect): Ink {
  return {
    tool: 'underline',
    color: PEN_COLORS.red,
    width: PEN_WIDTH_PT,
    points: getHorizontalPoints(rect, rect.y + rect.h),
  };
}
