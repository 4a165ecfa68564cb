import { z } from 'zod';
import { idSchema, rectSchema, timestampSchema } from './fields';

export const OMR_STATES = ['inProgress', 'submitted'] as const;
export const OMR_SUBMITTERS = ['user', 'timer'] as const;

export const MAX_QUESTION_COUNT = 200;
export const CHOICE_COUNTS = [4, 5] as const;
export const NUMERIC_DIGIT_COUNT = 3;

/** What an attempt is started with, and what the next attempt inherits. */
export const omrSetupSchema = z.object({
  /** It outlives the paper. */
  title: z.string().min(1),
  documentId: idSchema.nullable(),
  /** Inclusive, and by id so that inserting a page does not shift them. Empty for the whole document. */
  pageRanges: z.array(z.object({ firstPageId: idSchema, lastPageId: idSchema })),
  questionCount: z.int().min(1).max(MAX_QUESTION_COUNT),
  choiceCount: z.int().positive(),
  firstQuestionNumber: z.int().positive(),
  numericQuestionNumbers: z.array(z.int()),
  durationSec: z.int().positive().nullable(),
  /** The accepted answers of each question. */
  answerKey: z.array(z.array(z.int()).min(1)).nullable(),
  questionPoints: z.array(z.number()).nullable(),
  explanationDocumentId: idSchema.nullable(),
  /** The note that last received this paper's wrong questions. */
  errorNoteId: idSchema.nullable(),
});

/** Where a question starts in its paper. */
const questionLocationSchema = rectSchema.extend({ pageId: idSchema, questionNumber: z.int() });

export const omrSessionSchema = omrSetupSchema.extend({
  id: idSchema,
  /** The 1-based choice of each question, or its value for a numeric question. */
  answers: z.array(z.int().nullable()),
  /** The marked digit in each column of a numeric question, since "07" and "7" are one answer. Otherwise empty. */
  digitMarks: z.array(z.array(z.int().nullable())),
  /** For each question, the time from the previous mark on the sheet to its own, summed over its marks. */
  markDurationsMs: z.array(z.int().nullable()),
  flaggedIndexes: z.array(z.int()),
  /** Whether the student graded each question as right. It applies only without an `answerKey`. */
  manualGrades: z.array(z.boolean().nullable()),
  /** The section that the student took, in a paper that repeats question numbers. */
  sectionKey: z.string().nullable(),
  /** The questions of the paper that the sheet is known to answer. A number alone can recur in every chapter. */
  questionLocations: z.array(questionLocationSchema),
  startedAt: timestampSchema,
  submittedAt: timestampSchema.nullable(),
  /** In a backup conflict, a sheet that the user submitted beats any other. */
  submittedBy: z.enum(OMR_SUBMITTERS).nullable(),
  score: z.int().nullable(),
  state: z.enum(OMR_STATES),
  /** The time of the user's last change. An automatic change keeps it, and so never outranks later answers. */
  updatedAt: timestampSchema,
});

export type OmrSetup = z.infer<typeof omrSetupSchema>;
export type OmrSession = z.infer<typeof omrSessionSchema>;
export type QuestionLocation = z.infer<typeof questionLocationSchema>;

export type AnswerKey = NonNullable<OmrSetup['answerKey']>;
export type GradingKey = Pick<OmrSetup, 'answerKey' | 'questionPoints'>;

/** The values of a blank setup form. The title must be filled in before a session starts. */
export const DEFAULT_OMR_SETUP: OmrSetup = {
  title: '',
  documentId: null,
  pageRanges: [],
  questionCount: 20,
  choiceCount: 5,
  firstQuestionNumber: 1,
  numericQuestionNumbers: [],
  durationSec: null,
  answerKey: null,
  questionPoints: null,
  explanationDocumentId: null,
  errorNoteId: null,
};
