import {
  formatFirstAnswers,
  formatNutrients,
  parseRows,
} from '../../../../test/labelPhotoBuilders';

describe('the daily values of a photographed panel', () => {
  it.each([
    ['children', 'Iron    7 mg    100%'],
    ['the EU', 'Iron   14 mg    100%'],
  ])(
    'are not those of %s because of one row on a US panel',
    (_description, row) => {
      expect(parseRows('Supplement Facts', row).nutrients).toEqual([]);
    },
  );

  it.each([
    ['% DV for Children', 'Iron    7 mg    100%'],
    ['Nutritional Information', 'Iron   14 mg    100%'],
  ])('follow the wording "%s"', (heading, row) => {
    expect(parseRows(heading, row).confirmedNutrientIds).toEqual(['iron']);
  });
});

describe('the basis of a photographed panel', () => {
  it('is a question when the heading and the serving size differ in their count', () => {
    const label = parseRows(
      'Serving Size 7 Tablets',
      'Amount Per Tablet',
      'Zinc    5 mg',
    );

    expect(label).toMatchObject({
      nutrients: [{ amount: '5' }],
      questions: [{ kind: 'servingBasis' }],
    });
  });

  it('is converted from 100 g without a question', () => {
    const label = parseRows(
      'Serving Size 10 g',
      'Amount Per 100 g',
      'Zinc    20 mg',
    );

    expect(label).toMatchObject({
      nutrients: [{ amount: '2' }],
      questions: [],
    });
  });
});

describe('a photo with two titles', () => {
  function parseWithSecondTitle(title) {
    return parseRows(
      'Supplement Facts',
      'Iron     9 mg     50%',
      title,
      'Zinc    11 mg    100%',
    );
  }

  it('asks about each amount of two panels', () => {
    expect(parseWithSecondTitle('Supplement Facts')).toMatchObject({
      nutrients: [],
      questions: [
        { nutrientId: 'iron', reason: 'multiplePanels' },
        { nutrientId: 'zinc', reason: 'multiplePanels' },
      ],
    });
  });

  it.each(['Supplement Facts (continued)', 'Valeur nutritive'])(
    'is one panel when the second is "%s"',
    title => {
      expect(formatNutrients(parseWithSecondTitle(title))).toEqual([
        'iron 9 mg',
        'zinc 11 mg',
      ]);
    },
  );
});

describe('a photo with illegible rows', () => {
  const LEGIBLE_ROWS = ['Zinc       11 mg    100%', 'Copper      2 mg'];

  it('gives an unconfirmed amount beside two questions', () => {
    expect(
      formatNutrients(parseRows('Niacin', 'Biotin', ...LEGIBLE_ROWS)),
    ).toEqual(['zinc 11 mg', 'copper 2 mg']);
  });

  it('gives only confirmed amounts beside three questions', () => {
    expect(
      formatNutrients(parseRows('Niacin', 'Biotin', 'Iron', ...LEGIBLE_ROWS)),
    ).toEqual(['zinc 11 mg']);
  });
});

describe('the rows of a photographed panel', () => {
  it("exclude the footnote's table of daily values", () => {
    const label = parseRows(
      'Sodium          120 mg    5%',
      'depending on your calorie needs:',
      'Sodium        2,400 mg',
    );

    expect(formatNutrients(label)).toEqual(['sodium 120 mg']);
  });

  it('offer the usual unit for a number without one', () => {
    expect(
      formatFirstAnswers(parseRows('Selenium (as selenite)    70')),
    ).toEqual(['selenium 70 mcg']);
  });

  it('offer the vitamin whose name follows two other words', () => {
    expect(
      formatFirstAnswers(
        parseRows('Solara Gold Vitamin D (as cholecalciferol)    20 mcg'),
      ),
    ).toEqual(['vitamin-d 20 mcg']);
  });

  it('do not take an indented form for a total whose name is illegible', () => {
    const label = parseRows(
      'Wxeom            300 mcg',
      '  Vitamin K2     100 mcg',
    );

    expect(label.nutrients).toEqual([]);
  });

  it('are not summed when their sources differ by a misread character', () => {
    const label = parseRows(
      'Zinc (as zinc citrate)    10 mg',
      'Zinc (as zinc cirate)      5 mg',
    );

    expect(label.questions).toMatchObject([{ reason: 'conflictingRows' }]);
  });

  it('give no other nutrient an amount in DFE', () => {
    expect(parseRows('Biotin    400 mcg DFE').nutrients).toEqual([]);
  });

  it('keep a confirmed total whose sub-row is doubtful', () => {
    const label = parseRows(
      'Vitamin K        120 mcg    100%',
      '  Vitamin K2      S0 mcg',
    );

    expect(formatNutrients(label)).toEqual(['vitamin-k 120 mcg']);
  });

  it('do not replace an illegible amount by an indented row of the same name', () => {
    const label = parseRows(
      'Vitamin A                    50%',
      'Vitamin K        120 mcg    100%',
      '  Vitamin a       60 mcg',
    );

    expect(formatNutrients(label)).toEqual(['vitamin-k 120 mcg']);
  });
});
