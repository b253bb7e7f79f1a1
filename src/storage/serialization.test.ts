import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { buildSupplement } from '../../test/builders/supplementBuilders';
import {
  buildDoseLog,
  buildProfile,
  buildUserData,
} from '../../test/builders/userDataBuilders';
import {
  createTestStore,
  hydrateStorage,
  logFirstSlot,
} from '../../test/createTestStore';
import { EMPTY_STATE } from './emptyState';
import { getChangedRows, serializeUserData } from './serialization';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const zinc = buildSupplement({
  id: 'zinc',
  startDate: '2026-12-01',
  stockUnits: '30',
});

/** Logs a dose of `date` when only January is stored. */
async function getRowsOfDose(date: string) {
  const { store } = await createTestStore({
    supplements: [zinc, buildSupplement({ stockUnits: '30' })],
    doseLogs: [buildDoseLog(zinc, '2027-01-10')],
  });
  const savedState = store.getState();
  await logFirstSlot(store, zinc, date);
  return getChangedRows(savedState, store.getState());
}

it('writes only the stock, the month, its index and the time of the change for a dose', async () => {
  const rows = await getRowsOfDose('2027-01-11');

  expect(Object.keys(rows).sort()).toEqual([
    'adherenceIndex:2027-01',
    'history:2027-01',
    'lastChange',
    'stock:zinc',
  ]);
});

it('lists a new month in the manifest in the same write', async () => {
  const rows = await getRowsOfDose('2026-12-15');

  expect(JSON.parse(rows.manifest!).entryIds.history.sort()).toEqual([
    '2026-12',
    '2027-01',
  ]);
});

describe('a supplement in a state without a profile', () => {
  const state = { ...EMPTY_STATE, supplements: { zinc }, stocks: { zinc } };

  it('is not written', () => {
    expect(getChangedRows(EMPTY_STATE, state)).toEqual({});
  });

  it('is written with the first profile, so that the manifest lists no missing row', async () => {
    const rows = getChangedRows(state, { ...state, profile: buildProfile() });

    const { supplements } = await hydrateStorage(new FakeStorage(rows), []);

    expect(Object.keys(supplements)).toEqual(['zinc']);
  });
});

it('stores a field that is added to a log', async () => {
  const doseLogs = [buildDoseLog(zinc, '2027-01-10', { futureField: 'value' })];

  const rows = await serializeUserData(
    buildUserData({ supplements: [zinc], doseLogs }),
  );

  expect(
    JSON.parse(rows['history:2027-01']).value['2027-01-10'].doseLogs,
  ).toEqual(doseLogs);
});
