import { US_LOCALE } from '../../dev/fakes/locales';
import { buildSupplement } from '../../test/builders/supplementBuilders';
import { listScheduledDoses } from '../domain/doses/doses';
import {
  createLowStockNotification,
  createReminderNotifications,
} from './notification.helper';

const prenatal = buildSupplement({ name: 'Prenatal', times: ['08:00'] });

describe('createReminderNotifications', () => {
  const iron = buildSupplement({
    name: 'Iron',
    times: ['08:00'],
    doseUnits: '2',
  });
  const reminders = ['2027-01-11', '2027-01-12'].map(date => ({
    id: date,
    triggerAt: Date.parse(`${date}T08:00Z`),
    plannedDate: date,
    doses: listScheduledDoses([prenatal, iron], date),
  }));

  function createNotifications({ isTruncated = false, showsNames = false }) {
    return createReminderNotifications(
      { reminders, isTruncated },
      { showsNames, locale: US_LOCALE },
    );
  }

  it.each([
    [false, '2 doses planned for 8:00 AM'],
    [true, 'Prenatal (1 capsule) and Iron (2 capsules)'],
  ])('with showsNames %s has the body "%s"', (showsNames, body) => {
    expect(createNotifications({ showsNames })[0]).toMatchObject({
      title: 'Time for your supplements',
      body,
    });
  });

  it('asks the user to open the app in the last reminder of a truncated plan', () => {
    expect(createNotifications({ isTruncated: true })).toMatchObject([
      { subject: { kind: 'dose' } },
      {
        subject: { kind: 'openApp' },
        body: expect.stringContaining('Open Vitasprig'),
      },
    ]);
  });

  it('ends a complete plan with a dose reminder', () => {
    expect(
      createNotifications({ isTruncated: false }).at(-1).subject,
    ).toMatchObject({ kind: 'dose', plannedDate: '2027-01-12' });
  });
});

describe('createLowStockNotification', () => {
  it.each([
    [false, 'A supplement is running low'],
    [true, 'Prenatal is running low'],
  ])('with showsNames %s has the title "%s"', (showsNames, title) => {
    const forecast = {
      runOut: { kind: 'daysRemaining', dayCount: 7 },
      isLow: true,
    };

    expect(
      createLowStockNotification(prenatal, forecast, {
        showsNames,
        today: '2027-01-11',
      }),
    ).toMatchObject({ title, body: '7 days left' });
  });
});
