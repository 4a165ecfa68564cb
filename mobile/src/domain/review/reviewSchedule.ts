import { type Card, createEmptyCard, fsrs, type Grade, Rating } from 'ts-fsrs';
import type { ReviewGrade } from '../entities/reviewRating';

/**
 * Solving an exam question again after a few minutes tests nothing, so every interval is in whole days. Without fuzz,
 * each device derives the same schedule from the same history.
 */
const SCHEDULER = fsrs({ enable_short_term: false, enable_fuzz: false, maximum_interval: 365 });

const FSRS_GRADES: Record<ReviewEvent['grade'], Grade> = {
  missed: Rating.Again,
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
};

export interface ReviewEvent {
  /** `missed` is a wrong answer on an OMR sheet. */
  grade: ReviewGrade | 'missed';
  time: number;
}

export interface ReviewSchedule {
  dueAt: number;
  fsrsCard: Card;
}

/** Returns `time`, or the moment after the last event when another device's clock put that event later. */
export function getNextEventTime({ fsrsCard }: ReviewSchedule, time: number): number {
  return Math.max(time, (fsrsCard.last_review?.getTime() ?? 0) + 1);
}

function applyEvent(schedule: ReviewSchedule, { grade, time }: ReviewEvent): ReviewSchedule {
  const fsrsCard = SCHEDULER.next(schedule.fsrsCard, time, FSRS_GRADES[grade]).card;
  return { fsrsCard, dueAt: grade === 'missed' ? time : fsrsCard.due.getTime() };
}

/** Replays `events` in time order. A card is due at once when it is new, and when its last event is a miss. */
export function deriveSchedule(createdAt: number, events: readonly ReviewEvent[]): ReviewSchedule {
  return [...events]
    .sort((first, second) => first.time - second.time)
    .reduce(applyEvent, { dueAt: createdAt, fsrsCard: createEmptyCard(createdAt) });
}

/** Returns the days until the next review if the card is given `grade` at `time`. */
export function getIntervalDays(schedule: ReviewSchedule, grade: ReviewGrade, time: number): number {
  return applyEvent(schedule, { grade, time: getNextEventTime(schedule, time) }).fsrsCard.scheduled_days;
}
