import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { createThemedStyles } from '../theme/appTheme';
import { spacing } from '../theme/tokens';
import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';

export interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  /** 1 truncates a label that has no space to wrap at, such as an e-mail address. */
  maxLabelLines?: number;
  description?: string;
  icon?: AppIconName;
  /** The current value of a setting. */
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  maxLabelLines = 2,
  description,
  icon,
  value,
  accessory,
  isDestructive,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isPressable = Boolean(pressableProps.onPress);
  return (
    <Pressable
      role={isPressable ? 'button' : undefined}
      {...pressableProps}
      style={({ pressed }) => [
        styles.row,
        pressed && isPressable && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    >
      {icon && <AppIcon name={icon} color={isDestructive ? 'danger' : 'secondaryLabel'} />}
      <View style={styles.labels}>
        <AppText color={isDestructive ? 'danger' : 'label'} numberOfLines={maxLabelLines}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="tertiaryLabel">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="caption" color="tertiaryLabel" style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory === undefined && isPressable ? (
        <AppIcon name="chevron-right" size={20} color="tertiaryLabel" />
      ) : (
        accessory
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.cardMuted },
  disabled: { opacity: 0.4 },
  labels: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
