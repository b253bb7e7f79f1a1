import { buildSupplement } from '../../../test/builders/supplementBuilders';
import {
  buildDailyDoseLogs,
  buildDoseLog,
  buildUserData,
} from '../../../test/builders/userDataBuilders';
import {
  createTestServices,
  createTestStore,
  exportAndReadBackup,
  flushPendingWork,
  getStoredRows,
  launchStore,
  logFirstSlot,
  relaunchStore,
} from '../../../test/createTestStore';
import { StorageReadError } from '../../storage/guardedStorage';
import { selectCurrentStreak } from '../selectors/adherenceSelectors';
import { selectIsUnlocked } from '../selectors/baseSelectors';
import { exportBackup, exportDoseHistory, exportRawData } from './exportThunks';
import { startSession } from './lifecycleThunks';
import { restoreUserData } from './persistenceThunks';
import { generateReport } from './reportThunks';
import { readUserData } from './snapshotThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const zinc = buildSupplement({
  name: 'Zinc',
  startDate: '2026-11-30',
  stockUnits: '30',
});
/** 21 of the 42 days before today, in two months that a launch does not load. */
const zincData = {
  supplements: [zinc],
  doseLogs: buildDailyDoseLogs(zinc, '2026-11-30', '2026-12-20'),
};

describe('exportBackup', () => {
  it('moves 13 supplements and 403 logs to a new phone with their stock and streak', async () => {
    const supplements = Array.from({ length: 13 }, (_item, index) =>
      buildSupplement({
        startDate: '2026-12-11',
        stockUnits: String(20 + index),
      }),
    );
    const doseLogs = supplements.flatMap(supplement =>
      buildDailyDoseLogs(supplement, '2026-12-11', '2027-01-10'),
    );
    const backup = await exportAndReadBackup(
      await createTestStore({ supplements, doseLogs }),
    );
    const { store } = await createTestStore({ isFirstLaunch: true });

    await store.dispatch(restoreUserData(backup));

    expect(await store.dispatch(readUserData())).toEqual(
      buildUserData({ supplements, doseLogs }),
    );
    expect(selectCurrentStreak(store.getState())).toBe(31);
  });

  it('does not unlock the phone that restores it', async () => {
    const backup = await exportAndReadBackup(await createTestStore());
    const { store } = await createTestStore({ purchaseOutcome: 'cancelled' });

    await store.dispatch(restoreUserData(backup));

    expect(selectIsUnlocked(store.getState())).toBe(false);
  });

  it.each([
    { saveResult: 'saved', lastBackupDate: '2027-01-11' },
    { saveResult: 'cancelled', lastBackupDate: null },
  ] as const)(
    'sets lastBackupDate to $lastBackupDate when the dialog reports $saveResult',
    async ({ saveResult, lastBackupDate }) => {
      const { store, services } = await createTestStore();
      services.fileSystem.saveResult = saveResult;

      await store.dispatch(exportBackup(null));

      expect(store.getState().profile).toMatchObject({ lastBackupDate });
    },
  );

  it('saves no partial file when a read merely fails', async () => {
    const { store, services } = await createTestStore(zincData);
    services.keyValueStorage.failsReads = true;

    await expect(store.dispatch(exportBackup(null))).rejects.toBeInstanceOf(
      StorageReadError,
    );

    expect(services.fileSystem.savedFiles).toEqual([]);
  });

  it('reports progress per month read and per part checksummed', async () => {
    const { store } = await createTestStore(zincData);
    const onProgress = jest.fn();

    await Promise.all([
      store.dispatch(exportBackup(null, onProgress)),
      flushPendingWork(),
    ]);

    expect(onProgress.mock.calls.flat()).toEqual([
      1 / 4,
      2 / 4,
      4 / 6,
      expect.closeTo(5 / 6),
      1,
      1,
    ]);
  });

  it.each(['saved', 'cancelled'] as const)(
    'leaves no copy in the cache once the dialog reports %s',
    async saveResult => {
      const { store, services } = await createTestStore();
      services.fileSystem.saveResult = saveResult;

      await store.dispatch(exportBackup(null));

      expect(services.fileSystem.temporaryFiles.size).toBe(0);
    },
  );
});

describe('readUserData', () => {
  it('does not keep the old months in the store', async () => {
    const { store } = await createTestStore(zincData);

    await store.dispatch(readUserData());

    expect(store.getState().history).toEqual({});
  });

  it('includes both the log and the stock of a dose that is logged while it reads', async () => {
    const { store } = await createTestStore(zincData);
    const logDose = () => void logFirstSlot(store, zinc, '2026-12-25');

    const [{ stocks, history }] = await Promise.all([
      store.dispatch(readUserData(logDose)),
      flushPendingWork(),
    ]);

    expect(history['2026-12']?.['2026-12-25']?.doseLogs).toHaveLength(1);
    expect(stocks[zinc.id].stockUnits).toBe('29');
  });
});

it('exports the doses of loaded and unloaded months as CSV in date order', async () => {
  const { store, services } = await createTestStore({
    supplements: [zinc],
    doseLogs: [
      buildDoseLog(zinc, '2027-01-05'),
      buildDoseLog(zinc, '2026-12-05'),
    ],
  });

  await store.dispatch(exportDoseHistory());

  expect(services.fileSystem.savedFiles[0]?.text.match(/^[\d-]{10}/gm)).toEqual(
    ['2026-12-05', '2027-01-05'],
  );
});

it('exports the raw rows, without the purchase, when the data cannot be parsed', async () => {
  const services = await createTestServices(zincData);
  services.keyValueStorage.rows.set('profile', '{"id":');
  const { purchase, ...userRows } = getStoredRows(services);

  await (await launchStore(services)).dispatch(exportRawData());

  expect(JSON.parse(services.fileSystem.savedFiles[0]!.text).rows).toEqual(
    userRows,
  );
});

it('exports the cause of a failed launch with the raw rows', async () => {
  const services = await createTestServices(zincData);
  services.keyValueStorage.rows.set('profile', '{"id":');

  await (await launchStore(services)).dispatch(exportRawData());

  expect(
    JSON.parse(services.fileSystem.savedFiles[0]!.text).errors[0].messages,
  ).toEqual([
    expect.stringContaining('"profile"'),
    expect.stringContaining('SyntaxError'),
  ]);
});

it('reports on months that are not loaded', async () => {
  const { store, services } = await createTestStore(zincData);

  const { uri } = await store.dispatch(
    generateReport({ startDate: '2026-11-30', endDate: '2027-01-10' }),
  );

  const html = services.fileSystem.temporaryFiles.get(uri)?.text;
  expect(html).toContain('21 of 42');
  expect(html).not.toMatch(/no records/i);
});

it('deletes a report at the next launch', async () => {
  const { store, services } = await createTestStore(zincData);
  await store.dispatch(
    generateReport({ startDate: '2027-01-01', endDate: '2027-01-10' }),
  );
  expect(services.fileSystem.temporaryFiles.size).toBe(1);

  await (await relaunchStore(services)).dispatch(startSession());

  expect(services.fileSystem.temporaryFiles.size).toBe(0);
});
