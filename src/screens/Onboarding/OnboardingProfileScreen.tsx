import type { ReactElement } from 'react';
import { Button } from '../../components/Controls/Button';
import { OnboardingStep } from '../../components/Onboarding/OnboardingStep';
import { ProfileFields } from '../../components/Profile/ProfileFields';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import type { ScreenProps } from '../../types/navigation.type';

export function OnboardingProfileScreen({
  navigation,
}: ScreenProps<'OnboardingProfile'>): ReactElement {
  const { control, handleSubmit, formState } = useProfileForm();
  const submitProfile = handleSubmit(demographics =>
    navigation.navigate('OnboardingNotifications', { demographics }),
  );
  return (
    <OnboardingStep
      stepNumber={2}
      title="A little about you"
      introduction="Daily targets and upper limits depend on age, sex and pregnancy. This stays on your phone."
      footer={<Button label="Continue" onPress={submitProfile} />}
      submitCount={formState.submitCount}
    >
      <ProfileFields control={control} />
    </OnboardingStep>
  );
}
