import { uniq } from 'es-toolkit/array';
import fc from 'fast-check';
import {
  buildClockReading,
  buildNutrientAmount,
  buildSupplement,
} from '../../../test/builders';
import { schedulePatternArbitrary } from '../../../test/scheduleArbitraries';
import { addDays, getRangeStartingOn, listDates } from '../common/localDate';
import { fromMinuteOfDay } from '../common/localTime';
import { listScheduledDoses } from '../doses/doses';
import { getLatestRevision } from '../supplements/revisions';
import { buildTimingPlan } from './timingPlanner';
import { applyTimingPlan } from './timingPlanRevisions';
import { listDoseConflicts } from './timingTips';

const TODAY = '2027-01-11';

const NUTRIENT_AMOUNTS = [
  buildNutrientAmount('calcium', '600', 'mg'),
  buildNutrientAmount('iron', '25', 'mg'),
  buildNutrientAmount('zinc', '15', 'mg'),
  buildNutrientAmount('fluoride', '1', 'mg'),
];

const timeArbitrary = fc.nat(95).map(index => fromMinuteOfDay(index * 15));

const supplementArbitrary = fc
  .record({
    nutrients: fc.subarray(NUTRIENT_AMOUNTS, { minLength: 1, maxLength: 2 }),
    times: fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 5 }),
    doseUnits: fc.constantFrom('0.5', '1'),
    withFood: fc.boolean(),
    startDate: fc
      .integer({ min: -30, max: 30 })
      .map(offset => addDays(TODAY, offset)),
    schedule: schedulePatternArbitrary,
  })
  .map(buildSupplement);

function assertForRandomPlans(assertPlan) {
  fc.assert(
    fc.property(
      fc.array(supplementArbitrary, { minLength: 2, maxLength: 8 }),
      supplements => {
        const plan = buildTimingPlan(supplements, TODAY);
        assertPlan({
          plan,
          before: supplements,
          after: applyTimingPlan(supplements, plan, buildClockReading(TODAY)),
        });
      },
    ),
    { seed: 1, numRuns: 50 },
  );
}

function getConflictKey(rule, slotOwners) {
  return [
    rule.id,
    ...slotOwners.map(({ doseSlot }) => doseSlot.id).sort(),
  ].join();
}

/** The conflicts whose earlier dose is on one of the next 28 days. */
function listConflictKeys(supplements) {
  const keys = listDates(getRangeStartingOn(TODAY, 28)).flatMap(date =>
    listDoseConflicts([
      ...listScheduledDoses(supplements, date),
      ...listScheduledDoses(supplements, addDays(date, 1)),
    ])
      .filter(({ doses }) => doses.some(dose => dose.plannedDate === date))
      .map(({ rule, doses }) => getConflictKey(rule, doses)),
  );
  return uniq(keys).sort();
}

function listReportedKeys(conflicts) {
  return conflicts.map(({ rule, slots }) => getConflictKey(rule, slots)).sort();
}

describe('any timing plan', () => {
  it('is the same for an equal copy of the supplements', () => {
    assertForRandomPlans(({ plan, before }) => {
      const copy = JSON.parse(JSON.stringify(before));

      expect(buildTimingPlan(copy, TODAY).moves).toEqual(plan.moves);
    });
  });

  it('creates no conflict on any of the next 28 days', () => {
    assertForRandomPlans(({ before, after }) => {
      expect(listConflictKeys(before)).toEqual(
        expect.arrayContaining(listConflictKeys(after)),
      );
    });
  });

  it('reports exactly the conflicts that remain as unresolved', () => {
    assertForRandomPlans(({ plan, after }) => {
      expect(listReportedKeys(plan.unresolvedConflicts)).toEqual(
        listConflictKeys(after),
      );
    });
  });

  it('reports every initial conflict as either resolved or unresolved', () => {
    assertForRandomPlans(({ plan, before }) => {
      expect(
        listReportedKeys([
          ...plan.resolvedConflicts,
          ...plan.unresolvedConflicts,
        ]),
      ).toEqual(listConflictKeys(before));
    });
  });

  it('gives no supplement a duplicate time', () => {
    assertForRandomPlans(({ after }) => {
      for (const supplement of after) {
        const times = getLatestRevision(supplement).schedule.doseSlots.map(
          ({ time }) => time,
        );
        expect(times).toEqual(uniq(times));
      }
    });
  });

  it('moves slots only to half hours from 06:00 to 23:00', () => {
    assertForRandomPlans(({ plan }) => {
      for (const { toTime } of plan.moves) {
        expect(toTime).toMatch(/^((0[6-9]|1\d|2[0-2]):[03]0|23:00)$/);
      }
    });
  });
});
