import type { QuestionSection } from '../questions/questionFinder';
import { describeSectionChoice, findSheetQuestions, getSectionKey } from './findSheetQuestions';

const SHEET = { firstQuestionNumber: 1, questionCount: 4, sectionKey: null };

function buildSection(pageId: string, questionNumbers: number[], isInferred = false): QuestionSection {
  const questions = questionNumbers.map((questionNumber) => ({
    questionNumber,
    isInferred,
    sectionIndex: 0,
    regions: [{ pageId, x: 0, y: questionNumber / 10, w: 1, h: 0.1 }],
    passageRegions: [],
  }));
  return { sectionIndex: 0, title: null, questions };
}

function findPageIds(sections: QuestionSection[], chosenIndex: number) {
  const { questionsByNumber } = findSheetQuestions(sections, {
    ...SHEET,
    sectionKey: getSectionKey(sections[chosenIndex]!),
  });
  return [1, 2, 3, 4].map((questionNumber) => questionsByNumber.get(questionNumber)?.regions[0]?.pageId);
}

test('finds nothing until a section is chosen when a number repeats', () => {
  expect(
    findSheetQuestions([buildSection('first', [1, 2, 3, 4]), buildSection('second', [3, 4])], SHEET),
  ).toMatchObject({
    needsSectionChoice: true,
    questionsByNumber: new Map(),
  });
});

test('ignores repeated numbers that are not on the sheet', () => {
  const sections = [buildSection('first', [1, 2, 3, 4, 5]), buildSection('second', [5])];
  expect(findSheetQuestions(sections, SHEET).needsSectionChoice).toBe(false);
});

test('combines the common questions with the chosen elective', () => {
  const sections = [
    buildSection('common', [1, 2, 3, 4]),
    buildSection('calculus', [3, 4]),
    buildSection('geometry', [3, 4]),
  ];
  expect(findPageIds(sections, 2)).toEqual(['common', 'common', 'geometry', 'geometry']);
});

test('does not take an undetected question from another elective', () => {
  const sections = [
    buildSection('common', [1, 2, 3, 4]),
    buildSection('calculus', [3, 4]),
    buildSection('geometry', [4]),
  ];
  expect(findPageIds(sections, 2)).toEqual(['common', 'common', undefined, 'geometry']);
});

test('does not take an undetected question from another chapter', () => {
  const sections = [buildSection('first', [1, 2, 3, 4]), buildSection('second', [2, 3, 4])];
  expect(findPageIds(sections, 1)).toEqual([undefined, 'second', 'second', 'second']);
});

test('numbers the questions of a scan from the first question number', () => {
  const result = findSheetQuestions([buildSection('scan', [1, 2, 3, 4], true)], { ...SHEET, firstQuestionNumber: 241 });
  expect(result.isInferred).toBe(true);
  expect([...result.questionsByNumber.keys()]).toEqual([241, 242, 243, 244]);
});

test('uses no question of a scan whose count differs from the sheet’s', () => {
  expect(findSheetQuestions([buildSection('scan', [1, 2, 3, 4, 5], true)], SHEET).questionsByNumber.size).toBe(0);
});

test('a section choice locates the common questions and the chosen elective', () => {
  const sections = [
    buildSection('common', [1, 2, 3, 4]),
    buildSection('calculus', [3, 4]),
    buildSection('geometry', [3, 4]),
  ];
  const { questionLocations } = describeSectionChoice(sections, sections[2]!, SHEET);
  expect(questionLocations.map(({ pageId }) => pageId)).toEqual(['common', 'common', 'geometry', 'geometry']);
});
