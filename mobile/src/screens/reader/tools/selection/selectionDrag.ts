import type { Point, Rect } from '../../../../domain/geometry';
import { convertPageRectToPane, convertPaneRectToPage, getPageScale } from '../../../../domain/pageSpace';
import { getItemBounds, listBoxes, type SelectedItems } from '../../../../domain/tools/selection';
import {
  getResizeMode,
  moveOntoPage,
  type PageBounds,
  type PageItems,
  resizeBounds,
  transformItems,
} from '../../../../domain/tools/selectionEdits';
import { fitMemoHeight } from '../../../../rendering/drawMemo';
import { drawStroke, orderStrokes } from '../../../../rendering/drawStroke';
import type { PageFonts } from '../../../../rendering/pageFonts';
import { recordPicture } from '../../../../rendering/recordPicture';
import type { PaneController } from '../../pane/paneController';
import type { LiveLayer } from '../liveLayer';

export type DragKind = 'move' | 'resize';

/** One move or resize of a selection. It ends with `commitDrag` or `cancelDrag`. */
export interface SelectionDrag {
  /** `translation` is in dp from the start. Returns the new bounds in points of the selection's original page. */
  updateDrag(translation: Point): Rect;
  /** Saves the drag as one edit, and returns the items where they now are. */
  commitDrag(): PageItems;
  cancelDrag(): void;
}

interface SelectionDragOptions {
  kind: DragKind;
  selection: PageItems;
  /** The rectangle of the selection's page in the pane. */
  pageFrame: Rect;
  pane: PaneController;
  liveLayer: LiveLayer;
  fonts: PageFonts;
}

/** Strokes are outlined once and then moved as one picture. The other items are cheap enough to move as a draft. */
export function startSelectionDrag(options: SelectionDragOptions): SelectionDrag {
  const { kind, selection, pageFrame, pane, liveLayer, fonts } = options;
  const { page, items } = selection;
  const scale = getPageScale(pageFrame, page);
  const bounds = getItemBounds(items, page);
  const hasBoxes = listBoxes(items).length > 0;
  const strokePicture = recordPicture(bounds, (canvas) => {
    for (const stroke of orderStrokes(items.strokes)) drawStroke(canvas, stroke, page);
  });
  let target: PageBounds = { page, bounds };

  /** The selection belongs to the page under its centre, and stays on its last page while it is over a gap. */
  function findMoveTarget(translation: Point): PageBounds {
    const { x, y, w, h } = convertPageRectToPane(bounds, pageFrame, page);
    const paneRect = { x: x + translation.x, y: y + translation.y, w, h };
    const targetPage = pane.findPageAt({ x: paneRect.x + w / 2, y: paneRect.y + h / 2 })?.page ?? target.page;
    const rect = convertPaneRectToPage(paneRect, pane.getPageFrame(targetPage.id) ?? pageFrame, targetPage);
    return { page: targetPage, bounds: moveOntoPage(rect, targetPage) };
  }

  function transformToTarget(sourceItems: SelectedItems): SelectedItems {
    const movedItems = transformItems({ page, items: sourceItems }, bounds, target);
    return { ...movedItems, memos: movedItems.memos.map((memo) => fitMemoHeight(memo, target.page, fonts)) };
  }

  function clearPreview(): void {
    pane.documentStore.setDraft(null);
    liveLayer.clearPicture();
    strokePicture.dispose();
  }

  return {
    updateDrag(translation) {
      const offset = { x: translation.x / scale, y: translation.y / scale };
      target =
        kind === 'move'
          ? findMoveTarget(translation)
          : { page, bounds: resizeBounds({ page, bounds }, offset, getResizeMode(items)) };
      if (hasBoxes || !pane.documentStore.getState().draft) {
        pane.documentStore.setDraft({ before: items, after: transformToTarget({ ...items, strokes: [] }) });
      }
      const paneRect = convertPageRectToPane(
        target.bounds,
        pane.getPageFrame(target.page.id) ?? pageFrame,
        target.page,
      );
      const rect = convertPaneRectToPage(paneRect, pageFrame, page);
      liveLayer.drawOnPage({ pageFrame, scale }, (canvas) => {
        canvas.translate(rect.x, rect.y);
        canvas.scale(rect.w / bounds.w, rect.h / bounds.h);
        canvas.translate(-bounds.x, -bounds.y);
        canvas.drawPicture(strokePicture);
      });
      return rect;
    },
    commitDrag() {
      const movedItems = transformToTarget(items);
      pane.documentStore.applyEdit({ before: items, after: movedItems });
      clearPreview();
      return { page: target.page, items: movedItems };
    },
    cancelDrag: clearPreview,
  };
}
