import { US_LOCALE } from '../../dev/fakes/locales';
import {
  buildNutrientAmount,
  buildSupplement,
} from '../../test/builders/supplementBuilders';
import { describeLabelRows, formatPortion } from './supplement.helper';

function buildLabel(options) {
  return buildSupplement(options).revisions[0];
}

describe('formatPortion', () => {
  const magnesium = buildNutrientAmount('magnesium', '350', 'mg');

  it('scales the only label row to the dose', () => {
    expect(
      formatPortion(
        buildLabel({ nutrients: [magnesium], servingSize: '3' }),
        '2',
        US_LOCALE,
      ),
    ).toBe('2 capsules · 233.33 mg');
  });

  it('gives no strength for a label with several rows', () => {
    const nutrients = [magnesium, buildNutrientAmount('zinc', '15', 'mg')];

    expect(formatPortion(buildLabel({ nutrients }), '1', US_LOCALE)).toBe(
      '1 capsule',
    );
  });
});

describe('describeLabelRows', () => {
  it.each([
    [
      'Vitamin E 30 IU (synthetic)',
      buildNutrientAmount('vitamin-e', '30', 'IU', { eForm: 'synthetic' }),
    ],
    [
      'Vitamin A 900 mcg (40% beta-carotene)',
      buildNutrientAmount('vitamin-a', '900', 'mcg', {
        betaCarotenePercent: '40',
      }),
    ],
    [
      'Folate 400 mcg (folic acid)',
      buildNutrientAmount('folate', '400', 'mcg'),
    ],
    ['Folate 680 mcg DFE', buildNutrientAmount('folate', '680', 'mcgDFE')],
  ])('names the form in "%s"', (expected, row) => {
    expect(
      describeLabelRows(buildLabel({ nutrients: [row] }), US_LOCALE),
    ).toEqual([expected]);
  });

  it('does not round an amount that was copied from the label', () => {
    const label = buildLabel({
      nutrients: [buildNutrientAmount('vitamin-d', '0.025', 'mg')],
      otherIngredients: [{ name: 'Ginger', amount: '1.125', unit: 'g' }],
    });

    expect(describeLabelRows(label, US_LOCALE)).toEqual([
      'Vitamin D 0.025 mg',
      'Ginger 1.125 g',
    ]);
  });
});
