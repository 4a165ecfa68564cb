import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { StatusMessage } from '../../components/StatusMessage';
import { REVIEW_GRADES, type ReviewRating } from '../../domain/entities/reviewRating';
import type { ReviewCard, ReviewQueue } from '../../domain/review/reviewQueue';
import { formatNextReview } from '../../i18n/formatNextReview';
import { spacing } from '../../theme/tokens';
import { GradeTile } from './GradeTile';

interface ReviewSummaryProps {
  queue: ReviewQueue;
  /** The ratings of the session that has just ended. */
  ratings: readonly ReviewRating[];
  onStart(cards: readonly ReviewCard[]): void;
}

function GradeCounts({ ratings }: Pick<ReviewSummaryProps, 'ratings'>): ReactNode {
  const { t } = useTranslation();
  if (ratings.length === 0) return null;
  return (
    <View style={styles.gradeCounts}>
      {REVIEW_GRADES.map((grade) => (
        <GradeTile
          key={grade}
          grade={grade}
          title={String(ratings.filter((rating) => rating.grade === grade).length)}
          caption={t(`review.grades.${grade}`)}
        />
      ))}
    </View>
  );
}

/** What the screen shows without a card: skipped cards that are still due, the next review, or how to add cards. */
export function ReviewSummary({ queue: { dueCards, upcomingCards }, ratings, onStart }: ReviewSummaryProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const doneProps = { label: t('common.done'), onPress: () => navigation.goBack() };
  const nextReview = formatNextReview(upcomingCards, i18n);

  if (dueCards.length > 0) {
    return (
      <StatusMessage icon="cards-outline" title={t('review.stillDue', { count: dueCards.length })}>
        <GradeCounts ratings={ratings} />
        <ActionButton variant="primary" label={t('review.reviewRemaining')} onPress={() => onStart(dueCards)} />
        <ActionButton {...doneProps} />
      </StatusMessage>
    );
  }
  if (nextReview === null) {
    return (
      <StatusMessage icon="cards-outline" title={t('review.emptyTitle')} message={t('review.emptyMessage')}>
        <ActionButton variant="primary" {...doneProps} />
      </StatusMessage>
    );
  }
  const title = t(ratings.length > 0 ? 'review.finishedTitle' : 'review.nothingDue');
  return (
    <StatusMessage icon="calendar-check-outline" title={title} message={nextReview}>
      <GradeCounts ratings={ratings} />
      <ActionButton variant="primary" {...doneProps} />
      <ActionButton label={t('review.reviewEarly')} onPress={() => onStart(upcomingCards)} />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  gradeCounts: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xl },
});
