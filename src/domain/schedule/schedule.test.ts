import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { buildSchedule } from '../../../test/builders/supplementBuilders';
import { schedulePatternArbitrary } from '../../../test/scheduleArbitraries';
import { listDates } from '../common/localDate';
import { getCyclePosition, isDueOnDate } from './schedule';

describe('isDueOnDate', () => {
  it.each([
    [
      'a daily schedule from its start to its end',
      { startDate: '2027-01-12', endDate: '2027-01-14' },
      [12, 13, 14],
    ],
    [
      'weekday 0 on Sundays',
      { type: 'weekdays', weekdays: [0], startDate: '2027-01-11' },
      [17, 24],
    ],
    [
      'Monday, Wednesday and Friday',
      { type: 'weekdays', weekdays: [1, 3, 5], startDate: '2027-01-11' },
      [11, 13, 15, 18, 20, 22],
    ],
    [
      'an interval from a start in the previous year',
      { type: 'interval', intervalDays: 5, startDate: '2026-12-30' },
      [14, 19, 24],
    ],
    [
      'a cycle that starts in the future',
      {
        type: 'cycle',
        cycleOnDays: 5,
        cycleOffDays: 2,
        startDate: '2027-01-18',
      },
      [18, 19, 20, 21, 22],
    ],
  ])('follows %s', (_name, overrides, expectedDays) => {
    const schedule = buildSchedule(overrides);
    const dates = listDates({ startDate: '2027-01-11', endDate: '2027-01-24' });

    expect(dates.filter(date => isDueOnDate(schedule, date))).toEqual(
      expectedDays.map(day => `2027-01-${day}`),
    );
  });

  it('agrees with the formula of each schedule type', () => {
    const formulas = {
      daily: () => true,
      weekdays: ({ weekdays }, _offset, date) =>
        weekdays.includes(date.getDay()),
      interval: ({ intervalDays }, offset) => offset % intervalDays === 0,
      cycle: ({ cycleOnDays, cycleOffDays }, offset) =>
        offset % (cycleOnDays + cycleOffDays) < cycleOnDays,
    };
    const toLocalDate = date => format(date, 'yyyy-MM-dd');
    const inputArbitrary = fc.record({
      pattern: schedulePatternArbitrary,
      start: fc.nat(3000).map(offset => addDays(new Date(2024, 0, 1), offset)),
      endOffset: fc.option(fc.nat(800)),
      offset: fc.integer({ min: -30, max: 800 }),
    });

    fc.assert(
      fc.property(inputArbitrary, ({ pattern, start, endOffset, offset }) => {
        const date = addDays(start, offset);
        const schedule = buildSchedule({
          ...pattern,
          startDate: toLocalDate(start),
          endDate:
            endOffset === null ? null : toLocalDate(addDays(start, endOffset)),
        });
        const isWithinBounds = offset >= 0 && offset <= (endOffset ?? Infinity);

        expect(isDueOnDate(schedule, toLocalDate(date))).toBe(
          isWithinBounds && formulas[pattern.type](pattern, offset, date),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('getCyclePosition', () => {
  it.each([
    ['2027-01-10', null],
    ['2027-01-15', { phase: 'on', dayOfPhase: 5, phaseDayCount: 5 }],
    ['2027-01-16', { phase: 'off', dayOfPhase: 1, phaseDayCount: 2 }],
    ['2027-01-18', { phase: 'on', dayOfPhase: 1, phaseDayCount: 5 }],
    ['2027-01-19', null],
  ])('on %s is %j', (date, expected) => {
    const schedule = buildSchedule({
      type: 'cycle',
      cycleOnDays: 5,
      cycleOffDays: 2,
      startDate: '2027-01-11',
      endDate: '2027-01-18',
    });

    expect(getCyclePosition(schedule, date)).toEqual(expected);
  });
});
