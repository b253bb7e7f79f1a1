import { getMonth } from '../../domain/common/localDate';
import type { ChangeContext } from '../../domain/stock/stockCounts';
import { createId } from '../../helpers/id.helper';
import { assertMonthsFit } from '../../storage/capacity';
import { createDamageHandler } from '../../storage/historyRow';
import type { Ledger } from '../../types/history.type';
import type { LocalDate, LocalMonth } from '../../types/primitive.type';
import { damagedMonthReplaced, ledgerChanged } from '../actions';
import type { AppThunk } from '../rootReducer';
import { requireSupplement } from '../selectors/baseSelectors';
import { selectIsMonthLoaded } from '../selectors/doseSelectors';
import { historyMonthLoaded } from '../slices/historyReducer';
import { readChangeClock } from './clockThunks';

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

/** Loads `months`, and resolves to those that are damaged. */
export const loadIntactMonths =
  (months: readonly LocalMonth[]): AppThunk<Promise<LocalMonth[]>> =>
  async (dispatch, getState, { errorLog }) => {
    for (const month of months) {
      await dispatch(loadHistoryMonths([month])).catch(
        createDamageHandler(errorLog),
      );
    }
    return months.filter(month => !selectIsMonthLoaded(getState(), month));
  };

/** Skips a damaged month, whose index then stays as it is. */
export const loadMonthsFrom =
  (startDate: LocalDate): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(
      loadIntactMonths(
        Object.keys(getState().adherenceIndex).filter(
          month => month >= getMonth(startDate),
        ),
      ),
    );
  };

/** Continues with an empty month. The damaged bytes stay for the raw export. */
export const replaceDamagedMonth =
  (month: LocalMonth): AppThunk =>
  (dispatch, getState, { repository, clock }) =>
    repository.quarantineMonth(month, clock.getTimestamp(), () => {
      if (!selectIsMonthLoaded(getState(), month)) {
        dispatch(damagedMonthReplaced(month));
      }
    });

/** Loads the months of `dates`, and the month in which stock events are recorded. */
export const loadLedgerMonths =
  (dates: readonly LocalDate[]): AppThunk =>
  dispatch =>
    dispatch(
      loadHistoryMonths(
        [...dates, dispatch(readChangeClock()).now.date].map(getMonth),
      ),
    );

/**
 * The only way to change logs or stock. Throws when the change touches a stored
 * month that is not loaded, so await `loadLedgerMonths` first. Changes that are
 * dispatched in one tick reach storage in one write.
 */
export const changeLedger =
  (
    supplementId: string,
    applyChange: (ledger: Ledger, context: ChangeContext) => Ledger,
  ): AppThunk<void> =>
  (dispatch, getState) => {
    const reading = dispatch(readChangeClock());
    const state = getState();
    const { history, stocks } = applyChange(state, {
      ...reading,
      supplement: requireSupplement(state, supplementId),
      createId,
    });
    const unloadedMonth = Object.keys(history).find(
      month => !selectIsMonthLoaded(state, month),
    );
    if (unloadedMonth) {
      throw new Error(
        `Month ${unloadedMonth} is not loaded, so a change would overwrite it`,
      );
    }
    assertMonthsFit(state.history, history);
    dispatch(ledgerChanged({ history, stocks, reading }));
  };
