import type { ReactElement } from 'react';
import { showChangeFailedToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { selectUndismissedReminderProblem } from '../../store/selectors/notificationSelectors';
import { reminderProblemDismissed } from '../../store/slices/remindersSlice';
import { resolveNotificationProblem } from '../../store/thunks/notificationPermissionThunks';
import { NoticeLine } from '../Feedback/NoticeLine';
import { PROBLEM_TEXTS } from './problemTexts';

/** Shown while reminders are on but cannot arrive on time. */
export function ReminderProblemNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectUndismissedReminderProblem);
  if (!problem) {
    return null;
  }
  const { tone, icon, title, message } = PROBLEM_TEXTS[problem];
  return (
    <NoticeLine
      tone={tone}
      icon={icon}
      title={title}
      accessibilityHint={message}
      action={{
        label: problem === 'syncFailed' ? 'Retry' : 'Fix',
        onPress: () =>
          dispatch(resolveNotificationProblem(problem)).catch(
            showChangeFailedToast,
          ),
      }}
      dismissal={{
        accessibilityLabel: 'Dismiss the reminder notice',
        onPress: () => dispatch(reminderProblemDismissed(problem)),
      }}
    />
  );
}
