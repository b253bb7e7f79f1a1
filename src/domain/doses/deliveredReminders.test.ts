import { omitStaleReminders } from './deliveredReminders';

const NOW = Date.parse('2027-01-12T09:00Z');

function buildReminder(deliveryTime, doseSlotIds) {
  return {
    id: deliveryTime,
    title: 'Time for your supplements',
    body: '',
    subject: {
      kind: 'dose',
      plannedDate: deliveryTime.slice(0, 10),
      doseSlotIds,
    },
    deliveredAt: Date.parse(`${deliveryTime}Z`),
  };
}

it('omits a reminder that a later one repeats', () => {
  const followUp = buildReminder('2027-01-12T08:30', ['zinc']);
  const reminder = buildReminder('2027-01-12T08:00', ['zinc']);

  expect(omitStaleReminders([followUp, reminder], NOW)).toEqual([followUp]);
});

it('preserves a reminder that a later one repeats only in part', () => {
  const delivered = [
    buildReminder('2027-01-12T08:00', ['zinc', 'iron']),
    buildReminder('2027-01-12T08:30', ['zinc']),
  ];

  expect(omitStaleReminders(delivered, NOW)).toEqual(delivered);
});

it('preserves the reminders of one slot on different dates', () => {
  const delivered = [
    buildReminder('2027-01-11T09:00', ['zinc']),
    buildReminder('2027-01-12T09:00', ['zinc']),
  ];

  expect(omitStaleReminders(delivered, NOW)).toEqual(delivered);
});

it('omits a reminder that is over 24 hours old', () => {
  expect(
    omitStaleReminders([buildReminder('2027-01-11T08:59', ['zinc'])], NOW),
  ).toEqual([]);
});

it('preserves an old low-stock alert', () => {
  const alert = {
    ...buildReminder('2027-01-01T08:00', []),
    subject: { kind: 'lowStock', supplementId: 'zinc' },
  };

  expect(omitStaleReminders([alert], NOW)).toEqual([alert]);
});
