import { annotationSchema } from './annotation';
import { rectSchema } from './fields';

export const maskSchema = annotationSchema.extend(rectSchema.shape);
