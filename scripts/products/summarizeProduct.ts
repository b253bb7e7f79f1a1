import { compact, uniq } from 'es-toolkit/array';
import { getDoseForm } from '../../src/constants/doseForms';
import { compareDecimals } from '../../src/domain/common/decimal';
import {
  checkProductColumns,
  listLabelNutrientIds,
  type ProductColumn,
} from '../../src/domain/products/productLabel';
import type { ParsedLabel } from '../../src/types/label.type';
import type { ProductSummary, Strength } from '../../src/types/product.type';
import type { CollectedLabel, LabelGroup } from './collectProducts';

export interface SummarizedProduct extends Omit<ProductSummary, 'id'> {
  labels: LabelGroup;
  isOnMarket: boolean;
  hasAmountQuestion: boolean;
}

export function getLabelYear({ entryDate }: CollectedLabel): number {
  return Number(entryDate.slice(0, 4));
}

export function parseColumns({ columnsJson }: CollectedLabel): ProductColumn[] {
  return JSON.parse(columnsJson) as ProductColumn[];
}

function getStrength(label: ParsedLabel): Strength | null {
  const [row, ...otherRows] = [...label.nutrients, ...label.otherIngredients];
  return row?.amount && otherRows.length === 0 && label.questions.length === 0
    ? { amount: row.amount, unit: row.unit }
    : null;
}

/** Runs the label check that the app runs, and keeps what a list row shows. */
export function summarizeProduct(labels: LabelGroup): SummarizedProduct {
  const [newestLabel] = labels;
  const columns = parseColumns(newestLabel);
  const label = checkProductColumns(columns.slice(0, 1));
  const servingUnitLabel = columns[0]?.servings[0]?.unitLabel ?? null;
  const isServingKnown = columns.length === 1 && servingUnitLabel !== null;
  return {
    labels,
    brand: newestLabel.brand,
    name: newestLabel.name,
    form: getDoseForm(servingUnitLabel, newestLabel.statedForm),
    labelYear: getLabelYear(newestLabel),
    isOnMarket: labels.some(({ isOnMarket }) => isOnMarket),
    servingSize: isServingKnown ? label.servingSize : null,
    servingUnitLabel,
    nutrientCount: listLabelNutrientIds(label).length,
    otherIngredientCount: label.otherIngredients.length,
    strength: isServingKnown ? getStrength(label) : null,
    packSizes: uniq(compact(labels.map(({ packSize }) => packSize))).sort(
      compareDecimals,
    ),
    hasAmountQuestion: label.questions.some(({ kind }) => kind === 'amount'),
  };
}
