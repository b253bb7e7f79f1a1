import { buildSupplement } from '../../../test/builders/supplementBuilders';
import {
  buildAdherenceSource,
  buildDoseLog,
} from '../../../test/builders/userDataBuilders';
import { listDoses } from '../doses/doses';
import { getDayStatus } from './dayStatus';

function getStatus([supplements, doseLogs = []], date, today) {
  const todayLogs = doseLogs.filter(({ plannedDate }) => plannedDate === today);
  return getDayStatus(buildAdherenceSource(supplements, doseLogs), date, {
    now: { date: today, time: '07:00' },
    todayDoses: listDoses(supplements, today, todayLogs),
  });
}

describe('getDayStatus', () => {
  it.each([
    ['2027-01-06', 'none'],
    ['2027-01-07', 'full'],
    ['2027-01-08', 'partial'],
    ['2027-01-09', 'missed'],
    ['2027-01-10', 'missed'],
    ['2027-01-11', 'upcoming'],
    ['2027-01-12', 'upcoming'],
  ])('on 11 January marks %s as %s', (date, expected) => {
    const first = buildSupplement({ startDate: '2027-01-07' });
    const second = buildSupplement({ startDate: '2027-01-08' });
    const records = [
      [first, second],
      [
        buildDoseLog(first, '2027-01-07'),
        buildDoseLog(first, '2027-01-08'),
        buildDoseLog(first, '2027-01-09', { status: 'skipped' }),
        buildDoseLog(first, '2027-01-10', { doseSlotId: null }),
        buildDoseLog(first, '2027-01-12'),
      ],
    ];

    expect(getStatus(records, date, '2027-01-11')).toBe(expected);
  });

  it.each(['2027-01-16', '2027-01-17'])(
    'marks the off day %s of a cycle as none',
    date => {
      const supplement = buildSupplement({
        startDate: '2027-01-11',
        schedule: { type: 'cycle', cycleOnDays: 5, cycleOffDays: 2 },
      });

      expect(getStatus([[supplement]], date, '2027-01-11')).toBe('none');
    },
  );

  it('credits a dose taken after midnight to its planned date', () => {
    const supplement = buildSupplement({ times: ['23:30'] });
    const takenAt = Date.parse('2027-01-12T00:20Z');
    const records = [
      [supplement],
      [buildDoseLog(supplement, '2027-01-11', { takenAt })],
    ];

    expect(getStatus(records, '2027-01-11', '2027-01-12')).toBe('full');
    expect(getStatus(records, '2027-01-12', '2027-01-12')).toBe('upcoming');
  });

  it('marks today as missed, not upcoming, once every dose is skipped', () => {
    const supplement = buildSupplement();
    const doseLogs = [
      buildDoseLog(supplement, '2027-01-11', { status: 'skipped' }),
    ];

    expect(
      getStatus([[supplement], doseLogs], '2027-01-11', '2027-01-11'),
    ).toBe('missed');
  });

  it('marks a day with only an as-needed dose', () => {
    const supplement = buildSupplement({ schedule: null });
    const doseLogs = [buildDoseLog(supplement, '2027-01-11')];

    expect(
      getStatus([[supplement], doseLogs], '2027-01-11', '2027-01-12'),
    ).toBe('extraOnly');
  });
});
