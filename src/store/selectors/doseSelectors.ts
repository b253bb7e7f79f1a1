import { addDays, getMonth } from '../../domain/common/localDate';
import {
  findNextScheduledDose,
  getLogDateTime,
  isInFollowingNight,
  listDoses,
  listScheduledDoses,
} from '../../domain/doses/doses';
import { getRevisionOnDate } from '../../domain/supplements/revisions';
import type {
  Dose,
  DoseLog,
  DoseLogLookup,
  History,
} from '../../types/history.type';
import type { LocalDate, LocalMonth } from '../../types/primitive.type';
import type { RootState } from '../rootReducer';
import {
  createAppSelector,
  selectActiveSupplements,
  selectAllSupplements,
  selectNow,
  selectToday,
} from './baseSelectors';

const NO_LOGS: readonly DoseLog[] = [];

function getDoseLogs(history: History, date: LocalDate): readonly DoseLog[] {
  return history[getMonth(date)]?.[date]?.doseLogs ?? NO_LOGS;
}

/** A month that was never stored has nothing to load. */
export const selectIsMonthLoaded = (
  state: RootState,
  month: LocalMonth,
): boolean => month in state.history || !(month in state.adherenceIndex);

export const selectDoseLogs = (
  state: RootState,
  date: LocalDate,
): readonly DoseLog[] => getDoseLogs(state.history, date);

export const selectDoseLogLookup = createAppSelector(
  [state => state.history],
  (history): DoseLogLookup =>
    date =>
      getDoseLogs(history, date),
);

const selectDateArgument = (_state: RootState, date: LocalDate): LocalDate =>
  date;

const selectScheduledDoses = createAppSelector(
  [selectAllSupplements, selectDateArgument],
  listScheduledDoses,
);

/** Logging one slot keeps the identity of the other slots' doses. */
export const selectDoses = createAppSelector(
  [
    selectAllSupplements,
    selectDateArgument,
    selectDoseLogs,
    selectScheduledDoses,
  ],
  listDoses,
);

const selectYesterday = createAppSelector([selectToday], today =>
  addDays(today, -1),
);

const selectTomorrow = createAppSelector([selectToday], today =>
  addDays(today, 1),
);

export const selectTodayDoses = (state: RootState): Dose[] =>
  selectDoses(state, selectToday(state));

const selectFirstDoseAfterToday = createAppSelector(
  [selectActiveSupplements, selectTomorrow],
  findNextScheduledDose,
);

/** Today's next upcoming slot, else its first overdue one, else the first of a later date. */
export function selectNextDose(state: RootState): Dose | undefined {
  const pendingDoses = selectTodayDoses(state).filter(
    ({ status }) => status === 'pending',
  );
  return (
    pendingDoses.find(({ time }) => time >= selectNow(state).time) ??
    pendingDoses[0] ??
    selectFirstDoseAfterToday(state)
  );
}

/** A slot logged after midnight stays listed, so that a double tap cannot reach the next row. */
export const selectLateEveningDoses = createAppSelector(
  [state => selectDoses(state, selectYesterday(state)), selectNow],
  (doses, now) =>
    doses.filter(
      dose =>
        isInFollowingNight(dose, now) &&
        (!dose.doseLog || getLogDateTime(dose.doseLog).date === now.date),
    ),
);

export const selectAsNeededSupplements = createAppSelector(
  [selectActiveSupplements, selectToday],
  (supplements, today) =>
    supplements.filter(
      supplement => getRevisionOnDate(supplement, today).schedule === null,
    ),
);

/** Today, or the day after the supplement's last log, which travel can date tomorrow. */
export function selectEditDate(
  state: RootState,
  supplementId: string,
): LocalDate {
  const lastLoggedDate = [selectTomorrow(state), selectToday(state)].find(
    date =>
      selectDoseLogs(state, date).some(
        doseLog => doseLog.supplementId === supplementId,
      ),
  );
  return lastLoggedDate ? addDays(lastLoggedDate, 1) : selectToday(state);
}
