import { compact, uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { showChangeFailedToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import {
  selectLowStockAlertProblem,
  selectReminderProblem,
} from '../../store/selectors/notificationSelectors';
import { resolveNotificationProblem } from '../../store/thunks/notificationPermissionThunks';
import { Banner } from '../Feedback/Banner';
import { PROBLEM_TEXTS } from '../Reminders/problemTexts';

/** One banner for each reason why enabled notifications would not arrive on time. */
export function NotificationStatus(): ReactElement[] {
  const dispatch = useAppDispatch();
  const reminderProblem = useAppSelector(selectReminderProblem);
  const alertProblem = useAppSelector(selectLowStockAlertProblem);
  return uniq(compact([reminderProblem, alertProblem])).map(problem => (
    <Banner
      key={problem}
      {...PROBLEM_TEXTS[problem]}
      onPress={() =>
        dispatch(resolveNotificationProblem(problem)).catch(
          showChangeFailedToast,
        )
      }
    />
  ));
}
