import {
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../../test/builders/supplementBuilders';
import {
  buildDoseLog,
  buildProfile,
} from '../../../../test/builders/userDataBuilders';
import { acknowledgeAll, buildMedicine } from '../../../../test/safetyBuilders';
import { listDoses } from '../../doses/doses';
import { listNearbyDoses } from '../../doses/nearbyDoses';
import { previewFindings } from '../findings/findingChanges';
import { buildPlan } from '../plan/plan';
import { indexTipSources, listSlotTips } from './doseTips';

/** The tips of each dose of 11 January, in order of planned time. */
function listTips(supplements, doseLogs = [], profile = {}) {
  const plan = buildPlan(supplements, '2027-01-11');
  const sources = indexTipSources(
    plan,
    previewFindings(plan, buildProfile(profile), {}),
  );
  const nearbyDoses = supplements.flatMap(supplement =>
    listNearbyDoses(
      supplement,
      '2027-01-11',
      doseLogs.filter(({ supplementId }) => supplementId === supplement.id),
    ),
  );
  return listDoses(supplements, '2027-01-11', doseLogs).map(
    ({ supplement, doseSlot, status }) =>
      status === 'pending'
        ? listSlotTips(sources.get(supplement.id), doseSlot, nearbyDoses)
        : [],
  );
}

function listTipIds(supplements, doseLogs, profile) {
  return listTips(supplements, doseLogs, profile).map(tips =>
    tips.map(({ rule }) => rule.id),
  );
}

function buildCombination(nutrientIds) {
  return buildSupplement({
    nutrients: nutrientIds.map(id => buildNutrientAmount(id, '10', 'mg')),
  });
}

describe('listSlotTips', () => {
  const calcium = buildSingleNutrientSupplement('calcium', '1', {
    times: ['08:00'],
  });

  it.each([
    ['06:15', []],
    ['06:16', ['calcium-iron']],
    ['08:30', ['calcium-iron']],
    ['09:44', ['calcium-iron']],
    ['09:45', []],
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

    expect(listTips([calcium, iron])[0]).toMatchObject([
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

  it.each([
    ['08:20', '08:30', [{ kind: 'wait', minuteOffset: 10 * 60 + 20 }]],
    ['14:00', '10:30', [{ kind: 'wait', minuteOffset: 16 * 60 }]],
    ['08:15', '10:00', []],
  ])(
    'with calcium taken at %s gives iron at %s %j',
    (takenTime, ironTime, expected) => {
      const iron = buildSingleNutrientSupplement('iron', '18', {
        times: [ironTime],
      });
      const doseLog = buildDoseLog(calcium, '2027-01-11', {
        takenAt: Date.parse(`2027-01-11T${takenTime}Z`),
      });

      expect(listTips([calcium, iron], [doseLog])).toMatchObject([
        [],
        expected,
      ]);
    },
  );

  it('has no tips for an acknowledged conflict', () => {
    const supplements = [calcium, buildSingleNutrientSupplement('iron', '18')];

    expect(listTipIds(supplements, [], acknowledgeAll(supplements))).toEqual([
      [],
      [],
    ]);
  });

  it('marks only the dose that is within the gap of a medicine', () => {
    const iron = buildSingleNutrientSupplement('iron', '18', {
      times: ['08:00', '20:00'],
    });
    const profile = { medicines: [buildMedicine('levothyroxine', ['06:30'])] };

    expect(listTips([iron], [], profile)).toMatchObject([
      [{ kind: 'medicine' }],
      [],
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

  it('matches a rule on a product’s name', () => {
    expect(
      listTipIds([buildSupplement({ name: 'Green tea extract' })]),
    ).toEqual([['green-tea-food']]);
  });
});
