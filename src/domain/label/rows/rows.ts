import {
  CLOSING_BRACKET,
  listBracketContents,
  maskBrackets,
  replaceBrackets,
} from '../text/brackets';
import { createUnparsedFragment, type Fragment } from '../text/fragments';
import type { LabelLine } from '../text/lines';
import { collapseWhitespace } from '../text/normalizeText';
import {
  listQuantities,
  listTextsBetweenQuantities,
  PERCENTAGE,
  QUANTITY,
  type Quantity,
} from '../text/quantities';
import { identifyNutrient, isKnownName, isSubstance } from './nutrientNames';

/** One row of the table, such as `Zinc (as zinc oxide) 11 mg 100%`. */
export interface LabelRow extends LabelLine {
  /** Position among the rows of the label. */
  index: number;
  /** As printed: `Zinc (as zinc oxide)`. Empty for prose and for a damaged name. */
  name: string;
  /** Without brackets and source: `Zinc`. */
  baseName: string;
  /** The source phrase and the content of each bracket pair: `as zinc oxide`. */
  notes: string[];
  /** The part of `notes` that follows the amount. */
  cellNotes: string[];
  /** The quantities outside brackets, one for each amount column. */
  quantities: Quantity[];
  /** True when the row has a numeric %DV. */
  hasDailyValue: boolean;
  /** True when the row names only a source: `as beta-carotene 450 mcg`. */
  isSourceOnly: boolean;
}

/** Longer text is prose. The bound keeps the comparison of a row with its sub-rows linear. */
const MAX_ROW_LENGTH = 1000;

/** Footnote marks. */
const FOOTNOTE_MARK = /[*†‡]/g;
/** Punctuation, a list number or the previous row's %DV before a name. */
const NAME_PREFIX = new RegExp(
  `^(?:[ ,;:.>#+/-]|\\d{1,2}[.)] |${PERCENTAGE} (?!as\\b))+`,
  'i',
);
/** Punctuation, a conjunction or a %DV after a name. */
const NAME_SUFFIX = new RegExp(
  `(?: ${PERCENTAGE}| and| &)?[ ,;:.=~/-]{0,6}$`,
  'i',
);
/** The start of a source phrase, or of a bracket that is never closed. */
const SOURCE_START =
  /\b(?:\d{1,3}% )?(?:as|from)\b|\b\d{1,3}% beta.?carotene|[([{]/i;
/** `as` or `from` at the start of a name. */
export const LEADING_SOURCE_WORD = /^\(?(?:as|from)\b/i;
/** A name that ends with an opening bracket, so that the amount after it is a sub-amount. */
const TRAILING_OPENING_BRACKET = /[([{]$/;
/** A name that ends with its only amount in brackets: `Vitamin D3 (1,000 IU)`. */
const BRACKETED_AMOUNT = new RegExp(` ?\\((${QUANTITY})\\)$`, 'i');
/** A note that holds only a %DV. */
const DAILY_VALUE_NOTE = new RegExp(
  `^${PERCENTAGE} ?(?:dv|daily value)?[*†‡]*$`,
  'i',
);
/** Any percentage. */
const ANY_PERCENTAGE = new RegExp(PERCENTAGE);

function cleanName(nameText: string): string {
  return collapseWhitespace(nameText.replace(FOOTNOTE_MARK, ' '))
    .replace(NAME_PREFIX, '')
    .replace(NAME_SUFFIX, '');
}

export function parseName(
  nameText: string,
): Pick<LabelRow, 'name' | 'baseName' | 'notes'> {
  const name = cleanName(nameText);
  const unbracketedText = replaceBrackets(name, () => ' ');
  const [leadingText = ''] = unbracketedText.split(SOURCE_START, 1);
  const hasUnbalancedBrackets =
    CLOSING_BRACKET.test(leadingText) || TRAILING_OPENING_BRACKET.test(name);
  if (hasUnbalancedBrackets) {
    return { name: '', baseName: '', notes: [] };
  }
  const sourcePhrase = unbracketedText.slice(leadingText.length);
  const notes = [sourcePhrase, ...listBracketContents(name)].filter(Boolean);
  const baseName =
    leadingText.trim() || (notes[0] ?? '').replace(LEADING_SOURCE_WORD, '');
  return { name, baseName: collapseWhitespace(baseName), notes };
}

export function hasKnownName({ nameText }: Fragment): boolean {
  return isKnownName(parseName(nameText).baseName);
}

function isVitaminOrMineralName(nameText: string): boolean {
  const term = identifyNutrient(parseName(nameText).baseName);
  return term?.kind === 'name' && !isSubstance(term.nutrientId);
}

/** True when an unclosed bracket was paired with a stray one, around other rows. */
function enclosesOtherRows({ nameText }: Fragment): boolean {
  return (
    listBracketContents(nameText)
      .flatMap(listTextsBetweenQuantities)
      .some(isVitaminOrMineralName) && isVitaminOrMineralName(nameText)
  );
}

export function createRow(source: Fragment, index: number): LabelRow {
  const fragment =
    source.text.length > MAX_ROW_LENGTH || enclosesOtherRows(source)
      ? createUnparsedFragment(source)
      : source;
  const { text, indentWidth, startsParagraph } = fragment;
  const bracketedAmount =
    fragment.cellText || listQuantities(fragment.nameText).length !== 1
      ? null
      : BRACKETED_AMOUNT.exec(fragment.nameText);
  const cellText = bracketedAmount?.[1] ?? fragment.cellText;
  const { name, baseName, notes } = parseName(
    fragment.nameText.slice(0, bracketedAmount?.index),
  );
  const maskedCells = maskBrackets(cellText);
  const cellBracketContents = listBracketContents(cellText);
  const cellNotes = cellBracketContents.filter(
    note => !DAILY_VALUE_NOTE.test(note),
  );
  return {
    text,
    indentWidth,
    startsParagraph,
    index,
    name,
    baseName,
    notes: [...notes, ...cellNotes],
    cellNotes,
    quantities: listQuantities(maskedCells),
    hasDailyValue:
      ANY_PERCENTAGE.test(maskedCells) ||
      cellNotes.length < cellBracketContents.length,
    isSourceOnly: LEADING_SOURCE_WORD.test(name),
  };
}
