import { unionBy, uniqBy } from 'es-toolkit/array';
import { stemWord } from '../../domain/common/searchWords';
import {
  findClosestWords,
  getMaxEditDistance,
} from '../../domain/common/spelling';
import { parseBarcode } from '../../domain/products/barcode';
import {
  createQueryTerms,
  formatMatchExpression,
  isNumberTerm,
  isOptionalTerm,
  type QueryTerm,
} from '../../domain/products/matchExpression';
import { rankProducts } from '../../domain/products/productRanking';
import { splitProductWords } from '../../domain/products/productWords';
import type {
  ProductDatabase,
  ProductMatches,
  ProductSummary,
} from '../../types/product.type';
import {
  findProductsByBarcode,
  findProductsByExpression,
  listSpellingCandidates,
} from './productQueries';

/** The number of matches that are read by static rank, and then ranked by closeness. */
const CANDIDATE_COUNT = 40;
const MAX_WORD_COUNT = 12;

async function findRankedProducts(
  database: ProductDatabase,
  terms: readonly QueryTerm[],
): Promise<ProductSummary[]> {
  if (terms.length === 0) {
    return [];
  }
  const expression = formatMatchExpression(terms);
  return rankProducts(
    await findProductsByExpression(database, expression, CANDIDATE_COUNT),
    terms,
  );
}

/** Whole-word matches, then those for which the last word is half typed. */
async function findLiteralProducts(
  database: ProductDatabase,
  words: readonly string[],
): Promise<ProductSummary[]> {
  const products = await findRankedProducts(
    database,
    createQueryTerms(words, 'none'),
  );
  return products.length === CANDIDATE_COUNT
    ? products
    : unionBy(
        products,
        await findRankedProducts(database, createQueryTerms(words, 'last')),
        ({ id }) => id,
      ).slice(0, CANDIDATE_COUNT);
}

async function addCorrections(
  database: ProductDatabase,
  term: QueryTerm,
): Promise<QueryTerm> {
  const stem = stemWord(term.word);
  const maxDistance = getMaxEditDistance(stem);
  if (maxDistance === 0) {
    return term;
  }
  const candidates = await listSpellingCandidates(database, stem, maxDistance);
  return { ...term, corrections: findClosestWords(stem, candidates) };
}

/** Allows abbreviations and misspellings, then also drops optional words, then numbers. */
async function findApproximateProducts(
  database: ProductDatabase,
  words: readonly string[],
): Promise<ProductSummary[]> {
  const terms = await Promise.all(
    createQueryTerms(words, 'all').map(term => addCorrections(database, term)),
  );
  const requiredTerms = terms.filter(term => !isOptionalTerm(term));
  const attempts = uniqBy(
    [terms, requiredTerms, requiredTerms.filter(term => !isNumberTerm(term))],
    attempt => attempt.length,
  );
  for (const attempt of attempts) {
    const products = await findRankedProducts(database, attempt);
    if (products.length > 0) {
      return products;
    }
  }
  return [];
}

/** The products whose brand, name, form and strength hold the words of `query` in any order, or whose barcode it is. */
export async function searchProducts(
  database: ProductDatabase,
  query: string,
): Promise<ProductMatches> {
  const barcode = parseBarcode(query);
  if (barcode) {
    return {
      products: await findProductsByBarcode(database, barcode),
      isApproximate: false,
    };
  }
  const words = splitProductWords(query).slice(0, MAX_WORD_COUNT);
  const products = await findLiteralProducts(database, words);
  return products.length > 0
    ? { products, isApproximate: false }
    : {
        products: await findApproximateProducts(database, words),
        isApproximate: true,
      };
}
