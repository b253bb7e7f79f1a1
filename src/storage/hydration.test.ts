import { FakeStorage } from '../../dev/fakes/FakeStorage';
import {
  buildDailyDoseLogs,
  buildSupplement,
  buildUserData,
} from '../../test/builders';
import { createErrorLog } from '../../test/createTestStore';
import { EMPTY_STATE } from './emptyState';
import { readState } from './hydration';
import { serializeUserData } from './serialization';

async function createStorage() {
  const supplement = buildSupplement({ id: 'zinc', startDate: '2026-12-31' });
  const doseLogs = buildDailyDoseLogs(supplement, '2026-12-31', '2027-01-01');
  return new FakeStorage(
    await serializeUserData(
      buildUserData({ supplements: [supplement], doseLogs }),
    ),
  );
}

it('reads empty storage as a first launch', async () => {
  expect(
    await readState(new FakeStorage(), ['2027-01'], createErrorLog()),
  ).toEqual(EMPTY_STATE);
});

it('reads every index but only the requested stored history', async () => {
  const state = await readState(
    await createStorage(),
    ['2027-01', '2027-02'],
    createErrorLog(),
  );

  expect(Object.keys(state.adherenceIndex)).toEqual(['2026-12', '2027-01']);
  expect(Object.keys(state.history)).toEqual(['2027-01']);
});

describe.each([
  'manifest',
  'profile',
  'reminders',
  'supplement:zinc',
  'stock:zinc',
  'history:2027-01',
  'adherenceIndex:2026-12',
])('the row %s', key => {
  it('is required', async () => {
    const storage = await createStorage();
    storage.rows.delete(key);

    await expect(
      readState(storage, ['2027-01'], createErrorLog()),
    ).rejects.toThrow(key);
  });

  it.each(['{"truncated":', '[1]'])(
    'is rejected with the value %s',
    async value => {
      const storage = await createStorage();
      storage.rows.set(key, value);

      await expect(
        readState(storage, ['2027-01'], createErrorLog()),
      ).rejects.toThrow(key);
    },
  );
});

it('reads an invalid purchase row as locked', async () => {
  const storage = await createStorage();
  storage.rows.set('purchase', '{');

  const { purchase } = await readState(storage, [], createErrorLog());

  expect(purchase.lifetimeUnlocked).toBe(false);
});
