/** The database refuses an annotation whose page does not exist, and one refused edit would block every later save. */
import { type AnyAnnotation, buildAnnotations, flattenAnnotations } from './documentContent';
import type { DocumentContent } from './documentEdit';
import type { Page } from './entities/page';

/** Returns the ids of the pages that `content` has annotations on, and that are in neither it nor `pages`. */
export function findMissingPageIds(content: DocumentContent, pages: readonly Page[]): Set<string> {
  const pageIds = new Set(flattenAnnotations(content).map((annotation) => annotation.pageId));
  for (const page of [...pages, ...(content.pages ?? [])]) pageIds.delete(page.id);
  return pageIds;
}

/** Returns `content` itself when every annotation has its page. */
export function omitOrphanedAnnotations(content: DocumentContent, pages: readonly Page[]): DocumentContent {
  const missingPageIds = findMissingPageIds(content, pages);
  if (missingPageIds.size === 0) return content;
  const annotations = buildAnnotations((kind) => {
    const records: readonly AnyAnnotation[] = content[kind] ?? [];
    return records.filter((record) => !missingPageIds.has(record.pageId));
  });
  return { ...content, ...annotations };
}
