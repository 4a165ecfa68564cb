import { getItemAt } from '../../domain/collections';
import type { OmrSession, QuestionLocation } from '../../domain/entities/omrSession';
import { includesQuestion, type QuestionRange } from '../../domain/omr/sheetFormat';
import type { DocumentQuestion, PageRegion, QuestionSection } from '../questions/questionFinder';

export interface SheetQuestions {
  /** Lacks each question whose position is not certain. */
  questionsByNumber: ReadonlyMap<number, DocumentQuestion>;
  /** Whether the numbers were counted on a scan instead of read, so that the student must confirm them. */
  isInferred: boolean;
  /** The sections that the student may have taken. Empty unless a question number repeats. */
  sectionChoices: QuestionSection[];
  needsSectionChoice: boolean;
}

/** Identifies a section by where it starts, since its index changes when pages are inserted or deleted. */
export function getSectionKey(section: QuestionSection): string {
  const { pageId, x, y } = getItemAt(getItemAt(section.questions, 0).regions, 0);
  return `${pageId}:${x.toFixed(2)}:${y.toFixed(2)}`;
}

function getFirstNumber(section: QuestionSection): number {
  return getItemAt(section.questions, 0).questionNumber;
}

/**
 * Returns the questions that an elective shares with the others, which are printed once before the first elective. An
 * elective starts in the second half of the sheet; a chapter whose first questions were missed does not.
 */
function listCommonQuestions(
  sections: readonly QuestionSection[],
  chosenSection: QuestionSection,
  { firstQuestionNumber, questionCount }: QuestionRange,
): DocumentQuestion[] {
  const electives = sections.filter((section) => getFirstNumber(section) >= firstQuestionNumber + questionCount / 2);
  if (!electives.includes(chosenSection)) return [];
  const earlierSections = sections.slice(0, sections.indexOf(chosenSection));
  const commonSection = earlierSections.findLast((section) => !electives.includes(section));
  const firstElectiveNumber = Math.min(...electives.map(getFirstNumber));
  return commonSection?.questions.filter((question) => question.questionNumber < firstElectiveNumber) ?? [];
}

function indexByNumber(questions: readonly DocumentQuestion[]): Map<number, DocumentQuestion> {
  return new Map(questions.map((question) => [question.questionNumber, question]));
}

/** Matches the sheet's question numbers to the questions that were detected in `sections`. */
export function findSheetQuestions(
  sections: readonly QuestionSection[],
  sheet: QuestionRange & Pick<OmrSession, 'sectionKey'>,
): SheetQuestions {
  const isOnSheet = (question: DocumentQuestion): boolean =>
    !question.isInferred && includesQuestion(sheet, question.questionNumber);
  const allQuestions = sections.flatMap((section) => section.questions);
  const printedQuestions = allQuestions.filter(isOnSheet);
  const inferredQuestions = allQuestions
    .filter((question) => question.isInferred)
    .map((question, index) => ({ ...question, questionNumber: sheet.firstQuestionNumber + index }));

  const hasRepeatedNumber = indexByNumber(printedQuestions).size < printedQuestions.length;
  if (!hasRepeatedNumber) {
    const isInferred = printedQuestions.length === 0 && inferredQuestions.length === sheet.questionCount;
    const questionsByNumber = indexByNumber(isInferred ? inferredQuestions : printedQuestions);
    return { questionsByNumber, isInferred, sectionChoices: [], needsSectionChoice: false };
  }

  const sectionChoices = sections.filter((section) => section.questions.some(isOnSheet));
  const chosenSection = sectionChoices.find((section) => getSectionKey(section) === sheet.sectionKey);
  const questions = chosenSection
    ? [...listCommonQuestions(sectionChoices, chosenSection, sheet), ...chosenSection.questions]
    : [];
  return {
    questionsByNumber: indexByNumber(questions.filter(isOnSheet)),
    isInferred: false,
    sectionChoices,
    needsSectionChoice: !chosenSection,
  };
}

export function listLocations(
  questions: Iterable<{ questionNumber: number; regions: readonly PageRegion[] }>,
): QuestionLocation[] {
  return [...questions].map(({ questionNumber, regions }) => ({ questionNumber, ...getItemAt(regions, 0) }));
}

/** Returns the session fields that record `chosenSection` as the one of `sections` that the student took. */
export function describeSectionChoice(
  sections: readonly QuestionSection[],
  chosenSection: QuestionSection,
  sheet: QuestionRange,
): Pick<OmrSession, 'sectionKey' | 'questionLocations'> {
  const sectionKey = getSectionKey(chosenSection);
  const { questionsByNumber } = findSheetQuestions(sections, { ...sheet, sectionKey });
  return { sectionKey, questionLocations: listLocations(questionsByNumber.values()) };
}
