import referenceValues from '../../data/referenceValues.json';
import { NUTRIENTS } from './nutrients';
import { listNutrientReferences } from './referenceValues';

const UL_ONLY_NUTRIENT_IDS = ['boron', 'nickel', 'vanadium'];

/** The reference of a person whose birthday is today. */
function getReference(nutrientId, sex, ageYears, lifeStage) {
  const birthDate = `${2027 - ageYears}-01-11`;
  return listNutrientReferences(
    { birthDate, sex, lifeStage },
    '2027-01-11',
  ).find(({ nutrient }) => nutrient.id === nutrientId);
}

describe('referenceValues.json', () => {
  it.each([
    ['female', 'none', 0, 1440],
    ['male', 'none', 0, 1440],
    ['female', 'pregnant', 168, 611],
    ['female', 'lactating', 168, 611],
  ])(
    'has exactly one target and one UL row per vitamin and mineral for %s, %s, from %i to %i months',
    (sex, lifeStage, firstMonth, lastMonth) => {
      const expectedKeys = NUTRIENTS.filter(
        ({ category }) => category !== 'other',
      )
        .flatMap(({ id }) =>
          UL_ONLY_NUTRIENT_IDS.includes(id)
            ? `${id} UL`
            : [`${id} target`, `${id} UL`],
        )
        .sort();
      const groupRows = referenceValues.filter(
        row => row.lifeStage === lifeStage && [sex, 'any'].includes(row.sex),
      );

      for (let month = firstMonth; month <= lastMonth; month += 1) {
        const keys = groupRows
          .filter(
            row =>
              row.ageMinMonths <= month &&
              month <= (row.ageMaxMonths ?? Infinity),
          )
          .map(
            row => `${row.nutrientId} ${row.kind === 'UL' ? 'UL' : 'target'}`,
          )
          .sort();
        expect({ month, keys }).toEqual({ month, keys: expectedKeys });
      }
    },
  );

  it('has a UL below the target only for magnesium', () => {
    const getGroupKey = row =>
      [row.nutrientId, row.sex, row.lifeStage, row.ageMinMonths].join();
    const upperLimits = new Map(
      referenceValues
        .filter(({ kind }) => kind === 'UL')
        .map(row => [getGroupKey(row), row.amount ?? Infinity]),
    );

    const rows = referenceValues.filter(
      row => row.amount > upperLimits.get(getGroupKey(row)),
    );

    expect(rows.map(({ nutrientId }) => nutrientId)).toEqual(
      Array(11).fill('magnesium'),
    );
  });
});

describe('listNutrientReferences', () => {
  it.each([
    ['zinc', 'female', 30, 'none', 'RDA', '8', '40'],
    ['zinc', 'female', 18, 'none', 'RDA', '9', '34'],
    ['zinc', 'male', 19, 'none', 'RDA', '11', '40'],
    ['iron', 'female', 50, 'none', 'RDA', '18', '45'],
    ['iron', 'female', 51, 'none', 'RDA', '8', '45'],
    ['iron', 'female', 30, 'pregnant', 'RDA', '27', '45'],
    ['folate', 'female', 30, 'none', 'RDA', '400', '1000'],
    ['folate', 'female', 30, 'pregnant', 'RDA', '600', '1000'],
    ['iodine', 'female', 30, 'lactating', 'RDA', '290', '1100'],
    ['vitamin-d', 'male', 0, 'none', 'AI', '10', '25'],
    ['vitamin-d', 'male', 70, 'none', 'RDA', '15', '100'],
    ['vitamin-d', 'male', 71, 'none', 'RDA', '20', '100'],
    ['calcium', 'female', 51, 'none', 'RDA', '1200', '2000'],
    ['copper', 'male', 40, 'none', 'RDA', '900', '10000'],
    ['magnesium', 'male', 5, 'none', 'RDA', '130', '110'],
    ['manganese', 'male', 40, 'none', 'AI', '2.3', '11'],
  ])(
    'gives %s for %s, %i, life stage %s the %s %s and the UL %s',
    (nutrientId, sex, ageYears, lifeStage, kind, target, limit) => {
      expect(getReference(nutrientId, sex, ageYears, lifeStage)).toMatchObject({
        target: { kind, amount: target },
        limit: { kind: 'UL', amount: limit },
      });
    },
  );

  it.each([
    ['iron', 13, '27', '40'],
    ['calcium', 51, '1000', '2000'],
    ['phosphorus', 51, '700', '3500'],
  ])(
    'gives %s in a pregnancy at %i the nearest target, %s, and the lower UL, %s',
    (nutrientId, ageYears, target, limit) => {
      expect(
        getReference(nutrientId, 'female', ageYears, 'pregnant'),
      ).toMatchObject({ target: { amount: target }, limit: { amount: limit } });
    },
  );

  it('ignores the life stage of a male profile', () => {
    expect(getReference('iron', 'male', 30, 'pregnant').target.amount).toBe(
      '8',
    );
  });

  it.each([
    ['vitamin-b12', 30, 'none', false],
    ['vanadium', 30, 'pregnant', true],
    ['vitamin-c', 0, 'none', true],
    ['caffeine', 17, 'none', true],
  ])(
    'sets no limit for %s at %i, life stage %s (adults have one: %s)',
    (nutrientId, ageYears, lifeStage, hasLimitForOthers) => {
      expect(
        getReference(nutrientId, 'female', ageYears, lifeStage),
      ).toMatchObject({ limit: null, hasLimitForOthers });
    },
  );

  it.each([
    ['none', '400'],
    ['pregnant', '200'],
    ['lactating', '200'],
  ])(
    'gives caffeine for life stage %s a guidance limit of %s mg',
    (lifeStage, amount) => {
      expect(getReference('caffeine', 'female', 30, lifeStage).limit).toEqual({
        authority: 'EFSA',
        kind: 'guidance',
        amount,
      });
    },
  );
});
