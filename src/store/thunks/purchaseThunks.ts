import type { UnlockState } from '../../types/purchase.type';
import type { AppThunk } from '../rootReducer';
import { unlockStateReceived } from '../slices/purchaseSlice';

export const applyUnlockState =
  (unlockState: UnlockState): AppThunk<void> =>
  (dispatch, _getState, { clock }) => {
    dispatch(
      unlockStateReceived({ unlockState, timestamp: clock.getTimestamp() }),
    );
  };

export const verifyPurchase =
  (): AppThunk =>
  async (dispatch, _getState, { purchase }) => {
    try {
      const unlockState = await purchase.getUnlockState();
      // StoreKit also answers `notPurchased` while a purchase awaits approval.
      if (unlockState !== 'notPurchased') {
        dispatch(applyUnlockState(unlockState));
      }
    } catch {
      // An unreachable app store leaves the cached unlock as it is.
    }
  };

/** Rejects with the app store's message when it refuses. */
export const requestUnlock =
  (
    method: 'purchaseUnlock' | 'restore',
  ): AppThunk<Promise<UnlockState | 'cancelled'>> =>
  async (dispatch, _getState, { purchase }) => {
    const result = await purchase[method]();
    if (result !== 'cancelled') {
      dispatch(applyUnlockState(result));
    }
    return result;
  };
