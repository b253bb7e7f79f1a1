import { groupBy, sortBy } from 'es-toolkit/array';
import type { Dose, DoseLogLookup } from '../../types/history.type';
import type { LocalDate, Timestamp } from '../../types/primitive.type';
import type { Snooze } from '../../types/reminder.type';
import type { Supplement } from '../../types/supplement.type';
import { addDays } from '../common/localDate';
import {
  toLocalDateTime,
  toTimestamp,
  type TimeZone,
} from '../common/localTime';
import { findNextScheduledDose, iterateDueDates, listDoses } from './doses';

/** Android's limit on pending triggers. That of iOS is 64. */
const MAX_REMINDER_COUNT = 50;

interface ReminderPlanInput {
  supplements: readonly Supplement[];
  getDoseLogs: DoseLogLookup;
  snoozes: readonly Snooze[];
  timestamp: Timestamp;
  timeZone: TimeZone;
}

export interface Reminder {
  id: string;
  triggerAt: Timestamp;
  plannedDate: LocalDate;
  /** The unlogged slots that it is about. Never empty. */
  doses: Dose[];
}

export interface ReminderPlan {
  /** In order of `triggerAt`. */
  reminders: Reminder[];
  /** True when doses follow the last reminder, so the app must run again by then. */
  isTruncated: boolean;
}

function listPendingDoses(
  { supplements, getDoseLogs }: ReminderPlanInput,
  date: LocalDate,
): Dose[] {
  return listDoses(supplements, date, getDoseLogs(date)).filter(
    ({ status }) => status === 'pending',
  );
}

function listSnoozeReminders(input: ReminderPlanInput): Reminder[] {
  return input.snoozes.map(({ plannedDate, doseSlotIds, triggerAt }) => ({
    id: `snooze:${plannedDate}:${doseSlotIds[0]}`,
    triggerAt,
    plannedDate,
    doses: listPendingDoses(input, plannedDate).filter(({ id }) =>
      doseSlotIds.includes(id),
    ),
  }));
}

/** One reminder per time of day. */
function listDateReminders(
  input: ReminderPlanInput,
  date: LocalDate,
): Reminder[] {
  const dosesByTime = groupBy(
    listPendingDoses(input, date),
    ({ time }) => time,
  );
  return Object.entries(dosesByTime).map(([time, doses]) => ({
    id: `dose:${date}:${time}`,
    triggerAt: toTimestamp({ date, time }, input.timeZone),
    plannedDate: date,
    doses,
  }));
}

/** The next reminders of `input.supplements`, at most 50. */
export function buildReminderPlan(input: ReminderPlanInput): ReminderPlan {
  const { supplements, timestamp, timeZone } = input;
  const today = toLocalDateTime(
    timestamp,
    timeZone.getUtcOffsetMinutes(timestamp),
  ).date;
  const isUpcoming = ({ triggerAt, doses }: Reminder): boolean =>
    triggerAt > timestamp && doses.length > 0;

  const candidates = listSnoozeReminders(input).filter(isUpcoming);
  let lastDate = today;
  for (const date of iterateDueDates(supplements, today)) {
    if (candidates.length > MAX_REMINDER_COUNT) {
      break;
    }
    candidates.push(...listDateReminders(input, date).filter(isUpcoming));
    lastDate = date;
  }
  return {
    reminders: sortBy(candidates, ['triggerAt']).slice(0, MAX_REMINDER_COUNT),
    isTruncated:
      candidates.length > MAX_REMINDER_COUNT ||
      findNextScheduledDose(supplements, addDays(lastDate, 1)) !== undefined,
  };
}
