import type { Ledger } from '../../types/history.type';
import type { ClockReading, Decimal } from '../../types/primitive.type';
import {
  MAX_STOCK_UNITS,
  type Stock,
  type StockEvent,
} from '../../types/stock.type';
import type { Supplement } from '../../types/supplement.type';
import {
  addDecimals,
  getMaxDecimal,
  isGreaterThan,
  subtractDecimals,
} from '../common/decimal';
import { getHistoryDay, updateHistoryDay } from '../common/historyDays';
import { getLatestRevision } from '../supplements/revisions';

export interface ChangeContext extends ClockReading {
  supplement: Supplement;
  createId: () => string;
}

export const UNCOUNTED_STOCK: Stock = {
  stockUnits: null,
  lowStockDays: 7,
  lowStockServings: 5,
  lastRefill: null,
  countedAt: null,
  pack: null,
};

export function getStock({ stocks }: Ledger, supplementId: string): Stock {
  const stock = stocks[supplementId];
  if (!stock) {
    throw new Error(`No stock exists for supplementId "${supplementId}"`);
  }
  return stock;
}

/** Applies `changes`, and records the new `stockUnits` as an event of `now.date`. */
export function changeStock(
  ledger: Ledger,
  changes: Partial<Stock>,
  reason: StockEvent['reason'],
  { supplement, now, timestamp, createId }: ChangeContext,
): Ledger {
  const previousStock = getStock(ledger, supplement.id);
  const stock = { ...previousStock, ...changes };
  const resultingUnits = stock.stockUnits ?? '0';
  const event: StockEvent = {
    id: createId(),
    supplementId: supplement.id,
    delta: subtractDecimals(resultingUnits, previousStock.stockUnits ?? '0'),
    reason,
    at: timestamp,
    unitLabel: getLatestRevision(supplement).servingUnitLabel,
    resultingUnits,
  };
  const { stockEvents } = getHistoryDay(ledger.history, now.date);
  return {
    history: updateHistoryDay(ledger.history, now.date, {
      stockEvents: [...stockEvents, event],
    }),
    stocks: { ...ledger.stocks, [supplement.id]: stock },
  };
}

export function canRefill(stockUnits: Decimal, units: Decimal): boolean {
  return !isGreaterThan(addDecimals(stockUnits, units), MAX_STOCK_UNITS);
}

/** A refill of uncounted stock starts the count. */
export function applyRefill(
  ledger: Ledger,
  units: Decimal,
  context: ChangeContext,
): Ledger {
  const { supplement, now, timestamp } = context;
  const { stockUnits, countedAt } = getStock(ledger, supplement.id);
  const changes = {
    stockUnits: addDecimals(stockUnits ?? '0', units),
    lastRefill: {
      date: now.date,
      units,
      unitLabel: getLatestRevision(supplement).servingUnitLabel,
    },
    countedAt: stockUnits === null ? timestamp : countedAt,
  };
  return changeStock(ledger, changes, 'refill', context);
}

/** What the undo of a refill needs. */
export interface Refill {
  supplementId: string;
  units: Decimal;
  previousStock: Stock;
}

/** Subtracts `refill` again, unless a later count has replaced the stock. */
export function revertRefill(
  ledger: Ledger,
  { units, previousStock }: Refill,
  context: ChangeContext,
): Ledger {
  const { stockUnits, countedAt } = getStock(ledger, context.supplement.id);
  if (stockUnits === null || countedAt !== previousStock.countedAt) {
    return ledger;
  }
  const changes = {
    stockUnits: getMaxDecimal(subtractDecimals(stockUnits, units), '0'),
    lastRefill: previousStock.lastRefill,
  };
  return changeStock(ledger, changes, 'refill', context);
}

/** Sets an absolute count. Null stops counting. */
export function applyCount(
  ledger: Ledger,
  stockUnits: Decimal | null,
  context: ChangeContext,
): Ledger {
  if (
    stockUnits === null &&
    getStock(ledger, context.supplement.id).stockUnits === null
  ) {
    return ledger;
  }
  return changeStock(
    ledger,
    { stockUnits, countedAt: context.timestamp },
    stockUnits === null ? 'stop' : 'adjust',
    context,
  );
}

/** The amount that a refill starts with: a full pack, else that of the last refill in the current unit. */
export function getDefaultRefillUnits(
  supplement: Supplement,
  { pack, lastRefill }: Stock,
): Decimal | null {
  if (pack) {
    return pack.units;
  }
  return lastRefill?.unitLabel ===
    getLatestRevision(supplement).servingUnitLabel
    ? lastRefill.units
    : null;
}
