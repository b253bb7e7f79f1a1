import { findAll } from 'highlight-words-core';
import { CATALOG_CATEGORIES } from '../../types/catalog.type';
import { CATALOG_ITEMS } from './catalog';
import {
  listCommonItems,
  searchCatalog,
  searchCatalogFuzzy,
} from './catalogSearch';
import { getHighlightWords } from './searchHighlight';

function searchIds(query) {
  return searchCatalog(query).map(({ item }) => item.id);
}

function searchFuzzyIds(query) {
  return searchCatalogFuzzy(query).map(({ item }) => item.id);
}

describe('listCommonItems', () => {
  it('lists 12 items without a category', () => {
    expect(listCommonItems(null)).toHaveLength(12);
  });

  it.each(CATALOG_CATEGORIES)('lists the whole %s category', category => {
    const expectedItems = CATALOG_ITEMS.filter(
      item => item.category === category,
    );

    expect(new Set(listCommonItems(category))).toEqual(new Set(expectedItems));
  });

  it('starts a category with its common items', () => {
    const ids = listCommonItems('other').map(({ id }) => id);

    expect(ids.slice(0, 3)).toEqual(['fish-oil', 'probiotic', 'melatonin']);
  });
});

describe('searchCatalog', () => {
  it('ranks every item first for its own name', () => {
    const misrankedItems = CATALOG_ITEMS.filter(
      item => searchIds(item.name)[0] !== item.id,
    );

    expect(misrankedItems).toEqual([]);
  });

  it('finds every item by each of its aliases', () => {
    const missedAliases = CATALOG_ITEMS.flatMap(item =>
      item.aliases.filter(alias => !searchIds(alias).includes(item.id)),
    );

    expect(missedAliases).toEqual([]);
  });

  it.each(['vitamin d3 5,000 iu softgels', "St. John's wort", 'CoQ10 100mg'])(
    'has results at every keystroke of "%s"',
    query => {
      const prefixes = [...query].map((_, index) => query.slice(0, index + 1));

      expect(prefixes.filter(prefix => searchIds(prefix).length === 0)).toEqual(
        [],
      );
    },
  );

  it('ranks an exact alias before a name prefix', () => {
    expect(searchIds('omega 3').slice(0, 2)).toEqual([
      'fish-oil',
      'omega-3-6-9',
    ]);
  });

  it('ranks a prefix before a word prefix', () => {
    expect(searchIds('citrull')).toEqual(['citrulline-malate', 'l-citrulline']);
  });

  it('ranks a word prefix before a substring', () => {
    expect(searchIds('multi mens')).toEqual([
      'mens-multivitamin',
      'womens-multivitamin',
    ]);
  });

  it('ranks a name before an alias of the same rank', () => {
    expect(searchIds('nicotinami').slice(0, 2)).toEqual([
      'nicotinamide-riboside',
      'niacinamide',
    ]);
  });

  it.each([
    ['magn', 'magnesium-glycinate'],
    ['cr', 'creatine'],
    ['me', 'melatonin'],
  ])('breaks the tie for "%s" with the common item %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each([
    ['B-12', 'vitamin-b12'],
    ['b 12', 'vitamin-b12'],
    ['vit d', 'vitamin-d3'],
    ['vit. E', 'vitamin-e'],
    ['vitamine d', 'vitamin-d3'],
    ['vitamina b12', 'vitamin-b12'],
    ['vitd3', 'vitamin-d3'],
    ['d3k2', 'vitamin-d3-k2'],
    ['st johns', 'st-johns-wort'],
    ['St John’s', 'st-johns-wort'],
    ['omega3', 'fish-oil'],
    ['  FISHOIL ', 'fish-oil'],
    ['co q10', 'coenzyme-q10'],
    ['échinacea', 'echinacea'],
    ['5htp', '5-htp'],
    ['same', 'sam-e'],
  ])('normalizes "%s" to find %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('accepts words in any order', () => {
    expect(searchIds('citrate magnesium')).toEqual(['magnesium-citrate']);
  });

  it('accepts words from several terms of an item', () => {
    expect(searchIds('k2 mk7')).toEqual(['vitamin-k2']);
  });

  it('omits matches across terms when a single term matches', () => {
    expect(searchIds('b complex')).toEqual([
      'b-complex',
      'b-complex-vitamin-c',
    ]);
  });

  it.each([
    ['b1', ['vitamin-b1', 'benfotiamine']],
    ['vitamin b 1', ['vitamin-b1', 'benfotiamine']],
    ['d2', ['vitamin-d2']],
    ['k1', ['vitamin-k1']],
    ['k2', ['vitamin-k2', 'vitamin-d3-k2']],
    ['vitamin a', ['vitamin-a']],
    ['vitamin b17', []],
  ])('matches only the vitamin that "%s" names', (query, expectedIds) => {
    expect(searchIds(query)).toEqual(expectedIds);
  });

  it.each([
    ['vitamin d3 5000 iu', 'vitamin-d3'],
    ['vitamin d 2,000 IU', 'vitamin-d3'],
    ['vitamin d 2 000', 'vitamin-d3'],
    ['vitamin c 1000mg', 'vitamin-c'],
    ['organic vitamin c', 'vitamin-c'],
    ['b12 500 µg', 'vitamin-b12'],
    ['ashwagandha root extract', 'ashwagandha'],
    ['probiotics', 'probiotic'],
  ])('ignores the label details in "%s"', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('reports the alias when only an alias matches', () => {
    expect(searchCatalog('cholecal')[0].matchedAlias).toBe('Cholecalciferol');
  });

  it('reports no alias when the name matches too', () => {
    expect(searchCatalog('vitamin d')[0].matchedAlias).toBeNull();
  });

  it.each(['', '  ', '(*', '5000 iu', 'magnesum', 'Tums'])(
    'finds nothing for "%s"',
    query => {
      expect(searchIds(query)).toEqual([]);
    },
  );

  it('returns an item once when its name and an alias both match', () => {
    const ids = searchIds('vitamin d');

    expect(ids).toEqual([...new Set(ids)]);
  });
});

describe('searchCatalogFuzzy', () => {
  it.each([
    ['magnesum', 'magnesium-glycinate'],
    ['ashwaganda', 'ashwagandha'],
    ['tumeric', 'turmeric'],
    ['tumric', 'turmeric'],
    ['zink', 'zinc-picolinate'],
    ['iorn', 'iron-bisglycinate'],
    ['calcuim', 'calcium-citrate'],
    ['st johns wart', 'st-johns-wort'],
    ['citrat magnesum 200 mg capsules', 'magnesium-citrate'],
  ])('corrects "%s" to find %s', (query, expectedId) => {
    expect(searchFuzzyIds(query)[0]).toBe(expectedId);
  });

  it('does not correct a word to an abbreviation', () => {
    expect(searchFuzzyIds('calm')).not.toContain('calcium-citrate');
  });

  it('leaves the number of a vitamin unchanged', () => {
    expect(searchFuzzyIds('vitamn b1')).toEqual(['vitamin-b1', 'benfotiamine']);
  });

  it.each(['', 'asdf', 'qwerty', 'zzzz', 'ibuprofen', 'codeine', 'Tums'])(
    'finds nothing for "%s"',
    query => {
      expect(searchFuzzyIds(query)).toEqual([]);
    },
  );

  it('skips a query of more than 80 characters', () => {
    expect(searchFuzzyIds('magnesum '.repeat(9))).toEqual([]);
  });
});

describe('getHighlightWords', () => {
  it.each([
    ['magn', 'Magnesium glycinate', ['Magn']],
    ['gly mag', 'Magnesium glycinate', ['Mag', 'gly']],
    ['b-12', 'Vitamin B12', ['B12']],
    ['d3 400 iu', 'Calcium + D3', ['D3']],
    ['d3', 'Vitamin D-3', ['D-3']],
    ['st johns', "St. John's wort", ['St', "John's"]],
    ['vit d', 'Infant vitamin D drops', ['vitamin D']],
    ['co q10', 'Coenzyme Q10', ['Co', 'Q10']],
    ['omega 3', 'Omega-3', ['Omega-3']],
    ['açaí', 'Acai', ['Acai']],
    ['z', 'Zinc', ['Z']],
    ['(.*', 'Iron (ferrous sulfate)', []],
  ])('for "%s" in "%s" highlights %j', (query, text, expectedParts) => {
    const chunks = findAll({
      searchWords: getHighlightWords(query),
      textToHighlight: text,
    });

    const parts = chunks
      .filter(chunk => chunk.highlight)
      .map(chunk => text.slice(chunk.start, chunk.end));

    expect(parts).toEqual(expectedParts);
  });
});
