import { areUnitsComparable } from '../domain/supplements/labelCorrections';
import type { ServingUnitLabel } from '../types/supplement.type';
import type { EditorValues } from './editorValues';
import { listSlotFields } from './phaseValues';

/** The texts of the fields that are counted in the serving unit. */
interface UnitQuantities {
  servingSize: string;
  stockUnits: string;
  packUnits: string;
  /** One per dose slot of every phase. */
  doseUnits: string[];
}

function getQuantities({
  stockUnits,
  pack,
  content,
}: EditorValues): UnitQuantities {
  return {
    servingSize: content.servingSize,
    stockUnits,
    packUnits: pack.units,
    doseUnits: listSlotFields(content.schedule).map(({ slot }) => slot.units),
  };
}

function mergeQuantities(
  current: UnitQuantities,
  saved: UnitQuantities,
  mergeTexts: (text: string, savedText: string) => string,
): UnitQuantities {
  return {
    servingSize: mergeTexts(current.servingSize, saved.servingSize),
    stockUnits: mergeTexts(current.stockUnits, saved.stockUnits),
    packUnits: mergeTexts(current.packUnits, saved.packUnits),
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
  // The previous change has already blanked every saved quantity.
  if (!areUnitsComparable(savedUnit, values.content.servingUnitLabel)) {
    return current;
  }

  const typed = mergeQuantities(current, saved, (text, savedText) =>
    text === savedText ? '' : text,
  );
  // Between countable units only the stock and the pack are invalid: they count another product.
  return areUnitsComparable(savedUnit, unit)
    ? { ...current, stockUnits: typed.stockUnits, packUnits: typed.packUnits }
    : typed;
}
