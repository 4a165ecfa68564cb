import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { Page } from '../../../domain/entities/page';
import type { Rect } from '../../../domain/geometry';
import { denormalizeRect, normalizeRect } from '../../../domain/pageSpace';
import type { SharedViewport } from '../pane/sharedViewport';
import { readPaneRect } from '../tools/selection/readPaneRect';
import { clipFrameStyles } from './clipFrameStyles';
import { CornerHandle } from './CornerHandle';

const CORNERS = ['topLeft', 'bottomRight'] as const;

interface RegionFrameProps {
  viewport: SharedViewport;
  page: Page;
  /** 0–1 over `page`. After the first render, only the frame's handles change it. */
  initialRect: Rect;
  /** The accessibility label. */
  label: string;
  /** Without it, touches pass through the frame. */
  dragGesture?: PanGesture;
  hasHandles: boolean;
  /** Receives the adjusted 0–1 rectangle. */
  onAdjust(rect: Rect): void;
}

export function RegionFrame({
  viewport,
  page,
  initialRect,
  label,
  dragGesture,
  hasHandles,
  onAdjust,
}: RegionFrameProps): ReactNode {
  const { id, width } = page;
  const bounds = useSharedValue(denormalizeRect(initialRect, page));
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = readPaneRect(viewport, { id, width }, bounds.get());
    return { left: x, top: y, width: w, height: h };
  });
  const frame = (
    <Animated.View
      accessible
      role="group"
      aria-label={label}
      style={[clipFrameStyles.frame, !dragGesture && styles.passThrough, positionStyle]}
    />
  );

  return (
    <>
      {dragGesture ? <GestureDetector gesture={dragGesture}>{frame}</GestureDetector> : frame}
      {hasHandles &&
        CORNERS.map((corner) => (
          <CornerHandle
            key={corner}
            viewport={viewport}
            page={page}
            corner={corner}
            bounds={bounds}
            onRelease={(adjustedBounds) => onAdjust(normalizeRect(adjustedBounds, page))}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'none' },
});
