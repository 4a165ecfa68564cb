import { v5 as createNameBasedUuid } from 'uuid';
import { type Annotations, buildAnnotations, flattenAnnotations } from '../documentContent';
import { remapIds } from '../remapIds';
import type { DocumentStructure } from './documentCodec';

const COPY_ID_NAMESPACE = '6f1c9d52-3b0e-4f6a-9c47-8a5d2e7b1f30';

/** Returns the id that a row of the original document has in a conflict copy. It is the same on every device. */
export function deriveCopyId(copyDocumentId: string, originalId: string): string {
  return createNameBasedUuid(`${copyDocumentId}/${originalId}`, COPY_ID_NAMESPACE);
}

export interface DocumentAdapter {
  structure: DocumentStructure;
  adaptAnnotations(annotations: Annotations): Annotations;
}

/**
 * Adapts downloaded content to `documentId`. The server makes a conflict copy by referencing the losing version's
 * chunks, so these still hold the ids of the original document.
 */
export function createDocumentAdapter(documentId: string, structure: DocumentStructure): DocumentAdapter {
  if (structure.documentId === documentId) return { structure, adaptAnnotations: (annotations) => annotations };

  const deriveIds = (ids: string[]): Map<string, string> =>
    new Map(ids.map((id) => [id, deriveCopyId(documentId, id)]));
  const { pages, outlineEntries, lectureLinks } = structure;
  const structureIds = deriveIds([...pages, ...outlineEntries, ...lectureLinks].map((record) => record.id));
  structureIds.set(structure.documentId, documentId);

  function adaptAnnotations(annotations: Annotations): Annotations {
    const annotationIds = deriveIds([
      ...flattenAnnotations(annotations).map((annotation) => annotation.id),
      ...annotations.clips.flatMap((clip) => [clip.firstClipId, clip.passageClipId]).filter((id) => id !== null),
    ]);
    const copies = buildAnnotations((kind) =>
      annotations[kind].map((record) => remapIds(remapIds(record, structureIds), annotationIds)),
    );
    // An OMR attempt displays only the original document, so its ink would be invisible in the copy.
    return { ...copies, strokes: copies.strokes.map((stroke) => ({ ...stroke, omrSessionId: null })) };
  }

  return {
    structure: {
      documentId,
      pages: pages.map((page) => remapIds(page, structureIds)),
      outlineEntries: outlineEntries.map((entry) => remapIds(entry, structureIds)),
      lectureLinks: lectureLinks.map((link) => remapIds(link, structureIds)),
    },
    adaptAnnotations,
  };
}
