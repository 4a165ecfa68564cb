import { incrementVersions } from '../../db/repositories/recordVersionRepository';
import { deleteRating, insertRating } from '../../db/repositories/reviewRepository';
import type { ReviewGrade, ReviewRating } from '../../domain/entities/reviewRating';
import type { ReviewCard } from '../../domain/review/reviewQueue';
import { getNextEventTime } from '../../domain/review/reviewSchedule';
import type { Services } from '../services';

/** Records a review. The note is not edited, so a rating never conflicts with writing on another device. */
export async function rateCard(
  { database, clock, events, createId }: Pick<Services, 'database' | 'clock' | 'events' | 'createId'>,
  card: ReviewCard,
  grade: ReviewGrade,
): Promise<ReviewRating> {
  const rating = { id: createId(), clipId: card.id, grade, ratedAt: getNextEventTime(card.schedule, clock.getTime()) };
  await database.runTransaction(async (transaction) => {
    await insertRating(transaction, rating);
    await incrementVersions(transaction, 'reviewRating', [rating.id]);
  });
  events.emit('recordsChanged', ['reviewRating']);
  return rating;
}

export async function undoRating(
  { database, events }: Pick<Services, 'database' | 'events'>,
  ratingId: string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await deleteRating(transaction, ratingId);
    await incrementVersions(transaction, 'reviewRating', [ratingId]);
  });
  events.emit('recordsChanged', ['reviewRating']);
}
