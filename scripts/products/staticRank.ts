import { groupBy, orderBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { getProductKey } from '../../src/domain/products/productRanking';
import { splitStems } from '../../src/domain/products/productWords';
import type { SummarizedProduct } from './summarizeProduct';

/**
 * Orders `products` so that a search can stop at its first matches: each product's
 * current label first, then by few words in the name and many recorded labels. The
 * export has no sales figures, but widely sold products are recorded more often.
 */
export function sortByStaticRank(
  products: readonly SummarizedProduct[],
): SummarizedProduct[] {
  const entries = Object.values(groupBy(products, getProductKey)).flatMap(
    versions => {
      const labelCount = sumBy(versions, ({ labels }) =>
        countEntryDates(labels),
      );
      return orderBy(
        versions,
        ['isOnMarket', ({ labels }) => labels[0].entryDate],
        ['desc'],
      ).map((product, index) => ({
        product,
        isSuperseded: index > 0 || !product.isOnMarket,
        penalty: splitStems(product.name).length - 2 * Math.log2(labelCount),
      }));
    },
  );
  return sortBy(entries, ['isSuperseded', 'penalty']).map(
    ({ product }) => product,
  );
}

/** Pack sizes that were recorded on one day count once. */
function countEntryDates(labels: SummarizedProduct['labels']): number {
  return new Set(labels.map(({ entryDate }) => entryDate)).size;
}
