import type { BuildSummary, ProgressLogger } from './buildSummary';
import { collectProducts } from './collectProducts';
import { sortByStaticRank } from './staticRank';
import { summarizeProduct } from './summarizeProduct';
import { writeProducts, type StatementRunner } from './writeProducts';

/** A larger share of invalid labels means that the export's schema has changed. */
const MAX_INVALID_SHARE = 0.05;

/** Fills an empty database from the label files of NIH's export. It uses no Node API, so the preview runs it too. */
export async function buildDatabase(
  labelTexts: AsyncIterable<string> | Iterable<string>,
  runStatement: StatementRunner,
  logProgress?: ProgressLogger,
): Promise<BuildSummary> {
  const { labelGroups, ...counts } = await collectProducts(labelTexts);
  const { labelCount, omittedLabelCounts } = counts;
  if (omittedLabelCounts.invalid > labelCount * MAX_INVALID_SHARE) {
    throw new Error(
      `${omittedLabelCounts.invalid} of ${labelCount} label files do not match the DSLD schema.`,
    );
  }
  if (labelGroups.length === 0) {
    throw new Error('The export holds no usable label file.');
  }
  logProgress?.(`Writing ${labelGroups.length} products`);
  const products = labelGroups.map(summarizeProduct);
  writeProducts(sortByStaticRank(products), runStatement);
  const barcodes = labelGroups.flat().flatMap(label => label.barcode ?? []);
  return {
    ...counts,
    productCount: products.length,
    barcodeCount: new Set(barcodes).size,
    servingQuestionCount: products.filter(
      product => product.servingSize === null,
    ).length,
  };
}
