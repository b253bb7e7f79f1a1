import { parseLabelText } from '../labelParser';

const CURRENT_ROWS = 'Vitamin C 90 mg 100%\nZinc 11 mg 100%\n';
const EARLIER_ROWS = 'Vitamin C 60 mg 100%\nZinc 15 mg 100%\n';

function formatAnswers({ answers }) {
  return answers.map(({ kind, nutrient }) =>
    nutrient ? `${kind} ${nutrient.amount} ${nutrient.unit}` : kind,
  );
}

describe('an amount that the label confirms', () => {
  it.each([
    ['current US values', 'Calcium 650 mg 50%'],
    ['earlier US values', 'Calcium 500 mg 50%'],
    ['EU values', 'Calcium 400 mg 50% NRV'],
    ['values for pregnancy', 'Iron 27 mg 100%'],
    ['values for children', 'Iron 7 mg 100%'],
    ['a percentage without its sign', 'Niacin 20 mg NE 125'],
    ['the rounding of a Nutrition Facts panel', 'Calcium 160 mg 10%'],
    ['a second unit', 'Vitamin D 25 mcg (1,000 IU)'],
    ['the IU of synthetic vitamin E', 'Vitamin E 180 mg (400 IU)'],
  ])('is marked as confirmed by %s', (_description, text) => {
    expect(parseLabelText(text).confirmedNutrientIds).toHaveLength(1);
  });

  it.each(['Zinc 15 mg', 'Potassium 5 mg <1%', 'Vitamin E 15.8 mg'])(
    'accepts "%s" unconfirmed',
    text => {
      expect(parseLabelText(text)).toMatchObject({
        nutrients: [{ eForm: null }],
        confirmedNutrientIds: [],
      });
    },
  );

  it.each([
    ['Riboflavin 1,400 mg 100%', '1.4', 'mg'],
    ['Vitamin D 1.000 IU 125%', '1000', 'IU'],
    ['Vitamin D 1.000 I.E. (25 µg)', '1000', 'IU'],
    ['Selenium 55 100%', '55', 'mcg'],
    ['Magnesium oxide 400 mg 95%', '400', 'mg'],
  ])('settles "%s"', (text, amount, unit) => {
    expect(parseLabelText(text).nutrients).toMatchObject([{ amount, unit }]);
  });
});

describe('folate without DFE in its unit', () => {
  it.each([
    [
      'a footnote',
      'Folate (as methylfolate) 680 mcg° 170%\n° Dietary Folate Equivalents (DFE)',
      '680',
      'mcgDFE',
    ],
    [
      'current daily values',
      `${CURRENT_ROWS}Folate (as folic acid) 1,333 mcg 333%`,
      '1333',
      'mcgDFE',
    ],
    [
      'the percentage of its DFE',
      `${CURRENT_ROWS}Folic acid 400 mcg 170%`,
      '400',
      'mcg',
    ],
    [
      'earlier daily values',
      `${EARLIER_ROWS}Folate (as folic acid) 400 mcg 100%`,
      '400',
      'mcg',
    ],
    [
      'a footnote with an equation',
      'Folate 680 mcg° 170%\n°DFE: 1 mcg DFE = 0.6 mcg folic acid',
      '680',
      'mcgDFE',
    ],
    ['its name', 'Folic acid 400 mcg 100%', '400', 'mcg'],
  ])('is settled by %s', (_description, text, amount, unit) => {
    expect(parseLabelText(text).nutrients.at(-1)).toMatchObject({
      nutrientId: 'folate',
      amount,
      unit,
    });
  });

  it.each([
    ['no other rows', ''],
    ['earlier daily values', EARLIER_ROWS],
  ])('is a question above the limit with %s', (_description, rows) => {
    const [question] = parseLabelText(
      `${rows}Folate (as folic acid) 1,333 mcg 333%`,
    ).questions;

    expect(
      question.answers.flatMap(answer => answer.nutrient?.unit ?? []).sort(),
    ).toEqual(['mcg', 'mcgDFE']);
  });
});

describe('an amount that becomes a question', () => {
  it.each([
    [
      'Vitamin D 25 mg 125%',
      'percentMismatch',
      ['likely 25 mcg', 'printed 25 mg'],
    ],
    [
      'Copper 0.5 mcg 56%',
      'percentMismatch',
      ['likely 0.5 mg', 'printed 0.5 mcg'],
    ],
    [
      'Thiamin 12 mg 100%',
      'percentMismatch',
      ['likely 1.2 mg', 'printed 12 mg'],
    ],
    ['Iron 13 mg 300%', 'percentMismatch', ['likely 54 mg', 'printed 13 mg']],
    [
      'Vitamin D 125 mcg (500 IU)',
      'secondUnitMismatch',
      ['likely 12.5 mcg', 'printed 125 mcg'],
    ],
    [
      'Creatine monohydrate 3,400 g',
      'implausibleAmount',
      ['likely 3.4 g', 'printed 3400 g'],
    ],
    [
      'Selenium 200 mg',
      'implausibleAmount',
      ['likely 200 mcg', 'printed 200 mg'],
    ],
    ['Selenum 55 100%', 'unclearLine', ['likely 55 mcg']],
    ['Iron 10-20 mg', 'unclearLine', ['likely 10 mg', 'alternative 20 mg']],
    [
      'Vitamin C 500 IU',
      'unclearLine',
      ['likely 500 mg', 'alternative 500 mcg'],
    ],
    [
      'Zinc picolinate 200 mg',
      'compoundWeight',
      ['likely 42.2 mg', 'printed 200 mg', 'ingredient'],
    ],
  ])('asks about "%s"', (text, reason, answers) => {
    const { nutrients, questions } = parseLabelText(text);

    expect(nutrients).toEqual([]);
    expect(questions).toMatchObject([{ reason }]);
    expect(formatAnswers(questions[0])).toEqual([...answers, 'omit']);
  });

  it('asks about a row that fits only another standard than the other rows', () => {
    expect(
      parseLabelText(`${CURRENT_ROWS}Biotin 300 mcg 100%`).questions,
    ).toMatchObject([{ nutrientId: 'biotin', percent: '100' }]);
  });

  it('offers the nutrient whose daily value fits an illegible name', () => {
    const [question] = parseLabelText(
      `${CURRENT_ROWS}Mxxdnm 90 mcg 200%`,
    ).questions;

    expect(question.answers[0].nutrient.nutrientId).toBe('molybdenum');
  });

  it('does not offer the mineral of a salt that is taken for its other part', () => {
    expect(parseLabelText('Calcium HMB 1,000 mg')).toMatchObject({
      questions: [],
      otherIngredients: [{ name: 'Calcium HMB' }],
    });
  });
});
