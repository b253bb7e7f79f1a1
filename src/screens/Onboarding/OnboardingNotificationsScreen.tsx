import type { ReactElement } from 'react';
import { Button } from '../../components/Controls/Button';
import { AppText, Caption } from '../../components/Display/AppText';
import { SummaryCard } from '../../components/Display/Card';
import {
  FeatureList,
  type Feature,
} from '../../components/Display/FeatureList';
import { IconTile } from '../../components/Display/IconTile';
import { Column, Row } from '../../components/Layout/Flex';
import { OnboardingStep } from '../../components/Onboarding/OnboardingStep';
import { formatTime } from '../../helpers/date.helper';
import { useAppDispatch } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useTask } from '../../hooks/common/useTask';
import { permissionStepCompleted } from '../../store/slices/sessionSlice';
import { requestNotificationPermission } from '../../store/thunks/notificationSyncThunks';
import { createProfile } from '../../store/thunks/profileThunks';
import type { ScreenProps } from '../../types/navigation.type';

const FEATURES: Feature[] = [
  {
    icon: 'gesture-tap',
    title: 'Take or snooze in one tap',
    subtitle: 'One reminder for each time of day',
  },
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

export function OnboardingNotificationsScreen({
  route,
}: ScreenProps<'OnboardingNotifications'>): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const request = useTask();
  const finishOnboarding = (): void => {
    if (route.params) {
      dispatch(createProfile(route.params.demographics));
    }
    dispatch(permissionStepCompleted());
  };
  // Whatever the answer, onboarding ends: Settings explains a missing permission.
  const requestPermission = (): Promise<void> =>
    request.runOperation(() =>
      dispatch(requestNotificationPermission()).finally(finishOnboarding),
    );
  return (
    <OnboardingStep
      stepNumber={3}
      title="Want a reminder?"
      introduction="Reminders are made on your phone and work without a connection. You can change this in Settings."
      footer={
        <>
          <Button
            label="Turn on reminders"
            isBusy={request.status === 'running'}
            onPress={requestPermission}
          />
          <Button variant="text" label="Not now" onPress={finishOnboarding} />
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
              2 doses planned for {formatTime('08:00', locale)}
            </Caption>
          </Column>
        </Row>
      </SummaryCard>
      <FeatureList features={FEATURES} />
    </OnboardingStep>
  );
}
