import {
  buildDoseLog,
  buildNutrientAmount,
  buildProfile,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../test/builders';
import { listDoses } from '../doses/doses';
import { listNutrientReferences } from '../nutrients/referenceValues';
import {
  checkAdditionalDose,
  checkSchedule,
  getPlannedDailyAverage,
} from './limitChecks';

const references = listNutrientReferences(buildProfile(), '2027-01-11');
const context = { references, acceptedTotals: {}, getDoseLogs: () => [] };

function buildZinc(milligrams, options = {}) {
  return buildSingleNutrientSupplement('zinc', milligrams, options);
}

describe('checkSchedule, with a zinc UL of 40 mg', () => {
  it('reports the highest day once and names the other contributors', () => {
    const others = [
      buildZinc('15', { name: 'Multivitamin' }),
      buildZinc('10', {
        name: 'Lozenge',
        schedule: { type: 'weekdays', weekdays: [6] },
      }),
      buildSingleNutrientSupplement('iron', '18'),
    ];

    expect(checkSchedule(buildZinc('30'), others, context)).toMatchObject([
      {
        excess: { intakeTowardUpperLimit: '55' },
        otherNames: ['Multivitamin', 'Lozenge'],
      },
    ]);
  });

  it('does not warn about products that are never due on the same day', () => {
    const schedule = { type: 'interval', intervalDays: 2 };
    const candidate = buildZinc('30', { schedule, startDate: '2027-01-11' });
    const other = buildZinc('30', { schedule, startDate: '2027-01-10' });

    expect(checkSchedule(candidate, [other], context)).toEqual([]);
  });

  it.each([
    ['2027-02-07', 1],
    ['2027-02-08', 0],
  ])(
    'from 11 January, gives an overlap that starts on %s %i warnings',
    (startDate, warningCount) => {
      const other = buildZinc('30', { startDate });

      expect(checkSchedule(buildZinc('30'), [other], context)).toHaveLength(
        warningCount,
      );
    },
  );

  it('does not attribute a vitamin A excess to pure beta-carotene', () => {
    const [betaCarotene, retinol] = ['100', '0'].map(betaCarotenePercent =>
      buildSupplement({
        nutrients: [
          buildNutrientAmount('vitamin-a', '25000', 'IU', {
            betaCarotenePercent,
          }),
        ],
      }),
    );

    expect(checkSchedule(betaCarotene, [retinol], context)).toEqual([]);
  });

  it.each([
    ['50', 0],
    ['51', 1],
  ])(
    'with 50 mg advised by a clinician, gives %s mg %i warnings',
    (amount, warningCount) => {
      const acceptedTotals = { zinc: '50' };

      expect(
        checkSchedule(buildZinc(amount), [], { ...context, acceptedTotals }),
      ).toHaveLength(warningCount);
    },
  );
});

describe('checkAdditionalDose, with a zinc UL of 40 mg', () => {
  const zinc = buildZinc('25');
  const portion = { supplement: zinc, revision: zinc.revisions[0], units: '1' };

  it('adds the dose to the pending slots of its day', () => {
    const doses = listDoses([zinc], '2027-01-11', []);

    expect(checkAdditionalDose(portion, doses, context)).toMatchObject([
      { excess: { intakeTowardUpperLimit: '50' }, otherNames: [] },
    ]);
  });

  it('ignores a skipped slot', () => {
    const doses = listDoses([zinc], '2027-01-11', [
      buildDoseLog(zinc, '2027-01-11', { status: 'skipped' }),
    ]);

    expect(checkAdditionalDose(portion, doses, context)).toEqual([]);
  });
});

describe('getPlannedDailyAverage', () => {
  const reference = references.find(
    ({ nutrient }) => nutrient.id === 'vitamin-d',
  );
  const nutrients = [buildNutrientAmount('vitamin-d', '50000', 'IU')];

  it('averages a weekly 50,000 IU of vitamin D above the UL', () => {
    const supplement = buildSupplement({
      nutrients,
      schedule: { type: 'weekdays', weekdays: [0] },
    });

    expect(
      getPlannedDailyAverage([supplement], reference, '2027-01-11'),
    ).toMatchObject({ intakeTowardTarget: '178.571428571428', status: 'over' });
  });

  it('is null when every source is daily', () => {
    expect(
      getPlannedDailyAverage(
        [buildSupplement({ nutrients })],
        reference,
        '2027-01-11',
      ),
    ).toBeNull();
  });
});
