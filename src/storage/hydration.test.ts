import { FakeStorage } from '../../dev/fakes/FakeStorage';
import {
  buildLaterPhase,
  buildSchedule,
  buildSupplement,
} from '../../test/builders/supplementBuilders';
import {
  buildDailyDoseLogs,
  buildUserData,
} from '../../test/builders/userDataBuilders';
import { hydrateStorage } from '../../test/createTestStore';
import { EMPTY_STATE } from './emptyState';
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
  expect(await hydrateStorage(new FakeStorage(), ['2027-01'])).toEqual(
    EMPTY_STATE,
  );
});

it('reads every index but only the requested stored history', async () => {
  const state = await hydrateStorage(await createStorage(), [
    '2027-01',
    '2027-02',
  ]);

  expect(Object.keys(state.adherenceIndex)).toEqual(['2026-12', '2027-01']);
  expect(Object.keys(state.history)).toEqual(['2027-01']);
});

describe.each(['profile', 'supplement:zinc', 'stock:zinc', 'history:2027-01'])(
  'the row %s',
  key => {
    it('is required', async () => {
      const storage = await createStorage();
      storage.rows.delete(key);

      await expect(hydrateStorage(storage, ['2027-01'])).rejects.toThrow(key);
    });

    it.each(['{"truncated":', '[1]'])(
      'is rejected with the value %s',
      async value => {
        const storage = await createStorage();
        storage.rows.set(key, value);

        await expect(hydrateStorage(storage, ['2027-01'])).rejects.toThrow(key);
      },
    );
  },
);

it('reads an invalid purchase row as locked', async () => {
  const storage = await createStorage();
  storage.rows.set('purchase', '{');

  const { purchase } = await hydrateStorage(storage, []);

  expect(purchase.lifetimeUnlocked).toBe(false);
});

describe.each([
  'manifest',
  'reminders',
  'lastChange',
  'missingRecords',
  'adherenceIndex:2026-12',
])('the derived or disposable row %s', key => {
  it.each([undefined, '', '{"truncated":', '[1]'])(
    'is rewritten without asking when its value is %j',
    async value => {
      const storage = await createStorage();
      const intactValue = JSON.parse(storage.rows.get(key));
      await (value === undefined
        ? storage.removeMany([key])
        : storage.setMany({ [key]: value }));

      await hydrateStorage(storage, ['2027-01']);

      expect(JSON.parse(storage.rows.get(key))).toEqual(intactValue);
    },
  );
});

it('does not take one damaged digit of the manifest for a newer format', async () => {
  const storage = await createStorage();
  storage.rows.set(
    'manifest',
    storage.rows
      .get('manifest')
      .replace('"formatVersion":2', '"formatVersion":7'),
  );

  expect(Object.keys((await hydrateStorage(storage, [])).supplements)).toEqual([
    'zinc',
  ]);
});

describe('a supplement with enough revisions for a compiled schema', () => {
  async function createEditedStorage(lastRevisionOverrides) {
    const storage = await createStorage();
    const supplement = JSON.parse(storage.rows.get('supplement:zinc'));
    const [revision] = supplement.revisions;
    supplement.revisions = [
      ...Array(1000).fill(revision),
      { ...revision, ...lastRevisionOverrides },
    ];
    storage.rows.set('supplement:zinc', JSON.stringify(supplement));
    return { storage, supplement };
  }

  it('is read unchanged', async () => {
    const { storage, supplement } = await createEditedStorage({
      schedule: buildSchedule({ laterPhases: [buildLaterPhase(7)] }),
    });

    const { supplements } = await hydrateStorage(storage, []);

    expect(supplements.zinc).toEqual(supplement);
  });

  it.each([
    ['serving size', { servingSize: '0' }],
    ['date', { effectiveFrom: '2027-02-30' }],
    ['pattern', { schedule: buildSchedule({ type: 'interval' }) }],
    [
      'phase',
      { schedule: buildSchedule({ laterPhases: [buildLaterPhase(0)] }) },
    ],
  ])('is rejected for one invalid %s', async (_name, overrides) => {
    const { storage } = await createEditedStorage(overrides);

    await expect(hydrateStorage(storage, [])).rejects.toThrow(
      'supplement:zinc',
    );
  });
});
