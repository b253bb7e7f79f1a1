import type { UnlockResult, UnlockState } from '../../src/types/purchase.type';

/**
 * `specs/NativeBilling.ts` as `LifetimeUnlock.swift` and `LifetimeUnlock.kt`
 * implement it. A prompt stays open until the test settles it.
 */
export class ScriptedBilling {
  isOnline = true;
  /** Payment sheets and sign-in prompts opened so far. */
  promptCount = 0;
  private accountState: UnlockState = 'notPurchased';
  private lastPlayState: UnlockState = 'notPurchased';
  private listener?: (unlockState: UnlockState) => void;
  private isObserving = false;
  private openPrompt?: {
    resolve: (result: UnlockResult) => void;
    reject: (error: Error) => void;
  };

  constructor(private readonly storeName: 'App Store' | 'Google Play') {}

  readonly nativeModule = {
    getUnlockState: async () => this.queryState(),
    purchaseUnlock: () => this.showPrompt(),
    restoreUnlock: async () =>
      this.storeName === 'App Store' ? this.showPrompt() : this.queryState(),
    getLocalizedPrice: async () => {
      this.assertOnline();
      return '$9.99';
    },
    observeTransactions: () => {
      this.isObserving = true;
    },
    onUnlockStateChange: (listener: (unlockState: UnlockState) => void) => {
      this.listener = listener;
      return { remove: () => (this.listener = undefined) };
    },
  };

  resolvePrompt(result: UnlockResult) {
    if (result !== 'cancelled') {
      this.accountState = result;
      this.lastPlayState = result;
    }
    this.openPrompt!.resolve(result);
  }

  rejectPrompt(message: string) {
    this.openPrompt!.reject(new Error(message));
  }

  /** An approval of a pending request, or a purchase on another device. */
  grantPurchase() {
    this.accountState = 'unlocked';
    this.emitState('unlocked');
  }

  /** Neither store emits an event for it. */
  declinePendingPurchase() {
    this.accountState = 'notPurchased';
  }

  /** Play only omits a refunded purchase from later queries. */
  refundPurchase() {
    if (this.storeName === 'App Store') {
      this.accountState = 'revoked';
      this.emitState('revoked');
    } else {
      this.accountState = 'notPurchased';
    }
  }

  private queryState() {
    if (this.storeName === 'App Store') {
      // StoreKit reads local transactions, and a pending request has none.
      return this.accountState === 'pending'
        ? 'notPurchased'
        : this.accountState;
    }
    this.assertOnline();
    if (this.accountState !== this.lastPlayState) {
      this.lastPlayState = this.accountState;
      this.emitState(this.accountState);
    }
    return this.accountState;
  }

  private async showPrompt() {
    this.assertOnline();
    this.promptCount += 1;
    return new Promise<UnlockResult>((resolve, reject) => {
      this.openPrompt = { resolve, reject };
    });
  }

  private emitState(unlockState: UnlockState) {
    if (this.isObserving) {
      this.listener?.(unlockState);
    }
  }

  private assertOnline() {
    if (!this.isOnline) {
      throw new Error(`${this.storeName} could not be reached.`);
    }
  }
}
