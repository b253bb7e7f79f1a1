import type { Tone } from '../../constants/colors';
import type { NotificationProblem } from '../../types/reminder.type';
import type { IconName } from '../Display/Icon';

interface ProblemText {
  tone: Tone;
  icon: IconName;
  title: string;
  /** Says what a press does. */
  message: string;
}

export const PROBLEM_TEXTS: Record<NotificationProblem, ProblemText> = {
  permissionDenied: {
    tone: 'warning',
    icon: 'bell-off-outline',
    title: 'Notifications are off',
    message:
      'Tap to allow them for Vitasprig in your phone’s settings. Badges in the app work either way.',
  },
  reminderChannelBlocked: {
    tone: 'warning',
    icon: 'bell-off-outline',
    title: 'Reminders are blocked',
    message: 'Tap to allow “Dose reminders” in your phone’s settings.',
  },
  syncFailed: {
    tone: 'danger',
    icon: 'alert-octagon-outline',
    title: 'Reminders couldn’t be set',
    message: 'Tap to try again.',
  },
  inexactAlarms: {
    tone: 'warning',
    icon: 'alarm',
    title: 'Reminders may arrive late',
    message: 'Tap to allow “Alarms & reminders” in your phone’s settings.',
  },
  lowStockChannelBlocked: {
    tone: 'warning',
    icon: 'bell-off-outline',
    title: 'Low-stock alerts are blocked',
    message: 'Tap to allow “Low-stock alerts” in your phone’s settings.',
  },
};
