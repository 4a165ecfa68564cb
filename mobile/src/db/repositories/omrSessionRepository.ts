import { and, desc, eq, getTableColumns, isNotNull, isNull, max, or } from 'drizzle-orm';
import type { OmrSession } from '../../domain/entities/omrSession';
import type { Stroke } from '../../domain/entities/stroke';
import type { Queryable } from '../database';
import { strokes } from '../schema/annotations';
import { documents, pages } from '../schema/library';
import { omrSessions } from '../schema/omrSessions';

const READ_ONLY_AFTER_SUBMISSION = ['answers', 'digitMarks', 'state', 'submittedAt', 'submittedBy'] as const;

export async function findOmrSession(database: Queryable, id: string): Promise<OmrSession | null> {
  const [session] = await database.select().from(omrSessions).where(eq(omrSessions.id, id));
  return session ?? null;
}

/** Returns every session, or those of `documentId`, newest first. */
export async function listOmrSessions(database: Queryable, documentId?: string): Promise<OmrSession[]> {
  return database
    .select()
    .from(omrSessions)
    .where(documentId === undefined ? undefined : eq(omrSessions.documentId, documentId))
    .orderBy(desc(omrSessions.startedAt));
}

/** Returns the timed sessions that are in progress. */
export async function listRunningTimers(
  database: Queryable,
): Promise<Pick<OmrSession, 'id' | 'startedAt' | 'durationSec'>[]> {
  const { id, startedAt, durationSec, state } = omrSessions;
  return database
    .select({ id, startedAt, durationSec })
    .from(omrSessions)
    .where(and(eq(state, 'inProgress'), isNotNull(durationSec)));
}

export interface BestScore {
  paperId: string | null;
  questionCount: number;
  score: number | null;
}

/** Returns the best score of each catalogue paper, separately for each sheet length. */
export async function listBestScores(database: Queryable): Promise<BestScore[]> {
  const { questionCount, score, documentId } = omrSessions;
  return database
    .select({ paperId: documents.sourcePaperId, questionCount, score: max(score) })
    .from(omrSessions)
    .innerJoin(documents, eq(documents.id, documentId))
    .where(isNotNull(documents.sourcePaperId))
    .groupBy(documents.sourcePaperId, questionCount);
}

export async function listSessionStrokes(
  database: Queryable,
  documentId: string,
  sessionId: string,
): Promise<Stroke[]> {
  return database
    .select(getTableColumns(strokes))
    .from(strokes)
    .innerJoin(pages, eq(pages.id, strokes.pageId))
    .where(and(eq(pages.documentId, documentId), eq(strokes.omrSessionId, sessionId)));
}

/** Returns the page's own ink and that of attempt `sessionId`, in stacking order. */
export async function listDisplayedStrokes(database: Queryable, pageId: string, sessionId: string): Promise<Stroke[]> {
  return database
    .select()
    .from(strokes)
    .where(and(eq(strokes.pageId, pageId), or(isNull(strokes.omrSessionId), eq(strokes.omrSessionId, sessionId))))
    .orderBy(strokes.createdAt, strokes.id);
}

export async function insertOmrSession(database: Queryable, session: OmrSession): Promise<void> {
  await database.insert(omrSessions).values(session);
}

/** Throws when `session` changes the answers or the submission of a submitted session. */
export async function updateOmrSession(transaction: Queryable, session: OmrSession): Promise<void> {
  const storedSession = await findOmrSession(transaction, session.id);
  if (storedSession?.state === 'submitted') {
    const changedField = READ_ONLY_AFTER_SUBMISSION.find(
      (field) => JSON.stringify(session[field]) !== JSON.stringify(storedSession[field]),
    );
    if (changedField) throw new Error(`field ${changedField} of submitted session ${session.id} is read-only`);
  }
  await transaction.update(omrSessions).set(session).where(eq(omrSessions.id, session.id));
}

export async function deleteOmrSessionRow(database: Queryable, id: string): Promise<void> {
  await database.delete(omrSessions).where(eq(omrSessions.id, id));
}
