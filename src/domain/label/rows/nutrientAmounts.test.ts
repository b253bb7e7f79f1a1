import { parseLabelText } from '../labelParser';

describe('folate', () => {
  it.each([
    ['Folate 680 mcg DFE (400 mcg folic acid) 170%', '680', 'mcgDFE'],
    ['Folate 680 mcg DFE 170%\n(400 mcg folic acid)', '680', 'mcgDFE'],
    ['Folic acid 400 mcg (680 mcg DFE)', '680', 'mcgDFE'],
    ['Folate 665 mcg (400 mcg folic acid)', '665', 'mcgDFE'],
    ['Folate (DFE) 400 mcg', '400', 'mcgDFE'],
    ['Folate 1.36 mg DFE', '1360', 'mcgDFE'],
    ['Folate (200 mcg DFE from broccoli) 600 mcg DFE', '600', 'mcgDFE'],
    ['Folic Acid 800 mcg', '800', 'mcg'],
  ])('reads "%s"', (text, amount, unit) => {
    expect(parseLabelText(text).nutrients).toMatchObject([
      { nutrientId: 'folate', amount, unit },
    ]);
  });
});

describe('the form of vitamin E', () => {
  it.each([
    ['(as d-alpha tocopheryl succinate)', 'natural'],
    ['(RRR-alpha-tocopherol)', 'natural'],
    ['(as DL-Alpha Tocopheryl Acetate)', 'synthetic'],
    ['(as dI-alpha tocopherol)', 'synthetic'],
    ['(as dl-alpha tocopherol and natural mixed tocopherols)', 'synthetic'],
    ['(as d-alpha and dl-alpha tocopherol)', null],
    ['(as tocopheryl acetate)', null],
    ['', null],
  ])('for "%s" is %s', (note, eForm) => {
    expect(parseLabelText(`Vitamin E ${note} 30 IU`).nutrients).toMatchObject([
      { amount: '30', eForm },
    ]);
  });
});

describe('the beta-carotene share of vitamin A', () => {
  it.each([
    ['(as beta-carotene) 1000 mcg 111%', '100'],
    ['(as acetate and 40% as beta-carotene) 1000 mcg', '40'],
    ['(as beta-carotene and 30% as palmitate) 1000 mcg', '70'],
    ['(250 IU as palmitate, 750 IU as beta carotene) 1000 IU', '75'],
    ['60% as beta carotene 1000 IU 20%', '60'],
    ['1000 mcg 25% as beta-carotene', '25'],
    ['1000 mcg 111%\n(25% as beta-carotene)', '25'],
    ['1000 mcg 111%\n  Beta-carotene 0.2 mg 22%', '20'],
    ['1000 mcg\n(as beta-carotene) 200 mcg', '20'],
    ['1000 mcg\nBeta-carotene 400 mcg\nRetinyl palmitate 600 mcg', '40'],
    ['(as beta-carotene and retinyl acetate) 1000 mcg', undefined],
    ['(includes beta-carotene) 1000 mcg', undefined],
    ['(as beta-carotene 1000 mcg 111%', undefined],
    ['1000 IU\n  Beta-carotene 0.3 mg', undefined],
    ['1000 mcg', undefined],
  ])('for "%s" is %s', (text, expectedPercent) => {
    const [nutrient] = parseLabelText(`Vitamin A ${text}`).nutrients;

    expect([nutrient.amount, nutrient.betaCarotenePercent]).toEqual([
      '1000',
      expectedPercent,
    ]);
  });
});

describe('an amount that is not certain', () => {
  it.each([
    'Vitamin D 1.000 IU',
    'Vitamin C 500 IU',
    'Vitamin C 100%',
    'Vitamin C 2,000,000 mg',
    'Beta-carotene 15 mg',
    'Magnesium (as glycinate) 1,000 mg (providing 140 mg elemental magnesium)',
    'Manganase 2 mg 87%',
    'Vitamin 812 6 mcg',
  ])('asks about "%s"', text => {
    expect(parseLabelText(text)).toMatchObject({
      nutrients: [],
      otherIngredients: [],
      questions: [{ lineText: text }],
    });
  });
});
