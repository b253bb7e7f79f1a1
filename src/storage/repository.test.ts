import { FakeStorage } from '../../dev/fakes/FakeStorage';
import {
  buildClockReading,
  buildSupplement,
} from '../../test/builders/supplementBuilders';
import {
  buildProfile,
  buildUserData,
} from '../../test/builders/userDataBuilders';
import {
  createErrorLog,
  createTestStore,
  delayWrites,
  flushPendingWork,
  getStoredRows,
  hydrateStorage,
} from '../../test/createTestStore';
import { profileChanged } from '../store/slices/profileSlice';
import { EMPTY_STATE } from './emptyState';
import { Repository } from './repository';
import { serializeUserData } from './serialization';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('writes nothing before a successful load', async () => {
  const storage = new FakeStorage();

  await new Repository(storage, createErrorLog()).saveChanges(() => ({
    ...EMPTY_STATE,
    profile: buildProfile(),
  }));

  expect(storage.rows.size).toBe(0);
});

it('merges the changes made during a slow write into one later write', async () => {
  const { store, services } = await createTestStore();
  const setMany = delayWrites(services, 100);

  for (const lastBackupDate of ['2027-01-01', '2027-01-02', '2027-01-03']) {
    store.dispatch(profileChanged({ lastBackupDate }));
    await jest.advanceTimersByTimeAsync(10);
  }
  expect(setMany).toHaveBeenCalledTimes(1);
  await flushPendingWork();

  expect(setMany).toHaveBeenCalledTimes(2);
  expect(getStoredRows(services).profile).toContain('2027-01-03');
});

it('returns the other raw rows when one cannot be read', async () => {
  const storage = new FakeStorage({ manifest: '{}', profile: '{"id":' });
  const getMany = storage.getMany.bind(storage);
  jest
    .spyOn(storage, 'getMany')
    .mockImplementation(keys =>
      keys.includes('manifest')
        ? Promise.reject(new Error('Row too big'))
        : getMany(keys),
    );

  expect(await new Repository(storage, createErrorLog()).readRawRows()).toEqual(
    {
      manifest: null,
      profile: '{"id":',
    },
  );
});

describe('after a supplement is removed from the state', () => {
  async function saveRemoval(storage) {
    await storage.setMany(
      await serializeUserData(
        buildUserData({ supplements: [buildSupplement({ id: 'zinc' })] }),
      ),
    );
    const repository = new Repository(storage, createErrorLog());
    const applyState = jest.fn();
    await repository.loadState(
      { historyMonths: [], reading: buildClockReading() },
      applyState,
    );
    await repository.saveChanges(() => ({
      ...applyState.mock.lastCall[0],
      supplements: {},
      stocks: {},
    }));
  }

  it('deletes its rows', async () => {
    const storage = new FakeStorage();

    await saveRemoval(storage);

    expect(
      (await storage.getAllKeys()).filter(key => key.endsWith('zinc')),
    ).toEqual([]);
  });

  it('reads the state without it even if the deletion of its rows fails', async () => {
    const storage = new FakeStorage();
    jest
      .spyOn(storage, 'removeMany')
      .mockRejectedValue(new Error('Disk error'));

    await saveRemoval(storage);

    expect((await hydrateStorage(storage, [])).supplements).toEqual({});
  });
});
