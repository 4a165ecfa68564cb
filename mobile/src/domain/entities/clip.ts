import { z } from 'zod';
import { annotationSchema } from './annotation';
import { idSchema, rectSchema, storedFilePathSchema } from './fields';

/** A `question` or `passage` fills a slot of an error-note page. An `image` is positioned freely. */
export const CLIP_ROLES = ['image', 'question', 'passage'] as const;
export type ClipRole = (typeof CLIP_ROLES)[number];

/** An image of part of another page. `pageId` is the target page, on which the clip is displayed. */
export const clipSchema = annotationSchema.extend({
  ...rectSchema.shape,
  imagePath: storedFilePathSchema,
  fromDocId: idSchema,
  fromPageId: idSchema,
  sourceRect: rectSchema,
  /** Such as "Practice paper 3 · p. 3 · No. 12". It outlives the source document. */
  sourceLabel: z.string(),
  role: z.enum(CLIP_ROLES),
  /** Whether the clip's slot has the solution below the question instead of beside it. */
  isWide: z.boolean(),
  /** The first clip of the question or passage that this clip continues. */
  firstClipId: idSchema.nullable(),
  /** The first clip of the shared passage that this question needs. */
  passageClipId: idSchema.nullable(),
  questionNumber: z.number().int().nullable(),
  /** The correct answer, as the review screen reveals it. */
  answer: z.string().nullable(),
});

export type Clip = z.infer<typeof clipSchema>;
