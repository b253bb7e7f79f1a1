import type { Decimal } from '../../types/primitive.type';
import {
  addDecimals,
  divideDecimals,
  isZero,
  normalizeDecimal,
} from './decimal';

type TypedNumber =
  | { kind: 'number'; value: Decimal }
  | { kind: 'ambiguous'; asInteger: Decimal; asFraction: Decimal }
  | { kind: 'invalid' };

/** Arabic-Indic, Persian and full-width digits. Each block starts at a multiple of 16. */
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
/** Arabic and full-width. */
const NON_ASCII_DECIMAL_POINT = /[\u066B\uFF0E]/;
/** Typing after a prefilled 0 gives `01,000`, which must read as `1,000` does. */
const LEADING_ZEROS = /^0+(?=\d)/;
/** Single-character fractions such as ½. */
const VULGAR_FRACTION = /[\u00BC-\u00BE\u2150-\u215E]/g;
/** `1/2` or `1 1/2`. */
const FRACTION = /^(?:(\d+) )?(\d+) ?[/\u2044] ?(\d+)$/;
/** `1,000` or `1.125`: the separator could group thousands or start a fraction. */
const THREE_TRAILING_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** `5,0000`: a grouped number with a digit too many, since nobody pads a fraction so. */
const EXTRA_TRAILING_ZEROS = /^[1-9]\d*[.,]\d{2,}00$/;
/** `1,2345` or `5000,000`: misplaced grouping on a device whose comma groups thousands. */
const MISPLACED_COMMA = /^[1-9](?:\d*,\d{4,}|\d{3,},\d{3})$/;
/** The first group is the integer part with its grouping; the second is the fraction. */
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(?=.*\d)(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];

function normalizeCharacters(text: string): string {
  return text
    .replace(NON_ASCII_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace(VULGAR_FRACTION, fraction => ` ${fraction.normalize('NFKC')}`)
    .replace(NON_ASCII_DECIMAL_POINT, '.')
    .replace(/\s+/g, ' ')
    .trim();
}

function isAmbiguous(text: string, decimalSeparator: string): boolean {
  if (THREE_TRAILING_DIGITS.test(text)) {
    return decimalSeparator === ',' || text.endsWith('.000');
  }
  return (
    EXTRA_TRAILING_ZEROS.test(text) ||
    (decimalSeparator !== ',' && MISPLACED_COMMA.test(text))
  );
}

/** Reads `1/2`, `1 1/2` or `1½`. Undefined for any other `text`. */
export function parseFraction(text: string): Decimal | undefined {
  const [, wholePart = '0', numerator, denominator] =
    FRACTION.exec(normalizeCharacters(text)) ?? [];
  return numerator && denominator && !isZero(denominator)
    ? addDecimals(wholePart, divideDecimals(numerator, denominator))
    : undefined;
}

function parsePositional(text: string): Decimal | undefined {
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(text)).find(
    Boolean,
  );
  if (!match) {
    return undefined;
  }
  const [, integerPart = '', fractionDigits = ''] = match;
  return normalizeDecimal(
    `0${integerPart.replace(/\D/g, '')}.${fractionDigits}`,
  );
}

/** Reads a non-negative number as people type it on a device with `decimalSeparator`. */
export function parseTypedNumber(
  typedText: string,
  decimalSeparator: string,
): TypedNumber {
  const text = normalizeCharacters(typedText).replace(LEADING_ZEROS, '');
  if (isAmbiguous(text, decimalSeparator)) {
    return {
      kind: 'ambiguous',
      asInteger: text.replace(/\D/, ''),
      asFraction: normalizeDecimal(text.replace(',', '.')),
    };
  }
  const value = parseFraction(text) ?? parsePositional(text);
  return value === undefined ? { kind: 'invalid' } : { kind: 'number', value };
}

/** The text for a field, which `parseTypedNumber` reads back as exactly `value`. */
export function formatTypedNumber(
  value: Decimal,
  decimalSeparator: string,
): string {
  const text = normalizeDecimal(value).replace('.', decimalSeparator);
  return isAmbiguous(text, decimalSeparator) ? `${text}0` : text;
}
