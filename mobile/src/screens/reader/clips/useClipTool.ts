import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playHapticTick } from '../../../components/haptics';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import { useActiveToolId } from '../../../contexts/ToolProvider';
import type { Page } from '../../../domain/entities/page';
import type { Point, Rect } from '../../../domain/geometry';
import { convertPaneRectToPage, normalizeRect } from '../../../domain/pageSpace';
import { type ClipGesture, clipTool, cropLassoRect } from '../../../domain/tools/clipTool';
import type { PaneController } from '../pane/paneController';
import type { PageLocation } from '../pane/panePointer';
import { bindTool, type ToolBindings } from '../tools/toolExtension';
import { type ClipSelectionStore, createClipSelectionStore } from './clipSelectionStore';
import { useClipErrorToast } from './useClipErrorToast';

interface ClipToolBinding {
  tools: ToolBindings;
  selectionStore: ClipSelectionStore;
}

/** Analyses the visible pages whenever scrolling stops, so that a swipe is answered from the cache. */
function useQuestionPrefetch(pane: PaneController, isEnabled: boolean): void {
  const { questionFinder } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    function prefetchVisiblePages(): void {
      const { pages } = pane.documentStore.getState();
      for (const page of pane.store.getState().visiblePages) questionFinder.prefetchPage(pages, page.index);
    }
    prefetchVisiblePages();
    return pane.store.subscribe(({ settledView }, previousState) => {
      if (settledView !== previousState.settledView) prefetchVisiblePages();
    });
  }, [questionFinder, pane, isEnabled]);
}

/** Turns the clip tool's lassos and swipes in `pane` into a selection. */
export function useClipTool(pane: PaneController): ClipToolBinding {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useClipErrorToast();
  const isActive = useActiveToolId() === 'clip';
  const [selectionStore] = useState(() => createClipSelectionStore(services));
  useQuestionPrefetch(pane, isActive);

  useEffect(() => selectionStore.clearSelection, [selectionStore, pane, isActive]);

  // The selected page may have been deleted or renumbered.
  useEffect(
    () =>
      pane.documentStore.subscribe(({ pages }, previousState) => {
        if (pages !== previousState.pages) selectionStore.clearSelection();
      }),
    [selectionStore, pane],
  );

  function selectLasso(lassoRect: Rect, { page, pageFrame, scale }: PageLocation): void {
    // The pen can leave the pane during a loop, and only what the pane displays can be captured.
    const { width, height } = pane.store.getState().settledView.paneSize;
    const visibleRect = convertPaneRectToPage({ x: 0, y: 0, w: width, h: height }, pageFrame, page);
    const rect = cropLassoRect(lassoRect, visibleRect, scale);
    if (!rect) return;
    selectionStore.selectLasso({ ...normalizeRect(rect, page), pageId: page.id });
    playHapticTick();
  }

  async function selectSwipe(points: readonly Point[], page: Page): Promise<void> {
    const result = await selectionStore.selectSwipe(pane.documentStore.getState().pages, page, points);
    if (result === 'selected') playHapticTick();
    if (result === 'notFound') showToast({ message: t('clips.notFound') });
  }

  function handleGesture(gesture: ClipGesture | null, location: PageLocation): void {
    if (!gesture) selectionStore.clearSelection();
    else if (gesture.kind === 'lasso') selectLasso(gesture.rect, location);
    else selectSwipe(gesture.points, location.page).catch(showError);
  }

  return { tools: { clip: bindTool(clipTool, handleGesture) }, selectionStore };
}
