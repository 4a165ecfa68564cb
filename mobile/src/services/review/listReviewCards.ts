import { listCardClips, listImageRatings } from '../../db/repositories/reviewRepository';
import { getItemAt, groupByKey, splitIntoBatches } from '../../domain/collections';
import type { ReviewCard } from '../../domain/review/reviewQueue';
import { deriveSchedule } from '../../domain/review/reviewSchedule';
import type { Services } from '../services';
import { listSheetMisses } from './listSheetMisses';

/** Input is handled between batches, while the next one's ratings are read. */
const CARDS_PER_BATCH = 50;

/**
 * Returns a card for every question in the library's error notes. Images are named by their content, so clips with one
 * `imagePath`, such as merged or conflict copies, are one card and share their ratings.
 */
export async function listReviewCards({ database }: Pick<Services, 'database'>): Promise<ReviewCard[]> {
  const copiesByImagePath = groupByKey(await listCardClips(database), (clip) => clip.imagePath);
  const cardClips = [...copiesByImagePath.values()].map((copies) => getItemAt(copies, 0));
  if (cardClips.length === 0) return [];
  const missesByClipId = await listSheetMisses(database, cardClips);

  const cards: ReviewCard[] = [];
  for (const batch of splitIntoBatches(cardClips, CARDS_PER_BATCH)) {
    const imagePaths = batch.map((clip) => clip.imagePath);
    const ratingsByImagePath = groupByKey(await listImageRatings(database, imagePaths), (rating) => rating.imagePath);
    for (const clip of batch) {
      const ratings = ratingsByImagePath.get(clip.imagePath) ?? [];
      const misses = missesByClipId.get(clip.id) ?? [];
      cards.push({ ...clip, schedule: deriveSchedule(clip.createdAt, [...ratings, ...misses]) });
    }
  }
  return cards;
}
