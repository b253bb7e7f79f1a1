import { listQuantities } from './quantities';

describe('listQuantities', () => {
  it.each([
    ['1,000 IU', '1000', 'IU'],
    ['5 000 iu', '5000', 'IU'],
    ['400 I.U.', '400', 'IU'],
    ['400 lU', '400', 'IU'],
    ['400 1.U.', '400', 'IU'],
    ['25 \u00b5g', '25', 'mcg'],
    ['25 \u03bcg', '25', 'mcg'],
    ['25ug', '25', 'mcg'],
    ['25 meg', '25', 'mcg'],
    ['.90 MG', '0.9', 'mg'],
    ['2,5 mg', '2.5', 'mg'],
    ['0.125 mg', '0.125', 'mg'],
    ['1.125 grams', '1.125', 'g'],
    ['10 Billion CFUs', '10', 'billion CFU'],
    ['3,000 HUT', '3000', 'HUT'],
  ])('reads "%s"', (text, amount, unit) => {
    expect(listQuantities(text)).toEqual([
      { amount, unit, equivalent: '', numberText: expect.any(String) },
    ]);
  });

  it.each([
    ['900 mcg rae', 'RAE'],
    ['16 mg NE', 'NE'],
    ['400mcgDFE', 'DFE'],
    ['50 mg Nettle', ''],
  ])('reads the equivalent of "%s"', (text, equivalent) => {
    expect(listQuantities(text)).toMatchObject([{ equivalent }]);
  });

  it.each([
    '1.000 IU',
    '1.667 mcg',
    '<1 mg',
    'less than 1 g',
    '10-20 mg',
    '10 to 20 mg',
    '1, 200 mg',
    '1 200 mg',
    '1,00 mg',
    '050 mg',
    'B121000 mcg',
  ])('gives no amount for "%s"', text => {
    expect(listQuantities(text)).toMatchObject([{ amount: null }]);
  });

  it.each(['100%', '2 gummies'])('finds no quantity in "%s"', text => {
    expect(listQuantities(text)).toEqual([]);
  });
});
