import { DAILY_VALUE, QUANTITY } from './quantities';

/** `startIndex` is that of the opening bracket; `endIndex` is one past the closing one. */
interface BracketSpan {
  startIndex: number;
  endIndex: number;
}

/** An amount cell: a quantity after a tab or before a %DV. No bracket stays open across it. */
export const AMOUNT_CELL = `\\t${QUANTITY}|${QUANTITY}\\s${DAILY_VALUE}(?![*†‡]? *(?:[)\\],;]|as\\b|from\\b))`;
/** Any bracket, or an amount cell. */
const BRACKET_OR_AMOUNT_CELL = new RegExp(`[()[\\]{}]|${AMOUNT_CELL}`, 'gi');
/** A character of which every amount cell has one. */
const CELL_CHARACTER = /[\t%*†‡]/;
const EVERY_BRACKET = /[()[\]{}]/g;
/** Any opening bracket. */
const OPENING_BRACKET = /[([{]/;
/** Any closing bracket. */
export const CLOSING_BRACKET = /[)\]}]/;

/** The brackets of `text` and the amount cells between them, whose large pattern most text does not need. */
function listTokens(text: string): RegExpExecArray[] {
  if (!CLOSING_BRACKET.test(text)) {
    return [];
  }
  const brackets = [...text.matchAll(EVERY_BRACKET)];
  return CELL_CHARACTER.test(
    text.slice(brackets[0]?.index, brackets.at(-1)?.index),
  )
    ? [...text.matchAll(BRACKET_OR_AMOUNT_CELL)]
    : brackets;
}

/** The outermost bracket pairs in order. Real labels have unpaired brackets, which are skipped. */
function listBracketSpans(text: string): BracketSpan[] {
  const spans: BracketSpan[] = [];
  let openIndexes: number[] = [];
  for (const { 0: token, index } of listTokens(text)) {
    if (OPENING_BRACKET.test(token)) {
      openIndexes.push(index);
      continue;
    }
    const startIndex = openIndexes.pop();
    if (startIndex === undefined || !CLOSING_BRACKET.test(token)) {
      openIndexes = [];
      continue;
    }
    while ((spans.at(-1)?.startIndex ?? -1) > startIndex) {
      spans.pop();
    }
    spans.push({ startIndex, endIndex: index + 1 });
  }
  return spans;
}

/** Replaces each outermost pair, brackets included, by `getReplacement(content)`. */
export function replaceBrackets(
  text: string,
  getReplacement: (content: string) => string,
): string {
  let result = '';
  let offset = 0;
  for (const { startIndex, endIndex } of listBracketSpans(text)) {
    result += text.slice(offset, startIndex);
    result += getReplacement(text.slice(startIndex + 1, endIndex - 1));
    offset = endIndex;
  }
  return result + text.slice(offset);
}

/** Overwrites bracket pairs with underscores, so that a match index also applies to `text`. */
export function maskBrackets(text: string): string {
  return replaceBrackets(text, content => '_'.repeat(content.length + 2));
}

export function hasUnclosedBracket(text: string): boolean {
  return OPENING_BRACKET.test(maskBrackets(text));
}

export function listBracketContents(text: string): string[] {
  return listBracketSpans(text).map(({ startIndex, endIndex }) =>
    text.slice(startIndex + 1, endIndex - 1),
  );
}
