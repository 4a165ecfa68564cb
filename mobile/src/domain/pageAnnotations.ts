import { getItemAt } from './collections';
import { type Annotations, type AnyAnnotation, buildAnnotations } from './documentContent';
import type { DocumentEdit } from './documentEdit';
import { canDecodePoints } from './ink/strokeCodec';

/** The order in which the database lists annotations. */
function compareStackingOrder(first: AnyAnnotation, second: AnyAnnotation): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

/** Uses a binary search, because each move of the partial eraser inserts all of its fragments again. */
function insertInStackingOrder(records: AnyAnnotation[], record: AnyAnnotation): void {
  let low = 0;
  let high = records.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compareStackingOrder(getItemAt(records, middle), record) < 0) low = middle + 1;
    else high = middle;
  }
  records.splice(low, 0, record);
}

/**
 * Returns the annotations of page `pageId` after an edit. A kind that the edit leaves alone keeps its array, and
 * applying an edit twice gives the same result as applying it once.
 */
export function applyAnnotationEdit(
  annotations: Annotations,
  pageId: string,
  { before, after }: Pick<DocumentEdit, 'before' | 'after'>,
): Annotations {
  const filterByPage = (records: readonly AnyAnnotation[] = []): AnyAnnotation[] =>
    records.filter((record) => record.pageId === pageId);

  return buildAnnotations((kind) => {
    const records: readonly AnyAnnotation[] = annotations[kind];
    const savedRecords = filterByPage(after[kind]);
    const editedIds = new Set([...filterByPage(before[kind]), ...savedRecords].map((record) => record.id));
    if (editedIds.size === 0) return records;
    const editedRecords = records.filter((record) => !editedIds.has(record.id));
    for (const record of savedRecords) insertInStackingOrder(editedRecords, record);
    return editedRecords;
  });
}

/** A damaged stroke stays in the database but is never drawn or measured, so that the rest of its page is usable. */
export function omitDamagedStrokes(annotations: Annotations): Annotations {
  return { ...annotations, strokes: annotations.strokes.filter((stroke) => canDecodePoints(stroke.points)) };
}

/** Keeps the document's own ink and the ink of attempt `omrSessionId`, and drops the ink of other attempts. */
export function filterByOmrSession(annotations: Annotations, omrSessionId: string | null): Annotations {
  const strokes = annotations.strokes.filter(
    (stroke) => stroke.omrSessionId === null || stroke.omrSessionId === omrSessionId,
  );
  return strokes.length === annotations.strokes.length ? annotations : { ...annotations, strokes };
}
