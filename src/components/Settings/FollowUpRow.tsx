import { useState, type ReactElement } from 'react';
import { getSnoozeMinutes } from '../../domain/doses/reminderPlan';
import { useServices } from '../../hooks/app/useServices';
import { FOLLOW_UP_INTERVALS, type Profile } from '../../types/profile.type';
import { AppText, Caption } from '../Display/AppText';
import { DividedList } from '../Display/Card';
import { CheckMark } from '../Display/CheckMark';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { TitledSheet } from '../Sheet/TitledSheet';

type FollowUpMinutes = Profile['followUpMinutes'];

const TITLE = 'Remind me again';
const OPTIONS: FollowUpMinutes[] = [null, ...FOLLOW_UP_INTERVALS];

function formatInterval(minuteCount: FollowUpMinutes): string {
  return minuteCount === null ? 'Off' : `After ${minuteCount} minutes`;
}

interface FollowUpRowProps {
  value: FollowUpMinutes;
  onChange: (value: FollowUpMinutes) => void;
}

export function FollowUpRow({
  value,
  onChange,
}: FollowUpRowProps): ReactElement {
  const { notifications } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const selectOption = (option: FollowUpMinutes): void => {
    setIsOpen(false);
    onChange(option);
  };
  return (
    <>
      <ListRow
        leading={<IconTile icon="bell-ring-outline" />}
        title={TITLE}
        subtitle={formatInterval(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TitledSheet title={TITLE} onClose={() => setIsOpen(false)}>
          <AppText color="textSecondary">
            A reminder repeats up to twice, until you take or skip the dose.
          </AppText>
          <DividedList>
            {OPTIONS.map(option => (
              <ListRow
                key={formatInterval(option)}
                role="radio"
                aria-checked={option === value}
                title={formatInterval(option)}
                trailing={<CheckMark isChecked={option === value} />}
                onPress={() => selectOption(option)}
              />
            ))}
          </DividedList>
          {notifications.supportsActions && (
            <Caption>
              Snooze waits the same time, or {getSnoozeMinutes(null)} minutes
              when this is off.
            </Caption>
          )}
        </TitledSheet>
      )}
    </>
  );
}
