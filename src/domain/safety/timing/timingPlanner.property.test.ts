import { uniq } from 'es-toolkit/array';
import fc from 'fast-check';
import {
  buildClockReading,
  buildNutrientAmount,
  buildSupplement,
} from '../../../../test/builders/supplementBuilders';
import { buildTestTimingPlan } from '../../../../test/safetyBuilders';
import { schedulePatternArbitrary } from '../../../../test/scheduleArbitraries';
import { addDays } from '../../common/localDate';
import { fromMinuteOfDay } from '../../common/localTime';
import { getLatestRevision } from '../../supplements/revisions';
import { listTimingFindings } from '../findings/timingFindings';
import { buildPlan } from '../plan/plan';
import { applyTimingPlan } from './timingPlanRevisions';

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
        const plan = buildTestTimingPlan(supplements);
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

function listIds(findings) {
  return findings.map(({ id }) => id).sort();
}

function listConflictKeys(supplements) {
  return listIds(listTimingFindings(buildPlan(supplements, TODAY)));
}

describe('any timing plan', () => {
  it('is the same for an equal copy of the supplements', () => {
    assertForRandomPlans(({ plan, before }) => {
      const copy = JSON.parse(JSON.stringify(before));

      expect(buildTestTimingPlan(copy).moves).toEqual(plan.moves);
    });
  });

  it('creates no conflict', () => {
    assertForRandomPlans(({ before, after }) => {
      expect(listConflictKeys(before)).toEqual(
        expect.arrayContaining(listConflictKeys(after)),
      );
    });
  });

  it('reports exactly the conflicts that remain as unresolved', () => {
    assertForRandomPlans(({ plan, after }) => {
      expect(listIds(plan.unresolvedFindings)).toEqual(listConflictKeys(after));
    });
  });

  it('reports every initial conflict as either resolved or unresolved', () => {
    assertForRandomPlans(({ plan, before }) => {
      expect(
        listIds([...plan.resolvedFindings, ...plan.unresolvedFindings]),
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

  it('moves slots only to times from 06:00 to 23:00', () => {
    assertForRandomPlans(({ plan }) => {
      expect(
        plan.moves.filter(({ toTime }) => toTime < '06:00' || toTime > '23:00'),
      ).toEqual([]);
    });
  });
});
