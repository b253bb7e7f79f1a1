import type { ReactElement } from 'react';
import { useServices } from '../../hooks/app/useServices';
import { useTask } from '../../hooks/common/useTask';
import { Button } from '../Controls/Button';
import { AppText, Caption } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { FeatureList, type Feature } from '../Display/FeatureList';
import { Icon } from '../Display/Icon';
import { IconTile } from '../Display/IconTile';
import { Column, Row } from '../Layout/Flex';
import { OnboardingStep } from './OnboardingStep';

const INSTRUCTIONS: Feature[] = [
  {
    icon: 'cog-outline',
    title: 'Open your phone’s settings',
    subtitle: 'The button below takes you there',
  },
  {
    icon: 'toggle-switch-outline',
    title: 'Turn on the switch for Vitasprig',
    subtitle: 'It’s used only for your dose reminders',
  },
  {
    icon: 'arrow-u-left-top',
    title: 'Come back here',
    subtitle: 'That’s all the setup there is',
  },
];

/** Requests the exact-alarm permission, which Android 14 denies by default. */
export function ExactAlarmStep({
  onFinish,
}: {
  onFinish: () => void;
}): ReactElement {
  const { notifications } = useServices();
  const task = useTask();
  const openSettings = (): Promise<void> =>
    task.runOperation(() =>
      notifications.openExactAlarmSettings().finally(onFinish),
    );
  return (
    <OnboardingStep
      stepNumber={3}
      title="Get them on time"
      introduction="Your phone can hold a reminder back for up to an hour, unless you allow “Alarms & reminders”."
      footer={
        <>
          <Button label="Open phone settings" onPress={openSettings} />
          <Button variant="text" label="Skip" onPress={onFinish} />
        </>
      }
    >
      <SummaryCard>
        <Row accessible role="img" aria-label="The setting, turned on">
          <IconTile icon="alarm" />
          <Column fills>
            <AppText variant="bodyStrong" color="onSummary">
              Alarms & reminders
            </AppText>
            <Caption color="onSummarySecondary">
              How it looks once allowed
            </Caption>
          </Column>
          <Icon name="toggle-switch" color="summaryGreen" size={44} />
        </Row>
      </SummaryCard>
      <FeatureList features={INSTRUCTIONS} />
    </OnboardingStep>
  );
}
