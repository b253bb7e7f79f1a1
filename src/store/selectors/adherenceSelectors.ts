import { memoize } from 'es-toolkit/function';
import { buildMonthIndex } from '../../domain/adherence/adherenceIndex';
import {
  getCompletionBySupplement,
  getCompletionPercent,
  getRecentCompletion,
} from '../../domain/adherence/completion';
import { getDayStatus } from '../../domain/adherence/dayStatus';
import {
  getCurrentStreak,
  getLongestStreak,
  getTrackedRange,
} from '../../domain/adherence/streaks';
import { getRangeEndingOn, listDates } from '../../domain/common/localDate';
import { listDoses } from '../../domain/doses/doses';
import type {
  AdherenceSource,
  Completion,
  CurrentDay,
  DayStatus,
} from '../../types/adherence.type';
import type { LocalDate, LocalMonth } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import type { RootState } from '../rootReducer';
import {
  createAppSelector,
  selectAllSupplements,
  selectNow,
  selectSupplementsByName,
  selectToday,
} from './baseSelectors';
import { selectDoseLogLookup, selectTodayDoses } from './doseSelectors';

/** The index of a month without records depends only on the supplements. */
const selectEmptyMonthIndexLookup = createAppSelector(
  [selectAllSupplements],
  supplements =>
    memoize((month: LocalMonth) => buildMonthIndex(month, {}, supplements)),
);

export const selectAdherenceSource = createAppSelector(
  [
    selectAllSupplements,
    state => state.adherenceIndex,
    selectEmptyMonthIndexLookup,
  ],
  (supplements, index, getEmptyMonthIndex): AdherenceSource => ({
    supplements,
    getMonthIndex: month => index[month] ?? getEmptyMonthIndex(month),
  }),
);

const selectCurrentDay = createAppSelector(
  [selectNow, selectTodayDoses],
  (now, todayDoses): CurrentDay => ({ now, todayDoses }),
);

export const selectDayStatus = (state: RootState, date: LocalDate): DayStatus =>
  getDayStatus(selectAdherenceSource(state), date, selectCurrentDay(state));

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

const selectDayCountArgument = (_state: RootState, dayCount: number): number =>
  dayCount;

/** Over the `dayCount` days that end today. */
export const selectRecentCompletion = createAppSelector(
  [selectAdherenceSource, selectDayCountArgument, selectCurrentDay],
  getRecentCompletion,
);

export const selectRecentCompletionPercent = (
  state: RootState,
  dayCount: number,
): number | null =>
  getCompletionPercent(selectRecentCompletion(state, dayCount));

export interface SupplementCompletion extends Completion {
  supplement: Supplement;
}

/** In alphabetical order. The months of the `dayCount` days that end today must be loaded. */
export const selectSupplementCompletions = createAppSelector(
  [
    selectSupplementsByName,
    selectDoseLogLookup,
    selectNow,
    selectDayCountArgument,
  ],
  (supplements, getDoseLogs, now, dayCount): SupplementCompletion[] => {
    const doses = listDates(getRangeEndingOn(now.date, dayCount)).flatMap(
      date => listDoses(supplements, date, getDoseLogs(date)),
    );
    const completions = getCompletionBySupplement(doses, now);
    return supplements.flatMap(supplement => {
      const completion = completions[supplement.id];
      return completion ? [{ supplement, ...completion }] : [];
    });
  },
);
