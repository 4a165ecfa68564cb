import type { Annotations } from '../documentContent';
import type { Annotation } from '../entities/annotation';
import type { Page } from '../entities/page';
import { getDistance, type Point, type Rect } from '../geometry';
import type { Ink, InkPoint } from '../ink/inkPoint';
import type { GestureSensitivity } from '../settings';
import type { TextLineSource } from '../textLines/textLines';
import type { ToolOptions } from './toolOptions';

/** A pointer that stays within this distance of where it went down is a tap. */
const TAP_SLOP_DP = 8;

/** A change to annotations, with the semantics of `DocumentEdit`. */
export interface AnnotationChange {
  before: Partial<Annotations>;
  after: Partial<Annotations>;
}

/** The inputs of one gesture, captured when the pointer goes down. */
export interface ToolContext {
  page: Page;
  /** The dp per page point. */
  scale: number;
  annotations: Annotations;
  /** Null on a template page, and until the page's text has loaded. */
  textLineSource: TextLineSource | null;
  options: ToolOptions;
  gestureSensitivity: GestureSensitivity;
  omrSessionId: string | null;
  /** Milliseconds since the Unix epoch. */
  startedAt: number;
  createId(): string;
}

/** What is displayed while the pointer is down. All geometry is in page points. */
export interface ToolPreview {
  ink?: Ink;
  /** Drawn as a dashed line. */
  lasso?: readonly Point[];
  /** Drawn as a dashed, tinted rectangle. */
  region?: Rect;
  cursor?: Point & { radius: number };
  /** Displayed as if it were applied. The page is redrawn whenever its identity changes. */
  draft?: AnnotationChange;
}

/**
 * A state machine for one gesture, in page points. Its transitions have no side effects, and only the result of
 * `finishGesture` is acted on, so a cancelled gesture leaves nothing behind.
 */
export interface Tool<State = unknown, Result = unknown> {
  /** Whether a gesture can start while the page's annotations are loading, when its context has none. */
  canStartBeforeLoad?: boolean;
  startGesture(point: InkPoint, context: ToolContext): State;
  movePointer(state: State, point: InkPoint, context: ToolContext): State;
  /** Called when the pointer has rested for `HOLD_DURATION_MS`. Returning a new state plays a haptic tick. */
  holdPointer?(state: State, context: ToolContext): State;
  getPreview(state: State, context: ToolContext): ToolPreview;
  finishGesture(state: State, context: ToolContext): Result;
}

export function createAnnotationFields({ createId, page, startedAt }: ToolContext): Annotation {
  return { id: createId(), pageId: page.id, createdAt: startedAt };
}

export function isTap(points: readonly Point[], scale: number): boolean {
  const [start] = points;
  return start !== undefined && points.every((point) => getDistance(start, point) * scale <= TAP_SLOP_DP);
}
