import { getNutrient } from '../domain/nutrients/nutrients';
import type { LabelServing, ParsedLabel } from '../types/label.type';
import type { LocaleSettings } from '../types/services.type';
import type { NutrientAmount, OtherIngredient } from '../types/supplement.type';
import { formatLabelAmount, formatUnits } from './number.helper';

export type LabelRows = Pick<ParsedLabel, 'nutrients' | 'otherIngredients'>;

/** The two display texts of a label row. */
export interface LabelLine {
  name: string;
  amountText: string | null;
}

export function toLabelLine(
  row: NutrientAmount | OtherIngredient,
  locale: LocaleSettings,
): LabelLine {
  return {
    name: 'name' in row ? row.name : getNutrient(row.nutrientId).name,
    amountText: row.amount && formatLabelAmount(row.amount, row.unit, locale),
  };
}

export function listLabelLines(
  { nutrients, otherIngredients }: LabelRows,
  locale: LocaleSettings,
): LabelLine[] {
  return [...nutrients, ...otherIngredients].map(row =>
    toLabelLine(row, locale),
  );
}

/** "2 tablets". Null unless both the size and the unit are known. */
export function formatServing(
  { servingSize, servingUnitLabel }: LabelServing,
  locale: LocaleSettings,
): string | null {
  return (
    servingSize &&
    servingUnitLabel &&
    formatUnits(servingSize, servingUnitLabel, locale)
  );
}
