import type { LocalDate } from '../types/primitive.type';
import type { Schedule } from '../types/schedule.type';
import type { LocaleSettings } from '../types/services.type';
import type { ServingUnitLabel } from '../types/supplement.type';
import { formatDateInSentence, formatTime } from './date.helper';
import { formatUnits } from './number.helper';
import { formatSchedulePattern } from './schedule.helper';
import { formatList } from './text.helper';

/** More doses are counted instead of listed, so that the text fits two lines. */
const MAX_LISTED_DOSE_COUNT = 3;

/** "1 softgel at 8:00 AM and 8:00 PM", "1 tablet at 8:00 AM and 2 tablets at 8:00 PM", "4 doses". */
function describeDoses(
  { doseSlots }: Schedule,
  unitLabel: ServingUnitLabel,
  locale: LocaleSettings,
): string {
  if (doseSlots.length > MAX_LISTED_DOSE_COUNT) {
    return `${doseSlots.length} doses`;
  }
  return formatList(
    doseSlots.map(({ units, time }, index) =>
      units === doseSlots[index - 1]?.units
        ? formatTime(time, locale)
        : `${formatUnits(units, unitLabel, locale)} at ${formatTime(time, locale)}`,
    ),
  );
}

/** The pattern as it follows the doses, with its separator. */
function describePattern(schedule: Schedule, locale: LocaleSettings): string {
  const pattern = formatSchedulePattern(schedule, locale);
  if (pattern.startsWith('Every')) {
    return pattern.replace('Every', ' every');
  }
  return schedule.type === 'weekdays' ? ` on ${pattern}` : `, ${pattern}`;
}

/** "1 softgel at 8:00 AM every day, from tomorrow". A null `schedule` is "As needed". */
export function describePlan(
  schedule: Schedule | null,
  unitLabel: ServingUnitLabel,
  today: LocalDate,
  locale: LocaleSettings,
): string {
  if (!schedule) {
    return formatSchedulePattern(schedule, locale);
  }
  const { startDate, endDate } = schedule;
  return [
    describeDoses(schedule, unitLabel, locale) +
      describePattern(schedule, locale),
    startDate > today && `from ${formatDateInSentence(startDate, today)}`,
    endDate && `through ${formatDateInSentence(endDate, today)}`,
  ]
    .filter(Boolean)
    .join(', ');
}
