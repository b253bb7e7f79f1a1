import { partition, sortBy, uniq, uniqBy } from 'es-toolkit/array';
import type { ProductSummary } from '../../types/product.type';
import { stemWord } from '../common/searchWords';
import type { QueryTerm } from './matchExpression';
import { splitStems } from './productWords';

/** Outweighs the surplus words of a long name, so that `now zinc` prefers the brand NOW. */
const OTHER_BRAND_PENALTY = 4;
/** A product line in the brand says less about the product than a word of its name. */
const BRAND_WORD_PENALTY = 0.25;

/** Lower is better: the words of `product` that the query lacks, and the reverse. */
function calculatePenalty(
  product: ProductSummary,
  terms: readonly QueryTerm[],
): number {
  const matchesTerm = (stem: string, term: QueryTerm): boolean =>
    stem.startsWith(stemWord(term.word)) ||
    term.corrections.includes(stem) ||
    (stem.length > 2 && term.word.includes(stem));
  const isSurplus = (stem: string): boolean =>
    stem !== 'vitamin' && !terms.some(term => matchesTerm(stem, term));
  const brandStems = splitStems(product.brand);
  const nameStems = uniq(splitStems(product.name));
  const missingTerms = terms.filter(
    term =>
      ![...brandStems, ...nameStems].some(stem => matchesTerm(stem, term)),
  );
  return (
    (isSurplus(brandStems[0] ?? '') ? OTHER_BRAND_PENALTY : 0) +
    brandStems.filter(isSurplus).length * BRAND_WORD_PENALTY +
    nameStems.filter(stem => !/^\d/.test(stem) && isSurplus(stem)).length +
    missingTerms.length
  );
}

/** Equal for the labels that a shopper takes for one product. */
export function getProductKey({
  brand,
  name,
  form,
  strength,
}: Pick<ProductSummary, 'brand' | 'name' | 'form' | 'strength'>): string {
  return [...splitStems(`${brand} ${name}`), form, strength?.amount].join(' ');
}

/** Closest match first, and otherwise in the given order. A product's further labels come last. */
export function rankProducts(
  products: readonly ProductSummary[],
  terms: readonly QueryTerm[],
): ProductSummary[] {
  const rankedProducts = sortBy(
    products.map(product => ({
      product,
      penalty: calculatePenalty(product, terms),
    })),
    ['penalty'],
  ).map(({ product }) => product);
  const firstLabels = new Set(uniqBy(rankedProducts, getProductKey));
  return partition(rankedProducts, product => firstLabels.has(product)).flat();
}

/** True when another of `products` has the brand and name of `product`. */
export function hasNamesake(
  product: ProductSummary,
  products: readonly ProductSummary[],
): boolean {
  return products.some(
    ({ id, brand, name }) =>
      id !== product.id && brand === product.brand && name === product.name,
  );
}
