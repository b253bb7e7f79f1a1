import { DAYS_PER_UNIT, getDurationUnit } from '../domain/common/duration';
import { containsDate, countDaysBetween } from '../domain/common/localDate';
import {
  getPhasePosition,
  isPhaseReached,
  listPhasePeriods,
  type PhasePeriod,
} from '../domain/schedule/phases';
import type { LocalDate } from '../types/primitive.type';
import type { Phase, Schedule } from '../types/schedule.type';
import type { LocaleSettings } from '../types/services.type';
import { formatShortRange, listWeekdays } from './date.helper';
import { capitalizeText, formatCount } from './text.helper';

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

/** "5 days", or "2 weeks" for a whole number of weeks. */
export function formatDuration(dayCount: number): string {
  const unit = getDurationUnit([dayCount]);
  return formatCount(dayCount / DAYS_PER_UNIT[unit], unit);
}

function formatCycle(onDayCount: number, offDayCount: number): string {
  const unit = getDurationUnit([onDayCount, offDayCount]);
  const unitDayCount = DAYS_PER_UNIT[unit];
  return `${formatCount(onDayCount / unitDayCount, unit)} on, ${offDayCount / unitDayCount} off`;
}

/** "Every day", "Mon, Wed, Fri", "Every 3 days", "5 days on, 2 off", "8 weeks on, 2 off". Null is "As needed". */
export function formatSchedulePattern(
  phase: Phase | null,
  locale: LocaleSettings,
): string {
  if (phase === null) {
    return 'As needed';
  }
  switch (phase.type) {
    case 'daily':
      return EVERY_DAY;
    case 'weekdays':
      return formatWeekdays(phase.weekdays, locale);
    case 'interval':
      return phase.intervalDays === 1
        ? EVERY_DAY
        : `Every ${phase.intervalDays} days`;
    case 'cycle':
      return formatCycle(phase.cycleOnDays, phase.cycleOffDays);
  }
}

/** "Day 3 of 5". Null unless `schedule` has several phases, and that of `date` has an end. */
export function formatPhaseDay(
  schedule: Schedule | null,
  date: LocalDate,
): string | null {
  if (!schedule?.laterPhases || !containsDate(schedule, date)) {
    return null;
  }
  const { phaseIndex, dayIndex } = getPhasePosition(schedule, date);
  const period = listPhasePeriods(schedule)[phaseIndex];
  return period?.endDate
    ? `Day ${dayIndex + 1} of ${countDaysBetween(period.startDate, period.endDate) + 1}`
    : null;
}

/** "For 5 days", "Then for 2 weeks", "Then". `dayCount` is null for the last phase. */
export function formatPhaseTitle(
  phaseIndex: number,
  dayCount: number | null,
): string {
  const words = [
    phaseIndex > 0 && 'then',
    dayCount !== null && `for ${formatDuration(dayCount)}`,
  ];
  return capitalizeText(words.filter(Boolean).join(' '));
}

/** "Jan 8 to Jan 12", "from Jan 13", "not reached before the end". */
export function formatPhaseDates(
  period: PhasePeriod,
  today: LocalDate,
): string {
  return isPhaseReached(period)
    ? formatShortRange(period, today)
    : 'not reached before the end';
}
