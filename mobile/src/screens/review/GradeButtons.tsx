import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { playHapticTick } from '../../components/haptics';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../contexts/ServicesContext';
import { REVIEW_GRADES, type ReviewGrade } from '../../domain/entities/reviewRating';
import { getIntervalDays, type ReviewSchedule } from '../../domain/review/reviewSchedule';
import { createThemedStyles } from '../../theme/appTheme';
import { spacing } from '../../theme/tokens';
import { GradeTile } from './GradeTile';

interface GradeButtonsProps {
  schedule: ReviewSchedule;
  disabled: boolean;
  onSelect(grade: ReviewGrade): void;
}

/** The four ratings, each with the interval that it would give. */
export function GradeButtons({ schedule, disabled, onSelect }: GradeButtonsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clock } = useServices();

  function renderButton(grade: ReviewGrade): ReactNode {
    const interval = t('review.interval', { count: getIntervalDays(schedule, grade, clock.getTime()) });
    const name = t(`review.grades.${grade}`);
    return (
      <Touchable
        key={grade}
        aria-label={t('review.gradeLabel', { grade: name, interval })}
        disabled={disabled}
        onPress={() => {
          playHapticTick();
          onSelect(grade);
        }}
        style={styles.button}
      >
        <GradeTile grade={grade} title={name} caption={interval} />
      </Touchable>
    );
  }

  return (
    <View style={styles.footer}>
      <AppText variant="captionStrong" color="secondaryLabel">
        {t('review.ratingPrompt')}
      </AppText>
      <View style={styles.row}>{REVIEW_GRADES.map(renderButton)}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, flexDirection: 'row' },
}));
