import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSetting } from '../../../contexts/SettingsContext';
import { clampValue } from '../../../domain/geometry';
import { createThemedStyles } from '../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../../theme/tokens';
import { createSliderProps } from '../sliderAccessibility';

const MIN_SPLIT_RATIO = 0.25;
const MAX_SPLIT_RATIO = 0.75;
const ACCESSIBILITY_STEP_RATIO = 0.05;
const STRIP_THICKNESS_DP = 10;
const HANDLE_LENGTH_DP = 96;
/** The handle is thicker than the strip, and overlaps each pane by this much. */
const HANDLE_OVERLAP_DP = (MIN_TOUCH_TARGET_DP - STRIP_THICKNESS_DP) / 2;

interface SplitDividerProps {
  isStacked: boolean;
  /** The first pane's fraction of `totalLength`. */
  splitRatio: SharedValue<number>;
  /** The length that the panes share, in dp. */
  totalLength: SharedValue<number>;
}

export function SplitDivider({ isStacked, splitRatio, totalLength }: SplitDividerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isFocusMode = useSetting((settings) => settings.focusMode);
  const [settledRatio, setSettledRatio] = useState(() => splitRatio.get());
  const dragStart = useSharedValue({ ratio: 0, position: 0 });
  // The handle moves with the drag, so only window coordinates measure the distance dragged.
  const axis = isStacked ? 'absoluteY' : 'absoluteX';

  const drag = Gesture.Pan()
    .minDistance(1)
    .onBegin((event) => dragStart.set({ ratio: splitRatio.get(), position: event[axis] }))
    .onUpdate((event) => {
      const { ratio, position } = dragStart.get();
      splitRatio.set(
        clampValue(ratio + (event[axis] - position) / totalLength.get(), MIN_SPLIT_RATIO, MAX_SPLIT_RATIO),
      );
    })
    .onEnd(() => scheduleOnRN(setSettledRatio, splitRatio.get()));

  function stepRatio(direction: number): void {
    const ratio = clampValue(settledRatio + direction * ACCESSIBILITY_STEP_RATIO, MIN_SPLIT_RATIO, MAX_SPLIT_RATIO);
    splitRatio.set(ratio);
    setSettledRatio(ratio);
  }

  const sliderProps = createSliderProps({
    label: t('reader.split.divider'),
    value: Math.round(settledRatio * 100),
    minimum: 0,
    maximum: 100,
    onStep: stepRatio,
  });
  return (
    <View style={[styles.divider, isStacked ? styles.horizontalDivider : styles.verticalDivider]}>
      <View style={[styles.strip, isStacked ? styles.horizontalStrip : styles.verticalStrip]} />
      {!isFocusMode && (
        <GestureDetector gesture={drag}>
          <View {...sliderProps} style={[styles.handle, isStacked ? styles.horizontalHandle : styles.verticalHandle]}>
            <View style={[styles.grip, isStacked ? styles.horizontalGrip : styles.verticalGrip]} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { zIndex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  verticalDivider: { width: MIN_TOUCH_TARGET_DP, marginHorizontal: -HANDLE_OVERLAP_DP },
  horizontalDivider: { height: MIN_TOUCH_TARGET_DP, marginVertical: -HANDLE_OVERLAP_DP },
  strip: { position: 'absolute', borderColor: colors.divider, backgroundColor: colors.card },
  verticalStrip: { width: STRIP_THICKNESS_DP, height: '100%', borderLeftWidth: 1, borderRightWidth: 1 },
  horizontalStrip: { width: '100%', height: STRIP_THICKNESS_DP, borderTopWidth: 1, borderBottomWidth: 1 },
  handle: { alignItems: 'center', justifyContent: 'center' },
  verticalHandle: { width: MIN_TOUCH_TARGET_DP, height: HANDLE_LENGTH_DP },
  horizontalHandle: { width: HANDLE_LENGTH_DP, height: MIN_TOUCH_TARGET_DP },
  grip: { borderRadius: radius.pill, backgroundColor: colors.tertiaryLabel },
  verticalGrip: { width: spacing.xs, height: MIN_TOUCH_TARGET_DP },
  horizontalGrip: { width: MIN_TOUCH_TARGET_DP, height: spacing.xs },
}));
