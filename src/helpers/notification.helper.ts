import type { Reminder, ReminderPlan } from '../domain/doses/reminderPlan';
import type { Dose } from '../types/history.type';
import type { LocalDate } from '../types/primitive.type';
import type {
  LocalNotification,
  ScheduledNotification,
} from '../types/reminder.type';
import type { LocaleSettings } from '../types/services.type';
import type { StockForecast } from '../types/stock.type';
import type { Supplement } from '../types/supplement.type';
import { formatTime } from './date.helper';
import { formatUnits } from './number.helper';
import { formatStockForecast } from './stock.helper';
import { formatCount, formatList } from './text.helper';

export interface ReminderTextOptions {
  /** False omits supplement names, which the lock screen would display. */
  showsNames: boolean;
  locale: LocaleSettings;
}

export const ACTION_FAILED_NOTIFICATION: LocalNotification = {
  id: 'actionFailed',
  title: 'That wasn’t saved',
  body: 'Open Vitasprig to check today’s doses.',
  subject: { kind: 'openApp' },
};

function describeDoses(
  doses: readonly Dose[],
  { showsNames, locale }: ReminderTextOptions,
): string {
  if (showsNames) {
    return formatList(
      doses.map(
        ({ supplement, revision, units }) =>
          `${supplement.name} (${formatUnits(units, revision.servingUnitLabel, locale)})`,
      ),
    );
  }
  const times = new Set(doses.map(({ time }) => formatTime(time, locale)));
  return `${formatCount(doses.length, 'dose')} planned for ${formatList([...times])}`;
}

/** `doses` are the unlogged slots of `plannedDate` that the reminder is about. */
export function createReminderContent(
  { plannedDate, doses }: Pick<Reminder, 'plannedDate' | 'doses'>,
  options: ReminderTextOptions,
): Pick<LocalNotification, 'body' | 'subject'> {
  return {
    body: describeDoses(doses, options),
    subject: {
      kind: 'dose',
      plannedDate,
      doseSlotIds: doses.map(({ id }) => id),
    },
  };
}

/** The last notification of a truncated plan asks the user to open the app. */
export function createReminderNotifications(
  { reminders, isTruncated }: ReminderPlan,
  options: ReminderTextOptions,
): ScheduledNotification[] {
  return reminders.map(reminder => {
    const notification = {
      id: reminder.id,
      triggerAt: reminder.triggerAt,
      title: reminder.isFollowUp
        ? 'Your supplements aren’t logged yet'
        : 'Time for your supplements',
      ...createReminderContent(reminder, options),
    };
    if (isTruncated && reminder === reminders.at(-1)) {
      return {
        ...notification,
        body: `${notification.body}. Open Vitasprig to keep your reminders coming.`,
        subject: { kind: 'openApp' },
      };
    }
    return notification;
  });
}

export function createLowStockNotification(
  supplement: Supplement,
  forecast: StockForecast,
  { showsNames, today }: { showsNames: boolean; today: LocalDate },
): LocalNotification {
  return {
    id: `lowStock:${supplement.id}`,
    title: `${showsNames ? supplement.name : 'A supplement'} is running low`,
    body: formatStockForecast(forecast, today),
    subject: { kind: 'lowStock', supplementId: supplement.id },
  };
}
