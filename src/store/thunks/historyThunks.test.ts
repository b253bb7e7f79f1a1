import { buildSupplement } from '../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../test/builders/userDataBuilders';
import {
  createTestStore,
  flushPendingWork,
  getStoredRows,
  logFirstSlot,
} from '../../../test/createTestStore';
import {
  selectDoseLogs,
  selectIsMonthLoaded,
  selectTodayDoses,
} from '../selectors/doseSelectors';
import { refreshClock } from './clockThunks';
import { loadHistoryMonths } from './historyThunks';
import { saveState } from './persistenceThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Launches on 11 January with one stored log, of 1 November. */
async function launchWithNovemberLog() {
  const supplement = buildSupplement({ startDate: '2026-11-01' });
  const doseLog = buildDoseLog(supplement, '2026-11-01');
  const app = await createTestStore({
    supplements: [supplement],
    doseLogs: [doseLog],
  });
  await flushPendingWork();
  return { ...app, supplement, doseLog };
}

it('loads an old month only on demand', async () => {
  const { store, doseLog } = await launchWithNovemberLog();
  expect(selectIsMonthLoaded(store.getState(), '2026-11')).toBe(false);

  await store.dispatch(loadHistoryMonths(['2026-11']));

  expect(selectDoseLogs(store.getState(), '2026-11-01')).toEqual([doseLog]);
});

it('neither writes nor reschedules when a month is loaded', async () => {
  const { store, services } = await launchWithNovemberLog();
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');
  const replaceScheduled = jest.spyOn(
    services.notifications,
    'replaceScheduled',
  );

  await store.dispatch(loadHistoryMonths(['2026-11']));
  await store.dispatch(saveState());
  await flushPendingWork();

  expect(setMany).not.toHaveBeenCalled();
  expect(replaceScheduled).not.toHaveBeenCalled();
});

it('keeps the other days of a month that is changed before it is loaded', async () => {
  const { store, services, supplement } = await launchWithNovemberLog();

  await logFirstSlot(store, supplement, '2026-11-20');
  await flushPendingWork();

  const storedMonth = JSON.parse(getStoredRows(services)['history:2026-11']!);
  expect(Object.keys(storedMonth.value)).toEqual(['2026-11-01', '2026-11-20']);
});

it('refuses to change a month that cannot be read', async () => {
  const { store, services, supplement } = await launchWithNovemberLog();
  services.keyValueStorage.rows.set('history:2026-11', '{"2026-11-01":');

  await expect(logFirstSlot(store, supplement, '2026-11-20')).rejects.toThrow(
    'history:2026-11',
  );

  await flushPendingWork();
  expect(getStoredRows(services)['history:2026-11']).toBe('{"2026-11-01":');
});

it('loads the month without delay when the clock is set back into it', async () => {
  const { store, services } = await launchWithNovemberLog();
  services.clock.setLocalDateTime({ date: '2026-11-01', time: '12:00' });

  store.dispatch(refreshClock());
  await jest.advanceTimersByTimeAsync(0);

  expect(selectTodayDoses(store.getState())).toMatchObject([
    { status: 'taken' },
  ]);
});
