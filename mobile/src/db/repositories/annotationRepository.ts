import { inArray, sql } from 'drizzle-orm';
import { splitIntoBatches } from '../../domain/collections';
import {
  ANNOTATION_KINDS,
  type AnnotationKind,
  type Annotations,
  type AnyAnnotation,
  buildAnnotations,
} from '../../domain/documentContent';
import { type DocumentEdit, getRemovedIds } from '../../domain/documentEdit';
import { filterByOmrSession, omitDamagedStrokes } from '../../domain/pageAnnotations';
import { deleteRows, ROWS_PER_STATEMENT, selectInBatches, selectTableRows, upsertRows } from '../batchStatements';
import type { Queryable } from '../database';
import { annotationTables } from '../schema/annotations';

/** Most pages have no annotations or only strokes, so this one statement saves a query for nearly every kind. */
async function listPresentKinds(database: Queryable, pageIds: readonly string[]): Promise<AnnotationKind[]> {
  if (pageIds.length === 0) return [];
  const tests = ANNOTATION_KINDS.map(
    (kind) => sql`exists (select 1 from ${annotationTables[kind]} where page_id in ids)`,
  );
  const flags = await database.get<number[]>(
    sql`with ids as (select value from json_each(${JSON.stringify(pageIds)})) select ${sql.join(tests, sql`,`)}`,
  );
  return ANNOTATION_KINDS.filter((_kind, index) => flags[index]);
}

/** Returns every annotation of the pages. Each page's annotations are in stacking order. */
export async function listAnnotations(database: Queryable, pageIds: readonly string[]): Promise<Annotations> {
  const recordsByKind = new Map<AnnotationKind, AnyAnnotation[]>();
  for (const kind of await listPresentKinds(database, pageIds)) {
    const table = annotationTables[kind];
    const records = await selectInBatches(pageIds, (batch) =>
      selectTableRows(
        table,
        database.select().from(table).where(inArray(table.pageId, batch)).orderBy(table.createdAt, table.id),
      ),
    );
    recordsByKind.set(kind, records);
  }
  return buildAnnotations((kind) => recordsByKind.get(kind) ?? []);
}

/** Returns what the reader displays on the page: its annotations without damaged strokes or the ink of OMR attempts. */
export async function listDisplayedAnnotations(database: Queryable, pageId: string): Promise<Annotations> {
  return omitDamagedStrokes(filterByOmrSession(await listAnnotations(database, [pageId]), null));
}

export async function writeAnnotationEdit(
  transaction: Queryable,
  { before, after }: Pick<DocumentEdit, 'before' | 'after'>,
): Promise<void> {
  for (const kind of ANNOTATION_KINDS) {
    await deleteRows(transaction, annotationTables[kind], getRemovedIds(before[kind], after[kind]));
    await upsertRows(transaction, annotationTables[kind], after[kind] ?? []);
  }
}

export async function deletePageAnnotations(transaction: Queryable, pageIds: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(pageIds, ROWS_PER_STATEMENT)) {
    for (const table of Object.values(annotationTables)) {
      await transaction.delete(table).where(inArray(table.pageId, batch));
    }
  }
}
