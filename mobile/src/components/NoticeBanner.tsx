import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../theme/tokens';
import { ActionButton } from './ActionButton';
import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';
import { type Tone, TONES } from './tones';

interface NoticeBannerProps {
  message: string;
  tone?: Tone;
  icon?: AppIconName;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function NoticeBanner({
  message,
  tone = 'neutral',
  icon = TONES[tone].icon,
  action,
  style,
}: NoticeBannerProps): ReactNode {
  const { colors } = useAppTheme();
  const { color, containerColor } = TONES[tone];
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: colors[containerColor] }, style]}>
      <AppIcon name={icon} size={20} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && <ActionButton variant="plain" label={action.label} onPress={() => action.onPress()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.md,
  },
  message: { flex: 1, padding: spacing.sm },
});
