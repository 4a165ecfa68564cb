import { NUMERIC_DIGIT_COUNT, type OmrSetup } from '../entities/omrSession';

export type QuestionRange = Pick<OmrSetup, 'questionCount' | 'firstQuestionNumber'>;
export type SheetFormat = QuestionRange & Pick<OmrSetup, 'choiceCount' | 'numericQuestionNumbers'>;

export function listQuestionNumbers({ questionCount, firstQuestionNumber }: QuestionRange): number[] {
  return Array.from({ length: questionCount }, (_, index) => firstQuestionNumber + index);
}

export function getLastQuestionNumber({ questionCount, firstQuestionNumber }: QuestionRange): number {
  return firstQuestionNumber + questionCount - 1;
}

export function includesQuestion(range: QuestionRange, questionNumber: number): boolean {
  return questionNumber >= range.firstQuestionNumber && questionNumber <= getLastQuestionNumber(range);
}

export function listChoices(choiceCount: number): number[] {
  return Array.from({ length: choiceCount }, (_, index) => index + 1);
}

export function isNumericQuestion(format: SheetFormat, questionNumber: number): boolean {
  return format.numericQuestionNumbers.includes(questionNumber);
}

/** Returns whether the sheet has bubbles for `answer` at `questionNumber`. */
export function isValidAnswer(format: SheetFormat, questionNumber: number, answer: number): boolean {
  if (!Number.isInteger(answer)) return false;
  return isNumericQuestion(format, questionNumber)
    ? answer >= 0 && answer < 10 ** NUMERIC_DIGIT_COUNT
    : answer >= 1 && answer <= format.choiceCount;
}
