import labelAmountRanges from '../../../data/labelAmountRanges.json';
import { NUTRIENTS } from '../../nutrients/nutrients';
import { checkTypedAmount, getLabelUnit } from './plausibility';

describe('checkTypedAmount', () => {
  it.each([
    ['copper', '0.5', 'mg'],
    ['copper', '900', 'mcg'],
    ['vitamin-d', '50000', 'IU'],
    ['vitamin-b12', '5', 'mg'],
    ['folate', '5', 'mg'],
    ['creatine', '5000', 'mg'],
  ])('accepts %s %s %s', (nutrientId, amount, unit) => {
    expect(
      checkTypedAmount({ nutrientId, amount, unit, eForm: null }),
    ).toBeNull();
  });

  it.each([
    ['copper', '0.5', 'mcg', 'mg'],
    ['vitamin-d', '25', 'mg', 'mcg'],
    ['vitamin-d', '5000', 'mcg', 'IU'],
    ['vitamin-d', '2000', 'mcg', 'IU'],
    ['magnesium', '400', 'g', 'mg'],
    ['creatine', '5', 'mg', 'g'],
  ])(
    'asks whether %s %s %s means %s',
    (nutrientId, amount, unit, likelyUnit) => {
      const { answers } = checkTypedAmount({
        nutrientId,
        amount,
        unit,
        eForm: null,
      });

      expect(answers[0]).toMatchObject({
        kind: 'likely',
        nutrient: { amount, unit: likelyUnit },
      });
    },
  );

  it('has a range for every nutrient', () => {
    expect(Object.keys(labelAmountRanges)).toEqual(
      NUTRIENTS.map(({ id }) => id),
    );
  });
});

describe('getLabelUnit', () => {
  it.each([
    ['copper', 'mg'],
    ['folate', 'mcgDFE'],
    ['vanadium', 'mcg'],
  ])('gives %s in %s', (nutrientId, unit) => {
    expect(getLabelUnit(nutrientId)).toBe(unit);
  });
});
