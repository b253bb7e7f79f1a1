import type { RootState } from '../rootReducer';

export const selectIsPurchasePending = ({ session }: RootState): boolean =>
  session.purchasePendingAt !== null;

/** Only a revocation sets `verifiedAt` without unlocking. */
export const selectIsUnlockRevoked = ({ purchase }: RootState): boolean =>
  !purchase.lifetimeUnlocked && purchase.verifiedAt !== null;
