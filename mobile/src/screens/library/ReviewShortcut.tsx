import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewQueue } from '../../hooks/useReviewQueue';
import { formatNextReview } from '../../i18n/formatNextReview';
import { ShortcutCard } from './ShortcutCard';

/** Shows how many questions are due, or else when the next ones are. It is absent while there are no cards. */
export function ReviewShortcut(): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { queue } = useReviewQueue();
  if (!queue) return null;

  const { dueCards, upcomingCards } = queue;
  const hasDueCards = dueCards.length > 0;
  const noteCount = new Set(dueCards.map((card) => card.noteId)).size;
  const description = hasDueCards ? t('review.noteCount', { count: noteCount }) : formatNextReview(upcomingCards, i18n);
  if (description === null) return null;
  return (
    <ShortcutCard
      icon="cards-outline"
      title={hasDueCards ? t('review.dueToday', { count: dueCards.length }) : t('review.nothingDue')}
      description={description}
      isEmphasized={hasDueCards}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
