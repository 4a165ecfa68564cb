import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { createThemedStyles, useAppTheme } from '../../../theme/appTheme';
import { radius, spacing, TRANSITION_DURATION_MS } from '../../../theme/tokens';

/** Work that ends within the delay shows no notice. */
const DELAYED_FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 } },
  animationDelay: TRANSITION_DURATION_MS,
  animationDuration: TRANSITION_DURATION_MS,
  animationFillMode: 'backwards',
};

/** A line of text at the top of its parent. Touches pass through it. */
export function ClipNotice({ message, isBusy = false }: { message: string; isBusy?: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <Animated.View role="status" style={[styles.notice, isBusy && DELAYED_FADE_IN]}>
        {isBusy ? (
          <ActivityIndicator size="small" color={colors.label} />
        ) : (
          <AppIcon name="content-cut" size={18} color="secondaryLabel" />
        )}
        <AppText variant="captionStrong" style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
