import { useServices } from '../../../../contexts/ServicesContext';
import type { Page } from '../../../../domain/entities/page';
import type { Point } from '../../../../domain/geometry';
import { getItemIds } from '../../../../domain/tools/selection';
import { copyItems, type PageItems } from '../../../../domain/tools/selectionEdits';
import type { PaneController } from '../../pane/paneController';
import { selectItems, type ToolFocusStore } from '../toolFocus';

/** Returns a function that adds copies of `source` around `center` on `page`, and selects them. */
export function usePasteItems(
  { documentStore, omrSessionId }: PaneController,
  focusStore: ToolFocusStore,
): (source: PageItems, page: Page, center: Point) => void {
  const { clock, createId } = useServices();
  return (source, page, center) => {
    const copies = copyItems(source, { page, center, omrSessionId, createdAt: clock.getTime(), createId });
    documentStore.applyEdit({ before: {}, after: copies });
    selectItems(focusStore, page, getItemIds(copies));
  };
}
