import type { AdherenceIndex } from './history.type';
import type { Supplement } from './supplement.type';

/** All that streaks, completion and the calendar read. It includes deleted supplements. */
export interface AdherenceSource {
  supplements: readonly Supplement[];
  index: AdherenceIndex;
}

export type DayStatus = 'full' | 'partial' | 'missed' | 'none' | 'upcoming';

export interface Completion {
  takenCount: number;
  dueCount: number;
}
