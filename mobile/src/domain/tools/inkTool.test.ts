import { buildCursivePoints, buildLinePoints, buildStroke } from '../../../test/strokeFixtures';
import { NOTE_PAGE, PDF_PAGE, performGesture, type ToolContextOptions } from '../../../test/toolFixtures';
import type { Point } from '../geometry';
import { decodeBounds, decodePoints } from '../ink/strokeCodec';
import { highlighterTool, penTool } from './inkTool';

const runs = [100, 118, 136].map((y) => ({ text: '다음 글을 읽고 물음에 답하시오', x: 60, y, w: 240, h: 11 }));
const underSecondLine = buildLinePoints({ x: 100, y: 129 }, { x: 200, y: 133 });

function drawStroke(steps: (Point | 'hold')[], options: ToolContextOptions = { runs }, tool = penTool) {
  const stroke = performGesture(tool, steps, options).at(-1)!.after.strokes![0]!;
  return { ...stroke, bounds: decodeBounds(stroke.points, NOTE_PAGE) };
}

test('saves handwriting as one change', () => {
  expect(performGesture(penTool, buildCursivePoints({ x: 100, y: 130 }), { runs })).toHaveLength(1);
});

test('stamps a stroke with the OMR attempt', () => {
  expect(drawStroke(underSecondLine, { omrSessionId: 'attempt' }).omrSessionId).toBe('attempt');
});

describe('underline', () => {
  test('snaps a sloped stroke level under its line', () => {
    expect(drawStroke(underSecondLine)).toMatchObject({
      tool: 'underline',
      bounds: { y: expect.closeTo(130.5, 0), h: 0 },
    });
  });

  test('snaps a stroke that is drawn from right to left', () => {
    expect(drawStroke([...underSecondLine].reverse()).tool).toBe('underline');
  });

  test('trims a small overshoot to the end of the line', () => {
    const { bounds } = drawStroke(buildLinePoints({ x: 200, y: 131 }, { x: 312, y: 131 }));
    expect(bounds.x + bounds.w).toBeCloseTo(300, 0);
  });

  test('replaces the raw stroke in a separate change, which one undo reverts', () => {
    const [insertion, replacement] = performGesture(penTool, underSecondLine, { runs });
    expect(replacement!.before).toEqual(insertion!.after);
    expect(decodePoints(insertion!.after.strokes![0]!.points, PDF_PAGE)).toHaveLength(underSecondLine.length);
  });

  test('straightens a long stroke where it was drawn when no line is known', () => {
    const stroke = drawStroke(buildLinePoints({ x: 100, y: 400 }, { x: 220, y: 404 }), { page: PDF_PAGE });
    expect(stroke).toMatchObject({ tool: 'underline', bounds: { y: expect.closeTo(402, 0), h: 0 } });
  });

  test('straightens a long stroke that has text only beside it', () => {
    expect(drawStroke(buildLinePoints({ x: 330, y: 131 }, { x: 520, y: 132 })).tool).toBe('underline');
  });

  test.each([
    ['the ㅡ of 으 between two lines', buildLinePoints({ x: 100, y: 133 }, { x: 114, y: 133 })],
    ['the ㅡ of 으 in a margin', buildLinePoints({ x: 400, y: 131 }, { x: 425, y: 131 })],
    ['a minus sign in a margin', buildLinePoints({ x: 400, y: 131 }, { x: 410, y: 131 })],
    ['a fraction bar in a margin', buildLinePoints({ x: 310, y: 131 }, { x: 380, y: 132 })],
    ['a line that strikes out text', buildLinePoints({ x: 100, y: 123.5 }, { x: 250, y: 123.5 })],
    ['a diagonal', buildLinePoints({ x: 100, y: 110 }, { x: 200, y: 150 })],
    ['a scribble back and forth', [...underSecondLine, ...[...underSecondLine].reverse()]],
  ])('keeps %s as a pen stroke', (_name, points) => {
    expect(drawStroke(points).tool).toBe('pen');
  });

  test.each([
    ['just under a numerator', 390, 'pen'],
    ['just over a denominator', 412, 'pen'],
    ['two lines under handwriting', 360, 'underline'],
  ])('saves a long stroke %s at y %i as %s', (_name, handwritingY, expectedTool) => {
    const strokes = [buildStroke(PDF_PAGE.id, { points: buildCursivePoints({ x: 150, y: handwritingY }) })];
    const points = buildLinePoints({ x: 100, y: 400 }, { x: 260, y: 402 });
    expect(drawStroke(points, { page: PDF_PAGE, annotations: { strokes } }).tool).toBe(expectedTool);
  });

  test('stays above the next line of tightly set text', () => {
    const tightRuns = [100, 113.5].map((y) => ({ text: 'an exothermic reaction', x: 60, y, w: 240, h: 11.5 }));
    const { bounds, width } = drawStroke(buildLinePoints({ x: 100, y: 112 }, { x: 200, y: 112 }), { runs: tightRuns });
    expect(bounds.y + width / 2).toBeLessThan(113.5);
  });

  test('leaves a template page alone', () => {
    expect(drawStroke(buildLinePoints({ x: 100, y: 400 }, { x: 400, y: 400 }), {}).tool).toBe('pen');
  });

  test.each([
    ['off', 'pen'],
    ['low', 'pen'],
    ['medium', 'underline'],
  ] as const)('at sensitivity %s saves a stroke of slope 0.1 as %s', (gestureSensitivity, expectedTool) => {
    const points = buildLinePoints({ x: 100, y: 127 }, { x: 180, y: 135 });
    expect(drawStroke(points, { runs, gestureSensitivity }).tool).toBe(expectedTool);
  });
});

describe('hold', () => {
  test('fits a highlight to the line above the stroke', () => {
    expect(drawStroke([...underSecondLine, 'hold'])).toMatchObject({
      tool: 'highlighter',
      width: expect.closeTo(13.2),
      bounds: { y: expect.closeTo(123.5, 0) },
    });
  });

  test('fits a highlighter stroke to the line that it runs through', () => {
    const points = buildLinePoints({ x: 100, y: 120 }, { x: 200, y: 124 });
    expect(drawStroke([...points, 'hold'], { runs }, highlighterTool).bounds.y).toBeCloseTo(123.5, 0);
  });

  test('highlights a word of one syllable', () => {
    expect(drawStroke([...buildLinePoints({ x: 100, y: 131 }, { x: 111, y: 131 }), 'hold']).tool).toBe('highlighter');
  });

  test('highlights on a template page', () => {
    expect(drawStroke([...underSecondLine, 'hold'], {}).tool).toBe('highlighter');
  });

  test('extends the highlight as the pen moves on', () => {
    expect(drawStroke([...underSecondLine, 'hold', { x: 260, y: 136 }]).bounds.w).toBeCloseTo(160, 0);
  });

  test('resumes the stroke when the pen turns away after a pause', () => {
    expect(drawStroke([...underSecondLine, 'hold', { x: 200, y: 170 }]).tool).toBe('pen');
  });

  test('leaves paused handwriting alone', () => {
    expect(drawStroke([...buildCursivePoints({ x: 100, y: 130 }), 'hold']).tool).toBe('pen');
  });
});
