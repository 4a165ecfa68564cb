import { buildPage } from '../../test/fixtures';
import { loadTestFonts } from '../../test/skiaFixtures';
import { buildStroke } from '../../test/strokeFixtures';
import { type Annotations, NO_ANNOTATIONS } from '../domain/documentContent';
import { templateLabels } from '../i18n/strings/templateLabels';
import { describePageGraphics } from './describePageGraphics';

const PAGE = buildPage('document', 0);

const fonts = loadTestFonts();

function describePage(annotations: Partial<Annotations>, page = PAGE) {
  return describePageGraphics(page, { ...NO_ANNOTATIONS, ...annotations }, { fonts, labels: templateLabels.ko });
}

test('breaks a memo into the lines that the screen shows', () => {
  const text = '첫째 줄\n\n미분 적분 확률 통계';
  const memo = {
    id: 'memo',
    pageId: PAGE.id,
    createdAt: 1,
    x: 0,
    y: 0,
    w: 0.1,
    h: 0.1,
    text,
    color: '#000000',
    fontSize: 14,
  };

  expect(describePage({ memos: [memo] }).memoLines.map((line) => line.text)).toEqual([
    '첫째 줄',
    '미분 적분',
    '확률 통계',
  ]);
});

test("includes an error note's printed labels", () => {
  const { labelLines } = describePage({}, { ...PAGE, templateId: 'errorNote' });

  expect(labelLines.map((line) => line.text)).toContain(templateLabels.ko.solution);
});

test('puts a highlight under ink that was drawn before it', () => {
  const strokes = [buildStroke(PAGE.id), buildStroke(PAGE.id, { tool: 'highlighter' })];

  expect(describePage({ strokes }).inkShapes.map((shape) => shape.tool)).toEqual(['highlighter', 'pen']);
});
