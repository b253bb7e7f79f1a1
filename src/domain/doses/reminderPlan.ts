import { groupBy, sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Dose, DoseLogLookup } from '../../types/history.type';
import type { LocalDate, Timestamp } from '../../types/primitive.type';
import type { Snooze } from '../../types/reminder.type';
import type { Supplement } from '../../types/supplement.type';
import { addDays } from '../common/localDate';
import {
  MILLISECONDS_PER_MINUTE,
  toLocalDateTime,
  toTimestamp,
  type TimeZone,
} from '../common/localTime';
import { findNextScheduledDose, iterateDueDates, listDoses } from './doses';

/** Android's limit on scheduled triggers. That of iOS is 64. */
const MAX_REMINDER_COUNT = 50;
const DEFAULT_SNOOZE_MINUTES = 15;
const FOLLOW_UP_COUNT = 2;
const MILLISECONDS_PER_HOUR = 60 * MILLISECONDS_PER_MINUTE;
/** Later reminders get no follow-ups, which would use up `MAX_REMINDER_COUNT`. */
const FOLLOW_UP_WINDOW_MS = 48 * MILLISECONDS_PER_HOUR;
/** A trigger that is still scheduled after this delay lost its alarm in a force-stop. */
const MAX_DELIVERY_DELAY_MS = 12 * MILLISECONDS_PER_HOUR;

interface ReminderPlanInput {
  supplements: readonly Supplement[];
  getDoseLogs: DoseLogLookup;
  snoozes: readonly Snooze[];
  /** Null disables follow-ups. */
  followUpMinutes: number | null;
  /** The reminders that the OS has yet to deliver. */
  scheduledIds: readonly string[];
  timestamp: Timestamp;
  timeZone: TimeZone;
}

export interface Reminder {
  id: string;
  triggerAt: Timestamp;
  plannedDate: LocalDate;
  /** The unlogged slots that it is about. Never empty. */
  doses: Dose[];
  isFollowUp: boolean;
}

export interface ReminderPlan {
  /** In order of `triggerAt`. */
  reminders: Reminder[];
  /** True when doses follow the last reminder, so the app must run again by then. */
  isTruncated: boolean;
}

export function getSnoozeMinutes(followUpMinutes: number | null): number {
  return followUpMinutes ?? DEFAULT_SNOOZE_MINUTES;
}

/** True when, at `timestamp`, `triggerAt` is too far in the past for a late delivery. */
export function isTriggerExpired(
  triggerAt: Timestamp,
  timestamp: Timestamp,
): boolean {
  return timestamp - triggerAt > MAX_DELIVERY_DELAY_MS;
}

/** An overdue reminder qualifies while it is scheduled, since inexact alarms fire late. */
function awaitsDelivery(
  { timestamp, scheduledIds }: ReminderPlanInput,
  { id, triggerAt }: Reminder,
): boolean {
  return (
    triggerAt > timestamp ||
    (scheduledIds.includes(id) && !isTriggerExpired(triggerAt, timestamp))
  );
}

function listPendingDoses(
  { supplements, getDoseLogs }: ReminderPlanInput,
  date: LocalDate,
): Dose[] {
  return listDoses(supplements, date, getDoseLogs(date)).filter(
    ({ status }) => status === 'pending',
  );
}

function isInSnooze(dose: Dose, snooze: Snooze): boolean {
  return (
    dose.plannedDate === snooze.plannedDate &&
    snooze.doseSlotIds.includes(dose.id)
  );
}

/** An optional slot was created after its time, so it had no reminder to repeat. */
function needsFollowUp({ snoozes }: ReminderPlanInput, dose: Dose): boolean {
  return !dose.isOptional && !snoozes.some(snooze => isInSnooze(dose, snooze));
}

function listFollowUps(
  { followUpMinutes, timestamp }: ReminderPlanInput,
  reminder: Reminder,
  followUpCount: number,
): Reminder[] {
  if (
    followUpMinutes === null ||
    reminder.triggerAt > timestamp + FOLLOW_UP_WINDOW_MS
  ) {
    return [];
  }
  const intervalMs = followUpMinutes * MILLISECONDS_PER_MINUTE;
  return range(1, followUpCount + 1).map(ordinal => ({
    ...reminder,
    id: `${reminder.id}:followUp${ordinal}`,
    triggerAt: reminder.triggerAt + ordinal * intervalMs,
    isFollowUp: true,
  }));
}

/** A snooze replaces the follow-ups of its doses, and counts as the first. */
function listSnoozeReminders(input: ReminderPlanInput): Reminder[] {
  return input.snoozes.flatMap(snooze => {
    const { plannedDate, doseSlotIds, triggerAt } = snooze;
    const reminder: Reminder = {
      id: `snooze:${plannedDate}:${doseSlotIds[0]}`,
      triggerAt,
      plannedDate,
      doses: listPendingDoses(input, plannedDate).filter(dose =>
        isInSnooze(dose, snooze),
      ),
      isFollowUp: false,
    };
    return [reminder, ...listFollowUps(input, reminder, FOLLOW_UP_COUNT - 1)];
  });
}

/** One reminder per time of day, with its follow-ups. */
function listDateReminders(
  input: ReminderPlanInput,
  date: LocalDate,
): Reminder[] {
  const dosesByTime = groupBy(
    listPendingDoses(input, date),
    ({ time }) => time,
  );
  return Object.entries(dosesByTime).flatMap(([time, doses]) => {
    const reminder: Reminder = {
      id: `dose:${date}:${time}`,
      triggerAt: toTimestamp({ date, time }, input.timeZone),
      plannedDate: date,
      doses,
      isFollowUp: false,
    };
    const followUpDoses = doses.filter(dose => needsFollowUp(input, dose));
    return [
      reminder,
      ...listFollowUps(
        input,
        { ...reminder, doses: followUpDoses },
        FOLLOW_UP_COUNT,
      ),
    ];
  });
}

/** The undelivered reminders of `input.supplements`, at most 50. */
export function buildReminderPlan(input: ReminderPlanInput): ReminderPlan {
  const { supplements, timestamp, timeZone } = input;
  const today = toLocalDateTime(
    timestamp,
    timeZone.getUtcOffsetMinutes(timestamp),
  ).date;
  const isRequired = (reminder: Reminder): boolean =>
    reminder.doses.length > 0 && awaitsDelivery(input, reminder);

  const candidates = listSnoozeReminders(input).filter(isRequired);
  let lastDate = today;
  // A follow-up or a late delivery of yesterday's reminder can fall after midnight.
  for (const date of iterateDueDates(supplements, addDays(today, -1))) {
    if (candidates.length > MAX_REMINDER_COUNT) {
      break;
    }
    candidates.push(...listDateReminders(input, date).filter(isRequired));
    lastDate = date;
  }
  return {
    reminders: sortBy(candidates, ['triggerAt']).slice(0, MAX_REMINDER_COUNT),
    isTruncated:
      candidates.length > MAX_REMINDER_COUNT ||
      findNextScheduledDose(supplements, addDays(lastDate, 1)) !== undefined,
  };
}
