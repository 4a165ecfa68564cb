import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Corner, moveCorner } from '../../../domain/clips/moveCorner';
import type { Page } from '../../../domain/entities/page';
import type { Rect } from '../../../domain/geometry';
import { lightPalette } from '../../../theme/palettes';
import { MIN_TOUCH_TARGET_DP, radius } from '../../../theme/tokens';
import type { SharedViewport } from '../pane/sharedViewport';
import { readPaneRect } from '../tools/selection/readPaneRect';

const HANDLE_SIZE_DP = 14;
/** Keeps the handle off the question's number. */
const HANDLE_OUTSET_DP = 3;

interface CornerHandleProps {
  viewport: SharedViewport;
  page: Page;
  corner: Corner;
  /** The rectangle that the handle resizes, in page points. */
  bounds: SharedValue<Rect>;
  onRelease(bounds: Rect): void;
}

export function CornerHandle({ viewport, page, corner, bounds, onRelease }: CornerHandleProps): ReactNode {
  const { t } = useTranslation();
  const { id, width, height } = page;
  const dragStart = useSharedValue({ x: 0, y: 0, bounds: { x: 0, y: 0, w: 0, h: 0 } });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = readPaneRect(viewport, { id, width }, bounds.get());
    return corner === 'topLeft'
      ? { left: x - HANDLE_OUTSET_DP, top: y - HANDLE_OUTSET_DP }
      : { left: x + w + HANDLE_OUTSET_DP, top: y + h + HANDLE_OUTSET_DP };
  });

  const resizeGesture = Gesture.Pan()
    .minDistance(1)
    .onBegin(({ absoluteX, absoluteY }) => dragStart.set({ x: absoluteX, y: absoluteY, bounds: bounds.get() }))
    .onUpdate(({ absoluteX, absoluteY }) => {
      const start = dragStart.get();
      const scale = readPaneRect(viewport, { id, width }, start.bounds).w / start.bounds.w;
      const offset = { x: (absoluteX - start.x) / scale, y: (absoluteY - start.y) / scale };
      bounds.set(moveCorner(start.bounds, corner, offset, { width, height }));
    })
    .onEnd(() => scheduleOnRN(onRelease, bounds.get()));

  return (
    <GestureDetector gesture={resizeGesture}>
      <Animated.View role="img" aria-label={t(`clips.handles.${corner}`)} style={[styles.target, positionStyle]}>
        <View style={styles.handle} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    margin: -MIN_TOUCH_TARGET_DP / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE_DP,
    height: HANDLE_SIZE_DP,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: lightPalette.onPrimary,
    backgroundColor: lightPalette.primary,
  },
});
