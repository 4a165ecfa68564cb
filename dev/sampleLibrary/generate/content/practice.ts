import { advancedHistory } from '../../../samplePapers/content/koreanHistory';
import { lifeScience } from '../../../samplePapers/content/lifeScience';
import type { SamplePage } from '../../sampleDocument';
import { createAnswers, createErrorNote, createExam } from '../exams';
import {
  createCircle,
  createHandwriting,
  createHighlight,
  createPenLine,
  createUnderline,
  HIGHLIGHTER_COLORS,
  PEN_COLORS,
} from '../inks';

export const sciencePaper = { ...lifeScience, title: 'Practice paper 3' };
export const historyPaper = { ...advancedHistory, title: '한국사 모의고사 1회' };

export const gradedSciencePage: SamplePage = {
  inks: [
    ...[
      { x: 52, y: 123 },
      { x: 52, y: 361 },
      { x: 315, y: 123 },
      { x: 315, y: 636 },
    ].map((center) => createCircle(center, 13)),
    createPenLine({ x: 64, y: 584 }, { x: 40, y: 614 }, PEN_COLORS.red),
    createPenLine({ x: 327, y: 310 }, { x: 303, y: 340 }, PEN_COLORS.red),
    createHighlight({ x: 331, y: 349, w: 124, h: 13 }),
    createHighlight({ x: 209, y: 354, w: 67, h: 13 }, HIGHLIGHTER_COLORS.green),
    createUnderline({ x: 115, y: 607, w: 100, h: 14 }),
    ...createHandwriting('inner membrane', { x: 158, y: 196 }, { fontSize: 18 }),
    ...createHandwriting('A = T = 30\nG + C = 40', { x: 96, y: 694 }),
    ...createHandwriting('same Vmax, so Km is up!', { x: 334, y: 574 }, { color: PEN_COLORS.red }),
  ],
};

export const scienceExam = createExam(sciencePaper, [
  { ageInDays: 28, isSubmitted: true, answers: createAnswers(sciencePaper, [2, 3, 5, 9, 12, 13, 14], [18, 20]) },
  { ageInDays: 13, isSubmitted: true, answers: createAnswers(sciencePaper, [3, 5, 10, 12, 13, 18], [20]) },
  { ageInDays: 1, isSubmitted: true, answers: createAnswers(sciencePaper, [3, 5, 12], [13, 18]), flaggedIndexes: [11] },
  {
    ageInDays: 0,
    isSubmitted: false,
    answers: createAnswers(sciencePaper, [], [7]).slice(0, 13),
    flaggedIndexes: [6, 11],
  },
]);

export const historyExam = createExam(historyPaper, [
  { ageInDays: 4, isSubmitted: true, answers: createAnswers(historyPaper, [1, 4]) },
]);

export const scienceErrorNote = createErrorNote(sciencePaper, [
  {
    questionNumber: 5,
    solution:
      'Both head for one plateau,\nso Vmax is unchanged\nB needs more substrate\nto get to half of it\nKm is higher, answer 2',
    reason: 'Stopped reading the graph\nbefore the plateau',
  },
  { questionNumber: 3, solution: 'A = T = 30%\nG + C = 100 - 60 = 40%\nG = 20%', reason: 'Forgot to halve it' },
  { questionNumber: 12, solution: 'AaBb x AaBb\naa = 1/4,  bb = 1/4\n1/4 x 1/4 = 1/16', reason: 'Did not multiply' },
]);

export const historyErrorNote = createErrorNote(historyPaper, [
  { questionNumber: 1, solution: '노비안검법 + 과거제\n= 광종의 왕권 강화', reason: '현종이랑 헷갈림' },
  { questionNumber: 4, solution: '군국기무처 (1894)\n= 제1차 갑오개혁', reason: '개혁 순서를 안 외움' },
]);
