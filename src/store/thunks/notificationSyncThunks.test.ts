import {
  buildSupplement,
  listSlotIds,
} from '../../../test/builders/supplementBuilders';
import {
  createTestStore,
  flushPendingWork,
  logFirstSlot,
  relaunchStore,
  type DeviceOptions,
} from '../../../test/createTestStore';
import { profileChanged } from '../slices/profileSlice';
import { deleteDoseLog } from './doseThunks';
import { requestNotificationPermission } from './notificationPermissionThunks';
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

it('omits supplement names from reminders by default', async () => {
  const { notifications } = await launchAndSync();

  expect(notifications.scheduled[0]?.body).toMatch(
    /^2 doses planned for 8:00\sAM$/,
  );
  expect(JSON.stringify(notifications.scheduled)).not.toMatch(/Zinc|Vitamin C/);
});

describe('after one of two 08:00 doses is logged at 07:00', () => {
  async function launchAndLogZinc() {
    const app = await launchAndSync({
      profile: { namesInNotificationsOn: true },
    });
    return {
      ...app,
      doseLog: await logFirstSlot(app.store, zinc, '2027-01-11'),
    };
  }

  it('drops the logged slot from its reminder', async () => {
    const { notifications } = await launchAndLogZinc();

    await flushPendingWork();

    expect(notifications.scheduled[0]?.body).toBe('Vitamin C (1 capsule)');
  });

  it('restores the slot on undo', async () => {
    const { store, notifications, doseLog } = await launchAndLogZinc();
    await flushPendingWork();

    await store.dispatch(deleteDoseLog(doseLog));
    await flushPendingWork();

    expect(notifications.scheduled[0]?.body).toBe(
      'Zinc (1 capsule) and Vitamin C (1 capsule)',
    );
  });
});

it('does not reschedule while a dose is being logged', async () => {
  const { store, notifications } = await launchAndSync();
  const replaceScheduled = jest.spyOn(notifications, 'replaceScheduled');

  await logFirstSlot(store, zinc, '2027-01-11');
  await jest.advanceTimersByTimeAsync(0);

  expect(replaceScheduled).not.toHaveBeenCalled();
});

it('debounces consecutive changes into one sync', async () => {
  const { store, notifications } = await launchAndSync();
  const replaceScheduled = jest.spyOn(notifications, 'replaceScheduled');

  await logFirstSlot(store, zinc, '2027-01-11');
  await logFirstSlot(store, vitaminC, '2027-01-11');
  await flushPendingWork();

  expect(replaceScheduled).toHaveBeenCalledTimes(1);
});

describe('for 16 supplements at 4 times of day', () => {
  const supplements = ['08:00', '12:00', '18:00', '22:00'].flatMap(time =>
    Array.from({ length: 4 }, () => buildSupplement({ times: [time] })),
  );

  it('covers a week with 28 notifications', async () => {
    const { notifications } = await launchAndSync({ supplements });

    expect(notifications.scheduled[27]?.triggerAt).toBe(
      Date.parse('2027-01-17T22:00Z'),
    );
  });

  it('ends at the 50th notification with a request to open the app', async () => {
    const { notifications } = await launchAndSync({ supplements });

    expect(notifications.scheduled.slice(49)).toMatchObject([
      { body: expect.stringContaining('Open Vitasprig') },
    ]);
  });
});

it('schedules a dose that is 60 days away', async () => {
  const supplement = buildSupplement({
    schedule: { type: 'interval', intervalDays: 90, startDate: '2026-12-12' },
  });

  const { notifications } = await launchAndSync({ supplements: [supplement] });

  expect(notifications.scheduled[0]?.triggerAt).toBe(
    Date.parse('2027-03-12T08:00Z'),
  );
});

it('schedules the follow-up of a schedule that ended yesterday', async () => {
  const { notifications } = await launchAndSync({
    supplements: [
      buildSupplement({
        times: ['23:30'],
        schedule: { endDate: '2027-01-11' },
      }),
    ],
    profile: { followUpMinutes: 30 },
    date: '2027-01-12',
    time: '00:10',
  });

  expect(notifications.scheduled).toMatchObject([
    { triggerAt: Date.parse('2027-01-12T00:30Z') },
  ]);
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

it('reschedules immediately when the app leaves the foreground', async () => {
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
])('omits a supplement that %s', async (_name, thunk) => {
  const { store, notifications } = await launchAndSync();

  await store.dispatch(thunk);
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

it('schedules reminders while the permission is denied', async () => {
  const { services } = await createTestStore({ supplements: [zinc] });
  services.notifications.permissions.canNotify = false;

  await flushPendingWork();

  expect(services.notifications.scheduled).toHaveLength(50);
});

it('reschedules after a permission request', async () => {
  const { store, notifications } = await launchAndSync();
  notifications.scheduled = [];

  await store.dispatch(requestNotificationPermission());
  await flushPendingWork();

  expect(notifications.scheduled).toHaveLength(50);
});
