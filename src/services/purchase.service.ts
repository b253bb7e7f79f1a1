import { z } from 'zod';
import NativeBilling from '../../specs/NativeBilling';
import type { PurchaseService, UnlockState } from '../types/purchase.type';

const unlockStateSchema = z.enum([
  'unlocked',
  'pending',
  'notPurchased',
  'revoked',
]);
const purchaseResultSchema = unlockStateSchema.or(z.literal('cancelled'));

export function createPurchaseService(): PurchaseService {
  let activePurchase: Promise<string> | null = null;

  /** A retry joins the unanswered request, so that one payment sheet opens. */
  async function purchaseUnlock(): Promise<UnlockState | 'cancelled'> {
    activePurchase ??= NativeBilling.purchaseUnlock().finally(() => {
      activePurchase = null;
    });
    return purchaseResultSchema.parse(await activePurchase);
  }

  return {
    purchaseUnlock,
    getUnlockState: async () =>
      unlockStateSchema.parse(await NativeBilling.getUnlockState()),
    restore: async () =>
      unlockStateSchema.parse(await NativeBilling.restoreUnlock()),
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
