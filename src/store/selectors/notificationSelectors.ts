import type { Dose } from '../../types/history.type';
import type {
  DoseSubject,
  NotificationProblem,
} from '../../types/reminder.type';
import type { RootState } from '../rootReducer';
import { selectIsUnlocked } from './baseSelectors';
import { selectDoses } from './doseSelectors';

export const selectCanNotify = (state: RootState): boolean =>
  selectIsUnlocked(state) &&
  state.session.notificationPermissions?.canNotify === true;

/** The unlogged doses of `subject` whose supplements have reminders on. */
export function selectRemindedDoses(
  state: RootState,
  { plannedDate, doseSlotIds }: DoseSubject,
): Dose[] {
  return selectDoses(state, plannedDate).filter(
    ({ id, status, supplement }) =>
      status === 'pending' &&
      supplement.remindersOn &&
      doseSlotIds.includes(id),
  );
}

/** The most severe problem of dose reminders. Null when they work or are turned off. */
export function selectReminderProblem({
  profile,
  session,
}: RootState): NotificationProblem | null {
  const permissions = session.notificationPermissions;
  if (!profile?.remindersOn) {
    return null;
  }
  if (permissions?.canNotify === false) {
    return 'permissionDenied';
  }
  if (permissions?.canUseReminderChannel === false) {
    return 'reminderChannelBlocked';
  }
  if (session.hasNotificationSyncFailed) {
    return 'syncFailed';
  }
  return permissions?.canScheduleExactly === false ? 'inexactAlarms' : null;
}

/** Null when low-stock alerts work or are turned off. */
export function selectLowStockAlertProblem({
  profile,
  session,
}: RootState): NotificationProblem | null {
  const permissions = session.notificationPermissions;
  if (!profile?.lowStockAlertsOn || !permissions) {
    return null;
  }
  if (!permissions.canNotify) {
    return 'permissionDenied';
  }
  return permissions.canUseLowStockChannel ? null : 'lowStockChannelBlocked';
}

export function selectUndismissedReminderProblem(
  state: RootState,
): NotificationProblem | null {
  const problem = selectReminderProblem(state);
  return problem === state.reminders.dismissedProblem ? null : problem;
}
