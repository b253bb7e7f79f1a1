import {
  buildSupplement,
  changeStatusOn,
} from '../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../test/builders/userDataBuilders';
import {
  findNextScheduledDose,
  isInFollowingNight,
  listDoses,
  listScheduledDoses,
} from './doses';

describe('listScheduledDoses', () => {
  it('orders the slots of all supplements by time', () => {
    const supplements = [
      buildSupplement({ times: ['08:00', '20:00'] }),
      buildSupplement({ times: ['12:00'] }),
    ];

    const doses = listScheduledDoses(supplements, '2027-01-11');

    expect(doses.map(({ time }) => time)).toEqual(['08:00', '12:00', '20:00']);
  });

  it.each([
    ['2027-01-12', 1],
    ['2027-01-13', 0],
    ['2027-01-14', 0],
    ['2027-01-15', 1],
  ])(
    'on %s lists %i doses, given a pause from the 13th to the 14th',
    (date, doseCount) => {
      const paused = changeStatusOn(buildSupplement(), '2027-01-13', 'paused');
      const resumed = changeStatusOn(paused, '2027-01-15', 'active');

      expect(listScheduledDoses([resumed], date)).toHaveLength(doseCount);
    },
  );

  it('lists nothing for an as-needed supplement', () => {
    expect(
      listScheduledDoses([buildSupplement({ schedule: null })], '2027-01-11'),
    ).toEqual([]);
  });
});

describe('listDoses', () => {
  it('shows the logged amount and time of a taken slot', () => {
    const supplement = buildSupplement({ times: ['08:00'], doseUnits: '1' });
    const doseLog = buildDoseLog(supplement, '2027-01-11', {
      units: '2',
      takenAt: Date.parse('2027-01-11T09:15Z'),
    });

    expect(listDoses([supplement], '2027-01-11', [doseLog])).toMatchObject([
      { status: 'taken', units: '2', time: '09:15' },
    ]);
  });

  it('shows the time in the UTC offset of the log', () => {
    const supplement = buildSupplement();
    const doseLog = buildDoseLog(supplement, '2027-01-11', {
      takenAt: Date.parse('2027-01-10T23:00Z'),
      utcOffsetMinutes: 540,
    });

    expect(listDoses([supplement], '2027-01-11', [doseLog])).toMatchObject([
      { time: '08:00', minuteOffset: 480 },
    ]);
  });

  it('keeps a dose taken after midnight on its planned date', () => {
    const supplement = buildSupplement({ times: ['23:30'] });
    const doseLog = buildDoseLog(supplement, '2027-01-11', {
      takenAt: Date.parse('2027-01-12T00:20Z'),
    });

    expect(listDoses([supplement], '2027-01-11', [doseLog])).toMatchObject([
      { plannedDate: '2027-01-11', time: '00:20', minuteOffset: 1460 },
    ]);
  });

  it('lists each extra dose after the slots', () => {
    const supplement = buildSupplement();
    const doseLogs = ['first', 'second'].map(id =>
      buildDoseLog(supplement, '2027-01-11', { id, doseSlotId: null }),
    );

    expect(listDoses([supplement], '2027-01-11', doseLogs)).toMatchObject([
      { status: 'pending' },
      { id: 'first', doseSlot: null },
      { id: 'second', doseSlot: null },
    ]);
  });

  it('preserves the slot of a log that is no longer due', () => {
    const supplement = changeStatusOn(
      buildSupplement(),
      '2027-01-12',
      'paused',
    );
    const doseLog = buildDoseLog(supplement, '2027-01-12');

    expect(listDoses([supplement], '2027-01-12', [doseLog])).toMatchObject([
      { doseSlot: { time: '08:00' }, status: 'taken' },
    ]);
  });
});

describe('isInFollowingNight', () => {
  it.each([
    ['21:00', '2027-01-12', '03:59', true],
    ['21:00', '2027-01-12', '04:00', false],
    ['08:00', '2027-01-12', '00:30', false],
    ['21:00', '2027-01-13', '00:30', false],
  ])(
    'for the %s slot of 11 January on %s at %s is %s',
    (slotTime, date, time, expected) => {
      const [dose] = listScheduledDoses(
        [buildSupplement({ times: [slotTime] })],
        '2027-01-11',
      );

      expect(isInFollowingNight(dose, { date, time })).toBe(expected);
    },
  );
});

describe('findNextScheduledDose', () => {
  it('finds the next dose of a 365-day interval', () => {
    const supplement = buildSupplement({
      startDate: '2027-01-11',
      schedule: { type: 'interval', intervalDays: 365 },
    });

    expect(findNextScheduledDose([supplement], '2027-01-12').plannedDate).toBe(
      '2028-01-11',
    );
  });

  it('finds nothing after the end date', () => {
    const supplement = buildSupplement({ schedule: { endDate: '2027-01-11' } });

    expect(findNextScheduledDose([supplement], '2027-01-12')).toBeUndefined();
  });
});
