import type { ServingUnitLabel } from '../types/supplement.type';
import type { EditorValues } from './editorValues';

/** Units of mass or volume. A number of them says nothing about a number of any other unit. */
const MEASURED_UNITS: readonly ServingUnitLabel[] = [
  'g',
  'mL',
  'drop',
  'spray',
  'teaspoon',
  'tablespoon',
];

/** The texts of the fields that are counted in the serving unit. */
interface UnitQuantities {
  servingSize: string;
  stockUnits: string;
  /** One per dose slot. */
  doseUnits: string[];
}

function getQuantities({ stockUnits, content }: EditorValues): UnitQuantities {
  const doseUnits = content.schedule.doseSlots.map(({ units }) => units);
  return { servingSize: content.servingSize, stockUnits, doseUnits };
}

/**
 * The quantities of `values` after a change to `unit`. One that the change would
 * reinterpret becomes blank, so the user enters it again. A return to the saved
 * unit brings back the saved quantities.
 */
export function getQuantitiesInUnit(
  values: EditorValues,
  unit: ServingUnitLabel,
  savedValues: EditorValues | null,
): UnitQuantities {
  const { servingUnitLabel, nutrients, otherIngredients } = values.content;
  const current = getQuantities(values);
  const saved =
    savedValues?.content.servingUnitLabel === unit
      ? getQuantities(savedValues)
      : undefined;
  const replacement = {
    servingSize: saved?.servingSize ?? '',
    stockUnits: saved?.stockUnits ?? '',
    doseUnits: current.doseUnits.map(
      (_units, index) => saved?.doseUnits[index] ?? '',
    ),
  };

  const hasLabelAmounts = nutrients.length + otherIngredients.length > 0;
  if (
    hasLabelAmounts &&
    [servingUnitLabel, unit].some(label => MEASURED_UNITS.includes(label))
  ) {
    return replacement;
  }
  // Even between countable units, a saved count is of another product.
  return savedValues?.stockUnits
    ? { ...current, stockUnits: replacement.stockUnits }
    : current;
}
