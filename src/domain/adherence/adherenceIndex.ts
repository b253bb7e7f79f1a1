import type {
  AdherenceIndex,
  HistoryMonth,
  MonthIndex,
} from '../../types/history.type';
import type { LocalDate, LocalMonth } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { getDayOfMonth, getMonthRange, listDates } from '../common/localDate';
import { listDoses } from '../doses/doses';
import { getCompletion } from './completion';

/** Recounts `dates` of a month in a copy of `monthIndex`. */
export function updateMonthIndex(
  monthIndex: MonthIndex,
  dates: readonly LocalDate[],
  historyMonth: HistoryMonth,
  supplements: readonly Supplement[],
): MonthIndex {
  const takenCounts = [...monthIndex.takenCounts];
  const dueCounts = [...monthIndex.dueCounts];

  for (const date of dates) {
    const doses = listDoses(
      supplements,
      date,
      historyMonth[date]?.doseLogs ?? [],
    );
    const { takenCount, dueCount } = getCompletion(
      doses.filter(({ isOptional }) => !isOptional),
    );
    const dayIndex = getDayOfMonth(date) - 1;
    takenCounts[dayIndex] = takenCount;
    dueCounts[dayIndex] = dueCount;
  }
  const extraDoseDates = new Set<LocalDate>();
  const takenSupplementIds = new Set<string>();
  for (const { doseLogs } of Object.values(historyMonth)) {
    for (const { status, supplementId, doseSlotId, plannedDate } of doseLogs) {
      if (status === 'taken') {
        takenSupplementIds.add(supplementId);
        if (doseSlotId === null) {
          extraDoseDates.add(plannedDate);
        }
      }
    }
  }
  return {
    takenCounts,
    dueCounts,
    extraDoseDays: [...extraDoseDates].sort().map(getDayOfMonth),
    takenSupplementIds: [...takenSupplementIds].sort(),
  };
}

export function buildMonthIndex(
  month: LocalMonth,
  historyMonth: HistoryMonth,
  supplements: readonly Supplement[],
): MonthIndex {
  return updateMonthIndex(
    {
      takenCounts: [],
      dueCounts: [],
      extraDoseDays: [],
      takenSupplementIds: [],
    },
    listDates(getMonthRange(month)),
    historyMonth,
    supplements,
  );
}

export function hasTakenDoses(
  supplementId: string,
  index: AdherenceIndex,
): boolean {
  return Object.values(index).some(({ takenSupplementIds }) =>
    takenSupplementIds.includes(supplementId),
  );
}
