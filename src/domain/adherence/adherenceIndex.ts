import type {
  AdherenceIndex,
  HistoryDay,
  HistoryMonth,
  MonthIndex,
} from '../../types/history.type';
import type { LocalDate } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { listSlotIds } from '../supplements/revisions';
import { getDayBit } from './dayMask';

/** Replaces what `monthIndex` says about `date` with the taken logs of `day`. */
export function updateMonthIndex(
  monthIndex: MonthIndex,
  date: LocalDate,
  day: HistoryDay,
): MonthIndex {
  const dayBit = getDayBit(date);
  const updatedIndex: MonthIndex = {};
  for (const [key, takenDays] of Object.entries(monthIndex)) {
    if (takenDays !== dayBit) {
      updatedIndex[key] = takenDays & ~dayBit;
    }
  }
  for (const { status, doseSlotId, supplementId } of day.doseLogs) {
    if (status === 'taken') {
      const key = doseSlotId ?? supplementId;
      updatedIndex[key] = (updatedIndex[key] ?? 0) | dayBit;
    }
  }
  return updatedIndex;
}

export function buildMonthIndex(historyMonth: HistoryMonth): MonthIndex {
  return Object.entries(historyMonth).reduce<MonthIndex>(
    (monthIndex, [date, day]) => updateMonthIndex(monthIndex, date, day),
    {},
  );
}

export function hasTakenDoses(
  supplement: Supplement,
  index: AdherenceIndex,
): boolean {
  const keys = [supplement.id, ...listSlotIds(supplement)];
  return Object.values(index).some(monthIndex =>
    keys.some(key => key in monthIndex),
  );
}
