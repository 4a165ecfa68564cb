import type { GradingKey, OmrSetup } from '../entities/omrSession';
import { isNumericQuestion, isValidAnswer, listQuestionNumbers, type SheetFormat } from './sheetFormat';

/** The editable text of one question's key. */
export interface KeyCell {
  questionNumber: number;
  answerText: string;
  pointsText: string;
}

export function formatAnswers(answers: readonly number[]): string {
  return answers.join(', ');
}

export function formatKeyAnswer(
  { answerKey, firstQuestionNumber }: Pick<OmrSetup, 'answerKey' | 'firstQuestionNumber'>,
  questionNumber: number,
): string | null {
  const answers = answerKey?.[questionNumber - firstQuestionNumber];
  return answers ? formatAnswers(answers) : null;
}

export function createKeyCells({ answerKey, questionPoints }: GradingKey, format: SheetFormat): KeyCell[] {
  return listQuestionNumbers(format).map((questionNumber, index) => ({
    questionNumber,
    answerText: answerKey?.[index]?.join(',') ?? '',
    pointsText: questionPoints?.[index]?.toString() ?? '',
  }));
}

/** Returns the accepted answers, or null when there is no valid one. For a choice question, "23" means 2 or 3. */
export function parseCellAnswers({ questionNumber, answerText }: KeyCell, format: SheetFormat): number[] | null {
  const answerPattern = isNumericQuestion(format, questionNumber) ? /[^\s,]+/g : /[^\s,]/g;
  const answers = [...new Set(answerText.normalize('NFKC').match(answerPattern)?.map(Number))];
  const isValid = answers.length > 0 && answers.every((answer) => isValidAnswer(format, questionNumber, answer));
  return isValid ? answers : null;
}

export function parseCellPoints({ pointsText }: KeyCell): number | null {
  const text = pointsText.normalize('NFKC').trim().replace(',', '.');
  return /^\d+(\.\d*)?$/.test(text) ? Number(text) : null;
}

/** Returns the numbers of the questions that lack a valid answer or, when `hasPoints`, valid points. */
export function listIncompleteNumbers(cells: readonly KeyCell[], format: SheetFormat, hasPoints: boolean): number[] {
  return cells
    .filter((cell) => !parseCellAnswers(cell, format) || (hasPoints && parseCellPoints(cell) === null))
    .map((cell) => cell.questionNumber);
}

/** Returns null while any cell is incomplete. */
export function parseKeyCells(cells: readonly KeyCell[], format: SheetFormat, hasPoints: boolean): GradingKey | null {
  const answerKey = cells.map((cell) => parseCellAnswers(cell, format));
  const questionPoints = cells.map(parseCellPoints);
  if (!answerKey.every((answers) => answers !== null)) return null;
  if (!hasPoints) return { answerKey, questionPoints: null };
  return questionPoints.every((points) => points !== null) ? { answerKey, questionPoints } : null;
}
