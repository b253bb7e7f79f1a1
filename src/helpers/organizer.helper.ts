import { isZero } from '../domain/common/decimal';
import type { Shortage } from '../domain/planning/plannedDoses';
import type { TripItem } from '../domain/planning/tripPlan';
import type { WeekRow } from '../domain/planning/weekPlan';
import { getLatestRevision } from '../domain/supplements/revisions';
import type { LocalDate } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import { formatDateInSentence, formatTime } from './date.helper';
import { formatNumber } from './number.helper';
import { formatStockUnits } from './supplement.helper';
import { formatList, joinDetails } from './text.helper';

/** "Needs 14, you have 10", or "Needs 14, 6 left by then" when earlier doses use some of the stock. */
export function describeWeekShortage(
  { neededUnits, availableUnits, stockUnits }: Shortage,
  locale: LocaleSettings,
): string {
  const available = formatNumber(availableUnits, locale);
  const remainder =
    availableUnits === stockUnits
      ? `you have ${available}`
      : `${available} left by then`;
  return `Needs ${formatNumber(neededUnits, locale)}, ${remainder}`;
}

/** "Runs out before you leave", "Runs out Feb 12 · 4 short". */
export function describeTripShortage(
  { availableUnits, missingUnits, depletionDate, stockUnits }: Shortage,
  today: LocalDate,
  locale: LocaleSettings,
): string {
  if (isZero(availableUnits)) {
    return isZero(stockUnits) ? 'Out of stock' : 'Runs out before you leave';
  }
  return joinDetails([
    `Runs out ${formatDateInSentence(depletionDate, today)}`,
    `${formatNumber(missingUnits, locale)} short`,
  ]);
}

/** "Pack 14 tablets", or "As needed". */
export function describePackedAmount(
  { supplement, units }: TripItem,
  locale: LocaleSettings,
): string {
  if (!getLatestRevision(supplement).schedule) {
    return 'As needed';
  }
  return isZero(units)
    ? 'Nothing is due'
    : `Pack ${formatStockUnits(units, supplement, locale)}`;
}

/** "8:00 AM and 11:00 AM". */
export function formatRowTimes(
  { times }: WeekRow,
  locale: LocaleSettings,
): string {
  return formatList(times.map(time => formatTime(time, locale)));
}
