import { groupBy, orderBy, uniqBy } from 'es-toolkit/array';
import { parseBarcode } from '../../src/domain/products/barcode';
import { splitStems } from '../../src/domain/products/productWords';
import type { Decimal, LocalDate } from '../../src/types/primitive.type';
import type { Gtin } from '../../src/types/product.type';
import type { DoseForm } from '../../src/types/supplement.type';
import type { BuildSummary } from './buildSummary';
import { listColumns } from './dsldColumns';
import { parseDsldLabel, type DsldLabel } from './dsldLabel';
import { getPackSize, getStatedForm } from './dsldServings';

export interface CollectedLabel {
  id: number;
  brand: string;
  name: string;
  statedForm: DoseForm | undefined;
  entryDate: LocalDate;
  isOnMarket: boolean;
  barcode: Gtin | null;
  packSize: Decimal | null;
  /** `ProductColumn[]`. As text it takes a fraction of the memory, and compares by value. */
  columnsJson: string;
}

/** The labels of one product, newest first. They differ in barcode, pack size and date. */
export type LabelGroup = [CollectedLabel, ...CollectedLabel[]];

interface Collection extends Pick<
  BuildSummary,
  'labelCount' | 'omittedLabelCounts' | 'invalidBarcodeCount'
> {
  labelGroups: LabelGroup[];
}

/** Null when `label` has no name or no ingredient. */
function convertLabel(label: DsldLabel): CollectedLabel | null {
  const columns = listColumns(label);
  const hasIngredient = columns.some(({ rows }) =>
    rows.some(({ amount }) => amount !== '0'),
  );
  if (label.fullName === '' || !hasIngredient) {
    return null;
  }
  const serving = columns[0]?.servings[0];
  return {
    id: label.id,
    brand: label.brandName,
    name: label.fullName,
    statedForm: getStatedForm(label),
    entryDate: label.entryDate,
    isOnMarket: label.offMarket === 0,
    barcode: parseBarcode(label.upcSku),
    packSize: serving ? getPackSize(label, serving) : null,
    columnsJson: JSON.stringify(columns),
  };
}

/** The on-market labels, and the newest label of each barcode that none of them has. Newest first. */
function selectLabels(allLabels: readonly CollectedLabel[]): CollectedLabel[] {
  const labels = orderBy(allLabels, ['entryDate', 'id'], ['desc']);
  const onMarketBarcodes = new Set(
    labels.filter(label => label.isOnMarket).map(label => label.barcode),
  );
  const newestLabels = new Set(uniqBy(labels, label => label.barcode));
  return labels.filter(
    label =>
      label.isOnMarket ||
      (label.barcode !== null &&
        !onMarketBarcodes.has(label.barcode) &&
        newestLabels.has(label)),
  );
}

/** Groups the labels with equal names and amounts. Two levels avoid a copy of each `columnsJson` in a key. */
function mergePackSizes(labels: readonly CollectedLabel[]): LabelGroup[] {
  const labelsByName = groupBy(labels, ({ brand, name, statedForm }) =>
    [...splitStems(`${brand} ${name}`), statedForm].join(' '),
  );
  return Object.values(labelsByName).flatMap(
    sameNameLabels =>
      Object.values(
        groupBy(sameNameLabels, label => label.columnsJson),
      ) as LabelGroup[],
  );
}

export async function collectProducts(
  labelTexts: AsyncIterable<string> | Iterable<string>,
): Promise<Collection> {
  const labels: CollectedLabel[] = [];
  let invalidCount = 0;
  let emptyCount = 0;
  let invalidBarcodeCount = 0;
  for await (const text of labelTexts) {
    const dsldLabel = parseDsldLabel(text);
    const label = dsldLabel && convertLabel(dsldLabel);
    if (!dsldLabel) {
      invalidCount += 1;
    } else if (!label) {
      emptyCount += 1;
    } else {
      labels.push(label);
      if (dsldLabel.upcSku !== '' && label.barcode === null) {
        invalidBarcodeCount += 1;
      }
    }
  }
  const selectedLabels = selectLabels(labels);
  const labelGroups = mergePackSizes(selectedLabels);
  return {
    labelGroups,
    labelCount: labels.length + invalidCount + emptyCount,
    invalidBarcodeCount,
    omittedLabelCounts: {
      invalid: invalidCount,
      empty: emptyCount,
      offMarket: labels.length - selectedLabels.length,
      merged: selectedLabels.length - labelGroups.length,
    },
  };
}
