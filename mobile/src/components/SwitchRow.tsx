import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/appTheme';
import { radius, TRANSITION_DURATION_MS } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL_DP = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that toggles when any part of it is pressed. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_DP : 0, { duration: TRANSITION_DURATION_MS }) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
    </View>
  );
  return <ListRow {...rowProps} role="switch" aria-checked={isOn} accessory={track} onPress={() => onChange(!isOn)} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.divider },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.tertiaryLabel },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
