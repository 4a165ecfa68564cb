import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/palettes';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../theme/tokens';
import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'label',
  plain: 'secondaryLabel',
  danger: 'danger',
};

interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: AppIconName;
  variant?: ButtonVariant;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isBusy?: boolean;
}

export function ActionButton({
  label,
  icon,
  variant = 'secondary',
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[contentColor]} />}
      {icon && !isBusy && <AppIcon name={icon} size={20} color={contentColor} />}
      <AppText variant="bodyStrong" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  plain: { paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.dangerContainer },
}));
