import { useLayoutEffect, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../../domain/geometry';
import type { PageLayout } from '../../../domain/settings';
import { resolvePageLayout } from '../../../domain/viewport/pageArrangement';
import type { PaneController } from './paneController';
import { readViewport } from './sharedViewport';

/** Keeps `pane` informed of its size, pages and viewport. Returns the `onLayout` handler of the pane's view. */
export function usePaneArrangement(
  pane: PaneController,
  layout: PageLayout,
  footerHeight: number,
): (event: LayoutChangeEvent) => void {
  const { documentStore, viewport, trackViewport, updateArrangement } = pane;
  const [paneSize, setPaneSize] = useState<Size | null>(null);
  const displayedLayout = resolvePageLayout(layout, useWindowDimensions().width);

  useLayoutEffect(() => {
    if (!paneSize) return;
    updateArrangement(paneSize, displayedLayout, footerHeight);
    // A subscription runs before the next render, so a caller can scroll to a page right after inserting it.
    return documentStore.subscribe((state, previousState) => {
      if (state.pages !== previousState.pages) updateArrangement(paneSize, displayedLayout, footerHeight);
    });
  }, [documentStore, updateArrangement, paneSize, displayedLayout, footerHeight]);

  useAnimatedReaction(
    () => readViewport(viewport),
    (displayedViewport) => scheduleOnRN(trackViewport, displayedViewport, viewport.revision.get()),
    [viewport, trackViewport],
  );

  return ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A screen that another screen covers can report an empty size.
    if (width > 0 && height > 0) setPaneSize({ width, height });
  };
}
