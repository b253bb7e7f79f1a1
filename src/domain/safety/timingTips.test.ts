import {
  buildDoseLog,
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../test/builders';
import { listDoses, listScheduledDoses } from '../doses/doses';
import {
  listDoseConflicts,
  listDoseTips,
  listSupplementTips,
} from './timingTips';

/** The rule ids of each dose of 11 January, in order of planned time. */
function listTipIds(supplements, doseLogs = []) {
  const doses = listDoses(supplements, '2027-01-11', doseLogs);
  const conflicts = listDoseConflicts([
    ...listScheduledDoses(supplements, '2027-01-10'),
    ...doses,
    ...listScheduledDoses(supplements, '2027-01-12'),
  ]);
  return doses.map(dose =>
    listDoseTips(dose, conflicts).map(({ rule }) => rule.id),
  );
}

function buildCombination(nutrientIds) {
  return buildSupplement({
    nutrients: nutrientIds.map(id => buildNutrientAmount(id, '10', 'mg')),
  });
}

describe('listDoseTips', () => {
  const calcium = buildSingleNutrientSupplement('calcium', '1', {
    times: ['08:00'],
  });

  it.each([
    ['06:00', []],
    ['06:01', ['calcium-iron']],
    ['08:30', ['calcium-iron']],
    ['09:59', ['calcium-iron']],
    ['10:00', []],
  ])(
    'with calcium at 08:00 and iron at %s gives both slots %j',
    (time, expected) => {
      const iron = buildSingleNutrientSupplement('iron', '1', {
        times: [time],
      });

      expect(listTipIds([calcium, iron])).toEqual([expected, expected]);
    },
  );

  it('names the other product of a conflict', () => {
    const iron = buildSingleNutrientSupplement('iron', '18', {
      name: 'Gentle iron',
      times: ['08:30', '09:00'],
    });
    const doses = listScheduledDoses([calcium, iron], '2027-01-11');

    expect(listDoseTips(doses[0], listDoseConflicts(doses))).toMatchObject([
      { otherNames: ['Gentle iron'] },
    ]);
  });

  it('never compares a product with itself', () => {
    const multivitamin = buildSupplement({
      nutrients: [
        buildNutrientAmount('calcium', '200', 'mg'),
        buildNutrientAmount('iron', '18', 'mg'),
      ],
      times: ['08:00', '08:30'],
    });

    expect(listTipIds([multivitamin])).toEqual([[], []]);
  });

  it('uses the actual time of a taken dose', () => {
    const iron = buildSingleNutrientSupplement('iron', '18', {
      times: ['12:00'],
    });
    const doseLog = buildDoseLog(calcium, '2027-01-11', {
      takenAt: Date.parse('2027-01-11T11:00Z'),
    });

    expect(listTipIds([calcium, iron], [doseLog])).toEqual([
      ['calcium-iron'],
      ['calcium-iron'],
    ]);
  });

  it('ignores a skipped dose', () => {
    const iron = buildSingleNutrientSupplement('iron', '18', {
      times: ['08:30'],
    });
    const doseLog = buildDoseLog(calcium, '2027-01-11', { status: 'skipped' });

    expect(listTipIds([calcium, iron], [doseLog])).toEqual([[], []]);
  });

  it('looks across midnight in both directions', () => {
    const supplements = [
      buildSingleNutrientSupplement('calcium', '500', {
        startDate: '2027-01-10',
        times: ['23:30'],
      }),
      buildSingleNutrientSupplement('iron', '18', { times: ['00:30'] }),
    ];

    expect(listTipIds(supplements)).toEqual([
      ['calcium-iron'],
      ['calcium-iron'],
    ]);
  });

  it.each([
    ['1', []],
    ['2', ['iron-zinc']],
  ])(
    'applies the 25 mg minimum to a dose of %s × 12.5 mg of iron: %j',
    (doseUnits, expected) => {
      const supplements = [
        buildSingleNutrientSupplement('iron', '12.5', { doseUnits }),
        buildSingleNutrientSupplement('zinc', '15'),
      ];

      expect(listTipIds(supplements)).toEqual([expected, expected]);
    },
  );

  it.each([
    [false, ['vitamin-d-food']],
    [true, []],
  ])(
    'gives a fat-soluble nutrient with withFood %s the hints %j',
    (withFood, expected) => {
      const vitaminD = buildSingleNutrientSupplement('vitamin-d', '0.025', {
        withFood,
      });

      expect(listTipIds([vitaminD])).toEqual([expected]);
    },
  );

  it('lists calcium and iron first, then other conflicts, then one food hint', () => {
    const multivitamin = buildCombination([
      'vitamin-k',
      'vitamin-d',
      'zinc',
      'calcium',
    ]);
    const iron = buildSingleNutrientSupplement('iron', '65');

    expect(listTipIds([multivitamin, iron])[0]).toEqual([
      'calcium-iron',
      'iron-zinc',
      'vitamin-d-food',
    ]);
  });

  it('matches a rule on a catalog item', () => {
    expect(
      listTipIds([buildSupplement({ catalogId: 'green-tea-extract' })]),
    ).toEqual([['green-tea-food']]);
  });
});

describe('listSupplementTips', () => {
  const listRuleIds = tips => tips.map(({ rule }) => rule.id);

  it.each([
    ['500', ['calcium-vitamin-d']],
    ['600', ['calcium-vitamin-d', 'calcium-split']],
  ])('gives %s mg of calcium on its own %j', (amount, expected) => {
    const calcium = buildSingleNutrientSupplement('calcium', amount);

    expect(listRuleIds(listSupplementTips(calcium, [calcium]))).toEqual(
      expected,
    );
  });

  it('names another product of a separate rule, whatever its time', () => {
    const calcium = buildSingleNutrientSupplement('calcium', '500', {
      name: 'Bone formula',
      times: ['20:00'],
    });
    const iron = buildSingleNutrientSupplement('iron', '18', {
      schedule: null,
    });

    expect(listSupplementTips(iron, [calcium, iron])[0]).toMatchObject({
      rule: { id: 'calcium-iron' },
      otherNames: ['Bone formula'],
    });
  });

  it('has at most one food hint', () => {
    const supplement = buildCombination(['vitamin-d', 'vitamin-k']);

    expect(listRuleIds(listSupplementTips(supplement, []))).toEqual([
      'vitamin-d-food',
    ]);
  });
});
