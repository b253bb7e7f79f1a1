import { z } from 'zod';
import {
  BARCODE_LENGTHS,
  parseBarcode,
  removeBarcodeSeparators,
} from '../domain/products/barcode';
import { formatCount } from '../helpers/text.helper';
import type { Gtin } from '../types/product.type';

function describeError(digits: string): string {
  if (digits === '') {
    return 'Enter the number under the barcode.';
  }
  if (/\D/.test(digits)) {
    return 'Use only digits. A code with letters is a shop’s own sticker.';
  }
  return BARCODE_LENGTHS.includes(digits.length)
    ? 'One of the digits seems wrong. Please check them.'
    : `That is ${formatCount(digits.length, 'digit')}, and a barcode has 8, 12 or 13. Include the small ones at each end.`;
}

export const barcodeFormSchema = z.object({
  barcode: z.string().transform((text, context): Gtin => {
    const barcode = parseBarcode(text);
    if (!barcode) {
      context.addIssue(describeError(removeBarcodeSeparators(text)));
    }
    return barcode ?? z.NEVER;
  }),
});
