import {
  appendRevision,
  buildSchedule,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import {
  buildAdherenceSource,
  buildDailyDoseLogs,
  buildDoseLog,
} from '../../../test/builders/userDataBuilders';
import { getCurrentStreak, getLongestStreak, getTrackedRange } from './streaks';

const MONDAY_WEDNESDAY_FRIDAY = { type: 'weekdays', weekdays: [1, 3, 5] };

function getStreak(supplements, doseLogs, today) {
  return getCurrentStreak(
    buildAdherenceSource(supplements, doseLogs),
    getTrackedRange(supplements, today),
    today,
  );
}

describe('getCurrentStreak', () => {
  it('is 0 without supplements', () => {
    expect(getStreak([], [], '2027-01-11')).toBe(0);
  });

  it('counts the complete days since a skipped dose', () => {
    const supplement = buildSupplement({ startDate: '2027-01-06' });
    const doseLogs = [
      buildDoseLog(supplement, '2027-01-06'),
      buildDoseLog(supplement, '2027-01-07', { status: 'skipped' }),
      ...buildDailyDoseLogs(supplement, '2027-01-08', '2027-01-10'),
    ];

    expect(getStreak([supplement], doseLogs, '2027-01-11')).toBe(3);
  });

  it.each([
    ['adds today once it is complete', '2027-01-02', 33],
    ['is not broken by today', '2027-01-03', 33],
    ['is broken once a missed day has ended', '2027-01-04', 0],
    ['ignores logs dated after today', '2026-12-31', 31],
  ])('%s', (_name, today, expected) => {
    const supplement = buildSupplement({ startDate: '2026-12-01' });
    const doseLogs = buildDailyDoseLogs(supplement, '2026-12-01', '2027-01-02');

    expect(getStreak([supplement], doseLogs, today)).toBe(expected);
  });

  it('stops at a missed 31st', () => {
    const supplement = buildSupplement({ startDate: '2026-12-30' });
    const doseLogs = ['2026-12-30', '2027-01-01'].map(date =>
      buildDoseLog(supplement, date),
    );

    expect(getStreak([supplement], doseLogs, '2027-01-01')).toBe(1);
  });

  it.each([
    ['2027-01-16', 3],
    ['2027-01-18', 3],
    ['2027-01-19', 0],
  ])(
    'after Monday 11 to Friday 15 January with rest days, on %s is %i',
    (today, expected) => {
      const supplement = buildSupplement({
        startDate: '2027-01-11',
        schedule: MONDAY_WEDNESDAY_FRIDAY,
      });
      const doseLogs = ['11', '13', '15'].map(day =>
        buildDoseLog(supplement, `2027-01-${day}`),
      );

      expect(getStreak([supplement], doseLogs, today)).toBe(expected);
    },
  );

  it('judges past days by the schedule that was then in force', () => {
    const original = buildSupplement({
      startDate: '2027-01-04',
      schedule: MONDAY_WEDNESDAY_FRIDAY,
    });
    const edited = appendRevision(original, '2027-01-18', {
      schedule: buildSchedule({ type: 'daily', startDate: '2027-01-04' }),
    });
    const doseLogs = ['04', '06', '08', '11', '13', '15'].map(day =>
      buildDoseLog(original, `2027-01-${day}`),
    );

    expect(getStreak([edited], doseLogs, '2027-01-18')).toBe(6);
  });

  it.each([
    ['08:00', 3],
    ['21:00', 0],
  ])(
    'with 08:00 optional and an untaken %s slot is %i',
    (slotTime, expected) => {
      const existing = buildSupplement({ startDate: '2027-01-09' });
      const added = buildSupplement({
        startDate: '2027-01-11',
        times: [slotTime],
        optionalSlots: [{ date: '2027-01-11', time: '08:00' }],
      });
      const doseLogs = buildDailyDoseLogs(existing, '2027-01-09', '2027-01-11');

      expect(getStreak([existing, added], doseLogs, '2027-01-12')).toBe(
        expected,
      );
    },
  );
});

describe('getLongestStreak', () => {
  it.each([
    ['2026-12-28', 7],
    ['2027-01-02', 4],
  ])('from %s to 11 January is %i', (startDate, expected) => {
    const supplement = buildSupplement({ startDate: '2026-12-28' });
    const source = buildAdherenceSource(
      [supplement],
      [
        ...buildDailyDoseLogs(supplement, '2026-12-28', '2027-01-03'),
        ...buildDailyDoseLogs(supplement, '2027-01-07', '2027-01-10'),
      ],
    );

    expect(getLongestStreak(source, { startDate, endDate: '2027-01-11' })).toBe(
      expected,
    );
  });
});
