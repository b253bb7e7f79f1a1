import { buildSingleNutrientSupplement } from '../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../test/builders/userDataBuilders';
import { createTestStore, logFirstSlot } from '../../../test/createTestStore';
import type { RootState } from '../rootReducer';
import { selectTodayDoses } from './doseSelectors';
import { selectDoseTips } from './timingSelectors';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function listConflictingNames(state: RootState) {
  return selectTodayDoses(state)
    .flatMap(dose => selectDoseTips(state, dose))
    .flatMap(({ otherNames }) => otherNames);
}

function buildCalciumAndIron(calciumTime: string, ironTime: string) {
  const startDate = '2027-01-01';
  return [
    buildSingleNutrientSupplement('calcium', '500', {
      startDate,
      times: [calciumTime],
    }),
    buildSingleNutrientSupplement('iron', '18', {
      startDate,
      times: [ironTime],
    }),
  ];
}

it.each([
  { calciumTime: '08:00', ironTime: '08:30', names: ['iron', 'calcium'] },
  { calciumTime: '00:44', ironTime: '23:00', names: ['iron', 'calcium'] },
  { calciumTime: '00:45', ironTime: '23:00', names: [] },
])(
  'names $names for calcium at $calciumTime and iron at $ironTime',
  async ({ calciumTime, ironTime, names }) => {
    const { store } = await createTestStore({
      supplements: buildCalciumAndIron(calciumTime, ironTime),
    });

    expect(listConflictingNames(store.getState())).toEqual(names);
  },
);

it('uses the actual time of yesterday’s dose that was taken this morning', async () => {
  const supplements = buildCalciumAndIron('08:00', '12:00');
  const { store } = await createTestStore({ supplements });

  await logFirstSlot(store, supplements[1]!, '2027-01-10', {
    takenAt: { date: '2027-01-11', time: '07:00' },
  });

  expect(listConflictingNames(store.getState())).toEqual(['iron']);
});

it.each([
  ['09:59', ['calcium']],
  ['10:00', []],
])(
  'at %s names %j for iron, after calcium was taken at 08:00',
  async (time, expected) => {
    const supplements = buildCalciumAndIron('08:00', '08:30');
    const { store } = await createTestStore({
      supplements,
      time,
      doseLogs: [buildDoseLog(supplements[0]!, '2027-01-11')],
    });

    expect(listConflictingNames(store.getState())).toEqual(expected);
  },
);

it('gives a logged dose no tip', async () => {
  const supplements = buildCalciumAndIron('08:00', '08:30');
  const { store } = await createTestStore({
    supplements,
    doseLogs: [buildDoseLog(supplements[0]!, '2027-01-11')],
  });
  const state = store.getState();

  expect(selectDoseTips(state, selectTodayDoses(state)[0]!)).toEqual([]);
});

it('keeps the identity of a tip when another slot of its product is logged', async () => {
  const calcium = buildSingleNutrientSupplement('calcium', '500', {
    times: ['06:00', '20:00'],
  });
  const iron = buildSingleNutrientSupplement('iron', '18', {
    times: ['20:30'],
  });
  const { store } = await createTestStore({ supplements: [calcium, iron] });
  const getEveningTip = () =>
    selectDoseTips(store.getState(), selectTodayDoses(store.getState())[1]!)[0];
  const tip = getEveningTip();

  await logFirstSlot(store, calcium, '2027-01-11');

  expect(tip).toMatchObject({ kind: 'conflict' });
  expect(getEveningTip()).toBe(tip);
});
