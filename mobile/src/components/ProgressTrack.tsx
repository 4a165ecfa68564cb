import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clampValue } from '../domain/geometry';
import { createThemedStyles } from '../theme/appTheme';
import { radius } from '../theme/tokens';

interface ProgressTrackProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessibility label. */
  label: string;
}

export function ProgressTrack({ fraction, label }: ProgressTrackProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(clampValue(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', height: 4, borderRadius: radius.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.label },
}));
