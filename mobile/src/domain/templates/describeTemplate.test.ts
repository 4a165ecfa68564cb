import { buildClip } from '../../../test/fixtures';
import { templateLabels } from '../../i18n/strings/templateLabels';
import { PAPER_DIMENSIONS, TEMPLATE_IDS } from '../entities/page';
import { containsPoint } from '../geometry';
import { describeTemplate } from './describeTemplate';
import { getSlotFrames } from './errorNoteLayout';

function describeB5(templateId, content = {}) {
  return describeTemplate({ templateId, ...PAPER_DIMENSIONS.B5 }, { labels: templateLabels.en, ...content });
}

const listTexts = (shapes) => shapes.texts.map(({ text }) => text);

test('a blank page prints nothing', () => {
  expect(describeB5('blank')).toEqual({ boxes: [], lines: [], texts: [] });
});

test.each(TEMPLATE_IDS)('the lines of %s stay on the page', (templateId) => {
  const pageRect = { x: 0, y: 0, w: PAPER_DIMENSIONS.B5.width, h: PAPER_DIMENSIONS.B5.height };
  const endpoints = describeB5(templateId).lines.flatMap(({ start, end }) => [start, end]);
  expect(endpoints.filter((point) => !containsPoint(pageRect, point))).toEqual([]);
});

test('an error-note page has two question slots', () => {
  expect(listTexts(describeB5('errorNote')).filter((text) => text === 'QUESTION')).toHaveLength(2);
});

test('the rule beside the question reaches the bottom of its slot', () => {
  const [frame] = getSlotFrames({ templateId: 'errorNoteFull', ...PAPER_DIMENSIONS.B5 });
  const rule = describeB5('errorNoteFull').lines.find(({ start, end }) => start.x === end.x);
  expect(rule.end.y).toBeCloseTo(frame.y + frame.h);
});

test('a filled slot prints the source of its question', () => {
  const clips = [buildClip('page', { role: 'question', sourceLabel: 'Paper · No. 12' })];
  expect(listTexts(describeB5('errorNote', { clips }))).toContain('Paper · No. 12');
});

test('a passage slot has no solution area', () => {
  const clips = [buildClip('page', { role: 'passage' })];
  expect(listTexts(describeB5('errorNoteFull', { clips }))).not.toContain('SOLUTION');
});

test('each review fills one mark', () => {
  const clip = buildClip('page', { role: 'question' });
  const { boxes } = describeB5('errorNoteFull', { clips: [clip], reviewCounts: new Map([[clip.id, 2]]) });
  const marks = boxes.filter((box) => box.w === box.h);
  expect(marks.map((mark) => mark.fillColor !== null)).toEqual([true, true, false]);
});
