import type { Decimal } from './primitive.type';
import type {
  DoseForm,
  NutrientAmount,
  OtherIngredient,
  ServingUnitLabel,
  Tint,
} from './supplement.type';

export const CATALOG_CATEGORIES = [
  'vitamin',
  'mineral',
  'herb',
  'ergogenic',
  'other',
] as const;

export type CatalogCategory = (typeof CATALOG_CATEGORIES)[number];

/** A generic product with typical label amounts. */
export interface CatalogItem {
  id: string;
  name: string;
  aliases: string[];
  /** When present, a typed strength applies only if the query has one of these words. */
  audienceWords?: string[];
  category: CatalogCategory;
  defaultForm: DoseForm;
  servingUnitLabel: ServingUnitLabel;
  servingSize: Decimal;
  tint: Tint;
  nutrients: NutrientAmount[];
  otherIngredients: OtherIngredient[];
  /** The number of real labels behind the amounts. Absent when they are model-written. */
  measuredLabelCount?: number;
  /** Frequent amounts per serving, ascending. Each entry has one for every nutrient, then every other ingredient. */
  commonAmounts?: Decimal[][];
}

export interface CatalogMatch {
  item: CatalogItem;
  /** The alias that matched, or null when the name did. */
  matchedAlias: string | null;
}
