import type { LocalDateTime } from '../../src/types/primitive.type';
import type { Schedule } from '../../src/types/schedule.type';
import type { UserData } from '../../src/types/userData.type';

// The adherence rules as a day-by-day scan of the logs. It is a test oracle, so
// it imports no code from src/.

const MILLISECONDS_PER_DAY = 86_400_000;
const FUTURE_DAY_COUNT = 5;

function shiftDate(date: string, dayCount: number) {
  const timestamp = Date.parse(date) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(timestamp).toISOString().slice(0, 10);
}

function isScheduled(schedule: Schedule, date: string) {
  const dayIndex =
    (Date.parse(date) - Date.parse(schedule.startDate)) / MILLISECONDS_PER_DAY;
  if (dayIndex < 0 || (schedule.endDate !== null && date > schedule.endDate)) {
    return false;
  }
  if (schedule.type === 'weekdays') {
    return schedule.weekdays.includes(new Date(date).getUTCDay());
  }
  if (schedule.type === 'cycle') {
    const { cycleOnDays, cycleOffDays } = schedule;
    return dayIndex % (cycleOnDays + cycleOffDays) < cycleOnDays;
  }
  return schedule.type === 'daily' || dayIndex % schedule.intervalDays === 0;
}

function scanDay({ supplements, history }: UserData, date: string) {
  const doseLogs = history[date.slice(0, 7)]?.[date]?.doseLogs ?? [];
  const listedSlots = supplements.flatMap(({ revisions, activations }) => {
    const revision = revisions
      .filter(({ effectiveFrom }) => effectiveFrom <= date)
      .at(-1);
    if (
      revision?.status !== 'active' ||
      !revision.schedule ||
      !isScheduled(revision.schedule, date)
    ) {
      return [];
    }
    return revision.schedule.doseSlots.map(({ id, time }) => ({
      time,
      status: doseLogs.find(({ doseSlotId }) => doseSlotId === id)?.status,
      isOptional: activations.some(
        activation => activation.date === date && time < activation.time,
      ),
    }));
  });
  const dueSlots = listedSlots.filter(
    slot => slot.status === 'taken' || !slot.isOptional,
  );
  const takenCount = dueSlots.filter(slot => slot.status === 'taken').length;
  return { date, listedSlots, dueSlots, takenCount };
}

type ScannedDay = ReturnType<typeof scanDay>;

function getStatus(
  { date, listedSlots, dueSlots, takenCount }: ScannedDay,
  today: string,
) {
  if (date > today || (date === today && takenCount === 0)) {
    return listedSlots.length > 0 ? 'upcoming' : 'none';
  }
  if (takenCount === 0) {
    return dueSlots.length > 0 ? 'missed' : 'none';
  }
  return takenCount === dueSlots.length ? 'full' : 'partial';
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
  const countedSlots = elapsedDays.flatMap(({ date, dueSlots }) =>
    dueSlots.filter(
      ({ status, time }) => date < now.date || status || time < now.time,
    ),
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
    ...userData.supplements.map(({ revisions }) => revisions[0]!.effectiveFrom),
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
