import type { Acknowledgment } from './acknowledgment.type';
import type { LabEffect, Medicine, MedicineInteraction } from './medicine.type';
import type { LimitExcess, Nutrient, NutrientReference } from './nutrient.type';
import type { Decimal, LocalDate } from './primitive.type';
import type { Demographics, LifeStage } from './profile.type';
import type { GapRule, MedicineGap, Portion } from './timing.type';

/** From most to least urgent. A `note` is "Good to know", and never shows on Today. */
export const FINDING_LEVELS = ['askSoon', 'review', 'note'] as const;

export type FindingLevel = (typeof FINDING_LEVELS)[number];

/** The person whom a plan is checked for, as of today. */
export interface SafetyContext extends Pick<
  Demographics,
  'lifeStage' | 'lifeStageStartDate'
> {
  references: readonly NutrientReference[];
  medicines: readonly Medicine[];
}

interface FindingBase {
  /** The same for as long as the finding concerns the same subjects. */
  id: string;
  level: FindingLevel;
  /** One per product that it concerns, with that product's amount in a day. */
  portions: Portion[];
  /** Differs after any change that makes an acknowledgment void. */
  fingerprint: string;
  /** Present when the user has reviewed the finding in its current state. */
  acknowledgment?: Acknowledgment;
}

export interface ExcessFinding extends FindingBase {
  kind: 'excess';
  /**
   * `plan`: the schedules. `asNeeded`: one serving on top of them. `extraDose`:
   * more than planned was logged today. `earlierDose`: today's logs predate an edit.
   */
  cause: 'plan' | 'asNeeded' | 'extraDose' | 'earlierDose';
  /** The total of the highest day. */
  excess: LimitExcess;
  /** The first such day. Null when it is every day. */
  date: LocalDate | null;
  /** The last day over the limit. Null when there is no end. */
  lastDate: LocalDate | null;
  /** The supplements that count toward the limit on any day. */
  contributorIds: string[];
  /** Today's total toward the limit. */
  todayAmount: Decimal;
  /** The long-run daily average toward the limit. 0 unless the cause is the plan. */
  averageAmount: Decimal;
}

export interface MissingLimitFinding extends FindingBase {
  kind: 'missingLimit';
  nutrients: Nutrient[];
}

/** What a source says about a substance in pregnancy or lactation. */
export interface LifeStageCaution {
  substanceId: string;
  text: string;
  isAdvisedAgainst: boolean;
  source: string;
}

export interface LifeStageFinding extends FindingBase {
  kind: 'lifeStage';
  lifeStage: Exclude<LifeStage, 'none'>;
  cautions: LifeStageCaution[];
}

/** Why an interaction is only a note. */
export type NoteReason =
  | 'belowMinimum'
  | 'conditionUnknown'
  | 'gapKept'
  | 'medicineLowersNutrient'
  | 'notHighDose'
  | 'otherForm'
  | 'smallAmount'
  | 'weakEvidence';

export interface RatedInteraction extends MedicineInteraction {
  level: FindingLevel;
  noteReason: NoteReason | null;
}

export interface MedicineFinding extends FindingBase {
  kind: 'medicine';
  medicine: Medicine;
  /** The most urgent first. */
  interactions: [RatedInteraction, ...RatedInteraction[]];
  /** Null unless a source keeps the two apart. */
  gap: MedicineGap | null;
  /**
   * Minutes from the medicine to the nearest dose within `gap`, negative when
   * the dose comes first. Null when the gap is kept or a time is unknown.
   */
  conflictOffsetMinutes: number | null;
}

export interface TimingFinding extends FindingBase {
  kind: 'timing';
  /** In order of priority. */
  rules: [GapRule, ...GapRule[]];
  /** Between the two closest doses. */
  distanceMinutes: number;
}

export interface LabFinding extends FindingBase {
  kind: 'lab';
  effect: LabEffect;
}

export type SafetyFinding =
  | ExcessFinding
  | MissingLimitFinding
  | LifeStageFinding
  | MedicineFinding
  | TimingFinding
  | LabFinding;

/** A finding in the user's words. */
export interface FindingText {
  title: string;
  /** One line below the title. */
  summary: string;
  /** The paragraphs that explain it. */
  details: string[];
  /** Lesser points about the same subjects. */
  sideNotes?: string[];
  sources: string[];
}
