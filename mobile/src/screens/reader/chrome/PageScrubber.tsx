import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampValue } from '../../../domain/geometry';
import { createThemedStyles } from '../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../../theme/tokens';
import { createSliderProps } from '../sliderAccessibility';

const THUMB_SIZE_DP = 22;

interface PageScrubberProps {
  pageIndex: number;
  /** At least 2. */
  pageCount: number;
  /** The number of pages that a screen reader moves by, which is the size of a spread. */
  pageStep: number;
  onChange(pageIndex: number): void;
}

export function PageScrubber({ pageIndex, pageCount, pageStep, onChange }: PageScrubberProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const lastIndex = pageCount - 1;
  const thumbTravel = Math.max(width - THUMB_SIZE_DP, 1);
  const thumbOffset = (thumbTravel * pageIndex) / lastIndex;

  function selectIndex(index: number): void {
    const nearestIndex = clampValue(Math.round(index), 0, lastIndex);
    if (nearestIndex !== pageIndex) onChange(nearestIndex);
  }

  function selectIndexAtPointer({ x }: { x: number }): void {
    selectIndex(((x - THUMB_SIZE_DP / 2) / thumbTravel) * lastIndex);
  }

  const drag = Gesture.Pan().runOnJS(true).minDistance(1).onBegin(selectIndexAtPointer).onUpdate(selectIndexAtPointer);
  const sliderProps = createSliderProps({
    label: t('reader.goTo.scrubber'),
    value: pageIndex + 1,
    minimum: 1,
    maximum: pageCount,
    onStep: (direction) => selectIndex(pageIndex + direction * pageStep),
  });
  return (
    <GestureDetector gesture={drag}>
      <View {...sliderProps} onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.scrubber}>
        <View style={styles.track}>
          <View style={[styles.progress, { width: thumbOffset }]} />
        </View>
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrubber: { flex: 1, height: MIN_TOUCH_TARGET_DP, justifyContent: 'center' },
  track: { marginHorizontal: THUMB_SIZE_DP / 2, borderRadius: radius.pill, backgroundColor: colors.divider },
  progress: { height: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.label },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE_DP,
    height: THUMB_SIZE_DP,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
