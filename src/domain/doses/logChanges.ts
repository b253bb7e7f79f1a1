import type { DoseLog, History, Ledger } from '../../types/history.type';
import type { Decimal } from '../../types/primitive.type';
import type { Stock } from '../../types/stock.type';
import {
  addDecimals,
  compareDecimals,
  getMaxDecimal,
  getMinDecimal,
  subtractDecimals,
} from '../common/decimal';
import { getHistoryDay, updateHistoryDay } from '../common/historyDays';
import {
  changeStock,
  getStock,
  type ChangeContext,
} from '../stock/stockCounts';
import { getLogRevision, isInStockUnit } from '../supplements/revisions';

/** One log before and after a change. Null means that it does not exist. */
export interface LogChange {
  before: DoseLog | null;
  after: DoseLog | null;
}

type StockContext = Pick<ChangeContext, 'supplement' | 'timestamp'>;

/** True when `doseLog` was taken after the last count, in the unit of that count. */
export function affectsStock(
  doseLog: DoseLog,
  { stockUnits, countedAt }: Stock,
  { supplement, timestamp }: StockContext,
): boolean {
  if (
    stockUnits === null ||
    doseLog.takenAt === null ||
    !isInStockUnit(supplement, getLogRevision(supplement, doseLog))
  ) {
    return false;
  }
  // A count in the future was dated by a wrong clock, and must not freeze the stock.
  return (
    countedAt === null || countedAt > timestamp || doseLog.takenAt >= countedAt
  );
}

/** Like `affectsStock` for a stored log. A count at its exact instant is later if no event follows it. */
function isDeductedFromCount(
  ledger: Ledger,
  doseLog: DoseLog,
  context: ChangeContext,
): boolean {
  const stock = getStock(ledger, doseLog.supplementId);
  const lastEvent = getHistoryDay(
    ledger.history,
    doseLog.plannedDate,
  ).stockEvents.findLast(
    ({ supplementId }) => supplementId === doseLog.supplementId,
  );
  const isCountedAtSameInstant =
    doseLog.takenAt === stock.countedAt && lastEvent?.reason === 'adjust';
  return !isCountedAtSameInstant && affectsStock(doseLog, stock, context);
}

function replaceDoseLog(
  initialHistory: History,
  { before, after }: LogChange,
): History {
  let history = initialHistory;
  if (before) {
    const { doseLogs } = getHistoryDay(history, before.plannedDate);
    history = updateHistoryDay(history, before.plannedDate, {
      doseLogs: doseLogs.filter(({ id }) => id !== before.id),
    });
  }
  if (after) {
    const { doseLogs } = getHistoryDay(history, after.plannedDate);
    history = updateHistoryDay(history, after.plannedDate, {
      doseLogs: [...doseLogs, after],
    });
  }
  return history;
}

/**
 * Replaces `before` with `after`. Stock receives the `deductedUnits` of the first
 * and loses those of the second, which are reduced to what stock can cover.
 */
export function applyLogChange(
  ledger: Ledger,
  { before, after }: LogChange,
  context: ChangeContext,
): Ledger {
  const stock = getStock(ledger, context.supplement.id);
  const returnedUnits =
    before && isDeductedFromCount(ledger, before, context)
      ? before.deductedUnits
      : '0';
  const availableUnits = addDecimals(stock.stockUnits ?? '0', returnedUnits);
  const deductedUnits =
    after && affectsStock(after, stock, context)
      ? getMinDecimal(after.deductedUnits, availableUnits)
      : '0';

  const changedLedger = {
    history: replaceDoseLog(ledger.history, {
      before,
      after: after && { ...after, deductedUnits },
    }),
    stocks: ledger.stocks,
  };
  const direction = compareDecimals(deductedUnits, returnedUnits);
  return direction === 0
    ? changedLedger
    : changeStock(
        changedLedger,
        { stockUnits: subtractDecimals(availableUnits, deductedUnits) },
        direction > 0 ? 'dose' : 'undo',
        context,
      );
}

/**
 * The `deductedUnits` of `doseLog` after an edit to `units`. Units that empty stock
 * could not cover stay uncovered, so that the edit takes nothing from a later refill.
 */
export function getEditedDeduction(
  ledger: Ledger,
  doseLog: DoseLog,
  units: Decimal,
  context: StockContext,
): Decimal {
  if (!affectsStock(doseLog, getStock(ledger, doseLog.supplementId), context)) {
    return units;
  }
  const addedUnits = getMaxDecimal(subtractDecimals(units, doseLog.units), '0');
  return getMinDecimal(addDecimals(doseLog.deductedUnits, addedUnits), units);
}

export function findDoseLog(
  history: History,
  { id, plannedDate }: DoseLog,
): DoseLog | null {
  return (
    getHistoryDay(history, plannedDate).doseLogs.find(
      doseLog => doseLog.id === id,
    ) ?? null
  );
}

/** The change that undoes `change`. Null when its log has since been deleted, or its slot logged again. */
export function invertLogChange(
  history: History,
  { before, after }: LogChange,
): LogChange | null {
  if (after) {
    const currentLog = findDoseLog(history, after);
    return currentLog && { before: currentLog, after: before };
  }
  const getKey = ({ id, doseSlotId }: DoseLog): string => doseSlotId ?? id;
  const isKeyUnused =
    before &&
    getHistoryDay(history, before.plannedDate).doseLogs.every(
      doseLog => getKey(doseLog) !== getKey(before),
    );
  return isKeyUnused ? { before: null, after: before } : null;
}
