import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { getOutcome } from '../../../domain/omr/grading';
import { omrCardColors } from '../../../theme/omrCardColors';
import { lightPalette } from '../../../theme/palettes';
import { MIN_TOUCH_TARGET_DP } from '../../../theme/tokens';
import { OUTCOME_STYLES } from '../outcomeStyles';
import { useSessionChange, useSessionValue } from '../SessionContext';

export interface QuestionProps {
  index: number;
  questionNumber: number;
  isReadOnly: boolean;
}

/** The question's flag, which its outcome replaces once the sheet has been graded. */
export function RowAccessory({ index, questionNumber, isReadOnly }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const applyChange = useSessionChange();
  const isFlagged = useSessionValue((session) => session.flaggedIndexes.includes(index));
  const outcome = useSessionValue((session) => (isReadOnly ? getOutcome(session, index) : 'ungraded'));

  if (outcome !== 'ungraded') {
    const { icon, color } = OUTCOME_STYLES[outcome];
    return (
      <View accessible role="img" aria-label={t(`omrResult.outcomes.${outcome}`)} style={styles.target}>
        <MaterialCommunityIcons aria-hidden name={icon} size={20} color={lightPalette[color]} />
      </View>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-label={t('omr.sheet.flag', { questionNumber })}
      aria-checked={isFlagged}
      disabled={isReadOnly}
      onPress={() => applyChange({ kind: 'toggleFlag', index })}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <MaterialCommunityIcons
        aria-hidden
        name={isFlagged ? 'flag' : 'flag-outline'}
        size={18}
        color={isFlagged ? lightPalette.warning : omrCardColors.inactiveIcon}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_TARGET_DP, height: MIN_TOUCH_TARGET_DP, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.5 },
});
