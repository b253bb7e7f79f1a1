import { keyBy } from 'es-toolkit/array';
import { getTrackedRange } from '../../src/domain/adherence/streaks';
import {
  isGreaterThan,
  multiplyDecimals,
} from '../../src/domain/common/decimal';
import { getHistoryDay } from '../../src/domain/common/historyDays';
import { getMonth, listDates } from '../../src/domain/common/localDate';
import {
  MILLISECONDS_PER_MINUTE,
  toMinuteOfDay,
  toTimestamp,
} from '../../src/domain/common/localTime';
import { listScheduledDoses } from '../../src/domain/doses/doses';
import { applyLogChange } from '../../src/domain/doses/logChanges';
import { isInUseOnDate } from '../../src/domain/schedule/dueDays';
import {
  applyCount,
  applyRefill,
  getStock,
  UNCOUNTED_STOCK,
  type ChangeContext,
} from '../../src/domain/stock/stockCounts';
import { getRevisionOnDate } from '../../src/domain/supplements/revisions';
import { createId } from '../../src/helpers/id.helper';
import { readClock } from '../../src/store/thunks/clockThunks';
import type {
  Dose,
  DoseLog,
  History,
  Ledger,
} from '../../src/types/history.type';
import type { Decimal, LocalDate } from '../../src/types/primitive.type';
import type { Clock } from '../../src/types/services.type';
import type { Pack } from '../../src/types/stock.type';
import type { Supplement } from '../../src/types/supplement.type';
import type { UserData } from '../../src/types/userData.type';
import { createEmptyUserData } from './createSampleProfile';

const REFILL_THRESHOLD_DOSES = '12';
const REFILL_SIZE_DOSES = '90';
const LOG_DELAY_MINUTES = 4;
const EXTRA_DOSE_TIME = '23:00';

/** How the simulated user behaves. */
export interface UsagePattern {
  /** `pending` leaves the dose unlogged. */
  getStatus: (dose: Dose) => Dose['status'];
  getPack?: (supplement: Supplement) => Pack | undefined;
  /** A count that the user makes at the start of `date`. */
  getRecount?: (supplement: Supplement, date: LocalDate) => Decimal | undefined;
  /** Called once per date and supplement. Ignored for a supplement that is not in use. */
  takesExtraDose?: () => boolean;
}

function createExtraDose(supplement: Supplement, date: LocalDate): Dose {
  const revision = getRevisionOnDate(supplement, date);
  return {
    id: createId(),
    plannedDate: date,
    supplement,
    revision,
    doseSlot: null,
    doseLog: null,
    status: 'taken',
    isOptional: false,
    units: revision.servingSize,
    time: EXTRA_DOSE_TIME,
    minuteOffset: toMinuteOfDay(EXTRA_DOSE_TIME),
  };
}

function refillIfLow(
  ledger: Ledger,
  { units }: Dose,
  context: ChangeContext,
): Ledger {
  const { stockUnits } = getStock(ledger, context.supplement.id);
  return isGreaterThan(
    multiplyDecimals(units, REFILL_THRESHOLD_DOSES),
    stockUnits ?? '0',
  )
    ? applyRefill(ledger, multiplyDecimals(units, REFILL_SIZE_DOSES), context)
    : ledger;
}

function logDose(
  ledger: Ledger,
  dose: Dose,
  outcome: Pick<DoseLog, 'status' | 'utcOffsetMinutes'>,
  context: ChangeContext,
): Ledger {
  const { supplement, revision, units, plannedDate } = dose;
  const doseLog = {
    id: createId(),
    supplementId: supplement.id,
    doseSlotId: dose.doseSlot?.id ?? null,
    revisionIndex: supplement.revisions.indexOf(revision),
    plannedDate,
    ...outcome,
    takenAt: outcome.status === 'taken' ? context.timestamp : null,
    units,
    deductedUnits: units,
    createdAt: context.timestamp,
  };
  return applyLogChange(ledger, { before: null, after: doseLog }, context);
}

/**
 * Logs every slot up to the present with the app's own rules. Stock is refilled
 * before it runs out, except after a recount.
 */
export function simulateUsage(
  supplements: Supplement[],
  clock: Clock,
  { getStatus, getPack, getRecount, takesExtraDose }: UsagePattern,
): UserData {
  const reading = readClock(clock);
  const history: History = {};
  const recountedSupplements = new Set<Supplement>();
  let stocks = Object.fromEntries(
    supplements.map(supplement => [
      supplement.id,
      { ...UNCOUNTED_STOCK, pack: getPack?.(supplement) ?? null },
    ]),
  );

  for (const date of listDates(
    getTrackedRange(supplements, reading.now.date),
  )) {
    const now = { date, time: '00:00' };
    const midnight = toTimestamp(now, clock);
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(midnight);
    let ledger: Ledger = { history: {}, stocks };
    for (const supplement of supplements) {
      const count = getRecount?.(supplement, date);
      if (count !== undefined) {
        ledger = applyCount(ledger, count, {
          supplement,
          now,
          timestamp: midnight,
          createId,
        });
        recountedSupplements.add(supplement);
      }
    }
    const extraDoses = supplements
      .filter(
        supplement => takesExtraDose?.() && isInUseOnDate(supplement, date),
      )
      .map(supplement => createExtraDose(supplement, date));
    for (const dose of [
      ...listScheduledDoses(supplements, date),
      ...extraDoses,
    ]) {
      const { supplement, minuteOffset } = dose;
      const status = dose.doseSlot ? getStatus(dose) : dose.status;
      const timestamp =
        midnight + (minuteOffset + LOG_DELAY_MINUTES) * MILLISECONDS_PER_MINUTE;
      if (status !== 'pending' && timestamp <= reading.timestamp) {
        const context = { supplement, now, timestamp, createId };
        const refilledLedger = recountedSupplements.has(supplement)
          ? ledger
          : refillIfLow(ledger, dose, context);
        ledger = logDose(
          refilledLedger,
          dose,
          { status, utcOffsetMinutes },
          context,
        );
      }
    }
    stocks = ledger.stocks;
    const historyMonth = (history[getMonth(date)] ??= {});
    historyMonth[date] = getHistoryDay(ledger.history, date);
  }
  return {
    ...createEmptyUserData(reading.now.date),
    supplements: keyBy(supplements, ({ id }) => id),
    stocks,
    history,
    lastChange: reading,
  };
}
