import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { AppIcon } from '../../../../components/AppIcon';
import type { PageBounds, ResizeMode } from '../../../../domain/tools/selectionEdits';
import { SELECTION_COLOR, SELECTION_FILL_COLOR } from '../../../../rendering/toolPreviewRenderer';
import { createThemedStyles } from '../../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../../../theme/tokens';
import type { SharedViewport } from '../../pane/sharedViewport';
import { readPaneRect } from './readPaneRect';
import type { DragKind, SelectionDrag } from './selectionDrag';

const DRAG_SLOP_DP = 4;
/** How far the handle's touch target reaches into the frame. */
const HANDLE_OVERLAP_DP = 18;

interface SelectionFrameProps extends PageBounds {
  viewport: SharedViewport;
  resizeMode: ResizeMode;
  onTap(): void;
  onDragStart(kind: DragKind): SelectionDrag | null;
  onDragEnd(drag: SelectionDrag, isCompleted: boolean): void;
}

/** A frame that the pen or a finger drags to move the selection, with a handle that resizes it. */
export function SelectionFrame({
  viewport,
  page: { id, width },
  bounds,
  resizeMode,
  onTap,
  onDragStart,
  onDragEnd,
}: SelectionFrameProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const dragRef = useRef<SelectionDrag | null>(null);
  const originRef = useRef({ x: 0, y: 0 });
  const displayedBounds = useSharedValue(bounds);

  useEffect(() => displayedBounds.set(bounds), [displayedBounds, bounds]);
  useEffect(
    () => () => {
      dragRef.current?.cancelDrag();
      dragRef.current = null;
    },
    [],
  );

  const frame = useDerivedValue(() => {
    const { x, y, w, h } = readPaneRect(viewport, { id, width }, displayedBounds.get());
    const marginX = Math.max(spacing.sm, (MIN_TOUCH_TARGET_DP - w) / 2);
    const marginY = Math.max(spacing.sm, (MIN_TOUCH_TARGET_DP - h) / 2);
    return { left: x - marginX, top: y - marginY, width: w + 2 * marginX, height: h + 2 * marginY };
  });
  const frameStyle = useAnimatedStyle(() => ({ ...frame.get() }));
  const handleStyle = useAnimatedStyle(() => ({
    left: frame.get().left + frame.get().width - HANDLE_OVERLAP_DP,
    top: frame.get().top + frame.get().height - HANDLE_OVERLAP_DP,
  }));

  function createDragGesture(kind: DragKind): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(DRAG_SLOP_DP)
      .onBegin(({ absoluteX, absoluteY }) => {
        originRef.current = { x: absoluteX, y: absoluteY };
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        // The event's own translation omits the movement before the gesture activated.
        const translation = { x: absoluteX - originRef.current.x, y: absoluteY - originRef.current.y };
        dragRef.current ??= onDragStart(kind);
        if (dragRef.current) displayedBounds.set(dragRef.current.updateDrag(translation));
      })
      .onFinalize((_event, isCompleted) => {
        if (dragRef.current) onDragEnd(dragRef.current, isCompleted);
        if (!isCompleted) displayedBounds.set(bounds);
        dragRef.current = null;
      });
  }

  /* eslint-disable react-hooks/refs -- The gesture builder stores its callbacks without calling them. */
  const moveGesture = createDragGesture('move');
  const resizeGesture = createDragGesture('resize');
  /* eslint-enable react-hooks/refs */
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(onTap);

  return (
    <>
      <GestureDetector gesture={Gesture.Race(moveGesture, tapGesture)}>
        <Animated.View role="group" aria-label={t('tools.selection.title')} style={[styles.frame, frameStyle]} />
      </GestureDetector>
      <GestureDetector gesture={resizeGesture}>
        <Animated.View role="img" aria-label={t('tools.selection.resize')} style={[styles.handleTarget, handleStyle]}>
          <View style={styles.handle}>
            <AppIcon
              name={resizeMode === 'width' ? 'arrow-left-right' : 'arrow-top-left-bottom-right'}
              size={14}
              color="onPrimary"
            />
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: SELECTION_COLOR,
    backgroundColor: SELECTION_FILL_COLOR,
  },
  handleTarget: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
