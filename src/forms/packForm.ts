import { z } from 'zod';
import type { Decimal } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import type { Pack } from '../types/stock.type';
import { allowBlank, createNumberSchema, toFieldText } from './numberFields';
import { createRefillSchema } from './stockForm';

/** High enough for currencies in which a pack costs millions. */
const MAX_PRICE = '1000000000';

/** The texts of the two fields. */
export interface PackValues {
  units: string;
  price: string;
}

/** A single fractional digit gets a trailing zero: "12.50". */
function toPriceText(
  price: Decimal | null | undefined,
  locale: LocaleSettings,
): string {
  const text = toFieldText(price, locale);
  return text.at(-2) === locale.decimalSeparator ? `${text}0` : text;
}

export function toPackValues(
  pack: Pack | null | undefined,
  locale: LocaleSettings,
): PackValues {
  return {
    units: toFieldText(pack?.units, locale),
    price: toPriceText(pack?.price, locale),
  };
}

/** Two blank fields become null. A price requires a size. */
export function createPackSchema(
  locale: LocaleSettings,
): z.ZodType<Pack | null, PackValues> {
  return z
    .object({
      units: allowBlank(createRefillSchema('0', locale)),
      price: allowBlank(createNumberSchema(locale, MAX_PRICE)),
    })
    .refine(({ units, price }) => units !== null || price === null, {
      path: ['units'],
      message: 'Enter the size of the pack that has this price.',
    })
    .transform(({ units, price }) =>
      units === null ? null : { units, price },
    );
}
