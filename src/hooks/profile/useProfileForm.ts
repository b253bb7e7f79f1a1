import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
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
  } = useAppSelector(selectProfile) ?? {};
  return useForm({
    resolver: zodResolver(createProfileFormSchema(today)),
    defaultValues: { birthDate, sex, lifeStage },
  });
}
