import { sum } from 'es-toolkit/math';
import type { Gtin } from '../../types/product.type';

const GTIN_LENGTH = 14;
/** EAN-8 or UPC-E, UPC-A, EAN-13 and GTIN-14. */
export const BARCODE_LENGTHS = [8, 12, 13, 14];
const UPC_E = /^[01]\d{7}$/;

/** The GS1 check digit of `digits`, whose weights alternate between 3 and 1 from the right. */
function calculateCheckDigit(digits: string): string {
  const weightedSum = sum(
    [...digits]
      .reverse()
      .map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1)),
  );
  return String((10 - (weightedSum % 10)) % 10);
}

function toGtin(digits: string): Gtin | null {
  const isValid =
    /[1-9]/.test(digits) &&
    digits.endsWith(calculateCheckDigit(digits.slice(0, -1)));
  return isValid ? digits.padStart(GTIN_LENGTH, '0') : null;
}

/** The UPC-A of a UPC-E, whose seventh digit says where zeros were removed. */
function expandUpcE(digits: string): string {
  const mode = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  switch (mode) {
    case '0':
    case '1':
    case '2':
      return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
    case '3':
      return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
    case '4':
      return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}${checkDigit}`;
    default:
      return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
  }
}

export function removeBarcodeSeparators(text: string): string {
  return text.replace(/[\s-]/g, '');
}

/**
 * Null unless `text` is a valid barcode. Eight digits can be valid both as UPC-E
 * and as EAN-8: UPC-E takes precedence unless a scanner reports the `format` `ean8`.
 */
export function parseBarcode(text: string, format?: string): Gtin | null {
  const digits = removeBarcodeSeparators(text);
  if (!/^\d+$/.test(digits) || !BARCODE_LENGTHS.includes(digits.length)) {
    return null;
  }
  const canBeUpcE = UPC_E.test(digits) && format !== 'ean8';
  return (canBeUpcE ? toGtin(expandUpcE(digits)) : null) ?? toGtin(digits);
}

/** `gtin` without its padding: as EAN-8, UPC-A or EAN-13. */
export function formatBarcode(gtin: Gtin): string {
  return gtin.replace(/^(0{6}|0{1,2})/, '');
}
