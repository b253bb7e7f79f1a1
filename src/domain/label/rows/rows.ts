import type { AmountQuestionReason } from '../../../types/label.type';
import type { Decimal } from '../../../types/primitive.type';
import { multiplyDecimals, roundDecimal } from '../../common/decimal';
import {
  identifyNutrient,
  isKnownName,
  isSubstance,
  listMentionedNutrientIds,
} from '../names/nutrientNames';
import {
  CLOSING_BRACKET,
  listBracketContents,
  maskBrackets,
  replaceBrackets,
} from '../text/brackets';
import { createUnparsedFragment, type Fragment } from '../text/fragments';
import type { LabelLine } from '../text/lines';
import { findRowBasis, maskBases, type Measure } from '../text/measures';
import { collapseWhitespace } from '../text/normalizeText';
import {
  listCellPercents,
  listRecognizedPercents,
  type PrintedPercent,
} from '../text/percents';
import {
  listQuantities,
  listTextsBetweenQuantities,
  PERCENTAGE,
  QUANTITY,
  REFERENCE_INTAKE,
  removeQuantities,
  type Quantity,
} from '../text/quantities';
import { SOURCE_WORD } from '../text/wording';

export type LabelSource = 'text' | 'photo';

/** One row of the table, such as `Zinc (as zinc oxide) 11 mg 100%`. */
export interface LabelRow extends LabelLine {
  /** Index among the rows of the label. */
  index: number;
  source: LabelSource;
  /** As printed: `Zinc (as zinc oxide)`. Empty for prose and for a name with unbalanced brackets. */
  name: string;
  /** Without brackets and source: `Zinc`. */
  baseName: string;
  /** The source phrase and the content of each bracket pair: `as zinc oxide`. */
  notes: string[];
  /** The part of `notes` that follows the amount. */
  cellNotes: string[];
  /** The quantities outside brackets, one for each amount column. */
  quantities: Quantity[];
  /** The percentages of a daily value, one for each population. */
  percents: PrintedPercent[];
  /** What the row itself says that its amount describes: `100 mg per capsule`. */
  basis: Measure | null;
  /** Multiplies the printed amount into the amount per serving. */
  servingFactor: Decimal;
  /** True when the row is accepted only if a percentage or a second unit confirms it. */
  needsConfirmation: boolean;
  /** Why the amount may not be per serving. Null when it is. */
  unknownBasisReason: AmountQuestionReason | null;
  /** True when the row names only a source: `as beta-carotene 450 mcg`. */
  isSourceOnly: boolean;
}

/** Longer text is prose. The bound keeps the comparison of a row with its sub-rows linear. */
const MAX_ROW_LENGTH = 1000;

/** Rounding removes the truncation error of a factor such as 1/3. */
const SCALED_FRACTION_DIGIT_COUNT = 6;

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
const SOURCE_START = new RegExp(
  `(?:\\b\\d{1,3}% )?${SOURCE_WORD}|\\b\\d{1,3}% beta.?carotene|[([{]`,
  'i',
);
/** `as` or `from` at the start of a name. */
export const LEADING_SOURCE_WORD = new RegExp(`^\\(?${SOURCE_WORD}`, 'i');
/** A name that ends with an opening bracket, so that the amount after it is a sub-amount. */
const TRAILING_OPENING_BRACKET = /[([{]$/;
/** A name that ends with its only amount in brackets: `Vitamin D3 (1,000 IU)`. */
const BRACKETED_AMOUNT = new RegExp(` ?\\((${QUANTITY})\\)$`, 'i');
/** A note that holds only a %DV. */
const DAILY_VALUE_NOTE = new RegExp(
  `^${PERCENTAGE} ?(?:(?:[a-z]{2,3} ){0,2}${REFERENCE_INTAKE})?[*†‡]*$`,
  'i',
);
/** The number that starts cells without a legible unit. */
const UNITLESS_AMOUNT = /^\d[\d.,]*/;
/** The %DV of a row whose amount is missing. */
const TRAILING_PERCENT = new RegExp(`\\s${PERCENTAGE}[\\s*†‡]*$`);
/** Canadian labels list vitamins by their letter: `C (from calcium ascorbate)`. */
const VITAMIN_LETTER = /^[acdek]$/i;

function expandVitaminLetter(
  baseName: string,
  notes: readonly string[],
): string {
  const isVitamin =
    VITAMIN_LETTER.test(baseName) &&
    notes
      .flatMap(listMentionedNutrientIds)
      .includes(`vitamin-${baseName.toLowerCase()}`);
  return isVitamin ? `Vitamin ${baseName}` : baseName;
}

function listCellQuantities(maskedCells: string): Quantity[] {
  const quantities = listQuantities(maskedCells);
  const numberText = UNITLESS_AMOUNT.exec(maskedCells)?.[0];
  return quantities.length === 0 && numberText
    ? [{ amount: null, numberText, unit: '', equivalent: '' }]
    : quantities;
}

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
  const leadingText = unbracketedText.slice(
    0,
    SOURCE_START.exec(unbracketedText)?.index,
  );
  const hasUnbalancedBrackets =
    CLOSING_BRACKET.test(leadingText) || TRAILING_OPENING_BRACKET.test(name);
  if (hasUnbalancedBrackets) {
    return { name: '', baseName: '', notes: [] };
  }
  const sourcePhrase = unbracketedText.slice(leadingText.length);
  const notes = [sourcePhrase, ...listBracketContents(name)].filter(Boolean);
  const baseName =
    leadingText.trim() || (notes[0] ?? '').replace(LEADING_SOURCE_WORD, '');
  return {
    name,
    baseName: expandVitaminLetter(collapseWhitespace(baseName), notes),
    notes,
  };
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

export function createRow(
  candidate: Fragment,
  index: number,
  source: LabelSource,
): LabelRow {
  const fragment =
    candidate.text.length > MAX_ROW_LENGTH || enclosesOtherRows(candidate)
      ? createUnparsedFragment(candidate)
      : candidate;
  const { text, indentWidth, startsParagraph } = fragment;
  const bracketedAmount =
    fragment.cellText || listQuantities(fragment.nameText).length !== 1
      ? null
      : BRACKETED_AMOUNT.exec(fragment.nameText);
  const cellText = bracketedAmount?.[1] ?? fragment.cellText;
  const { name, baseName, notes } = parseName(
    fragment.nameText.slice(0, bracketedAmount?.index),
  );
  const maskedCells = maskBases(maskBrackets(cellText));
  const cellBracketContents = listBracketContents(cellText);
  const cellNotes = cellBracketContents.filter(
    note => !DAILY_VALUE_NOTE.test(note),
  );
  const percentNotes = cellBracketContents.filter(note =>
    DAILY_VALUE_NOTE.test(note),
  );
  const percentText = cellText
    ? removeQuantities(maskedCells).replace(UNITLESS_AMOUNT, '')
    : (TRAILING_PERCENT.exec(fragment.nameText)?.[0] ?? '');
  return {
    text,
    indentWidth,
    startsParagraph,
    index,
    source,
    name,
    baseName,
    notes: [...notes, ...cellNotes],
    cellNotes,
    quantities: listCellQuantities(maskedCells),
    percents: [percentText, ...percentNotes].flatMap(
      source === 'photo' ? listRecognizedPercents : listCellPercents,
    ),
    basis: findRowBasis(cellText),
    servingFactor: '1',
    needsConfirmation: fragment.needsConfirmation ?? false,
    unknownBasisReason: fragment.unknownBasisReason ?? null,
    isSourceOnly: LEADING_SOURCE_WORD.test(name),
  };
}

/** The amount per serving of an `amount` that `row` prints. */
export function scaleToServing(amount: Decimal, row: LabelRow): Decimal {
  return row.servingFactor === '1'
    ? amount
    : roundDecimal(
        multiplyDecimals(amount, row.servingFactor),
        SCALED_FRACTION_DIGIT_COUNT,
      );
}
