import type { Decimal } from './primitive.type';
import type {
  NutrientAmount,
  OtherIngredient,
  ServingUnitLabel,
} from './supplement.type';

/** What was read from Supplement Facts text. Null means that the text does not say. */
export interface ParsedLabel {
  servingSize: Decimal | null;
  servingUnitLabel: ServingUnitLabel | null;
  servingsPerContainer: Decimal | null;
  /** A vitamin E row has `eForm: null` when the text does not name the form. */
  nutrients: NutrientAmount[];
  otherIngredients: OtherIngredient[];
  unparsedLines: string[];
}
