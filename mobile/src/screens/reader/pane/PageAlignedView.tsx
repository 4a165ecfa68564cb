import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Page } from '../../../domain/entities/page';
import type { PaneController } from './paneController';
import { readPageFrame } from './sharedViewport';

const OFFSCREEN_OFFSET_DP = -100_000;

interface PageAlignedViewProps extends ViewProps {
  pane: PaneController;
  page: Page;
  /** The width at which the children are laid out, in dp. */
  layoutWidth: number;
}

/** A view that a transform keeps exactly over `page`, so that scrolling and zooming cause no layout. */
export function PageAlignedView({
  pane: { viewport },
  page,
  layoutWidth,
  style,
  ...viewProps
}: PageAlignedViewProps): ReactNode {
  const pageId = page.id;
  const animatedStyle = useAnimatedStyle(() => {
    const frame = readPageFrame(viewport, pageId) ?? { x: OFFSCREEN_OFFSET_DP, y: 0, w: layoutWidth };
    return { transform: [{ translateX: frame.x }, { translateY: frame.y }, { scale: frame.w / layoutWidth }] };
  });
  const size = { width: layoutWidth, height: (layoutWidth * page.height) / page.width };
  return <Animated.View {...viewProps} style={[styles.view, size, style, animatedStyle]} />;
}

const styles = StyleSheet.create({
  view: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
