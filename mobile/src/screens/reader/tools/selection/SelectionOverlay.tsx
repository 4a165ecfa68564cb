import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { NO_ANNOTATIONS } from '../../../../domain/documentContent';
import type { Page } from '../../../../domain/entities/page';
import { filterItems, findOnlyMemo, getItemBounds, getItemIds } from '../../../../domain/tools/selection';
import { getResizeMode } from '../../../../domain/tools/selectionEdits';
import type { PageFonts } from '../../../../rendering/pageFonts';
import type { PaneController } from '../../pane/paneController';
import type { LiveLayer } from '../liveLayer';
import { clearFocus, openMemoEditor, selectItems, type ToolFocusStore } from '../toolFocus';
import { type DragKind, type SelectionDrag, startSelectionDrag } from './selectionDrag';
import { SelectionFrame } from './SelectionFrame';
import { SelectionMenu } from './SelectionMenu';

interface SelectionOverlayProps {
  pane: PaneController;
  focusStore: ToolFocusStore;
  liveLayer: LiveLayer;
  fonts: PageFonts;
  page: Page;
  itemIds: readonly string[];
}

/** The frame and menu of the selected items. It follows them through undo, and ends when none is left. */
export function SelectionOverlay({
  pane,
  focusStore,
  liveLayer,
  fonts,
  page,
  itemIds,
}: SelectionOverlayProps): ReactNode {
  const [isDragging, setIsDragging] = useState(false);
  const annotations = useStore(pane.documentStore, (state) => state.annotationsByPageId.get(page.id) ?? NO_ANNOTATIONS);
  const items = useMemo(() => filterItems(annotations, itemIds), [annotations, itemIds]);
  const bounds = useMemo(() => (getItemIds(items).length > 0 ? getItemBounds(items, page) : null), [items, page]);
  const selection = { page, items };

  useEffect(() => {
    if (!bounds) clearFocus(focusStore);
  }, [bounds, focusStore]);

  function startDrag(kind: DragKind): SelectionDrag | null {
    const pageFrame = pane.getPageFrame(page.id);
    setIsDragging(pageFrame !== null);
    return pageFrame && startSelectionDrag({ kind, selection, pageFrame, pane, liveLayer, fonts });
  }

  function endDrag(drag: SelectionDrag, isCompleted: boolean): void {
    setIsDragging(false);
    if (isCompleted) selectItems(focusStore, drag.commitDrag().page, itemIds);
    else drag.cancelDrag();
  }

  function handleTap(): void {
    const memo = findOnlyMemo(items);
    if (memo) openMemoEditor(focusStore, page, memo);
    else clearFocus(focusStore);
  }

  if (!bounds) return null;
  return (
    <>
      <SelectionFrame
        viewport={pane.viewport}
        page={page}
        bounds={bounds}
        resizeMode={getResizeMode(items)}
        onTap={handleTap}
        onDragStart={startDrag}
        onDragEnd={endDrag}
      />
      {!isDragging && <SelectionMenu pane={pane} focusStore={focusStore} selection={selection} bounds={bounds} />}
    </>
  );
}
