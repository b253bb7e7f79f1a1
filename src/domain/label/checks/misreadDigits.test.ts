import {
  formatFirstAnswers,
  formatNutrients,
  parseRows,
} from '../../../../test/labelPhotoBuilders';
import { parseLabelText } from '../labelParser';

describe('a lost decimal point', () => {
  it('is restored when the percentage gives the same digits', () => {
    expect(formatNutrients(parseRows('Manganese    23 mg    100%'))).toEqual([
      'manganese 2.3 mg',
    ]);
  });

  it('is not restored in pasted text', () => {
    expect(parseLabelText('Manganese 23 mg 100%').nutrients).toEqual([]);
  });

  it('is not restored far above the daily value', () => {
    expect(parseRows('Riboflavin    65 mg    500%').nutrients).toEqual([]);
  });

  it('is offered for a high amount without a percentage', () => {
    expect(formatFirstAnswers(parseRows('Riboflavin    26 mg'))).toEqual([
      'riboflavin 26 mg',
      'riboflavin 2.6 mg',
    ]);
  });

  it.each([
    ['Riboflavin    50 mg', 'riboflavin 50 mg'],
    ['Niacin    14 mg', 'niacin 14 mg'],
  ])('is not suspected in "%s"', (row, expected) => {
    expect(formatNutrients(parseRows(row))).toEqual([expected]);
  });
});

describe.each([
  ['a 5 that was also read as S', 'Zinc    5S mg', '45%', 'zinc 5 mg'],
  [
    'a decimal point that was read as a hyphen',
    'Zinc    2-2 mg',
    '20%',
    'zinc 2.2 mg',
  ],
])('%s', (_description, row, percent, expected) => {
  it('is corrected when the percentage confirms the amount', () => {
    expect(formatNutrients(parseRows(`${row}    ${percent}`))).toEqual([
      expected,
    ]);
  });

  it('is a question without a percentage', () => {
    expect(formatFirstAnswers(parseRows(row))).toEqual([expected]);
  });
});

describe('a dagger that was read as 1', () => {
  it('does not contradict the confirmed total above its row', () => {
    const label = parseRows(
      'Folate          200 mcg DFE    50%',
      '  Folic Acid        120 mcg      1',
    );

    expect(formatNutrients(label)).toEqual(['folate 200 mcgDFE']);
  });
});

describe('a unit that was read as digits', () => {
  it.each([
    ['Vitamin D    80010    200%', 'vitamin-d 800 IU'],
    ['Niacin    81mg    50%', 'niacin 8 mg'],
    ['Vitamin C    1.89    2,000%', 'vitamin-c 1.8 g'],
  ])('is restored by the percentage in "%s"', (row, expected) => {
    expect(formatNutrients(parseRows(row))).toEqual([expected]);
  });

  it('is not suspected when a space separates the unit', () => {
    expect(parseRows('Niacin    81 mg    50%').nutrients).toEqual([]);
  });

  it.each(['Magnesium    301mg', 'Magnesium    1g'])(
    'makes "%s" a question without a percentage',
    row => {
      expect(parseRows(row).questions).toMatchObject([
        { nutrientId: 'magnesium' },
      ]);
    },
  );
});

describe('a damaged percentage', () => {
  it('neither confirms nor contradicts an amount when its first digit is lost', () => {
    expect(parseRows('Zinc    7 mg    4%')).toMatchObject({
      nutrients: [{ nutrientId: 'zinc', amount: '7' }],
      confirmedNutrientIds: [],
    });
  });

  it.each(['64', '649', '6496'])(
    'confirms an amount when 64%% is read as %s',
    cell => {
      expect(parseRows(`Zinc    7 mg    ${cell}`).confirmedNutrientIds).toEqual(
        ['zinc'],
      );
    },
  );

  it('does not confirm a tenfold amount when its sign is read as 96', () => {
    expect(parseRows('Zinc    55 mg    5096').nutrients).toEqual([]);
  });

  it('contradicts an amount without its sign', () => {
    expect(parseRows('Zinc    2 mg    64').questions).toMatchObject([
      { reason: 'percentMismatch' },
    ]);
  });

  it('leaves the printed amount as the first answer when no misread digit explains it', () => {
    expect(formatFirstAnswers(parseRows('Magnesium    300 mg    11%'))[0]).toBe(
      'magnesium 300 mg',
    );
  });

  it('gives the first answer when one misread digit explains it', () => {
    expect(formatFirstAnswers(parseRows('Iron    13 mg    100%'))[0]).toBe(
      'iron 18 mg',
    );
  });

  it('does not confirm corrected digits when it is below 3%', () => {
    expect(parseRows('Potassium    S0 mg    1%').nutrients).toEqual([]);
  });
});
