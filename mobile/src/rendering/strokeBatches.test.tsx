import { buildStroke } from '../../test/strokeFixtures';
import { reconcileBatches, STROKES_PER_BATCH } from './strokeBatches';

test('groups the strokes that are written after a page has loaded into full batches', () => {
  const strokes = Array.from({ length: 3 * STROKES_PER_BATCH }, () => buildStroke('page'));
  const loadedBatches = reconcileBatches([], strokes.slice(0, STROKES_PER_BATCH));
  expect(reconcileBatches(loadedBatches, strokes)).toHaveLength(3);
});
