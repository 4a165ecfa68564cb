import type { Stroke } from '../entities/stroke';
import type { Ink, InkPoint } from '../ink/inkPoint';
import { encodePoints, quantizePoint } from '../ink/strokeCodec';
import { findStraightSpan, snapHighlight, snapUnderline } from './lineSnapping';
import { type AnnotationChange, createAnnotationFields, type Tool, type ToolContext } from './tool';
import { getInkStyle, type InkToolId } from './toolOptions';

/** A pen that leaves a held highlight vertically by this much was only pausing, and resumes its stroke. */
const HIGHLIGHT_RELEASE_DISTANCE_PT = 14;

interface HeldHighlight {
  ink: Ink;
  /** The fixed end of the highlight; the other end follows the pen. */
  anchorX: number;
  /** The height at which the stroke was drawn. */
  strokeY: number;
}

interface InkState {
  points: readonly [InkPoint, ...InkPoint[]];
  highlight: HeldHighlight | null;
}

function extendHighlight(highlight: HeldHighlight, point: InkPoint, context: ToolContext): HeldHighlight | null {
  const { anchorX, strokeY } = highlight;
  if (Math.abs(point.y - strokeY) > HIGHLIGHT_RELEASE_DISTANCE_PT) return null;
  const span = { left: Math.min(anchorX, point.x), right: Math.max(anchorX, point.x), y: strokeY };
  return { ...highlight, ink: snapHighlight(span, context) ?? highlight.ink };
}

function findUnderline(points: readonly InkPoint[], context: ToolContext): Ink | null {
  const span = findStraightSpan(points, context);
  return span && snapUnderline(span, context);
}

/** A snapped stroke is two changes, the raw stroke and its replacement, so that one undo restores the raw stroke. */
function createInkTool(toolId: InkToolId): Tool<InkState, AnnotationChange[]> {
  return {
    canStartBeforeLoad: true,

    startGesture: (point, { page }) => ({ points: [quantizePoint(point, page)], highlight: null }),

    movePointer: ({ points, highlight }, point, context) => ({
      points: [...points, quantizePoint(point, context.page)],
      highlight: highlight && extendHighlight(highlight, point, context),
    }),

    holdPointer(state, context) {
      const span = state.highlight ? null : findStraightSpan(state.points, context);
      const ink = span && snapHighlight(span, context);
      return ink ? { ...state, highlight: { ink, anchorX: state.points[0].x, strokeY: span.y } } : state;
    },

    getPreview: ({ points, highlight }, { options }) => ({
      ink: highlight?.ink ?? { ...getInkStyle(options, toolId), points },
    }),

    finishGesture({ points, highlight }, context) {
      const { page, options, omrSessionId } = context;
      const rawStroke: Stroke = {
        ...createAnnotationFields(context),
        ...getInkStyle(options, toolId),
        points: encodePoints(points, page),
        omrSessionId,
      };
      const insertion = { before: {}, after: { strokes: [rawStroke] } };
      const snappedInk = highlight?.ink ?? (toolId === 'pen' ? findUnderline(points, context) : null);
      if (!snappedInk) return [insertion];
      const snappedStroke = { ...rawStroke, ...snappedInk, points: encodePoints(snappedInk.points, page) };
      return [insertion, { before: insertion.after, after: { strokes: [snappedStroke] } }];
    },
  };
}

export const penTool = createInkTool('pen');
export const highlighterTool = createInkTool('highlighter');
