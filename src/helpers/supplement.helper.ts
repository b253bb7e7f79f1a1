import { divideDecimals, multiplyDecimals } from '../domain/common/decimal';
import { getNutrient } from '../domain/nutrients/nutrients';
import { getLatestRevision } from '../domain/supplements/revisions';
import type { Decimal } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import type {
  NutrientAmount,
  RevisionContent,
  Supplement,
} from '../types/supplement.type';
import { formatLabelAmount, formatNumber, formatUnits } from './number.helper';
import { joinDetails } from './text.helper';

type Label = Omit<RevisionContent, 'form' | 'schedule'>;

/** The amount in `units` units, such as "2,000 IU". Null unless the label has exactly one row. */
export function formatStrength(
  label: Label,
  units: Decimal,
  locale: LocaleSettings,
): string | null {
  const [row, ...otherRows] = [...label.nutrients, ...label.otherIngredients];
  if (!row?.amount || otherRows.length > 0) {
    return null;
  }
  const amount = divideDecimals(
    multiplyDecimals(row.amount, units),
    label.servingSize,
  );
  return formatLabelAmount(amount, row.unit, locale);
}

/** "14 capsules", in the unit of the latest revision. */
export function formatStockUnits(
  units: Decimal,
  supplement: Supplement,
  locale: LocaleSettings,
): string {
  return formatUnits(
    units,
    getLatestRevision(supplement).servingUnitLabel,
    locale,
  );
}

/** "2 capsules · 200 mg". */
export function formatPortion(
  label: Label,
  units: Decimal,
  locale: LocaleSettings,
): string {
  return joinDetails([
    formatUnits(units, label.servingUnitLabel, locale),
    formatStrength(label, units, locale),
  ]);
}

/** The chemical form, where it changes the totals: "synthetic", "50% beta-carotene". */
export function describeNutrientForm(
  row: NutrientAmount,
  locale: LocaleSettings,
): string | null {
  if (row.betaCarotenePercent !== undefined) {
    return `${formatNumber(row.betaCarotenePercent, locale)}% beta-carotene`;
  }
  if (row.nutrientId === 'vitamin-e') {
    return row.eForm ?? 'form not stated';
  }
  return row.nutrientId === 'folate' && row.unit !== 'mcgDFE'
    ? 'folic acid'
    : null;
}

/** One text per label row: "Zinc 15 mg", "Vitamin E 30 IU (synthetic)", "Herbal blend". */
export function describeLabelRows(
  { nutrients, otherIngredients }: Label,
  locale: LocaleSettings,
): string[] {
  return [
    ...nutrients.map(row => {
      const text = `${getNutrient(row.nutrientId).name} ${formatLabelAmount(row.amount, row.unit, locale)}`;
      const form = describeNutrientForm(row, locale);
      return form ? `${text} (${form})` : text;
    }),
    ...otherIngredients.map(({ name, amount, unit }) =>
      amount === null
        ? name
        : `${name} ${formatLabelAmount(amount, unit, locale)}`,
    ),
  ];
}

export function sortByName<Item extends { name: string }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((left, right) => left.name.localeCompare(right.name));
}
