import type { SkPicture } from '@shopify/react-native-skia';
import { buildClip, buildMask, buildPage } from '../../test/fixtures';
import { buildDrawing, renderPixels } from '../../test/skiaFixtures';
import { buildLinePoints, buildStroke } from '../../test/strokeFixtures';
import type { Stroke } from '../domain/entities/stroke';
import * as strokeOutline from '../domain/ink/strokeOutline';
import { drawPage } from './drawPage';
import {
  createPageRecorder,
  MAX_RECENT_STROKE_COUNT,
  MIN_MERGED_STROKE_COUNT,
  type PictureLayer,
} from './pageRecorder';
import { STROKES_PER_BATCH } from './strokeBatches';

const page = buildPage('document', 0);
const INK_AREA = { x: 0, y: 0, w: 30, h: 420 };
const MASK_PIXEL = [255, 185, 138, 255];
const strokes = Array.from({ length: 100 }, (_, index) =>
  buildStroke(page.id, { points: buildLinePoints({ x: 5, y: 4 * index }, { x: 25, y: 4 * index }) }),
);

/** Each outline takes 1 ms on the fake clock. */
const outlineSpy = jest.spyOn(strokeOutline, 'getStrokeOutline');

beforeEach(() => {
  jest.useFakeTimers();
  outlineSpy.mockClear();
  jest.spyOn(performance, 'now').mockImplementation(() => outlineSpy.mock.calls.length);
});
afterEach(() => jest.useRealTimers());

/** Returns a recorder that has finished recording `initialStrokes`. */
function createRecorder(initialStrokes: Stroke[]) {
  const pictures = new Map<PictureLayer, SkPicture>();
  const recorder = createPageRecorder({
    onPicture: (layer, picture) => pictures.set(layer, picture),
    waitUntilIdle: () => new Promise((resolve) => setTimeout(resolve, 600)),
  });
  const setStrokes = (pageStrokes: Stroke[]) => recorder.setDrawing(buildDrawing(page, { strokes: pageStrokes }));
  setStrokes(initialStrokes);
  jest.runAllTimers();
  outlineSpy.mockClear();
  const renderLayers = () =>
    renderPixels(INK_AREA, (canvas) => pictures.forEach((picture) => canvas.drawPicture(picture)));
  return { recorder, pictures, setStrokes, renderLayers };
}

function renderDirectly(pageStrokes: Stroke[]) {
  return renderPixels(INK_AREA, (canvas) => drawPage(canvas, buildDrawing(page, { strokes: pageStrokes })));
}

test('yields after one time slice while it records a full page', () => {
  createRecorder([]).setStrokes(strokes);
  expect(outlineSpy).toHaveBeenCalledTimes(STROKES_PER_BATCH);
});

test('displays a mask before the ink of its page has been recorded', () => {
  const { recorder, renderLayers } = createRecorder([]);
  const masks = [{ ...buildMask(page.id), x: 0, y: 0, w: 1, h: 1 }];
  recorder.setDrawing(buildDrawing(page, { strokes, masks }));
  expect(renderLayers().slice(-4)).toEqual(MASK_PIXEL);
});

test('displays more of a full page while it is recorded', () => {
  const { setStrokes, renderLayers } = createRecorder([]);
  setStrokes(strokes);
  jest.runOnlyPendingTimers();
  jest.runOnlyPendingTimers();
  expect(renderLayers()).toEqual(renderDirectly(strokes.slice(0, 3 * STROKES_PER_BATCH)));
});

test('keeps the displayed ink until a change to all of it has been recorded', () => {
  const { setStrokes, renderLayers } = createRecorder(strokes);
  setStrokes(strokes.map((stroke) => ({ ...stroke, color: '#DC2626' })));
  expect(renderLayers()).toEqual(renderDirectly(strokes));
});

test('displays a new pen stroke at once', () => {
  const { setStrokes, renderLayers } = createRecorder(strokes.slice(0, -1));
  setStrokes(strokes);
  expect(renderLayers()).toEqual(renderDirectly(strokes));
});

test('keeps the base picture when a pen stroke is added', () => {
  const { setStrokes, pictures } = createRecorder(strokes.slice(0, -1));
  const basePicture = pictures.get('base');
  setStrokes(strokes);
  expect(pictures.get('base')).toBe(basePicture);
});

test('moves recent strokes into the base picture during a pause', async () => {
  const { setStrokes, pictures } = createRecorder(strokes.slice(0, -MIN_MERGED_STROKE_COUNT));
  for (let count = MIN_MERGED_STROKE_COUNT - 1; count >= 0; count -= 1)
    setStrokes(strokes.slice(0, strokes.length - count));
  await jest.runAllTimersAsync();
  expect(renderPixels(INK_AREA, (canvas) => canvas.drawPicture(pictures.get('base')!))).toEqual(
    renderDirectly(strokes),
  );
});

test('displays every stroke exactly once while writing without a pause', () => {
  const { setStrokes, renderLayers } = createRecorder([]);
  const strokeCount = 2 * MAX_RECENT_STROKE_COUNT;
  for (let count = 1; count <= strokeCount; count += 1) setStrokes(strokes.slice(0, count));
  expect(renderLayers()).toEqual(renderDirectly(strokes.slice(0, strokeCount)));
});

test('removes a recent stroke that is undone', () => {
  const { setStrokes, renderLayers } = createRecorder([]);
  setStrokes(strokes.slice(5, 6));
  setStrokes([]);
  expect(renderLayers()).toEqual(renderDirectly([]));
});

test('records only one batch again when a stroke is erased', () => {
  createRecorder(strokes).setStrokes(strokes.filter((_, index) => index !== 20));
  jest.runAllTimers();
  expect(outlineSpy).toHaveBeenCalledTimes(STROKES_PER_BATCH - 1);
});

test('records nothing again when the neighbour of an erased stroke is erased', () => {
  const { setStrokes } = createRecorder(strokes);
  setStrokes(strokes.slice(1));
  jest.runAllTimers();
  outlineSpy.mockClear();
  setStrokes(strokes.slice(2));
  expect(outlineSpy).not.toHaveBeenCalled();
});

test('stops recording when it is disposed of', () => {
  const { recorder, setStrokes } = createRecorder([]);
  setStrokes(strokes);
  recorder.dispose();
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['a PDF page', 'highlights', 'pdf', []],
  ['a PDF page with a clip', 'base', 'pdf', [buildClip(page.id, { x: 0.5 })]],
  ['a template page', 'base', 'template', []],
] as const)('records a highlight on %s in the %s layer', (_name, expectedLayer, source, clips) => {
  const { recorder, pictures } = createRecorder([]);
  recorder.setDrawing(
    buildDrawing(
      { ...page, source, templateId: 'blank' },
      { strokes: [{ ...strokes[5]!, tool: 'highlighter' }], clips },
    ),
  );
  const paintedLayers = [...pictures].filter(([, picture]) =>
    renderPixels(INK_AREA, (canvas) => canvas.drawPicture(picture)).some((value) => value < 255),
  );
  expect(paintedLayers.map(([layer]) => layer)).toEqual([expectedLayer]);
});
