import { compact, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { getDoseForm } from '../../src/constants/doseForms';
import { compareDecimals } from '../../src/domain/common/decimal';
import {
  checkProductColumns,
  findNutrientId,
  type ProductColumn,
} from '../../src/domain/products/productLabel';
import type { ProductSummary, Strength } from '../../src/types/product.type';
import type { CollectedLabel, LabelGroup } from './collectProducts';

export interface SummarizedProduct extends Omit<ProductSummary, 'id'> {
  labels: LabelGroup;
  isOnMarket: boolean;
}

export function getLabelYear({ entryDate }: CollectedLabel): number {
  return Number(entryDate.slice(0, 4));
}

export function parseColumns({ columnsJson }: CollectedLabel): ProductColumn[] {
  return JSON.parse(columnsJson) as ProductColumn[];
}

const findCachedNutrientId = memoize(findNutrientId);

/** Null unless the label check accepts exactly one amount. */
function getStrength(columns: readonly ProductColumn[]): Strength | null {
  const { nutrients, otherIngredients, questions } =
    checkProductColumns(columns);
  const [row, ...otherRows] = [...nutrients, ...otherIngredients];
  return row?.amount && otherRows.length === 0 && questions.length === 0
    ? { amount: row.amount, unit: row.unit }
    : null;
}

/** What a list row shows. A label with several rows shows no amount, so it is checked only when it is opened. */
export function summarizeProduct(labels: LabelGroup): SummarizedProduct {
  const [newestLabel] = labels;
  const columns = parseColumns(newestLabel);
  const { servings = [], rows = [] } = columns[0] ?? {};
  const [serving] = servings;
  const servingUnitLabel = serving?.unitLabel ?? null;
  const servingSize =
    serving?.unitLabel && columns.length === 1 && servings.length === 1
      ? serving.count
      : null;
  const names = uniq(
    rows.filter(row => row.amount !== '0').map(row => row.name),
  );
  const nutrientCount = uniq(compact(names.map(findCachedNutrientId))).length;
  const otherIngredientCount = names.filter(
    name => !findCachedNutrientId(name),
  ).length;
  return {
    labels,
    brand: newestLabel.brand,
    name: newestLabel.name,
    form: getDoseForm(servingUnitLabel, newestLabel.statedForm),
    labelYear: getLabelYear(newestLabel),
    isOnMarket: labels.some(({ isOnMarket }) => isOnMarket),
    servingSize,
    servingUnitLabel,
    nutrientCount,
    otherIngredientCount,
    strength:
      servingSize && nutrientCount + otherIngredientCount === 1
        ? getStrength(columns)
        : null,
    packSizes: uniq(compact(labels.map(({ packSize }) => packSize))).sort(
      compareDecimals,
    ),
  };
}
