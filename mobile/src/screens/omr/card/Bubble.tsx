import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { playHapticTick } from '../../../components/haptics';
import { omrCardColors } from '../../../theme/omrCardColors';
import { lightPalette } from '../../../theme/palettes';
import { MIN_TOUCH_TARGET_DP, radius } from '../../../theme/tokens';
import { textStyles } from '../../../theme/typography';

interface BubbleProps {
  value: number;
  /** The accessibility label. */
  label: string;
  isMarked: boolean;
  /** Outlines the bubble as a correct answer. */
  isAccepted?: boolean;
  isReadOnly: boolean;
  onPress(): void;
}

export function Bubble({ value, label, isMarked, isAccepted, isReadOnly, onPress }: BubbleProps): ReactNode {
  function toggleMark(): void {
    playHapticTick();
    onPress();
  }

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isMarked}
      disabled={isReadOnly}
      onPress={toggleMark}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[styles.bubble, isMarked && styles.marked, isAccepted && styles.accepted, pressed && styles.pressed]}
        >
          {!isMarked && (
            <Text maxFontSizeMultiplier={1.3} style={[textStyles.footnote, styles.value]}>
              {value}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, height: MIN_TOUCH_TARGET_DP, alignItems: 'center', justifyContent: 'center' },
  bubble: {
    width: 22,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: omrCardColors.print,
  },
  marked: { borderColor: omrCardColors.mark, backgroundColor: omrCardColors.mark },
  accepted: { outlineWidth: 2, outlineOffset: 2, outlineStyle: 'solid', outlineColor: lightPalette.success },
  pressed: { transform: [{ scale: 0.88 }] },
  value: { color: omrCardColors.print },
});
