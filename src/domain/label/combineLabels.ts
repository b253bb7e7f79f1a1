import { union, unionBy } from 'es-toolkit/array';
import type { ParsedLabel } from '../../types/label.type';

/** Combines the labels read from two photos of one panel. */
export function combineLabels(
  first: ParsedLabel,
  second: ParsedLabel,
): ParsedLabel {
  return {
    servingSize: first.servingSize ?? second.servingSize,
    servingUnitLabel: first.servingUnitLabel ?? second.servingUnitLabel,
    servingsPerContainer:
      first.servingsPerContainer ?? second.servingsPerContainer,
    nutrients: unionBy(
      first.nutrients,
      second.nutrients,
      row => row.nutrientId,
    ),
    confirmedNutrientIds: union(
      first.confirmedNutrientIds,
      second.confirmedNutrientIds,
    ),
    otherIngredients: unionBy(
      first.otherIngredients,
      second.otherIngredients,
      row => row.name,
    ),
    questions: unionBy(first.questions, second.questions, ({ id }) => id),
    unparsedLines: union(first.unparsedLines, second.unparsedLines),
  };
}
