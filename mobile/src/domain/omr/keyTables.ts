import { getItemAt, splitIntoBatches } from '../collections';
import type { KeyToken } from './keyTokens';
import { type KeyEntry, type KeyVariant, listKeyVariants } from './keyVariants';
import { includesQuestion, isNumericQuestion, isValidAnswer, listChoices, type SheetFormat } from './sheetFormat';

export type KeyColumn = 'number' | 'answer' | 'points';

export interface KeyTable extends KeyVariant {
  columns: readonly KeyColumn[];
}

type TokenRow = readonly KeyToken[];

const COLUMN_ORDERS: readonly (readonly KeyColumn[])[] = [
  ['number', 'answer'],
  ['number', 'answer', 'points'],
  ['number', 'points', 'answer'],
  ['answer', 'number', 'points'],
  ['answer', 'points', 'number'],
  ['points', 'number', 'answer'],
  ['points', 'answer', 'number'],
];

const COLUMN_TOKEN_KINDS: Record<KeyColumn, readonly KeyToken['kind'][]> = {
  number: ['plain', 'label', 'ordinal'],
  answer: ['plain', 'circled', 'ordinal', 'voided'],
  points: ['plain', 'points'],
};

const MAX_QUESTION_POINTS = 25;
/** Fewer rows of bare digits than this are more probably the start of a list of answers. */
const MIN_PLAIN_ROW_COUNT = 3;

function fitsColumn(token: KeyToken | undefined, column: KeyColumn): boolean {
  if (!token || !COLUMN_TOKEN_KINDS[column].includes(token.kind)) return false;
  return column === 'answer' || token.values.length === 1;
}

function readEntry(row: TokenRow, columns: readonly KeyColumn[], format: SheetFormat): KeyEntry | null {
  if (!columns.every((column, index) => fitsColumn(row[index], column))) return null;
  const getToken = (column: KeyColumn): KeyToken => getItemAt(row, columns.indexOf(column));
  const questionNumber = Number(getToken('number').values[0]);
  const points = columns.includes('points') ? Number(getToken('points').values[0]) : null;
  const { kind, values } = getToken('answer');
  const answers = kind === 'voided' ? listChoices(format.choiceCount) : values.map(Number);

  if (!Number.isInteger(questionNumber) || (points ?? 0) > MAX_QUESTION_POINTS) return null;
  if (isNumericQuestion(format, questionNumber) && kind !== 'plain') return null;
  const hasValidAnswers = answers.every((answer) => isValidAnswer(format, questionNumber, answer));
  return hasValidAnswers || !includesQuestion(format, questionNumber) ? { questionNumber, answers, points } : null;
}

/** Tokens of one kind are a table only when their question numbers count without a gap or a repetition. */
function areNumbersConsecutive(entries: readonly KeyEntry[], format: SheetFormat): boolean {
  const numbers = entries.map((entry) => entry.questionNumber).sort((first, second) => first - second);
  const hasEnoughRows = numbers.length >= Math.min(MIN_PLAIN_ROW_COUNT, format.questionCount);
  return hasEnoughRows && numbers.every((questionNumber, index) => questionNumber - index === numbers[0]);
}

function readTables(rows: readonly TokenRow[], columns: readonly KeyColumn[], format: SheetFormat): KeyTable[] {
  const entries = rows.map((row) => readEntry(row, columns, format));
  if (entries.length === 0 || !entries.every((entry) => entry !== null)) return [];
  const hasOneTokenKind = new Set(rows.flat().map((token) => token.kind)).size === 1;
  if (hasOneTokenKind && (columns[0] !== 'number' || !areNumbersConsecutive(entries, format))) return [];
  return listKeyVariants(entries).map((variant) => ({ ...variant, columns }));
}

/** Returns the rows of a table that has a line of numbers above a line of answers; none unless the lines align. */
function transposeLines(lines: readonly TokenRow[], columnCount: number): TokenRow[] {
  const blocks = splitIntoBatches(lines, columnCount);
  const isAligned = blocks.every(
    (block) => block.length === columnCount && block.every((line) => line.length === block[0]?.length),
  );
  if (!isAligned) return [];
  return blocks.flatMap((block) => getItemAt(block, 0).map((_, index) => block.map((line) => getItemAt(line, index))));
}

/** Reads a table with one question on each line, and more columns than number, answer and points. */
function readWideTable(lines: readonly TokenRow[], format: SheetFormat): KeyTable[] {
  const rows = lines.filter((line) => includesQuestion(format, Number(line[0]?.values[0])));
  const isWide = rows.every((row) => row.length > 3 && row.length === rows[0]?.length);
  return isWide && rows.length === format.questionCount ? readTables(rows, ['number', 'answer'], format) : [];
}

/** Returns every way in which the non-empty `lines` form a valid table of numbered answers. */
export function listKeyTables(lines: readonly TokenRow[], format: SheetFormat): KeyTable[] {
  const tokens = lines.flat();
  const tables = COLUMN_ORDERS.flatMap((columns) => [
    readTables(splitIntoBatches(tokens, columns.length), columns, format),
    readTables(transposeLines(lines, columns.length), columns, format),
  ]);
  return [...tables, readWideTable(lines, format)].flat();
}
