import {
  buildNutrientAmount,
  buildSchedule,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import {
  buildDailyDoseLogs,
  buildDoseLog,
} from '../../../test/builders/userDataBuilders';
import {
  buildDraft,
  createTestStore,
  flushPendingWork,
  getStockUnits,
  logFirstSlot,
  relaunchStore,
} from '../../../test/createTestStore';
import { CapacityError } from '../../helpers/error.helper';
import type { RootState } from '../rootReducer';
import {
  selectCurrentStreak,
  selectRecentCompletion,
  selectRecentCompletionPercent,
} from '../selectors/adherenceSelectors';
import { selectListedSupplements } from '../selectors/baseSelectors';
import { selectDoses, selectTodayDoses } from '../selectors/doseSelectors';
import { selectTimingPlan } from '../selectors/timingSelectors';
import { deleteDoseLog } from './doseThunks';
import {
  acceptTimingPlan,
  addSupplement,
  setSupplementStatus,
  updateSupplement,
} from './supplementThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('addSupplement', () => {
  it('writes the supplement and its count together', async () => {
    const { store, services } = await createTestStore();
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

    const supplement = await store.dispatch(
      addSupplement({ ...buildDraft(buildSupplement()), stockUnits: '60' }),
    );
    await flushPendingWork();

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(getStockUnits(await relaunchStore(services), supplement)).toBe('60');
  });

  it('rejects when there is no profile', async () => {
    const { store } = await createTestStore({ isFirstLaunch: true });

    await expect(
      store.dispatch(addSupplement(buildDraft(buildSupplement()))),
    ).rejects.toThrow('state.profile is null');
  });

  it('keeps the streak when a morning supplement is added in the evening', async () => {
    const existing = buildSupplement({ startDate: '2027-01-09' });
    const { store } = await createTestStore({
      supplements: [existing],
      doseLogs: buildDailyDoseLogs(existing, '2027-01-09', '2027-01-11'),
      time: '20:00',
    });

    await store.dispatch(
      addSupplement(buildDraft(buildSupplement({ times: ['08:00'] }))),
    );

    expect(selectTodayDoses(store.getState())).toHaveLength(2);
    expect(selectCurrentStreak(store.getState())).toBe(3);
  });
});

describe('changing zinc from 15 mg to 30 mg on 11 January', () => {
  const zinc = buildSingleNutrientSupplement('zinc', '15', {
    startDate: '2027-01-04',
  });
  const draft = buildDraft(zinc, {
    nutrients: [buildNutrientAmount('zinc', '30', 'mg')],
  });

  /** Undefined for a date on which nothing is listed. */
  function getAmountsByDay(state: RootState) {
    return Object.fromEntries(
      [10, 11, 12].map(day => [
        day,
        selectDoses(state, `2027-01-${day}`)[0]?.revision.nutrients[0]?.amount,
      ]),
    );
  }

  it('takes effect today when nothing is logged today', async () => {
    const { store } = await createTestStore({ supplements: [zinc] });

    await store.dispatch(updateSupplement(zinc.id, draft));

    expect(getAmountsByDay(store.getState())).toEqual({
      10: '15',
      11: '30',
      12: '30',
    });
  });

  it.each(['taken', 'skipped'] as const)(
    'preserves the label of a dose that is %s today',
    async status => {
      const { store } = await createTestStore({ supplements: [zinc] });
      await logFirstSlot(store, zinc, '2027-01-11', { status });

      await store.dispatch(updateSupplement(zinc.id, draft));

      expect(getAmountsByDay(store.getState())).toEqual({
        10: '15',
        11: '15',
        12: '30',
      });
    },
  );

  it('changes the past too when it is a correction', async () => {
    const { store } = await createTestStore({
      supplements: [zinc],
      doseLogs: [buildDoseLog(zinc, '2027-01-11')],
    });

    await store.dispatch(
      updateSupplement(zinc.id, draft, { isCorrection: true }),
    );

    expect(getAmountsByDay(store.getState())).toEqual({
      10: '30',
      11: '30',
      12: '30',
    });
  });

  it('preserves the edit and the logged label through a pause and a resume', async () => {
    const { store } = await createTestStore({ supplements: [zinc] });
    await logFirstSlot(store, zinc, '2027-01-11');
    await store.dispatch(updateSupplement(zinc.id, draft));

    await store.dispatch(setSupplementStatus(zinc.id, 'paused'));
    expect(selectDoses(store.getState(), '2027-01-12')).toEqual([]);

    await store.dispatch(setSupplementStatus(zinc.id, 'active'));
    expect(getAmountsByDay(store.getState())).toMatchObject({
      11: '15',
      12: '30',
    });
  });
});

describe('updateSupplement', () => {
  it('keeps past adherence when Mon/Wed/Fri becomes daily', async () => {
    const supplement = buildSupplement({
      startDate: '2027-01-04',
      schedule: { type: 'weekdays', weekdays: [1, 3, 5] },
    });
    const { store } = await createTestStore({
      supplements: [supplement],
      doseLogs: ['04', '06', '08', '11', '13', '15'].map(day =>
        buildDoseLog(supplement, `2027-01-${day}`),
      ),
      date: '2027-01-18',
    });
    const schedule = buildSchedule({ type: 'daily', startDate: '2027-01-04' });

    await store.dispatch(
      updateSupplement(supplement.id, buildDraft(supplement, { schedule })),
    );

    expect(selectRecentCompletion(store.getState(), 30)).toEqual({
      takenCount: 6,
      dueCount: 6,
    });
    expect(selectCurrentStreak(store.getState())).toBe(6);
  });

  it('keeps the deduction of a dose that was logged while the editor was open', async () => {
    const supplement = buildSupplement({ stockUnits: '30' });
    const { store } = await createTestStore({ supplements: [supplement] });
    const draft = { ...buildDraft(supplement), name: 'Renamed' };
    await logFirstSlot(store, supplement, '2027-01-11');

    await store.dispatch(updateSupplement(supplement.id, draft));

    expect(getStockUnits(store, supplement)).toBe('29');
  });

  it('does not return capsules to a stock that is now counted in mL', async () => {
    const supplement = buildSupplement({
      stockUnits: '30',
      servingUnitLabel: 'capsule',
    });
    const { store } = await createTestStore({ supplements: [supplement] });
    const doseLog = await logFirstSlot(store, supplement, '2027-01-11');
    const draft = buildDraft(supplement, { servingUnitLabel: 'mL' });
    await store.dispatch(
      updateSupplement(supplement.id, { ...draft, stockUnits: '200' }),
    );

    await store.dispatch(deleteDoseLog(doseLog));

    expect(getStockUnits(store, supplement)).toBe('200');
  });
});

describe('setSupplementStatus', () => {
  it('removes only today’s unlogged slot with a pause', async () => {
    const supplement = buildSupplement({ times: ['06:00', '20:00'] });
    const { store } = await createTestStore({ supplements: [supplement] });
    await logFirstSlot(store, supplement, '2027-01-11');

    await store.dispatch(setSupplementStatus(supplement.id, 'paused'));

    expect(selectTodayDoses(store.getState())).toMatchObject([
      { status: 'taken', doseSlot: { time: '06:00' } },
    ]);
  });

  it('keeps 90 of 90 and 45 of 90 at 75% when the second supplement is deleted', async () => {
    const kept = buildSupplement({ startDate: '2026-10-13' });
    const deleted = buildSupplement({ startDate: '2026-10-13' });
    const { store } = await createTestStore({
      supplements: [kept, deleted],
      doseLogs: [
        ...buildDailyDoseLogs(kept, '2026-10-13', '2027-01-10'),
        ...buildDailyDoseLogs(deleted, '2026-10-13', '2026-11-26'),
      ],
    });

    await store.dispatch(setSupplementStatus(deleted.id, 'deleted'));

    expect(selectListedSupplements(store.getState())).toMatchObject([
      { id: kept.id },
    ]);
    expect(selectRecentCompletionPercent(store.getState(), 91)).toBe(75);
  });
});

describe('acceptTimingPlan', () => {
  it('moves iron once when it is tapped twice', async () => {
    const { store } = await createTestStore({
      supplements: [
        buildSingleNutrientSupplement('calcium', '500', { times: ['08:00'] }),
        buildSingleNutrientSupplement('iron', '18', { times: ['08:30'] }),
      ],
    });

    await Promise.all([
      store.dispatch(acceptTimingPlan(selectTimingPlan(store.getState()))),
      store.dispatch(acceptTimingPlan(selectTimingPlan(store.getState()))),
    ]);

    expect(selectTodayDoses(store.getState()).map(({ time }) => time)).toEqual([
      '08:00',
      '10:30',
    ]);
  });
});

it('refuses a supplement that is too large to store, without adding it to the state', async () => {
  const { store } = await createTestStore();
  const otherIngredients = Array(1000).fill({
    name: 'x'.repeat(2000),
    amount: null,
    unit: '',
  });

  await expect(
    store.dispatch(
      addSupplement(buildDraft(buildSupplement({ otherIngredients }))),
    ),
  ).rejects.toBeInstanceOf(CapacityError);

  expect(store.getState().supplements).toEqual({});
});
