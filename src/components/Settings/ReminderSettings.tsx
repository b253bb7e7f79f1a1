import type { ReactElement } from 'react';
import { showChangeFailedToast } from '../../helpers/toast.helper';
import { useAppDispatch } from '../../hooks/app/useAppStore';
import { profileChanged } from '../../store/slices/profileSlice';
import { requestNotificationPermission } from '../../store/thunks/notificationPermissionThunks';
import type { Profile } from '../../types/profile.type';
import { ToggleRow } from '../Controls/ToggleRow';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { FollowUpRow } from './FollowUpRow';

export function ReminderSettings({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const dispatch = useAppDispatch();
  const toggleNotifications = (
    key: 'remindersOn' | 'lowStockAlertsOn',
    isOn: boolean,
  ): void => {
    dispatch(profileChanged({ [key]: isOn }));
    // The OS has not prompted a user who declined reminders in onboarding.
    if (isOn) {
      dispatch(requestNotificationPermission()).catch(showChangeFailedToast);
    }
  };
  return (
    <CardList>
      <ToggleRow
        leading={<IconTile icon="bell-outline" />}
        title="Dose reminders"
        subtitle="One for each time of day"
        isOn={profile.remindersOn}
        onChange={isOn => toggleNotifications('remindersOn', isOn)}
      />
      {profile.remindersOn && (
        <FollowUpRow
          value={profile.followUpMinutes}
          onChange={followUpMinutes =>
            dispatch(profileChanged({ followUpMinutes }))
          }
        />
      )}
      <ToggleRow
        leading={<IconTile icon="package-variant" />}
        title="Low-stock alerts"
        subtitle="Once, before you run out"
        isOn={profile.lowStockAlertsOn}
        onChange={isOn => toggleNotifications('lowStockAlertsOn', isOn)}
      />
      <ToggleRow
        leading={<IconTile icon="eye-outline" />}
        title="Show supplement names"
        subtitle="Visible on your lock screen"
        isOn={profile.namesInNotificationsOn}
        onChange={isOn =>
          dispatch(profileChanged({ namesInNotificationsOn: isOn }))
        }
      />
    </CardList>
  );
}
