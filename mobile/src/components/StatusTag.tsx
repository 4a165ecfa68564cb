import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { type Tone, TONES } from './tones';

export function StatusTag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[TONES[tone].containerColor] }]}>
      <AppText variant="footnote" color={TONES[tone].color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.sm },
});
