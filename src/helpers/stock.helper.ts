import { addDays } from '../domain/common/localDate';
import type { LocalDate } from '../types/primitive.type';
import type { StockForecast } from '../types/stock.type';
import { formatDateInSentence } from './date.helper';
import { formatCount, NO_VALUE } from './text.helper';

/** A nearer run-out is shown in days rather than as a date. */
const MAX_RELATIVE_DAY_COUNT = 14;

const FIXED_TEXTS = {
  enoughToFinish: 'Enough to finish',
  enoughUntilPause: 'Enough until paused',
  overOneYear: 'Over a year left',
  nothingDue: NO_VALUE,
};

/** "5 days left", "Runs out in 10 days", "Lasts through Mar 2", "Enough to finish", or a dash when nothing is due. */
export function formatStockForecast(
  { runOut }: StockForecast,
  today: LocalDate,
): string {
  if (runOut.kind === 'daysRemaining') {
    return `${formatCount(runOut.dayCount, 'day')} left`;
  }
  if (runOut.kind === 'servingsRemaining') {
    return `${formatCount(runOut.servingCount, 'serving')} left`;
  }
  if (runOut.kind !== 'date') {
    return FIXED_TEXTS[runOut.kind];
  }
  const { dayCount, lastCoveredDate } = runOut;
  if (dayCount > MAX_RELATIVE_DAY_COUNT && lastCoveredDate) {
    return `Lasts through ${formatDateInSentence(lastCoveredDate, today)}`;
  }
  return dayCount > 1
    ? `Runs out in ${dayCount} days`
    : `Runs out ${formatDateInSentence(addDays(today, dayCount), today)}`;
}
