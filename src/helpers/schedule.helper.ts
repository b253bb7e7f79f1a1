import type { Schedule } from '../types/schedule.type';
import type { LocaleSettings } from '../types/services.type';
import { listWeekdays } from './date.helper';
import { formatCount } from './text.helper';

const EVERY_DAY = 'Every day';

function formatWeekdays(weekdays: number[], locale: LocaleSettings): string {
  const names = listWeekdays(locale)
    .filter(({ weekday }) => weekdays.includes(weekday))
    .map(({ name }) => name);
  if (names.length === 7) {
    return EVERY_DAY;
  }
  return names.length === 1
    ? `Every ${names[0]}`
    : names.map(name => name.slice(0, 3)).join(', ');
}

/** "Every day", "Mon, Wed, Fri", "Every 3 days", "5 days on, 2 off", "As needed". */
export function formatSchedulePattern(
  schedule: Schedule | null,
  locale: LocaleSettings,
): string {
  if (schedule === null) {
    return 'As needed';
  }
  switch (schedule.type) {
    case 'daily':
      return EVERY_DAY;
    case 'weekdays':
      return formatWeekdays(schedule.weekdays, locale);
    case 'interval':
      return schedule.intervalDays === 1
        ? EVERY_DAY
        : `Every ${schedule.intervalDays} days`;
    case 'cycle':
      return `${formatCount(schedule.cycleOnDays, 'day')} on, ${schedule.cycleOffDays} off`;
  }
}
