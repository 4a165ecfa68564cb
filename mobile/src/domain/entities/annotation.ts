import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

/** The fields of every record that belongs to a page. */
export const annotationSchema = z.object({
  id: idSchema,
  pageId: idSchema,
  /** Also the stacking order: later annotations are drawn over earlier ones. */
  createdAt: timestampSchema,
});

export type Annotation = z.infer<typeof annotationSchema>;

export const bookmarkSchema = annotationSchema;
export type Bookmark = Annotation;
