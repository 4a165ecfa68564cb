import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { type GradedQuestion, isWrongQuestion } from '../../../domain/omr/grading';
import { createThemedStyles } from '../../../theme/appTheme';
import { radius, spacing } from '../../../theme/tokens';
import { OUTCOME_STYLES } from '../outcomeStyles';
import { TileGrid } from '../TileGrid';

interface OutcomeGridProps {
  questions: readonly GradedQuestion[];
  onPress(question: GradedQuestion): void;
}

export function OutcomeGrid({ questions, onPress }: OutcomeGridProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  function renderTile(question: GradedQuestion): ReactNode {
    const { questionNumber, outcome } = question;
    const isWrong = isWrongQuestion(question);
    return (
      <Pressable
        key={questionNumber}
        role="button"
        aria-label={`${t('omr.question', { questionNumber })}: ${t(`omrResult.outcomes.${outcome}`)}`}
        onPress={() => onPress(question)}
        style={({ pressed }) => [styles.tile, isWrong && styles.wrongTile, pressed && styles.pressedTile]}
      >
        <AppText variant="bodyStrong" color={isWrong ? 'danger' : 'label'}>
          {questionNumber}
        </AppText>
        <AppIcon name={OUTCOME_STYLES[outcome].icon} color={OUTCOME_STYLES[outcome].color} size={18} />
      </Pressable>
    );
  }

  return <TileGrid>{questions.map(renderTile)}</TileGrid>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  wrongTile: { borderColor: colors.dangerContainer, backgroundColor: colors.dangerContainer },
  pressedTile: { opacity: 0.6 },
}));
