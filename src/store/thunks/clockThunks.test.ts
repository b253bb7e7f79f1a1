import { buildSupplement } from '../../../test/builders/supplementBuilders';
import {
  buildDailyDoseLogs,
  buildDoseLog,
} from '../../../test/builders/userDataBuilders';
import {
  buildDraft,
  createTestStore,
  flushPendingWork,
  getStoredRows,
  logFirstSlot,
  relaunchStore,
} from '../../../test/createTestStore';
import {
  selectCurrentStreak,
  selectDayStatus,
} from '../selectors/adherenceSelectors';
import { selectNow } from '../selectors/baseSelectors';
import { selectDoses, selectTodayDoses } from '../selectors/doseSelectors';
import { selectLateEveningDoses } from '../selectors/todaySelectors';
import { refreshClock } from './clockThunks';
import { updateSupplement } from './supplementThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('around midnight', () => {
  it('counts the 23:30 slot logged at 00:20 for its planned date', async () => {
    const supplement = buildSupplement({ times: ['23:30'] });
    const { store, services } = await createTestStore({
      supplements: [supplement],
      time: '23:59',
    });
    services.clock.setLocalDateTime({ date: '2027-01-12', time: '00:20' });

    const doseLog = await logFirstSlot(store, supplement, '2027-01-11', {
      takenAt: { date: '2027-01-12', time: '00:20' },
    });
    store.dispatch(refreshClock());

    expect(doseLog.takenAt).toBe(Date.parse('2027-01-12T00:20Z'));
    expect(selectDayStatus(store.getState(), '2027-01-11')).toBe('full');
    expect(selectTodayDoses(store.getState())).toMatchObject([
      { plannedDate: '2027-01-12', status: 'pending' },
    ]);
  });

  it.each([
    { time: '03:59', doseCount: 1 },
    { time: '04:00', doseCount: 0 },
  ])(
    'offers $doseCount of yesterday’s evening doses at $time',
    async ({ time, doseCount }) => {
      const supplements = [buildSupplement({ times: ['08:00', '23:30'] })];
      const { store } = await createTestStore({
        supplements,
        date: '2027-01-12',
        time,
      });

      expect(selectLateEveningDoses(store.getState())).toHaveLength(doseCount);
    },
  );

  it('stores the first log of a new month', async () => {
    const supplement = buildSupplement({ startDate: '2027-01-31' });
    const { store, services } = await createTestStore({
      supplements: [supplement],
      date: '2027-01-31',
    });
    await logFirstSlot(store, supplement, '2027-01-31');
    services.clock.setLocalDateTime({ date: '2027-02-01', time: '08:00' });
    await services.appLifecycle.emitForegroundChange(true);

    await logFirstSlot(store, supplement, '2027-02-01');
    await flushPendingWork();

    expect(
      selectCurrentStreak((await relaunchStore(services)).getState()),
    ).toBe(2);
  });
});

describe('after a dose at 08:00 on the 12th in Tokyo and travel to the 11th in Honolulu', () => {
  async function travelWest() {
    const supplement = buildSupplement({ stockUnits: '30' });
    const { store, services } = await createTestStore({
      supplements: [supplement],
      doseLogs: [buildDoseLog(supplement, '2027-01-11')],
      date: '2027-01-12',
      time: '08:00',
      timeZone: 'Asia/Tokyo',
    });
    await logFirstSlot(store, supplement, '2027-01-12');
    services.clock.setTimeZone('Pacific/Honolulu');
    await services.appLifecycle.emitForegroundChange(true);
    return { store, services, supplement };
  }

  it('counts the log only when its date arrives', async () => {
    const { store, services } = await travelWest();
    expect(selectCurrentStreak(store.getState())).toBe(1);

    services.clock.setLocalDateTime({ date: '2027-01-12', time: '00:00' });
    store.dispatch(refreshClock());

    expect(selectCurrentStreak(store.getState())).toBe(2);
  });

  it('keeps the displayed time of the log', async () => {
    const { store } = await travelWest();

    expect(selectDoses(store.getState(), '2027-01-12')).toMatchObject([
      { status: 'taken', time: '08:00' },
    ]);
  });

  it('does not remind of the logged dose again', async () => {
    const { services } = await travelWest();

    expect(services.notifications.scheduled[0]?.triggerAt).toBe(
      Date.parse('2027-01-13T08:00-10:00'),
    );
  });

  it('preserves the label of the log through an edit', async () => {
    const { store, supplement } = await travelWest();

    await store.dispatch(
      updateSupplement(
        supplement.id,
        buildDraft(supplement, { servingSize: '2' }),
      ),
    );

    expect(selectDoses(store.getState(), '2027-01-12')).toMatchObject([
      { status: 'taken', revision: { servingSize: '1' } },
    ]);
  });
});

it('moves the date and the reminders after eastward travel', async () => {
  const { store, services } = await createTestStore({
    supplements: [buildSupplement({ times: ['08:00'] })],
    time: '07:00',
    timeZone: 'Pacific/Honolulu',
  });

  services.clock.setTimeZone('Asia/Tokyo');
  await services.appLifecycle.emitForegroundChange(true);

  expect(selectNow(store.getState())).toEqual({
    date: '2027-01-12',
    time: '02:00',
  });
  expect(services.notifications.scheduled[0]?.triggerAt).toBe(
    Date.parse('2027-01-12T08:00+09:00'),
  );
});

it.each(['2026-01-11', '2028-01-11'])(
  'changes no data when the clock is set to %s and back',
  async wrongDate => {
    const supplement = buildSupplement({ startDate: '2027-01-08' });
    const { store, services } = await createTestStore({
      supplements: [supplement],
      doseLogs: buildDailyDoseLogs(supplement, '2027-01-08', '2027-01-10'),
    });
    const initialRows = getStoredRows(services);

    for (const date of [wrongDate, '2027-01-11']) {
      services.clock.setLocalDateTime({ date, time: '07:00' });
      await services.appLifecycle.emitForegroundChange(true);
    }

    expect(selectCurrentStreak(store.getState())).toBe(3);
    expect(getStoredRows(services)).toEqual(initialRows);
  },
);
