import { z } from 'zod';
import {
  decimalSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './primitive.type';

/** In minutes. */
export const FOLLOW_UP_INTERVALS = [15, 30, 60] as const;

export const profileSchema = z.object({
  id: idSchema,
  birthDate: localDateSchema,
  sex: z.enum(['female', 'male']),
  lifeStage: z.enum(['none', 'pregnant', 'lactating']),
  theme: z.enum(['system', 'light', 'dark']),
  disclaimerAcceptedAt: timestampSchema,
  remindersOn: z.boolean(),
  /** The interval after which an unlogged dose's reminder repeats. Null is off. */
  followUpMinutes: z.literal(FOLLOW_UP_INTERVALS).nullable(),
  lowStockAlertsOn: z.boolean(),
  namesInNotificationsOn: z.boolean(),
  /** Per nutrient id, the daily total above its limit that a clinician advised. */
  acceptedTotals: z.record(idSchema, decimalSchema),
  lastBackupDate: localDateSchema.nullable(),
});

export type Profile = z.infer<typeof profileSchema>;
export type Sex = Profile['sex'];
export type LifeStage = Profile['lifeStage'];
export type ThemePreference = Profile['theme'];

/** The part of the profile that selects targets and limits. */
export type Demographics = Pick<Profile, 'birthDate' | 'sex' | 'lifeStage'>;
