import { buildSupplement } from '../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../test/builders/userDataBuilders';
import {
  createTestServices,
  createTestStore,
  delayWrites,
  exportAndReadBackup,
  flushPendingWork,
  getStockUnits,
  getStoredRows,
  launchStore,
  logFirstSlot,
  relaunchStore,
} from '../../../test/createTestStore';
import { selectIsUnlocked } from '../selectors/baseSelectors';
import { profileChanged } from '../slices/profileSlice';
import { startSession } from './lifecycleThunks';
import { deleteAllData, loadData } from './persistenceThunks';
import { generateReport } from './reportThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const zinc = buildSupplement({
  name: 'Zinc',
  startDate: '2026-11-01',
  stockUnits: '30',
});
const zincData = {
  supplements: [zinc],
  doseLogs: [buildDoseLog(zinc, '2026-11-01')],
};

async function launchWithFailingReads() {
  const services = await createTestServices(zincData);
  services.keyValueStorage.failsReads = true;
  const initialRows = getStoredRows(services);
  return { store: await launchStore(services), services, initialRows };
}

describe('loadData', () => {
  it('writes nothing after a failed read', async () => {
    const { store, services, initialRows } = await launchWithFailingReads();

    await store.dispatch(startSession());
    await services.appLifecycle.emitForegroundChange(false);
    await flushPendingWork();

    expect(store.getState().session.dataStatus).toBe('unreadable');
    expect(getStoredRows(services)).toEqual(initialRows);
  });

  it('opens the data on a retry', async () => {
    const { store, services } = await launchWithFailingReads();
    services.keyValueStorage.failsReads = false;

    expect(await store.dispatch(loadData())).toBe(true);
    expect(getStockUnits(store, zinc)).toBe('30');
  });

  it('tells a newer format from unreadable data', async () => {
    const services = await createTestServices();
    services.keyValueStorage.rows.set('manifest', '{"formatVersion":999}');

    const store = await launchStore(services);

    expect(store.getState().session.dataStatus).toBe('newerFormat');
  });
});

describe('after the write of a dose has failed', () => {
  async function failDoseWrite() {
    const { store, services } = await createTestStore(zincData);
    services.keyValueStorage.failsWrites = true;
    await logFirstSlot(store, zinc, '2027-01-11');
    await flushPendingWork();
    services.keyValueStorage.failsWrites = false;
    return { store, services };
  }

  it('reports the failure and keeps the state', async () => {
    const { store } = await failDoseWrite();

    await store.dispatch(loadData());

    expect(store.getState().session.writeFailureCount).toBe(1);
    expect(getStockUnits(store, zinc)).toBe('29');
  });

  it('retries with the next change', async () => {
    const { store, services } = await failDoseWrite();

    store.dispatch(profileChanged({ theme: 'dark' }));
    await flushPendingWork();

    expect(store.getState().session.writeFailureCount).toBe(0);
    expect(getStockUnits(await relaunchStore(services), zinc)).toBe('29');
  });

  it.each([true, false])(
    'retries when isForeground becomes %s',
    async isForeground => {
      const { services } = await failDoseWrite();

      await services.appLifecycle.emitForegroundChange(isForeground);

      expect(getStockUnits(await relaunchStore(services), zinc)).toBe('29');
    },
  );

  it('includes the dose in a backup', async () => {
    const { history } = await exportAndReadBackup(await failDoseWrite());

    expect(history['2027-01']?.['2027-01-11']?.doseLogs).toHaveLength(1);
  });
});

describe('deleteAllData', () => {
  async function deleteAfterReport() {
    const { store, services } = await createTestStore(zincData);
    await store.dispatch(
      generateReport({ startDate: '2027-01-11', endDate: '2027-01-11' }),
    );
    await flushPendingWork();
    await store.dispatch(deleteAllData());
    return { store, services };
  }

  it('cancels the notifications', async () => {
    const { services } = await deleteAfterReport();

    expect(services.notifications.scheduled).toEqual([]);
  });

  it('removes exported files', async () => {
    const { services } = await deleteAfterReport();

    expect(services.fileSystem.temporaryFiles.size).toBe(0);
  });

  it('removes every row but the purchase', async () => {
    const { store, services } = await deleteAfterReport();

    expect(Object.keys(getStoredRows(services))).toEqual(['purchase']);
    expect(store.getState()).toMatchObject({
      profile: null,
      purchase: { lifetimeUnlocked: true },
    });
  });

  it('is not undone by a running or a queued write', async () => {
    const { store, services } = await createTestStore(zincData);
    delayWrites(services, 100);
    await logFirstSlot(store, zinc, '2027-01-11');
    const deletion = store.dispatch(deleteAllData());
    await jest.advanceTimersByTimeAsync(50);

    store.dispatch(profileChanged({ theme: 'dark' }));
    await Promise.all([deletion, flushPendingWork()]);

    expect(Object.keys(getStoredRows(services))).toEqual(['purchase']);
    expect(services.notifications.scheduled).toEqual([]);
  });

  it('leaves nothing in memory when the read that follows it fails', async () => {
    const { store, services } = await createTestStore(zincData);
    services.keyValueStorage.failsReads = true;

    await store.dispatch(deleteAllData());

    expect(store.getState().supplements).toEqual({});
    expect(selectIsUnlocked(store.getState())).toBe(true);
  });

  it('keeps the data and its reminders when the rows cannot be removed', async () => {
    const { store, services } = await createTestStore(zincData);
    await flushPendingWork();
    services.keyValueStorage.failsWrites = true;

    await expect(store.dispatch(deleteAllData())).rejects.toThrow('removeMany');

    expect(getStockUnits(store, zinc)).toBe('30');
    expect(services.notifications.scheduled).toHaveLength(50);
  });
});
