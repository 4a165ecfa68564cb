import { desc, isNotNull, isNull } from 'drizzle-orm';
import type { Queryable } from '../database';
import { documents } from '../schema/library';

export interface PaperCopy {
  documentId: string;
  isInTrash: boolean;
}

/** Maps each `sourcePaperId` to its oldest live document or, failing that, to the one last moved to Trash. */
export async function listPaperCopies(database: Queryable): Promise<Map<string, PaperCopy>> {
  const { id, sourcePaperId, createdAt, deletedAt } = documents;
  const rows = await database
    .select({ id, sourcePaperId, deletedAt })
    .from(documents)
    .where(isNotNull(sourcePaperId))
    .orderBy(desc(isNull(deletedAt)), desc(deletedAt), createdAt);
  const copies = new Map<string, PaperCopy>();
  for (const row of rows) {
    if (row.sourcePaperId === null || copies.has(row.sourcePaperId)) continue;
    copies.set(row.sourcePaperId, { documentId: row.id, isInTrash: row.deletedAt !== null });
  }
  return copies;
}
