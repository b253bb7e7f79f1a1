import { US_LOCALE } from '../../dev/fakes/locales';
import { describePlan } from './plan.helper';

const TODAY = '2027-01-11';

const buildSlot = (time, units = '1') => ({
  id: time,
  time,
  units,
  withFood: false,
});

it.each([
  [{}, '1 tablet at 8:00 AM every day'],
  [
    { doseSlots: [buildSlot('08:00'), buildSlot('20:00')] },
    '1 tablet at 8:00 AM and 8:00 PM every day',
  ],
  [
    { doseSlots: [buildSlot('08:00'), buildSlot('20:00', '2')] },
    '1 tablet at 8:00 AM and 2 tablets at 8:00 PM every day',
  ],
  [
    {
      doseSlots: ['08:00', '12:00', '16:00', '20:00'].map(time =>
        buildSlot(time),
      ),
    },
    '1 tablet 4 times every day',
  ],
  [{ type: 'weekdays', weekdays: [1, 5] }, '1 tablet at 8:00 AM on Mon, Fri'],
  [{ type: 'weekdays', weekdays: [1] }, '1 tablet at 8:00 AM every Monday'],
  [{ type: 'interval', intervalDays: 3 }, '1 tablet at 8:00 AM every 3 days'],
  [
    { type: 'cycle', cycleOnDays: 5, cycleOffDays: 2 },
    '1 tablet at 8:00 AM, 5 days on, 2 off',
  ],
  [
    { startDate: '2027-01-12', endDate: '2027-02-01' },
    '1 tablet at 8:00 AM every day, from tomorrow, through Feb 1',
  ],
])('describes schedule %#', (overrides, expectedText) => {
  const schedule = {
    type: 'daily',
    startDate: TODAY,
    endDate: null,
    doseSlots: [buildSlot('08:00')],
    ...overrides,
  };

  expect(describePlan(schedule, 'tablet', TODAY, US_LOCALE)).toBe(expectedText);
});

it('describes a null schedule', () => {
  expect(describePlan(null, 'tablet', TODAY, US_LOCALE)).toBe('As needed');
});
