import { buildSupplement, listSlotIds } from '../../../test/builders';
import {
  createTestStore,
  flushPendingWork,
  logFirstSlot,
  relaunchStore,
  type DeviceOptions,
} from '../../../test/createTestStore';
import { selectStockForecast } from '../selectors/stockSelectors';
import { profileChanged } from '../slices/profileSlice';
import { deleteDoseLog } from './doseThunks';
import {
  requestNotificationPermission,
  syncNotifications,
} from './notificationSyncThunks';
import {
  setSupplementReminders,
  setSupplementStatus,
} from './supplementThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const zinc = buildSupplement({ name: 'Zinc', times: ['08:00'] });
const vitaminC = buildSupplement({ name: 'Vitamin C', times: ['08:00'] });

async function launchAndSync(options?: DeviceOptions) {
  const { store, services } = await createTestStore({
    supplements: [zinc, vitaminC],
    ...options,
  });
  await flushPendingWork();
  return { store, services, notifications: services.notifications };
}

it('keeps supplement names out of reminders by default', async () => {
  const { notifications } = await launchAndSync();

  expect(notifications.scheduled[0]?.body).toMatch(
    /^2 doses planned for 8:00\sAM$/,
  );
  expect(JSON.stringify(notifications.scheduled)).not.toMatch(/Zinc|Vitamin C/);
});

it('drops a logged slot from its reminder, and restores it on undo', async () => {
  const { store, notifications } = await launchAndSync({
    time: '07:50',
    profile: { namesInNotificationsOn: true },
  });

  const doseLog = await logFirstSlot(store, zinc, '2027-01-11');
  await flushPendingWork();
  expect(notifications.scheduled[0]?.body).toBe('Vitamin C (1 capsule)');

  await store.dispatch(deleteDoseLog(doseLog));
  await flushPendingWork();
  expect(notifications.scheduled[0]?.body).toBe(
    'Zinc (1 capsule) and Vitamin C (1 capsule)',
  );
});

it('reschedules once, and later, after a burst of taps', async () => {
  const { store, notifications } = await launchAndSync();
  const replaceScheduled = jest.spyOn(notifications, 'replaceScheduled');

  await logFirstSlot(store, zinc, '2027-01-11');
  await logFirstSlot(store, vitaminC, '2027-01-11');
  expect(replaceScheduled).not.toHaveBeenCalled();

  await flushPendingWork();
  expect(replaceScheduled).toHaveBeenCalledTimes(1);
});

it('covers a week of 16 supplements at 4 times of day within 50 notifications', async () => {
  const supplements = ['08:00', '12:00', '18:00', '22:00'].flatMap(time =>
    Array.from({ length: 4 }, () => buildSupplement({ times: [time] })),
  );

  const { scheduled } = (await launchAndSync({ supplements })).notifications;

  expect(scheduled).toHaveLength(50);
  expect(scheduled[27]?.triggerAt).toBe(Date.parse('2027-01-17T22:00Z'));
  expect(scheduled[49]?.body).toContain('Open Vitasprig');
});

it('schedules a dose that is 60 days away, while days remaining is unknown', async () => {
  const supplement = buildSupplement({
    stockUnits: '4',
    schedule: { type: 'interval', intervalDays: 90, startDate: '2026-12-12' },
  });

  const { store, notifications } = await launchAndSync({
    supplements: [supplement],
  });

  expect(notifications.scheduled[0]?.triggerAt).toBe(
    Date.parse('2027-03-12T08:00Z'),
  );
  expect(
    selectStockForecast(store.getState(), supplement.id)?.runOut.kind,
  ).toBe('overOneYear');
});

it('keeps 08:00 local time across a daylight saving change', async () => {
  const { notifications } = await launchAndSync({
    supplements: [
      buildSupplement({
        startDate: '2027-03-27',
        schedule: { type: 'interval', intervalDays: 2 },
      }),
    ],
    date: '2027-03-27',
    timeZone: 'Europe/Berlin',
  });

  expect(notifications.scheduled.slice(0, 2)).toMatchObject([
    { triggerAt: Date.parse('2027-03-27T07:00Z') },
    { triggerAt: Date.parse('2027-03-29T06:00Z') },
  ]);
});

it('recreates each dropped trigger once over two launches', async () => {
  const { services, notifications } = await launchAndSync();
  const expectedNotifications = notifications.scheduled;
  notifications.scheduled = [];

  await relaunchStore(services);
  await flushPendingWork();
  await relaunchStore(services);
  await flushPendingWork();

  expect(notifications.scheduled).toEqual(expectedNotifications);
  expect(new Set(notifications.scheduled.map(({ id }) => id)).size).toBe(50);
});

it('reschedules at once when the app leaves the foreground', async () => {
  const { store, services, notifications } = await launchAndSync({
    supplements: [zinc],
  });
  await logFirstSlot(store, zinc, '2027-01-11');

  await services.appLifecycle.emitForegroundChange(false);

  expect(notifications.scheduled[0]?.id).toBe('dose:2027-01-12:08:00');
});

it('cancels every reminder when dose reminders are turned off', async () => {
  const { store, notifications } = await launchAndSync();

  store.dispatch(profileChanged({ remindersOn: false }));
  await flushPendingWork();

  expect(notifications.scheduled).toEqual([]);
});

it.each([
  ['has its reminders turned off', setSupplementReminders(zinc.id, false)],
  ['is paused', setSupplementStatus(zinc.id, 'paused')],
  ['is deleted', setSupplementStatus(zinc.id, 'deleted')],
])('leaves out a supplement that %s', async (_name, thunk) => {
  const { store, notifications } = await launchAndSync();

  store.dispatch(thunk);
  await flushPendingWork();

  expect(notifications.scheduled[0]?.subject).toMatchObject({
    doseSlotIds: listSlotIds(vitaminC),
  });
});

it('schedules nothing while the app is locked', async () => {
  const { notifications } = await launchAndSync({
    purchaseOutcome: 'cancelled',
  });

  expect(notifications.scheduled).toEqual([]);
});

it('starts scheduling when permission is granted', async () => {
  const { store, services } = await createTestStore({ supplements: [zinc] });
  services.notifications.permissions.canNotify = false;
  await flushPendingWork();
  expect(services.notifications.scheduled).toEqual([]);

  services.notifications.permissions.canNotify = true;
  await store.dispatch(requestNotificationPermission());
  await flushPendingWork();

  expect(services.notifications.scheduled).toHaveLength(50);
});

it('dismisses a delivered reminder only when all its doses are logged', async () => {
  const { store, notifications } = await launchAndSync();
  notifications.delivered = notifications.scheduled.slice(0, 1);

  await logFirstSlot(store, zinc, '2027-01-11');
  await flushPendingWork();
  expect(notifications.delivered).toHaveLength(1);

  await logFirstSlot(store, vitaminC, '2027-01-11');
  await flushPendingWork();
  expect(notifications.delivered).toEqual([]);
});

it('leaves the triggers alone when the data cannot be read', async () => {
  const { services, notifications } = await launchAndSync();
  services.keyValueStorage.failsReads = true;

  await relaunchStore(services);
  await services.appLifecycle.emitForegroundChange(true);

  expect(notifications.scheduled).toHaveLength(50);
});

it('reports a failed sync until one succeeds', async () => {
  const { store, notifications } = await launchAndSync();
  jest
    .spyOn(notifications, 'replaceScheduled')
    .mockRejectedValueOnce(new Error('Refused'));

  await store.dispatch(syncNotifications());
  expect(store.getState().session.hasNotificationSyncFailed).toBe(true);

  await store.dispatch(syncNotifications());
  expect(store.getState().session.hasNotificationSyncFailed).toBe(false);
});
