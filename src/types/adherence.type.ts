import type { Dose, MonthIndex } from './history.type';
import type { LocalDateTime, LocalMonth } from './primitive.type';
import type { Supplement } from './supplement.type';

/** All that streaks, completion and the calendar read. It includes deleted supplements. */
export interface AdherenceSource {
  supplements: readonly Supplement[];
  getMonthIndex: (month: LocalMonth) => MonthIndex;
}

/** `extraOnly` is a day with nothing due on which an extra or as-needed dose was taken. */
export type DayStatus =
  'full' | 'partial' | 'missed' | 'none' | 'extraOnly' | 'upcoming';

export interface Completion {
  takenCount: number;
  dueCount: number;
}

/** The day in progress, whose figures depend on the time and come from its doses. */
export interface CurrentDay {
  now: LocalDateTime;
  todayDoses: readonly Dose[];
}
