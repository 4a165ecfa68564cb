import { getDistance, type Point } from '../geometry';
import type { InkPoint } from '../ink/inkPoint';
import type { Tool, ToolContext, ToolPreview } from './tool';

export const HOLD_DURATION_MS = 500;
/** The end of a hold has its own timer, so that moves which queued up during a stall arrive before it expires. */
const HOLD_CONFIRMATION_MS = 100;
/** A resting hand drifts by up to this distance. */
const HOLD_SLOP_DP = 4;

export interface GestureListener {
  /** Receives an empty preview when the gesture ends. */
  onPreview(preview: ToolPreview): void;
  /** Reports that holding the pointer changed the gesture. */
  onHold(): void;
}

/** One gesture in progress. It ends with exactly one call of `finishGesture` or `cancelGesture`. */
export interface ActiveGesture<Result> {
  movePointer(point: InkPoint): void;
  /** Calls `applyResult` before the preview is cleared, so that no frame displays neither. */
  finishGesture(applyResult: (result: Result) => void): void;
  cancelGesture(): void;
}

/** Drives the state machine of `tool` from `startPoint`, and times its holds. */
export function runGesture<State, Result>(
  tool: Tool<State, Result>,
  startPoint: InkPoint,
  context: ToolContext,
  listener: GestureListener,
): ActiveGesture<Result> {
  let state: State;
  let restPoint: Point = startPoint;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: State): void {
    state = nextState;
    listener.onPreview(tool.getPreview(state, context));
  }

  function handleHold(): void {
    const heldState = tool.holdPointer?.(state, context) ?? state;
    if (heldState === state) return;
    setState(heldState);
    listener.onHold();
  }

  function restartHoldTimer(): void {
    clearTimeout(holdTimer);
    holdTimer = setTimeout(() => {
      holdTimer = setTimeout(handleHold, HOLD_CONFIRMATION_MS);
    }, HOLD_DURATION_MS - HOLD_CONFIRMATION_MS);
  }

  function clearGesture(): void {
    clearTimeout(holdTimer);
    listener.onPreview({});
  }

  setState(tool.startGesture(startPoint, context));

  return {
    movePointer(point) {
      if (tool.holdPointer && getDistance(restPoint, point) * context.scale > HOLD_SLOP_DP) {
        restPoint = point;
        restartHoldTimer();
      }
      const movedState = tool.movePointer(state, point, context);
      if (movedState !== state) setState(movedState);
    },
    finishGesture(applyResult) {
      applyResult(tool.finishGesture(state, context));
      clearGesture();
    },
    cancelGesture: clearGesture,
  };
}
