import type { MassUnit } from '../../../types/nutrient.type';
import type { Decimal } from '../../../types/primitive.type';
import { convertMass } from '../../common/massUnits';
import { parseNumber } from './numbers';
import {
  createAlternation,
  createWordPattern,
  indexSpellings,
  WORD_END,
  WORDING,
} from './wording';

/** A number with its unit. */
export interface Quantity {
  /** Null when the number is ambiguous, malformed, a range or a bound. */
  amount: Decimal | null;
  /** The number as printed, with the sign of a bound. */
  numberText: string;
  /** `g`, `mg`, `mcg`, `IU`, another unit such as `billion CFU`, or '' when illegible. */
  unit: string;
  /** The upper-case suffix of the unit, such as `RAE` or `DFE`, or ''. */
  equivalent: string;
}

const UNITS_BY_SPELLING = indexSpellings(WORDING.amountUnits);
/** `1U` is how text recognition misreads `IU`. */
const MISREAD_IU = '\\b1(?:u|\\.u\\.?)';

/** Probiotic counts: `billion CFU`, `million live cultures`, `CFU`. */
const COUNT_UNIT =
  '[bm]illion(?: (?:(?:live|active|viable) )?(?:cfus?|afu|cultures|cells|organisms))?|cfus?';
/** Energy, and the activity units of enzymes. */
const ACTIVITY_UNIT =
  'kcal|kj|hut|fip|gdu|mcu|alu|agu|bgu|hcu|ftu|skb|sapu|spu|galu|lacu|dp|[cdfhpsx]u|(?:usp |fcc )?units';
/** Any unit of an amount. */
const UNIT = [
  createAlternation(...Object.values(WORDING.amountUnits)),
  MISREAD_IU,
  COUNT_UNIT,
  ACTIVITY_UNIT,
].join('|');
/** A suffix that marks a mass as vitamin activity. */
export const EQUIVALENT = 'rae|re|dfe|ne|ate?|[aα]-te|alpha-tocopherol';
/**
 * Makes the number after it uncertain: a bound (`<1 mg`), a split number or a range
 * (`1, 200 mg`), a power of ten, or a name that runs into it (`D325 mcg`).
 */
const UNCERTAIN_PREFIX =
  '[<>≤≥] *|(?:less than|up to) |(?<![\\w-])\\d{1,4}(?:[.,]| -| to) |10\\*|\\b[bdkq]-?(?=\\d)';
/** Digits with any separators, never starting inside another number or a ratio. `parseNumber` validates them. */
const NUMBER =
  '(?<![\\w.,-]|(?<!\\w)\\d{1,3}:)\\d{1,3}(?: \\d{3}){1,3}|(?<![\\w)])\\.\\d{1,12}|(?<!\\d[.,/-]?)\\d[\\d.,/-]{0,18}';

/** Pattern source of a quantity. Its groups are prefix, number, unit and equivalent. */
export const QUANTITY = `(${UNCERTAIN_PREFIX})?(${NUMBER})[ \\t]*(${UNIT})(?:\\.? *(${EQUIVALENT}))?${WORD_END}`;
/** Pattern source of a percentage: `4,167%`, `<1 %`. */
export const PERCENTAGE = '(?:< *)?\\d[\\d.,]{0,8} *%';
/** Pattern source of the abbreviation after a percentage: `DV`, `NRV`. */
export const REFERENCE_INTAKE = `(?:dv|daily value|${createWordPattern(WORDING.referenceIntakes)})`;
/** Pattern source of a %DV cell: a percentage or a footnote mark. */
export const DAILY_VALUE = `(?:${PERCENTAGE}(?: *${REFERENCE_INTAKE})?|[*†‡])`;

/** Each pattern that includes `QUANTITY` takes about 1 ms to compile, so prefer this one. */
export const EVERY_QUANTITY = new RegExp(QUANTITY, 'gi');

/** `1.000`, which is 1 or 1000. */
const POINT_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;
/** The abbreviation in a lower-case probiotic unit. */
const COUNT_ABBREVIATION = /([ac]fu)s?/;

function normalizeUnit(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (lowerCaseText.includes('illion') || lowerCaseText.includes('cfu')) {
    return lowerCaseText.replace(
      COUNT_ABBREVIATION,
      (_match, abbreviation: string) => abbreviation.toUpperCase(),
    );
  }
  return UNITS_BY_SPELLING.get(lowerCaseText.replace(/^1/, 'i')) ?? text;
}

export function hasQuantity(text: string): boolean {
  return text.search(EVERY_QUANTITY) >= 0;
}

export function listQuantities(text: string): Quantity[] {
  return Array.from(text.matchAll(EVERY_QUANTITY), match => {
    const [
      ,
      uncertainPrefix = '',
      number = '',
      unitText = '',
      equivalent = '',
    ] = match;
    const unit = normalizeUnit(unitText);
    // No serving weighs thousands of grams, so `1.125 g` has one reading.
    const isAmbiguous = unit !== 'g' && POINT_BEFORE_THREE_DIGITS.test(number);
    return {
      amount: uncertainPrefix || isAmbiguous ? null : parseNumber(number),
      numberText: uncertainPrefix + number,
      unit,
      equivalent: equivalent.toUpperCase(),
    };
  });
}

export function removeQuantities(text: string): string {
  return text.replace(EVERY_QUANTITY, ' ');
}

/** The text between each two consecutive quantities of the single line `text`. */
export function listTextsBetweenQuantities(text: string): string[] {
  return text.replace(EVERY_QUANTITY, '\n').split('\n').slice(1, -1);
}

export function isMassUnit(unit: string): unit is MassUnit {
  return unit === 'g' || unit === 'mg' || unit === 'mcg';
}

/** Null unless the units are equal or both are mass units. */
export function convertAmount(
  { amount, unit }: { amount: Decimal; unit: string },
  toUnit: string,
): Decimal | null {
  if (isMassUnit(unit) && isMassUnit(toUnit)) {
    return convertMass(amount, unit, toUnit);
  }
  return unit === toUnit ? amount : null;
}

/** Quantities on one scale convert into each other without a nutrient's factor. */
export function getScale({ unit, equivalent }: Quantity): string {
  return isMassUnit(unit) ? `mass ${equivalent}` : unit;
}
