import { z } from 'zod';
import { timestampSchema } from './primitive.type';

export const purchaseSchema = z.object({
  lifetimeUnlocked: z.boolean(),
  verifiedAt: timestampSchema.nullable(),
});

/** The cached unlock. */
export type Purchase = z.infer<typeof purchaseSchema>;

/** What the app store reports. Only `revoked` clears a cached unlock. */
export type UnlockState = 'unlocked' | 'pending' | 'notPurchased' | 'revoked';

/** `cancelled`: the user closed the payment sheet or the sign-in prompt. */
export type UnlockResult = UnlockState | 'cancelled';

export type UnlockMethod = 'purchaseUnlock' | 'restore';

/** Every promise rejects with the store's message when it is unreachable or refuses. */
export interface PurchaseService {
  getUnlockState(): Promise<UnlockState>;
  purchaseUnlock(): Promise<UnlockResult>;
  restore(): Promise<UnlockResult>;
  /** The price as the store formats it for the user's region. */
  getLocalizedPrice(): Promise<string>;
  /** Reports changes made outside the app. Returns the unsubscribe function. */
  addUnlockListener(listener: (unlockState: UnlockState) => void): () => void;
}
