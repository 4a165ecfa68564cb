import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { OMR_STATES, OMR_SUBMITTERS, type OmrSession } from '../../domain/entities/omrSession';

// The document ids have no foreign key: a result outlives its paper, and backup can deliver it first.
export const omrSessions = sqliteTable('omr_sessions', {
  id: text().primaryKey(),
  title: text().notNull(),
  documentId: text(),
  pageRanges: text({ mode: 'json' }).$type<OmrSession['pageRanges']>().notNull(),
  questionCount: integer().notNull(),
  choiceCount: integer().notNull(),
  firstQuestionNumber: integer().notNull(),
  numericQuestionNumbers: text({ mode: 'json' }).$type<number[]>().notNull(),
  durationSec: integer(),
  answerKey: text({ mode: 'json' }).$type<number[][]>(),
  questionPoints: text({ mode: 'json' }).$type<number[]>(),
  explanationDocumentId: text(),
  errorNoteId: text(),
  answers: text({ mode: 'json' }).$type<OmrSession['answers']>().notNull(),
  digitMarks: text({ mode: 'json' }).$type<OmrSession['digitMarks']>().notNull(),
  markDurationsMs: text({ mode: 'json' }).$type<OmrSession['markDurationsMs']>().notNull(),
  flaggedIndexes: text({ mode: 'json' }).$type<number[]>().notNull(),
  manualGrades: text({ mode: 'json' }).$type<OmrSession['manualGrades']>().notNull(),
  sectionKey: text(),
  questionLocations: text({ mode: 'json' }).$type<OmrSession['questionLocations']>().notNull(),
  startedAt: integer().notNull(),
  submittedAt: integer(),
  submittedBy: text({ enum: OMR_SUBMITTERS }),
  score: integer(),
  state: text({ enum: OMR_STATES }).notNull(),
  updatedAt: integer().notNull(),
});
