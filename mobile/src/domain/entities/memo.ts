import { z } from 'zod';
import { annotationSchema } from './annotation';
import { colorSchema, rectSchema } from './fields';

export const memoSchema = annotationSchema.extend({
  ...rectSchema.shape,
  text: z.string(),
  color: colorSchema,
  /** In page points. */
  fontSize: z.number().positive(),
});

export type Memo = z.infer<typeof memoSchema>;
