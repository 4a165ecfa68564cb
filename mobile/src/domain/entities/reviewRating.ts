import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const REVIEW_GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type ReviewGrade = (typeof REVIEW_GRADES)[number];

/** One review of a clipped question. It is a record of its own, so that reviewing never conflicts with an edit. */
export const reviewRatingSchema = z.object({
  id: idSchema,
  /** The first clip of the question. */
  clipId: idSchema,
  grade: z.enum(REVIEW_GRADES),
  ratedAt: timestampSchema,
});

export type ReviewRating = z.infer<typeof reviewRatingSchema>;
