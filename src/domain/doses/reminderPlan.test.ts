import {
  buildSupplement,
  listSlotIds,
} from '../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../test/builders/userDataBuilders';
import {
  buildTestReminderPlan,
  listNames,
  listUtcTimes,
} from '../../../test/reminderPlanFixtures';

describe('buildReminderPlan', () => {
  const zinc = buildSupplement({ name: 'Zinc', times: ['08:00'] });
  const vitaminC = buildSupplement({ name: 'Vitamin C', times: ['08:00'] });

  it('groups the slots of one time into one reminder', () => {
    expect(
      listNames(buildTestReminderPlan([zinc, vitaminC]).reminders[0]),
    ).toEqual(['Zinc', 'Vitamin C']);
  });

  it.each(['taken', 'skipped'])(
    'drops a %s slot from the reminder of its date only',
    status => {
      const doseLogs = [buildDoseLog(zinc, '2027-01-11', { status })];

      const { reminders } = buildTestReminderPlan([zinc, vitaminC], {
        time: '07:50',
        doseLogs,
      });

      expect(reminders.slice(0, 2).map(listNames)).toEqual([
        ['Vitamin C'],
        ['Zinc', 'Vitamin C'],
      ]);
    },
  );

  it('omits a due reminder that is no longer scheduled', () => {
    expect(
      listUtcTimes(buildTestReminderPlan([zinc], { time: '08:00' }))[0],
    ).toBe('2027-01-12T08:00');
  });

  it.each([
    ['08:40', '2027-01-11T08:00'],
    ['20:00', '2027-01-11T08:00'],
    ['20:01', '2027-01-12T08:00'],
  ])(
    'with the 08:00 reminder still scheduled at %s starts at %s',
    (time, expected) => {
      const plan = buildTestReminderPlan([zinc], {
        time,
        scheduledIds: ['dose:2027-01-11:08:00'],
      });

      expect(listUtcTimes(plan)[0]).toBe(expected);
    },
  );

  it('keeps the id of a reminder when the plan is rebuilt later', () => {
    const [, tomorrowReminder] = buildTestReminderPlan([zinc], {
      date: '2027-01-11',
    }).reminders;

    const [rebuiltReminder] = buildTestReminderPlan([vitaminC, zinc], {
      date: '2027-01-12',
    }).reminders;

    expect(rebuiltReminder.id).toBe(tomorrowReminder.id);
  });

  it('is not truncated when it reaches the end of every schedule', () => {
    const plan = buildTestReminderPlan([
      buildSupplement({ schedule: { endDate: '2027-03-01' } }),
    ]);

    expect(plan.reminders).toHaveLength(50);
    expect(plan.isTruncated).toBe(false);
  });

  it.each([
    [90, '2026-12-12', '2027-03-12T08:00'],
    [365, '2027-01-10', '2028-01-10T08:00'],
  ])(
    'reaches the next dose of a %i-day interval',
    (intervalDays, startDate, expected) => {
      const plan = buildTestReminderPlan([
        buildSupplement({
          startDate,
          schedule: { type: 'interval', intervalDays },
        }),
      ]);

      expect(listUtcTimes(plan)[0]).toBe(expected);
      expect(plan.isTruncated).toBe(true);
    },
  );
});

describe('buildReminderPlan for 16 supplements at 4 times of day', () => {
  const times = ['08:00', '12:00', '18:00', '22:00'];
  const supplements = Array.from({ length: 16 }, (_, index) =>
    buildSupplement({ times: [times[index % 4]] }),
  );

  it('covers all 28 times of the next 7 days', () => {
    const expected = [11, 12, 13, 14, 15, 16, 17].flatMap(day =>
      times.map(time => `2027-01-${day}T${time}`),
    );

    expect(
      listUtcTimes(buildTestReminderPlan(supplements)).slice(0, 28),
    ).toEqual(expected);
  });

  it('is truncated at 50 reminders', () => {
    const { reminders, isTruncated } = buildTestReminderPlan(supplements);

    expect(reminders).toHaveLength(50);
    expect(isTruncated).toBe(true);
  });
});

describe('buildReminderPlan with the 23:50 slot snoozed until 00:05', () => {
  const supplement = buildSupplement({
    times: ['23:50'],
    schedule: { endDate: '2027-01-12' },
  });
  const options = {
    date: '2027-01-12',
    time: '00:01',
    snoozes: [
      {
        plannedDate: '2027-01-11',
        doseSlotIds: listSlotIds(supplement),
        triggerAt: Date.parse('2027-01-12T00:05Z'),
      },
    ],
  };

  it('keeps the snooze after midnight', () => {
    expect(listUtcTimes(buildTestReminderPlan([supplement], options))).toEqual([
      '2027-01-12T00:05',
      '2027-01-12T23:50',
    ]);
  });

  it('drops the snooze once the dose is logged', () => {
    const doseLogs = [buildDoseLog(supplement, '2027-01-11')];

    expect(
      listUtcTimes(
        buildTestReminderPlan([supplement], { ...options, doseLogs }),
      ),
    ).toEqual(['2027-01-12T23:50']);
  });
});

describe('buildReminderPlan across daylight saving in Berlin', () => {
  it('keeps the local time when daylight saving starts', () => {
    const supplement = buildSupplement({
      startDate: '2027-03-27',
      times: ['08:00'],
      schedule: { type: 'interval', intervalDays: 2 },
    });

    const plan = buildTestReminderPlan([supplement], {
      date: '2027-03-27',
      timeZone: 'Europe/Berlin',
    });

    expect(listUtcTimes(plan).slice(0, 2)).toEqual([
      '2027-03-27T07:00',
      '2027-03-29T06:00',
    ]);
  });

  it.each([
    ['a skipped 02:30 an hour later', '2027-03-28', '2027-03-28T01:30'],
    ['a repeated 02:30 once', '2027-10-31', '2027-10-31T00:30'],
  ])('fires %s', (_name, date, expected) => {
    const supplement = buildSupplement({
      times: ['02:30'],
      schedule: { endDate: date },
    });

    const plan = buildTestReminderPlan([supplement], {
      date,
      time: '00:00',
      timeZone: 'Europe/Berlin',
    });

    expect(listUtcTimes(plan)).toEqual([expected]);
  });
});
