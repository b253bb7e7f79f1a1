import { z } from 'zod';
import type { LocalDate } from '../types/primitive.type';
import {
  profileSchema,
  type Demographics,
  type LifeStage,
  type Sex,
} from '../types/profile.type';

export const MIN_BIRTH_DATE = '1900-01-01';

export interface ProfileValues {
  birthDate: LocalDate | null;
  sex: Sex | null;
  lifeStage: LifeStage;
}

export function createProfileFormSchema(
  today: LocalDate,
): z.ZodType<Demographics, ProfileValues> {
  const { sex, lifeStage } = profileSchema.shape;
  const birthDate = z.iso
    .date('Choose your date of birth.')
    .refine(
      date => date >= MIN_BIRTH_DATE && date <= today,
      'Choose a date between 1900 and today.',
    );
  return z
    .object({
      birthDate: z.string().nullable().pipe(birthDate),
      sex: sex
        .nullable()
        .pipe(z.enum(sex.options, 'Choose the targets that apply to you.')),
      lifeStage,
    })
    .transform((values): Demographics =>
      values.sex === 'female' ? values : { ...values, lifeStage: 'none' },
    );
}
