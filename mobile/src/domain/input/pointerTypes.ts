import type { Point } from '../geometry';
import type { ViewportMove } from '../viewport/viewport';

export type PointerKind = 'stylus' | 'finger' | 'mouse';
export type PointerPhase = 'down' | 'move' | 'up' | 'cancel';

/** One event of one pointer. `x` and `y` are in the pane, in dp. */
export interface PointerSample extends Point {
  id: number;
  kind: PointerKind;
  phase: PointerPhase;
  pressure: number;
  timestamp: number;
}

/** What the pane does in response to a pointer event. */
export type PointerAction =
  | { type: 'beginGesture' }
  | { type: 'draw'; sample: PointerSample }
  | { type: 'moveViewport'; move: ViewportMove }
  /** `velocity` is in dp per second. */
  | { type: 'releaseViewport'; velocity: Point }
  | { type: 'tap'; sample: PointerSample }
  | { type: 'twoFingerTap' };
