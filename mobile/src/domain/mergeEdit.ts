import { getItemAt } from './collections';
import { type Annotations, buildAnnotations, flattenAnnotations } from './documentContent';
import type { DocumentEdit } from './documentEdit';
import type { Document, OutlineEntry } from './entities/document';
import type { Page } from './entities/page';
import { filterByOmrSession } from './pageAnnotations';
import { remapIds } from './remapIds';

export interface MergeSource {
  document: Document;
  /** The pages to insert, in order. There is at least one. */
  pages: readonly Page[];
  annotations: Annotations;
  outlineEntries: readonly OutlineEntry[];
}

export interface MergeTarget {
  document: Document;
  /** The index that the first inserted page takes. */
  insertionIndex: number;
  /** The depth of the outline heading that names the source. */
  headingDepth: number;
}

/** Returns a heading for the source, followed by the entries of its inserted pages nested below that heading. */
function nestOutline(source: MergeSource, headingDepth: number): Omit<OutlineEntry, 'id' | 'documentId'>[] {
  const pageIds = new Set(source.pages.map((page) => page.id));
  const entries = source.outlineEntries.filter((entry) => pageIds.has(entry.targetPageId));
  const minimumDepth = entries.reduce((depth, entry) => Math.min(depth, entry.depth), Infinity);
  return [
    { title: source.document.title, targetPageId: getItemAt(source.pages, 0).id, depth: headingDepth, sortOrder: 0 },
    ...entries.map(({ title, targetPageId, depth }, index) => ({
      title,
      targetPageId,
      depth: headingDepth + 1 + depth - minimumDepth,
      sortOrder: index + 1,
    })),
  ];
}

/** Returns the edit that inserts the source's pages. The new page rows point at the source's files. */
export function createMergeEdit(source: MergeSource, target: MergeTarget, createId: () => string): DocumentEdit {
  const documentId = target.document.id;
  const sourceAnnotations = filterByOmrSession(source.annotations, null);
  const newIds = new Map([...source.pages, ...flattenAnnotations(sourceAnnotations)].map(({ id }) => [id, createId()]));

  const pages = source.pages.map((page, offset) => ({
    ...remapIds(page, newIds),
    documentId,
    index: target.insertionIndex + offset,
    sourceDocId: source.document.id,
  }));
  const outlineEntries = nestOutline(source, target.headingDepth).map((entry) =>
    remapIds({ ...entry, id: createId(), documentId }, newIds),
  );

  // A reference to an inserted page now names the copy, which belongs to the target document.
  const pageIds = new Set(pages.map((page) => page.id));
  const annotations = buildAnnotations((kind) => sourceAnnotations[kind].map((record) => remapIds(record, newIds)));
  const links = annotations.links.map((link) =>
    pageIds.has(link.targetPageId) ? { ...link, targetDocId: documentId } : link,
  );
  const clips = annotations.clips.map((clip) =>
    pageIds.has(clip.fromPageId) ? { ...clip, fromDocId: documentId } : clip,
  );

  return {
    documentId,
    before: { kind: target.document.kind },
    after: { kind: 'merged', pages, ...annotations, links, clips, outlineEntries },
  };
}
