import { groupBy, sortBy } from 'es-toolkit/array';
import type { History } from '../../types/history.type';
import type { DateRange, Decimal, LocalDate } from '../../types/primitive.type';
import type { StockEvent } from '../../types/stock.type';
import {
  getMaxDecimal,
  subtractDecimals,
  sumDecimals,
} from '../common/decimal';
import { listDates } from '../common/localDate';

export interface DatedStockEvent extends StockEvent {
  date: LocalDate;
}

export interface StockLevel {
  date: LocalDate;
  units: Decimal;
}

/** The events of one supplement from `startDate` on, newest first. */
export function listStockEvents(
  history: History,
  supplementId: string,
  startDate: LocalDate,
): DatedStockEvent[] {
  const days = Object.values(history)
    .flatMap(historyMonth => Object.entries(historyMonth))
    .filter(([date]) => date >= startDate);
  return sortBy(days, [([date]) => date])
    .flatMap(([date, { stockEvents }]) =>
      stockEvents
        .filter(event => event.supplementId === supplementId)
        .map(event => ({ ...event, date })),
    )
    .reverse();
}

function sumDeltas(events: readonly StockEvent[] = []): Decimal {
  return sumDecimals(events.map(({ delta }) => delta));
}

/**
 * The stock at the end of each date of `range`, derived backward from the
 * current `stockUnits`. `events` must hold every event from the range's start on.
 */
export function listStockLevels(
  stockUnits: Decimal,
  events: readonly DatedStockEvent[],
  range: DateRange,
): StockLevel[] {
  const eventsByDate = groupBy(events, ({ date }) => date);
  const levels: StockLevel[] = [];
  const laterEvents = events.filter(({ date }) => date > range.endDate);
  let units = subtractDecimals(stockUnits, sumDeltas(laterEvents));
  for (const date of listDates(range).reverse()) {
    // A forgotten dose is deducted from stock that a later refill may have added.
    levels.push({ date, units: getMaxDecimal(units, '0') });
    units = subtractDecimals(units, sumDeltas(eventsByDate[date]));
  }
  return levels.reverse();
}
