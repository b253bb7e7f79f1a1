import { z } from 'zod';
import { acknowledgmentSchema } from './acknowledgment.type';
import { medicineSchema } from './medicine.type';
import { idSchema, localDateSchema, timestampSchema } from './primitive.type';

const lifeStageSchema = z.enum(['none', 'pregnant', 'lactating']);

/** Lasts until the next period starts. */
const lifeStagePeriodSchema = z.object({
  lifeStage: lifeStageSchema,
  /** Null covers every earlier date. */
  startDate: localDateSchema.nullable(),
});

/** In minutes. */
export const FOLLOW_UP_INTERVALS = [15, 30, 60] as const;

export const profileSchema = z.object({
  id: idSchema,
  birthDate: localDateSchema,
  sex: z.enum(['female', 'male']),
  /** The current life stage. */
  lifeStage: lifeStageSchema,
  lifeStageStartDate: lifeStagePeriodSchema.shape.startDate,
  /** In ascending order of `startDate`. */
  earlierLifeStages: z.array(lifeStagePeriodSchema),
  /** True once the user has confirmed a pregnancy of more than 42 weeks. */
  isLongPregnancyConfirmed: z.boolean(),
  medicines: z.array(medicineSchema),
  acknowledgments: z.array(acknowledgmentSchema),
  /** Warns at EFSA's limit where that is lower than the US one. */
  europeanLimitsOn: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  disclaimerAcceptedAt: timestampSchema,
  remindersOn: z.boolean(),
  /** The interval after which an unlogged dose's reminder repeats. Null is off. */
  followUpMinutes: z.literal(FOLLOW_UP_INTERVALS).nullable(),
  lowStockAlertsOn: z.boolean(),
  namesInNotificationsOn: z.boolean(),
  lastBackupDate: localDateSchema.nullable(),
  backupNoticeDismissedOn: localDateSchema.nullable(),
  /** The optional questions that the report ends with. */
  visitQuestions: z.string(),
});

export type Profile = z.infer<typeof profileSchema>;
export type Sex = Profile['sex'];
export type LifeStage = Profile['lifeStage'];
export type ThemePreference = Profile['theme'];

export type LifeStagePeriod = z.infer<typeof lifeStagePeriodSchema>;

/** What selects the targets and limits of one date. */
export type ReferenceGroup = Pick<Profile, 'birthDate' | 'sex' | 'lifeStage'>;

/** The answers of the profile form. */
export type Demographics = ReferenceGroup & Pick<Profile, 'lifeStageStartDate'>;

export type LifeStageHistory = Pick<
  Profile,
  'lifeStage' | 'lifeStageStartDate' | 'earlierLifeStages'
>;

/** The profile's safety fields before the user has entered any. */
export const INITIAL_SAFETY_FIELDS = {
  lifeStageStartDate: null,
  earlierLifeStages: [],
  isLongPregnancyConfirmed: false,
  medicines: [],
  acknowledgments: [],
  europeanLimitsOn: false,
} satisfies Partial<Profile>;
