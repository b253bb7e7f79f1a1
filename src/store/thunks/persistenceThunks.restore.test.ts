import {
  buildSupplement,
  listSlotIds,
} from '../../../test/builders/supplementBuilders';
import {
  buildDoseLog,
  buildUserData,
} from '../../../test/builders/userDataBuilders';
import {
  createTestServices,
  createTestStore,
  delayWrites,
  flushPendingWork,
  getStockUnits,
  getStoredRows,
  launchStore,
  logFirstSlot,
  relaunchStore,
} from '../../../test/createTestStore';
import { serializeUserData } from '../../storage/serialization';
import { restoreUserData } from './persistenceThunks';
import { readUserData } from './snapshotThunks';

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

describe('restoreUserData', () => {
  const iron = buildSupplement({ name: 'Iron', startDate: '2026-12-01' });
  const backup = buildUserData({
    supplements: [iron],
    doseLogs: [buildDoseLog(iron, '2026-12-01')],
  });

  it('leaves only the rows of the backup and the purchase', async () => {
    const { store, services } = await createTestStore(zincData);
    const { purchase } = getStoredRows(services);

    await store.dispatch(restoreUserData(backup));

    expect(getStoredRows(services)).toEqual({
      ...(await serializeUserData(backup)),
      purchase,
    });
  });

  it('changes nothing when its write fails', async () => {
    const { store, services } = await createTestStore(zincData);
    const initialRows = getStoredRows(services);
    services.keyValueStorage.failsWrites = true;

    await expect(store.dispatch(restoreUserData(backup))).rejects.toThrow(
      'setMany',
    );

    expect(getStoredRows(services)).toEqual(initialRows);
    expect(getStockUnits(store, zinc)).toBe('30');
  });

  it('leaves none of the old data readable when the old rows cannot be removed', async () => {
    const { store, services } = await createTestStore(zincData);
    jest
      .spyOn(services.keyValueStorage, 'removeMany')
      .mockRejectedValue(new Error('Disk error'));

    await store.dispatch(restoreUserData(backup));

    expect(Object.values(getStoredRows(services)).join()).not.toContain('Zinc');
    expect(
      await (await relaunchStore(services)).dispatch(readUserData()),
    ).toEqual(backup);
  });

  it('does not mix in a dose of the old data that is logged during its write', async () => {
    const { store, services } = await createTestStore(zincData);
    delayWrites(services, 100);
    const restore = store.dispatch(restoreUserData(backup));
    await jest.advanceTimersByTimeAsync(50);

    await logFirstSlot(store, zinc, '2027-01-11');
    await Promise.all([restore, flushPendingWork()]);

    expect(
      await (await relaunchStore(services)).dispatch(readUserData()),
    ).toEqual(backup);
  });

  it('rebuilds the reminders', async () => {
    const { store, services } = await createTestStore(zincData);
    await flushPendingWork();

    await store.dispatch(restoreUserData(backup));
    await flushPendingWork();

    expect(services.notifications.scheduled[0]?.subject).toMatchObject({
      doseSlotIds: listSlotIds(iron),
    });
  });

  it('replaces data that cannot be parsed', async () => {
    const services = await createTestServices(zincData);
    services.keyValueStorage.rows.set('profile', '{');
    const store = await launchStore(services);

    await store.dispatch(restoreUserData(backup));

    expect(await store.dispatch(readUserData())).toEqual(backup);
  });

  it.each([true, false])(
    'requires the permission step only on a first launch: %s',
    async isFirstLaunch => {
      const { store } = await createTestStore({ isFirstLaunch });

      await store.dispatch(restoreUserData(backup));

      expect(store.getState().session.isPermissionStepPending).toBe(
        isFirstLaunch,
      );
    },
  );
});
