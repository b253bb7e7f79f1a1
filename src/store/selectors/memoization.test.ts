import { shallowEqual } from 'react-redux';
import {
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../test/builders/userDataBuilders';
import { createTestStore, logFirstSlot } from '../../../test/createTestStore';
import { listDates } from '../../domain/common/localDate';
import { clockRefreshed } from '../slices/clockSlice';
import { selectDoses, selectTodayDoses } from './doseSelectors';
import {
  selectNutrientHighlights,
  selectNutrientTotals,
} from './nutrientSelectors';
import { selectStockForecast } from './stockSelectors';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('after zinc is taken as planned', () => {
  const zinc = buildSingleNutrientSupplement('zinc', '15', {
    times: ['08:00'],
    stockUnits: '30',
  });
  const iron = buildSingleNutrientSupplement('iron', '9', {
    times: ['12:00'],
    stockUnits: '30',
  });

  async function getStatesAroundDose() {
    const { store } = await createTestStore({
      supplements: [zinc, iron],
      doseLogs: [buildDoseLog(iron, '2027-01-11')],
    });
    const before = store.getState();
    await logFirstSlot(store, zinc, '2027-01-11');
    return { before, after: store.getState() };
  }

  it('preserves every field of the other supplement’s dose by identity', async () => {
    const { before, after } = await getStatesAroundDose();

    expect(
      shallowEqual(selectTodayDoses(before)[1], selectTodayDoses(after)[1]),
    ).toBe(true);
  });

  it('keeps the identity of the other supplement’s forecast', async () => {
    const { before, after } = await getStatesAroundDose();

    expect(selectStockForecast(before, iron.id)).toBe(
      selectStockForecast(after, iron.id),
    );
  });

  it('keeps the identity of the planned totals while the taken ones change', async () => {
    const { before, after } = await getStatesAroundDose();

    const [zincBefore] = selectNutrientHighlights(before);
    const [zincAfter] = selectNutrientHighlights(after);

    expect(zincAfter?.planned).toBe(zincBefore?.planned);
    expect(zincBefore?.taken.intakeTowardTarget).toBe('0');
    expect(zincAfter?.taken.intakeTowardTarget).toBe('15');
  });
});

it.each([
  { entry: { units: '2' }, total: '30' },
  { entry: { status: 'skipped' }, total: '0' },
] as const)(
  'updates a planned 15 mg to $total after the entry $entry',
  async ({ entry, total }) => {
    const zinc = buildSingleNutrientSupplement('zinc', '15');
    const { store } = await createTestStore({ supplements: [zinc] });
    const getPlannedZinc = () =>
      selectNutrientTotals(store.getState(), 'planned').find(
        ({ nutrient }) => nutrient.id === 'zinc',
      )?.intakeTowardTarget;
    expect(getPlannedZinc()).toBe('15');

    await logFirstSlot(store, zinc, '2027-01-11', entry);

    expect(getPlannedZinc()).toBe(total);
  },
);

it('releases the results of old dates as the clock advances', async () => {
  const { store } = await createTestStore({ supplements: [buildSupplement()] });
  const firstDoses = selectTodayDoses(store.getState());

  for (const date of listDates({
    startDate: '2027-01-12',
    endDate: '2028-12-31',
  })) {
    store.dispatch(clockRefreshed({ date, time: '00:00' }));
    selectTodayDoses(store.getState());
  }

  expect(selectDoses(store.getState(), '2027-01-11')).not.toBe(firstDoses);
});
