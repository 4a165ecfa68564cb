import { type KeyTable, listKeyTables } from './keyTables';
import { hasUnknownAnswer, type KeyToken, mergeJoinedTokens, splitKeyLines, tokenizeLine } from './keyTokens';
import type { KeyEntry } from './keyVariants';
import { isNumericQuestion, isValidAnswer, listChoices, listQuestionNumbers, type SheetFormat } from './sheetFormat';

export const MAX_KEY_TEXT_LENGTH = 20_000;

/** One valid interpretation of the text. */
export interface KeyCandidate extends Omit<KeyTable, 'entries'> {
  /** For each question on the sheet; empty where the text has no answer. */
  acceptedAnswers: number[][];
  questionPoints: number[] | null;
  /** The number of answers in the text, including those for questions that the sheet lacks. */
  answerCount: number;
}

export type KeyError =
  | { code: 'noAnswers' | 'irregularTable' | 'unknownAnswer' }
  | { code: 'invalidAnswer' | 'unseparatedNumber'; questionNumber: number; answer: string };

export interface ParsedKey {
  /** More than one when the text is ambiguous, and none when there is an `error`. */
  candidates: KeyCandidate[];
  error: KeyError | null;
  /** Titles and footnotes that contain a number, and so might correct the table. */
  skippedLines: string[];
}

/** Reads answers that are listed in order without question numbers. */
function readAnswerList(tokens: readonly KeyToken[], format: SheetFormat): KeyTable | KeyError {
  const hasCircledAnswers = tokens.some((token) => token.kind === 'circled');
  const hasOnlyOrdinals = tokens.every((token) => token.kind === 'ordinal');
  const entries: KeyEntry[] = [];
  const getNextNumber = (): number => format.firstQuestionNumber + entries.length;

  for (const { kind, values } of tokens) {
    const isNumeric = isNumericQuestion(format, getNextNumber());
    const isStrayNumber = kind === 'plain' && hasCircledAnswers && !isNumeric;
    const isQuestionNumber = kind === 'label' || (kind === 'ordinal' && !hasOnlyOrdinals);
    if (isQuestionNumber || kind === 'points' || isStrayNumber) return { code: 'irregularTable' };
    if (isNumeric && kind !== 'plain') return { code: 'irregularTable' };
    if (kind === 'voided') {
      entries.push({ questionNumber: getNextNumber(), answers: listChoices(format.choiceCount), points: null });
    }
    for (const answer of isNumeric ? values : values.join('')) {
      const questionNumber = getNextNumber();
      if (!isNumeric && isNumericQuestion(format, questionNumber)) {
        return { code: 'unseparatedNumber', questionNumber, answer };
      }
      if (!isValidAnswer(format, questionNumber, Number(answer))) {
        return { code: 'invalidAnswer', questionNumber, answer };
      }
      entries.push({ questionNumber, answers: [Number(answer)], points: null });
    }
  }
  if (entries.length === 0) return { code: 'noAnswers' };
  return { columns: ['answer'], entries, tablePosition: null, electivePosition: null };
}

function createCandidate({ entries, ...layout }: KeyTable, format: SheetFormat): KeyCandidate {
  const entriesByNumber = new Map(entries.map((entry) => [entry.questionNumber, entry]));
  const sheetEntries = listQuestionNumbers(format).map((questionNumber) => entriesByNumber.get(questionNumber));
  const points = sheetEntries.map((entry) => entry?.points ?? null);
  return {
    ...layout,
    acceptedAnswers: sheetEntries.map((entry) => entry?.answers ?? []),
    questionPoints: points.every((value) => value !== null) ? points : null,
    answerCount: entries.length,
  };
}

/** Returns false when the table's header names the answer and points columns in the opposite order. */
function matchesHeader({ columns }: KeyCandidate, text: string): boolean {
  if (!columns.includes('points')) return true;
  const secondHeading = /(?:번호|문항|number|question)[\s,|]+(?:(정답|answer)|배점|points)/i.exec(text);
  return !secondHeading || columns[1] === (secondHeading[1] ? 'answer' : 'points');
}

export function isExactMatch({ acceptedAnswers, answerCount }: KeyCandidate): boolean {
  return answerCount === acceptedAnswers.length && acceptedAnswers.every((answers) => answers.length > 0);
}

/** Returns the items that satisfy `predicate`, or all of them when none does. */
function preferItems<Item>(items: Item[], predicate: (item: Item) => boolean): Item[] {
  return items.some(predicate) ? items.filter(predicate) : items;
}

/** Reads a typed or pasted answer key. It tries every known layout, and keeps all that fit the sheet equally well. */
export function parseAnswerKey(text: string, format: SheetFormat): ParsedKey {
  const { dataLines, skippedLines } = splitKeyLines(text);
  const tokenizeLines = (readsDecimals: boolean): KeyToken[][] =>
    dataLines.map((line) => tokenizeLine(line, readsDecimals)).filter((tokens) => tokens.length > 0);

  const tables = [tokenizeLines(false), tokenizeLines(true)]
    .flatMap((lines) => [lines, lines.map(mergeJoinedTokens)])
    .flatMap((lines) => listKeyTables(lines, format));
  const answerList: KeyTable | KeyError = dataLines.some(hasUnknownAnswer)
    ? { code: 'unknownAnswer' }
    : readAnswerList(tokenizeLines(false).flat(), format);
  if ('entries' in answerList) tables.unshift(answerList);
  else if (tables.length === 0) return { candidates: [], error: answerList, skippedLines };

  const candidates = tables.map((table) => createCandidate(table, format));
  const distinctCandidates = [...new Map(candidates.map((item) => [JSON.stringify(item), item])).values()];
  const bestCandidates = preferItems(distinctCandidates, isExactMatch);
  return { candidates: preferItems(bestCandidates, (item) => matchesHeader(item, text)), error: null, skippedLines };
}
