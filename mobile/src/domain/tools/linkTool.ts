import type { Link } from '../entities/link';
import type { Rect } from '../geometry';
import { normalizeRect } from '../pageSpace';
import { type Drag, dragTransitions, getDragRect } from './drag';
import { findBoxAt } from './selection';
import { createAnnotationFields, isTap, type Tool, type ToolContext } from './tool';

/** A swipe along a word has almost no height, and would leave nothing to tap. */
const MIN_LINK_SIZE_PT = 20;

/** A link whose target has not been chosen yet. */
export type LinkArea = Omit<Link, 'targetDocId' | 'targetPageId'>;

export type LinkResult = { kind: 'create'; area: LinkArea } | { kind: 'select'; link: Link } | null;

function getLinkRect(drag: Drag, { page, scale }: ToolContext): Rect | null {
  if (isTap([drag.start, drag.end], scale)) return null;
  const { x, y, w, h } = getDragRect(drag, page);
  const marginX = Math.max(MIN_LINK_SIZE_PT - w, 0) / 2;
  const marginY = Math.max(MIN_LINK_SIZE_PT - h, 0) / 2;
  return getDragRect(
    { start: { x: x - marginX, y: y - marginY }, end: { x: x + w + marginX, y: y + h + marginY } },
    page,
  );
}

/** A drag marks the area of a new link, and a tap selects an existing link. */
export const linkTool: Tool<Drag, LinkResult> = {
  ...dragTransitions,
  getPreview: (drag, context) => ({ region: getLinkRect(drag, context) ?? undefined }),
  finishGesture(drag, context) {
    const rect = getLinkRect(drag, context);
    if (rect)
      return { kind: 'create', area: { ...createAnnotationFields(context), ...normalizeRect(rect, context.page) } };
    const link = findBoxAt(context.annotations.links, drag.start, context);
    return link ? { kind: 'select', link } : null;
  },
};
