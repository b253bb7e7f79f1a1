import { formatNutrients } from '../../../test/labelPhotoBuilders';
import { parseLabelText } from './labelParser';

it.each([
  ['Magnesium 200 mg (100 mg per capsule)', 'magnesium 200 mg'],
  ['Magnesium 100 mg (per capsule)', 'magnesium 200 mg'],
  ['Zinc 15 mg/capsule', 'zinc 30 mg'],
])('reads "%s" for a serving of 2 capsules as %s', (row, expected) => {
  expect(
    formatNutrients(parseLabelText(`Serving size 2 capsules\n${row}`)),
  ).toEqual([expected]);
});

it.each([
  ["Vitamin D3 2'500 IE", 'vitamin-d 2500 IU'],
  ['Vitamin D3-1000 IU', 'vitamin-d 1000 IU'],
  ['Vitamin B12-500 mcg', 'vitamin-b12 500 mcg'],
  ['Vitamin D 3 125 mcg', 'vitamin-d 125 mcg'],
  ['Vitamin K 2 100 mcg', 'vitamin-k 100 mcg'],
])('reads "%s" as %s', (row, expected) => {
  expect(formatNutrients(parseLabelText(row))).toEqual([expected]);
});

it.each(['1-1/2', '1 and 1/2'])(
  'reads a serving of %s scoops as 1.5',
  count => {
    expect(parseLabelText(`Serving size ${count} scoops`).servingSize).toBe(
      '1.5',
    );
  },
);

it('separates the ratio of an extract from its amount', () => {
  expect(parseLabelText('Ginkgo extract 50:1 120 mg').otherIngredients).toEqual(
    [{ name: 'Ginkgo extract 50:1', amount: '120', unit: 'mg' }],
  );
});
