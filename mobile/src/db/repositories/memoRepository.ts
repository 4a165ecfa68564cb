import { eq, inArray } from 'drizzle-orm';
import type { Memo } from '../../domain/entities/memo';
import type { Queryable } from '../database';
import { memos } from '../schema/annotations';
import { pages } from '../schema/library';

interface MemoText {
  documentId: string;
  pageId: string;
  pageIndex: number;
  text: string;
}

export async function listMemoTexts(database: Queryable, documentIds: readonly string[]): Promise<MemoText[]> {
  return database
    .select({ documentId: pages.documentId, pageId: memos.pageId, pageIndex: pages.index, text: memos.text })
    .from(memos)
    .innerJoin(pages, eq(pages.id, memos.pageId))
    .where(inArray(pages.documentId, [...documentIds]));
}

export async function listPageMemos(database: Queryable, pageId: string): Promise<Memo[]> {
  return database.select().from(memos).where(eq(memos.pageId, pageId)).orderBy(memos.y, memos.x);
}
