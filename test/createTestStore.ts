import {
  createFakeServices,
  type FakeServices,
} from '../dev/fakes/createFakeServices';
import { FakeAppLifecycle } from '../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../dev/fakes/FakeClock';
import { createPickedFile } from '../dev/fakes/FakeFileServices';
import { FakePurchase, type PurchaseOutcome } from '../dev/fakes/FakePurchase';
import { nodeCrypto } from '../dev/fakes/nodeCrypto';
import { getLatestRevision } from '../src/domain/supplements/revisions';
import { getDetails } from '../src/domain/supplements/supplementEdits';
import { serializeBackup } from '../src/export/backup/backupFile';
import { readBackup, type Backup } from '../src/export/backup/backupParser';
import { ErrorLog } from '../src/helpers/errorLog.helper';
import { readState } from '../src/storage/hydration';
import { PURCHASE_KEY } from '../src/storage/rowDescriptors';
import { serializeUserData } from '../src/storage/serialization';
import { createAppStore, type AppStore } from '../src/store/createAppStore';
import {
  logScheduledDoses,
  type DoseEntry,
} from '../src/store/thunks/doseThunks';
import { exportBackup } from '../src/store/thunks/exportThunks';
import { loadData } from '../src/store/thunks/persistenceThunks';
import type { DoseLog } from '../src/types/history.type';
import type {
  KeyValueStorage,
  LocaleSettings,
} from '../src/types/services.type';
import type {
  RevisionContent,
  Supplement,
  SupplementDraft,
} from '../src/types/supplement.type';
import type { UserData } from '../src/types/userData.type';
import {
  buildClockReading,
  DEFAULT_DATE,
  listSlotIds,
} from './builders/supplementBuilders';
import {
  buildUserData,
  type UserDataOptions,
} from './builders/userDataBuilders';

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

/** Runs queued writes and the debounced notification sync. Needs fake timers. */
export function flushPendingWork() {
  return jest.runAllTimersAsync();
}

/** Disconnects the running store from timers and lifecycle, and launches another. Needs fake timers. */
export function relaunchStore(services: FakeServices) {
  jest.clearAllTimers();
  services.appLifecycle = new FakeAppLifecycle();
  return launchStore(services);
}

/** Logs the supplement's first slot, and resolves to the new log. */
export async function logFirstSlot(
  store: AppStore,
  supplement: Supplement,
  plannedDate: string,
  entry?: DoseEntry,
) {
  const slotIds = listSlotIds(supplement).slice(0, 1);
  const [change] = await store.dispatch(
    logScheduledDoses(plannedDate, slotIds, entry),
  );
  return change?.after as DoseLog;
}

export function getStockUnits(store: AppStore, { id }: Supplement) {
  return store.getState().stocks[id]?.stockUnits;
}

export function getStoredRows({ keyValueStorage }: FakeServices) {
  return Object.fromEntries(keyValueStorage.rows);
}

/** What the editor submits for `supplement` after `contentChanges`, without a recount. */
export function buildDraft(
  supplement: Supplement,
  contentChanges: Partial<RevisionContent> = {},
): SupplementDraft {
  const { effectiveFrom, effectiveUntil, createdAt, ...content } =
    getLatestRevision(supplement);
  return {
    ...getDetails(supplement),
    lowStockDays: 7,
    lowStockServings: 5,
    content: { ...content, ...contentChanges },
  };
}

export async function exportAndReadBackup({
  store,
  services,
}: {
  store: AppStore;
  services: FakeServices;
}) {
  await store.dispatch(exportBackup(null));
  const { text } = services.fileSystem.savedFiles.at(-1)!;
  return readBackupText(text);
}

/** Makes each write take `delayMs`. Returns the spy on `setMany`. */
export function delayWrites(
  { keyValueStorage }: FakeServices,
  delayMs: number,
) {
  const setMany = keyValueStorage.setMany.bind(keyValueStorage);
  return jest
    .spyOn(keyValueStorage, 'setMany')
    .mockImplementation(async rows => {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
      await setMany(rows);
    });
}

export function createErrorLog() {
  return new ErrorLog(new FakeClock({ date: DEFAULT_DATE, time: '07:00' }));
}

export function hydrateStorage(
  storage: KeyValueStorage,
  historyMonths: string[],
) {
  return readState(
    storage,
    { historyMonths, reading: buildClockReading() },
    createErrorLog(),
  );
}

export function createBackupText(
  userData: UserData,
  exportedOn: string,
  password: string | null = null,
) {
  return serializeBackup(userData, {
    exportedOn,
    password,
    crypto: nodeCrypto,
  });
}

export function readBackupText(text: string) {
  return readBackup(createPickedFile(text), nodeCrypto) as Promise<Backup>;
}
