import { buildSupplement } from '../../test/builders/supplementBuilders';
import { listScheduledDoses } from '../domain/doses/doses';
import { resolveTakenAt } from './doseEntryForm';

it.each([
  {
    slotTime: '23:30',
    time: '00:20',
    today: '2027-01-12',
    expectedDate: '2027-01-12',
  },
  {
    slotTime: '23:30',
    time: '04:00',
    today: '2027-01-12',
    expectedDate: '2027-01-11',
  },
  {
    slotTime: '06:00',
    time: '03:30',
    today: '2027-01-12',
    expectedDate: '2027-01-11',
  },
  {
    slotTime: '23:30',
    time: '00:20',
    today: '2027-01-11',
    expectedDate: '2027-01-11',
  },
])(
  'on $today, dates $time for the $slotTime slot of 2027-01-11 as $expectedDate',
  ({ slotTime, time, today, expectedDate }) => {
    const plannedDate = '2027-01-11';
    const [dose] = listScheduledDoses(
      [buildSupplement({ times: [slotTime] })],
      plannedDate,
    );

    expect(
      resolveTakenAt(
        { date: null, time },
        { plannedDate, dose },
        { date: today, time: '09:00' },
      ),
    ).toEqual({
      date: expectedDate,
      time,
    });
  },
);

it.each([
  ['00:10', '23:50', '2027-01-10'],
  ['09:00', '10:00', '2027-01-11'],
])(
  'at %s on 2027-01-11, dates an extra dose of %s as %s',
  (nowTime, time, expectedDate) => {
    expect(
      resolveTakenAt(
        { date: null, time },
        { plannedDate: '2027-01-11' },
        { date: '2027-01-11', time: nowTime },
      ).date,
    ).toBe(expectedDate);
  },
);
