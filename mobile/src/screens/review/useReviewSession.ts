import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { ReviewGrade, ReviewRating } from '../../domain/entities/reviewRating';
import type { ReviewCard } from '../../domain/review/reviewQueue';
import { useErrorToast } from '../../hooks/useErrorToast';
import { rateCard, undoRating } from '../../services/review/ratings';

interface SessionState {
  /** Null until the session starts. The list is then fixed, although ratings change what is due. */
  cards: readonly ReviewCard[] | null;
  cardIndex: number;
  ratings: readonly ReviewRating[];
}

export interface ReviewSession extends SessionState {
  /** Undefined before the first card and after the last. */
  card: ReviewCard | undefined;
  isSaving: boolean;
  startSession(cards: readonly ReviewCard[]): void;
  submitGrade(grade: ReviewGrade): void;
  skipCard(): void;
  /** Deletes the last rating, and returns to its card. */
  undoLastRating(): void;
}

export function useReviewSession(): ReviewSession {
  const services = useServices();
  const [state, setState] = useState<SessionState>({ cards: null, cardIndex: 0, ratings: [] });
  const { cards, cardIndex, ratings } = state;
  const card = cards?.[cardIndex];

  async function saveGrade(grade: ReviewGrade): Promise<void> {
    if (!card) return;
    const rating = await rateCard(services, card, grade);
    setState({ cards, cardIndex: cardIndex + 1, ratings: [...ratings, rating] });
  }

  async function deleteLastRating(): Promise<void> {
    const rating = ratings.at(-1);
    if (!cards || !rating) return;
    await undoRating(services, rating.id);
    setState({ cards, cardIndex: cards.findIndex(({ id }) => id === rating.clipId), ratings: ratings.slice(0, -1) });
  }

  const onError = useErrorToast();
  const grading = useMutation({ mutationFn: saveGrade, onError });
  const undoing = useMutation({ mutationFn: deleteLastRating, onError });
  return {
    ...state,
    card,
    isSaving: grading.isPending || undoing.isPending,
    startSession: (sessionCards) => setState({ cards: sessionCards, cardIndex: 0, ratings: [] }),
    submitGrade: grading.mutate,
    skipCard: () => setState({ ...state, cardIndex: cardIndex + 1 }),
    undoLastRating: () => undoing.mutate(),
  };
}
