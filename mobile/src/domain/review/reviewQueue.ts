import { endOfDay } from 'date-fns/endOfDay';
import type { Clip } from '../entities/clip';
import type { ReviewSchedule } from './reviewSchedule';

/** The first clip of a question in an error note. */
export interface CardClip extends Pick<
  Clip,
  'id' | 'createdAt' | 'imagePath' | 'fromDocId' | 'fromPageId' | 'sourceRect' | 'questionNumber' | 'sourceLabel'
> {
  noteId: string;
}

export interface ReviewCard extends CardClip {
  schedule: ReviewSchedule;
}

export interface ReviewQueue {
  /** The cards that are due today or overdue, longest due first. */
  dueCards: ReviewCard[];
  /** The cards of the first later day that has any. */
  upcomingCards: ReviewCard[];
}

/** Days are local, so that the count does not grow while the day passes. */
export function buildReviewQueue(cards: readonly ReviewCard[], time: number): ReviewQueue {
  const sortedCards = [...cards].sort((first, second) => first.schedule.dueAt - second.schedule.dueAt);

  function listCardsDueBy(day: number): ReviewCard[] {
    const endTime = endOfDay(day).getTime();
    return sortedCards.filter((card) => card.schedule.dueAt <= endTime);
  }

  const dueCards = listCardsDueBy(time);
  const nextCard = sortedCards[dueCards.length];
  return { dueCards, upcomingCards: nextCard ? listCardsDueBy(nextCard.schedule.dueAt).slice(dueCards.length) : [] };
}
