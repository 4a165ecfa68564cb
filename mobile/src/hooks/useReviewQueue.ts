import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { buildReviewQueue, type ReviewCard, type ReviewQueue } from '../domain/review/reviewQueue';
import { listReviewCards } from '../services/review/listReviewCards';
import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';

interface ReviewQueueResult {
  /** Undefined until the cards have loaded. */
  queue: ReviewQueue | undefined;
  query: UseQueryResult<ReviewCard[]>;
}

/** Returns today's queue. It moves on to a new day when the app returns to the foreground. */
export function useReviewQueue({ isEnabled = true } = {}): ReviewQueueResult {
  const services = useServices();
  const today = useToday();
  const query = useLocalQuery({
    queryKey: ['reviewCards'],
    queryFn: () => listReviewCards(services),
    dependsOn: ['document', 'page', 'reviewRating', 'omrSession'],
    structuralSharing: false,
    enabled: isEnabled,
  });
  const cards = query.data;
  return { query, queue: useMemo(() => cards && buildReviewQueue(cards, today), [cards, today]) };
}
