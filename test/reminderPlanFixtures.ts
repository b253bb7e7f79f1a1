import { FakeClock } from '../dev/fakes/FakeClock';
import { buildReminderPlan } from '../src/domain/doses/reminderPlan';

/** By default: on 11 January at 07:00 in UTC. */
export function buildTestReminderPlan(
  supplements,
  {
    date = '2027-01-11',
    time = '07:00',
    timeZone = 'UTC',
    doseLogs = [],
    snoozes = [],
    followUpMinutes = null,
    scheduledIds = [],
  } = {},
) {
  const clock = new FakeClock({ date, time }, timeZone);
  return buildReminderPlan({
    supplements,
    getDoseLogs: logDate =>
      doseLogs.filter(({ plannedDate }) => plannedDate === logDate),
    snoozes,
    followUpMinutes,
    scheduledIds,
    timestamp: clock.getTimestamp(),
    timeZone: clock,
  });
}

export function listUtcTimes({ reminders }) {
  return reminders.map(({ triggerAt }) =>
    new Date(triggerAt).toISOString().slice(0, 16),
  );
}

export function listNames({ doses }) {
  return doses.map(({ supplement }) => supplement.name);
}
