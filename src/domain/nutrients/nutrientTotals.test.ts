import {
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
  listSlotIds,
} from '../../../test/builders/supplementBuilders';
import {
  buildDoseLog,
  buildProfile,
} from '../../../test/builders/userDataBuilders';
import { listDoses, listScheduledDoses } from '../doses/doses';
import {
  filterDosesByBasis,
  getNutrientIntake,
  listNutrientTotals,
  sortByLimitShare,
  sortTotalsForDisplay,
} from './nutrientTotals';
import { listNutrientReferences } from './referenceValues';

/** The totals of one supplement's day. The default profile is female, 30. */
function listTotals(supplementOptions, profile = {}) {
  return listNutrientTotals(
    listScheduledDoses([buildSupplement(supplementOptions)], '2027-01-11'),
    listNutrientReferences(buildProfile(profile), '2027-01-11'),
  );
}

/** The total of the nutrient in the first label row. */
function getTotal(supplementOptions, profile = {}) {
  const [{ nutrientId }] = supplementOptions.nutrients;
  return listTotals(supplementOptions, profile).find(
    ({ nutrient }) => nutrient.id === nutrientId,
  );
}

describe('listNutrientTotals', () => {
  it.each([
    ['7.99', 'under'],
    ['8', 'met'],
    ['40', 'met'],
    ['40.001', 'over'],
    ['50', 'over'],
  ])('rates %s mg of zinc as %s', (amount, status) => {
    const nutrients = [buildNutrientAmount('zinc', amount, 'mg')];

    expect(getTotal({ nutrients }).status).toBe(status);
  });

  it('divides the label amount by the serving size', () => {
    const nutrients = [buildNutrientAmount('zinc', '30', 'mg')];

    expect(
      getTotal({ nutrients, servingSize: '2', doseUnits: '2' }),
    ).toMatchObject({ intakeTowardTarget: '30', status: 'met' });
  });

  it.each([
    ['magnesium', '350', 'mg'],
    ['zinc', '8', 'mg'],
    ['folate', '1700', 'mcgDFE'],
  ])(
    'sums three thirds of a serving of %s to exactly %s %s',
    (nutrientId, amount, unit) => {
      const total = getTotal({
        nutrients: [buildNutrientAmount(nutrientId, amount, unit)],
        servingSize: '3',
        times: ['08:00', '13:00', '19:00'],
      });

      expect(total).toMatchObject({
        intakeTowardTarget: amount,
        status: 'met',
      });
    },
  );

  it('sums IU and mass units in the unit of the nutrient', () => {
    const nutrients = [
      buildNutrientAmount('vitamin-d', '1000', 'IU'),
      buildNutrientAmount('vitamin-d', '0.025', 'mg'),
      buildNutrientAmount('vitamin-d', '0.000005', 'g'),
    ];

    expect(getTotal({ nutrients }).intakeTowardTarget).toBe('55');
  });

  it('counts no beta-carotene toward the vitamin A limit', () => {
    const nutrients = [
      buildNutrientAmount('vitamin-a', '14320', 'IU', {
        betaCarotenePercent: '100',
      }),
    ];

    expect(
      getTotal({ nutrients, servingSize: '2', doseUnits: '4' }),
    ).toMatchObject({
      intakeTowardTarget: '8592',
      intakeTowardUpperLimit: '0',
      status: 'met',
    });
  });

  it('counts the preformed share of mixed vitamin A toward the limit', () => {
    const nutrients = [
      buildNutrientAmount('vitamin-a', '3000', 'mcg', {
        betaCarotenePercent: '60',
      }),
    ];

    expect(getTotal({ nutrients }).intakeTowardUpperLimit).toBe('1200');
  });

  it.each([
    ['1200', 'IU', 'synthetic', '540', '1080', 'over'],
    ['1200', 'IU', 'natural', '804', '804', 'met'],
    ['180', 'mg', 'synthetic', '180', '360', 'met'],
  ])(
    'counts %s %s of %s vitamin E as %s mg, and %s mg toward the limit',
    (
      amount,
      unit,
      eForm,
      intakeTowardTarget,
      intakeTowardUpperLimit,
      status,
    ) => {
      const nutrients = [
        buildNutrientAmount('vitamin-e', amount, unit, { eForm }),
      ];

      expect(getTotal({ nutrients })).toMatchObject({
        intakeTowardTarget,
        intakeTowardUpperLimit,
        status,
      });
    },
  );

  it('does not warn about 1,330 mcg DFE of folate in pregnancy', () => {
    const nutrients = [buildNutrientAmount('folate', '1330', 'mcgDFE')];

    expect(getTotal({ nutrients }, { lifeStage: 'pregnant' })).toMatchObject({
      intakeTowardUpperLimit: '782.35294118',
      status: 'met',
    });
  });

  it('warns when 400 mcg of folic acid is added to 1,330 mcg DFE', () => {
    const nutrients = [
      buildNutrientAmount('folate', '1330', 'mcgDFE'),
      buildNutrientAmount('folate', '400', 'mcg'),
    ];

    expect(getTotal({ nutrients }, { lifeStage: 'pregnant' })).toMatchObject({
      intakeTowardTarget: '2010',
      intakeTowardUpperLimit: '1182.35294118',
      status: 'over',
    });
  });

  it('rates magnesium between its UL and a higher RDA as over', () => {
    const nutrients = [buildNutrientAmount('magnesium', '375', 'mg')];

    expect(getTotal({ nutrients }, { sex: 'male' })).toMatchObject({
      target: { amount: '400' },
      status: 'over',
    });
  });

  it('warns about 50 mg of iron in a pregnancy at 51', () => {
    const nutrients = [buildNutrientAmount('iron', '50', 'mg')];

    expect(
      getTotal(
        { nutrients },
        { lifeStage: 'pregnant', birthDate: '1975-06-01' },
      ),
    ).toMatchObject({
      target: { amount: '27' },
      limit: { amount: '45' },
      status: 'over',
    });
  });

  it('sums a substance that has no reference values', () => {
    const nutrients = [buildNutrientAmount('creatine', '2500', 'mg')];

    expect(getTotal({ nutrients, doseUnits: '2' })).toMatchObject({
      intakeTowardTarget: '5',
      status: 'noTarget',
    });
  });
});

describe('filterDosesByBasis', () => {
  it.each([
    ['taken', '20'],
    ['planned', '30'],
  ])(
    'counts one taken, skipped, pending and extra dose of 10 mg as %s %s mg',
    (basis, expected) => {
      const zinc = buildSingleNutrientSupplement('zinc', '10', {
        times: ['08:00', '13:00', '19:00'],
      });
      const doses = listDoses([zinc], '2027-01-11', [
        buildDoseLog(zinc, '2027-01-11'),
        buildDoseLog(zinc, '2027-01-11', {
          doseSlotId: listSlotIds(zinc)[1],
          status: 'skipped',
        }),
        buildDoseLog(zinc, '2027-01-11', { doseSlotId: null }),
      ]);

      const intake = getNutrientIntake(
        filterDosesByBasis(doses, basis),
        'zinc',
      );

      expect(intake.intakeTowardTarget).toBe(expected);
    },
  );
});

describe('the order of totals', () => {
  const totals = listTotals({
    nutrients: [
      buildNutrientAmount('calcium', '250', 'mg'),
      buildNutrientAmount('caffeine', '200', 'mg'),
      buildNutrientAmount('zinc', '50', 'mg'),
    ],
  });
  const listIds = sortedTotals =>
    sortedTotals.map(({ nutrient }) => nutrient.id);

  it('displays excesses, then nutrients with intake, then the rest', () => {
    expect(listIds(sortTotalsForDisplay(totals)).slice(0, 4)).toEqual([
      'zinc',
      'calcium',
      'caffeine',
      'vitamin-a',
    ]);
  });

  it('displays no other substance that has no intake', () => {
    expect(listIds(sortTotalsForDisplay(totals))).not.toContain('melatonin');
  });

  it('ranks the totals with intake by their share of the limit', () => {
    expect(listIds(sortByLimitShare(totals))).toEqual([
      'zinc',
      'caffeine',
      'calcium',
    ]);
  });
});
