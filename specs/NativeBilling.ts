import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/**
 * The lifetime unlock, on StoreKit 2 and Google Play Billing. A state is one of
 * the `UnlockState` strings. A promise rejects with a message for the user.
 */
export interface Spec extends TurboModule {
  getUnlockState(): Promise<string>;
  /** Resolves to a state, or to `cancelled`. */
  purchaseUnlock(): Promise<string>;
  /** Resolves to a state, or to `cancelled`. */
  restoreUnlock(): Promise<string>;
  getLocalizedPrice(): Promise<string>;
  /** Starts `onUnlockStateChange`. Call it after subscribing; it is idempotent. */
  observeTransactions(): void;
  readonly onUnlockStateChange: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
