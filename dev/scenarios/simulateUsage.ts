import { getTrackedRange } from '../../src/domain/adherence/adherence';
import {
  isGreaterThan,
  multiplyDecimals,
} from '../../src/domain/common/decimal';
import { getMonth, listDates } from '../../src/domain/common/localDate';
import {
  MILLISECONDS_PER_MINUTE,
  toTimestamp,
} from '../../src/domain/common/localTime';
import {
  applyCount,
  applyRefill,
  upsertDoseLog,
  type DayState,
} from '../../src/domain/doses/dayChanges';
import { listScheduledDoses } from '../../src/domain/doses/doses';
import { createId } from '../../src/helpers/id.helper';
import { readClock } from '../../src/store/thunks/clockThunks';
import type { Dose, History } from '../../src/types/history.type';
import type {
  Decimal,
  LocalDate,
  Timestamp,
} from '../../src/types/primitive.type';
import type { Clock } from '../../src/types/services.type';
import { stockSchema } from '../../src/types/stock.type';
import type {
  Supplement,
  SupplementWithStock,
} from '../../src/types/supplement.type';
import type { UserData } from '../../src/types/userData.type';
import { createSampleProfile } from './createSampleProfile';

const REFILL_THRESHOLD_DOSES = '12';
const REFILL_SIZE_DOSES = '90';
const LOG_DELAY_MINUTES = 4;

/** How the simulated user behaves. */
interface UsagePattern {
  /** `pending` leaves the dose unlogged. */
  getStatus: (dose: Dose) => Dose['status'];
  /** A count that the user makes at the start of `date`. */
  getRecount?: (supplement: Supplement, date: LocalDate) => Decimal | undefined;
}

function logDose(
  day: DayState,
  dose: Dose,
  log: {
    status: 'taken' | 'skipped';
    createdAt: Timestamp;
    utcOffsetMinutes: number;
  },
): DayState {
  const { supplement, units, plannedDate } = dose;
  const context = { supplement, timestamp: log.createdAt, createId };
  const needsRefill = isGreaterThan(
    multiplyDecimals(units, REFILL_THRESHOLD_DOSES),
    day.stocks[supplement.id]?.stockUnits ?? '0',
  );
  const isRecounted =
    day.stocks[supplement.id]?.lastCountDate !==
    supplement.activations[0]?.date;
  const refilledDay =
    needsRefill && !isRecounted
      ? applyRefill(day, multiplyDecimals(units, REFILL_SIZE_DOSES), context)
      : day;
  const doseLog = {
    id: createId(),
    supplementId: supplement.id,
    doseSlotId: dose.id,
    plannedDate,
    takenAt: log.status === 'taken' ? log.createdAt : null,
    units,
    ...log,
  };
  return upsertDoseLog(refilledDay, doseLog, context);
}

/**
 * Logs every slot up to the present with the app's own rules. Stock is refilled
 * before it runs out, except after a recount.
 */
export function simulateUsage(
  supplements: SupplementWithStock[],
  clock: Clock,
  { getStatus, getRecount }: UsagePattern,
): UserData {
  const { now, timestamp } = readClock(clock);
  const history: History = {};
  let stocks = Object.fromEntries(
    supplements.map(supplement => [
      supplement.id,
      stockSchema.parse(supplement),
    ]),
  );

  for (const date of listDates(getTrackedRange(supplements, now.date))) {
    const midnight = toTimestamp({ date, time: '00:00' }, clock);
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(midnight);
    let day: DayState = { date, stocks, doseLogs: [], stockEvents: [] };
    for (const supplement of supplements) {
      const count = getRecount?.(supplement, date);
      if (count !== undefined) {
        day = applyCount(day, count, {
          supplement,
          timestamp: midnight,
          createId,
        });
      }
    }
    for (const dose of listScheduledDoses(supplements, date)) {
      const status = getStatus(dose);
      const createdAt =
        midnight +
        (dose.minuteOffset + LOG_DELAY_MINUTES) * MILLISECONDS_PER_MINUTE;
      if (status !== 'pending' && createdAt <= timestamp) {
        day = logDose(day, dose, { status, createdAt, utcOffsetMinutes });
      }
    }
    stocks = day.stocks;
    const historyMonth = (history[getMonth(date)] ??= {});
    historyMonth[date] = {
      doseLogs: day.doseLogs,
      stockEvents: day.stockEvents,
    };
  }
  return {
    profile: createSampleProfile(now.date),
    supplements: supplements.map(supplement => ({
      ...supplement,
      ...stocks[supplement.id],
    })),
    history,
  };
}
