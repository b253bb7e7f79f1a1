import { z } from 'zod';
import NativeBilling from '../../specs/NativeBilling';
import type { PurchaseService, UnlockResult } from '../types/purchase.type';

const unlockStateSchema = z.enum([
  'unlocked',
  'pending',
  'notPurchased',
  'revoked',
]);
const unlockResultSchema = unlockStateSchema.or(z.literal('cancelled'));

export function createPurchaseService(): PurchaseService {
  let activePurchase: Promise<string> | null = null;

  /** Deduplicates concurrent calls, so that one payment sheet opens. */
  async function purchaseUnlock(): Promise<UnlockResult> {
    activePurchase ??= NativeBilling.purchaseUnlock().finally(() => {
      activePurchase = null;
    });
    return unlockResultSchema.parse(await activePurchase);
  }

  return {
    purchaseUnlock,
    getUnlockState: async () =>
      unlockStateSchema.parse(await NativeBilling.getUnlockState()),
    restore: async () =>
      unlockResultSchema.parse(await NativeBilling.restoreUnlock()),
    getLocalizedPrice: () => NativeBilling.getLocalizedPrice(),
    addUnlockListener: listener => {
      const subscription = NativeBilling.onUnlockStateChange(unlockState =>
        listener(unlockStateSchema.parse(unlockState)),
      );
      NativeBilling.observeTransactions();
      return () => subscription.remove();
    },
  };
}
