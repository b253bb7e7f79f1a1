import { FakeProductDatabase } from '../../dev/fakes/FakeProductDatabase';
import { createRow } from '../../dev/products/labelBuilders';
import { loadProductLabel } from '../../src/storage/products/productQueries';
import { searchProducts } from '../../src/storage/products/productSearch';

const ZINC = createRow('Zinc', [11, 'mg', 100]);
const TWO_SERVINGS = [
  [1, 'Tablet(s)'],
  [2, 'Tablet(s)'],
];

/** Passes one label through the builder and reads it back as the app does. */
async function buildProduct(options) {
  const database = new FakeProductDatabase([
    {
      brand: 'Brand',
      name: 'Name',
      servings: [[1, 'Tablet(s)']],
      rows: [ZINC],
      ...options,
    },
  ]);
  const { products } = await searchProducts(database, 'brand');
  return {
    ...products[0],
    ...(await loadProductLabel(database, products[0].id)),
  };
}

describe('rows', () => {
  const folicAcid = createRow('Folic Acid', [400, 'mcg']);
  const folate = createRow('Folate', [680, 'mcg DFE', 170]);

  it.each([
    ['nested', [{ ...folate, nestedRows: [folicAcid] }]],
    ['sibling', [folate, folicAcid]],
  ])('does not add %s folic acid to folate', async (_name, rows) => {
    expect(await buildProduct({ rows })).toMatchObject({
      nutrients: [{ nutrientId: 'folate', amount: '680', unit: 'mcgDFE' }],
      questions: [],
    });
  });

  it.each([
    ['Vitamin A (Form: as Acetate, and as 40% Beta-Carotene)', '40'],
    ['Vitamin A (Form: as Beta-Carotene, and Acetate)', undefined],
    ['Vitamin A (Form: as Beta-Carotene)', '100'],
    ['Vitamin A (Form: as Beta-Carotene Note: 40%)', undefined],
  ])('reads the beta-carotene share of "%s" as %s', async (notes, expected) => {
    const { nutrients } = await buildProduct({
      rows: [
        createRow('Vitamin A', [900, 'mcg RAE', 100], {
          notes,
          forms: ['Beta-Carotene'],
        }),
      ],
    });

    expect(nutrients[0].betaCarotenePercent).toBe(expected);
  });

  it('reads the form of vitamin E', async () => {
    const rows = [
      createRow('Vitamin E', [30, 'IU', 100], {
        forms: ['DL-Alpha-Tocopheryl Acetate'],
      }),
    ];

    expect((await buildProduct({ rows })).nutrients).toMatchObject([
      { eForm: 'synthetic' },
    ]);
  });

  it.each([
    ['contradicts its percentage', [150, 'mg', 100], 'percentMismatch'],
    ['is only a percentage', [0, 'NP', 100], 'unclearLine'],
    ['has the unit %', [100, '%'], 'unclearLine'],
  ])('asks about an amount that %s', async (_name, amount, reason) => {
    expect(
      await buildProduct({ rows: [createRow('Iodine', amount)] }),
    ).toMatchObject({
      nutrients: [],
      strength: null,
      questions: [{ nutrientId: 'iodine', reason }],
    });
  });

  it('omits calories, zeros and traces', async () => {
    const rows = [
      createRow('Calories', [10, 'Calorie(s)']),
      createRow('Iron', [0, 'mg']),
      createRow('Sodium', [5, 'mg', 1], { operator: '<' }),
      ZINC,
    ];

    expect(await buildProduct({ rows })).toMatchObject({
      nutrients: [{ nutrientId: 'zinc' }],
      otherIngredients: [],
      questions: [],
    });
  });

  it('lists the members of a blend without amounts', async () => {
    const rows = [
      createRow('Nightcap', [300, 'mg'], {
        category: 'blend',
        forms: ['Hops'],
        nestedRows: [createRow('Valerian')],
      }),
    ];

    expect((await buildProduct({ rows })).otherIngredients).toEqual([
      { name: 'Nightcap', amount: '300', unit: 'mg' },
      { name: 'Hops', amount: null, unit: '' },
      { name: 'Valerian', amount: null, unit: '' },
    ]);
  });

  it('counts organisms in millions', async () => {
    const rows = [createRow('Lactobacillus casei', [2e9, '{Organisms}'])];

    expect((await buildProduct({ rows })).otherIngredients).toMatchObject([
      { amount: '2000', unit: 'million cells' },
    ]);
  });
});

describe('columns', () => {
  const zincColumns = {
    name: 'Zinc',
    amounts: [
      [5, 'mg'],
      [10, 'mg'],
    ],
  };

  it.each([
    ['two quantities of a row', [zincColumns]],
    [
      'a repeated row',
      [
        createRow('Zinc', [5, 'mg']),
        createRow('Zinc', [10, 'mg'], { servingQuantities: [2] }),
      ],
    ],
  ])('offers %s as two columns', async (_name, rows) => {
    const { questions } = await buildProduct({ servings: TWO_SERVINGS, rows });

    expect(questions[0].answers).toMatchObject([
      { label: { servingSize: '1', nutrients: [{ amount: '5' }] } },
      { label: { servingSize: '2', nutrients: [{ amount: '10' }] } },
    ]);
  });

  it('asks for the serving of a column that records none', async () => {
    const rows = [{ ...zincColumns, servingQuantities: [null, null] }];

    const { questions } = await buildProduct({ servings: TWO_SERVINGS, rows });

    expect(questions[0].answers[0].label).toMatchObject({
      servingSize: null,
      questions: [{ kind: 'servingBasis' }],
    });
  });

  it('asks for a nutrient that only another column states', async () => {
    const rows = [zincColumns, createRow('Iron', [9, 'mg'])];

    const { questions } = await buildProduct({ servings: TWO_SERVINGS, rows });

    expect(questions[0].answers[1].label).toMatchObject({
      questions: [{ nutrientId: 'iron' }],
      otherIngredients: [],
    });
  });

  it('merges columns with equal servings and amounts', async () => {
    const rows = [
      {
        name: 'Zinc',
        amounts: [
          [11, 'mg', 100],
          [11, 'mg', 85],
        ],
      },
    ];

    expect(await buildProduct({ rows })).toMatchObject({
      nutrients: [{ amount: '11' }],
      questions: [],
    });
  });
});

describe('servings', () => {
  it.each([
    ['a range', [1, 'Tablet(s)', { maxQuantity: 4 }], 4, ['4', '1']],
    [
      'a serving that differs from that of the amounts',
      [2, 'Tablet(s)'],
      4,
      ['4', '2'],
    ],
  ])(
    'asks about %s',
    async (_name, serving, servingQuantity, expectedSizes) => {
      const { servingSize, questions } = await buildProduct({
        servings: [serving],
        rows: [{ ...ZINC, servingQuantities: [servingQuantity] }],
      });

      expect(servingSize).toBeNull();
      expect(questions[0].answers.map(answer => answer.servingSize)).toEqual(
        expectedSizes,
      );
    },
  );

  it('keeps grams that are recorded with two numbers of scoops', async () => {
    const servings = [
      [2, 'Gram(s)', { notes: '1/2 scoop' }],
      [2, 'Gram(s)', { notes: '1 scoop' }],
    ];

    expect(await buildProduct({ servings })).toMatchObject({
      servingSize: '2',
      servingUnitLabel: 'g',
    });
  });

  it('uses the only stated serving for amounts that record none', async () => {
    const product = await buildProduct({
      servings: [[3, 'Capsule(s)']],
      rows: [{ ...ZINC, servingQuantities: [null] }],
    });

    expect(product).toMatchObject({ servingSize: '3', questions: [] });
  });

  it.each([
    [
      [2, 'Caplet(s)'],
      'Other (e.g. tea bag)',
      [60, 'Coated Tablet(s)'],
      'tablet: 2 tablet of 60',
    ],
    [[1, 'Capsule(s)'], 'Softgel Capsule', [30], 'softgel: 1 softgel of 30'],
    [[2, 'Bear(s)'], 'Gummy or Jelly', [70], 'gummy: 2 gummy of 70'],
    [
      [1, 'Gram(s)', { notes: 'about 1/3 tsp' }],
      'Powder',
      [250],
      'powder: 1 g of 250',
    ],
    [[500, 'mg'], 'Powder', [1, 'Kilogram(s)'], 'powder: 0.5 g of 1000'],
    [
      [60, 'Gram(s)', { notes: '2 scoops' }],
      'Powder',
      [2, 'lbs'],
      'powder: 2 scoop of 30',
    ],
    [
      [9, 'Gram(s)', { notes: '1 packet' }],
      'Powder',
      [30, 'Packet(s)'],
      'powder: 1 packet of 30',
    ],
    [[1, 'Teaspoon(s)'], 'Liquid', [8, 'fl. Oz.'], 'liquid: 1 teaspoon of 48'],
    [
      [5, 'Drop(s)'],
      'Liquid',
      [1, 'Fluid Ounce(s)'],
      'liquid: 5 drop of unknown',
    ],
  ])(
    'maps the serving %j of a %s in a pack of %j',
    async (serving, physicalState, netContents, expected) => {
      const { form, servingSize, servingUnitLabel, packSizes } =
        await buildProduct({
          servings: [serving],
          physicalState,
          netContents,
        });

      expect(
        `${form}: ${servingSize} ${servingUnitLabel} of ${packSizes[0] ?? 'unknown'}`,
      ).toBe(expected);
    },
  );
});
