import type {
  AdherenceSource,
  Completion,
  CurrentDay,
  DayStatus,
} from '../../types/adherence.type';
import type { LocalDate } from '../../types/primitive.type';
import { getDayOfMonth, getMonth } from '../common/localDate';
import { getCompletion } from './completion';

function toDayStatus(
  { takenCount, dueCount }: Completion,
  hasUpcomingDose: boolean,
): DayStatus {
  if (dueCount === 0) {
    return 'none';
  }
  if (takenCount === 0) {
    return hasUpcomingDose ? 'upcoming' : 'missed';
  }
  return takenCount === dueCount ? 'full' : 'partial';
}

function getSlotStatus(
  source: AdherenceSource,
  date: LocalDate,
  { now, todayDoses }: CurrentDay,
): DayStatus {
  if (date === now.date) {
    return toDayStatus(
      getCompletion(todayDoses),
      todayDoses.some(({ status }) => status === 'pending'),
    );
  }
  const { takenCounts, dueCounts } = source.getMonthIndex(getMonth(date));
  const dayIndex = getDayOfMonth(date) - 1;
  // A log that travel dated in the future counts only when its date arrives.
  const isFuture = date > now.date;
  return toDayStatus(
    {
      takenCount: isFuture ? 0 : (takenCounts[dayIndex] ?? 0),
      dueCount: dueCounts[dayIndex] ?? 0,
    },
    isFuture,
  );
}

export function getDayStatus(
  source: AdherenceSource,
  date: LocalDate,
  currentDay: CurrentDay,
): DayStatus {
  const status = getSlotStatus(source, date, currentDay);
  const { extraDoseDays } = source.getMonthIndex(getMonth(date));
  return status === 'none' && extraDoseDays.includes(getDayOfMonth(date))
    ? 'extraOnly'
    : status;
}
