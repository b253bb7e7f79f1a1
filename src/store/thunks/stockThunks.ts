import {
  applyCount,
  applyRefill,
  getStock,
  revertRefill,
  type Refill,
} from '../../domain/stock/stockCounts';
import type { Decimal } from '../../types/primitive.type';
import type { AppThunk } from '../rootReducer';
import { selectIsAlerted, selectIsStockLow } from '../selectors/stockSelectors';
import { lowStockAlerted, lowStockAlertReset } from '../slices/remindersSlice';
import { changeLedger, loadLedgerMonths } from './historyThunks';

/** Follows a refill, recount or edit. An undo must not reset the alert. */
export const resetLowStockAlert =
  (supplementId: string): AppThunk<void> =>
  (dispatch, getState) => {
    if (
      selectIsAlerted(getState(), supplementId) &&
      !selectIsStockLow(getState(), supplementId)
    ) {
      dispatch(lowStockAlertReset(supplementId));
    }
  };

export interface RefillChange extends Refill {
  /** True when the stock before the refill had raised its low-stock alert. */
  wasAlerted: boolean;
}

export const refillStock =
  (supplementId: string, units: Decimal): AppThunk<Promise<RefillChange>> =>
  async (dispatch, getState) => {
    await dispatch(loadLedgerMonths([]));
    const previousStock = getStock(getState(), supplementId);
    const wasAlerted = selectIsAlerted(getState(), supplementId);
    dispatch(
      changeLedger(supplementId, (ledger, context) =>
        applyRefill(ledger, units, context),
      ),
    );
    dispatch(resetLowStockAlert(supplementId));
    return { supplementId, units, previousStock, wasAlerted };
  };

export const undoRefill =
  (refill: RefillChange): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(loadLedgerMonths([]));
    dispatch(
      changeLedger(refill.supplementId, (ledger, context) =>
        revertRefill(ledger, refill, context),
      ),
    );
    const { supplementId, wasAlerted } = refill;
    if (
      wasAlerted &&
      selectIsStockLow(getState(), supplementId) &&
      !selectIsAlerted(getState(), supplementId)
    ) {
      dispatch(lowStockAlerted(supplementId));
    }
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
