import {
  applyCount,
  applyRefill,
  type ChangeContext,
  type DayState,
} from '../../domain/doses/dayChanges';
import type { Decimal } from '../../types/primitive.type';
import type { AppThunk } from '../rootReducer';
import { selectIsStockLow } from '../selectors/stockSelectors';
import { lowStockAlertReset } from '../slices/remindersSlice';
import { refreshClock } from './clockThunks';
import { updateHistoryMonth } from './historyThunks';

/** Follows a refill, recount or edit. An undo must not re-arm the alert. */
export const resetLowStockAlert =
  (supplementId: string): AppThunk<void> =>
  (dispatch, getState) => {
    const isAlerted =
      getState().reminders.alertedSupplementIds.includes(supplementId);
    if (isAlerted && !selectIsStockLow(getState(), supplementId)) {
      dispatch(lowStockAlertReset(supplementId));
    }
  };

const changeStockToday =
  (
    supplementId: string,
    changeDay: (day: DayState, context: ChangeContext) => DayState,
  ): AppThunk =>
  dispatch => {
    const { now } = dispatch(refreshClock());
    return dispatch(
      updateHistoryMonth(
        now.date,
        (day, createContext) => changeDay(day, createContext(supplementId)),
        () => dispatch(resetLowStockAlert(supplementId)),
      ),
    );
  };

export const refillStock = (supplementId: string, units: Decimal): AppThunk =>
  changeStockToday(supplementId, (day, context) =>
    applyRefill(day, units, context),
  );

/** Null stops counting. */
export const recountStock = (
  supplementId: string,
  stockUnits: Decimal | null,
): AppThunk =>
  changeStockToday(supplementId, (day, context) =>
    applyCount(day, stockUnits, context),
  );
