export type LabelStyle = 'prefixed' | 'period' | 'parenthesis' | 'bare';

/** A number at the start of a line, which may or may not start a question. */
export interface NumberLabel {
  value: number;
  /** Greater than `value` when one question takes several numbers, as in "51–52". */
  lastValue: number;
  style: LabelStyle;
}

export interface NumberRange {
  first: number;
  last: number;
}

const LABEL_PATTERNS: readonly (readonly [LabelStyle, RegExp])[] = [
  ['prefixed', /^[[【<]?\s*(?:문제?|예제|유제|Q|Question|Problem)\s*\.?\s*(\d{1,4})번?(?![\d가-힣]|\.?\s*[~∼～〜])/],
  // A stem may start with a year, as in "7.2020년", but "7.25" is a decimal.
  ['period', /^(\d{1,4})\s?[.．](?!\d{1,3}(?!\d))/],
  ['parenthesis', /^(\d{1,3})\s?\)/],
  ['bare', /^(\d{1,4})(?:–(\d{1,4}))?(?:\s|$)/],
];

const RANGE = String.raw`(?:문제?\s*)?(\d{1,4})\s*[.번]?\s*[~∼～〜\-–―]\s*(?:문제?\s*)?(\d{1,4})\s*[.번]?`;

const PASSAGE_PATTERNS = [
  new RegExp(String.raw`^(?:※\s*)?[[［【(<]\s*${RANGE}\s*[\]］】)>]`),
  new RegExp(String.raw`(?:^※|물음|답하|시오).*[[［【(<]\s*${RANGE}\s*[\]］】)>]`),
  /^[[［【(<]\s*(\d{1,4})\s*[,·]\s*(\d{1,4})\s*[\]］】)>]\s*다음/,
  /\bquestions\s+(\d{1,4})\s*(?:through|and|to|[-–~])\s*(\d{1,4})\b/i,
  /\banswers? to question\s+(\d{1,4})\s+on\b/i,
];

const MAX_PASSAGE_QUESTION_COUNT = 20;

export const MIN_CHOICE_COUNT = 4;

const CHOICE_ALPHABETS = ['①②③④⑤', '➀➁➂➃➄', '12345', 'ABCDE'];
const CIRCLED_CHOICE = /[①-⑤➀-➄]/g;
const PARENTHESIZED_CHOICE = /\(\s?[1-5A-E]\s?\)/g;

const PROMPT_PATTERNS = [
  /[?？]/,
  /(?:고르|구하|답하|쓰|[서논]술하|설명하)시오|[하여]라\./,
  /\[\s*\d(?:\.\d)?\s*점\s*\]/,
  /\b(?:Calculate|Choose|Describe|Determine|Evaluate|Explain|Find|Identify|Prove|Select|Simplify|Solve|State)\b/,
];

const TERMINATOR_PATTERNS = [
  /^제?\s*\d+\s*과목\s*[(:]/,
  /^(?:Part|Section|Chapter|Unit) [\dA-Z–-]+$/,
  /^[[【<|]?\s*(?:정답|해설)\s*(?:[\]】>|:①-⑤\d\n]|$)/,
];

export function parseNumberLabel(lineText: string): NumberLabel | null {
  const text = lineText.replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));
  for (const [style, pattern] of LABEL_PATTERNS) {
    const match = pattern.exec(text);
    const value = Number(match?.[1]);
    if (value > 0) return { value, lastValue: Number(match?.[2] ?? value), style };
  }
  return null;
}

/** Returns the questions that a passage heading such as "[4~9] 다음 글을 읽고…" names. */
export function parsePassageRange(headingText: string): NumberRange | null {
  for (const pattern of PASSAGE_PATTERNS) {
    const match = pattern.exec(headingText);
    const first = Number(match?.[1]);
    const last = Number(match?.[2] ?? first);
    if (first <= last && last - first < MAX_PASSAGE_QUESTION_COUNT) return { first, last };
  }
  return null;
}

function getChoiceNumber(marker: string): number {
  const symbol = marker.replace(/[()\s]/g, '');
  return Math.max(...CHOICE_ALPHABETS.map((alphabet) => alphabet.indexOf(symbol))) + 1;
}

/** Returns the highest choice that `lineText` marks, as ④, (4) or (D), or 0 when it marks none. */
export function parseLastChoice(lineText: string): number {
  const pattern = lineText.search(PARENTHESIZED_CHOICE) === 0 ? PARENTHESIZED_CHOICE : CIRCLED_CHOICE;
  return Math.max(0, ...(lineText.match(pattern) ?? []).map(getChoiceNumber));
}

/** Returns whether `text` asks or instructs, as the stem of a question does. */
export function containsPrompt(text: string): boolean {
  return PROMPT_PATTERNS.some((pattern) => pattern.test(text));
}

/** Returns whether `text` starts with the title of a subject, or with a printed answer that would spoil a clip. */
export function startsWithTerminator(text: string): boolean {
  return TERMINATOR_PATTERNS.some((pattern) => pattern.test(text));
}

/** Matches "7", "- 7 -", "[7]", "7 / 20", "7쪽" and "Page 7 of 20". */
export function isPageNumber(text: string): boolean {
  return /^[-–—[(\s]*(?:page\s*)?\d{1,4}\s*(?:(?:\/|of)\s*\d{1,4})?\s*쪽?[-–—\])\s]*$/i.test(text);
}
