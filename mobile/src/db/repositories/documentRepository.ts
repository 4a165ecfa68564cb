import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Document } from '../../domain/entities/document';
import { deleteRows } from '../batchStatements';
import type { Queryable } from '../database';
import { documents } from '../schema/library';

/** Returns the document, also when it is in Trash. */
export async function findDocument(database: Queryable, id: string): Promise<Document | null> {
  const [document] = await database.select().from(documents).where(eq(documents.id, id));
  return document ?? null;
}

/** Returns the conflict copies that are not in Trash. */
export async function listConflictCopies(database: Queryable): Promise<Document[]> {
  return database
    .select()
    .from(documents)
    .where(and(isNotNull(documents.conflictSourceId), isNull(documents.deletedAt)));
}

export async function insertDocument(database: Queryable, document: Document): Promise<void> {
  await database.insert(documents).values(document);
}

/** Returns whether the document exists. */
export async function updateDocument(
  database: Queryable,
  id: string,
  fields: Partial<Omit<Document, 'id'>>,
): Promise<boolean> {
  const updatedRows = await database
    .update(documents)
    .set(fields)
    .where(eq(documents.id, id))
    .returning({ id: documents.id });
  return updatedRows.length > 0;
}

/** Deletes the documents permanently, with their pages and annotations. */
export async function deleteDocuments(database: Queryable, ids: readonly string[]): Promise<void> {
  await deleteRows(database, documents, ids);
}
