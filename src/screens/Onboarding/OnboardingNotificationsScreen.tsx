import { useState, type ReactElement } from 'react';
import { ExactAlarmStep } from '../../components/Onboarding/ExactAlarmStep';
import { ReminderOfferStep } from '../../components/Onboarding/ReminderOfferStep';
import { useAppDispatch } from '../../hooks/app/useAppStore';
import { useTask } from '../../hooks/common/useTask';
import { profileChanged } from '../../store/slices/profileSlice';
import { permissionStepCompleted } from '../../store/slices/sessionSlice';
import { requestNotificationPermission } from '../../store/thunks/notificationPermissionThunks';
import { createProfile } from '../../store/thunks/profileThunks';
import type { ScreenProps } from '../../types/navigation.type';
import type { Profile } from '../../types/profile.type';

const ACCEPTED_SETTINGS: Partial<Profile> = { remindersOn: true };
const DECLINED_SETTINGS: Partial<Profile> = {
  remindersOn: false,
  lowStockAlertsOn: false,
};

export function OnboardingNotificationsScreen({
  route,
}: ScreenProps<'OnboardingNotifications'>): ReactElement {
  const dispatch = useAppDispatch();
  const request = useTask();
  const [needsExactAlarms, setNeedsExactAlarms] = useState(false);

  const finishOnboarding = (settings: Partial<Profile>): void => {
    if (route.params) {
      dispatch(createProfile(route.params.demographics));
    }
    dispatch(profileChanged(settings));
    dispatch(permissionStepCompleted());
  };
  // A denied or failed request also ends onboarding: Today reports the missing permission.
  const requestPermission = async (): Promise<void> => {
    const permissions = await request.runOperation(() =>
      dispatch(requestNotificationPermission()),
    );
    if (permissions?.canNotify && !permissions.canScheduleExactly) {
      setNeedsExactAlarms(true);
    } else {
      finishOnboarding(ACCEPTED_SETTINGS);
    }
  };

  return needsExactAlarms ? (
    <ExactAlarmStep onFinish={() => finishOnboarding(ACCEPTED_SETTINGS)} />
  ) : (
    <ReminderOfferStep
      isRequesting={request.status === 'running'}
      onAccept={requestPermission}
      onDecline={() => finishOnboarding(DECLINED_SETTINGS)}
    />
  );
}
