import { buildSupplement } from '../../../test/builders/supplementBuilders';
import {
  buildDraft,
  createTestStore,
  flushPendingWork,
  getStockUnits,
  logFirstSlot,
  relaunchStore,
  type DeviceOptions,
} from '../../../test/createTestStore';
import { selectIsStockLow } from '../selectors/stockSelectors';
import { profileChanged } from '../slices/profileSlice';
import { refreshClock } from './clockThunks';
import { deleteDoseLog } from './doseThunks';
import { recountStock, refillStock } from './stockThunks';
import { addSupplement, updateSupplement } from './supplementThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** One unit a day with a threshold of 7 days. The launch's sync has not run yet. */
async function launchWithStock(stockUnits: string, options?: DeviceOptions) {
  const supplement = buildSupplement({
    name: 'Prenatal',
    stockUnits,
    lowStockDays: 7,
  });
  const { store, services } = await createTestStore({
    supplements: [supplement],
    ...options,
  });
  const listAlertBodies = async () => {
    await flushPendingWork();
    return services.notifications.displayed.map(({ body }) => body);
  };
  return { store, services, supplement, listAlertBodies };
}

it('sends no alert above the threshold', async () => {
  const { listAlertBodies } = await launchWithStock('8');

  expect(await listAlertBodies()).toEqual([]);
});

it('sends an alert when a dose crosses the threshold', async () => {
  const { store, supplement, listAlertBodies } = await launchWithStock('8');

  await logFirstSlot(store, supplement, '2027-01-11');

  expect(await listAlertBodies()).toEqual(['7 days left']);
});

it('sends no second alert for a dose while stock is low', async () => {
  const { store, supplement, listAlertBodies } = await launchWithStock('7');
  await flushPendingWork();

  await logFirstSlot(store, supplement, '2027-01-11');

  expect(await listAlertBodies()).toEqual(['7 days left']);
});

it('sends another alert when stock falls again after a refill', async () => {
  const { store, supplement, listAlertBodies } = await launchWithStock('7');
  await flushPendingWork();

  await store.dispatch(refillStock(supplement.id, '24'));
  await store.dispatch(recountStock(supplement.id, '6'));

  expect(await listAlertBodies()).toEqual(['7 days left', '6 days left']);
});

it('does not repeat the alert after a restart', async () => {
  const { services, listAlertBodies } = await launchWithStock('5');
  await flushPendingWork();

  await relaunchStore(services);

  expect(await listAlertBodies()).toEqual(['5 days left']);
});

it('does not reset the alert on undo', async () => {
  const { store, supplement, listAlertBodies } = await launchWithStock('8');
  const doseLog = await logFirstSlot(store, supplement, '2027-01-11');
  await flushPendingWork();
  await store.dispatch(deleteDoseLog(doseLog));
  await flushPendingWork();

  await logFirstSlot(store, supplement, '2027-01-11');

  expect(await listAlertBodies()).toEqual(['7 days left']);
});

it('does not reset the alert on a refill that leaves stock low', async () => {
  const { store, supplement, listAlertBodies } = await launchWithStock('2');
  await flushPendingWork();

  await store.dispatch(refillStock(supplement.id, '3'));

  expect(await listAlertBodies()).toEqual(['2 days left']);
});

it('resets the alert when an edit lifts stock above the threshold', async () => {
  const { store, supplement, listAlertBodies } = await launchWithStock('5');
  await flushPendingWork();
  await store.dispatch(
    updateSupplement(supplement.id, {
      ...buildDraft(supplement),
      lowStockDays: 4,
    }),
  );

  await logFirstSlot(store, supplement, '2027-01-11');

  expect(await listAlertBodies()).toEqual(['5 days left', '4 days left']);
});

it('writes a refill and its reset alert together', async () => {
  const { store, services, supplement } = await launchWithStock('5');
  await flushPendingWork();
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  await store.dispatch(refillStock(supplement.id, '30'));
  await flushPendingWork();

  expect(Object.keys(setMany.mock.calls[0]![0])).toEqual(
    expect.arrayContaining([`stock:${supplement.id}`, 'reminders']),
  );
});

it('resets the alert when a refill happens while it is being displayed', async () => {
  const { store, services, supplement } = await launchWithStock('5');
  jest
    .spyOn(services.notifications, 'displayNotification')
    .mockImplementationOnce(() =>
      store.dispatch(refillStock(supplement.id, '30')),
    );

  await flushPendingWork();

  expect(getStockUnits(store, supplement)).toBe('35');
  expect(store.getState().reminders.alertedSupplementIds).toEqual([]);
});

it('retries a refused alert on the next foreground, not in a loop', async () => {
  const { services, listAlertBodies } = await launchWithStock('5');
  const displayNotification = jest
    .spyOn(services.notifications, 'displayNotification')
    .mockRejectedValue(new Error('Refused'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(displayNotification).toHaveBeenCalledTimes(1);
  displayNotification.mockRestore();

  await services.appLifecycle.emitForegroundChange(true);

  expect(await listAlertBodies()).toEqual(['5 days left']);
});

it('dismisses the alert after a refill', async () => {
  const { store, services, supplement } = await launchWithStock('5');
  await flushPendingWork();
  expect(services.notifications.delivered).toHaveLength(1);

  await store.dispatch(refillStock(supplement.id, '30'));
  await flushPendingWork();

  expect(services.notifications.delivered).toEqual([]);
});

it('treats saving a supplement that is already low as a crossing', async () => {
  const { store, listAlertBodies } = await launchWithStock('100');

  await store.dispatch(
    addSupplement({
      ...buildDraft(buildSupplement({ doseUnits: '2' })),
      stockUnits: '10',
    }),
  );

  expect(await listAlertBodies()).toEqual(['5 days left']);
});

it('checks for a crossing when the date changes', async () => {
  const supplement = buildSupplement({
    stockUnits: '0',
    schedule: { type: 'interval', intervalDays: 90, startDate: '2027-02-08' },
  });
  const { store, services } = await createTestStore({
    supplements: [supplement],
  });
  await flushPendingWork();
  expect(services.notifications.displayed).toEqual([]);

  services.clock.setLocalDateTime({ date: '2027-01-12', time: '00:00' });
  store.dispatch(refreshClock());
  await flushPendingWork();

  expect(services.notifications.displayed).toHaveLength(1);
});

it('holds the alert until its toggle is turned on', async () => {
  const { store, listAlertBodies } = await launchWithStock('5', {
    profile: { lowStockAlertsOn: false, remindersOn: false },
  });
  expect(await listAlertBodies()).toEqual([]);

  store.dispatch(profileChanged({ lowStockAlertsOn: true }));

  expect(await listAlertBodies()).toEqual(['5 days left']);
});

it('sends no alert without permission', async () => {
  const { services, listAlertBodies } = await launchWithStock('5');
  services.notifications.permissions.canNotify = false;

  expect(await listAlertBodies()).toEqual([]);
});

it('keeps the badge without permission', async () => {
  const { store, services, supplement, listAlertBodies } =
    await launchWithStock('5');
  services.notifications.permissions.canNotify = false;

  await listAlertBodies();

  expect(selectIsStockLow(store.getState(), supplement.id)).toBe(true);
});

it.each([
  { namesInNotificationsOn: false, title: 'A supplement is running low' },
  { namesInNotificationsOn: true, title: 'Prenatal is running low' },
])(
  'is titled "$title" when namesInNotificationsOn is $namesInNotificationsOn',
  async ({ title, ...profile }) => {
    const { services } = await launchWithStock('5', { profile });

    await flushPendingWork();

    expect(services.notifications.displayed).toMatchObject([{ title }]);
  },
);
