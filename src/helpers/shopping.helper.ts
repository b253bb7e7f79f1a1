import {
  getOrderTotal,
  type ShoppingItem,
} from '../domain/planning/shoppingList';
import type { LocalDate } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import type { Currency } from './currency.helper';
import { formatDate } from './date.helper';
import { formatNumber } from './number.helper';
import { formatDuration } from './schedule.helper';
import { formatStockUnits } from './supplement.helper';
import { formatCount, joinDetails } from './text.helper';

export interface ShoppingFormat {
  today: LocalDate;
  locale: LocaleSettings;
  currency: Currency;
}

/** "1 pack of 180 · $24", "6 scoops short", or null for an as-needed supplement without a pack size. */
export function describeOrder(
  { supplement, shortage, order }: ShoppingItem,
  { locale, currency }: ShoppingFormat,
): string | null {
  if (!order) {
    return (
      shortage &&
      `${formatStockUnits(shortage.missingUnits, supplement, locale)} short`
    );
  }
  return joinDetails([
    `${formatCount(order.packCount, 'pack')} of ${formatNumber(order.pack.units, locale)}`,
    order.cost && currency.formatPrice(order.cost),
  ]);
}

/** "Total $55", or "Total at least $55" when an item has no price. Null when none has. */
export function describeOrderTotal(
  items: readonly ShoppingItem[],
  currency: Currency,
): string | null {
  const total = getOrderTotal(items);
  return (
    total &&
    `Total ${total.isComplete ? '' : 'at least '}${currency.formatPrice(total.cost)}`
  );
}

/** The shopping list as plain text. */
export function formatShoppingList(
  items: readonly ShoppingItem[],
  dayCount: number,
  format: ShoppingFormat,
): string {
  const lines = items.map(item => {
    const urgency = item.shortage
      ? `runs out ${formatDate(item.shortage.depletionDate, 'short', format.today)}`
      : 'running low';
    return `- ${item.supplement.name}: ${joinDetails([describeOrder(item, format), urgency])}`;
  });
  return [
    `Shopping list for the next ${formatDuration(dayCount)}`,
    ...lines,
    describeOrderTotal(items, format.currency),
  ]
    .filter(Boolean)
    .join('\n');
}
