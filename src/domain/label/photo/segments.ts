import { sortBy } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';
import { hasUnclosedBracket, maskBrackets } from '../text/brackets';
import {
  hasContent,
  hasDailyValueCell,
  splitAfterCells,
} from '../text/fragments';
import {
  EVERY_QUANTITY,
  PERCENTAGE,
  removeQuantities,
} from '../text/quantities';
import { correctDigits, correctText } from './correctText';
import type { TextBox } from './geometry';

/** A run of words without a wide gap: a name, cells, or a name with its cells. */
export interface Segment extends Omit<TextBox, 'centerY'> {
  /** The vertical centers of the first and last word, which differ where a curve remains. */
  startY: number;
  endY: number;
  nameText: string;
  cellText: string;
  /** True when the number or its unit was misread, or a character of the number may be missing. */
  hasDoubtfulDigits: boolean;
}

/** Gaps and offsets, in text heights. */
const MIN_COLUMN_GAP = 1.3;
const MIN_PANEL_GAP = 0.4;
const MAX_WORD_GAP = 0.8;
const MAX_UNIT_GAP = 4;
const MAX_LETTER_GAP = 0.2;
const MIN_CHARACTER_OVERLAP = 0.2;
const MAX_LINE_OFFSET = 0.5;

/** A word that ends a row: a percentage or a footnote mark. */
const ROW_END = new RegExp(`^_*(?:${PERCENTAGE}[*†‡]*|[*†‡]+)_*$`);
/** A piece of the table's rule that was read as a word. */
const RULE = /^[_—~=-]+$/;
const ROW_START = /^(?!DV|NRV|RI\b)[A-Z|]/;
/** A unit, which some panels print in a column of its own. */
const UNIT_WORD = /^(?:m[ceo]?g|g|IU)$/;
/** The last character of `mg`, `IU`, `DFE` or a bracketed second amount. */
const AMOUNT_END = /[gUE)]$/;
/** Cells without a unit: percentages, or a number whose unit or sign was not read. */
const UNITLESS_CELLS = new RegExp(
  `^(?:(?:${PERCENTAGE}[^\\w<%]*)+|\\d[\\d.,]{0,6}(?: ${PERCENTAGE})?)$`,
);

/** True where a row of the left panel ends and one of the right panel starts. */
function isPanelBoundary(run: readonly TextBox[], word: TextBox): boolean {
  if (!ROW_START.test(word.text)) {
    return false;
  }
  const words = run.filter(({ text }) => !RULE.test(text));
  const [previous, beforePrevious] = [words.at(-1), words.at(-2)];
  const hasGap =
    word.left - (previous?.right ?? 0) > MIN_PANEL_GAP * word.height;
  return (
    ROW_END.test(previous?.text ?? '') &&
    (beforePrevious ? AMOUNT_END.test(beforePrevious.text) : hasGap)
  );
}

/** Tesseract can return the end of a word again, in a box that overlaps the word's. */
function isRepeatedWord(previous: TextBox | undefined, word: TextBox): boolean {
  return (
    previous !== undefined &&
    word.left < previous.right &&
    previous.text.endsWith(word.text)
  );
}

function splitAtGaps(words: readonly TextBox[]): TextBox[][] {
  const runs: TextBox[][] = [];
  for (const word of words) {
    const run = runs.at(-1);
    const gap = word.left - (run?.at(-1)?.right ?? -Infinity);
    if (run && isRepeatedWord(run.at(-1), word)) {
      continue;
    }
    if (
      run &&
      gap < MIN_COLUMN_GAP * word.height &&
      !isPanelBoundary(run, word)
    ) {
      run.push(word);
    } else {
      runs.push([word]);
    }
  }
  return runs;
}

function isNextWord(previous: TextBox | undefined, word: TextBox): boolean {
  if (
    !previous ||
    Math.abs(word.centerY - previous.centerY) >= MAX_LINE_OFFSET * word.height
  ) {
    return false;
  }
  const gap = (word.left - previous.right) / word.height;
  const isUnit = UNIT_WORD.test(word.text) && /^[\d.,]+$/.test(previous.text);
  return gap > -MAX_WORD_GAP && gap < (isUnit ? MAX_UNIT_GAP : MAX_WORD_GAP);
}

/** Pieces that overlap can both contain the character at the cut: `Zi` and `inc`, or `60` and `o`. */
function joinWordPieces(start: TextBox, end: TextBox): TextBox {
  const [lastCharacter, firstCharacter] = [
    start.text.slice(-1),
    end.text.charAt(0),
  ].map(character => character.toLowerCase().replace('o', '0'));
  const isRepeated =
    start.right - end.left > MIN_CHARACTER_OVERLAP * end.height &&
    lastCharacter === firstCharacter;
  return {
    ...end,
    text: start.text + end.text.slice(isRepeated ? 1 : 0),
    left: start.left,
  };
}

/** Tesseract cuts a curved line into pieces, even inside a word. */
function joinAdjacentRuns(runs: readonly TextBox[][]): TextBox[][] {
  const joinedRuns: TextBox[][] = [];
  for (const run of sortBy(runs, [([first]) => first?.left])) {
    const [first, ...otherWords] = run;
    const previousRun =
      first &&
      joinedRuns.find(
        other =>
          isNextWord(other[other.length - 1], first) &&
          !isPanelBoundary(other, first),
      );
    const previous = previousRun?.at(-1);
    if (!first || !previousRun || !previous) {
      joinedRuns.push([...run]);
    } else if (first.left - previous.right < MAX_LETTER_GAP * first.height) {
      previousRun.splice(-1, 1, joinWordPieces(previous, first), ...otherWords);
    } else {
      previousRun.push(...run);
    }
  }
  return joinedRuns;
}

/** True for an amount followed only by numbers and short misread words: `900 mcg RAF`. */
function isAmountWithNoise(text: string): boolean {
  return (
    text.search(EVERY_QUANTITY) === 0 &&
    !/[a-z]{4}/i.test(removeQuantities(text))
  );
}

/** The cells that end `text`. An amount inside a wrapped bracket belongs to the name unless a %DV follows it. */
function findTrailingCells(text: string): string {
  if (!/\d/.test(text)) {
    return '';
  }
  if (UNITLESS_CELLS.test(text) || isAmountWithNoise(text)) {
    return text;
  }
  const fragment = splitAfterCells({
    text,
    indentWidth: 0,
    startsParagraph: true,
  }).at(-1);
  const isInsideBracket =
    hasUnclosedBracket(text) || maskBrackets(text).endsWith(')');
  return fragment && (hasDailyValueCell(fragment) || !isInsideBracket)
    ? fragment.cellText
    : '';
}

function createSegment(words: readonly TextBox[]): Segment {
  const recognizedText = correctText(words.map(word => word.text).join(' '));
  const text = correctDigits(recognizedText);
  const cellText = findTrailingCells(text);
  const cellIndex = text.lastIndexOf(cellText);
  const nameText = cellIndex < 0 ? text : text.slice(0, cellIndex).trim();
  return {
    text,
    left: Math.min(...words.map(word => word.left)),
    right: Math.max(...words.map(word => word.right)),
    startY: words[0]?.centerY ?? 0,
    endY: words.at(-1)?.centerY ?? 0,
    height: median(words.map(word => word.height)),
    nameText: hasContent(nameText) ? nameText : '',
    cellText: cellIndex < 0 ? '' : cellText,
    hasDoubtfulDigits: text !== recognizedText,
  };
}

/** Cuts straightened lines into segments, from top to bottom. */
export function listSegments(lines: readonly TextBox[][]): Segment[] {
  const runs = lines.flatMap(splitAtGaps);
  const segments = joinAdjacentRuns(runs).map(createSegment);
  return sortBy(
    segments.filter(
      ({ nameText, cellText }) => cellText || /\w.*\w/.test(nameText),
    ),
    ['startY'],
  );
}
