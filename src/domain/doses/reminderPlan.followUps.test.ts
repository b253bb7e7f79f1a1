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

const zinc = buildSupplement({ name: 'Zinc', times: ['08:00'] });

it.each([
  [15, ['2027-01-11T08:15', '2027-01-11T08:30']],
  [30, ['2027-01-11T08:30', '2027-01-11T09:00']],
  [60, ['2027-01-11T09:00', '2027-01-11T10:00']],
])(
  'adds two follow-ups at %i-minute intervals',
  (followUpMinutes, expected) => {
    expect(
      listUtcTimes(buildTestReminderPlan([zinc], { followUpMinutes })).slice(
        0,
        4,
      ),
    ).toEqual(['2027-01-11T08:00', ...expected, '2027-01-12T08:00']);
  },
);

it('adds follow-ups only to the reminders of the next 48 hours', () => {
  const { reminders } = buildTestReminderPlan([zinc], { followUpMinutes: 30 });

  expect(
    reminders
      .filter(({ isFollowUp }) => isFollowUp)
      .map(({ plannedDate }) => plannedDate),
  ).toEqual(['2027-01-11', '2027-01-11', '2027-01-12', '2027-01-12']);
});

it('counts follow-ups towards the limit of 50', () => {
  expect(
    buildTestReminderPlan([zinc], { followUpMinutes: 30 }).reminders,
  ).toHaveLength(50);
});

it('omits a logged dose from a follow-up', () => {
  const iron = buildSupplement({ name: 'Iron', times: ['08:00'] });

  const { reminders } = buildTestReminderPlan([zinc, iron], {
    time: '08:05',
    followUpMinutes: 30,
    doseLogs: [buildDoseLog(zinc, '2027-01-11')],
  });

  expect(listNames(reminders[0])).toEqual(['Iron']);
});

it('adds no follow-up for a slot that was created after its time', () => {
  const supplement = {
    ...zinc,
    optionalSlots: [{ date: '2027-01-11', time: '08:00' }],
  };

  const plan = buildTestReminderPlan([supplement], {
    time: '08:10',
    followUpMinutes: 30,
  });

  expect(listUtcTimes(plan)[0]).toBe('2027-01-12T08:00');
});

it("preserves the follow-ups of yesterday's reminder after midnight", () => {
  const plan = buildTestReminderPlan([buildSupplement({ times: ['23:30'] })], {
    date: '2027-01-12',
    time: '00:10',
    followUpMinutes: 60,
  });

  expect(listUtcTimes(plan).slice(0, 3)).toEqual([
    '2027-01-12T00:30',
    '2027-01-12T01:30',
    '2027-01-12T23:30',
  ]);
});

it('replaces the follow-ups of a snoozed reminder with the snooze and one follow-up', () => {
  const snooze = {
    plannedDate: '2027-01-11',
    doseSlotIds: listSlotIds(zinc),
    triggerAt: Date.parse('2027-01-11T08:35Z'),
  };

  const plan = buildTestReminderPlan([zinc], {
    time: '08:05',
    followUpMinutes: 30,
    snoozes: [snooze],
  });

  expect(listUtcTimes(plan).slice(0, 4)).toEqual([
    '2027-01-11T08:35',
    '2027-01-11T09:05',
    '2027-01-12T08:00',
    '2027-01-12T08:30',
  ]);
});
