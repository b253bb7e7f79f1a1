import {
  formatNutrients,
  parseRows,
} from '../../../../test/labelPhotoBuilders';

describe('a panel printed as a paragraph', () => {
  it('keeps the rows that break across lines', () => {
    const label = parseRows(
      'Amount Per Serving: Vitamin C 45 mg (50% DV), Vitamin',
      'D 10 mcg (50% DV), Niacin 4 mg (25% DV), Magnesium 42',
      'mg (10% DV), Zinc (as zinc oxide) 11 mg (100% DV), Boron',
      '3 mg',
    );

    expect(formatNutrients(label)).toEqual([
      'vitamin-c 45 mg',
      'vitamin-d 10 mcg',
      'niacin 4 mg',
      'magnesium 42 mg',
      'zinc 11 mg',
      'boron 3 mg',
    ]);
  });

  it('does not continue a line whose end was not recognized', () => {
    const label = parseRows(
      'Amount Per Serving: Calories 5, Vitamin C 45 mg (50% DV),',
      'Boron',
      '5 mg, Inositol 20 mg.',
    );

    expect(formatNutrients(label)).toEqual(['vitamin-c 45 mg']);
  });
});
