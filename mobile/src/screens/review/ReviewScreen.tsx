import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { LoadFailure } from '../../components/LoadFailure';
import { StackScreenFrame } from '../../components/StackScreenFrame';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useReviewQueue } from '../../hooks/useReviewQueue';
import { CardSkeleton } from './CardSkeleton';
import { CardView } from './CardView';
import { ReviewSummary } from './ReviewSummary';
import { type ReviewSession, useReviewSession } from './useReviewSession';

function UndoRatingButton({ session }: { session: ReviewSession }): ReactNode {
  const { t } = useTranslation();
  const Button = useIsCompact() ? IconButton : ActionButton;
  return (
    <Button
      variant="plain"
      icon="arrow-u-left-top"
      label={t('review.undoRating')}
      disabled={session.isSaving}
      onPress={session.undoLastRating}
    />
  );
}

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useReviewSession();
  const { cards, card, cardIndex, ratings } = session;
  const { queue, query } = useReviewQueue({ isEnabled: !card });
  const currentQueue = query.isFetching ? undefined : queue;
  if (!cards && currentQueue) session.startSession(currentQueue.dueCards);

  function renderContent(): ReactNode {
    if (card) return <CardView key={card.id} card={card} session={session} />;
    if (query.isError) return <LoadFailure onRetry={query.refetch} />;
    if (!currentQueue) return <CardSkeleton />;
    return <ReviewSummary queue={currentQueue} ratings={ratings} onStart={session.startSession} />;
  }

  return (
    <StackScreenFrame
      title={card ? t('review.position', { cardNumber: cardIndex + 1, cardCount: cards?.length }) : t('review.title')}
      subtitle={card?.sourceLabel}
      actions={ratings.length > 0 && <UndoRatingButton session={session} />}
    >
      {renderContent()}
    </StackScreenFrame>
  );
}
