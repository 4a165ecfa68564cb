import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppIcon, type AppIconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../../theme/tokens';

/** A row of controls that floats over a page. `label` is its accessibility label. */
export function FloatingBar({ label, style, ...viewProps }: ViewProps & { label: string }): ReactNode {
  const styles = useStyles();
  return <View role="toolbar" aria-label={label} {...viewProps} style={[styles.bar, style]} />;
}

interface FloatingBarButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: AppIconName;
  label: string;
}

export function FloatingBarButton({ icon, label, ...touchableProps }: FloatingBarButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <AppIcon name={icon} size={18} color="secondaryLabel" />
      <AppText variant="captionStrong" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.tertiaryLabel,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  button: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
}));
