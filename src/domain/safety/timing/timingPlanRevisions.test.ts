import {
  buildClockReading,
  buildSingleNutrientSupplement,
  listSlotIds,
} from '../../../../test/builders/supplementBuilders';
import { buildTestTimingPlan } from '../../../../test/safetyBuilders';
import { applyTimingPlan } from './timingPlanRevisions';

describe('a plan of 11 January that moves iron from 12:00 to 10:00', () => {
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
      buildTestTimingPlan(supplements),
      buildClockReading(effectiveFrom),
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
          doseSlots: [{ id, time: '10:00' }],
        },
      },
    ]);
  });

  it('returns the unmoved supplement as the same object', () => {
    expect(applyPlan('2027-01-12')[0]).toBe(calcium);
  });
});
