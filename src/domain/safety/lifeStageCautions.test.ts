import cautionRules from '../../data/lifeStageCautions.json';
import { CATALOG_ITEMS } from '../catalog/catalog';
import { splitWords } from '../common/searchWords';
import { listLifeStageCautions } from './lifeStageCautions';

function buildProduct(overrides) {
  return {
    catalogId: null,
    name: 'Evening blend',
    otherIngredients: [],
    ...overrides,
  };
}

function listTexts(overrides, lifeStage = 'pregnant') {
  return listLifeStageCautions(buildProduct(overrides), lifeStage).map(
    ({ text }) => text,
  );
}

describe('listLifeStageCautions', () => {
  it('matches a renamed catalog item by its id', () => {
    const product = buildProduct({ catalogId: 'ashwagandha' });

    expect(listLifeStageCautions(product, 'pregnant')).toEqual([
      {
        text: 'The NIH advises against ashwagandha during pregnancy.',
        source:
          'NIH National Center for Complementary and Integrative Health, Ashwagandha fact sheet',
      },
    ]);
  });

  it('returns nothing outside pregnancy and lactation', () => {
    expect(listTexts({ catalogId: 'ashwagandha' }, 'none')).toEqual([]);
  });

  it('returns the text of the given life stage', () => {
    expect(listTexts({ catalogId: 'feverfew' }, 'lactating')).toEqual([
      'The NIH says too little is known to tell whether feverfew is safe while breastfeeding.',
    ]);
  });

  it('returns nothing for a life stage without a sourced caution', () => {
    expect(listTexts({ catalogId: 'ginger' }, 'pregnant')).toEqual([]);
  });

  it.each([
    ['ASHWAGANDHA600', 'ashwagandha'],
    ['St. John’s Wort 300 mg', "St. John's wort"],
    ['Withania somnifera root', 'ashwagandha'],
    ['Indian ginseng', 'ashwagandha'],
    ['Siberian ginseng and Panax ginseng', 'Asian ginseng'],
    ['Flax seed oil', 'flaxseed oil'],
    ['Soy', 'soy'],
    ['Soy protein isolate', 'soy'],
    ['Decaffeinated green tea extract', 'European Union'],
    ['Sugar-free melatonin', 'melatonin'],
    ['Ashwagandha, free from gluten', 'ashwagandha'],
  ])('gives the name "%s" one caution that mentions %s', (name, expected) => {
    expect(listTexts({ name })).toEqual([expect.stringContaining(expected)]);
  });

  it.each([
    'Soy lecithin',
    'Soybean oil',
    'High dosage blend',
    'American ginseng',
    'Grape seed oil',
    'Deglycyrrhizinated licorice',
    'Melatonin-free sleep blend',
    'Natural peppermint flavor',
    'Turmeric (for color)',
  ])('does not match the ingredient "%s"', name => {
    expect(listTexts({ otherIngredients: [{ name }] })).toEqual([]);
  });

  it('returns a caution for each herb of a blend', () => {
    const otherIngredients = [
      { name: 'Kava root' },
      { name: 'Herbal blend (hops, valerian)' },
    ];

    expect(listTexts({ otherIngredients })).toEqual([
      expect.stringContaining('kava'),
      expect.stringContaining('valerian'),
    ]);
  });

  it('returns one caution for a herb that matches in several ways', () => {
    const texts = listTexts({
      catalogId: 'turmeric',
      name: 'Turmeric',
      otherIngredients: [{ name: 'Curcumin' }],
    });

    expect(texts).toHaveLength(1);
  });

  it('does not join the words of separate ingredients', () => {
    const otherIngredients = [{ name: 'Beet red' }, { name: 'Clover honey' }];

    expect(listTexts({ otherIngredients })).toEqual([]);
  });

  it('matches melatonin among the nutrients', () => {
    expect(listTexts({ nutrients: [{ nutrientId: 'melatonin' }] })).toEqual([
      expect.stringContaining('melatonin'),
    ]);
  });
});

describe('lifeStageCautions.json', () => {
  const textRows = cautionRules.flatMap(({ name, pregnant, lactating }) =>
    [pregnant, lactating].filter(Boolean).map(text => ({ name, text })),
  );

  it('refers only to catalog ids that exist', () => {
    const unknownIds = cautionRules
      .flatMap(rule => rule.catalogIds)
      .filter(catalogId => !CATALOG_ITEMS.some(({ id }) => id === catalogId));

    expect(unknownIds).toEqual([]);
  });

  it('stores every phrase in normalized form', () => {
    const invalidPhrases = cautionRules
      .flatMap(rule => [...rule.phrases, ...rule.excludedPhrases])
      .filter(phrase => phrase !== splitWords(phrase).join(' '));

    expect(invalidPhrases).toEqual([]);
  });

  it('names the substance in every text', () => {
    const invalidRows = textRows.filter(
      ({ name, text }) => !text.toLowerCase().includes(name.toLowerCase()),
    );

    expect(invalidRows).toEqual([]);
  });

  it('gives no instruction to stop or start a supplement', () => {
    const invalidRows = textRows.filter(({ text }) =>
      /\b(stop|start|avoid|do not|don't|should|must)\b/i.test(text),
    );

    expect(invalidRows).toEqual([]);
  });
});
