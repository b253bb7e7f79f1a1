import type { Dose } from './history.type';
import type { Decimal } from './primitive.type';

export interface InteractionRule {
  id: string;
  kind: 'separate' | 'withFood' | 'together';
  /** A nutrient id, else a catalog id. */
  aNutrientOrItemId: string;
  /** The amount of nutrient A in one dose from which the rule applies. */
  aMinAmount: Decimal | null;
  /** Null when the rule concerns food, drink or medicines. */
  bNutrientOrItemId: string | null;
  /** Null when the source gives no gap. Such a rule never raises a conflict. */
  minGapHours: number | null;
  title: string;
  text: string;
  source: string;
}

/** An amount of one product: all that an interaction rule looks at. */
export type Portion = Pick<Dose, 'supplement' | 'revision' | 'units'>;

export interface TimingTip {
  rule: InteractionRule;
  /** The other products that the rule involves. */
  otherNames: string[];
}
