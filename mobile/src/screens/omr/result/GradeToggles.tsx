import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { type GradedQuestion, isWrongQuestion } from '../../../domain/omr/grading';
import { createThemedStyles } from '../../../theme/appTheme';
import { spacing } from '../../../theme/tokens';
import { useSessionChange } from '../SessionContext';

/** Marks a question right or wrong by hand. Pressing the active toggle clears it. */
export function GradeToggles({ question }: { question: GradedQuestion }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const applyChange = useSessionChange();
  const { index, questionNumber } = question;
  const isRight = question.outcome === 'correct';
  const isWrong = isWrongQuestion(question);
  const setGrade = (isCorrect: boolean | null): void =>
    applyChange({ kind: 'gradeManually', indexes: [index], isCorrect });
  return (
    <View style={styles.toggles}>
      <IconButton
        role="radio"
        aria-checked={isRight}
        icon="check"
        label={t('omrResult.markRight', { questionNumber })}
        variant={isRight ? 'primary' : 'secondary'}
        onPress={() => setGrade(isRight ? null : true)}
      />
      <IconButton
        role="radio"
        aria-checked={isWrong}
        icon="close"
        label={t('omrResult.markWrong', { questionNumber })}
        variant={isWrong ? 'danger' : 'secondary'}
        onPress={() => setGrade(isWrong ? null : false)}
        style={isWrong && styles.activeWrongToggle}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toggles: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm, paddingRight: spacing.lg },
  activeWrongToggle: { borderWidth: 2, borderColor: colors.danger, backgroundColor: colors.dangerContainer },
}));
