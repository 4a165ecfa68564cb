import { DEFAULT_PAGE_COLOR, type TemplateId } from '@galpi/mobile/src/domain/entities/page';
import { getBoundingRect } from '@galpi/mobile/src/domain/geometry';
import type { Ink } from '@galpi/mobile/src/domain/ink/inkPoint';
import type { SampleDocument, SamplePage } from '../../sampleDocument';
import { createGraphSketch, createHandwriting, createHighlight, HIGHLIGHTER_COLORS, PEN_COLORS } from '../inks';
import { cellBiology } from './biologyBooks';

type Note = Pick<SampleDocument, 'title' | 'source' | 'pages'>;

const { black, blue, green, red } = PEN_COLORS;
const CREAM_PAGE_COLOR = '#FBF6E5';
const LEFT_PT = 52;

/** These follow the rules of a lined A4 page. */
const FIRST_BASELINE_PT = 72;
const LINE_HEIGHT_PT = 22.68;

function createNote(
  title: string,
  templateId: TemplateId,
  page: SamplePage,
  backgroundColor = DEFAULT_PAGE_COLOR,
): Note {
  return { title, source: { kind: 'note', template: { templateId, size: 'A4', backgroundColor } }, pages: [page] };
}

function createHeading(text: string, highlightColor: string): Ink[] {
  const inks = createHandwriting(text, { x: LEFT_PT, y: FIRST_BASELINE_PT - 4 }, { color: black, fontSize: 42 });
  const { x, w } = getBoundingRect(inks.flatMap((ink) => ink.points));
  return [createHighlight({ x: x - 4, y: FIRST_BASELINE_PT - 24, w: w + 8, h: 24 }, highlightColor), ...inks];
}

function createLines(lineIndex: number, color: string, lines: string[]): Ink[] {
  const origin = { x: LEFT_PT, y: FIRST_BASELINE_PT + lineIndex * LINE_HEIGHT_PT };
  return createHandwriting(lines.join('\n'), origin, { color, fontSize: 24, lineHeight: LINE_HEIGHT_PT });
}

export const enzymeSummary = createNote('Enzyme summary', 'lined', {
  inks: [
    ...createHeading('Enzyme kinetics', HIGHLIGHTER_COLORS.green),
    ...createLines(2, blue, ['v = Vmax [S] / (Km + [S])', 'Km = the [S] at half of Vmax']),
    ...createLines(5, black, ['1) Competitive - binds the active site']),
    ...createLines(6, blue, ['     Km up, Vmax the same']),
    ...createLines(7, black, ['2) Non-competitive - binds elsewhere']),
    ...createLines(8, blue, ['     Km the same, Vmax down']),
    ...createLines(9, black, ['3) Uncompetitive - binds ES only']),
    ...createLines(10, blue, ['     both go down']),
    ...createLines(12, red, ['Read the plateau first!']),
    ...createGraphSketch(
      { x: 90, y: 390, w: 340, h: 200 },
      { [black]: (x) => x / (x + 0.06), [blue]: (x) => x / (x + 0.25), [red]: (x) => (0.5 * x) / (x + 0.06) },
    ),
    ...createHandwriting('none', { x: 442, y: 406 }, { color: black }),
    ...createHandwriting('1)', { x: 442, y: 436 }),
    ...createHandwriting('2)', { x: 442, y: 500 }, { color: red }),
    ...createHandwriting('[S]', { x: 405, y: 614 }, { color: black }),
    ...createLines(26, green, ['see the textbook, page 4']),
  ],
  links: [{ x: 46, y: 642, w: 240, h: 27, targetTitle: cellBiology.title, targetPageIndex: 3 }],
});

export const derivativesLecture = createNote('미분 12강', 'grid', {
  inks: [
    ...createHeading('함수의 극대와 극소', HIGHLIGHTER_COLORS.yellow),
    ...createLines(2, black, ["f'(a) = 0 이고 부호가 바뀌면 극값"]),
    ...createLines(3.3, blue, ['  (+) 에서 (-) 이면 극대', '  (-) 에서 (+) 이면 극소']),
    ...createLines(7, black, ['예제) f(x) = x(x - 3)(x - 3)']),
    ...createLines(8.3, blue, ["  f'(x) = 3(x - 1)(x - 3)", '  극댓값 f(1) = 4,  극솟값 f(3) = 0']),
    ...createGraphSketch({ x: 100, y: 350, w: 340, h: 220 }, { [blue]: (x) => (4.2 * x * (4.2 * x - 3) ** 2) / 6.5 }),
    ...createHandwriting('극대', { x: 164, y: 422 }, { color: red }),
    ...createHandwriting('극소', { x: 326, y: 596 }, { color: red }),
    ...createLines(26, red, ['증감표부터 그리기!']),
  ],
});

export const historySummary = createNote(
  '고려 왕 정리',
  'lined',
  {
    inks: [
      ...createHeading('고려 왕 업적 정리', HIGHLIGHTER_COLORS.pink),
      ...createLines(2, black, ['태조']),
      ...createLines(3, blue, ['  - 사심관 제도, 기인 제도', '  - 훈요 10조']),
      ...createLines(6, black, ['광종']),
      ...createLines(7, blue, ['  - 노비안검법 (956)', '  - 과거제 (958), 쌍기의 건의']),
      ...createLines(10, black, ['성종']),
      ...createLines(11, blue, ['  - 최승로의 시무 28조', '  - 12목에 지방관 파견']),
      ...createLines(14, black, ['공민왕']),
      ...createLines(15, blue, ['  - 쌍성총관부 수복', '  - 전민변정도감, 신돈 등용']),
      ...createLines(18, red, ['사료에 쌍기가 나오면 광종!']),
    ],
  },
  CREAM_PAGE_COLOR,
);

export const finalsReference = createNote('Finals reference', 'blank', {
  inks: [
    ...createHeading('Finals plan', HIGHLIGHTER_COLORS.skyBlue),
    ...createLines(2, black, [
      'Mon   membranes and osmosis',
      '',
      'Tue    enzymes, both graphs',
      '',
      'Wed   action potential',
      '',
      'Thu    practice paper, timed',
    ]),
    ...createLines(10, red, ['Fri     error note only, sleep early']),
  ],
});

export const discardedNote = createNote('Old timetable', 'grid', {
  inks: createHeading('Last term', HIGHLIGHTER_COLORS.orange),
});
