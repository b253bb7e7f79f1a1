import type { Decimal, LocalDate } from '../../types/primitive.type';
import type { DoseSlot } from '../../types/schedule.type';
import type { StockForecast } from '../../types/stock.type';
import type { Supplement } from '../../types/supplement.type';
import {
  divideDecimals,
  isGreaterThan,
  isZero,
  multiplyDecimals,
  subtractDecimals,
  sumDecimals,
} from '../common/decimal';
import {
  addDays,
  countDaysBetween,
  fromDayNumber,
  getRangeStartingOn,
  toDayNumber,
} from '../common/localDate';
import { listDueDays, type DueDay } from '../schedule/dueDays';
import { PROJECTION_DAY_COUNT } from '../schedule/schedule';
import { getLatestRevision, isInStockUnit } from '../supplements/revisions';

const DEPLETION_HORIZON_DAY_COUNT = 366;

export interface StockForecastInput {
  supplement: Supplement;
  stockUnits: Decimal;
  today: LocalDate;
  /** Today's slots that are already logged, and so need no more stock. */
  loggedSlotIds: readonly string[];
}

function sumSlotUnits(doseSlots: readonly DoseSlot[]): Decimal {
  return sumDecimals(doseSlots.map(({ units }) => units));
}

function sumDueUnits(dueDays: readonly DueDay[]): Decimal {
  return sumSlotUnits(dueDays.flatMap(({ doseSlots }) => doseSlots));
}

/** Starts today, or on the date of a pending change of unit, in which stock is already counted. */
function listUpcomingDueDays(
  { supplement, today }: StockForecastInput,
  dayCount: number,
): DueDay[] {
  const startDate = isInStockUnit(supplement, today)
    ? today
    : getLatestRevision(supplement).effectiveFrom;
  return listDueDays(supplement, getRangeStartingOn(startDate, dayCount));
}

/** Stock ÷ average daily units of the next 28 days, rounded down. Null when that average is 0. */
function getDaysRemaining(position: StockForecastInput): number | null {
  const dueDays = listUpcomingDueDays(position, PROJECTION_DAY_COUNT);
  const projectedUnits = sumDueUnits(dueDays);
  if (isZero(projectedUnits)) {
    return null;
  }
  const product = multiplyDecimals(
    position.stockUnits,
    String(PROJECTION_DAY_COUNT),
  );
  return Number.parseInt(divideDecimals(product, projectedUnits), 10);
}

/** The date of the first unlogged slot that stock cannot cover, within `dayCount` days. */
export function getStockDepletionDate(
  position: StockForecastInput,
  dayCount = DEPLETION_HORIZON_DAY_COUNT,
): LocalDate | null {
  const { stockUnits, today, loggedSlotIds } = position;
  const todayNumber = toDayNumber(today);
  const dueDays = listUpcomingDueDays(position, dayCount);
  if (!isGreaterThan(sumDueUnits(dueDays), stockUnits)) {
    return null;
  }
  let remainingUnits = stockUnits;
  for (const { dayNumber, doseSlots } of dueDays) {
    const unloggedSlots = doseSlots.filter(
      ({ id }) => dayNumber > todayNumber || !loggedSlotIds.includes(id),
    );
    const dueUnits = sumSlotUnits(unloggedSlots);
    if (isGreaterThan(dueUnits, remainingUnits)) {
      return fromDayNumber(dayNumber);
    }
    remainingUnits = subtractDecimals(remainingUnits, dueUnits);
  }
  return null;
}

/** The last due date before `depletionDate`. Null when stock covers no further day. */
export function getLastCoveredDate(
  position: StockForecastInput,
  depletionDate: LocalDate,
): LocalDate | null {
  const range = {
    startDate: position.today,
    endDate: addDays(depletionDate, -1),
  };
  const lastDueDay = listDueDays(position.supplement, range).at(-1);
  return lastDueDay && !isZero(position.stockUnits)
    ? fromDayNumber(lastDueDay.dayNumber)
    : null;
}

/**
 * Stock is low when either the days remaining or the depletion date is within
 * `lowStockDays`. The average alone would miss a run-out during a cycle.
 */
export function getStockForecast(
  position: StockForecastInput,
  lowStockDays: number,
): StockForecast {
  const daysRemaining = getDaysRemaining(position);
  const averageDayCount = daysRemaining ?? Infinity;
  const depletionDate = getStockDepletionDate(
    position,
    Math.min(lowStockDays + 1, DEPLETION_HORIZON_DAY_COUNT),
  );
  const isDepletionEarly =
    depletionDate !== null &&
    countDaysBetween(position.today, depletionDate) < averageDayCount;
  return {
    daysRemaining,
    isLow: depletionDate !== null || averageDayCount <= lowStockDays,
    earlyDepletionDate: isDepletionEarly ? depletionDate : null,
  };
}
