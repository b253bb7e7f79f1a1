import { z } from 'zod';
import { idSchema, localTimeSchema, type Decimal } from './primitive.type';

export const MAX_MEDICINE_NAME_LENGTH = 80;
export const MAX_MEDICINE_TIME_COUNT = 6;

/** A medicine that the user takes. It is checked against supplements, never logged. */
export const medicineSchema = z.object({
  id: idSchema,
  /** The `name` of a `KnownMedicine`, else the typed text. */
  name: z.string().min(1).max(MAX_MEDICINE_NAME_LENGTH),
  /** The brand or other name under which it was found. */
  alias: z.string().max(MAX_MEDICINE_NAME_LENGTH).nullable(),
  /** The usual times, in ascending order. Empty when none were given. */
  times: z.array(localTimeSchema).max(MAX_MEDICINE_TIME_COUNT),
});

export type Medicine = z.infer<typeof medicineSchema>;
export type MedicineName = Pick<Medicine, 'name' | 'alias'>;

/** A row of the bundled medicine table. */
export interface KnownMedicine {
  /** The generic name. User data refers to it, so it never changes. */
  name: string;
  aliases: string[];
  classIds: string[];
}

export type InteractionEffect =
  | 'bleeding'
  | 'bloodSugar'
  | 'contraception'
  | 'drowsiness'
  | 'heart'
  | 'highCalcium'
  | 'highPotassium'
  | 'kidneyStones'
  | 'liver'
  | 'lowBloodPressure'
  | 'lowBloodSugar'
  | 'lowPotassium'
  | 'lowThyroid'
  | 'medicineAbsorption'
  | 'medicineStrengthened'
  | 'medicineWeakened'
  | 'mineralBalance'
  | 'muscleDamage'
  | 'nutrientAbsorption'
  | 'nutrientLowered'
  | 'nutrientRaised'
  | 'serotonin'
  | 'sideEffects'
  | 'unspecified';

export type InteractionCondition =
  | 'antacid'
  | 'caseReport'
  | 'dialysis'
  | 'fasting'
  | 'highDose'
  | 'longTerm'
  | 'niacinTherapy'
  | 'theoretical';

export interface SourceReference {
  sourceId:
    | 'eu'
    | 'label'
    | 'medicineNet'
    | 'msk'
    | 'nccih'
    | 'ods'
    | 'orlistatLeaflet'
    | 'usPharmacist';
  /** The medicine whose label is the source. It can be another of the same class. */
  labelName?: string;
}

/** What one source says about a substance and a class of medicines. */
export interface MedicineInteraction extends SourceReference {
  substanceId: string;
  classId: string;
  effect: InteractionEffect;
  /** The source speaks of serious harm, or says not to combine the two. */
  isSerious?: boolean;
  /** The least time from the medicine to a later dose of the supplement. */
  hoursBefore?: number;
  /** The least time from the supplement to a later dose of the medicine. */
  hoursAfter?: number;
  /** The daily amount that the source names. */
  minAmount?: Decimal;
  minAmountUnit?: 'mg' | 'IU';
  /** The substance id of the only chemical form that the source names. */
  formId?: string;
  conditions?: InteractionCondition[];
  note?: string;
}

/** How a substance distorts laboratory tests. */
export interface LabEffect extends SourceReference {
  substanceId: string;
  /** The tests, as named within a sentence. */
  tests: string;
  text: string;
  /** The tests concern only someone who takes a medicine of this class. */
  classId?: string;
  /** The daily amount, in the nutrient's unit, from which the effect needs review. */
  reviewAmount?: Decimal;
}
