import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { LoadingBlock } from '../../../components/LoadingBlock';
import { PanelRow } from '../../../components/PanelRow';
import { StatusTag } from '../../../components/StatusTag';
import { Touchable } from '../../../components/Touchable';
import { type GradedQuestion, isWrongQuestion } from '../../../domain/omr/grading';
import { formatAnswers } from '../../../domain/omr/keyGrid';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { formatDuration } from '../../../i18n/formatOmr';
import { spacing } from '../../../theme/tokens';
import { PREVIEW_ASPECT_RATIO, QuestionPreview } from '../QuestionPreview';
import { useSessionValue } from '../SessionContext';
import type { QuestionStart } from '../usePaperQuestions';
import { GradeToggles } from './GradeToggles';

interface QuestionResultRowProps {
  question: GradedQuestion;
  location: QuestionStart | null;
  isLocating: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
}

export function QuestionResultRow({
  question,
  location,
  isLocating,
  isFirst,
  isLast,
  onPress,
}: QuestionResultRowProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { questionNumber, answer, acceptedAnswers, durationMs } = question;
  const isFlagged = useSessionValue((session) => session.flaggedIndexes.includes(question.index));
  const details = [
    location && t('omrResult.page', { pageNumber: location.page.index + 1 }),
    durationMs !== null && formatDuration(durationMs),
    isFlagged && t('omrResult.flagged'),
  ].filter(Boolean);
  // A phone's row has room for either the preview or the toggles.
  const hasPreview = (location !== null || isLocating) && (acceptedAnswers !== null || !isCompact);

  return (
    <PanelRow isFirst={isFirst} isLast={isLast}>
      <Touchable onPress={onPress} style={styles.content}>
        {hasPreview && (
          <View style={isCompact ? styles.compactPreview : styles.preview}>
            {location ? <QuestionPreview {...location} /> : <LoadingBlock style={styles.previewSkeleton} />}
          </View>
        )}
        <View style={[styles.summary, !isCompact && styles.wideSummary]}>
          <View>
            <AppText variant="bodyStrong">{t('omr.question', { questionNumber })}</AppText>
            {details.length > 0 && (
              <AppText variant="caption" color="tertiaryLabel">
                {details.join(' · ')}
              </AppText>
            )}
          </View>
          <View style={styles.tags}>
            <StatusTag
              tone={isWrongQuestion(question) ? 'danger' : 'neutral'}
              label={answer === null ? t('omrResult.leftBlank') : t('omrResult.marked', { answer })}
            />
            {acceptedAnswers && (
              <StatusTag tone="success" label={t('omrResult.answer', { answers: formatAnswers(acceptedAnswers) })} />
            )}
          </View>
        </View>
        {acceptedAnswers && !isCompact && <AppIcon name="chevron-right" color="tertiaryLabel" />}
      </Touchable>
      {!acceptedAnswers && <GradeToggles question={question} />}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  preview: { width: 142 },
  compactPreview: { width: '42%' },
  previewSkeleton: { aspectRatio: PREVIEW_ASPECT_RATIO },
  summary: { flex: 1, gap: spacing.xs },
  wideSummary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
});
