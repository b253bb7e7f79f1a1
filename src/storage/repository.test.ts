import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { buildProfile } from '../../test/builders';
import {
  createTestStore,
  delayWrites,
  flushPendingWork,
  getStoredRows,
} from '../../test/createTestStore';
import { profileChanged } from '../store/slices/profileSlice';
import { EMPTY_STATE } from './emptyState';
import { Repository } from './repository';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('writes nothing before a successful load', async () => {
  const storage = new FakeStorage();

  await new Repository(storage).saveChanges(() => ({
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
  jest
    .spyOn(storage, 'getMany')
    .mockRejectedValueOnce(new Error('Row too big'));

  expect(await new Repository(storage).readRawRows()).toEqual({
    manifest: null,
    profile: '{"id":',
  });
});
