import type { DoseLog } from '../../types/history.type';
import type {
  DateRange,
  Decimal,
  LocalDate,
  LocalTime,
} from '../../types/primitive.type';
import type { Stock } from '../../types/stock.type';
import type { Supplement } from '../../types/supplement.type';
import {
  getMaxDecimal,
  isGreaterThan,
  subtractDecimals,
} from '../common/decimal';
import {
  addDays,
  countDaysBetween,
  getRangeStartingOn,
} from '../common/localDate';
import { listDueDays } from '../schedule/dueDays';
import { sumUnits } from '../schedule/schedule';
import { findDepletion, type StockForecastInput } from '../stock/stockForecast';

/** How far ahead a week or a trip can start, and how long a trip can last. */
export const MAX_PLANNING_DAY_COUNT = 365;

/** All that the organizer, the packing list and the shopping list read. */
export interface PlanSource {
  /** Without deleted ones, in display order. */
  supplements: readonly Supplement[];
  stocks: Record<string, Stock>;
  today: LocalDate;
  todayLogs: readonly DoseLog[];
}

export interface PlannedDose {
  date: LocalDate;
  time: LocalTime;
  units: Decimal;
}

export interface Shortage {
  /** What the range needs. */
  neededUnits: Decimal;
  /** What the doses before the range leave of the stock. */
  availableUnits: Decimal;
  missingUnits: Decimal;
  /** The current stock. */
  stockUnits: Decimal;
  /** The date of the first dose that stock cannot cover. It can precede the range. */
  depletionDate: LocalDate;
}

/** What one supplement needs within a range of dates. */
export interface Demand {
  supplement: Supplement;
  doses: PlannedDose[];
  units: Decimal;
  /** Null when stock suffices or is not counted. */
  shortage: Shortage | null;
}

/** The due slots of `range` that have none of `doseLogs`, in chronological order. */
export function listPlannedDoses(
  supplement: Supplement,
  range: DateRange,
  doseLogs: readonly DoseLog[],
): PlannedDose[] {
  const ownLogs = doseLogs.filter(
    ({ supplementId }) => supplementId === supplement.id,
  );
  return listDueDays(supplement, range).flatMap(({ date, doseSlots }) =>
    doseSlots
      .filter(
        ({ id }) =>
          !ownLogs.some(
            ({ plannedDate, doseSlotId }) =>
              plannedDate === date && doseSlotId === id,
          ),
      )
      .map(({ time, units }) => ({ date, time, units })),
  );
}

/** Null when stock is not counted. */
export function getForecastInput(
  { stocks, today, todayLogs }: PlanSource,
  supplement: Supplement,
): StockForecastInput | null {
  const stock = stocks[supplement.id];
  if (!stock || stock.stockUnits === null) {
    return null;
  }
  const pendingUnits = sumUnits(
    listPlannedDoses(supplement, getRangeStartingOn(today, 1), todayLogs),
  );
  return {
    ...stock,
    stockUnits: stock.stockUnits,
    supplement,
    today,
    pendingUnits,
  };
}

function findShortage(
  source: PlanSource,
  supplement: Supplement,
  range: DateRange,
  neededUnits: Decimal,
): Shortage | null {
  const input = getForecastInput(source, supplement);
  if (!input) {
    return null;
  }
  const { stockUnits, today } = input;
  const earlierRange = {
    startDate: today,
    endDate: addDays(range.startDate, -1),
  };
  const earlierUnits = sumUnits(
    listPlannedDoses(supplement, earlierRange, source.todayLogs),
  );
  const availableUnits = getMaxDecimal(
    subtractDecimals(stockUnits, earlierUnits),
    '0',
  );
  if (!isGreaterThan(neededUnits, availableUnits)) {
    return null;
  }
  const depletion = findDepletion(
    input,
    countDaysBetween(today, range.endDate),
  );
  return (
    depletion && {
      neededUnits,
      availableUnits,
      missingUnits: subtractDecimals(neededUnits, availableUnits),
      stockUnits,
      depletionDate: depletion.date,
    }
  );
}

/** One demand per supplement. `range` starts no earlier than `source.today`. */
export function listDemands(source: PlanSource, range: DateRange): Demand[] {
  return source.supplements.map(supplement => {
    const doses = listPlannedDoses(supplement, range, source.todayLogs);
    const units = sumUnits(doses);
    return {
      supplement,
      doses,
      units,
      shortage: findShortage(source, supplement, range, units),
    };
  });
}
