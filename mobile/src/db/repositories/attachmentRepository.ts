import { eq } from 'drizzle-orm';
import { ATTACHMENT_KINDS, type Attachments } from '../../domain/documentContent';
import { type DocumentEdit, getRemovedIds } from '../../domain/documentEdit';
import type { LectureLink, OutlineEntry } from '../../domain/entities/document';
import { deleteRows, upsertRows } from '../batchStatements';
import type { Queryable } from '../database';
import { attachmentTables, lectureLinks, outlineEntries } from '../schema/attachments';

export async function listOutlineEntries(database: Queryable, documentId: string): Promise<OutlineEntry[]> {
  return database
    .select()
    .from(outlineEntries)
    .where(eq(outlineEntries.documentId, documentId))
    .orderBy(outlineEntries.sortOrder, outlineEntries.id);
}

export async function listLectureLinks(database: Queryable, documentId: string): Promise<LectureLink[]> {
  return database
    .select()
    .from(lectureLinks)
    .where(eq(lectureLinks.documentId, documentId))
    .orderBy(lectureLinks.createdAt, lectureLinks.id);
}

export async function listAttachments(database: Queryable, documentId: string): Promise<Attachments> {
  return {
    outlineEntries: await listOutlineEntries(database, documentId),
    lectureLinks: await listLectureLinks(database, documentId),
  };
}

export async function writeAttachmentEdit(transaction: Queryable, { before, after }: DocumentEdit): Promise<void> {
  for (const kind of ATTACHMENT_KINDS) {
    await deleteRows(transaction, attachmentTables[kind], getRemovedIds(before[kind], after[kind]));
    await upsertRows(transaction, attachmentTables[kind], after[kind] ?? []);
  }
}
