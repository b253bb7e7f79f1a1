import type { ReactElement } from 'react';
import { showChangeFailedToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useServices } from '../../hooks/app/useServices';
import {
  requestNotificationPermission,
  syncNotifications,
} from '../../store/thunks/notificationSyncThunks';
import type { Profile } from '../../types/profile.type';
import { Banner } from '../Feedback/Banner';

/** Says why notifications that are switched on would not arrive, and leads to the fix. */
export function NotificationStatus({
  profile,
}: {
  profile: Profile;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const { notificationPermissions: permissions, hasNotificationSyncFailed } =
    useAppSelector(state => state.session);
  // iOS lists the permission in its settings only after the app has asked once.
  const enableNotifications = async (): Promise<void> => {
    if (!(await dispatch(requestNotificationPermission()))) {
      await notifications.openNotificationSettings();
    }
  };

  if (!permissions || (!profile.remindersOn && !profile.lowStockAlertsOn)) {
    return null;
  }
  if (!permissions.canNotify) {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title="Notifications are off"
        message="Tap to allow them for Vitasprig in your phone’s settings. Badges in the app work either way."
        onPress={() => enableNotifications().catch(showChangeFailedToast)}
      />
    );
  }
  if (hasNotificationSyncFailed) {
    return (
      <Banner
        tone="danger"
        title="Reminders couldn’t be scheduled"
        message="Tap to try again."
        onPress={() => dispatch(syncNotifications())}
      />
    );
  }
  return profile.remindersOn && !permissions.canScheduleExactly ? (
    <Banner
      tone="warning"
      icon="alarm"
      title="Reminders may arrive late"
      message="Tap to allow “Alarms & reminders” in your phone’s settings."
      onPress={() =>
        notifications.openExactAlarmSettings().catch(showChangeFailedToast)
      }
    />
  ) : null;
}
