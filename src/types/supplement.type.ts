import { z } from 'zod';
import {
  decimalSchema,
  divisorSchema,
  idSchema,
  localDateSchema,
  localDateTimeSchema,
  timestampSchema,
} from './primitive.type';
import { scheduleSchema } from './schedule.type';
import type { LowStockThresholds, Stock } from './stock.type';

/** The largest label amount, serving size or dose that can be entered. */
export const MAX_AMOUNT = '1000000';

/** In code points. */
export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 2000;
/** The longest interval, cycle part or threshold. */
export const MAX_DAY_COUNT = 365;

export const DOSE_FORMS = [
  'tablet',
  'capsule',
  'softgel',
  'gummy',
  'powder',
  'liquid',
] as const;

/** The physical units in which servings, doses and stock are counted. */
export const SERVING_UNIT_LABELS = [
  'tablet',
  'lozenge',
  'capsule',
  'softgel',
  'gummy',
  'scoop',
  'packet',
  'g',
  'mL',
  'drop',
  'spray',
  'teaspoon',
  'tablespoon',
] as const;

export const TINTS = [
  'green',
  'amber',
  'rose',
  'blue',
  'violet',
  'teal',
  'orange',
  'slate',
] as const;

/** One label row of a nutrient that is summed. `amount` is per serving. */
export const nutrientAmountSchema = z.object({
  nutrientId: idSchema,
  amount: decimalSchema,
  /** For folate, a mass unit means folic acid. */
  unit: z.enum(['g', 'mg', 'mcg', 'IU', 'mcgDFE']),
  /** Vitamin E only. Null there means not stated, and counts as synthetic. */
  eForm: z.enum(['natural', 'synthetic']).nullable(),
  /** Vitamin A only: 0 to 100. Absent means 0. */
  betaCarotenePercent: decimalSchema.optional(),
});

/** One label row that is shown but not summed, such as a herb or a CFU count. */
export const otherIngredientSchema = z.object({
  name: z.string(),
  amount: decimalSchema.nullable(),
  /** Free text such as `mg` or `billion CFU`. May be empty. */
  unit: z.string(),
});

const supplementRevisionSchema = z.object({
  effectiveFrom: localDateSchema,
  /** Inclusive. Null unless the revision only restates past dates. */
  effectiveUntil: localDateSchema.nullable(),
  /** Null for a revision of format version 1. */
  createdAt: timestampSchema.nullable(),
  form: z.enum(DOSE_FORMS),
  servingUnitLabel: z.enum(SERVING_UNIT_LABELS),
  /** Units per serving. */
  servingSize: divisorSchema,
  nutrients: z.array(nutrientAmountSchema),
  otherIngredients: z.array(otherIngredientSchema),
  /** Null means "as needed". */
  schedule: scheduleSchema.nullable(),
});

/** Dates on which nothing is due. Both bounds are inclusive. */
const pauseSchema = z.object({
  startDate: localDateSchema,
  /** Null until the supplement is resumed. */
  endDate: localDateSchema.nullable(),
  /** The clock's date when a bound was last set. */
  changedOn: localDateSchema,
});

export const supplementSchema = z.object({
  id: idSchema,
  catalogId: idSchema.nullable(),
  name: z.string(),
  /** Empty when unknown. */
  brand: z.string(),
  /** A GTIN-14 of the product, in any of its pack sizes. */
  barcode: z
    .string()
    .regex(/^\d{14}$/)
    .nullable(),
  notes: z.string(),
  tint: z.enum(TINTS),
  remindersOn: z.boolean(),
  /** Never removed or reordered, because logs refer to them by index. A later one overrides an earlier one. */
  revisions: z.array(supplementRevisionSchema).min(1),
  /** In the order of `sortPauses`. They can overlap. */
  pauses: z.array(pauseSchema),
  /** Slots that were created after their planned time. They count only if logged. */
  optionalSlots: z.array(localDateTimeSchema),
  addedOn: localDateSchema,
  /** Set by deletion, which also adds a pause without an end. */
  archivedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type DoseForm = (typeof DOSE_FORMS)[number];
export type ServingUnitLabel = (typeof SERVING_UNIT_LABELS)[number];
export type Tint = (typeof TINTS)[number];
export type NutrientAmount = z.infer<typeof nutrientAmountSchema>;
export type AmountUnit = NutrientAmount['unit'];
export type OtherIngredient = z.infer<typeof otherIngredientSchema>;
export type SupplementRevision = z.infer<typeof supplementRevisionSchema>;
export type Pause = z.infer<typeof pauseSchema>;
export type SupplementStatus = 'active' | 'paused' | 'deleted';

/** Holds no stock, so that logging a dose preserves this object's identity. */
export type Supplement = z.infer<typeof supplementSchema>;

/** The label and schedule of a revision. */
export type RevisionContent = Omit<
  SupplementRevision,
  'effectiveFrom' | 'effectiveUntil' | 'createdAt'
>;

/** The fields that the editor sets and that no revision holds. */
export type SupplementDetails = Pick<
  Supplement,
  'catalogId' | 'name' | 'brand' | 'barcode' | 'notes' | 'tint' | 'remindersOn'
>;

/** The validated output of the editor. */
export interface SupplementDraft extends SupplementDetails, LowStockThresholds {
  content: RevisionContent;
  /** A new count. Null stops counting; absent preserves the current count. */
  stockUnits?: Stock['stockUnits'];
  /** Absent preserves the current pack. */
  pack?: Stock['pack'];
}
