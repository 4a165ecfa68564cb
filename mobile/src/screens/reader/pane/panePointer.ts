import type { Page } from '../../../domain/entities/page';
import type { Point, Rect } from '../../../domain/geometry';

/** A position on a page. */
export interface PageLocation {
  page: Page;
  /** In page points. */
  pagePoint: Point;
  /** The rectangle of the page in the pane, in dp. */
  pageFrame: Rect;
  /** The dp per page point. */
  scale: number;
}

/** `page` is the page on which the pointer went down, so `pagePoint` can be outside it later in the gesture. */
export interface PanePointerEvent extends PageLocation {
  /** From 0 to 1; 0.5 for a pointer that has no pressure sensor. */
  pressure: number;
}

/** Receives one drawing pointer at a time. Each down is followed by exactly one up or cancel. */
export interface PanePointerHandler {
  /** Whether a gesture waits until the annotations of its page have loaded, and is cancelled if that page is deleted. */
  needsAnnotations: boolean;
  onPointerDown(event: PanePointerEvent): void;
  onPointerMove(event: PanePointerEvent): void;
  /** Also ends a stylus stroke that the system interrupted, so that the partial stroke is kept. */
  onPointerUp(event: PanePointerEvent): void;
  /** The pointer turned out to be a palm or the first finger of a pinch: discard its gesture. */
  onPointerCancel(): void;
}
