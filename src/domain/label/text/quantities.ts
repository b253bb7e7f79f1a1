import type { MassUnit } from '../../../types/nutrient.type';
import type { Decimal } from '../../../types/primitive.type';
import { normalizeDecimal } from '../../common/decimal';
import { convertMass } from '../../common/massUnits';

/** A number with its unit. */
export interface Quantity {
  /** Null when the number is ambiguous, malformed, a range or a bound. */
  amount: Decimal | null;
  /** `g`, `mg`, `mcg`, `IU`, or another unit such as `billion CFU`. */
  unit: string;
  /** The upper-case suffix of the unit, such as `RAE` or `DFE`, or ''. */
  equivalent: string;
}

/** `meg`, `lU` and `1U` are how text recognition misreads `mcg` and `IU`. */
const UNIT_SPELLINGS = {
  mcg: 'mcgs?|meg|[\\u00b5\\u03bcu]g|micrograms?',
  mg: 'mgs?|milligrams?',
  g: 'g|gm|grams?',
  IU: '(?:[il]|\\b1)(?:u|\\.u\\.?)|international units?',
  mL: 'ml',
};
const UNIT_MATCHERS = Object.entries(UNIT_SPELLINGS).map(
  ([unit, spellings]) => ({
    unit,
    pattern: new RegExp(`^(?:${spellings})$`, 'i'),
  }),
);

/** Probiotic counts: `billion CFU`, `million live cultures`, `CFU`. */
const COUNT_UNIT =
  '[bm]illion(?: (?:(?:live|active|viable) )?(?:cfus?|afu|cultures|cells|organisms))?|cfus?';
/** Energy, and the activity units of enzymes. */
const ACTIVITY_UNIT =
  'kcal|hut|fip|gdu|mcu|alu|agu|bgu|hcu|ftu|skb|sapu|spu|galu|lacu|dp|[cdfhpsx]u|(?:usp |fcc )?units';
/** Any unit of an amount. */
const UNIT = [...Object.values(UNIT_SPELLINGS), COUNT_UNIT, ACTIVITY_UNIT].join(
  '|',
);
/** A suffix that marks a mass as vitamin activity. */
export const EQUIVALENT = 'rae|re|dfe|ne|ate?|[aα]-te|alpha-tocopherol';
/**
 * Makes the number after it uncertain: a bound (`<1 mg`), a split number or a range
 * (`1, 200 mg`), a power of ten, or a name that runs into it (`D325 mcg`).
 */
const UNCERTAIN_PREFIX =
  '[<>≤≥] ?|(?:less than|up to) |(?<![\\w-])\\d{1,4}(?:[.,]| -| to) |10\\*|\\b[bdkq]-?(?=\\d)';
/** Digits with any separators, never starting inside another number. `parseNumber` validates them. */
const NUMBER =
  '(?<![\\w.,-])\\d{1,3}(?: \\d{3}){1,3}|(?<![\\w)])\\.\\d{1,12}|(?<!\\d[.,/-]?)\\d[\\d.,/-]{0,18}';

/** Pattern source of a quantity. Its groups are prefix, number, unit and equivalent. */
export const QUANTITY = `(${UNCERTAIN_PREFIX})?(${NUMBER})[ \\t]?(${UNIT})(?:\\.? ?(${EQUIVALENT}))?(?![a-z])`;
/** Pattern source of a percentage: `4,167%`, `<1 %`. */
export const PERCENTAGE = '(?:< ?)?\\d[\\d.,]{0,8} ?%';
/** Pattern source of a %DV cell: a percentage or a footnote mark. */
export const DAILY_VALUE = `(?:${PERCENTAGE}(?: ?(?:dv|daily value))?|[*†‡])`;

/** `QUANTITY`, compiled for one match and for all matches. */
const FIRST_QUANTITY = new RegExp(QUANTITY, 'i');
const EVERY_QUANTITY = new RegExp(QUANTITY, 'gi');

/** `12`, `0.5`, `.5`, `1,234.5` or `5 000`. */
const DECIMAL_POINT_NUMBER =
  /^(?:0?|[1-9]\d*|[1-9]\d{0,2}(?:,\d{3}| 000)+)(?:\.\d+)?$/;
/** `2,5` or `0,125`, where the comma cannot separate thousands. */
const DECIMAL_COMMA_NUMBER = /^(?:\d+,(?!00)\d{1,2}|0,\d+)$/;
/** `1.000`, which is 1 or 1000. */
const POINT_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;
/** Thousands separators. */
const GROUP_SEPARATOR = /[, ]/g;
/** The abbreviation in a lower-case probiotic unit. */
const COUNT_ABBREVIATION = /([ac]fu)s?/;

/** Returns null when `text` is not exactly one number. */
export function parseNumber(text: string): Decimal | null {
  if (DECIMAL_COMMA_NUMBER.test(text)) {
    return normalizeDecimal(text.replace(',', '.'));
  }
  return text !== '' && DECIMAL_POINT_NUMBER.test(text)
    ? normalizeDecimal(text.replace(GROUP_SEPARATOR, ''))
    : null;
}

function normalizeUnit(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (lowerCaseText.includes('illion') || lowerCaseText.includes('cfu')) {
    return lowerCaseText.replace(
      COUNT_ABBREVIATION,
      (_match, abbreviation: string) => abbreviation.toUpperCase(),
    );
  }
  return UNIT_MATCHERS.find(({ pattern }) => pattern.test(text))?.unit ?? text;
}

export function hasQuantity(text: string): boolean {
  return FIRST_QUANTITY.test(text);
}

export function listQuantities(text: string): Quantity[] {
  return Array.from(text.matchAll(EVERY_QUANTITY), match => {
    const [, uncertainPrefix, number = '', unitText = '', equivalent = ''] =
      match;
    const unit = normalizeUnit(unitText);
    // No serving weighs thousands of grams, so `1.125 g` has one reading.
    const isAmbiguous = unit !== 'g' && POINT_BEFORE_THREE_DIGITS.test(number);
    return {
      amount: uncertainPrefix || isAmbiguous ? null : parseNumber(number),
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
