import {
  searchCatalogFuzzyIgnoringBrand,
  searchCatalogIgnoringBrand,
} from './brandedQuery';

describe('searchCatalogIgnoringBrand', () => {
  it.each([
    ['Quillby vitamin d', 'vitamin-d3'],
    ['Garden of Plenty Vitamin D3 5000 IU', 'vitamin-d3'],
    ['vitamin d from the corner shop', 'vitamin-d3'],
    ['Green Meadow magnesium citrate', 'magnesium-citrate'],
    ['Natural Harbor zinc', 'zinc-picolinate'],
    ['The Vitamin Barn melatonin', 'melatonin'],
    ['quillby probiotics', 'probiotic'],
    ['quillby b12', 'vitamin-b12'],
    ['quillby d3', 'vitamin-d3'],
    ['quillby womens multivitamin', 'womens-multivitamin'],
  ])('ranks the item of "%s" first', (query, expectedId) => {
    expect(searchCatalogIgnoringBrand(query)[0].item.id).toBe(expectedId);
  });

  it.each([
    'quillby',
    'green meadow',
    'the vitamin barn',
    'quillby 500 mg tablets',
    'Tums',
  ])('finds nothing for "%s"', query => {
    expect(searchCatalogIgnoringBrand(query)).toEqual([]);
  });
});

describe('searchCatalogFuzzyIgnoringBrand', () => {
  it('corrects the word after a brand', () => {
    expect(searchCatalogFuzzyIgnoringBrand('quillby tumric')[0].item.id).toBe(
      'turmeric',
    );
  });

  it.each(['Tums', 'quillby calm', 'quillby sale'])(
    'finds nothing for "%s"',
    query => {
      expect(searchCatalogFuzzyIgnoringBrand(query)).toEqual([]);
    },
  );
});
