import { getCatalogItem } from './catalog';
import { applyTypedStrength } from './typedStrength';

function listAmounts(item, query) {
  const { nutrients, otherIngredients } = applyTypedStrength(item, query);
  return [...nutrients, ...otherIngredients].map(
    ({ amount, unit }) => `${amount} ${unit}`,
  );
}

describe('applyTypedStrength', () => {
  it.each([
    ['vitamin d3 5000 iu', 'vitamin-d3', '5000 IU'],
    ['Vitamin D3 5,000IU', 'vitamin-d3', '5000 IU'],
    ['d3 125 µg', 'vitamin-d3', '125 mcg'],
    ['d3 125 mcg (5000 IU)', 'vitamin-d3', '125 mcg'],
    ['d3 5000', 'vitamin-d3', '5000 IU'],
    ['b12 500mcg', 'vitamin-b12', '500 mcg'],
    ['b 12 500 mcg', 'vitamin-b12', '500 mcg'],
    ['co q 10 200 mg', 'coenzyme-q10', '200 mg'],
    ['melatonin 0,5 mg', 'melatonin', '0.5 mg'],
    ['folate 680 mcg dfe', 'folic-acid', '680 mcgDFE'],
    ['ashwagandha 1.2 g', 'ashwagandha', '1.2 g'],
    ['probiotic 50 billion', 'probiotic', '50 billion CFU'],
    ['baby d3 600 iu', 'infant-vitamin-d-drops', '600 IU'],
  ])('applies the strength of "%s"', (query, catalogId, expected) => {
    expect(listAmounts(getCatalogItem(catalogId), query)).toEqual([expected]);
  });

  it.each([
    ['ferrous sulfate 325 mg', 'ferrous-sulfate'],
    ['potassium gluconate 595 mg', 'potassium-gluconate'],
    ['magnesium l-threonate 2000 mg', 'magnesium-l-threonate'],
    ['calcium carbonate 1250 mg', 'calcium-carbonate'],
    ['creatine 500 g', 'creatine'],
    ['elderberry 120 ml', 'elderberry'],
  ])(
    'ignores the weight of the salt or the pack in "%s"',
    (query, catalogId) => {
      const item = getCatalogItem(catalogId);

      expect(applyTypedStrength(item, query)).toBe(item);
    },
  );

  it('keeps the strength of infant drops when the query does not name infants', () => {
    expect(
      listAmounts(getCatalogItem('infant-vitamin-d-drops'), 'd3 2000 iu'),
    ).toEqual(['400 IU']);
  });

  it('applies a measured combination to an item with several rows', () => {
    const item = {
      ...getCatalogItem('fish-oil'),
      commonAmounts: [['216', '144', '1200']],
    };

    expect(listAmounts(item, 'fish oil 1.2 g')).toEqual([
      '216 mg',
      '144 mg',
      '1200 mg',
    ]);
  });

  it.each([
    ['no strength', 'vitamin d3', 'vitamin-d3'],
    ['a pack size', 'vitamin d3 90 softgels', 'vitamin-d3'],
    [
      'a pack size that is also a common amount',
      'vitamin c 250 tablets',
      'vitamin-c',
    ],
    ['a unit that the nutrient lacks', 'zinc 50 iu', 'zinc-picolinate'],
    ['an amount of zero', 'zinc 0 mg', 'zinc-picolinate'],
    ['a strength of a template', 'multivitamin 500 mg', 'multivitamin'],
  ])('returns the item itself for %s', (_name, query, catalogId) => {
    const item = getCatalogItem(catalogId);

    expect(applyTypedStrength(item, query)).toBe(item);
  });
});
