import type { Dose } from './history.type';
import type { Decimal } from './primitive.type';

export interface InteractionRule {
  id: string;
  kind: 'separate' | 'withFood' | 'together';
  substanceId: string;
  /** The amount of that nutrient in one dose from which the rule applies. */
  minAmount: Decimal | null;
  /** Null when the rule concerns food or drink. */
  otherSubstanceId: string | null;
  /** Null when the source gives no gap. Such a rule never raises a conflict. */
  minGapHours: number | null;
  title: string;
  text: string;
  source: string;
}

/** A `separate` rule between two products whose source gives a gap. */
export interface GapRule extends InteractionRule {
  otherSubstanceId: string;
  minGapHours: number;
}

/** How far a medicine is kept from a supplement, in each order. */
export interface MedicineGap {
  /** From the medicine to a later dose of the supplement. */
  minutesBefore: number;
  /** From the supplement to a later dose of the medicine. */
  minutesAfter: number;
  /** True when taking both with the same meal needs no gap. */
  allowsSharedMeal: boolean;
}

/** An amount of one product. */
export type Portion = Pick<Dose, 'supplement' | 'revision' | 'units'>;

export interface TimingTip {
  rule: InteractionRule;
  /** The other products that the rule involves. */
  otherNames: string[];
}
