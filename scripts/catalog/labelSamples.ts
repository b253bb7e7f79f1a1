import { isSubset } from 'es-toolkit/array';
import { listRatios } from '../../src/domain/label/checks/amountRatios';
import { listMentionedNutrientIds } from '../../src/domain/label/names/nutrientNames';
import { parseName } from '../../src/domain/label/rows/rows';
import { convertAmount } from '../../src/domain/label/text/quantities';
import {
  createQueryTerms,
  formatMatchExpression,
} from '../../src/domain/products/matchExpression';
import {
  splitProductWords,
  splitStems,
} from '../../src/domain/products/productWords';
import {
  findProductsByExpression,
  loadProductLabel,
} from '../../src/storage/products/productQueries';
import type { CatalogItem } from '../../src/types/catalog.type';
import type { ParsedLabel } from '../../src/types/label.type';
import type { Decimal } from '../../src/types/primitive.type';
import type {
  ProductDatabase,
  ProductSummary,
} from '../../src/types/product.type';
import type {
  NutrientAmount,
  OtherIngredient,
} from '../../src/types/supplement.type';
import { toDecimal } from '../products/dsldLabel';

/** What one real label states for the rows of a catalog item. */
export interface LabelSample {
  brand: string;
  servingSize: Decimal;
  /** In the item's units and row order. Null where the label lacks the row. */
  amounts: (Decimal | null)[];
}

/** An item with more rows is a template, whose labels differ in their rows. */
export const MAX_SIMPLE_ROW_COUNT = 3;
/** Allows for a carrier, such as the calcium of a tablet, but not for a combination product. */
const MAX_EXTRA_ROW_COUNT = 2;
const MIN_TEMPLATE_ROW_SHARE = 0.7;
/** SQLite reads a negative limit as none. */
const NO_LIMIT = -1;
const PILL_UNITS = ['tablet', 'lozenge', 'capsule', 'softgel'];
/** Words that labels add to an ingredient's name or leave out at will. */
const OPTIONAL_STEM =
  /^(root|leaf|seed|bark|berry|fruit|flower|blossom|ground|hcl|sulfate|l)$/;

function getRowCount(item: CatalogItem): number {
  return item.nutrients.length + item.otherIngredients.length;
}

function findNutrientAmount(
  row: NutrientAmount,
  label: ParsedLabel,
  isTemplate: boolean,
): Decimal | null {
  const stated = label.nutrients.find(
    ({ nutrientId }) => nutrientId === row.nutrientId,
  );
  const isSameForm =
    stated?.eForm === row.eForm &&
    stated.betaCarotenePercent === row.betaCarotenePercent;
  if (!stated || !(isSameForm || isTemplate)) {
    return null;
  }
  const isIuConversion = (stated.unit === 'IU') !== (row.unit === 'IU');
  if (!isIuConversion) {
    return convertAmount(stated, row.unit);
  }
  // Vitamin E has one ratio per form, and labels do not always use the right one.
  const [ratio, ...otherRatios] = listRatios(stated, {
    amount: '1',
    unit: row.unit,
  });
  return ratio && otherRatios.length === 0
    ? toDecimal(Number(ratio.toPrecision(4)))
    : null;
}

function findIngredientAmount(
  row: OtherIngredient,
  candidates: readonly OtherIngredient[],
): Decimal | null {
  const rowStems = splitStems(row.name).filter(
    stem => !OPTIONAL_STEM.test(stem),
  );
  const stated = candidates.find(({ name }) => {
    const stems = splitStems(parseName(name).baseName);
    return (
      rowStems.every(stem => stems.includes(stem)) &&
      stems.includes('extract') === rowStems.includes('extract')
    );
  });
  return stated?.amount
    ? convertAmount({ ...stated, amount: stated.amount }, row.unit)
    : null;
}

/** True when `product` has clearly more rows than `item`, or is named for a nutrient that `item` lacks. */
function isCombination(product: ProductSummary, item: CatalogItem): boolean {
  const itemNutrientIds = [
    ...item.nutrients.map(row => row.nutrientId),
    ...listMentionedNutrientIds(item.name),
  ];
  return (
    product.nutrientCount + product.otherIngredientCount >
      getRowCount(item) + MAX_EXTRA_ROW_COUNT ||
    !isSubset(itemNutrientIds, listMentionedNutrientIds(product.name))
  );
}

function isComparable(product: ProductSummary, item: CatalogItem): boolean {
  const hasSameUnit =
    product.servingUnitLabel === item.servingUnitLabel ||
    [product, item].every(({ servingUnitLabel }) =>
      PILL_UNITS.includes(servingUnitLabel ?? ''),
    );
  // A template keeps its serving: multivitamins of several tablets are another kind of product.
  return (
    hasSameUnit &&
    (getRowCount(item) > MAX_SIMPLE_ROW_COUNT
      ? product.servingSize === item.servingSize
      : !isCombination(product, item))
  );
}

/** The labels that are named like `item`, state its rows in its kind of serving, and raise no question. */
export async function listLabelSamples(
  database: ProductDatabase,
  item: CatalogItem,
): Promise<LabelSample[]> {
  const expressions = [item.name, ...item.aliases].map(name =>
    formatMatchExpression(createQueryTerms(splitProductWords(name), 'none')),
  );
  const products = await findProductsByExpression(
    database,
    `(${expressions.join(') OR (')})`,
    NO_LIMIT,
  );
  const isTemplate = getRowCount(item) > MAX_SIMPLE_ROW_COUNT;
  const minStatedCount =
    getRowCount(item) * (isTemplate ? MIN_TEMPLATE_ROW_SHARE : 1);
  const samples: LabelSample[] = [];
  for (const { id, brand, servingSize } of products.filter(product =>
    isComparable(product, item),
  )) {
    const label = await loadProductLabel(database, id);
    // Further down a label, the same name is that of a minor component.
    const mainIngredients = label.otherIngredients.slice(
      0,
      item.otherIngredients.length,
    );
    const amounts = [
      ...item.nutrients.map(row => findNutrientAmount(row, label, isTemplate)),
      ...item.otherIngredients.map(row =>
        findIngredientAmount(row, mainIngredients),
      ),
    ];
    if (
      servingSize &&
      label.questions.length === 0 &&
      amounts.filter(Boolean).length >= minStatedCount
    ) {
      samples.push({ brand, servingSize, amounts });
    }
  }
  return samples;
}
