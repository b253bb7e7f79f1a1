import { useEffect, useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Controls/Button';
import { AppText } from '../../components/Display/AppText';
import { DiscardGuard } from '../../components/Form/DiscardGuard';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { ProfileFields } from '../../components/Profile/ProfileFields';
import { AddedFindingsBanner } from '../../components/Safety/AddedFindingsBanner';
import { applyDemographics } from '../../domain/nutrients/lifeStages';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import {
  useProfileForm,
  useValidDemographics,
} from '../../hooks/profile/useProfileForm';
import { useFindingsPreview } from '../../hooks/safety/useFindingsPreview';
import { selectProfile } from '../../store/selectors/baseSelectors';
import { updateDemographics } from '../../store/thunks/profileThunks';
import type { ScreenProps } from '../../types/navigation.type';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactElement {
  const dispatch = useAppDispatch();
  const { control, handleSubmit, formState } = useProfileForm();
  const { isDirty, isSubmitSuccessful, submitCount } = formState;
  const profile = useAppSelector(selectProfile);
  const answers = useValidDemographics(control);
  const change = useMemo(
    () => ({
      profile:
        profile && answers ? applyDemographics(profile, answers) : undefined,
    }),
    [profile, answers],
  );
  const { addedFindings } = useFindingsPreview(change);

  // Navigation must follow the render that disables the discard guard.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
      showToast({ message: 'Profile saved' });
    }
  }, [isSubmitSuccessful, navigation]);

  return (
    <ScrollScreen
      header={<StackHeader title="Your profile" />}
      footer={
        <>
          <AddedFindingsBanner findings={addedFindings} />
          <Button
            label="Save"
            onPress={handleSubmit(demographics =>
              dispatch(updateDemographics(demographics)),
            )}
          />
        </>
      }
      submitCount={submitCount}
    >
      <AppText color="textSecondary">
        Your daily targets and upper limits follow these answers.
      </AppText>
      <ProfileFields control={control} />
      <DiscardGuard hasUnsavedInput={isDirty && !isSubmitSuccessful} />
    </ScrollScreen>
  );
}
