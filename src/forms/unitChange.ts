import type { ServingUnitLabel } from '../types/supplement.type';
import type { EditorValues } from './editorValues';

/** Units of mass or volume, which have no one-to-one relation to any other unit. */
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

function mergeQuantities(
  current: UnitQuantities,
  saved: UnitQuantities,
  mergeTexts: (text: string, savedText: string) => string,
): UnitQuantities {
  return {
    servingSize: mergeTexts(current.servingSize, saved.servingSize),
    stockUnits: mergeTexts(current.stockUnits, saved.stockUnits),
    doseUnits: current.doseUnits.map((text, index) =>
      mergeTexts(text, saved.doseUnits[index] ?? ''),
    ),
  };
}

/**
 * The quantities of `values` after a change to `unit`. Typed text is always kept.
 * An unedited saved quantity that the change would reinterpret becomes blank,
 * and is restored on a return to the saved unit.
 */
export function getQuantitiesInUnit(
  values: EditorValues,
  unit: ServingUnitLabel,
  savedValues: EditorValues | null,
): UnitQuantities {
  const current = getQuantities(values);
  if (!savedValues) {
    return current;
  }
  const saved = getQuantities(savedValues);
  const savedUnit = savedValues.content.servingUnitLabel;
  if (unit === savedUnit) {
    return mergeQuantities(
      current,
      saved,
      (text, savedText) => text || savedText,
    );
  }
  if (values.content.servingUnitLabel !== savedUnit) {
    return current;
  }

  const typed = mergeQuantities(current, saved, (text, savedText) =>
    text === savedText ? '' : text,
  );
  // Between countable units only the stock is invalid: it counts another product.
  return [savedUnit, unit].some(label => MEASURED_UNITS.includes(label))
    ? typed
    : { ...current, stockUnits: typed.stockUnits };
}
