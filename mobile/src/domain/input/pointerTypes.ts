import type { Point } from '../geometry';

export type PointerKind = 'stylus' | 'finger' | 'mouse';

/** One pointer at one moment. `x` and `y` are in the pane, in dp. */
export interface PointerSample extends Point {
  id: number;
  kind: PointerKind;
  windowPoint: Point;
  pressure: number;
  timestamp: number;
}
