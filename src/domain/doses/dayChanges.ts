import type { DoseLog, HistoryDay } from '../../types/history.type';
import type { Decimal, LocalDate, Timestamp } from '../../types/primitive.type';
import type { Stock, StockEvent } from '../../types/stock.type';
import type { Supplement } from '../../types/supplement.type';
import {
  addDecimals,
  getMinDecimal,
  isGreaterThan,
  isZero,
  subtractDecimals,
} from '../common/decimal';
import { isInStockUnit } from '../supplements/revisions';

/** One date's history together with all stock, so that the two change atomically. */
export interface DayState extends HistoryDay {
  date: LocalDate;
  stocks: Record<string, Stock>;
}

export interface ChangeContext {
  supplement: Supplement;
  timestamp: Timestamp;
  createId: () => string;
}

type DoseLogInput = Omit<DoseLog, 'deductedUnits'>;

function getStock(state: DayState, supplementId: string): Stock {
  const stock = state.stocks[supplementId];
  if (!stock) {
    throw new Error(`No stock exists for supplementId "${supplementId}"`);
  }
  return stock;
}

/** Applies `changes`, and records the difference in `stockUnits` as an event. */
function changeStock(
  state: DayState,
  changes: Partial<Stock>,
  reason: StockEvent['reason'],
  { supplement, timestamp, createId }: ChangeContext,
): DayState {
  const previousStock = getStock(state, supplement.id);
  const stock = { ...previousStock, ...changes };
  const delta = subtractDecimals(
    stock.stockUnits ?? '0',
    previousStock.stockUnits ?? '0',
  );
  const event = {
    id: createId(),
    supplementId: supplement.id,
    delta,
    reason,
    at: timestamp,
  };
  return {
    ...state,
    stocks: { ...state.stocks, [supplement.id]: stock },
    stockEvents: isZero(delta)
      ? state.stockEvents
      : [...state.stockEvents, event],
  };
}

/**
 * The stock that a log of `date` draws on. Null when stock is not counted, was
 * counted after that date, or is counted in another unit than that date's.
 */
export function getAffectedStockUnits(
  supplement: Supplement,
  { stockUnits, lastCountDate }: Stock,
  date: LocalDate,
): Decimal | null {
  return isInStockUnit(supplement, date) && date >= (lastCountDate ?? date)
    ? stockUnits
    : null;
}

function getTakenUnits(doseLog: DoseLogInput | undefined): Decimal {
  return doseLog?.status === 'taken' ? doseLog.units : '0';
}

/** Moves stock for a log that changes from `previousLog` to `takenUnits`. */
function reconcileStock(
  state: DayState,
  previousLog: DoseLog | undefined,
  takenUnits: Decimal,
  context: ChangeContext,
): { state: DayState; deductedUnits: Decimal } {
  const { supplement } = context;
  const previousDeduction = previousLog?.deductedUnits ?? '0';
  const stockUnits = getAffectedStockUnits(
    supplement,
    getStock(state, supplement.id),
    state.date,
  );
  if (stockUnits === null) {
    return { state, deductedUnits: previousDeduction };
  }

  const addedUnits = subtractDecimals(takenUnits, getTakenUnits(previousLog));
  const isIncrease = isGreaterThan(addedUnits, '0');
  const deductedUnits = isIncrease
    ? addDecimals(previousDeduction, getMinDecimal(addedUnits, stockUnits))
    : getMinDecimal(previousDeduction, takenUnits);
  const delta = subtractDecimals(previousDeduction, deductedUnits);
  const changes = { stockUnits: addDecimals(stockUnits, delta) };
  return {
    state: changeStock(state, changes, isIncrease ? 'dose' : 'undo', context),
    deductedUnits,
  };
}

/** Adds `input`, or replaces the log with its id. Stock follows, clamped at 0. */
export function upsertDoseLog(
  state: DayState,
  input: DoseLogInput,
  context: ChangeContext,
): DayState {
  const previousLog = state.doseLogs.find(({ id }) => id === input.id);
  const result = reconcileStock(
    state,
    previousLog,
    getTakenUnits(input),
    context,
  );
  const otherLogs = state.doseLogs.filter(doseLog => doseLog !== previousLog);
  const doseLog = { ...input, deductedUnits: result.deductedUnits };
  return { ...result.state, doseLogs: [...otherLogs, doseLog] };
}

/** Returns the log's `deductedUnits` to stock. An unknown id changes nothing. */
export function removeDoseLog(
  state: DayState,
  doseLogId: string,
  context: ChangeContext,
): DayState {
  const previousLog = state.doseLogs.find(({ id }) => id === doseLogId);
  if (!previousLog) {
    return state;
  }
  return {
    ...reconcileStock(state, previousLog, '0', context).state,
    doseLogs: state.doseLogs.filter(doseLog => doseLog !== previousLog),
  };
}

/** Reverses `removeDoseLog`, unless the log exists or its slot has been logged since. */
export function reinsertDoseLog(
  state: DayState,
  removedLog: DoseLog,
  context: ChangeContext,
): DayState {
  const getKey = ({ id, doseSlotId }: DoseLog): string => doseSlotId ?? id;
  if (state.doseLogs.some(doseLog => getKey(doseLog) === getKey(removedLog))) {
    return state;
  }
  const result = reconcileStock(
    state,
    undefined,
    removedLog.deductedUnits,
    context,
  );
  const doseLog = { ...removedLog, deductedUnits: result.deductedUnits };
  return { ...result.state, doseLogs: [...state.doseLogs, doseLog] };
}

/** A refill of uncounted stock starts the count. */
export function applyRefill(
  state: DayState,
  units: Decimal,
  context: ChangeContext,
): DayState {
  const { stockUnits, lastCountDate } = getStock(state, context.supplement.id);
  const changes = {
    stockUnits: addDecimals(stockUnits ?? '0', units),
    lastRefill: { date: state.date, units },
    lastCountDate: stockUnits === null ? state.date : lastCountDate,
  };
  return changeStock(state, changes, 'refill', context);
}

/** Sets an absolute count. Null stops counting. */
export function applyCount(
  state: DayState,
  stockUnits: Decimal | null,
  context: ChangeContext,
): DayState {
  return changeStock(
    state,
    { stockUnits, lastCountDate: state.date },
    'adjust',
    context,
  );
}
