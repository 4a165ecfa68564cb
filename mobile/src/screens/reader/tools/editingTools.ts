import { eraserTool } from '../../../domain/tools/eraserTool';
import { highlighterTool, penTool } from '../../../domain/tools/inkTool';
import { lassoTool } from '../../../domain/tools/lassoTool';
import { maskTool } from '../../../domain/tools/maskTool';
import { memoTool } from '../../../domain/tools/memoTool';
import type { AnnotationChange } from '../../../domain/tools/tool';
import type { PaneController } from '../pane/paneController';
import type { PageLocation } from '../pane/panePointer';
import { bindTool, type ToolBindings } from './toolExtension';
import { clearFocus, openMemoEditor, selectItems } from './toolFocus';

/** Binds the tools that every pane has. */
export function bindEditingTools({ documentStore }: PaneController): ToolBindings {
  function applyChanges(changes: readonly AnnotationChange[]): void {
    for (const change of changes) documentStore.applyEdit(change);
  }

  /** Backup can delete `page` during the stroke, in which case the page is inserted again. */
  function applyInk(changes: readonly AnnotationChange[], { page }: PageLocation): void {
    const isPageDeleted = !documentStore.getState().pages.some(({ id }) => id === page.id);
    if (isPageDeleted) documentStore.applyEdit({ before: {}, after: { pages: [page] } });
    applyChanges(changes);
  }

  return {
    pen: bindTool(penTool, applyInk),
    highlighter: bindTool(highlighterTool, applyInk),
    eraser: bindTool(eraserTool, applyChanges),
    lasso: bindTool(lassoTool, (itemIds, { page, pagePoint }, focusStore) => {
      if (itemIds.length > 0) selectItems(focusStore, page, itemIds);
      else if (focusStore.getState().focus?.kind === 'selection') clearFocus(focusStore);
      else focusStore.setState({ focus: { kind: 'pasteTarget', page, point: pagePoint } });
    }),
    memo: bindTool(memoTool, (result, { page }, focusStore) => {
      if (result.kind === 'move') {
        documentStore.applyEdit(result.change);
        selectItems(focusStore, page, [result.memoId]);
      } else if (result.kind === 'create' && focusStore.getState().focus) {
        clearFocus(focusStore);
      } else {
        openMemoEditor(focusStore, page, result.memo);
      }
    }),
    mask: bindTool(maskTool, (result, { page }, focusStore) => {
      clearFocus(focusStore);
      if (result?.kind === 'create') documentStore.applyEdit(result.change);
      if (result?.kind === 'select') selectItems(focusStore, page, [result.maskId]);
    }),
  };
}
