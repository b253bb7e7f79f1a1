import {
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
  DEFAULT_DATE,
} from '../../../../test/builders/supplementBuilders';
import {
  buildCatalogSupplement,
  buildMedicine,
  buildWeeklyVitaminD,
  listTestFindings,
} from '../../../../test/safetyBuilders';
import { listAddedFindings } from './findingChanges';

function buildZinc(milligrams, options) {
  return buildSingleNutrientSupplement('zinc', milligrams, options);
}

describe('excess findings', () => {
  it('does not report a total that equals the limit', () => {
    expect(listTestFindings([buildZinc('25'), buildZinc('15')])).toEqual([]);
  });

  it('names the products of a daily excess, the largest first', () => {
    const supplements = [buildZinc('15', { name: 'Multi' }), buildZinc('30')];

    expect(listTestFindings(supplements)).toMatchObject([
      {
        kind: 'excess',
        excess: { intakeTowardUpperLimit: '45' },
        date: null,
        lastDate: null,
        portions: [
          { supplement: { name: 'zinc' } },
          { supplement: { name: 'Multi' } },
        ],
      },
    ]);
  });

  it('does not add up products on alternate days', () => {
    const schedule = { type: 'interval', intervalDays: 2 };

    expect(
      listTestFindings([
        buildZinc('30', { schedule }),
        buildZinc('30', { schedule, startDate: '2027-01-10' }),
      ]),
    ).toEqual([]);
  });

  it('finds a day months ahead on which two intervals coincide', () => {
    const supplements = [
      buildZinc('30', {
        schedule: { type: 'interval', intervalDays: 10 },
        startDate: '2027-01-10',
      }),
      buildZinc('30', {
        schedule: { type: 'interval', intervalDays: 9 },
        startDate: '2027-01-10',
      }),
    ];

    expect(listTestFindings(supplements)).toMatchObject([
      { date: '2027-04-10', todayAmount: '0' },
    ]);
  });

  it('has the last day over the limit of a course', () => {
    const supplement = buildWeeklyVitaminD('50000', {
      schedule: { type: 'weekdays', weekdays: [1], endDate: '2027-03-05' },
    });

    expect(listTestFindings([supplement])).toMatchObject([
      { lastDate: '2027-03-01' },
    ]);
  });

  it('does not name beta-carotene as a cause', () => {
    const carotene = buildSupplement({
      nutrients: [
        buildNutrientAmount('vitamin-a', '7500', 'mcg', {
          betaCarotenePercent: '100',
        }),
      ],
    });
    const retinol = buildSingleNutrientSupplement('vitamin-a', '3.3');

    expect(listTestFindings([carotene, retinol])).toMatchObject([
      { contributorIds: [retinol.id] },
    ]);
  });

  it('is only a note when one as-needed serving would pass the limit', () => {
    expect(
      listTestFindings([buildZinc('30'), buildZinc('13', { schedule: null })]),
    ).toMatchObject([
      {
        cause: 'asNeeded',
        level: 'note',
        excess: { intakeTowardUpperLimit: '43' },
      },
    ]);
  });

  it.each([
    ['paused', { status: 'paused' }],
    ['ended', { startDate: '2027-01-01', schedule: { endDate: '2027-01-10' } }],
  ])('ignores a product that is %s', (_state, options) => {
    expect(listTestFindings([buildZinc('50', options)])).toEqual([]);
  });

  it('reports the day on which a timed pause ends', () => {
    const pauses = [
      {
        startDate: DEFAULT_DATE,
        endDate: '2027-01-24',
        changedOn: DEFAULT_DATE,
      },
    ];

    expect(listTestFindings([buildZinc('50', { pauses })])).toMatchObject([
      { date: '2027-01-25' },
    ]);
  });
});

describe('life stage findings', () => {
  const PREGNANT = { lifeStage: 'pregnant' };

  it.each([
    ['ashwagandha', 'askSoon'],
    ['rhodiola', 'review'],
  ])('rates %s in pregnancy as %s', (catalogId, level) => {
    expect(
      listTestFindings([buildCatalogSupplement(catalogId)], PREGNANT),
    ).toMatchObject([{ kind: 'lifeStage', level }]);
  });

  it('has none outside pregnancy and lactation', () => {
    expect(listTestFindings([buildCatalogSupplement('ashwagandha')])).toEqual(
      [],
    );
  });

  it('ignores the catalogId of a product that was renamed and lost its ingredient', () => {
    expect(
      listTestFindings(
        [buildSupplement({ catalogId: 'ashwagandha', name: 'Evening tea' })],
        PREGNANT,
      ),
    ).toEqual([]);
  });

  it('reports a nutrient that has a limit only for other adults', () => {
    expect(
      listTestFindings([buildCatalogSupplement('vanadium')], PREGNANT),
    ).toMatchObject([
      { kind: 'missingLimit', nutrients: [{ id: 'vanadium' }] },
    ]);
  });
});

describe('lab findings', () => {
  it.each([
    ['0.06', [], []],
    ['1', [], ['note']],
    ['5', [], ['review']],
    ['1', ['levothyroxine'], ['review']],
  ])(
    'rates %s mg of biotin with %j as %j',
    (milligrams, medicineNames, expected) => {
      const medicines = medicineNames.map(name => buildMedicine(name));
      const findings = listTestFindings(
        [buildSingleNutrientSupplement('biotin', milligrams)],
        { medicines },
      );

      expect(findings.map(({ level }) => level)).toEqual(expected);
    },
  );

  it.each([
    ['digoxin', ['lab']],
    ['metformin', []],
  ])('gives eleuthero with %s the kinds %j', (name, expected) => {
    const findings = listTestFindings([buildCatalogSupplement('eleuthero')], {
      medicines: [buildMedicine(name)],
    });

    expect(findings.map(({ kind }) => kind)).toEqual(expected);
  });
});

describe('timing findings', () => {
  it('has one finding for two products that several rules keep apart', () => {
    const supplements = [
      buildCatalogSupplement('multivitamin'),
      buildSingleNutrientSupplement('iron', '25', { times: ['08:30'] }),
    ];

    expect(listTestFindings(supplements)).toMatchObject([
      {
        kind: 'timing',
        distanceMinutes: 30,
        rules: [{ id: 'calcium-iron' }, { id: 'iron-zinc' }],
      },
    ]);
  });
});

describe('listAddedFindings', () => {
  it('includes an excess that becomes more frequent', () => {
    const daily = buildWeeklyVitaminD('50000', { schedule: { type: 'daily' } });

    expect(
      listAddedFindings(
        listTestFindings([buildWeeklyVitaminD()]),
        listTestFindings([daily]),
      ),
    ).toMatchObject([{ kind: 'excess' }]);
  });

  it.each([
    ['60', 1],
    ['50', 0],
    ['45', 0],
  ])(
    'after a change from 50 to %s mg of zinc has length %i',
    (milligrams, expected) => {
      expect(
        listAddedFindings(
          listTestFindings([buildZinc('50')]),
          listTestFindings([buildZinc(milligrams)]),
        ),
      ).toHaveLength(expected);
    },
  );
});
