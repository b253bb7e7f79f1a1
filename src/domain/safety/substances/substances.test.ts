import { difference } from 'es-toolkit/array';
import substanceTable from '../../../data/substances.json';
import { CATALOG_ITEMS } from '../../catalog/catalog';
import { splitSearchWords } from '../../common/searchWords';
import { listSubstanceIds } from './substances';

function listNameIds(name) {
  return listSubstanceIds(name, { nutrients: [], otherIngredients: [] });
}

function listIngredientIds(...names) {
  return listSubstanceIds('Daily blend', {
    nutrients: [],
    otherIngredients: names.map(name => ({ name })),
  });
}

describe('listSubstanceIds', () => {
  it.each([
    ['ASHWAGANDHA600', ['ashwagandha']],
    ['St. John’s Wort 300 mg', ['st-johns-wort']],
    ['Hypericum perforatum', ['st-johns-wort']],
    ['Withania somnifera root', ['ashwagandha']],
    ['Indian ginseng', ['ashwagandha']],
    ['Siberian ginseng', ['eleuthero']],
    [
      'Siberian ginseng and Panax ginseng',
      ['eleuthero', 'asian-ginseng', 'ginseng'],
    ],
    ['Flax seed oil', ['flaxseed-oil']],
    ['Soy protein isolate', ['soy']],
    ['Ispaghula husk', ['psyllium', 'dietary-fiber']],
    ['Vit. D3 + K2', ['vitamin-d', 'vitamin-k']],
    ['CoQ10', ['coenzyme-q10']],
    ['5-Hydroxy L-tryptophan', ['5-htp']],
    ['L-Tryptophan, free form', ['l-tryptophan', 'sleep-aid']],
    ['Sugar-free melatonin', ['melatonin', 'sleep-aid']],
    ['Ashwagandha, free from gluten', ['ashwagandha']],
    ['Potassium iodide', ['potassium-iodide', 'iodine']],
  ])('reads the name "%s" as %j', (name, expected) => {
    expect(listNameIds(name)).toEqual(expected);
  });

  it.each([
    'Soy lecithin',
    'Soybean oil',
    'High dosage blend',
    'Grape seed oil',
    'Deglycyrrhizinated licorice',
    'Melatonin-free blend',
    'Natural peppermint flavor',
    'Turmeric (for color)',
    'Magnesium stearate',
    'Multivitamin without iron',
    'Multi, no vitamin K2',
    'Multi without iron or vitamin K',
    'Multi without Calcium & Iron',
    'Non-Iron multi',
    'constructor',
  ])('finds nothing in "%s"', name => {
    expect(listIngredientIds(name)).toEqual([]);
  });

  it('ends a negation at a comma', () => {
    expect(listIngredientIds('Without caffeine, ginkgo')).toEqual(['ginkgo']);
  });

  it('reads a one-digit strength after a vitamin as no part of its name', () => {
    expect(listIngredientIds('Vitamin K 5 mg')).toEqual(['vitamin-k']);
  });

  it('finds each member of a blend', () => {
    expect(listIngredientIds('Herbal blend (hops, ginkgo, kava)')).toEqual([
      'ginkgo',
      'kava',
    ]);
  });

  it('lists a substance once when it has several names', () => {
    expect(listIngredientIds('Turmeric', 'Curcumin')).toEqual(['turmeric']);
  });

  it('does not join the words of separate ingredients', () => {
    expect(listIngredientIds('Beet red', 'Clover honey')).toEqual([]);
  });

  it('includes the nutrients and the substances that they imply', () => {
    const label = {
      nutrients: [{ nutrientId: 'melatonin' }, { nutrientId: 'copper' }],
      otherIngredients: [],
    };

    expect(listSubstanceIds('Gummies', label)).toEqual([
      'melatonin',
      'sleep-aid',
      'copper',
    ]);
  });

  it('finds the herbs of a catalog item in its label, whatever its name', () => {
    const mismatchedItems = CATALOG_ITEMS.filter(
      ({ category }) => category === 'herb',
    ).filter(item =>
      listNameIds(item.name).some(
        id => !listSubstanceIds('Renamed', item).includes(id),
      ),
    );

    expect(mismatchedItems).toEqual([]);
  });
});

describe('substances.json', () => {
  const { substances, unrelatedPhrases } = substanceTable;

  it('stores every phrase in normalized form', () => {
    const phrases = [
      ...substances.flatMap(row => row.phrases),
      ...unrelatedPhrases,
    ];

    expect(
      phrases.filter(phrase => phrase !== splitSearchWords(phrase).join(' ')),
    ).toEqual([]);
  });

  it('implies only substances that it lists', () => {
    const impliedIds = substances.flatMap(row => row.impliedIds ?? []);

    expect(
      difference(
        impliedIds,
        substances.map(({ id }) => id),
      ),
    ).toEqual([]);
  });
});
