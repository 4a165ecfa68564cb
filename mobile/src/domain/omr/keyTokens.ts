/**
 * `label` is a question number ("3."), `ordinal` is a question number or a choice ("3번"), and `voided` stands for a
 * question that accepts every choice.
 */
export interface KeyToken {
  kind: 'plain' | 'circled' | 'label' | 'ordinal' | 'points' | 'voided';
  /** More than one after `mergeJoinedTokens`. */
  values: string[];
  /** Whether a comma, slash or "or" links this token to the previous one. */
  isJoined: boolean;
}

const CIRCLED_DIGITS = '①②③④⑤';

/** Five styles of circled 1 to 5. Unicode normalisation would make them plain digits, or leave them unrecognised. */
const CIRCLED_VARIANTS = `${CIRCLED_DIGITS}➀➁➂➃➄❶❷❸❹❺➊➋➌➍➎⓵⓶⓷⓸⓹`;
/** Years, exam rounds and part names, such as "2024학년도", "제61회", "'24" and "B-1". */
const TITLE_NUMBER_PATTERN = /\d+(?:회|학년도|학년|년|월|교시|급|차)|['’]\d\d\b|\b[A-Z]-\d\b/g;
const NUMBER_RANGE_SOURCE = String.raw`(\d+)번? *[~∼–-] *(\d+)[ \t:.)\]번]+`;
const ANSWER_RUN_SOURCE = String.raw`([\d①-⑤](?:[ \t,]*[\d①-⑤])*)`;
/** What follows a number that starts the next range or label, and so is not an answer. */
const NUMBER_SUFFIX_SOURCE = String.raw`번? *[~∼–-] *\d|[.:)번] *[\d①-⑤]+(?![\d~∼–-])`;
const ANSWER_BLOCK_PATTERN = new RegExp(
  String.raw`${NUMBER_RANGE_SOURCE}${ANSWER_RUN_SOURCE}(?!\d|${NUMBER_SUFFIX_SOURCE})\.?`,
  'g',
);
const TABLE_WORD_PATTERN =
  /문항|번호|정답|배점|없음|모두|전항|또는|[번점답]|\b(?:questions?|answers?|points?|pts?|no|or|all|q)\b/gi;
const JOINER_PATTERN = /^ *(?:[,/·]|or|또는) *$/;
/** Lines that share their words this many times are table rows, however many words they have. */
const MIN_REPEATED_LINE_COUNT = 3;

function normalizeCharacter(character: string): string {
  const variantIndex = CIRCLED_VARIANTS.indexOf(character);
  return variantIndex < 0 ? character.normalize('NFKC') : CIRCLED_DIGITS.charAt(variantIndex % CIRCLED_DIGITS.length);
}

/** Rewrites "6~8 214" and "6~8 2, 1, 4" as "6: 2 7: 1 8: 4". */
function expandAnswerBlock(block: string, firstNumber: string, lastNumber: string, answerText: string): string {
  const questionCount = Number(lastNumber) - Number(firstNumber) + 1;
  const separatedAnswers = answerText.split(/[\s,]+/);
  const answers = separatedAnswers.length === questionCount ? separatedAnswers : [...separatedAnswers.join('')];
  if (questionCount < 2 || answers.length !== questionCount) return block;
  return answers.map((answer, index) => `${Number(firstNumber) + index}: ${answer}`).join(' ');
}

function extractLetters(line: string): string {
  return line.replace(TABLE_WORD_PATTERN, '').replace(/[^A-Za-z가-힣]/g, '');
}

function countDigits(line: string): number {
  return line.replace(/[^\d①-⑤]/g, '').length;
}

/** Returns whether a letter or question mark follows the line's first digit, where it may stand for an answer. */
export function hasUnknownAnswer(line: string): boolean {
  const answerText = line.replace(/^[^\d①-⑤]*/, '');
  return answerText.includes('?') || extractLetters(answerText) !== '';
}

/** Separates the lines that hold answers from titles and footnotes. `skippedLines` are those that contain a number. */
export function splitKeyLines(text: string): { dataLines: string[]; skippedLines: string[] } {
  const lines = [...text.normalize('NFC').trimEnd().replace(/\.$/, '')]
    .map(normalizeCharacter)
    .join('')
    .split(/[\r\n]+|(?=※)/);
  const lineCounts = new Map<string, number>();
  for (const letters of lines.map(extractLetters)) lineCounts.set(letters, (lineCounts.get(letters) ?? 0) + 1);

  const dataLines: string[] = [];
  const skippedLines: string[] = [];
  for (const line of lines) {
    const content = line.replace(TITLE_NUMBER_PATTERN, ' ').replace(/\((\d+)\)/g, ' $1 ');
    const letters = extractLetters(line);
    const isRepeated = (lineCounts.get(letters) ?? 0) >= MIN_REPEATED_LINE_COUNT;
    const isProse = letters.length > countDigits(content) && !isRepeated;
    if (!isProse) dataLines.push(content.replace(ANSWER_BLOCK_PATTERN, expandAnswerBlock));
    else if (countDigits(content) > 0) skippedLines.push(line.trim());
  }
  return { dataLines, skippedLines };
}

/** With `readsDecimals`, "2.5" is one number. Without it, it is question 2 and answer 5. */
export function tokenizeLine(line: string, readsDecimals: boolean): KeyToken[] {
  const numberPattern = readsDecimals ? String.raw`\d+(?:\.\d+)?` : String.raw`\d+`;
  const tokenPattern = String.raw`([①-⑤])|(${numberPattern}) ?(?:([.):=번])|(점|points?|pts?))?|없음|모두|전항|\ball\b`;
  let previousEnd = 0;
  return [...line.matchAll(new RegExp(tokenPattern, 'gi'))].map((match): KeyToken => {
    const [tokenText, circledDigit, digits, labelSuffix, pointsSuffix] = match;
    const isJoined = JOINER_PATTERN.test(line.slice(previousEnd, match.index));
    previousEnd = match.index + tokenText.length;
    if (circledDigit) return { kind: 'circled', values: [circledDigit.normalize('NFKC')], isJoined };
    if (!digits) return { kind: 'voided', values: [], isJoined };
    if (labelSuffix) return { kind: labelSuffix === '번' ? 'ordinal' : 'label', values: [digits], isJoined };
    return { kind: pointsSuffix ? 'points' : 'plain', values: [digits], isJoined };
  });
}

/** Makes one token of alternatives such as "②, ③". */
export function mergeJoinedTokens(tokens: readonly KeyToken[]): KeyToken[] {
  const mergedTokens: KeyToken[] = [];
  for (const token of tokens) {
    const previousToken = mergedTokens.at(-1);
    if (token.isJoined && previousToken?.kind === token.kind) previousToken.values.push(...token.values);
    else mergedTokens.push({ ...token, values: [...token.values] });
  }
  return mergedTokens;
}
