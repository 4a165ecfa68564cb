import { getItemAt, groupByKey, splitIntoBatches } from '../collections';

export interface KeyEntry {
  questionNumber: number;
  answers: number[];
  points: number | null;
}

/** One exam's answers, out of a text that can hold those of several forms and electives. */
export interface KeyVariant {
  entries: KeyEntry[];
  /** The 1-based position of the table among the text's tables, or null when there is one. */
  tablePosition: number | null;
  /** The 1-based position of the elective in its table, or null when there is none. */
  electivePosition: number | null;
}

/** A single repeated number is more probably a typing error than an elective. */
const MIN_ELECTIVE_QUESTION_COUNT = 2;

/** Splits a text that prints the same question numbers again for each form, such as the odd and the even one. */
function splitTables(entries: KeyEntry[]): KeyEntry[][] {
  const numbers = entries.map((entry) => entry.questionNumber);
  const tableLength = numbers.indexOf(getItemAt(numbers, 0), 1);
  const isPeriodic =
    tableLength > 1 &&
    numbers.length % tableLength === 0 &&
    numbers.every((questionNumber, index) => questionNumber === numbers[index % tableLength]);
  return isPeriodic ? splitIntoBatches(entries, tableLength) : [entries];
}

/** Returns the common entries with those of each elective; nothing unless the repeated numbers are the last ones. */
function splitElectives(entries: KeyEntry[]): KeyEntry[][] {
  const sortedEntries = [...entries].sort((first, second) => first.questionNumber - second.questionNumber);
  const groups = [...groupByKey(sortedEntries, (entry) => entry.questionNumber).values()];
  const commonCount = groups.findIndex((group) => group.length > 1);
  if (commonCount < 0) return [entries];

  const electiveGroups = groups.slice(commonCount);
  const electiveCount = getItemAt(electiveGroups, 0).length;
  const isRegular = electiveGroups.every((group) => group.length === electiveCount);
  if (!isRegular || electiveGroups.length < MIN_ELECTIVE_QUESTION_COUNT) return [];
  return Array.from({ length: electiveCount }, (_, electiveIndex) =>
    groups.map((group, groupIndex) => getItemAt(group, groupIndex < commonCount ? 0 : electiveIndex)),
  );
}

/** Returns each set of the non-empty `entries` in which every question number occurs once. */
export function listKeyVariants(entries: KeyEntry[]): KeyVariant[] {
  return splitTables(entries).flatMap((tableEntries, tableIndex, tables) =>
    splitElectives(tableEntries).map((variantEntries, electiveIndex, electives) => ({
      entries: variantEntries,
      tablePosition: tables.length > 1 ? tableIndex + 1 : null,
      electivePosition: electives.length > 1 ? electiveIndex + 1 : null,
    })),
  );
}
