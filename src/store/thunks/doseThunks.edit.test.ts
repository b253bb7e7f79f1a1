import {
  appendRevision,
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import {
  createTestStore,
  getStockUnits,
  logFirstSlot,
} from '../../../test/createTestStore';
import {
  selectDoseLogs,
  selectDoses,
  selectTodayDoses,
} from '../selectors/doseSelectors';
import {
  deleteDoseLog,
  editDoseLog,
  logExtraDose,
  undoLogChanges,
} from './doseThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('editDoseLog, after 2 of 40 units were taken at 07:00', () => {
  async function createLoggedDose() {
    const supplement = buildSupplement({ stockUnits: '40', doseUnits: '2' });
    const { store, services } = await createTestStore({
      supplements: [supplement],
      time: '07:00',
    });
    const doseLog = await logFirstSlot(store, supplement, '2027-01-11');
    services.clock.advanceMinutes(60);
    return { store, supplement, doseLog };
  }

  it('returns the units once when the log is changed to skipped, then deleted', async () => {
    const { store, supplement, doseLog } = await createLoggedDose();

    await store.dispatch(editDoseLog(doseLog, { status: 'skipped' }));
    expect(getStockUnits(store, supplement)).toBe('40');

    await store.dispatch(deleteDoseLog(doseLog));
    expect(getStockUnits(store, supplement)).toBe('40');
  });

  it('deducts the difference of a larger amount', async () => {
    const { store, supplement, doseLog } = await createLoggedDose();

    await store.dispatch(editDoseLog(doseLog, { units: '3' }));

    expect(getStockUnits(store, supplement)).toBe('37');
  });

  it.each([
    { entry: { units: '3' }, time: '07:00' },
    {
      entry: { takenAt: { date: '2027-01-11', time: '06:15' } },
      time: '06:15',
    },
  ])('shows $time after the edit $entry', async ({ entry, time }) => {
    const { store, doseLog } = await createLoggedDose();

    await store.dispatch(editDoseLog(doseLog, entry));

    expect(selectTodayDoses(store.getState())).toMatchObject([{ time }]);
  });

  it.each([
    { status: 'skipped' },
    { units: '3' },
    { takenAt: { date: '2027-01-11', time: '06:15' } },
  ])(
    'restores the log and the stock when the edit %j is undone',
    async entry => {
      const { store, supplement, doseLog } = await createLoggedDose();

      await store.dispatch(
        undoLogChanges(await store.dispatch(editDoseLog(doseLog, entry))),
      );

      expect(selectDoseLogs(store.getState(), '2027-01-11')).toEqual([doseLog]);
      expect(getStockUnits(store, supplement)).toBe('38');
    },
  );

  it('returns to the planned amount after a larger one is marked skipped, then taken', async () => {
    const { store, doseLog } = await createLoggedDose();

    for (const entry of [
      { units: '3' },
      { status: 'skipped' },
      { status: 'taken' },
    ]) {
      await store.dispatch(editDoseLog(doseLog, entry));
    }

    expect(selectTodayDoses(store.getState())).toMatchObject([{ units: '2' }]);
  });

  it('does not restore a deleted log', async () => {
    const { store, doseLog } = await createLoggedDose();
    await store.dispatch(deleteDoseLog(doseLog));

    await store.dispatch(editDoseLog(doseLog, { units: '3' }));

    expect(selectDoseLogs(store.getState(), '2027-01-11')).toEqual([]);
  });
});

it('gives an extra dose the label of the date to which it moves', async () => {
  const zinc = appendRevision(
    buildSingleNutrientSupplement('zinc', '15', {
      startDate: '2027-01-01',
      schedule: null,
    }),
    '2027-01-11',
    { nutrients: [buildNutrientAmount('zinc', '50', 'mg')] },
  );
  const { store } = await createTestStore({ supplements: [zinc] });
  const [{ after: doseLog }] = await store.dispatch(
    logExtraDose(zinc.id, { units: '1' }),
  );

  await store.dispatch(
    editDoseLog(doseLog, { takenAt: { date: '2027-01-09', time: '08:00' } }),
  );

  const [{ revision }] = selectDoses(store.getState(), '2027-01-09');
  expect(revision.nutrients[0].amount).toBe('15');
});
