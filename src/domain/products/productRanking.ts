import { partition, sortBy, uniq, uniqBy } from 'es-toolkit/array';
import type { ProductSummary } from '../../types/product.type';
import { stemWord } from '../common/searchWords';
import type { QueryTerm } from './matchExpression';
import { splitStems } from './productWords';

/** Outweighs the surplus words of a long name, so that `now zinc` prefers the brand NOW. */
const OTHER_BRAND_PENALTY = 4;
/** A product line in the brand says less about the product than a word of its name. */
const BRAND_WORD_PENALTY = 0.25;
const MAX_SHORT_WORD_LENGTH = 2;
/** Words of a name that people leave out of a query. */
const IMPLIED_STEM = /^(\d|vitamin$)/;

/** `naturemade` matches the stem `nature`, and `d` the stem `d3`. */
function matchesTerm(
  stem: string,
  { word, isPrefix, corrections }: QueryTerm,
): boolean {
  return word.length > MAX_SHORT_WORD_LENGTH || isPrefix
    ? stem.startsWith(stemWord(word)) ||
        corrections.includes(stem) ||
        (stem.length > MAX_SHORT_WORD_LENGTH && word.includes(stem))
    : stem === word || stem.replace(/\d+$/, '') === word;
}

/** Lower is better: the words of `product` that the query lacks, and the reverse. */
function calculatePenalty(
  product: ProductSummary,
  terms: readonly QueryTerm[],
): number {
  const isUnmatched = (stem: string): boolean =>
    !terms.some(term => matchesTerm(stem, term));
  const brandStems = splitStems(product.brand);
  const nameStems = uniq(splitStems(product.name));
  const stems = [...brandStems, ...nameStems];
  return (
    (isUnmatched(brandStems[0] ?? '')
      ? OTHER_BRAND_PENALTY
      : brandStems.filter(isUnmatched).length * BRAND_WORD_PENALTY) +
    nameStems.filter(stem => !IMPLIED_STEM.test(stem) && isUnmatched(stem))
      .length +
    terms.filter(term => !stems.some(stem => matchesTerm(stem, term))).length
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
  // `vitamin d` does not ask for a brand that starts with Vitamin.
  const specificTerms = terms.filter(({ word }) => word !== 'vitamin');
  const rankedProducts = sortBy(
    products.map(product => ({
      product,
      penalty: calculatePenalty(product, specificTerms),
    })),
    ['penalty'],
  ).map(({ product }) => product);
  const firstLabels = new Set(uniqBy(rankedProducts, getProductKey));
  return partition(rankedProducts, product => firstLabels.has(product)).flat();
}

/** True when another of `products` has the brand and name of `product`. */
export function hasDuplicateName(
  product: ProductSummary,
  products: readonly ProductSummary[],
): boolean {
  return products.some(
    ({ id, brand, name }) =>
      id !== product.id && brand === product.brand && name === product.name,
  );
}
