import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ColorSwatchProps extends Omit<TouchableProps, 'children' | 'style'> {
  color: string;
  /** The colour's name, for screen readers. */
  label: string;
  isSelected: boolean;
}

export function ColorSwatch({ color, label, isSelected, ...touchableProps }: ColorSwatchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} {...touchableProps} style={styles.target}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  target: { width: MIN_TOUCH_TARGET_DP, height: MIN_TOUCH_TARGET_DP, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.outline },
  swatch: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: isDark ? colors.tertiaryLabel : colors.divider,
  },
}));
