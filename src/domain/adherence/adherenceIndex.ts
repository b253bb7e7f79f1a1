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

function indexTakenLogs(
  historyMonth: HistoryMonth,
): Pick<MonthIndex, 'extraDoseDays' | 'takenSupplementIds'> {
  const extraDoseDates: LocalDate[] = [];
  const supplementIds = new Set<string>();
  for (const [date, { doseLogs }] of Object.entries(historyMonth)) {
    const takenLogs = doseLogs.filter(({ status }) => status === 'taken');
    takenLogs.forEach(({ supplementId }) => supplementIds.add(supplementId));
    if (takenLogs.some(({ doseSlotId }) => doseSlotId === null)) {
      extraDoseDates.push(date);
    }
  }
  return {
    extraDoseDays: extraDoseDates.sort().map(getDayOfMonth),
    takenSupplementIds: [...supplementIds].sort(),
  };
}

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
  return { takenCounts, dueCounts, ...indexTakenLogs(historyMonth) };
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
