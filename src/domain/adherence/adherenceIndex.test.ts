import { buildSupplement } from '../../../test/builders/supplementBuilders';
import {
  buildDoseLog,
  buildHistory,
} from '../../../test/builders/userDataBuilders';
import {
  buildMonthIndex,
  hasTakenDoses,
  updateMonthIndex,
} from './adherenceIndex';

describe('the index of February, with two slots from the 27th', () => {
  const supplement = buildSupplement({
    startDate: '2027-02-27',
    times: ['08:00', '20:00'],
  });
  const historyMonth = buildHistory([buildDoseLog(supplement, '2027-02-28')])[
    '2027-02'
  ];
  const monthIndex = buildMonthIndex('2027-02', historyMonth, [supplement]);

  it('counts the due slots of days with and without logs', () => {
    expect(monthIndex.dueCounts.slice(25)).toEqual([0, 2, 2]);
  });

  it('counts the taken slots', () => {
    expect(monthIndex.takenCounts.slice(25)).toEqual([0, 0, 1]);
  });

  it('equals a rebuilt index after an update of one date', () => {
    expect(
      updateMonthIndex(monthIndex, ['2027-02-28'], {}, [supplement]),
    ).toEqual(buildMonthIndex('2027-02', {}, [supplement]));
  });
});

describe('hasTakenDoses', () => {
  it.each([
    ['a taken slot', true, {}],
    ['an extra dose', true, { doseSlotId: null }],
    ['a skipped slot', false, { status: 'skipped' }],
  ])('after %s is %s', (_name, expected, overrides) => {
    const supplement = buildSupplement();
    const history = buildHistory([
      buildDoseLog(supplement, '2027-01-11', overrides),
    ]);
    const index = {
      '2027-01': buildMonthIndex('2027-01', history['2027-01'], [supplement]),
    };

    expect(hasTakenDoses(supplement.id, index)).toBe(expected);
  });
});
