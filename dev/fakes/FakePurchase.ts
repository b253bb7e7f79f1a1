import type {
  PurchaseService,
  UnlockResult,
  UnlockState,
} from '../../src/types/purchase.type';

export const PURCHASE_OUTCOMES = [
  'unlocked',
  'cancelled',
  'pending',
  'error',
  'delayed',
  'revoked',
] as const;

export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

/** Longer than the paywall's 30 s timeout. */
const PURCHASE_DELAY_MS = 40_000;

/**
 * An app store. Without `outcome` it starts unlocked; with one it starts locked.
 * `revoked` starts after a refund, and a new purchase succeeds.
 */
export class FakePurchase implements PurchaseService {
  outcome: PurchaseOutcome;
  unlockState: UnlockState;
  isReachable = true;
  private readonly listeners = new Set<(unlockState: UnlockState) => void>();

  constructor(outcome?: PurchaseOutcome) {
    this.outcome = outcome ?? 'unlocked';
    const lockedState = outcome === 'revoked' ? 'revoked' : 'notPurchased';
    this.unlockState = outcome ? lockedState : 'unlocked';
  }

  async getUnlockState(): Promise<UnlockState> {
    this.assertReachable();
    return this.unlockState;
  }

  restore(): Promise<UnlockResult> {
    return this.getUnlockState();
  }

  async getLocalizedPrice(): Promise<string> {
    this.assertReachable();
    return '$9.99';
  }

  async purchaseUnlock(): Promise<UnlockResult> {
    this.assertReachable();
    const { outcome } = this;
    if (outcome === 'error') {
      throw new Error('Your payment method was declined.');
    }
    if (outcome === 'cancelled') {
      return outcome;
    }
    if (outcome === 'delayed') {
      await new Promise<void>(resolve =>
        setTimeout(resolve, PURCHASE_DELAY_MS),
      );
    }
    this.unlockState = outcome === 'pending' ? 'pending' : 'unlocked';
    return this.unlockState;
  }

  addUnlockListener(listener: (unlockState: UnlockState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Simulates an approval, a purchase on another device or a refund. */
  emitUnlockState(unlockState: UnlockState): void {
    this.unlockState = unlockState;
    this.listeners.forEach(listener => listener(unlockState));
  }

  private assertReachable(): void {
    if (!this.isReachable) {
      throw new Error('The store can’t be reached.');
    }
  }
}
