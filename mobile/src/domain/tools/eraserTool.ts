import type { Stroke } from '../entities/stroke';
import { intersectsRect, type Point, type Rect, type Size } from '../geometry';
import type { InkPoint } from '../ink/inkPoint';
import { decodePoints, encodePoints } from '../ink/strokeCodec';
import { type Capsule, cutPolyline, getCapsuleBounds } from '../ink/strokeHitTest';
import { getStrokeBounds } from '../ink/strokeOutline';
import { interpolateCurve } from '../ink/strokeSmoothing';
import type { AnnotationChange, Tool, ToolContext } from './tool';
import { ERASER_DIAMETERS_DP } from './toolOptions';

interface Target {
  stroke: Stroke;
  bounds: Rect;
  /** Caches the stroke's curve from the first move that comes near it. */
  curve: InkPoint[] | null;
}

interface EraserState {
  position: Point;
  /** The strokes and fragments that can still be erased. */
  targets: readonly Target[];
  /** The stored strokes that have been touched, and the fragments that remain of them. */
  change?: { before: { strokes: Stroke[] }; after: { strokes: Stroke[] } };
}

function createTarget(stroke: Stroke, pageSize: Size, curve: InkPoint[] | null = null): Target {
  return { stroke, bounds: getStrokeBounds(stroke, pageSize), curve };
}

function getRadius({ options, scale }: ToolContext): number {
  return ERASER_DIAMETERS_DP[options.eraserSize] / 2 / scale;
}

/** Returns what remains of `target`, or null when `capsule` misses it. Fragments keep its stacking position. */
function eraseTarget(target: Target, capsule: Capsule, { page, options, createId }: ToolContext): Target[] | null {
  const { stroke } = target;
  target.curve ??= interpolateCurve(decodePoints(stroke.points, page));
  const curves = cutPolyline(target.curve, { ...capsule, radius: capsule.radius + stroke.width / 2 });
  if (!curves) return null;
  if (options.eraserMode === 'stroke') return [];
  return curves.map((curve) =>
    createTarget({ ...stroke, id: createId(), points: encodePoints(curve, page) }, page, curve),
  );
}

/** Erases along the whole segment to `position`, so that a fast movement skips nothing. */
function sweepEraser(state: EraserState, position: Point, context: ToolContext): EraserState {
  const capsule = { start: state.position, end: position, radius: getRadius(context) };
  const capsuleBounds = getCapsuleBounds(capsule);
  const touchedStrokes = new Set<Stroke>();
  const untouchedTargets: Target[] = [];
  const newTargets: Target[] = [];
  for (const target of state.targets) {
    const remainders = intersectsRect(target.bounds, capsuleBounds) && eraseTarget(target, capsule, context);
    if (remainders) {
      touchedStrokes.add(target.stroke);
      newTargets.push(...remainders);
    } else {
      untouchedTargets.push(target);
    }
  }
  if (touchedStrokes.size === 0) return { ...state, position };

  const oldFragments = state.change?.after.strokes ?? [];
  const newFragments = newTargets.map((target) => target.stroke);
  const touchedStoredStrokes = [...touchedStrokes].filter((stroke) => !oldFragments.includes(stroke));
  return {
    position,
    targets: untouchedTargets.concat(newTargets),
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
