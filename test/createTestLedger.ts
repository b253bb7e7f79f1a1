import { getHistoryDay } from '../src/domain/common/historyDays';
import {
  applyLogChange,
  getEditedDeduction,
} from '../src/domain/doses/logChanges';
import {
  applyCount,
  applyRefill,
  getStock,
} from '../src/domain/stock/stockCounts';
import type { DoseLog, Ledger } from '../src/types/history.type';
import {
  buildClockReading,
  DEFAULT_DATE,
  type SupplementWithStock,
} from './builders/supplementBuilders';
import { buildDoseLog, buildUserData } from './builders/userDataBuilders';

/** Applies the changes of one supplement on one date, and holds the resulting ledger. */
export function createTestLedger(
  supplement: SupplementWithStock,
  date = DEFAULT_DATE,
) {
  const context = {
    ...buildClockReading(date, '00:00'),
    supplement,
    createId: () => 'event',
  };
  // Logs change after every count of a test.
  const logContext = { ...context, timestamp: Date.parse('2028-01-01') };
  let ledger: Ledger = buildUserData({ supplements: [supplement] });
  const getDay = () => getHistoryDay(ledger.history, date);
  const findLog = (id: string) =>
    getDay().doseLogs.find(doseLog => doseLog.id === id) ?? null;
  return {
    getDay,
    getStock: () => getStock(ledger, supplement.id),
    upsertLog(overrides: Partial<DoseLog>) {
      const doseLog = buildDoseLog(supplement, date, {
        id: 'log',
        ...overrides,
      });
      const before = findLog(doseLog.id);
      const deductedUnits = before
        ? getEditedDeduction(ledger, before, doseLog.units, logContext)
        : doseLog.units;
      ledger = applyLogChange(
        ledger,
        { before, after: { ...doseLog, deductedUnits } },
        logContext,
      );
    },
    removeLog(id = 'log') {
      ledger = applyLogChange(
        ledger,
        { before: findLog(id), after: null },
        logContext,
      );
    },
    refillStock(units: string) {
      ledger = applyRefill(ledger, units, context);
    },
    countStock(units: string) {
      ledger = applyCount(ledger, units, context);
    },
  };
}
