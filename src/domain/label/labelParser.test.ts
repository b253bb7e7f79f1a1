import { MAX_LABEL_TEXT_LENGTH, parseLabelText } from './labelParser';

describe('parseLabelText', () => {
  it('reads a panel and omits its headings and footnotes', () => {
    const text = [
      '**Supplement Facts**',
      'Serving Size: 2 Capsules',
      'Servings Per Container: 45',
      '\tAmount Per Serving\t% Daily Value for Adults and Children 4 or More Years of Age',
      'Vitamin D3 (as cholecalciferol)\t20 mcg (800 IU)\t100%',
      'Nettle leaf\t75 mg\t†',
      '*Percent Daily Values are based on a 2,000 calorie diet. †Daily Value not established.',
    ].join('\n');

    expect(parseLabelText(text)).toStrictEqual({
      servingSize: '2',
      servingUnitLabel: 'capsule',
      servingsPerContainer: '45',
      nutrients: [
        { nutrientId: 'vitamin-d', amount: '20', unit: 'mcg', eForm: null },
      ],
      confirmedNutrientIds: ['vitamin-d'],
      questions: [],
      otherIngredients: [{ name: 'Nettle leaf', amount: '75', unit: 'mg' }],
      unparsedLines: [],
    });
  });

  it.each([
    [
      'columns copied as blocks',
      'Vitamin B6\nZinc\nAmount per serving\n2 mg\n11 mg\n%DV\n118%\n100%',
    ],
    [
      'cells beside the first line of a wrapped name',
      'Vitamin B6 (as 2 mg 118%\npyridoxine)\nZinc 11 mg',
    ],
    [
      'a bracket that is never closed',
      'Vitamin B6 (as pyridoxine\t2 mg\nZinc as oxide)\t11 mg',
    ],
    ['cells without separators', 'Vitamin B6 (as P-5-P)2 mg118%Zinc11 mg100%'],
    ['a %DV without its sign', 'Vitamin B6\t2 mg\t118\nZinc\t11 mg\t100'],
    ['amounts before names', '2 mg Vitamin B6\n11 mg Zinc'],
    ['amounts in brackets', 'Vitamin B6 (2 mg)\nZinc (11 mg)'],
    ['comma-separated cells', 'Vitamin B6,2 mg,118%\nZinc,11 mg,100%'],
    ['spaced dot leaders', 'Vitamin B6 . . . . . .2 mg\nZinc . . . . 11 mg'],
    ['a list', 'Vitamin B 6 2 mg, Zinc: 11 mg.'],
    [
      'borders and dot leaders',
      '| Vitamin B6 | 2 mg |\n|---|---|\n• Zinc......11 mg',
    ],
    [
      'typographic characters',
      '\ufeffVitamin B\u2011\u2086\u00a02\u202fmg\r\nZi\u00adnc¹ １１ mg\r\n',
    ],
  ])('reads %s', (_description, text) => {
    expect(parseLabelText(text)).toMatchObject({
      nutrients: [
        { nutrientId: 'vitamin-b6', amount: '2' },
        { nutrientId: 'zinc', amount: '11' },
      ],
      otherIngredients: [],
      unparsedLines: [],
    });
  });

  it.each([
    [
      'blocks of different lengths',
      ['Iron', 'Zinc', 'Copper', '18 mg', '11 mg'],
    ],
    ['two names before one amount', ['Iron', 'Zinc', '18 mg']],
    ['an amount between two names', ['Inositol', '50 mg Boron']],
    ['a list of bracketed amounts', ['Amylase (900 DU), lipase (50 FIP)']],
    [
      'rows between two unpaired brackets',
      ['Iron (as fumarate 18 mg Zinc 11 mg Boron as citrate) 1 mg'],
    ],
    ['a sentence', ['Stay below 400 mg caffeine, 40 mg zinc']],
    [
      'the list of inactive ingredients',
      ['Other ingredients: rice flour, calcium 5 mg'],
    ],
  ])('reports %s', (_description, lines) => {
    expect(parseLabelText(lines.join('\n'))).toMatchObject({
      unparsedLines: lines,
      nutrients: [],
    });
  });

  it('asks which column applies when the second is on the next line', () => {
    expect(parseLabelText('Zinc 2 mg 67%\n4 mg 36%')).toMatchObject({
      nutrients: [],
      questions: [{ kind: 'column' }],
    });
  });

  it('reads the row after a misread unit on the same line', () => {
    expect(
      parseLabelText('Iron as fumarate 18 rng 100% Zinc 11 mg 100%').nutrients,
    ).toMatchObject([
      { nutrientId: 'iron', amount: '18', unit: 'mg' },
      { nutrientId: 'zinc', amount: '11' },
    ]);
  });

  it('takes no amount from the product name above the panel', () => {
    expect(
      parseLabelText('Magnesium 400 mg\nSupplement Facts\nMagnesium 200 mg'),
    ).toMatchObject({
      nutrients: [{ amount: '200' }],
      unparsedLines: ['Magnesium 400 mg'],
    });
  });

  it('starts a panel without a title at its heading', () => {
    expect(
      parseLabelText(
        'Magnesium 400 mg\nEach tablet contains: Magnesium 200 mg',
      ),
    ).toMatchObject({
      servingUnitLabel: 'tablet',
      nutrients: [{ amount: '200' }],
      unparsedLines: ['Magnesium 400 mg'],
    });
  });

  it('reports the rows beyond the first 250', () => {
    expect(
      parseLabelText('Hops 5 mg\n'.repeat(250) + 'Zinc 5 mg').unparsedLines,
    ).toEqual(['Zinc 5 mg']);
  });

  it('accepts text of the maximum length', () => {
    const { nutrients } = parseLabelText(
      'Zinc 5 mg'.padStart(MAX_LABEL_TEXT_LENGTH, '\n'),
    );

    expect(nutrients).toHaveLength(1);
  });

  it('throws a RangeError for longer text', () => {
    const parseLongText = () => parseLabelText('a'.repeat(20_001));

    expect(parseLongText).toThrow(RangeError);
    expect(parseLongText).toThrow(
      'Label text length 20001 exceeds the limit of 20000 characters',
    );
  });
});
