import { DEFAULT_DATE } from '../../../../test/builders/supplementBuilders';
import { buildProfile } from '../../../../test/builders/userDataBuilders';
import { buildWeeklyVitaminD } from '../../../../test/safetyBuilders';
import { roundDecimal } from '../../common/decimal';
import { listNutrientReferences } from '../../nutrients/referenceValues';
import { buildPlan } from './plan';
import { getLongRunAverage, listNutrientRegimens } from './plannedIntake';

function getVitaminDAverage(supplements, today = DEFAULT_DATE) {
  const reference = listNutrientReferences(buildProfile(), today).find(
    ({ nutrient }) => nutrient.id === 'vitamin-d',
  );
  const regimens = listNutrientRegimens(
    buildPlan(supplements, today),
    'vitamin-d',
  );
  return roundDecimal(
    getLongRunAverage(regimens, reference).intakeTowardTarget,
    2,
  );
}

describe('getLongRunAverage', () => {
  it.each(['2027-01-11', '2027-01-12', '2027-03-30'])(
    'is 41.67 mcg for 150,000 IU every 90 days, seen on %s',
    today => {
      const supplement = buildWeeklyVitaminD('150000', {
        schedule: { type: 'interval', intervalDays: 90 },
      });

      expect(getVitaminDAverage([supplement], today)).toBe('41.67');
    },
  );

  it('counts the days off of a cycle', () => {
    const supplement = buildWeeklyVitaminD('2800', {
      schedule: { type: 'cycle', cycleOnDays: 5, cycleOffDays: 2 },
    });

    expect(getVitaminDAverage([supplement])).toBe('50');
  });

  it('adds up products that run together', () => {
    const daily = buildWeeklyVitaminD('1000', { schedule: {} });

    expect(getVitaminDAverage([buildWeeklyVitaminD('7000'), daily])).toBe('50');
  });

  it('does not add up products that follow each other', () => {
    const course = buildWeeklyVitaminD('4000', {
      schedule: { endDate: '2027-01-31' },
    });
    const maintenance = buildWeeklyVitaminD('1000', {
      schedule: { startDate: '2027-02-01' },
    });

    expect(getVitaminDAverage([course, maintenance])).toBe('100');
  });
});
