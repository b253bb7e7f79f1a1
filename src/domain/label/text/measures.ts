import type { Decimal } from '../../../types/primitive.type';
import type { ServingUnitLabel } from '../../../types/supplement.type';
import { isZero } from '../../common/decimal';
import { parseFraction } from '../../common/typedNumber';
import { replaceBrackets } from './brackets';
import { parseNumber } from './numbers';
import { hasQuantity } from './quantities';
import {
  createAlternation,
  createWordPattern,
  indexSpellings,
  WORD_END,
  WORDING,
} from './wording';

/** A quantity of the product itself: 2 capsules, or 5 g. */
export interface Measure {
  count: Decimal;
  unitLabel: ServingUnitLabel | null;
}

const UNIT_LABELS_BY_SPELLING = indexSpellings<ServingUnitLabel>(
  WORDING.servingUnits,
);
const NUMBERS_BY_WORD = indexSpellings(WORDING.numberWords);

/** `2`, `two`, `1 1/2` or `½`. */
const SINGLE_COUNT = `(?:(?:\\d *)?[½¼¾⅓⅔]|(?:\\d )?\\d/\\d|\\.?\\d{1,6}(?:[.,]\\d{1,4})?|${createWordPattern(...Object.values(WORDING.numberWords))})`;
const RANGE_SEPARATOR = / *- *| to | or /i;
/** Pattern source of a count or a range of counts. */
export const COUNT = `${SINGLE_COUNT}(?:(?:${RANGE_SEPARATOR.source}| */ *)(?:\\d[\\d./]{0,4}|two|three|four)|[ -]half){0,4}`;
/** Pattern source of a serving unit. Its group is the unit without its plural ending. */
export const SERVING_UNIT = `(${createAlternation(...Object.values(WORDING.servingUnits), WORDING.pieces)})(?:s|\\(s\\))?${WORD_END}`;
/** Pattern source of up to four words before a unit: `level`, `Veg`. */
export const ADJECTIVES = '(?:[a-z][a-z.-]{0,19} ){0,4}?';
/** Pattern source of `2 Veg Capsules`. Its groups are count and unit. */
export const MEASURE = `(${COUNT})(?: *\\(\\d\\))? *${ADJECTIVES}${SERVING_UNIT}\\.?`;
/** Pattern source of the shape of `per serving`, `per capsule` or `per 100 g`. */
export const BASIS = `${createWordPattern(WORDING.per)} (?:\\d[\\d.,]* *)?[a-zß-ÿ]+(?: *gels?| capsules?| tablets?)?`;

const EVERY_MEASURE = new RegExp(MEASURE, 'gi');
const EVERY_BASIS = new RegExp(BASIS, 'gi');

function parseCount(text: string): Decimal | null {
  const count =
    NUMBERS_BY_WORD.get(text.toLowerCase()) ??
    parseFraction(text) ??
    parseNumber(text);
  return count === null || isZero(count) ? null : count;
}

/** One count, both ends of a range, or none when any part is not a number above 0. */
export function parseCounts(text: string): Decimal[] {
  const counts = text.split(RANGE_SEPARATOR).map(parseCount);
  return counts.every(count => count !== null) ? counts : [];
}

function parseUnitLabel(unitText: string): ServingUnitLabel | null {
  return UNIT_LABELS_BY_SPELLING.get(unitText.toLowerCase()) ?? null;
}

export function startsWithMeasure(text: string): boolean {
  return text.search(EVERY_MEASURE) === 0;
}

export function listMeasures(text: string): Measure[] {
  return Array.from(text.matchAll(EVERY_MEASURE)).flatMap(
    ([, countText = '', unitText = '']) =>
      parseCounts(countText).map(count => ({
        count,
        unitLabel: parseUnitLabel(unitText),
      })),
  );
}

/** The measure of `per 2 capsules` or `each tablet contains`. Null for `per serving`. */
export function parseBasis(text: string): Measure | null {
  const [unbracketedText = ''] = text.split('(', 1);
  // A unit without a count is one unit.
  const [measure = null] = [
    unbracketedText,
    `1 ${unbracketedText}`,
    text,
  ].flatMap(listMeasures);
  return measure;
}

/** The measure that a row's `cellText` states: one capsule for `100 mg per capsule`. */
export function findRowBasis(cellText: string): Measure | null {
  // The basis in `200 mg (100 mg per capsule)` is that of the note's own amount.
  const ownText = replaceBrackets(cellText, note =>
    hasQuantity(maskBases(note)) ? ' ' : `(${note})`,
  );
  const basisText = ownText.match(EVERY_BASIS)?.[0];
  return basisText ? parseBasis(basisText) : null;
}

/** Blanks each basis, so that the grams of `per 100 g` are not read as an amount. Keeps the length of `cellText`. */
export function maskBases(cellText: string): string {
  return cellText.replace(EVERY_BASIS, basis => ' '.repeat(basis.length));
}

export function isSameMeasure(left: Measure, right: Measure): boolean {
  return left.count === right.count && left.unitLabel === right.unitLabel;
}
