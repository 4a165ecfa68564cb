import type { Stroke } from '../entities/stroke';
import { intersectsRect, type Point, type Rect, type Size } from '../geometry';
import { decodePoints, encodePoints } from '../ink/strokeCodec';
import { type Capsule, cutPolyline, getCapsuleBounds } from '../ink/strokeHitTest';
import { getStrokeBounds } from '../ink/strokeOutline';
import { interpolateCurve } from '../ink/strokeSmoothing';
import type { AnnotationChange, Tool, ToolContext } from './tool';
import { ERASER_DIAMETERS_DP } from './toolOptions';

interface Target {
  stroke: Stroke;
  bounds: Rect;
}

interface EraserState {
  position: Point;
  /** The strokes and fragments that can still be erased. */
  targets: readonly Target[];
  /** The stored strokes that have been touched, and the fragments that remain of them. */
  change?: { before: { strokes: Stroke[] }; after: { strokes: Stroke[] } };
}

function createTarget(stroke: Stroke, pageSize: Size): Target {
  return { stroke, bounds: getStrokeBounds(stroke, pageSize) };
}

function getRadius({ options, scale }: ToolContext): number {
  return ERASER_DIAMETERS_DP[options.eraserSize] / 2 / scale;
}

/** Returns what remains of `stroke`, or null when `capsule` misses it. Fragments keep its stacking position. */
function eraseStroke(stroke: Stroke, capsule: Capsule, { page, options, createId }: ToolContext): Stroke[] | null {
  const radius = capsule.radius + stroke.width / 2;
  const fragments = cutPolyline(interpolateCurve(decodePoints(stroke.points, page)), { ...capsule, radius });
  if (!fragments) return null;
  if (options.eraserMode === 'stroke') return [];
  return fragments.map((points) => ({ ...stroke, id: createId(), points: encodePoints(points, page) }));
}

/** Erases along the whole segment to `position`, so that a fast movement skips nothing. */
function sweepEraser(state: EraserState, position: Point, context: ToolContext): EraserState {
  const capsule = { start: state.position, end: position, radius: getRadius(context) };
  const capsuleBounds = getCapsuleBounds(capsule);
  const touchedStrokes = new Set<Stroke>();
  const newFragments: Stroke[] = [];
  for (const { stroke, bounds } of state.targets) {
    const fragments = intersectsRect(bounds, capsuleBounds) && eraseStroke(stroke, capsule, context);
    if (!fragments) continue;
    touchedStrokes.add(stroke);
    newFragments.push(...fragments);
  }
  if (touchedStrokes.size === 0) return { ...state, position };

  const oldFragments = state.change?.after.strokes ?? [];
  const touchedStoredStrokes = [...touchedStrokes].filter((stroke) => !oldFragments.includes(stroke));
  return {
    position,
    targets: state.targets
      .filter(({ stroke }) => !touchedStrokes.has(stroke))
      .concat(newFragments.map((fragment) => createTarget(fragment, context.page))),
    change: {
      before: { strokes: [...(state.change?.before.strokes ?? []), ...touchedStoredStrokes] },
      after: { strokes: [...oldFragments.filter((fragment) => !touchedStrokes.has(fragment)), ...newFragments] },
    },
  };
}

export const eraserTool: Tool<EraserState, AnnotationChange[]> = {
  startGesture(position, context) {
    const targets = context.annotations.strokes
      .filter((stroke) => !context.options.erasesHighlighterOnly || stroke.tool === 'highlighter')
      .map((stroke) => createTarget(stroke, context.page));
    return sweepEraser({ position, targets }, position, context);
  },
  movePointer: sweepEraser,
  getPreview: ({ position, change }, context) => ({
    cursor: { x: position.x, y: position.y, radius: getRadius(context) },
    draft: change,
  }),
  finishGesture: ({ change }) => (change ? [change] : []),
};
