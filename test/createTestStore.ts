import {
  createFakeServices,
  type FakeServices,
} from '../dev/fakes/createFakeServices';
import { FakeClock } from '../dev/fakes/FakeClock';
import { FakePurchase, type PurchaseOutcome } from '../dev/fakes/FakePurchase';
import { PURCHASE_KEY } from '../src/storage/rows';
import { serializeUserData } from '../src/storage/serialization';
import { createAppStore } from '../src/store/createAppStore';
import { loadData } from '../src/store/thunks/persistenceThunks';
import type { LocaleSettings } from '../src/types/services.type';
import { buildUserData, DEFAULT_DATE, type UserDataOptions } from './builders';

export interface DeviceOptions extends UserDataOptions {
  date?: string;
  time?: string;
  timeZone?: string;
  locale?: LocaleSettings;
  /** Leaves storage without user data. */
  isFirstLaunch?: boolean;
  /** Starts locked, with this result for a purchase. */
  purchaseOutcome?: PurchaseOutcome;
}

/** By default: an unlocked, onboarded phone in UTC at 07:00 on `DEFAULT_DATE`. */
export async function createTestServices({
  date = DEFAULT_DATE,
  time = '07:00',
  timeZone,
  locale,
  isFirstLaunch = false,
  purchaseOutcome,
  ...userDataOptions
}: DeviceOptions = {}): Promise<FakeServices> {
  const services = createFakeServices(
    new FakeClock({ date, time }, timeZone),
    locale,
  );
  const storage = services.keyValueStorage;
  if (!isFirstLaunch) {
    await storage.setMany(
      await serializeUserData(buildUserData(userDataOptions)),
    );
  }
  if (!purchaseOutcome) {
    const purchase = {
      lifetimeUnlocked: true,
      verifiedAt: Date.parse('2026-01-01'),
    };
    await storage.setMany({ [PURCHASE_KEY]: JSON.stringify(purchase) });
  }
  return { ...services, purchase: new FakePurchase(purchaseOutcome) };
}

/** Creates and hydrates a store. Calling it again with the same services is a relaunch. */
export async function launchStore(services: FakeServices) {
  const store = createAppStore(services);
  await store.dispatch(loadData());
  return store;
}

export async function createTestStore(options?: DeviceOptions) {
  const services = await createTestServices(options);
  return { store: await launchStore(services), services };
}
