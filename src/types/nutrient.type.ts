import type { Decimal, LocalDate } from './primitive.type';
import type { LifeStage, Sex } from './profile.type';

export type MassUnit = 'g' | 'mg' | 'mcg';

export interface Nutrient {
  id: string;
  name: string;
  /** `other` holds substances that are summed but have no reference values. */
  category: 'vitamin' | 'mineral' | 'other';
  /** The unit of its totals and reference values. */
  unit: MassUnit;
  /** The amount in `unit` of 1 IU. For vitamin E, that of the natural form. */
  iuFactor: number | null;
  fatSoluble: boolean;
  /** Other names by which people search for it. */
  aliases: string[];
}

/** One cell of the Dietary Reference Intake tables. Age bounds are inclusive. */
export interface ReferenceValue {
  nutrientId: string;
  sex: Sex | 'any';
  ageMinMonths: number;
  ageMaxMonths: number | null;
  lifeStage: LifeStage;
  kind: 'RDA' | 'AI' | 'UL';
  /** Null for a UL that could not be determined. */
  amount: number | null;
}

export interface NutrientLimit {
  /** `US` is the National Academies, whose figures the NIH publishes. */
  authority: 'US' | 'EFSA';
  /** Only a `UL` is ever called an upper limit. */
  kind: 'UL' | 'safeLevel' | 'guidance';
  amount: Decimal;
}

/** The daily target and limit of one nutrient for one person. */
export interface NutrientReference {
  nutrient: Nutrient;
  target: { kind: 'RDA' | 'AI'; amount: Decimal } | null;
  limit: NutrientLimit | null;
  /** True when other adults have a limit but this person's group has none. */
  hasLimitForOthers: boolean;
  /** Where EFSA's limit is the lower one: whichever of the two is not in use. */
  alternativeLimit: NutrientLimit | null;
  /** True when a medicine makes a steady intake matter more than the target. */
  needsSteadyIntake: boolean;
}

/** Returns the references for the age and life stage of a date. */
export type ReferenceLookup = (date: LocalDate) => readonly NutrientReference[];

/** The two differ for vitamin A, vitamin E and folate. Both are in the nutrient's unit. */
export interface Intake {
  intakeTowardTarget: Decimal;
  intakeTowardUpperLimit: Decimal;
}

/** `planned` is what was taken plus the slots that are not yet logged. */
export type IntakeBasis = 'taken' | 'planned';
export type NutrientStatus = 'over' | 'met' | 'under' | 'steady' | 'noTarget';

export interface NutrientTotal extends NutrientReference, Intake {
  status: NutrientStatus;
}

/** A total that is above its limit. */
export interface LimitExcess extends NutrientTotal {
  limit: NutrientLimit;
}
