import { useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { createResolver } from '../../forms/formResolver';
import {
  createProfileFormSchema,
  type ProfileValues,
} from '../../forms/profileForm';
import {
  selectProfile,
  selectToday,
} from '../../store/selectors/baseSelectors';
import type { Demographics } from '../../types/profile.type';
import { useAppSelector } from '../app/useAppStore';

export type ProfileForm = UseFormReturn<ProfileValues, unknown, Demographics>;

/** Starts from the saved profile, or blank during onboarding. */
export function useProfileForm(): ProfileForm {
  const today = useAppSelector(selectToday);
  const {
    birthDate = null,
    sex = null,
    lifeStage = 'none',
    lifeStageStartDate = null,
  } = useAppSelector(selectProfile) ?? {};
  return useForm({
    resolver: createResolver(createProfileFormSchema(today)),
    defaultValues: { birthDate, sex, lifeStage, lifeStageStartDate },
  });
}

/** The form's current answers. Undefined while any is missing or invalid. */
export function useValidDemographics(
  control: ProfileForm['control'],
): Demographics | undefined {
  const today = useAppSelector(selectToday);
  const values = useWatch({ control });
  return useMemo(
    () => createProfileFormSchema(today).safeParse(values).data,
    [today, values],
  );
}
