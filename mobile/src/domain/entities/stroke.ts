import { z } from 'zod';
import { annotationSchema } from './annotation';
import { colorSchema, idSchema } from './fields';

export const STROKE_TOOLS = ['pen', 'highlighter', 'underline'] as const;

export const strokeSchema = annotationSchema.extend({
  tool: z.enum(STROKE_TOOLS),
  color: colorSchema,
  /** The nominal width in page points. */
  width: z.number().positive(),
  /** The encoded `{x, y, p}` samples, each normalised to 0–1. */
  points: z.custom<Uint8Array>((value) => ArrayBuffer.isView(value)),
  /** The OMR attempt that the stroke belongs to; null for the document's own ink. */
  omrSessionId: idSchema.nullable(),
});

export type Stroke = z.infer<typeof strokeSchema>;
