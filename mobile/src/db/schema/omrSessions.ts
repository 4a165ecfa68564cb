import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { OMR_STATES, OMR_SUBMITTERS, type OmrSession } from '../../domain/entities/omrSession';

// `documentId` has no foreign key: a result outlives its paper, and backup can deliver it first.
export const omrSessions = sqliteTable('omr_sessions', {
  id: text().primaryKey(),
  documentId: text(),
  questionCount: integer().notNull(),
  choiceCount: integer().notNull(),
  answers: text({ mode: 'json' }).$type<OmrSession['answers']>().notNull(),
  startedAt: integer().notNull(),
  durationSec: integer(),
  submittedAt: integer(),
  submittedBy: text({ enum: OMR_SUBMITTERS }),
  score: integer(),
  state: text({ enum: OMR_STATES }).notNull(),
  updatedAt: integer().notNull(),
});
