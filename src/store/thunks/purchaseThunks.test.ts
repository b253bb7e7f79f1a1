import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import {
  createTestServices,
  createTestStore,
  flushPendingWork,
  launchStore,
  relaunchStore,
} from '../../../test/createTestStore';
import { createAppStore } from '../createAppStore';
import { selectIsUnlocked } from '../selectors/baseSelectors';
import { startSession } from './lifecycleThunks';
import { deleteAllData } from './persistenceThunks';
import { requestUnlock } from './purchaseThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function isUnlockedAfterOfflineRelaunch(services: FakeServices) {
  await flushPendingWork();
  services.purchase.isReachable = false;
  const store = await relaunchStore(services);
  await store.dispatch(startSession());
  return selectIsUnlocked(store.getState());
}

it.each([
  { purchaseOutcome: 'unlocked', isUnlocked: true },
  { purchaseOutcome: 'cancelled', isUnlocked: false },
  { purchaseOutcome: 'pending', isUnlocked: false },
] as const)(
  'caches $isUnlocked for a purchase that is $purchaseOutcome before onboarding',
  async ({ purchaseOutcome, isUnlocked }) => {
    const { store, services } = await createTestStore({
      isFirstLaunch: true,
      purchaseOutcome,
    });

    await store.dispatch(requestUnlock('purchaseUnlock'));

    expect(await isUnlockedAfterOfflineRelaunch(services)).toBe(isUnlocked);
  },
);

it.each([
  { unlockState: 'notPurchased', isUnlocked: true },
  { unlockState: 'pending', isUnlocked: true },
  { unlockState: 'revoked', isUnlocked: false },
] as const)(
  'has isUnlocked $isUnlocked after a cached unlock when the app store reports $unlockState',
  async ({ unlockState, isUnlocked }) => {
    const { services } = await createTestStore();

    services.purchase.emitUnlockState(unlockState);

    expect(await isUnlockedAfterOfflineRelaunch(services)).toBe(isUnlocked);
  },
);

it("rejects a failed purchase with the app store's message", async () => {
  const { store } = await createTestStore({ purchaseOutcome: 'error' });

  await expect(store.dispatch(requestUnlock('purchaseUnlock'))).rejects.toThrow(
    'Your payment method was declined.',
  );
});

it('stays locked after a failed purchase', async () => {
  const { store } = await createTestStore({ purchaseOutcome: 'error' });

  await Promise.allSettled([store.dispatch(requestUnlock('purchaseUnlock'))]);

  expect(selectIsUnlocked(store.getState())).toBe(false);
});

it.each([
  { elapsedMs: 30_000, isUnlocked: false },
  { elapsedMs: 40_000, isUnlocked: true },
])(
  'has isUnlocked $isUnlocked after $elapsedMs ms of a 40 s purchase',
  async ({ elapsedMs, isUnlocked }) => {
    const { store } = await createTestStore({ purchaseOutcome: 'delayed' });
    void store.dispatch(requestUnlock('purchaseUnlock'));

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(selectIsUnlocked(store.getState())).toBe(isUnlocked);
  },
);

it('prefers a revocation that arrives during launch to the cached unlock', async () => {
  const services = await createTestServices();
  createAppStore(services);

  services.purchase.emitUnlockState('revoked');

  expect(await isUnlockedAfterOfflineRelaunch(services)).toBe(false);
});

it('caches an unlock that arrived on the recovery screen once the data is erased', async () => {
  const services = await createTestServices({ purchaseOutcome: 'unlocked' });
  services.keyValueStorage.rows.set('profile', '{');
  const store = await launchStore(services);
  await store.dispatch(requestUnlock('purchaseUnlock'));

  await store.dispatch(deleteAllData());

  expect(await isUnlockedAfterOfflineRelaunch(services)).toBe(true);
});
