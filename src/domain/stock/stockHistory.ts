import { dropWhile, sortBy, takeWhile } from 'es-toolkit/array';
import type { History } from '../../types/history.type';
import type { DateRange, Decimal, LocalDate } from '../../types/primitive.type';
import type { StockEvent } from '../../types/stock.type';
import type { ServingUnitLabel } from '../../types/supplement.type';
import {
  addDecimals,
  getMaxDecimal,
  isZero,
  subtractDecimals,
} from '../common/decimal';
import { getHistoryDay } from '../common/historyDays';
import { getEarlierDate, listDates } from '../common/localDate';

export interface DatedStockEvent extends StockEvent {
  date: LocalDate;
  resultingUnits: Decimal;
}

/** One event, or a run of dose events from `startDate` to `date` with their net `delta`. */
export interface StockHistoryEntry extends DatedStockEvent {
  reason: Exclude<StockEvent['reason'], 'undo'>;
  startDate: LocalDate;
}

export interface StockLevel {
  date: LocalDate;
  units: Decimal;
}

function getUnitsBefore({ resultingUnits, delta }: DatedStockEvent): Decimal {
  return getMaxDecimal(subtractDecimals(resultingUnits, delta), '0');
}

/**
 * The events of one supplement within `range`, which ends today, newest first.
 * A missing `resultingUnits` is derived backward from the current `stockUnits`.
 */
export function listStockEvents(
  history: History,
  { supplementId, stockUnits }: { supplementId: string; stockUnits: Decimal },
  range: DateRange,
): DatedStockEvent[] {
  const storedEvents = listDates(range).flatMap(date =>
    getHistoryDay(history, date)
      .stockEvents.filter(event => event.supplementId === supplementId)
      .map(event => ({ ...event, date })),
  );
  const events: DatedStockEvent[] = [];
  for (const event of sortBy(storedEvents, ['at']).reverse()) {
    const laterEvent = events.at(-1);
    const derivedUnits = laterEvent ? getUnitsBefore(laterEvent) : stockUnits;
    events.push({
      ...event,
      resultingUnits: event.resultingUnits ?? derivedUnits,
    });
  }
  return events;
}

/** Merges each run of doses and undos in `events`, newest first, and drops a run without a net effect. */
export function mergeDoseEvents(
  events: readonly DatedStockEvent[],
): StockHistoryEntry[] {
  const entries: StockHistoryEntry[] = [];
  for (const event of events) {
    const reason = event.reason === 'undo' ? 'dose' : event.reason;
    const laterEntry = entries.at(-1);
    if (reason === 'dose' && laterEntry?.reason === 'dose') {
      laterEntry.delta = addDecimals(laterEntry.delta, event.delta);
      laterEntry.startDate = getEarlierDate(laterEntry.startDate, event.date);
    } else {
      entries.push({ ...event, reason, startDate: event.date });
    }
  }
  return entries.filter(
    ({ reason, delta }) => reason !== 'dose' || !isZero(delta),
  );
}

/**
 * The stock at the end of each date of `range`, oldest first, from the first date
 * with stock in `unitLabel`. Always includes the last date. `events` are newest first.
 */
export function listStockLevels(
  events: readonly DatedStockEvent[],
  {
    stockUnits,
    unitLabel,
  }: { stockUnits: Decimal; unitLabel: ServingUnitLabel },
  range: DateRange,
): StockLevel[] {
  const eventsInUnit = takeWhile(
    events,
    event => event.unitLabel === unitLabel,
  );
  const oldestEvent = eventsInUnit.at(-1);
  // What precedes a count may be in another unit, or not counted at all.
  const startDate =
    oldestEvent?.reason === 'adjust' ? oldestEvent.date : range.startDate;
  const initialUnits = oldestEvent ? getUnitsBefore(oldestEvent) : stockUnits;
  const levels = listDates({ ...range, startDate }).map(date => ({
    date,
    units:
      eventsInUnit.find(event => event.date <= date)?.resultingUnits ??
      initialUnits,
  }));
  return dropWhile(
    levels,
    ({ date, units }) => isZero(units) && date < range.endDate,
  );
}
