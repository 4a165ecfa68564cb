import type { ReactNode } from 'react';
import { createThemedStyles } from '../theme/appTheme';
import type { ColorName } from '../theme/palettes';
import { MIN_TOUCH_TARGET_DP, radius } from '../theme/tokens';
import { AppIcon, type AppIconName } from './AppIcon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'plain' | 'muted' | 'secondary' | 'primary' | 'danger';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'secondaryLabel',
  muted: 'label',
  secondary: 'label',
  primary: 'onPrimary',
  danger: 'danger',
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: AppIconName;
  /** The accessibility label. */
  label: string;
  variant?: IconButtonVariant;
}

export function IconButton({ icon, label, variant = 'plain', style, ...touchableProps }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, styles[variant], style]}>
      <AppIcon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  plain: {},
  danger: {},
  muted: { backgroundColor: colors.cardMuted },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  primary: { backgroundColor: colors.primary },
}));
