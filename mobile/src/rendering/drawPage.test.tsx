import { buildMask, buildPage } from '../../test/fixtures';
import { buildDrawing, loadTestFonts, renderPixels } from '../../test/skiaFixtures';
import { buildLinePoints, buildStroke } from '../../test/strokeFixtures';
import { drawPage, type PageDrawing } from './drawPage';

const page = buildPage('document', 0);
const BLUE_PIXEL = [0, 0, 255, 255];
const horizontalLine = buildLinePoints({ x: 60, y: 190 }, { x: 200, y: 190 });
const penStroke = buildStroke(page.id, { points: horizontalLine, color: '#0000FF', width: 4 });
const highlighter = { tool: 'highlighter', color: '#FFE14D', width: 14, createdAt: 2 } as const;

function renderPixel(drawing: PageDrawing, x: number, y: number) {
  return renderPixels({ x, y, w: 1, h: 1 }, (canvas) => drawPage(canvas, drawing));
}

test('gives a highlight the same colour where it crosses itself', () => {
  const points = [
    ...horizontalLine,
    ...buildLinePoints({ x: 200, y: 185 }, { x: 130, y: 120 }),
    ...buildLinePoints({ x: 130, y: 125 }, { x: 130, y: 260 }),
  ];
  const drawing = buildDrawing(page, { strokes: [buildStroke(page.id, { ...highlighter, points })] });
  expect(renderPixel(drawing, 130, 190)).toEqual(renderPixel(drawing, 80, 190));
});

test('draws a later highlight under earlier pen ink', () => {
  const strokes = [penStroke, buildStroke(page.id, { ...highlighter, points: horizontalLine })];
  expect(renderPixel(buildDrawing(page, { strokes }), 100, 190)).toEqual(BLUE_PIXEL);
});

describe('a mask over ink', () => {
  const mask = buildMask(page.id);
  const drawing = buildDrawing(page, { strokes: [penStroke], masks: [mask] });

  test('hides the ink', () => {
    expect(renderPixel(drawing, 100, 190)).toEqual(renderPixel(drawing, 100, 200));
  });

  test('lets the ink show once it is revealed', () => {
    const [red] = renderPixel({ ...drawing, revealedMaskIds: new Set([mask.id]) }, 100, 190);
    expect(red).toBeLessThan(64);
  });
});

test('draws a distinct glyph for each Korean syllable of a memo', () => {
  const fonts = loadTestFonts();
  const images = ['갈', '피', '뷁', ' '].map((text) => {
    const memo = { ...buildMask(page.id), x: 0, y: 0, text, color: '#000000', fontSize: 16 };
    const drawing = { ...buildDrawing(page, { memos: [memo] }), fonts };
    return renderPixels({ x: 0, y: 0, w: 24, h: 24 }, (canvas) => drawPage(canvas, drawing)).join();
  });
  expect(new Set(images).size).toBe(images.length);
});
