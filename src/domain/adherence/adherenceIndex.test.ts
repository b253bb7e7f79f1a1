import {
  buildAdherenceSource,
  buildDoseLog,
  buildSupplement,
} from '../../../test/builders';
import { hasTakenDoses, updateMonthIndex } from './adherenceIndex';

describe('updateMonthIndex', () => {
  it('sets the bit of the date for a taken slot', () => {
    const doseLogs = [
      buildDoseLog(buildSupplement(), '2027-01-03', { doseSlotId: 'morning' }),
    ];

    expect(
      updateMonthIndex({ morning: 0b1 }, '2027-01-03', {
        doseLogs,
        stockEvents: [],
      }),
    ).toEqual({ morning: 0b101 });
  });

  it('clears the bit of removed logs, and drops a slot without days', () => {
    const monthIndex = { morning: 0b101, evening: 0b100 };

    expect(
      updateMonthIndex(monthIndex, '2027-01-03', {
        doseLogs: [],
        stockEvents: [],
      }),
    ).toEqual({ morning: 0b1 });
  });
});

describe('hasTakenDoses', () => {
  it.each([
    ['a taken slot', true, {}],
    ['an extra dose', true, { doseSlotId: null }],
    ['a skipped slot', false, { status: 'skipped' }],
  ])('after %s is %s', (_name, expected, overrides) => {
    const supplement = buildSupplement();
    const { index } = buildAdherenceSource(
      [supplement],
      [buildDoseLog(supplement, '2027-01-11', overrides)],
    );

    expect(hasTakenDoses(supplement, index)).toBe(expected);
  });
});
