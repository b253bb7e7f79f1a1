import {
  flushPendingWork,
  getStoredRows,
  launchStore,
  relaunchStore,
} from '../../../test/createTestStore';
import {
  createFixtureServices,
  PREGNANCY_FIXTURE,
  readFixture,
} from '../../../test/releaseFixtures';
import { selectCurrentStreak } from '../../store/selectors/adherenceSelectors';
import { selectTodayDoses } from '../../store/selectors/doseSelectors';
import { logScheduledDoses } from '../../store/thunks/doseThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('converts the launch rows in one write that touches no history row', async () => {
  const services = await createFixtureServices(PREGNANCY_FIXTURE);
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  await launchStore(services);

  expect(setMany).toHaveBeenCalledTimes(1);
  expect(Object.keys(setMany.mock.lastCall[0]).join()).not.toContain(
    'history:',
  );
});

it('writes nothing at the second launch', async () => {
  const services = await createFixtureServices(PREGNANCY_FIXTURE);
  await launchStore(services);
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  await relaunchStore(services);

  expect(setMany).not.toHaveBeenCalled();
});

describe('when the write of the migration fails', () => {
  async function failMigration() {
    const services = await createFixtureServices(PREGNANCY_FIXTURE);
    services.keyValueStorage.failsWrites = true;
    await launchStore(services);
    services.keyValueStorage.failsWrites = false;
    await flushPendingWork();
    return services;
  }

  it('leaves version 1 intact', async () => {
    expect(getStoredRows(await failMigration())).toEqual(
      JSON.parse(readFixture('version1PregnancyStorage.json')),
    );
  });

  it('migrates at the next launch', async () => {
    const store = await relaunchStore(await failMigration());

    expect(selectCurrentStreak(store.getState())).toBe(12);
  });
});

it('writes nothing when the read of a month fails', async () => {
  const services = await createFixtureServices(PREGNANCY_FIXTURE);
  const { keyValueStorage } = services;
  const originalRows = getStoredRows(services);
  const getMany = keyValueStorage.getMany.bind(keyValueStorage);
  keyValueStorage.getMany = keys =>
    keys[0].startsWith('history:')
      ? Promise.reject(new Error('SQLITE_BUSY'))
      : getMany(keys);

  await launchStore(services);

  expect(getStoredRows(services)).toEqual(originalRows);
});

it('migrates although an old month is truncated', async () => {
  const services = await createFixtureServices(PREGNANCY_FIXTURE);
  services.keyValueStorage.rows.set('history:2026-11', '{"2026-11-01":');

  const store = await launchStore(services);

  expect(selectCurrentStreak(store.getState())).toBe(12);
});

it('stores a month in the current version once it changes', async () => {
  const services = await createFixtureServices(PREGNANCY_FIXTURE);
  const store = await launchStore(services);
  await store.dispatch(
    logScheduledDoses(
      '2027-01-08',
      selectTodayDoses(store.getState()).map(({ id }) => id),
    ),
  );
  await flushPendingWork();

  expect(JSON.parse(getStoredRows(services)['history:2027-01'])).toEqual({
    formatVersion: 2,
    value: store.getState().history['2027-01'],
  });
});
