import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../theme/tokens';
import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected: boolean;
  /** Shown in place of `label`, which remains the accessibility label. */
  icon?: AppIconName;
  trailingIcon?: AppIconName;
}

export function ChoiceChip({ label, isSelected, icon, trailingIcon, ...touchableProps }: ChoiceChipProps): ReactNode {
  const styles = useStyles();
  const contentColor = isSelected ? 'background' : 'secondaryLabel';
  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} {...touchableProps} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon ? (
          <AppIcon name={icon} size={18} color={contentColor} />
        ) : (
          <AppText variant="captionStrong" color={contentColor} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        )}
        {trailingIcon && <AppIcon name={trailingIcon} size={18} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_TARGET_DP, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minWidth: MIN_TOUCH_TARGET_DP,
    minHeight: MIN_TOUCH_TARGET_DP - spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  selectedChip: { borderColor: colors.label, backgroundColor: colors.label },
}));
