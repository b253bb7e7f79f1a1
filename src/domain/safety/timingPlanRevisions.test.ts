import {
  appendRevision,
  buildDoseLog,
  buildSingleNutrientSupplement,
} from '../../../test/builders';
import { listSlotIds } from '../supplements/revisions';
import { buildTimingPlan } from './timingPlanner';
import { applyTimingPlan, getTimingPlanStartDate } from './timingPlanRevisions';

describe('a plan of 11 January that moves iron from 12:00 to 10:30', () => {
  const calcium = buildSingleNutrientSupplement('calcium', '500', {
    times: ['12:30'],
    withFood: true,
  });
  const iron = buildSingleNutrientSupplement('iron', '18', {
    startDate: '2027-01-04',
    times: ['12:00'],
  });

  function applyPlan(effectiveFrom) {
    const supplements = [calcium, iron];
    return applyTimingPlan(
      supplements,
      buildTimingPlan(supplements, '2027-01-11'),
      effectiveFrom,
    );
  }

  function getStartDate({
    supplements = [calcium, iron],
    time = '10:00',
    todayLogs = [],
  }) {
    return getTimingPlanStartDate(
      supplements,
      buildTimingPlan(supplements, '2027-01-11'),
      { now: { date: '2027-01-11', time }, todayLogs },
    );
  }

  it('adds a revision that keeps the slot id and the start date', () => {
    const [id] = listSlotIds(iron);

    expect(applyPlan('2027-01-12')[1].revisions).toMatchObject([
      iron.revisions[0],
      {
        effectiveFrom: '2027-01-12',
        schedule: {
          startDate: '2027-01-04',
          doseSlots: [{ id, time: '10:30' }],
        },
      },
    ]);
  });

  it('returns the unmoved supplement as the same object', () => {
    expect(applyPlan('2027-01-12')[0]).toBe(calcium);
  });

  it('starts today while the new time is still ahead', () => {
    expect(getStartDate({ time: '10:00' })).toBe('2027-01-11');
  });

  it('starts tomorrow when it would make an upcoming dose overdue', () => {
    expect(getStartDate({ time: '11:00' })).toBe('2027-01-12');
  });

  it('starts tomorrow when the iron is already logged', () => {
    expect(
      getStartDate({ todayLogs: [buildDoseLog(iron, '2027-01-11')] }),
    ).toBe('2027-01-12');
  });

  it('starts tomorrow when the new time conflicts with a dose taken early', () => {
    const takenAt = Date.parse('2027-01-11T09:30Z');

    expect(
      getStartDate({
        todayLogs: [buildDoseLog(calcium, '2027-01-11', { takenAt })],
      }),
    ).toBe('2027-01-12');
  });

  it('does not bring forward an edit that takes effect tomorrow', () => {
    const editedIron = appendRevision(iron, '2027-01-12', { servingSize: '2' });

    expect(getStartDate({ supplements: [calcium, editedIron] })).toBe(
      '2027-01-12',
    );
  });
});
