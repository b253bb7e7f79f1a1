import { z } from 'zod';
import {
  decimalSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './primitive.type';

export const profileSchema = z.object({
  id: idSchema,
  birthDate: localDateSchema,
  sex: z.enum(['female', 'male']),
  lifeStage: z.enum(['none', 'pregnant', 'lactating']),
  theme: z.enum(['system', 'light', 'dark']),
  disclaimerAcceptedAt: timestampSchema,
  remindersOn: z.boolean(),
  lowStockAlertsOn: z.boolean(),
  namesInNotificationsOn: z.boolean(),
  /** Per nutrient id, the daily total above its limit that a clinician advised. */
  acceptedTotals: z.record(idSchema, decimalSchema),
  lastBackupDate: localDateSchema.nullable(),
  backupNoticeDismissedOn: localDateSchema.nullable(),
  /** The optional questions that the report ends with. */
  visitQuestions: z.string(),
});

export type Profile = z.infer<typeof profileSchema>;
export type Sex = Profile['sex'];
export type LifeStage = Profile['lifeStage'];
export type ThemePreference = Profile['theme'];

/** The part of the profile that selects targets and limits. */
export type Demographics = Pick<Profile, 'birthDate' | 'sex' | 'lifeStage'>;
