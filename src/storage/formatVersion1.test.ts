import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createPickedFile } from '../../dev/fakes/FakeFileServices';
import {
  createTestServices,
  createTestStore,
  getStockUnits,
  launchStore,
} from '../../test/createTestStore';
import { getLatestRevision } from '../domain/supplements/revisions';
import { readBackup } from '../export/backup/backupParser';
import {
  selectCurrentStreak,
  selectRecentCompletionPercent,
} from '../store/selectors/adherenceSelectors';
import { selectAllSupplements } from '../store/selectors/baseSelectors';
import { selectDoses } from '../store/selectors/doseSelectors';
import { readUserData } from '../store/thunks/exportThunks';
import { restoreUserData } from '../store/thunks/persistenceThunks';

// Every later release must open these two files, so never regenerate them.

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const EMPTY_DEVICE = {
  isFirstLaunch: true,
  purchaseOutcome: 'cancelled',
  date: '2027-01-01',
  time: '20:00',
} as const;

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../../test/fixtures', fileName), 'utf8');
}

async function openStorageSnapshot() {
  const services = await createTestServices(EMPTY_DEVICE);
  await services.keyValueStorage.setMany(
    JSON.parse(readFixture('version1Storage.json')),
  );
  return launchStore(services);
}

async function restoreBackupFile() {
  const { store } = await createTestStore(EMPTY_DEVICE);
  const backup = await readBackup(
    createPickedFile(readFixture('version1Backup.json')),
  );
  await store.dispatch(restoreUserData(backup));
  return store;
}

describe.each([
  ['storage snapshot', openStorageSnapshot],
  ['backup file', restoreBackupFile],
])('the version 1 %s', (_name, openStore) => {
  it('opens with every field of every record', async () => {
    const { profile, supplements, history } = JSON.parse(
      readFixture('version1Backup.json'),
    );

    const userData = await (await openStore()).dispatch(readUserData());

    expect(userData).toMatchObject({ profile, supplements, history });
  });

  it('keeps each supplement’s schedule type, status and stock', async () => {
    const store = await openStore();

    const summaries = selectAllSupplements(store.getState()).map(supplement => {
      const { schedule, status } = getLatestRevision(supplement);
      return [
        supplement.name,
        schedule?.type,
        status,
        getStockUnits(store, supplement),
      ];
    });

    expect(summaries).toEqual([
      ['Multivitamin', 'daily', 'active', '114'],
      ['Zinc', 'weekdays', 'active', '2'],
      ['Iron', 'interval', 'deleted', null],
      ['Ashwagandha', 'cycle', 'paused', '28'],
      ['Melatonin', undefined, 'active', '29.5'],
    ]);
  });

  it('keeps the streak and 7 of 8 doses as completion', async () => {
    const state = (await openStore()).getState();

    expect(selectCurrentStreak(state)).toBe(2);
    expect(selectRecentCompletionPercent(state, 7)).toBe(88);
  });

  it('keeps an extra dose at the local time at which it was taken', async () => {
    const state = (await openStore()).getState();

    expect(selectDoses(state, '2026-12-31').at(-1)).toMatchObject({
      doseSlot: null,
      units: '0.5',
      time: '23:00',
    });
  });
});

it('keeps the purchase, the snooze and the low-stock alert of the snapshot', async () => {
  const { purchase, reminders } = (await openStorageSnapshot()).getState();

  expect(purchase.lifetimeUnlocked).toBe(true);
  expect(reminders.snoozes).toMatchObject([{ plannedDate: '2027-01-02' }]);
  expect(reminders.alertedSupplementIds).toHaveLength(1);
});
