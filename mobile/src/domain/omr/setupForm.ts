import { type GradingKey, MAX_QUESTION_COUNT, type OmrSetup } from '../entities/omrSession';
import type { Page } from '../entities/page';
import { parsePageSelection } from '../export/pageSelection';
import { normalizeName } from '../library/itemNames';
import { parsePageNumber } from '../pageNumbers';
import type { ExamPreset } from './examPresets';
import { formatNumberList } from './numberLists';
import {
  getLastQuestionNumber,
  isValidAnswer,
  listQuestionNumbers,
  type QuestionRange,
  type SheetFormat,
} from './sheetFormat';
import { createPageRanges, selectSheetPages } from './sheetPages';

export const MAX_DURATION_MINUTES = 600;
export const MAX_FIRST_QUESTION_NUMBER = 9999;

export interface FormKey extends GradingKey, Pick<OmrSetup, 'firstQuestionNumber'> {
  /** The pages that an inherited key belongs to. Null for a key that the student has just entered or checked. */
  pagesText: string | null;
}

export interface SetupForm {
  title: string;
  pagesText: string;
  questionCountText: string;
  firstNumberText: string;
  numericNumbersText: string;
  choiceCount: number;
  isTimed: boolean;
  minutesText: string;
  key: FormKey;
}

export type SetupField = 'pages' | 'questionCount' | 'firstNumber' | 'numericNumbers' | 'minutes' | 'key';

/** The values that a form starts from, and all pages of their document. */
export interface SetupDefaults {
  setup: OmrSetup;
  pages: readonly Page[];
}

interface ParsedSetupForm {
  invalidFields: SetupField[];
  format: SheetFormat | null;
  /** Null while any field is invalid. Its title is empty when the student left it so. */
  setup: OmrSetup | null;
}

export function createSetupForm({ setup, pages }: SetupDefaults): SetupForm {
  const { answerKey, questionPoints, firstQuestionNumber, durationSec } = setup;
  const sheetPages = selectSheetPages(pages, setup.pageRanges);
  const pagesText =
    sheetPages.length === pages.length ? '' : formatNumberList(sheetPages.map((page) => page.index + 1));
  return {
    title: setup.title,
    pagesText,
    questionCountText: String(setup.questionCount),
    firstNumberText: String(firstQuestionNumber),
    numericNumbersText: formatNumberList(setup.numericQuestionNumbers),
    choiceCount: setup.choiceCount,
    isTimed: durationSec !== null,
    minutesText: durationSec === null ? '' : String(durationSec / 60),
    key: { answerKey, questionPoints, firstQuestionNumber, pagesText },
  };
}

export function getPresetFields(preset: ExamPreset): Partial<SetupForm> {
  return {
    questionCountText: String(preset.questionCount),
    firstNumberText: '1',
    numericNumbersText: formatNumberList(preset.numericQuestionNumbers),
    choiceCount: 5,
    isTimed: true,
    minutesText: String(preset.durationMinutes),
  };
}

export function matchesPreset(form: SetupForm, preset: ExamPreset): boolean {
  return Object.entries(getPresetFields(preset)).every(([field, value]) => form[field as keyof SetupForm] === value);
}

function parsePositiveInteger(text: string, maximum: number): number | null {
  const index = parsePageNumber(text, maximum);
  return index === null ? null : index + 1;
}

function parseNumericNumbers(text: string, range: QuestionRange): number[] | null {
  if (text.trim() === '') return [];
  const indexes = parsePageSelection(text, getLastQuestionNumber(range));
  const questionNumbers = listQuestionNumbers(range).filter((questionNumber) => indexes?.has(questionNumber - 1));
  return questionNumbers.length === indexes?.size ? questionNumbers : null;
}

function parsePageRanges(text: string, pages: readonly Page[]): OmrSetup['pageRanges'] | null {
  if (text.trim() === '') return [];
  const indexes = parsePageSelection(text, pages.length);
  return indexes && createPageRanges(pages.filter((page) => indexes.has(page.index)));
}

/** Returns the key that the editor starts from. Answers to other question numbers are not carried over. */
export function getEditableKey(key: FormKey, { firstQuestionNumber, questionCount }: QuestionRange): GradingKey {
  const offset = firstQuestionNumber - key.firstQuestionNumber;
  const { answerKey, questionPoints } = key;
  return {
    answerKey: answerKey && Array.from({ length: questionCount }, (_, index) => answerKey[index + offset] ?? []),
    questionPoints: offset >= 0 ? (questionPoints?.slice(offset) ?? null) : null,
  };
}

/** A key that was made for other questions or pages would grade another chapter without any sign of it. */
function isKeyApplicable({ key, pagesText }: SetupForm, format: SheetFormat): boolean {
  const { answerKey, firstQuestionNumber } = key;
  if (!answerKey) return true;
  if (key.pagesText !== null && key.pagesText !== pagesText) return false;
  if (answerKey.length !== format.questionCount || firstQuestionNumber !== format.firstQuestionNumber) return false;
  return answerKey.every((answers, index) =>
    answers.every((answer) => isValidAnswer(format, firstQuestionNumber + index, answer)),
  );
}

export function parseSetupForm(form: SetupForm, defaults: SetupDefaults): ParsedSetupForm {
  const questionCount = parsePositiveInteger(form.questionCountText, MAX_QUESTION_COUNT);
  const firstQuestionNumber = parsePositiveInteger(form.firstNumberText, MAX_FIRST_QUESTION_NUMBER);
  const range = questionCount && firstQuestionNumber ? { questionCount, firstQuestionNumber } : null;
  const numericQuestionNumbers = range ? parseNumericNumbers(form.numericNumbersText, range) : [];
  const format = range && numericQuestionNumbers && { ...range, numericQuestionNumbers, choiceCount: form.choiceCount };
  const pageRanges = parsePageRanges(form.pagesText, defaults.pages);
  const minutes = form.isTimed ? parsePositiveInteger(form.minutesText, MAX_DURATION_MINUTES) : null;

  const invalidFields: SetupField[] = [];
  if (!pageRanges) invalidFields.push('pages');
  if (!questionCount) invalidFields.push('questionCount');
  if (!firstQuestionNumber) invalidFields.push('firstNumber');
  if (!numericQuestionNumbers) invalidFields.push('numericNumbers');
  if (form.isTimed && !minutes) invalidFields.push('minutes');
  if (format && !isKeyApplicable(form, format)) invalidFields.push('key');
  if (!format || !pageRanges || invalidFields.length > 0) return { invalidFields, format, setup: null };

  const setup: OmrSetup = {
    ...defaults.setup,
    ...format,
    title: normalizeName(form.title),
    pageRanges,
    durationSec: minutes && minutes * 60,
    answerKey: form.key.answerKey,
    questionPoints: form.key.questionPoints,
  };
  return { invalidFields, format, setup };
}
