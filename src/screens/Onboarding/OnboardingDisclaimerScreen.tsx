import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Controls/Button';
import { CardList } from '../../components/Display/Card';
import { CheckMark } from '../../components/Display/CheckMark';
import {
  FeatureList,
  type Feature,
} from '../../components/Display/FeatureList';
import { ListRow } from '../../components/Display/ListRow';
import { OnboardingStep } from '../../components/Onboarding/OnboardingStep';
import { DISCLAIMER } from '../../constants/legalText';
import type { ScreenProps } from '../../types/navigation.type';

const LIMITATIONS: Feature[] = [
  {
    icon: 'book-open-variant-outline',
    title: 'Based on public reference values',
    subtitle:
      'Targets and limits come from the NIH Office of Dietary Supplements',
  },
  {
    icon: 'food-apple-outline',
    title: 'Food isn’t counted',
    subtitle: 'Totals cover only the supplements you enter',
  },
  {
    icon: 'prescription',
    title: 'Medicines are checked in part',
    subtitle: 'For common interactions only. A pharmacist can check the rest',
  },
];

export function OnboardingDisclaimerScreen({
  navigation,
}: ScreenProps<'OnboardingDisclaimer'>): ReactElement {
  const [isAccepted, setIsAccepted] = useState(false);
  return (
    <OnboardingStep
      stepNumber={1}
      title="Before you start"
      introduction={DISCLAIMER}
      footer={
        <>
          <CardList>
            <ListRow
              role="checkbox"
              aria-checked={isAccepted}
              leading={<CheckMark isChecked={isAccepted} />}
              title="I understand that this is not medical advice"
              trailing={null}
              onPress={() => setIsAccepted(!isAccepted)}
            />
          </CardList>
          <Button
            label="Continue"
            isDisabled={!isAccepted}
            onPress={() => navigation.navigate('OnboardingProfile')}
          />
        </>
      }
    >
      <FeatureList features={LIMITATIONS} />
    </OnboardingStep>
  );
}
