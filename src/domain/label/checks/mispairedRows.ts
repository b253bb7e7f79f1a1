import { isSubstance } from '../names/nutrientNames';
import type { NutrientRow } from '../rows/nutrientRows';
import { MIN_IDENTIFYING_PERCENT } from '../text/percents';

/** True for a photo's indented form of a vitamin whose total was not recognized. */
export function isOrphanedSubRow(
  row: NutrientRow,
  isOnlyRow: boolean,
): boolean {
  return (
    row.source === 'photo' &&
    isOnlyRow &&
    row.isForm &&
    row.indentWidth > 0 &&
    !isSubstance(row.nutrientId)
  );
}

/** True when a photo's row for another nutrient was paired with an amount in DFE. */
export function hasFolateCell({
  source,
  nutrientId,
  quantities,
}: NutrientRow): boolean {
  return (
    source === 'photo' &&
    nutrientId !== 'folate' &&
    quantities[0]?.equivalent === 'DFE'
  );
}

/** True when a photo's doubtful row has only a percentage so low that its neighbor's amount would agree too. */
export function isWeaklyConfirmed(row: NutrientRow): boolean {
  return (
    row.source === 'photo' &&
    row.needsConfirmation &&
    row.percents.length > 0 &&
    row.percents.every(({ value }) => Number(value) < MIN_IDENTIFYING_PERCENT)
  );
}
