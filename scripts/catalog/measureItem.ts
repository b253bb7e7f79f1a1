import { compact, groupBy, orderBy, sortBy, uniqBy } from 'es-toolkit/array';
import { setItemAmounts } from '../../src/domain/catalog/catalog';
import { isGreaterThan } from '../../src/domain/common/decimal';
import { getServingIntake } from '../../src/domain/nutrients/nutrientIntake';
import { listNutrientReferences } from '../../src/domain/nutrients/referenceValues';
import type { CatalogItem } from '../../src/types/catalog.type';
import type { Decimal } from '../../src/types/primitive.type';
import type { NutrientAmount } from '../../src/types/supplement.type';
import { MAX_SIMPLE_ROW_COUNT, type LabelSample } from './labelSamples';

const MIN_LABEL_COUNT = 20;
const MAX_CHOICE_COUNT = 4;
/** A strength that only one brand sells is not common. */
const MIN_BRAND_COUNT = 2;

const ADULT_REFERENCES = listNutrientReferences(
  { birthDate: '2000-01-01', sex: 'female', lifeStage: 'none' },
  '2030-01-01',
);

function isWithinAdultLimit(row: NutrientAmount): boolean {
  const limit = ADULT_REFERENCES.find(
    ({ nutrient }) => nutrient.id === row.nutrientId,
  )?.limit;
  return (
    !limit ||
    !isGreaterThan(getServingIntake(row).intakeTowardUpperLimit, limit.amount)
  );
}

function countBrands(samples: readonly LabelSample[]): number {
  return uniqBy(samples, ({ brand }) => brand).length;
}

/** The most common groups of `samples`. Brands are counted first, since a few sellers have thousands of labels. */
function listCommonGroups(
  samples: readonly LabelSample[],
  getKey: (sample: LabelSample) => string,
): LabelSample[][] {
  return orderBy(
    Object.values(groupBy(samples, getKey)),
    [countBrands, group => group.length],
    ['desc'],
  )
    .filter(group => countBrands(group) >= MIN_BRAND_COUNT)
    .slice(0, MAX_CHOICE_COUNT);
}

function listCommonAmounts(samples: readonly LabelSample[]): Decimal[][] {
  return listCommonGroups(samples, ({ amounts }) => amounts.join()).map(
    ([sample]) => compact(sample?.amounts ?? []),
  );
}

/** Each row's amount on its own, because hardly two brands share a whole formula. */
function measureTemplate(
  item: CatalogItem,
  samples: readonly LabelSample[],
): CatalogItem {
  const amounts = [...item.nutrients, ...item.otherIngredients].map(
    (row, index) => {
      const rowSamples = samples
        .map(sample => ({
          ...sample,
          amounts: compact([sample.amounts[index]]),
        }))
        .filter(sample => sample.amounts.length > 0);
      const commonAmounts =
        rowSamples.length >= MIN_LABEL_COUNT
          ? listCommonAmounts(rowSamples).flat()
          : [];
      return (
        commonAmounts.find(
          amount => 'name' in row || isWithinAdultLimit({ ...row, amount }),
        ) ??
        commonAmounts[0] ??
        row.amount
      );
    },
  );
  return setItemAmounts(item, compact(amounts));
}

/** Null when no strength is common. */
function measureSimpleItem(
  item: CatalogItem,
  samples: readonly LabelSample[],
): CatalogItem | null {
  const commonAmounts = listCommonAmounts(samples);
  const variants = commonAmounts.map(amounts => setItemAmounts(item, amounts));
  const variant =
    variants.find(({ nutrients }) => nutrients.every(isWithinAdultLimit)) ??
    variants[0];
  return variant
    ? {
        ...variant,
        commonAmounts: sortBy(commonAmounts, [
          amounts => Number(amounts.at(-1)),
          ([amount]) => Number(amount),
        ]),
      }
    : null;
}

/** `item` with the most common serving and amounts of `allSamples`, or unchanged when there are too few. */
export function measureItem(
  item: CatalogItem,
  allSamples: readonly LabelSample[],
): CatalogItem {
  const [samples = []] = listCommonGroups(
    allSamples,
    ({ servingSize }) => servingSize,
  );
  const [sample] = samples;
  if (!sample || samples.length < MIN_LABEL_COUNT) {
    return item;
  }
  const measuredItem =
    sample.amounts.length > MAX_SIMPLE_ROW_COUNT
      ? measureTemplate(item, samples)
      : measureSimpleItem(item, samples);
  return measuredItem
    ? {
        ...measuredItem,
        servingSize: sample.servingSize,
        measuredLabelCount: samples.length,
      }
    : item;
}
