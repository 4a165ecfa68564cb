import { type Annotations, type Attachments, flattenAnnotations } from './documentContent';
import { type DocumentKind, MAX_PAGE_COUNT } from './entities/document';
import type { Page } from './entities/page';

export interface DocumentContent extends Partial<Annotations>, Partial<Attachments> {
  pages?: readonly Page[];
  kind?: DocumentKind;
}

/**
 * One undoable change. A record that is only in `before` is deleted, one that is only in `after` is inserted, and one
 * that is in both is replaced. Each page in `after` takes its `index`, and the other pages keep their relative order.
 */
export interface DocumentEdit {
  documentId: string;
  before: DocumentContent;
  after: DocumentContent;
}

export class PageLimitError extends Error {
  constructor(readonly pageCount: number) {
    super(`pageCount ${pageCount} exceeds the limit of ${MAX_PAGE_COUNT}`);
  }
}

export function invertEdit(edit: DocumentEdit): DocumentEdit {
  return { documentId: edit.documentId, before: edit.after, after: edit.before };
}

/** Returns the ids that are in `before` and not in `after`. */
export function getRemovedIds(before: readonly { id: string }[] = [], after: readonly { id: string }[] = []): string[] {
  const keptIds = new Set(after.map((record) => record.id));
  return before.map((record) => record.id).filter((id) => !keptIds.has(id));
}

export function changesPages(edit: DocumentEdit): boolean {
  return Boolean(edit.before.pages?.length || edit.after.pages?.length);
}

/** Returns the ids of the pages whose annotations `edit` changes. */
export function getAnnotatedPageIds(edit: DocumentEdit): string[] {
  const annotations = [...flattenAnnotations(edit.before), ...flattenAnnotations(edit.after)];
  return [...new Set(annotations.map((annotation) => annotation.pageId))];
}

/** Returns the pages after `edit`, in order and renumbered. A page whose index is unchanged keeps its identity. */
export function applyPageEdit<Item extends Pick<Page, 'id' | 'index'>>(
  pages: readonly Item[],
  { before, after }: DocumentEdit,
): (Item | Page)[] {
  const insertedPages = [...(after.pages ?? [])].sort((first, second) => first.index - second.index);
  const editedIds = new Set([...(before.pages ?? []), ...insertedPages].map((page) => page.id));
  const orderedPages: (Item | Page)[] = pages.filter((page) => !editedIds.has(page.id));
  for (const page of insertedPages) orderedPages.splice(page.index, 0, page);
  if (orderedPages.length > MAX_PAGE_COUNT) throw new PageLimitError(orderedPages.length);
  return orderedPages.map((page, index) => (page.index === index ? page : { ...page, index }));
}
