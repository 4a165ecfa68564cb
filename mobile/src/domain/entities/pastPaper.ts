import { z } from 'zod';

export const PAPER_CATEGORIES = ['csat', 'mock', 'koreanHistory', 'psat', 'other'] as const;
export type PaperCategory = (typeof PAPER_CATEGORIES)[number];

export const pastPaperSchema = z.object({
  /** Also part of a file name. */
  id: z.string().regex(/^[\w-]+$/),
  title: z.string().min(1),
  /** A category that a newer server adds is listed under "other". */
  category: z.enum(PAPER_CATEGORIES).catch('other'),
  year: z.int(),
  questionCount: z.int().positive(),
  choiceCount: z.int().positive(),
  /** The 1-based choice of each question, or its value for a numeric question. */
  answerKey: z.array(z.int()).nullable(),
  fileUrl: z.string(),
  sizeBytes: z.int().positive(),
  fileSha256: z.string().optional(),
  questionPoints: z.array(z.number()).optional(),
  /** The complete set of correct answers, for each question that has several. */
  acceptedAnswers: z.array(z.object({ questionNumber: z.int(), answers: z.array(z.int()) })).optional(),
  numericQuestionNumbers: z.array(z.int()).optional(),
  durationMinutes: z.int().optional(),
  explanationFileUrl: z.string().optional(),
  explanationSizeBytes: z.int().positive().optional(),
  explanationFileSha256: z.string().optional(),
  /** This paper's 1-based, inclusive pages in a file that holds several electives or forms. */
  pageRanges: z.array(z.object({ firstPage: z.int(), lastPage: z.int() })).optional(),
  keywords: z.string().optional(),
});

export type PastPaper = z.infer<typeof pastPaperSchema>;
