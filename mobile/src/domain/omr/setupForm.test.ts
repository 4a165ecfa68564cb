import { buildPage } from '../../../test/fixtures';
import { buildOmrSetup, createAnswerKey } from '../../../test/omrFixtures';
import { EXAM_PRESETS } from './examPresets';
import { createSetupForm, getEditableKey, getPresetFields, parseSetupForm, type SetupForm } from './setupForm';
import { selectSheetPages } from './sheetPages';

const pages = Array.from({ length: 6 }, (_, index) => buildPage('paper', index));

function parseFields(fields: Partial<SetupForm>, setup = buildOmrSetup()) {
  return parseSetupForm({ ...createSetupForm({ setup, pages }), ...fields }, { setup, pages });
}

test.each(EXAM_PRESETS)('the preset $id gives its sheet', (preset) => {
  const { questionCount, numericQuestionNumbers, durationMinutes } = preset;
  expect(parseFields(getPresetFields(preset)).setup).toMatchObject({
    questionCount,
    numericQuestionNumbers,
    durationSec: durationMinutes * 60,
  });
});

test('accepts full-width digits and surrounding spaces', () => {
  expect(parseFields({ questionCountText: ' ２００ ' }).setup?.questionCount).toBe(200);
});

test.each([
  [{ questionCountText: '0' }, 'questionCount'],
  [{ questionCountText: '201' }, 'questionCount'],
  [{ firstNumberText: '' }, 'firstNumber'],
  [{ firstNumberText: '241', numericNumbersText: '2' }, 'numericNumbers'],
  [{ pagesText: '5-7' }, 'pages'],
  [{ isTimed: true, minutesText: '1.5' }, 'minutes'],
])('refuses %j at the field %s', (fields, expectedField) => {
  expect(parseFields(fields)).toMatchObject({ setup: null, invalidFields: [expectedField] });
});

test.each([{ questionCountText: '4' }, { firstNumberText: '4' }, { pagesText: '3-4' }, { choiceCount: 4 }])(
  'refuses an inherited key after the change %j',
  (fields) => {
    expect(parseFields(fields, buildOmrSetup({ answerKey: createAnswerKey([1, 5, 2]) })).invalidFields).toEqual([
      'key',
    ]);
  },
);

test('a page range keeps its pages when a page is inserted before it', () => {
  const { pageRanges } = parseFields({ pagesText: '2-3, 6' }).setup!;
  expect(selectSheetPages([buildPage('inserted', 0), ...pages], pageRanges)).toEqual([pages[1], pages[2], pages[5]]);
});

test('the key editor keeps each answer with its question number when the first number changes', () => {
  const { key } = createSetupForm({ setup: buildOmrSetup({ answerKey: createAnswerKey([1, 5, 2]) }), pages });
  expect(getEditableKey(key, { firstQuestionNumber: 3, questionCount: 3 }).answerKey).toEqual([[2], [], []]);
});
