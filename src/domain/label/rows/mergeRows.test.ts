import { parseLabelText } from '../labelParser';

describe('several rows of one nutrient', () => {
  it.each([
    ['an indented sub-row', 'Vitamin K 120 mcg\n  Vitamin K2 (as MK-7) 40 mcg'],
    [
      'sub-rows without indentation',
      'Vitamin K 120 mcg\nVitamin K1 80 mcg\nVitamin K2 40 mcg',
    ],
    ['a bracketed amount', 'Iron (from 600 mg ferrous sulfate) 120 mg'],
    [
      'a source on the next line',
      'Magnesium 120 mg\nfrom 900 mg magnesium glycinate',
    ],
    [
      'a note that restates a row',
      'Fish oil (120 mg EPA) 1 g\nEPA (from fish oil) 120 mg',
    ],
    [
      'a description that restates a row',
      'Thiamin (as HCl) 120 mg\nHops 5 mg\nVitamin B1 (as thiamin) 120 mg',
    ],
    ['a second unit', 'Vitamin D 120 mcg 4,800 IU'],
    ['a repeated row', 'Vitamin C 120 mg\nVitamin C 120 mg'],
    [
      'an ingredient that provides it',
      'Vitamin C 120 mg\nAcerola (20 mg vitamin C) 80 mg',
    ],
    [
      'the parts of a total',
      'Caffeine 120 mg\nCaffeine anhydrous 100 mg\nCaffeine (from tea) 20 mg',
    ],
  ])('does not add %s', (_description, text) => {
    expect(parseLabelText(text)).toMatchObject({
      nutrients: [{ amount: '120' }],
      unparsedLines: [],
    });
  });

  it.each([
    'Vitamin K1 100 mcg\nVitamin K2 0.05 mg',
    'Calcium (as citrate) 100 mg\nCalcium (as carbonate) 50 mg',
    'Caffeine anhydrous 100 mg\nNatural caffeine 50 mg',
    'Caffeine anhydrous 100 mg\nGreen tea (providing 50 mg caffeine) 300 mg',
  ])('sums the separate sources in "%s"', text => {
    expect(parseLabelText(text).nutrients).toMatchObject([{ amount: '150' }]);
  });

  it('weights the beta-carotene share of a sum', () => {
    const { nutrients } = parseLabelText(
      'Vitamin A (as beta-carotene) 3000 IU\nVitamin A (as palmitate) 1000 IU',
    );

    expect(nutrients).toMatchObject([
      { amount: '4000', betaCarotenePercent: '75' },
    ]);
  });

  it.each([
    [
      'a part and an unreadable total',
      ['Niacinamide 30 mg', 'Niacin 10 mg 40 mg 250%'],
    ],
    ['rows that disagree', ['Zinc 5 mg', 'Zinc 10 mg']],
    [
      'two forms of vitamin E',
      ['Vitamin E (d-alpha) 10 IU', 'Vitamin E (dl-alpha) 20 IU'],
    ],
    [
      'two forms of vitamin E in equal amounts',
      ['Vitamin E (d-alpha) 10 IU', 'Vitamin E (dl-alpha) 10 IU'],
    ],
    [
      'an unreadable row and its sub-row',
      ['Folate 1.360 mcg DFE', 'Folic acid 200 mcg'],
    ],
  ])('asks about %s', (_description, lines) => {
    expect(parseLabelText(lines.join('\n'))).toMatchObject({
      nutrients: [],
      questions: [{ lineText: lines.join('; ') }],
    });
  });

  it.each([
    [
      'a form that the total may not include',
      'Vitamin K (as K1) 90 mcg 75%\nVitamin K2 45 mcg',
      ['90', '135', '45'],
    ],
    [
      'a source that equals the sum of the others',
      'Magnesium (as oxide) 200 mg\nMagnesium (as citrate) 100 mg\nMagnesium (as glycinate) 100 mg',
      ['400', '200'],
    ],
    [
      'forms that are named only in notes',
      'Vitamin K (phylloquinone) 6.98 µg\nVitamin K (dihydrophylloquinone) 0.254 µg',
      ['7.234', '6.98', '0.254'],
    ],
    [
      'equal amounts of two forms',
      'B6 (pyridoxine) 10 mg\nB6 (P-5-P) 10 mg',
      ['20', '10'],
    ],
  ])('offers each total for %s', (_description, text, amounts) => {
    expect(parseLabelText(text)).toMatchObject({
      nutrients: [],
      questions: [
        {
          reason: 'conflictingRows',
          answers: [
            ...amounts.map(amount => ({ nutrient: { amount } })),
            { kind: 'omit' },
          ],
        },
      ],
    });
  });

  it('counts a panel that is pasted twice once', () => {
    const panel =
      'Supplement Facts\nVitamin K1 100 mcg\nVitamin K2 45 mcg\nAlfalfa 20 mg\n';

    expect(parseLabelText(panel + panel)).toMatchObject({
      nutrients: [{ amount: '145' }],
      otherIngredients: [{ amount: '20' }],
    });
  });
});
