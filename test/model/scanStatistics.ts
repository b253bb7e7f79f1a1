import type { LocalDateTime } from '../../src/types/primitive.type';
import type { Phase, Schedule } from '../../src/types/schedule.type';
import type { UserData } from '../../src/types/userData.type';

// The adherence rules as a day-by-day scan of the logs. It is a test oracle, so
// it imports no code from src/.

const MILLISECONDS_PER_DAY = 86_400_000;
const FUTURE_DAY_COUNT = 5;

function shiftDate(date: string, dayCount: number) {
  const timestamp = Date.parse(date) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(timestamp).toISOString().slice(0, 10);
}

function isWithin(date: string, startDate: string, endDate: string | null) {
  return startDate <= date && (endDate === null || date <= endDate);
}

function matchesPattern(phase: Phase, startDate: string, date: string) {
  const dayIndex =
    (Date.parse(date) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
  if (phase.type === 'weekdays') {
    return phase.weekdays.includes(new Date(date).getUTCDay());
  }
  if (phase.type === 'cycle') {
    const { cycleOnDays, cycleOffDays } = phase;
    return dayIndex % (cycleOnDays + cycleOffDays) < cycleOnDays;
  }
  return phase.type === 'daily' || dayIndex % phase.intervalDays === 0;
}

function scanSlots(schedule: Schedule, date: string) {
  const datedPhases = [
    { phase: schedule as Phase, startDate: schedule.startDate },
  ];
  for (const phase of schedule.laterPhases ?? []) {
    datedPhases.push({
      phase,
      startDate: shiftDate(
        datedPhases.at(-1)!.startDate,
        phase.startsAfterDays,
      ),
    });
  }
  const current = datedPhases
    .filter(({ startDate }) => isWithin(date, startDate, schedule.endDate))
    .at(-1);
  return current && matchesPattern(current.phase, current.startDate, date)
    ? current.phase.doseSlots
    : [];
}

function scanDay({ supplements, history }: UserData, date: string) {
  const doseLogs = history[date.slice(0, 7)]?.[date]?.doseLogs ?? [];
  const loggedSlots = doseLogs
    .filter(({ doseSlotId }) => doseSlotId !== null)
    .map(({ status }) => ({ status, time: '', isOptional: false }));
  const unloggedSlots = Object.values(supplements).flatMap(
    ({ revisions, pauses, optionalSlots }) => {
      const schedule = revisions
        .filter(({ effectiveFrom, effectiveUntil }) =>
          isWithin(date, effectiveFrom, effectiveUntil),
        )
        .at(-1)?.schedule;
      if (
        !schedule ||
        pauses.some(({ startDate, endDate }) =>
          isWithin(date, startDate, endDate),
        )
      ) {
        return [];
      }
      return scanSlots(schedule, date)
        .filter(
          ({ id }) => !doseLogs.some(({ doseSlotId }) => doseSlotId === id),
        )
        .map(({ time }) => ({
          status: undefined,
          time,
          isOptional: optionalSlots.some(
            slot => slot.date === date && slot.time === time,
          ),
        }));
    },
  );
  const listedSlots = [...loggedSlots, ...unloggedSlots];
  return {
    date,
    listedSlots,
    dueSlots: listedSlots.filter(slot => !slot.isOptional),
    takenCount: loggedSlots.filter(slot => slot.status === 'taken').length,
    hasTakenDose: doseLogs.some(({ status }) => status === 'taken'),
  };
}

type ScannedDay = ReturnType<typeof scanDay>;

function getStatus(
  { date, listedSlots, dueSlots, takenCount, hasTakenDose }: ScannedDay,
  today: string,
) {
  const slots = date === today ? listedSlots : dueSlots;
  if (slots.length === 0) {
    return hasTakenDose ? 'extraOnly' : 'none';
  }
  if (date > today) {
    return 'upcoming';
  }
  if (takenCount === 0) {
    return date === today && slots.some(({ status }) => !status)
      ? 'upcoming'
      : 'missed';
  }
  return takenCount === slots.length ? 'full' : 'partial';
}

function getStreaks(elapsedDays: ScannedDay[], today: string) {
  let currentStreak = 0;
  let longestStreak = 0;
  for (const { date, dueSlots, takenCount } of elapsedDays) {
    if (takenCount > 0 && takenCount === dueSlots.length) {
      currentStreak += 1;
    } else if (takenCount < dueSlots.length && date < today) {
      currentStreak = 0;
    }
    longestStreak = Math.max(longestStreak, currentStreak);
  }
  return { currentStreak, longestStreak };
}

function getCompletion(elapsedDays: ScannedDay[], now: LocalDateTime) {
  const countedSlots = elapsedDays.flatMap(({ date, dueSlots, listedSlots }) =>
    date < now.date
      ? dueSlots
      : listedSlots.filter(({ status, time }) => status || time < now.time),
  );
  return {
    takenCount: countedSlots.filter(({ status }) => status === 'taken').length,
    dueCount: countedSlots.length,
  };
}

export function scanStatistics(
  userData: UserData,
  now: LocalDateTime,
  completionDayCounts: number[],
) {
  const firstDate = [
    now.date,
    ...Object.values(userData.supplements).flatMap(({ revisions }) =>
      revisions.map(({ effectiveFrom }) => effectiveFrom),
    ),
  ].sort()[0]!;
  const lastDate = shiftDate(now.date, FUTURE_DAY_COUNT);
  const days: ScannedDay[] = [];
  for (let date = firstDate; date <= lastDate; date = shiftDate(date, 1)) {
    days.push(scanDay(userData, date));
  }
  const elapsedDays = days.filter(({ date }) => date <= now.date);
  return {
    dayStatuses: days.map(day => ({
      date: day.date,
      status: getStatus(day, now.date),
    })),
    ...getStreaks(elapsedDays, now.date),
    completions: completionDayCounts.map(dayCount =>
      getCompletion(elapsedDays.slice(-dayCount), now),
    ),
  };
}
