import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/appTheme';
import { radius } from '../theme/tokens';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A pulsing shape that stands where content will appear. `style` gives its size. */
export function LoadingBlock({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return <Animated.View aria-hidden style={[styles.block, style, !isMotionReduced && PULSE_ANIMATION]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: radius.sm, backgroundColor: colors.divider },
}));
