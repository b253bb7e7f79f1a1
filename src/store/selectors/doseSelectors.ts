import { getHistoryDay } from '../../domain/common/historyDays';
import { addDays } from '../../domain/common/localDate';
import { listDoses, removeExpiredDoses } from '../../domain/doses/doses';
import type { Dose, DoseLog, DoseLogLookup } from '../../types/history.type';
import type { LocalDate, LocalMonth } from '../../types/primitive.type';
import type { RootState } from '../rootReducer';
import {
  createAppSelector,
  selectAllSupplements,
  selectToday,
} from './baseSelectors';

/** A month that was never stored has nothing to load. */
export const selectIsMonthLoaded = (
  state: RootState,
  month: LocalMonth,
): boolean => month in state.history || !(month in state.adherenceIndex);

export const selectDoseLogs = (
  state: RootState,
  date: LocalDate,
): readonly DoseLog[] => getHistoryDay(state.history, date).doseLogs;

export const selectDoseLogLookup = createAppSelector(
  [state => state.history],
  (history): DoseLogLookup =>
    date =>
      getHistoryDay(history, date).doseLogs,
);

const selectDateArgument = (_state: RootState, date: LocalDate): LocalDate =>
  date;

export const selectDoses = createAppSelector(
  [selectAllSupplements, selectDateArgument, selectDoseLogs, selectToday],
  (supplements, date, doseLogs, today) =>
    removeExpiredDoses(listDoses(supplements, date, doseLogs), today),
);

export const selectYesterday = createAppSelector([selectToday], today =>
  addDays(today, -1),
);

export const selectTomorrow = createAppSelector([selectToday], today =>
  addDays(today, 1),
);

export const selectTodayDoses = (state: RootState): Dose[] =>
  selectDoses(state, selectToday(state));

export const selectDose = (
  state: RootState,
  date: LocalDate,
  doseId: string,
): Dose | undefined => selectDoses(state, date).find(({ id }) => id === doseId);
