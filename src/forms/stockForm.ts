import { z } from 'zod';
import { canRefill } from '../domain/stock/stockCounts';
import { formatNumber } from '../helpers/number.helper';
import type { Decimal } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import { MAX_STOCK_UNITS } from '../types/stock.type';
import {
  createAmountSchema,
  createNumberSchema,
  type TextSchema,
} from './numberFields';

export function createStockCountSchema(
  locale: LocaleSettings,
): TextSchema<Decimal> {
  return createNumberSchema(locale, MAX_STOCK_UNITS);
}

/** The units that are added to `stockUnits`. */
export function createRefillSchema(
  stockUnits: Decimal,
  locale: LocaleSettings,
): TextSchema<Decimal> {
  return createAmountSchema(locale).pipe(
    z
      .string()
      .refine(
        units => canRefill(stockUnits, units),
        `Stock can’t go above ${formatNumber(MAX_STOCK_UNITS, locale)}.`,
      ),
  );
}
