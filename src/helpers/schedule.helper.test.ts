import { US_LOCALE } from '../../dev/fakes/locales';
import { buildSchedule } from '../../test/builders/supplementBuilders';
import { formatSchedulePattern } from './schedule.helper';

describe('formatSchedulePattern', () => {
  it.each([
    [{ type: 'daily' }, 'Every day'],
    [{ type: 'weekdays', weekdays: [0, 1, 2, 3, 4, 5, 6] }, 'Every day'],
    [{ type: 'weekdays', weekdays: [0] }, 'Every Sunday'],
    [{ type: 'interval', intervalDays: 1 }, 'Every day'],
    [{ type: 'interval', intervalDays: 3 }, 'Every 3 days'],
    [{ type: 'cycle', cycleOnDays: 1, cycleOffDays: 2 }, '1 day on, 2 off'],
    [{ type: 'cycle', cycleOnDays: 56, cycleOffDays: 14 }, '8 weeks on, 2 off'],
    [{ type: 'cycle', cycleOnDays: 14, cycleOffDays: 3 }, '14 days on, 3 off'],
  ])('shows %j as "%s"', (pattern, expected) => {
    expect(formatSchedulePattern(buildSchedule(pattern), US_LOCALE)).toBe(
      expected,
    );
  });

  it.each([
    [0, 'Sun, Mon, Fri'],
    [1, 'Mon, Fri, Sun'],
  ])('with the first weekday %i lists "%s"', (firstWeekday, expected) => {
    const schedule = buildSchedule({ type: 'weekdays', weekdays: [5, 0, 1] });

    expect(
      formatSchedulePattern(schedule, { ...US_LOCALE, firstWeekday }),
    ).toBe(expected);
  });
});
