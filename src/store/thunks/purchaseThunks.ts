import type {
  UnlockMethod,
  UnlockResult,
  UnlockState,
} from '../../types/purchase.type';
import type { AppThunk } from '../rootReducer';
import { unlockStateReceived } from '../slices/purchaseSlice';
import { recordError } from './persistenceThunks';

/**
 * A StoreKit query cannot distinguish a pending request from a declined one, so
 * it ends the pending state. Closing the payment sheet causes such a query,
 * which this period excludes.
 */
const PENDING_GRACE_PERIOD_MS = 10_000;

export const applyUnlockState =
  (unlockState: UnlockState): AppThunk<void> =>
  (dispatch, _getState, { clock }) => {
    dispatch(
      unlockStateReceived({ unlockState, timestamp: clock.getTimestamp() }),
    );
  };

export const verifyPurchase =
  (): AppThunk =>
  async (dispatch, getState, { clock, purchase }) => {
    try {
      const unlockState = await purchase.getUnlockState();
      const { purchasePendingAt } = getState().session;
      const isInGracePeriod =
        purchasePendingAt !== null &&
        clock.getTimestamp() - purchasePendingAt < PENDING_GRACE_PERIOD_MS;
      if (unlockState === 'unlocked' || !isInGracePeriod) {
        dispatch(applyUnlockState(unlockState));
      }
    } catch (error) {
      // An unreachable app store does not change the cached unlock.
      dispatch(recordError(error));
    }
  };

/** Rejects with the app store's message when the request fails. */
export const requestUnlock =
  (method: UnlockMethod): AppThunk<Promise<UnlockResult>> =>
  async (dispatch, _getState, { purchase }) => {
    const result = await purchase[method]();
    if (result !== 'cancelled') {
      dispatch(applyUnlockState(result));
    }
    return result;
  };
