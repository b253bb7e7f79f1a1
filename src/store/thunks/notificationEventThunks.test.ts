import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import {
  buildSupplement,
  type SupplementOptions,
} from '../../../test/builders/supplementBuilders';
import {
  createTestStore,
  delayWrites,
  flushPendingWork,
  getStockUnits,
  getStoredRows,
  logFirstSlot,
  relaunchStore,
} from '../../../test/createTestStore';
import { ACTION_FAILED_NOTIFICATION } from '../../helpers/notification.helper';
import { createAppStore } from '../createAppStore';
import { selectDoseLogs } from '../selectors/doseSelectors';
import { deleteAllData, saveState } from './persistenceThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Starts a process at 08:01, after the 08:00 reminder of 11 January. Hydration has not finished. */
async function startAfterReminder(options?: SupplementOptions) {
  const supplement = buildSupplement({
    stockUnits: '30',
    times: ['08:00'],
    ...options,
  });
  const { services } = await createTestStore({ supplements: [supplement] });
  await flushPendingWork();
  const { notifications } = services;
  const reminder = notifications.scheduled[0]!;
  const listSnoozeTimes = () =>
    notifications.scheduled
      .filter(({ id }) => id.startsWith('snooze:'))
      .map(({ triggerAt }) => new Date(triggerAt).toISOString().slice(11, 16));
  services.clock.setLocalDateTime({ date: '2027-01-11', time: '08:01' });
  services.appLifecycle = new FakeAppLifecycle();
  return {
    store: createAppStore(services),
    services,
    supplement,
    listSnoozeTimes,
    emitEvent: (action: 'open' | 'take' | 'snooze') =>
      notifications.emitEvent(action, reminder),
  };
}

describe('Take', () => {
  it('is written and rescheduled before a headless task ends', async () => {
    const { services, supplement, emitEvent } = await startAfterReminder();

    await emitEvent('take');

    expect(services.notifications.scheduled[0]?.id).toBe(
      'dose:2027-01-12:08:00',
    );
    expect(getStoredRows(services)[`stock:${supplement.id}`]).toContain(
      '"stockUnits":"29"',
    );
  });

  it('logs once when it is delivered twice during launch and again after a restart', async () => {
    const { services, supplement, emitEvent } = await startAfterReminder();

    await Promise.all([emitEvent('take'), emitEvent('take')]);
    const store = await relaunchStore(services);
    await emitEvent('take');

    expect(selectDoseLogs(store.getState(), '2027-01-11')).toHaveLength(1);
    expect(getStockUnits(store, supplement)).toBe('29');
  });

  it('logs the date of the reminder, not today', async () => {
    const { store, services, emitEvent } = await startAfterReminder();
    services.clock.setLocalDateTime({ date: '2027-01-12', time: '07:00' });

    await emitEvent('take');

    expect(selectDoseLogs(store.getState(), '2027-01-11')).toHaveLength(1);
    expect(selectDoseLogs(store.getState(), '2027-01-12')).toEqual([]);
  });

  it('awaits the record of the low-stock alert that it causes', async () => {
    const { services, supplement, emitEvent } = await startAfterReminder({
      stockUnits: '8',
    });
    delayWrites(services, 100);

    const rowsAtTaskEnd = emitEvent('take').then(() => getStoredRows(services));
    await flushPendingWork();

    expect((await rowsAtTaskEnd).reminders).toContain(supplement.id);
  });

  describe.each(['failsReads', 'failsWrites'] as const)(
    'when storage %s',
    failure => {
      async function failTake() {
        const { services, emitEvent } = await startAfterReminder();
        services.keyValueStorage[failure] = true;
        await emitEvent('take');
        await flushPendingWork();
        return services;
      }

      it('displays a failure notification', async () => {
        const { notifications } = await failTake();

        expect(notifications.delivered).toEqual([
          {
            ...ACTION_FAILED_NOTIFICATION,
            deliveredAt: Date.parse('2027-01-11T08:01Z'),
          },
        ]);
      });

      it('dismisses the failure notification on the next foreground', async () => {
        const { notifications, appLifecycle } = await failTake();

        await appLifecycle.emitForegroundChange(true);

        expect(notifications.delivered).toEqual([]);
      });
    },
  );
});

describe('Snooze', () => {
  it('schedules one reminder 15 minutes later when it is delivered twice', async () => {
    const { emitEvent, listSnoozeTimes } = await startAfterReminder();

    await Promise.all([emitEvent('snooze'), emitEvent('snooze')]);

    expect(listSnoozeTimes()).toEqual(['08:16']);
  });

  it('survives a restart', async () => {
    const { services, emitEvent, listSnoozeTimes } = await startAfterReminder();
    await emitEvent('snooze');

    await relaunchStore(services);
    await flushPendingWork();

    expect(listSnoozeTimes()).toEqual(['08:16']);
  });

  it('is cancelled once the dose is logged', async () => {
    const { store, supplement, emitEvent, listSnoozeTimes } =
      await startAfterReminder();
    await emitEvent('snooze');

    await logFirstSlot(store, supplement, '2027-01-11');
    await flushPendingWork();

    expect(listSnoozeTimes()).toEqual([]);
  });

  it('does not return after a restart when its logged dose is in an earlier month', async () => {
    const { store, services, supplement, emitEvent, listSnoozeTimes } =
      await startAfterReminder();
    services.clock.setLocalDateTime({ date: '2027-02-05', time: '09:00' });
    await emitEvent('snooze');
    await logFirstSlot(store, supplement, '2027-01-11');
    await store.dispatch(saveState());

    await relaunchStore(services);
    await flushPendingWork();

    expect(listSnoozeTimes()).toEqual([]);
  });
});

describe('a tap on the notification', () => {
  it('preserves its subject through hydration', async () => {
    const { store, emitEvent } = await startAfterReminder();

    await emitEvent('open');
    await flushPendingWork();

    expect(store.getState().session.openedSubject).toMatchObject({
      kind: 'dose',
      plannedDate: '2027-01-11',
    });
  });

  it('logs nothing', async () => {
    const { store, emitEvent } = await startAfterReminder();

    await emitEvent('open');
    await flushPendingWork();

    expect(selectDoseLogs(store.getState(), '2027-01-11')).toEqual([]);
  });
});

it.each(['take', 'snooze'] as const)(
  'persists nothing for a %s that arrives after delete-all',
  async action => {
    const { store, services, emitEvent } = await startAfterReminder();
    await store.dispatch(deleteAllData());

    await emitEvent(action);

    expect(Object.keys(getStoredRows(services))).toEqual(['purchase']);
    expect(store.getState().reminders.snoozes).toEqual([]);
  },
);
