import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const OMR_STATES = ['inProgress', 'submitted'] as const;
export const OMR_SUBMITTERS = ['user', 'timer'] as const;

export const omrSessionSchema = z.object({
  id: idSchema,
  documentId: idSchema.nullable(),
  questionCount: z.number().int().positive(),
  choiceCount: z.number().int().positive(),
  answers: z.array(z.number().int().nullable()),
  startedAt: timestampSchema,
  durationSec: z.number().int().positive().nullable(),
  submittedAt: timestampSchema.nullable(),
  /** In a backup conflict, a sheet that the user submitted beats any other. */
  submittedBy: z.enum(OMR_SUBMITTERS).nullable(),
  score: z.number().int().nullable(),
  state: z.enum(OMR_STATES),
  /** The time of the user's last change. The timer leaves it alone, so that it never outranks later answers. */
  updatedAt: timestampSchema,
});

export type OmrSession = z.infer<typeof omrSessionSchema>;
