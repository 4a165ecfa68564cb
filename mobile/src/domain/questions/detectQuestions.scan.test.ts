import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import {
  COLUMN_RULE,
  createNumberedLines,
  createQuestionLines,
  createRun,
  normalizePoint,
  PAGE_SIZE,
  type PageItem,
  RIGHT_COLUMN_X,
  THREE_COLUMN_RULES,
  typesetLines,
  typesetThreeColumns,
} from '../../../test/examLayout';
import { containsPoint } from '../geometry';
import type { TextRun } from '../pageText';
import { detectQuestions } from './detectQuestions';
import { getDetectionRasterSize } from './rasterSize';

GlobalFonts.registerFromPath(require.resolve('pretendard/dist/public/static/Pretendard-Regular.otf'), 'Pretendard');

const LONG_LINE =
  '   The body of this question runs across most of the width of the page, as it does in a real examination paper.';

/** Draws `items` with real glyphs, and returns a page that has only `runs` as its text layer. */
function createScan(items: readonly PageItem[], { rotation = 0, paperColor = '#FFFFFF', runs = [] as TextRun[] } = {}) {
  const { width, height } = getDetectionRasterSize(PAGE_SIZE);
  const context = createCanvas(width, height).getContext('2d');
  context.fillStyle = paperColor;
  context.fillRect(0, 0, width, height);
  context.rotate(rotation);
  context.scale(width / PAGE_SIZE.width, height / PAGE_SIZE.height);
  context.fillStyle = '#000000';
  context.textBaseline = 'top';
  for (const { text, x, y, w, h } of items) {
    context.font = `${h}px Pretendard`;
    if (text) context.fillText(text, x, y);
    else context.fillRect(x, y, w, h);
  }
  const { data } = context.getImageData(0, 0, width, height);
  const pixels = new Uint8Array(width * height).map((_, index) => data[4 * index]!);
  return { text: { ...PAGE_SIZE, runs }, raster: { width, height, pixels } };
}

const fourQuestions = typesetLines(
  ['7.', '8.', '9.', '10.'].flatMap((label) => createQuestionLines(label, [LONG_LINE, LONG_LINE])),
);

test('numbers the questions of a scan in reading order', () => {
  expect(detectQuestions([createScan(fourQuestions)]).map((question) => question.questionNumber)).toEqual([1, 2, 3, 4]);
});

test('marks the questions of a scan as inferred', () => {
  expect(detectQuestions([createScan(fourQuestions)]).map((question) => question.isInferred)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('tells numbers from circled choices that are flush with them', () => {
  const lines = [1, 2, 3].flatMap((number) => [
    `${number}. Which one?`,
    '',
    '①  one',
    '②  two',
    '③  three',
    '④  four',
    '',
  ]);
  expect(detectQuestions([createScan(typesetLines(lines))])).toHaveLength(3);
});

test('finds hanging numbers that have no period', () => {
  const lines = ['01 ', '02 ', '03 '].flatMap((label) => createQuestionLines(label));
  expect(detectQuestions([createScan(typesetLines(lines))])).toHaveLength(3);
});

test('reads both columns of a scan', () => {
  const items = [
    ...typesetLines(createNumberedLines(1, 2)),
    COLUMN_RULE,
    ...typesetLines(createNumberedLines(3), { x: RIGHT_COLUMN_X }),
  ];
  const isInRightColumn = detectQuestions([createScan(items)]).map(({ regions }) => regions.every(({ x }) => x > 0.5));
  expect(isInRightColumn).toEqual([false, false, true]);
});

test.each([
  ['rules', THREE_COLUMN_RULES],
  ['blank space', []],
])('reads three columns of a scan with %s between them', (_, rules) => {
  const lines = createNumberedLines(1, 2, 3, 4, 5, 6, 7, 8);
  expect(detectQuestions([createScan([...typesetThreeColumns(lines, lines, lines), ...rules])])).toHaveLength(24);
});

test.each([-0.025, 0.025])('finds the questions of a page that is rotated by %d radians', (rotation) => {
  expect(detectQuestions([createScan(fourQuestions, { rotation })])).toHaveLength(4);
});

test('finds the questions on grey paper', () => {
  expect(detectQuestions([createScan(fourQuestions, { paperColor: '#C8C8C8' })])).toHaveLength(4);
});

test('ignores dust in the margin', () => {
  const dust = { x: 20, y: 110, w: 1, h: 1 };
  expect(detectQuestions([createScan([...fourQuestions, dust])])).toEqual(detectQuestions([createScan(fourQuestions)]));
});

test('leaves out the centred footer of a scan', () => {
  const items = [
    ...typesetLines(createNumberedLines(1), { y: 720 }),
    createRun('Practice examination, page 1', 235, 785),
  ];
  const regions = detectQuestions([createScan(items)]).flatMap((question) => question.regions);
  expect(regions.map((region) => containsPoint(region, normalizePoint(297, 790)))).toEqual([false]);
});

test('infers a number that OCR has misread from the numbers around it', () => {
  const runs = fourQuestions.map((run) => ({ ...run, w: Math.min(run.w, 450), text: run.text.replace('8.', 'B.') }));
  const questions = detectQuestions([createScan(fourQuestions, { runs })]);
  expect(questions.filter((question) => question.isInferred)).toMatchObject([{ questionNumber: 8 }]);
});

test('falls back to the raster when the text layer is garbled', () => {
  const items = typesetLines(
    [1, 2].flatMap((number) => [`${number}. Which one?`, '  ①  one', '  ②  two', '  ③  three', '']),
  );
  const runs = items.map((run) => ({ ...run, text: '㢨ٻⱬ㥐㫴' }));
  expect(detectQuestions([createScan(items, { runs })])).toHaveLength(2);
});
