import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { StatusTag } from '../../../components/StatusTag';
import type { OmrSession } from '../../../domain/entities/omrSession';
import { calculatePoints, gradeQuestions } from '../../../domain/omr/grading';
import { formatDuration } from '../../../i18n/formatOmr';
import { spacing } from '../../../theme/tokens';
import { fontFamilies } from '../../../theme/typography';

const COUNTED_OUTCOMES = ['correct', 'incorrect', 'blank'] as const;
/** In a narrower window, or with proportionally larger text, the four statistics form two rows. */
const SINGLE_ROW_MIN_WIDTH_DP = 340;

function Statistic({ label, value }: { label: string; value: number | string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isHalfWidth = width < SINGLE_ROW_MIN_WIDTH_DP * fontScale;
  return (
    <View accessible aria-label={`${label} ${value}`} style={isHalfWidth && styles.halfWidth}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="tertiaryLabel">
        {label}
      </AppText>
    </View>
  );
}

export function ScoreCard({ session, onAddKey }: { session: OmrSession; onAddKey(): void }): ReactNode {
  const { t } = useTranslation();
  const { score, startedAt, submittedAt } = session;
  const questions = gradeQuestions(session);
  const points = calculatePoints(session);
  return (
    <Panel isEmphasized style={styles.card}>
      <AppText variant="overline" color="tertiaryLabel">
        {t('omrResult.score')}
      </AppText>
      {score === null ? (
        <View style={styles.noKey}>
          <AppText variant="heading">{t('omrResult.noKey')}</AppText>
          <ActionButton icon="key-outline" label={t('omrKey.add')} onPress={onAddKey} />
        </View>
      ) : (
        <View style={styles.scoreLine}>
          <AppText aria-label={t('omr.list.score', { score })} maxFontSizeMultiplier={1} style={styles.score}>
            {score}
          </AppText>
          <View style={styles.scoreDetails}>
            <AppText color="secondaryLabel">/ 100</AppText>
            {points && <StatusTag label={t('omrResult.points', points)} />}
          </View>
        </View>
      )}
      <View style={styles.statistics}>
        {COUNTED_OUTCOMES.map((outcome) => (
          <Statistic
            key={outcome}
            label={t(`omrResult.outcomes.${outcome}`)}
            value={questions.filter((question) => question.outcome === outcome).length}
          />
        ))}
        <Statistic label={t('omrResult.time')} value={formatDuration((submittedAt ?? startedAt) - startedAt)} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  noKey: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  scoreLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  score: { fontFamily: fontFamilies.serif, fontSize: 84, lineHeight: 100, fontVariant: ['lining-nums'] },
  scoreDetails: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});
