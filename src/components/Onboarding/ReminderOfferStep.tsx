import type { ReactElement } from 'react';
import { formatTime } from '../../helpers/date.helper';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import { useServices } from '../../hooks/app/useServices';
import { Button } from '../Controls/Button';
import { AppText, Caption } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { FeatureList, type Feature } from '../Display/FeatureList';
import { IconTile } from '../Display/IconTile';
import { Column, Row } from '../Layout/Flex';
import { OnboardingStep } from './OnboardingStep';

const COMMON_FEATURES: Feature[] = [
  {
    icon: 'package-variant',
    title: 'Refill in time',
    subtitle: 'One alert when something is running low',
  },
  {
    icon: 'eye-off-outline',
    title: 'Discreet on your lock screen',
    subtitle: 'Supplement names stay hidden unless you turn them on',
  },
];

interface ReminderOfferStepProps {
  isRequesting: boolean;
  onAccept: () => unknown;
  onDecline: () => void;
}

export function ReminderOfferStep({
  isRequesting,
  onAccept,
  onDecline,
}: ReminderOfferStepProps): ReactElement {
  const locale = useLocale();
  const { notifications } = useServices();
  const reminderFeature: Feature = {
    icon: 'gesture-tap',
    title: notifications.supportsActions
      ? 'Take or snooze in one tap'
      : 'Your doses, one tap away',
    subtitle: 'One reminder for each time of day',
  };
  return (
    <OnboardingStep
      stepNumber={3}
      title="Want a reminder?"
      introduction="Reminders are made on your phone and work without a connection. You can change this in Settings."
      footer={
        <>
          <Button
            label="Turn on reminders"
            isBusy={isRequesting}
            onPress={onAccept}
          />
          <Button variant="text" label="Not now" onPress={onDecline} />
        </>
      }
    >
      <SummaryCard>
        <Row accessible role="img" aria-label="An example reminder">
          <IconTile icon="bell-ring-outline" />
          <Column fills>
            <AppText variant="bodyStrong" color="onSummary">
              Time for your supplements
            </AppText>
            <Caption color="onSummarySecondary">
              2 doses planned for{' '}
              {insertNonBreakingSpaces(formatTime('08:00', locale))}
            </Caption>
          </Column>
        </Row>
      </SummaryCard>
      <FeatureList features={[reminderFeature, ...COMMON_FEATURES]} />
    </OnboardingStep>
  );
}
