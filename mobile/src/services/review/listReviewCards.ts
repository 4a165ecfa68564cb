import { listCardClips, listRatings } from '../../db/repositories/reviewRepository';
import { groupByKey, splitIntoBatches } from '../../domain/collections';
import type { ReviewCard } from '../../domain/review/reviewQueue';
import { deriveSchedule } from '../../domain/review/reviewSchedule';
import type { Services } from '../services';
import { listSheetMisses } from './listSheetMisses';

/** Input is handled between batches, while the next one's ratings are read. */
const CARDS_PER_BATCH = 50;

/** Returns a card for every question in the library's error notes. */
export async function listReviewCards({ database }: Pick<Services, 'database'>): Promise<ReviewCard[]> {
  const cardClips = await listCardClips(database);
  if (cardClips.length === 0) return [];
  const missesByClipId = await listSheetMisses(database, cardClips);

  const cards: ReviewCard[] = [];
  for (const batch of splitIntoBatches(cardClips, CARDS_PER_BATCH)) {
    const clipIds = batch.map((clip) => clip.id);
    const ratingsByClipId = groupByKey(await listRatings(database, clipIds), (rating) => rating.clipId);
    for (const clip of batch) {
      const ratings = (ratingsByClipId.get(clip.id) ?? []).map(({ grade, ratedAt }) => ({ grade, time: ratedAt }));
      const misses = missesByClipId.get(clip.id) ?? [];
      cards.push({ ...clip, schedule: deriveSchedule(clip.createdAt, [...ratings, ...misses]) });
    }
  }
  return cards;
}
