import type { SkPicture } from '@shopify/react-native-skia';
import { getItemAt } from '../domain/collections';
import type { Stroke } from '../domain/entities/stroke';
import { getUnionRect, inflateRect, type Size } from '../domain/geometry';
import { getStrokeBounds } from '../domain/ink/strokeOutline';
import { drawStroke } from './drawStroke';
import { recordPicture } from './recordPicture';

/** Bounds both the longest uninterrupted recording and the strokes that one edit records again. */
export const STROKES_PER_BATCH = 8;

/** Consecutive strokes and their picture, which is null until it is recorded. */
export interface StrokeBatch {
  strokes: Stroke[];
  picture: SkPicture | null;
}

/**
 * Splits `strokes` into batches. It reuses each of `previousBatches` that is unchanged, and disposes of the others. Their
 * strokes get a batch each, so that an eraser does not record the same neighbours again on every move.
 */
export function reconcileBatches(previousBatches: readonly StrokeBatch[], strokes: readonly Stroke[]): StrokeBatch[] {
  const unusedBatches = new Map(previousBatches.map((batch) => [batch.strokes[0], batch]));
  const batches: StrokeBatch[] = [];
  let index = 0;
  while (index < strokes.length) {
    const stroke = getItemAt(strokes, index);
    const previousBatch = unusedBatches.get(stroke);
    if (previousBatch?.strokes.every((batchStroke, offset) => batchStroke === strokes[index + offset])) {
      unusedBatches.delete(stroke);
      batches.push(previousBatch);
      index += previousBatch.strokes.length;
      continue;
    }
    const lastBatch = batches.at(-1);
    const batchSize = unusedBatches.size === 0 ? STROKES_PER_BATCH : 1;
    if (lastBatch?.picture === null && lastBatch.strokes.length < batchSize) lastBatch.strokes.push(stroke);
    else batches.push({ strokes: [stroke], picture: null });
    index += 1;
  }
  for (const batch of unusedBatches.values()) batch.picture?.dispose();
  return batches;
}

/** Records the batches that lack a picture for about `durationMs`, and returns whether all have one. */
export function recordBatches(batches: readonly StrokeBatch[], pageSize: Size, durationMs: number): boolean {
  const deadline = performance.now() + durationMs;
  for (const batch of batches) {
    if (batch.picture) continue;
    // Pressure widens a stroke beyond its nominal bounds.
    const strokeBounds = batch.strokes.map((stroke) => inflateRect(getStrokeBounds(stroke, pageSize), stroke.width));
    batch.picture = recordPicture(getUnionRect(strokeBounds), (canvas) => {
      for (const stroke of batch.strokes) drawStroke(canvas, stroke, pageSize);
    });
    if (performance.now() >= deadline) break;
  }
  return batches.every((batch) => batch.picture);
}

export function countRecordedStrokes(batches: readonly StrokeBatch[]): number {
  return batches.reduce((count, batch) => count + (batch.picture ? batch.strokes.length : 0), 0);
}
