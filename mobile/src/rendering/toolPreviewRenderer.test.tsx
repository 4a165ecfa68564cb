import { renderPixels } from '../../test/skiaFixtures';
import { buildCursivePoints, buildLinePoints, buildStroke } from '../../test/strokeFixtures';
import { PAPER_DIMENSIONS } from '../domain/entities/page';
import type { Stroke } from '../domain/entities/stroke';
import { decodePoints } from '../domain/ink/strokeCodec';
import { drawStroke } from './drawStroke';
import { createToolPreviewRenderer } from './toolPreviewRenderer';

const { A4 } = PAPER_DIMENSIONS;
const REGION = { x: 0, y: 0, w: 240, h: 40 };

/** Returns the largest difference, from 0 to 255, between the live and the stored pixels of `stroke`. */
function measureCommitDifference(stroke: Stroke) {
  const ink = { ...stroke, points: decodePoints(stroke.points, A4) };
  const livePixels = renderPixels(REGION, (canvas) => createToolPreviewRenderer().drawPreview(canvas, { ink }, 1));
  const storedPixels = renderPixels(REGION, (canvas) => drawStroke(canvas, stroke, A4));
  return livePixels.reduce((maximum, value, index) => Math.max(maximum, Math.abs(value - storedPixels[index]!)), 0);
}

test('draws a live word exactly as it is stored', () => {
  expect(measureCommitDifference(buildStroke('page', { points: buildCursivePoints({ x: 20, y: 20 }) }))).toBe(0);
});

test('shows no seam between the segments of a long highlight', () => {
  const points = buildLinePoints({ x: 20, y: 20 }, { x: 220, y: 20 }, 250);
  expect(measureCommitDifference(buildStroke('page', { tool: 'highlighter', width: 12, points }))).toBeLessThan(16);
});
