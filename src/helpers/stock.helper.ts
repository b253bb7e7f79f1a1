import type { LocalDate } from '../types/primitive.type';
import type { StockForecast } from '../types/stock.type';
import { formatDateInSentence } from './date.helper';
import { formatCount, NO_VALUE } from './text.helper';

/** "5 days left", "Runs out Jan 16", or a dash when nothing is due. */
export function formatStockForecast(
  { daysRemaining, earlyDepletionDate }: StockForecast,
  today: LocalDate,
): string {
  if (earlyDepletionDate !== null) {
    return `Runs out ${formatDateInSentence(earlyDepletionDate, today)}`;
  }
  return daysRemaining === null
    ? NO_VALUE
    : `${formatCount(daysRemaining, 'day')} left`;
}
