import { selectReminderProblem } from '../../src/store/selectors/notificationSelectors';
import { buildSupplement } from '../builders/supplementBuilders';
import { logFirstSlot } from '../createTestStore';
import { createDevice } from './SimulatedDevice';

jest.useFakeTimers();

const zinc = buildSupplement({ times: ['08:00'] });
const creatine = buildSupplement({
  times: ['08:00', '12:00', '18:00', '22:00'],
});

describe('an inexact Android alarm that fires 40 minutes late', () => {
  const createInexactDevice = (supplement = zinc) =>
    createDevice('android', {
      supplements: [supplement],
      allowsExactAlarms: false,
    });

  it('is preserved by a sync between its time and its delivery', async () => {
    const device = await createInexactDevice();
    await device.advanceClockTo('2027-01-11', '08:10');

    await device.runApp();
    await device.advanceClockTo('2027-01-11', '12:00');

    expect(device.listAlertTimes()).toEqual(['2027-01-11 08:40']);
  });

  it('is preserved by a sync after midnight', async () => {
    const device = await createInexactDevice(
      buildSupplement({ times: ['23:45'] }),
    );
    await device.advanceClockTo('2027-01-12', '00:05');

    await device.runApp();
    await device.advanceClockTo('2027-01-12', '07:00');

    expect(device.listAlertTimes()).toEqual(['2027-01-12 00:25']);
  });

  it('is preserved by the delivery of an earlier reminder', async () => {
    const device = await createInexactDevice(
      buildSupplement({ times: ['08:00', '08:30'] }),
    );

    await device.advanceClockTo('2027-01-11', '12:00');

    expect(device.listAlertTimes()).toEqual([
      '2027-01-11 08:40',
      '2027-01-11 09:10',
    ]);
  });

  it('is preserved for a snooze when another reminder is snoozed', async () => {
    const device = await createInexactDevice(
      buildSupplement({ times: ['08:00', '08:30'] }),
    );
    await device.advanceClockTo('2027-01-11', '08:40');
    await device.pressAction('snooze');
    await device.advanceClockTo('2027-01-11', '09:10');

    await device.pressAction('snooze');
    await device.advanceClockTo('2027-01-11', '12:00');

    expect(device.listAlertTimes().slice(2)).toEqual([
      '2027-01-11 09:35',
      '2027-01-11 10:05',
    ]);
  });

  it('is cancelled when its dose is logged', async () => {
    const device = await createInexactDevice();
    await device.advanceClockTo('2027-01-11', '08:10');

    await device.runApp(store => logFirstSlot(store, zinc, '2027-01-11'));
    await device.advanceClockTo('2027-01-11', '12:00');

    expect(device.listAlertTimes()).toEqual([]);
  });
});

describe('four reminders a day for 30 days without a launch', () => {
  async function runFor30Days(platform) {
    const device = await createDevice(platform, { supplements: [creatine] });
    await device.advanceClockTo('2027-02-10', '07:00');
    return device.notifee.alerts;
  }

  it('are all delivered on Android', async () => {
    expect(await runFor30Days('android')).toHaveLength(120);
  });

  it('end on iOS with a 50th that asks for a launch', async () => {
    expect((await runFor30Days('ios')).slice(49)).toMatchObject([
      {
        dateTime: '2027-01-23 12:00',
        body: expect.stringContaining('Open Vitasprig'),
      },
    ]);
  });
});

describe('a headless delivery', () => {
  it('refills the schedule to 50 triggers', async () => {
    const device = await createDevice('android', { supplements: [zinc] });

    await device.advanceClockTo('2027-01-11', '08:00');

    expect(
      await device.notifee.nativeModule.getTriggerNotificationIds(),
    ).toHaveLength(50);
  });

  it('preserves the schedule when storage is unreadable', async () => {
    const device = await createDevice('android', { supplements: [zinc] });
    device.services.keyValueStorage.failsReads = true;

    await device.advanceClockTo('2027-01-12', '09:00');

    expect(device.listAlertTimes()).toEqual([
      '2027-01-11 08:00',
      '2027-01-12 08:00',
    ]);
  });
});

it.each([
  ['android', ['2027-01-12 14:00', '2027-01-13 08:00']],
  ['ios', ['2027-01-12 08:00', '2027-01-13 08:00']],
] as const)(
  'after a time zone change without a launch, %s alerts at %j',
  async (platform, expected) => {
    const device = await createDevice(platform, {
      supplements: [zinc],
      time: '18:00',
      timeZone: 'America/New_York',
    });

    device.services.clock.setTimeZone('Europe/Berlin');
    await device.advanceClockTo('2027-01-13', '20:00');

    expect(device.listAlertTimes()).toEqual(expected);
  },
);

it('delivers a reminder once after a reboot when it was due during the shutdown', async () => {
  const device = await createDevice('android', { supplements: [zinc] });

  device.rebootAt('2027-01-11', '09:30');
  await device.advanceClockTo('2027-01-12', '09:00');

  expect(device.listAlertTimes()).toEqual([
    '2027-01-11 09:30',
    '2027-01-12 08:00',
  ]);
});

it('resumes after a shutdown that is longer than the schedule', async () => {
  const device = await createDevice('android', { supplements: [creatine] });

  device.rebootAt('2027-02-10', '07:00');
  await device.advanceClockTo('2027-02-10', '09:00');

  expect(device.listAlertTimes().at(-1)).toBe('2027-02-10 08:00');
});

it('recreates the alarms at the first launch after a force-stop', async () => {
  const device = await createDevice('android', { supplements: [zinc] });
  device.notifee.clearSystemState();

  await device.runApp();
  await device.advanceClockTo('2027-01-11', '09:00');

  expect(device.listAlertTimes()).toEqual(['2027-01-11 08:00']);
});

describe('a revoked permission', () => {
  it('for exact alarms results in inexact alarms from the next launch', async () => {
    const device = await createDevice('android', { supplements: [zinc] });
    device.notifee.allowsExactAlarms = false;
    device.notifee.clearSystemState();

    await device.runApp();
    await device.advanceClockTo('2027-01-11', '09:00');

    expect(device.listAlertTimes()).toEqual(['2027-01-11 08:40']);
  });

  it.each([
    ['permissionDenied', notifee => (notifee.isAuthorized = false)],
    ['inexactAlarms', notifee => (notifee.allowsExactAlarms = false)],
    [
      'reminderChannelBlocked',
      notifee => notifee.blockedChannelIds.add('dose-reminders'),
    ],
  ])('is reported as %s', async (expectedProblem, revokePermission) => {
    const device = await createDevice('android', { supplements: [zinc] });

    revokePermission(device.notifee);

    expect(selectReminderProblem(await device.runApp())).toBe(expectedProblem);
  });

  it.each(['android', 'ios'] as const)(
    'needs no launch on %s once it is granted again',
    async platform => {
      const device = await createDevice(platform, { supplements: [zinc] });
      device.notifee.isAuthorized = false;
      await device.advanceClockTo('2027-01-12', '07:00');

      device.notifee.isAuthorized = true;
      await device.advanceClockTo('2027-01-12', '09:00');

      expect(device.listAlertTimes()).toEqual(['2027-01-12 08:00']);
    },
  );
});
