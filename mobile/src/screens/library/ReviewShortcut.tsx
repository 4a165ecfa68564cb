import { useNavigation } from '@react-navigation/native';
import type { i18n as I18n } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewQueue } from '../../domain/review/reviewQueue';
import { useReviewQueue } from '../../hooks/useReviewQueue';
import { formatNextReview } from '../../i18n/formatNextReview';
import { ShortcutCard } from './ShortcutCard';

function describeQueue(queue: ReviewQueue | undefined, i18n: I18n): { title: string; description: string } {
  const { dueCards = [], upcomingCards = [] } = queue ?? {};
  if (dueCards.length > 0) {
    const noteCount = new Set(dueCards.map((card) => card.noteId)).size;
    return {
      title: i18n.t('review.dueToday', { count: dueCards.length }),
      description: i18n.t('review.noteCount', { count: noteCount }),
    };
  }
  const nextReview = formatNextReview(upcomingCards, i18n);
  if (nextReview !== null) return { title: i18n.t('review.nothingDue'), description: nextReview };
  return i18n.t('review.loadingQueue', { returnObjects: true });
}

/** Shows how many questions are due, or else when the next ones are. It omits the counts while they load. */
export function ReviewShortcut(): ReactNode {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { queue } = useReviewQueue();
  return (
    <ShortcutCard
      icon="cards-outline"
      {...describeQueue(queue, i18n)}
      isEmphasized={Boolean(queue?.dueCards.length)}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
