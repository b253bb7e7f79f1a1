import { z } from 'zod';
import { getAgeInMonths } from '../domain/common/localDate';
import type { LocalDate } from '../types/primitive.type';
import {
  profileSchema,
  type Demographics,
  type Sex,
} from '../types/profile.type';

export const MIN_BIRTH_DATE = '1900-01-01';

const MIN_LIFE_STAGE_AGE_MONTHS = 10 * 12;
const MAX_LIFE_STAGE_AGE_MONTHS = 70 * 12;

export interface ProfileValues extends Pick<
  Demographics,
  'lifeStage' | 'lifeStageStartDate'
> {
  birthDate: LocalDate | null;
  sex: Sex | null;
}

function isChildbearingAge(birthDate: LocalDate, date: LocalDate): boolean {
  const ageMonths = getAgeInMonths(birthDate, date);
  return (
    ageMonths >= MIN_LIFE_STAGE_AGE_MONTHS &&
    ageMonths < MAX_LIFE_STAGE_AGE_MONTHS
  );
}

export function createProfileFormSchema(
  today: LocalDate,
): z.ZodType<Demographics, ProfileValues> {
  const { sex, lifeStage, lifeStageStartDate } = profileSchema.shape;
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
      lifeStageStartDate,
    })
    .transform((values): Demographics =>
      values.sex === 'female'
        ? values
        : { ...values, lifeStage: 'none', lifeStageStartDate: null },
    )
    .refine(
      values =>
        values.lifeStage === 'none' ||
        isChildbearingAge(values.birthDate, today),
      {
        path: ['lifeStage'],
        error: 'That doesn’t fit the date of birth. Please check both.',
        abort: true,
      },
    )
    .refine(({ lifeStageStartDate: date }) => date === null || date <= today, {
      path: ['lifeStageStartDate'],
      error: 'Choose today or an earlier date.',
    })
    .refine(
      values =>
        values.lifeStage === 'none' ||
        isChildbearingAge(values.birthDate, values.lifeStageStartDate ?? today),
      {
        path: ['lifeStageStartDate'],
        error: 'That is too close to the date of birth.',
      },
    );
}
