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
      dispatch(applyUnlockState(await purchase.getUnlockState()));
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
