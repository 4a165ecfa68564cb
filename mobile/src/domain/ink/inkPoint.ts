import type { Stroke } from '../entities/stroke';
import type { Point } from '../geometry';

/** A sample in page points, with its pressure `p` from 0 to 1. */
export interface InkPoint extends Point {
  p: number;
}

/** The pressure at which a pen stroke has its nominal width. */
export const NOMINAL_PRESSURE = 0.5;

export type InkStyle = Pick<Stroke, 'tool' | 'color' | 'width'>;

/** A decoded stroke without its identity. */
export interface Ink extends InkStyle {
  points: readonly InkPoint[];
}

export function interpolatePoint(start: InkPoint, end: InkPoint, fraction: number): InkPoint {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    p: start.p + (end.p - start.p) * fraction,
  };
}
