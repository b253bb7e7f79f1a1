import fc from 'fast-check';
import { FakeProductDatabase } from '../../../dev/fakes/FakeProductDatabase';
import { INVENTED_LABELS } from '../../../dev/products/inventedLabels';
import { searchProducts } from './productSearch';

const database = new FakeProductDatabase();

async function searchNames(query) {
  const { products } = await searchProducts(database, query);
  return products.map(({ name }) => name);
}

describe('searchProducts', () => {
  it.each([
    ['words in any order', 'gummies d3 fernhill', 'D3 Gummies'],
    ['a half-typed word', 'fernhill pren', 'Prenatal Multi + DHA'],
    [
      'a vitamin code without its hyphen',
      'fernhill b12',
      'Vitamin B-12 1000 mcg',
    ],
    [
      'a number without its comma',
      'vitamin d 5000 iu',
      'Extra Strength D-3 5,000 IU',
    ],
    [
      'a strength that only the label states',
      'd3 125 mcg',
      'Extra Strength D-3 5,000 IU',
    ],
    ['a strength converted to IU', 'd3 gummy 2000', 'D3 Gummies'],
    ['a brand typed as two words', 'moss brook iron', 'Gentle Iron'],
    ['a brand typed as one word', 'kestrelpeak whey', 'Whey Protein Vanilla'],
    ['"and" for an ampersand', 'alder and pine ginkgo', 'Ginkgo Biloba'],
    [
      'a title in full, without the possessive',
      'doctor okapi melatonin',
      'Melatonin 3 mg',
    ],
    ['a name without its spaces', 'okapis coq10', 'Co Q-10 100 mg'],
    ['a barcode', '4 99000 00006 4', 'Prenatal Multi + DHA'],
    ['an initialism with points', 'fernhill D.H.A.', 'Prenatal Multi + DHA'],
    ['an accent', 'fërnhill fish', 'Fish Oil 1200 mg'],
  ])('matches %s literally', async (_name, query, expectedName) => {
    expect(await searchProducts(database, query)).toMatchObject({
      products: [{ name: expectedName }],
      isApproximate: false,
    });
  });

  it.each([
    ['a misspelled brand', 'furnhill prenatal', 'Prenatal Multi + DHA'],
    ['two errors in a long word', 'alder tumric', 'Turmeric Curcumin'],
    ['a transposition', 'mossbrook iorn', 'Gentle Iron'],
    ['an abbreviation', 'mag glycinate', 'Magnesium Glycinate'],
    ['a company suffix', 'mossbrook labs biotin', 'Biotin 5000 mcg'],
    ['a pack size', 'mossbrook biotin 60 count', 'Biotin 5000 mcg'],
  ])('matches %s approximately', async (_name, query, expectedName) => {
    expect(await searchProducts(database, query)).toMatchObject({
      products: [{ name: expectedName }],
      isApproximate: true,
    });
  });

  it('ranks the name with the fewest other words first', async () => {
    expect((await searchNames('fernhill d3')).slice(0, 2)).toEqual([
      'Vitamin D3 2000 IU',
      'D3 Gummies',
    ]);
  });

  it('does not read "Tums" as the plural of a word', async () => {
    const otherDatabase = new FakeProductDatabase([
      { ...INVENTED_LABELS[0], name: 'Tum Soother' },
    ]);

    expect((await searchProducts(otherDatabase, 'Tums')).products).toEqual([]);
  });

  it('has results at every keystroke of a full name', async () => {
    const query = 'Fernhill vitamin D3 2,000 IU softgels';
    const prefixes = [...query].map((_, index) => query.slice(0, index + 1));

    const results = await Promise.all(prefixes.map(searchNames));

    expect(
      prefixes.filter(
        (_, index) => !results[index].includes('Vitamin D3 2000 IU'),
      ),
    ).toEqual([]);
  });

  it.each([
    '',
    'mg',
    'quillby vitamin d',
    'fernhill b1',
    'fernhill vitamin e',
    'Tums',
  ])('finds nothing for "%s"', async query => {
    expect(await searchNames(query)).toEqual([]);
  });

  it.each(['zinc"', 'zinc*', '(zinc', '-zinc', 'zinc AND'])(
    'treats the FTS5 syntax in %s as text',
    async query => {
      expect(await searchNames(query)).toEqual(['Zinc', 'Zinc']);
    },
  );

  it('returns each product at most once for any text', () =>
    fc.assert(
      fc.asyncProperty(fc.string(), async query => {
        const { products } = await searchProducts(database, query);
        expect(new Set(products.map(({ id }) => id)).size).toBe(
          products.length,
        );
      }),
      { seed: 1, numRuns: 200 },
    ));
});
