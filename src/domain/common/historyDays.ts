import { sumBy } from 'es-toolkit/math';
import type { History, HistoryDay } from '../../types/history.type';
import type { LocalDate } from '../../types/primitive.type';
import { getMonth } from './localDate';

const EMPTY_DAY: HistoryDay = { doseLogs: [], stockEvents: [] };

export function getHistoryDay(history: History, date: LocalDate): HistoryDay {
  return history[getMonth(date)]?.[date] ?? EMPTY_DAY;
}

/** `history` must hold the month of `date` if storage does, or that month is overwritten. */
export function updateHistoryDay(
  history: History,
  date: LocalDate,
  changes: Partial<HistoryDay>,
): History {
  const month = getMonth(date);
  const day = { ...getHistoryDay(history, date), ...changes };
  return { ...history, [month]: { ...history[month], [date]: day } };
}

export function countDoseLogs(history: History): number {
  return sumBy(
    Object.values(history).flatMap(historyMonth => Object.values(historyMonth)),
    day => day.doseLogs.length,
  );
}
