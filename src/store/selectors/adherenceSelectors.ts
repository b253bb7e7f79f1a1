import {
  getCompletionBySupplement,
  getCompletionPercent,
  getCurrentStreak,
  getLongestStreak,
  getTrackedRange,
  sumCompletions,
} from '../../domain/adherence/adherence';
import { getRangeEndingOn } from '../../domain/common/localDate';
import type { AdherenceSource } from '../../types/adherence.type';
import {
  createAppSelector,
  selectAllSupplements,
  selectNow,
  selectToday,
} from './baseSelectors';
import { selectTodayDoses } from './doseSelectors';

export const selectAdherenceSource = createAppSelector(
  [selectAllSupplements, state => state.adherenceIndex],
  (supplements, index): AdherenceSource => ({ supplements, index }),
);

const selectTrackedRange = createAppSelector(
  [selectAllSupplements, selectToday],
  getTrackedRange,
);

export const selectCurrentStreak = createAppSelector(
  [selectAdherenceSource, selectTrackedRange, selectToday],
  getCurrentStreak,
);

export const selectLongestStreak = createAppSelector(
  [selectAdherenceSource, selectTrackedRange],
  getLongestStreak,
);

/** Per supplement id, over the `dayCount` days that end today. */
export const selectRecentCompletions = createAppSelector(
  [
    selectAdherenceSource,
    selectNow,
    selectTodayDoses,
    (_state, dayCount: number) => dayCount,
  ],
  (source, now, todayDoses, dayCount) =>
    getCompletionBySupplement(source, getRangeEndingOn(now.date, dayCount), {
      now,
      todayDoses,
    }),
);

export const selectRecentCompletionPercent = createAppSelector(
  [selectRecentCompletions],
  completions => getCompletionPercent(sumCompletions(completions.values())),
);
