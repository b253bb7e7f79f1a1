import { getMonth } from '../../domain/common/localDate';
import type { ChangeContext, DayState } from '../../domain/doses/dayChanges';
import { createId } from '../../helpers/id.helper';
import type { LocalDate, LocalMonth } from '../../types/primitive.type';
import { dayChanged } from '../actions';
import type { AppThunk, RootState } from '../rootReducer';
import { requireSupplement } from '../selectors/baseSelectors';
import { selectIsMonthLoaded } from '../selectors/doseSelectors';
import { historyMonthLoaded } from '../slices/historyReducers';

type DayChange = (
  day: DayState,
  createContext: (supplementId: string) => ChangeContext,
) => DayState;

export const loadHistoryMonths =
  (months: readonly LocalMonth[]): AppThunk =>
  async (dispatch, getState, { repository }) => {
    for (const month of months) {
      if (!selectIsMonthLoaded(getState(), month)) {
        await repository.loadHistoryMonth(month, historyMonth =>
          dispatch(historyMonthLoaded({ month, historyMonth })),
        );
      }
    }
  };

function getDayState(state: RootState, date: LocalDate): DayState {
  const month = getMonth(date);
  if (!selectIsMonthLoaded(state, month)) {
    throw new Error(
      `Month ${month} is not loaded, so a change would overwrite it`,
    );
  }
  const day = state.history[month]?.[date] ?? { doseLogs: [], stockEvents: [] };
  return { ...day, date, stocks: state.stocks };
}

/**
 * The only way to change logs or stock. It loads the month of `date` first, then
 * runs `changeDay` synchronously on the latest state. What `afterChange`
 * dispatches reaches storage in the same write.
 */
export const updateHistoryMonth =
  (date: LocalDate, changeDay: DayChange, afterChange?: () => void): AppThunk =>
  async (dispatch, getState, { clock }) => {
    if (!selectIsMonthLoaded(getState(), getMonth(date))) {
      await dispatch(loadHistoryMonths([getMonth(date)]));
    }
    const day = getDayState(getState(), date);
    const changedDay = changeDay(day, supplementId => ({
      supplement: requireSupplement(getState(), supplementId),
      timestamp: clock.getTimestamp(),
      createId,
    }));
    if (changedDay !== day) {
      dispatch(dayChanged(changedDay));
      afterChange?.();
    }
  };
