import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/app/useAppStore';
import { profileChanged } from '../../store/slices/profileSlice';
import type { Profile } from '../../types/profile.type';
import { ToggleRow } from '../Controls/ToggleRow';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';

const TOGGLES = [
  {
    key: 'remindersOn',
    icon: 'bell-outline',
    title: 'Dose reminders',
    subtitle: 'One for each time of day',
  },
  {
    key: 'lowStockAlertsOn',
    icon: 'package-variant',
    title: 'Low-stock alerts',
    subtitle: 'Once, before you run out',
  },
  {
    key: 'namesInNotificationsOn',
    icon: 'eye-outline',
    title: 'Show supplement names',
    subtitle: 'Visible on your lock screen',
  },
] as const;

export function ReminderToggles({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <CardList>
      {TOGGLES.map(({ key, icon, title, subtitle }) => (
        <ToggleRow
          key={key}
          leading={<IconTile icon={icon} />}
          title={title}
          subtitle={subtitle}
          isOn={profile[key]}
          onChange={isOn => dispatch(profileChanged({ [key]: isOn }))}
        />
      ))}
    </CardList>
  );
}
