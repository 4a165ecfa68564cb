import type { z } from 'zod';
import { annotationSchema } from './annotation';
import { idSchema, rectSchema, storedFilePathSchema } from './fields';

/** An image of part of another page. `pageId` is the target page, on which the clip is displayed. */
export const clipSchema = annotationSchema.extend({
  ...rectSchema.shape,
  imagePath: storedFilePathSchema,
  fromDocId: idSchema,
  fromPageId: idSchema,
});

export type Clip = z.infer<typeof clipSchema>;
