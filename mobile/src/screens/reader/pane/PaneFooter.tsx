import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { PaneController } from './paneController';
import { readViewport } from './sharedViewport';

/** The space after the last page at zoom 1. */
export const FOOTER_HEIGHT_DP = 120;
/** From the end of the content at zoom 1. It leaves the row of the page indicator free. */
const CENTER_OFFSET_DP = 84;

/** Displays its children in the space after the last page, at their own size whatever the zoom. */
export function PaneFooter({ pane, children }: { pane: PaneController; children: ReactNode }): ReactNode {
  const { viewport } = pane;
  const lastPage = useStore(pane.documentStore, (state) => state.pages.at(-1));
  const lastMountedPage = useStore(pane.store, (state) => state.mountedPages.at(-1));
  const animatedStyle = useAnimatedStyle(() => {
    const { y, zoom } = readViewport(viewport);
    const centerY = (viewport.bounds.get().contentHeight - CENTER_OFFSET_DP) * zoom - y;
    return { transform: [{ translateY: centerY - FOOTER_HEIGHT_DP / 2 }] };
  });
  if (!lastPage || lastPage !== lastMountedPage) return null;
  return (
    <Animated.View pointerEvents="box-none" style={[styles.footer, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: FOOTER_HEIGHT_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
