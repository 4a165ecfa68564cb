import { inflateRect, type Rect } from '../geometry';
import { normalizeRect } from '../pageSpace';
import { findNearestLine, findTextLines, fitSpanToLine, type LineOffsetRange } from '../textLines/textLines';
import { type Drag, dragTransitions, getDragRect } from './drag';
import { findBoxAt } from './selection';
import { type AnnotationChange, createAnnotationFields, isTap, type Tool, type ToolContext } from './tool';

/** A drag that is no taller than this, and wider than it is tall, is a swipe along a word. */
const MAX_SWIPE_HEIGHT_PT = 9;
/** The height of a swiped mask where no line of text is known: one line of handwriting. */
const FREE_SWIPE_HEIGHT_PT = 20;
const MIN_MASK_WIDTH_PT = 3;
/** Covers ascenders and descenders, which would give the word away. In line heights. */
const LINE_MARGIN_RATIO = 0.14;
const ON_LINE: LineOffsetRange = { minimum: -0.3, ideal: 0.55, maximum: 1.4 };

export type MaskResult = { kind: 'create'; change: AnnotationChange } | { kind: 'select'; maskId: string } | null;

function getMaskRect(drag: Drag, { page, scale, textLineSource }: ToolContext): Rect | null {
  const rect = getDragRect(drag, page);
  if (isTap([drag.start, drag.end], scale) || rect.w < MIN_MASK_WIDTH_PT) return null;
  if (rect.h > Math.min(MAX_SWIPE_HEIGHT_PT, rect.w)) return rect;
  const span = { left: rect.x, right: rect.x + rect.w, y: rect.y + rect.h / 2 };
  const line = findNearestLine(findTextLines(textLineSource, span), span.y, ON_LINE);
  if (line) return inflateRect(fitSpanToLine(span, line), line.h * LINE_MARGIN_RATIO);
  return { ...rect, y: span.y - FREE_SWIPE_HEIGHT_PT / 2, h: FREE_SWIPE_HEIGHT_PT };
}

/** A swipe covers the words along it, a diagonal drag covers a region, and a tap selects a mask. */
export const maskTool: Tool<Drag, MaskResult> = {
  ...dragTransitions,
  getPreview: (drag, context) => ({ region: getMaskRect(drag, context) ?? undefined }),
  finishGesture(drag, context) {
    const rect = getMaskRect(drag, context);
    if (rect) {
      const mask = { ...createAnnotationFields(context), ...normalizeRect(rect, context.page) };
      return { kind: 'create', change: { before: {}, after: { masks: [mask] } } };
    }
    const tappedMask = findBoxAt(context.annotations.masks, drag.start, context);
    return tappedMask ? { kind: 'select', maskId: tappedMask.id } : null;
  },
};
