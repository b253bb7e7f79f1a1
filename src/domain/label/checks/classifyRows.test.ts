import { parseLabelText } from '../labelParser';

describe('substances inside another ingredient', () => {
  it.each([
    'Fish oil 1 g\n  EPA 180 mg\n  DHA 120 mg',
    'Fish oil 1 g\n180 mg EPA\n120 mg DHA',
    'Fish oil 1 g (EPA 180 mg, DHA 120 mg)',
    'Fish oil [180 mg EPA / 120 mg DHA] 1 g',
    'Fish oil 1 g providing 180 mg EPA and 120 mg DHA',
  ])('reads "%s"', text => {
    expect(parseLabelText(text)).toMatchObject({
      nutrients: [
        { nutrientId: 'epa', amount: '180' },
        { nutrientId: 'dha', amount: '120' },
      ],
      otherIngredients: [{ amount: '1', unit: 'g' }],
      unparsedLines: [],
    });
  });

  it('takes the elemental amount that a compound states', () => {
    const { nutrients } = parseLabelText(
      'Ferrous sulfate 325 mg (65 mg elemental iron)',
    );

    expect(nutrients).toMatchObject([{ nutrientId: 'iron', amount: '65' }]);
  });

  it.each([
    'Guarana (22% caffeine) 200 mg',
    'Krill oil (50 mg EPA and DHA) 200 mg',
  ])(
    'keeps "%s" as an ingredient and reports its missing nutrient amount',
    text => {
      expect(parseLabelText(text)).toMatchObject({
        nutrients: [],
        otherIngredients: [{ amount: '200' }],
        unparsedLines: [text],
      });
    },
  );

  it('does not report a compound whose element has a row', () => {
    expect(
      parseLabelText('Magnesium 144 mg 34%\nMagnesium L-threonate 2,000 mg †'),
    ).toMatchObject({
      nutrients: [{ amount: '144' }],
      otherIngredients: [{ name: 'Magnesium L-threonate', amount: '2000' }],
      unparsedLines: [],
    });
  });

  it('reports a source of caffeine that follows the caffeine row', () => {
    const { unparsedLines } = parseLabelText(
      'Caffeine 100 mg\nDi-caffeine malate 50 mg',
    );

    expect(unparsedLines).toEqual(['Di-caffeine malate 50 mg']);
  });
});

describe('other ingredients', () => {
  it.each([
    ['Ginger (root)† 250 mg **', 'Ginger (root)', '250', 'mg'],
    ['L. reuteri 5 Billion CFU', 'L. reuteri', '5', 'billion CFU'],
    ['L. reuteri 200,000,000 CFU', 'L. reuteri', '200', 'million CFU'],
    [
      'Probiotics 40 mg (2 billion CFU)',
      'Probiotics (2 billion CFU)',
      '40',
      'mg',
    ],
  ])('reads "%s"', (text, name, amount, unit) => {
    expect(parseLabelText(text).otherIngredients).toEqual([
      { name, amount, unit },
    ]);
  });

  it('lists the members of a blend without amounts', () => {
    expect(
      parseLabelText('Calm blend 300 mg\nHops\nLemon balm').otherIngredients,
    ).toEqual([
      { name: 'Calm blend', amount: '300', unit: 'mg' },
      { name: 'Hops', amount: null, unit: '' },
      { name: 'Lemon balm', amount: null, unit: '' },
    ]);
  });

  it.each([
    'Calories 15',
    'Total Fat 1 g 1%',
    'Includes 3 g Added Sugars 6%',
    'Cholesterol 5 mg 2%',
    'Energy 42 kJ / 10 kcal',
    'davon Zucker 2,1 g',
  ])('omits "%s"', text => {
    expect(parseLabelText(text)).toEqual(parseLabelText(''));
  });

  it('omits a nutrient whose amount is 0', () => {
    expect(parseLabelText('Sodium 0 mg 0%')).toEqual(parseLabelText(''));
  });
});
