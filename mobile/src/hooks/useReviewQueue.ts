import type { UseQueryResult } from '@tanstack/react-query';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { buildReviewQueue, type ReviewCard, type ReviewQueue } from '../domain/review/reviewQueue';
import { listReviewCards } from '../services/review/listReviewCards';
import { useLocalQuery } from './useLocalQuery';

interface ReviewQueueResult {
  /** Undefined until the cards have loaded. */
  queue: ReviewQueue | undefined;
  query: UseQueryResult<ReviewCard[]>;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns today's queue. It moves on to a new day when the app returns to the foreground. */
export function useReviewQueue({ isEnabled = true } = {}): ReviewQueueResult {
  const services = useServices();
  const today = useSyncExternalStore(subscribeToAppState, () => startOfDay(services.clock.getTime()).getTime());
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
