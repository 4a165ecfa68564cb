import type { z } from 'zod';
import { annotationSchema } from './annotation';
import { rectSchema } from './fields';

export const maskSchema = annotationSchema.extend(rectSchema.shape);

export type Mask = z.infer<typeof maskSchema>;
