import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { restoreUserData } from '../src/store/thunks/persistenceThunks';
import {
  createTestServices,
  createTestStore,
  launchStore,
  readBackupText,
  type DeviceOptions,
} from './createTestStore';

// Releases wrote these files. Every later release must open them, so never regenerate them.

export const BASIC_FIXTURE = {
  name: 'version1',
  date: '2027-01-01',
  time: '20:00',
};
export const PREGNANCY_FIXTURE = {
  name: 'version1Pregnancy',
  date: '2027-01-08',
  time: '13:01',
  timeZone: 'America/New_York',
};

export const VERSION_2_FIXTURE = {
  name: 'version2',
  date: '2027-01-12',
  time: '22:00',
  timeZone: 'America/New_York',
};

type Fixture = DeviceOptions & { name: string };

export function readFixture(fileName: string) {
  return readFileSync(join(__dirname, 'fixtures', fileName), 'utf8');
}

export async function createFixtureServices({ name, ...options }: Fixture) {
  const services = await createTestServices({
    ...options,
    isFirstLaunch: true,
    purchaseOutcome: 'cancelled',
  });
  await services.keyValueStorage.setMany(
    JSON.parse(readFixture(`${name}Storage.json`)),
  );
  return services;
}

export async function openStorageSnapshot(fixture: Fixture) {
  return launchStore(await createFixtureServices(fixture));
}

export async function restoreBackupFile({ name, ...options }: Fixture) {
  const { store } = await createTestStore({ ...options, isFirstLaunch: true });
  await store.dispatch(
    restoreUserData(await readBackupText(readFixture(`${name}Backup.json`))),
  );
  return store;
}
