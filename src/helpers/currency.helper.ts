import { roundDecimal } from '../domain/common/decimal';
import type { Decimal } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';

export interface Currency {
  /** 2 for dollars, 0 for yen. */
  fractionDigitCount: number;
  /** "$24" or "$12.50". */
  formatPrice: (price: Decimal) => string;
}

export function createCurrency({
  languageTag,
  currencyCode,
}: LocaleSettings): Currency {
  const options = { style: 'currency', currency: currencyCode } as const;
  const fractionFormat = new Intl.NumberFormat(languageTag, options);
  const integerFormat = new Intl.NumberFormat(languageTag, {
    ...options,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const fractionDigitCount =
    fractionFormat.resolvedOptions().maximumFractionDigits ?? 2;
  return {
    fractionDigitCount,
    formatPrice(price) {
      // Rounding precedes the conversion, because binary floating point rounds 1.005 down.
      const amount = Number(roundDecimal(price, fractionDigitCount));
      return (Number.isInteger(amount) ? integerFormat : fractionFormat).format(
        amount,
      );
    },
  };
}
