import {
  applyCount,
  applyRefill,
  getStock,
  revertRefill,
  type Refill,
} from '../../domain/stock/stockCounts';
import type { Decimal } from '../../types/primitive.type';
import type { AppThunk } from '../rootReducer';
import { selectIsStockLow } from '../selectors/stockSelectors';
import { lowStockAlertReset } from '../slices/remindersSlice';
import { changeLedger, loadLedgerMonths } from './historyThunks';

/** Follows a refill, recount or edit. An undo must not reset the alert. */
export const resetLowStockAlert =
  (supplementId: string): AppThunk<void> =>
  (dispatch, getState) => {
    const isAlerted =
      getState().reminders.alertedSupplementIds.includes(supplementId);
    if (isAlerted && !selectIsStockLow(getState(), supplementId)) {
      dispatch(lowStockAlertReset(supplementId));
    }
  };

export const refillStock =
  (supplementId: string, units: Decimal): AppThunk<Promise<Refill>> =>
  async (dispatch, getState) => {
    await dispatch(loadLedgerMonths([]));
    const previousStock = getStock(getState(), supplementId);
    dispatch(
      changeLedger(supplementId, (ledger, context) =>
        applyRefill(ledger, units, context),
      ),
    );
    dispatch(resetLowStockAlert(supplementId));
    return { supplementId, units, previousStock };
  };

export const undoRefill =
  (refill: Refill): AppThunk =>
  async dispatch => {
    await dispatch(loadLedgerMonths([]));
    dispatch(
      changeLedger(refill.supplementId, (ledger, context) =>
        revertRefill(ledger, refill, context),
      ),
    );
  };

/** Requires `loadLedgerMonths`. Null stops counting. */
export const commitCount =
  (supplementId: string, stockUnits: Decimal | null): AppThunk<void> =>
  dispatch => {
    dispatch(
      changeLedger(supplementId, (ledger, context) =>
        applyCount(ledger, stockUnits, context),
      ),
    );
    dispatch(resetLowStockAlert(supplementId));
  };

export const recountStock =
  (supplementId: string, stockUnits: Decimal | null): AppThunk =>
  async dispatch => {
    await dispatch(loadLedgerMonths([]));
    dispatch(commitCount(supplementId, stockUnits));
  };
