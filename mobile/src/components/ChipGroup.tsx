import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface ChipGroupProps {
  label: string;
  /** Applies to the row of choices. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A labelled set of exclusive choices, such as `ChoiceChip`s, which wrap onto further lines. */
export function ChipGroup({ label, style, children }: ChipGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <AppText aria-hidden variant="overline" color="tertiaryLabel">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={[styles.chips, style]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
