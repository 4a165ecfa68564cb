import { buildLinePoints, buildStroke } from '../../../test/strokeFixtures';
import { NOTE_PAGE, performGesture } from '../../../test/toolFixtures';
import { NO_ANNOTATIONS } from '../documentContent';
import type { Stroke } from '../entities/stroke';
import type { Point } from '../geometry';
import { decodeBounds } from '../ink/strokeCodec';
import { applyAnnotationEdit } from '../pageAnnotations';
import { eraserTool } from './eraserTool';
import type { ToolOptions } from './toolOptions';

/** A line of only two points, from x = 100 to x = 300. */
function buildLine(y: number) {
  return buildStroke(NOTE_PAGE.id, {
    points: buildLinePoints({ x: 100, y }, { x: 300, y }, 2),
    createdAt: y,
    width: 2,
  });
}

function eraseAlong(points: Point[], strokes: Stroke[], options?: Partial<ToolOptions>) {
  return performGesture(eraserTool, points, { annotations: { strokes }, options });
}

function getRanges(strokes: readonly Stroke[] = []) {
  return strokes
    .map(({ points }) => decodeBounds(points, NOTE_PAGE))
    .map(({ x, w }) => [Math.round(x), Math.round(x + w)]);
}

test('erases ten lines between two samples in one change', () => {
  const strokes = Array.from({ length: 10 }, (_, index) => buildLine(100 + 30 * index));
  expect(
    eraseAlong(
      [
        { x: 200, y: 50 },
        { x: 210, y: 450 },
      ],
      strokes,
    ),
  ).toEqual([{ before: { strokes }, after: { strokes: [] } }]);
});

test('changes nothing inside the bounds of a stroke that it misses', () => {
  const diagonal = buildStroke(NOTE_PAGE.id, { points: buildLinePoints({ x: 100, y: 100 }, { x: 300, y: 300 }) });
  expect(eraseAlong([{ x: 280, y: 120 }], [diagonal])).toEqual([]);
});

test('restores the original order when an erasure is undone', () => {
  const annotations = { ...NO_ANNOTATIONS, strokes: [buildLine(100), buildLine(200)] };
  const change = eraseAlong([{ x: 200, y: 100 }], annotations.strokes)[0]!;
  const erasedAnnotations = applyAnnotationEdit(annotations, NOTE_PAGE.id, change);
  const inverseChange = { before: change.after, after: change.before };
  expect(applyAnnotationEdit(erasedAnnotations, NOTE_PAGE.id, inverseChange)).toEqual(annotations);
});

test('keeps pen strokes when it erases only highlights', () => {
  const highlight: Stroke = { ...buildLine(100), tool: 'highlighter' };
  const [change] = eraseAlong([{ x: 200, y: 100 }], [buildLine(100), highlight], { erasesHighlighterOnly: true });
  expect(change!.before.strokes).toEqual([highlight]);
});

describe('partial mode', () => {
  const options = { eraserMode: 'partial' } as const;

  test('cuts a gap as wide as the eraser', () => {
    const [change] = eraseAlong(
      [
        { x: 200, y: 80 },
        { x: 200, y: 120 },
      ],
      [buildLine(100)],
      options,
    );
    expect(getRanges(change!.after.strokes)).toEqual([
      [100, 190],
      [210, 300],
    ]);
  });

  test('records only the stored stroke and the final fragments when it cuts twice', () => {
    const line = buildLine(100);
    const points = [
      { x: 150, y: 80 },
      { x: 150, y: 130 },
      { x: 250, y: 130 },
      { x: 250, y: 80 },
    ];
    const [change] = eraseAlong(points, [line], options);
    expect(change!.before.strokes).toEqual([line]);
    expect(getRanges(change!.after.strokes)).toEqual([
      [100, 140],
      [160, 240],
      [260, 300],
    ]);
  });

  test('cuts a fast stroke on its curve, not on the chord between two samples', () => {
    const points = [-2.5, -1.5, -0.5, 0.5, 1.5, 2.5].map((step) => ({
      x: 100 * Math.cos(step / 2),
      y: 200 + 100 * Math.sin(step / 2),
      p: 0.5,
    }));
    const [change] = eraseAlong([{ x: 100, y: 200 }], [buildStroke(NOTE_PAGE.id, { points })], options);
    expect(getRanges(change!.after.strokes)[0]![1]).toBeGreaterThanOrEqual(99);
  });

  test('removes a dot completely', () => {
    const dot = buildStroke(NOTE_PAGE.id, { points: [{ x: 100, y: 100, p: 0.5 }] });
    expect(eraseAlong([{ x: 103, y: 100 }], [dot], options)).toEqual([
      { before: { strokes: [dot] }, after: { strokes: [] } },
    ]);
  });
});
