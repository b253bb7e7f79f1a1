import { uniq } from 'es-toolkit/array';
import { listPhasePeriods } from '../domain/schedule/phases';
import { sumUnits } from '../domain/schedule/schedule';
import type { LocalDate } from '../types/primitive.type';
import type { Phase, Schedule } from '../types/schedule.type';
import type { LocaleSettings } from '../types/services.type';
import type { ServingUnitLabel } from '../types/supplement.type';
import { formatDateInSentence, formatTime } from './date.helper';
import { formatUnits } from './number.helper';
import { formatDuration, formatSchedulePattern } from './schedule.helper';
import { formatList } from './text.helper';

/** More doses are counted instead of listed, so that the text fits two lines. */
const MAX_LISTED_DOSE_COUNT = 3;

/** "1 softgel at 8:00 AM and 8:00 PM", "1 tablet at 8:00 AM and 2 tablets at 8:00 PM", "1 scoop 4 times", "4 doses". */
function describeDoses(
  { doseSlots }: Phase,
  unitLabel: ServingUnitLabel,
  locale: LocaleSettings,
): string {
  if (doseSlots.length > MAX_LISTED_DOSE_COUNT) {
    const [units, ...otherUnits] = uniq(doseSlots.map(slot => slot.units));
    return units && otherUnits.length === 0
      ? `${formatUnits(units, unitLabel, locale)} ${doseSlots.length} times`
      : `${doseSlots.length} doses`;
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
function describePattern(phase: Phase, locale: LocaleSettings): string {
  const pattern = formatSchedulePattern(phase, locale);
  if (pattern.startsWith('Every')) {
    return pattern.replace('Every', ' every');
  }
  return phase.type === 'weekdays' ? ` on ${pattern}` : `, ${pattern}`;
}

/** "1 softgel at 8:00 AM every day". */
export function describePhase(
  phase: Phase,
  unitLabel: ServingUnitLabel,
  locale: LocaleSettings,
): string {
  return (
    describeDoses(phase, unitLabel, locale) + describePattern(phase, locale)
  );
}

/** "4 scoops a day for 5 days, then 1 scoop a day", or "…, then 3 more phases". */
function summarizePhases(
  schedule: Schedule,
  unitLabel: ServingUnitLabel,
  locale: LocaleSettings,
): string {
  const [firstText, ...laterTexts] = listPhasePeriods(schedule).map(
    ({ phase, dayCount }) =>
      formatUnits(sumUnits(phase.doseSlots), unitLabel, locale) +
      (phase.type === 'daily' ? ' a day' : describePattern(phase, locale)) +
      (dayCount === null ? '' : ` for ${formatDuration(dayCount)}`),
  );
  return `${firstText}, then ${laterTexts.length > 1 ? `${laterTexts.length} more phases` : laterTexts[0]}`;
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
    schedule.laterPhases
      ? summarizePhases(schedule, unitLabel, locale)
      : describePhase(schedule, unitLabel, locale),
    startDate > today && `from ${formatDateInSentence(startDate, today)}`,
    endDate && `through ${formatDateInSentence(endDate, today)}`,
  ]
    .filter(Boolean)
    .join(', ');
}
