import type { z } from 'zod';
import { annotationSchema } from './annotation';
import { idSchema, rectSchema } from './fields';

export const linkSchema = annotationSchema.extend({
  ...rectSchema.shape,
  targetDocId: idSchema,
  targetPageId: idSchema,
});

export type Link = z.infer<typeof linkSchema>;
