import {
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../../test/builders/supplementBuilders';
import {
  buildCatalogSupplement,
  buildMedicine,
  listTestFindings,
} from '../../../../test/safetyBuilders';

function listFindings(supplements, ...medicines) {
  return listTestFindings(supplements, { medicines }).filter(
    ({ kind }) => kind === 'medicine',
  );
}

function listLevels(supplements, medicineName, times = []) {
  return listFindings(supplements, buildMedicine(medicineName, times)).map(
    ({ level }) => level,
  );
}

describe('the level of a catalog product with a medicine', () => {
  it.each([
    ['st-johns-wort', 'warfarin', 'askSoon'],
    ['st-johns-wort', 'tacrolimus', 'askSoon'],
    ['multivitamin', 'warfarin', 'askSoon'],
    ['multivitamin', 'lisinopril', 'note'],
    ['multivitamin', 'atorvastatin', 'note'],
    ['multivitamin', 'metformin', 'note'],
    ['ginkgo', 'apixaban', 'review'],
    ['turmeric', 'warfarin', 'note'],
    ['dandelion', 'warfarin', 'note'],
    ['fish-oil', 'warfarin', 'note'],
    ['magnesium-glycinate', 'calcitriol', 'note'],
    ['magnesium-glycinate', 'raltegravir', 'note'],
    ['vitamin-c', 'simvastatin', 'note'],
    ['calcium-citrate', 'levothyroxine', 'review'],
    ['calcium-citrate', 'rilpivirine', 'note'],
    ['calcium-carbonate', 'rilpivirine', 'review'],
    ['psyllium-husk', 'sertraline', 'review'],
  ])('%s with %s is %s', (catalogId, medicineName, expected) => {
    expect(
      listLevels([buildCatalogSupplement(catalogId)], medicineName),
    ).toEqual([expected]);
  });

  it.each(['latanoprost', 'insulin glargine', 'Eye drops'])(
    'psyllium with %s has none',
    medicineName => {
      expect(
        listLevels([buildCatalogSupplement('psyllium-husk')], medicineName),
      ).toEqual([]);
    },
  );
});

describe('amount cutoffs', () => {
  it.each([
    ['potassium', '99', 'lisinopril', 'note'],
    ['potassium', '100', 'lisinopril', 'askSoon'],
    ['potassium', '1000', 'furosemide', 'note'],
    ['potassium', '1000', 'drospirenone', 'review'],
    ['niacin', '999', 'atorvastatin', 'note'],
    ['niacin', '1000', 'atorvastatin', 'review'],
    ['niacin', '50', 'pravastatin', 'note'],
    ['vitamin-d', '0.1', 'calcitriol', 'note'],
    ['vitamin-d', '0.125', 'calcitriol', 'askSoon'],
    ['chromium', '0.07', 'metformin', 'note'],
    ['chromium', '0.2', 'metformin', 'review'],
  ])(
    '%s at %s mg with %s is %s',
    (nutrientId, milligrams, medicineName, expected) => {
      expect(
        listLevels(
          [buildSingleNutrientSupplement(nutrientId, milligrams)],
          medicineName,
        ),
      ).toEqual([expected]);
    },
  );

  it.each([
    ['180', 'synthetic', 'review'],
    ['180', 'natural', 'note'],
    ['268', 'natural', 'review'],
  ])(
    'compares %s mg of %s vitamin E with 400 IU: %s',
    (amount, eForm, expected) => {
      const nutrients = [
        buildNutrientAmount('vitamin-e', amount, 'mg', { eForm }),
      ];

      expect(listLevels([buildSupplement({ nutrients })], 'apixaban')).toEqual([
        expected,
      ]);
    },
  );

  it('raises only the largest source when small amounts add up', () => {
    const supplements = [
      buildSingleNutrientSupplement('potassium', '80', { name: 'Multi' }),
      buildSingleNutrientSupplement('potassium', '99'),
    ];

    expect(
      listFindings(supplements, buildMedicine('lisinopril')),
    ).toMatchObject([
      { level: 'askSoon', portions: [{ supplement: { name: 'potassium' } }] },
      { level: 'note', portions: [{ supplement: { name: 'Multi' } }] },
    ]);
  });

  it('does not take an amount that is not stated as small', () => {
    expect(
      listLevels([buildSupplement({ name: 'Potassium' })], 'lisinopril'),
    ).toEqual(['askSoon']);
  });
});

describe('chemical forms', () => {
  it.each([
    ['Chromium', 'review'],
    ['Chromium picolinate', 'review'],
    ['Chromium polynicotinate', 'note'],
  ])('"%s" with levothyroxine is %s', (name, expected) => {
    expect(
      listLevels(
        [buildSingleNutrientSupplement('chromium', '0.2', { name })],
        'levothyroxine',
      ),
    ).toEqual([expected]);
  });

  it('applies an antacid row to an antacid', () => {
    expect(
      listLevels(
        [buildSupplement({ name: 'Milk of magnesia' })],
        'raltegravir',
      ),
    ).toEqual(['askSoon']);
  });
});

describe('gaps', () => {
  it.each([
    ['ciprofloxacin', '12:00', '14:00', 'note'],
    ['ciprofloxacin', '12:00', '13:59', 'review'],
    ['ciprofloxacin', '12:00', '10:00', 'review'],
    ['ciprofloxacin', '12:00', '06:00', 'note'],
    ['levothyroxine', '01:00', '22:00', 'review'],
    ['levothyroxine', '23:00', '02:00', 'review'],
    ['alendronate', '07:00', '07:30', 'note'],
    ['alendronate', '07:00', '06:00', 'review'],
    ['doxycycline', '08:00', '09:00', 'review'],
    ['doxycycline', '08:00', '20:00', 'note'],
  ])(
    '%s at %s with iron at %s is %s',
    (medicineName, medicineTime, time, expected) => {
      const iron = buildSingleNutrientSupplement('iron', '18', {
        times: [time],
      });

      expect(listLevels([iron], medicineName, [medicineTime])).toEqual([
        expected,
      ]);
    },
  );

  it('uses the longest gap of several rows', () => {
    const [finding] = listFindings(
      [buildSingleNutrientSupplement('calcium', '500')],
      buildMedicine('ciprofloxacin'),
    );

    expect(finding.gap).toMatchObject({
      minutesBefore: 120,
      minutesAfter: 360,
    });
  });

  it('does not count the gap as kept for an as-needed product', () => {
    const iron = buildSingleNutrientSupplement('iron', '18', {
      schedule: null,
    });

    expect(listLevels([iron], 'levothyroxine', ['06:30'])).toEqual(['review']);
  });

  it.each([
    [true, 'note'],
    [false, 'review'],
  ])(
    'rates iron at the time of dolutegravir, withFood %s, as %s',
    (withFood, expected) => {
      const iron = buildSingleNutrientSupplement('iron', '18', { withFood });

      expect(listLevels([iron], 'dolutegravir', ['08:00'])).toEqual([expected]);
    },
  );
});
