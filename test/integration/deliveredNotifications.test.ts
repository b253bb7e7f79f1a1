import { profileChanged } from '../../src/store/slices/profileSlice';
import { buildSupplement } from '../builders/supplementBuilders';
import { logFirstSlot } from '../createTestStore';
import { createDevice } from './SimulatedDevice';

jest.useFakeTimers();

const zinc = buildSupplement({ name: 'Zinc', times: ['08:00'] });
const iron = buildSupplement({ name: 'Iron', times: ['08:00'] });
const logZinc = store => logFirstSlot(store, zinc, '2027-01-11');
const hideNames = store =>
  store.dispatch(profileChanged({ namesInNotificationsOn: false }));

describe.each(['android', 'ios'] as const)('on %s', platform => {
  /** Resolves at 08:05, after the delivery of the 08:00 reminder. */
  async function deliverReminder(profile = {}) {
    const device = await createDevice(platform, {
      supplements: [zinc, iron],
      profile: { namesInNotificationsOn: true, ...profile },
    });
    await device.advanceClockTo('2027-01-11', '08:05');
    return device;
  }

  describe('a delivered reminder', () => {
    it('omits a dose that is logged in the app', async () => {
      const device = await deliverReminder();

      await device.runApp(logZinc);

      expect(device.notifee.listDisplayed()).toMatchObject([
        { body: 'Iron (1 capsule)' },
      ]);
    });

    it('omits names once they are turned off', async () => {
      const device = await deliverReminder();

      await device.runApp(hideNames);

      expect(device.notifee.listDisplayed()).toMatchObject([
        { body: expect.stringMatching(/^2 doses planned for 8:00\sAM$/) },
      ]);
    });

    it('is updated without an alert', async () => {
      const device = await deliverReminder();

      await device.runApp(logZinc);

      expect(device.listAlertTimes()).toEqual(['2027-01-11 08:00']);
    });

    it('is dismissed when all its doses are logged', async () => {
      const device = await deliverReminder();
      await device.runApp(logZinc);

      await device.runApp(store => logFirstSlot(store, iron, '2027-01-11'));

      expect(device.notifee.listDisplayed()).toEqual([]);
    });

    it('is dismissed when reminders are turned off', async () => {
      const device = await deliverReminder();

      await device.runApp(store =>
        store.dispatch(profileChanged({ remindersOn: false })),
      );

      expect(device.notifee.listDisplayed()).toEqual([]);
    });
  });

  it('a delivered low-stock alert omits the name once names are turned off', async () => {
    const device = await createDevice(platform, {
      supplements: [buildSupplement({ name: 'Zinc', stockUnits: '3' })],
      profile: { namesInNotificationsOn: true },
    });

    await device.runApp(hideNames);

    expect(device.notifee.listDisplayed()).toMatchObject([
      { title: 'A supplement is running low' },
    ]);
  });

  describe('with 30-minute follow-ups', () => {
    it('an ignored reminder repeats twice', async () => {
      const device = await deliverReminder({ followUpMinutes: 30 });

      await device.advanceClockTo('2027-01-11', '23:00');

      expect(device.notifee.alerts).toMatchObject([
        { dateTime: '2027-01-11 08:00', title: 'Time for your supplements' },
        {
          dateTime: '2027-01-11 08:30',
          title: 'Your supplements aren’t logged yet',
        },
        {
          dateTime: '2027-01-11 09:00',
          title: 'Your supplements aren’t logged yet',
        },
      ]);
    });

    it('Take on the first follow-up cancels the second', async () => {
      const device = await deliverReminder({ followUpMinutes: 30 });
      await device.advanceClockTo('2027-01-11', '08:35');

      await device.pressAction('take');
      await device.advanceClockTo('2027-01-11', '23:00');

      expect(device.listAlertTimes()).toEqual([
        '2027-01-11 08:00',
        '2027-01-11 08:30',
      ]);
    });

    it('an update preserves a scheduled trigger with the same id', async () => {
      const device = await deliverReminder({ followUpMinutes: 30 });
      await device.advanceClockTo('2027-01-11', '08:35');

      await device.runApp(store =>
        store.dispatch(
          profileChanged({
            followUpMinutes: 60,
            namesInNotificationsOn: false,
          }),
        ),
      );
      await device.advanceClockTo('2027-01-11', '09:00');

      expect(device.listAlertTimes().at(-1)).toBe('2027-01-11 09:00');
    });
  });

  it.each([
    [null, ['2027-01-11 08:20']],
    [60, ['2027-01-11 09:05', '2027-01-11 10:05']],
  ])(
    'Snooze at 08:05 with followUpMinutes %s alerts at %j',
    async (followUpMinutes, expected) => {
      const device = await deliverReminder({ followUpMinutes });

      await device.pressAction('snooze');
      await device.advanceClockTo('2027-01-11', '23:00');

      expect(device.listAlertTimes().slice(1)).toEqual(expected);
    },
  );
});

it('replaces a reminder with its follow-up on Android', async () => {
  const device = await createDevice('android', {
    supplements: [zinc],
    profile: { followUpMinutes: 30 },
  });

  await device.advanceClockTo('2027-01-11', '08:30');

  expect(device.notifee.listDisplayed()).toMatchObject([
    { title: 'Your supplements aren’t logged yet' },
  ]);
});
