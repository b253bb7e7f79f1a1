import type { CurrentDay } from '../../types/adherence.type';
import type { LocalDate } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { addDays, getRangeStartingOn, listDates } from '../common/localDate';
import { hasEnded, isInUseOnDate } from '../schedule/dueDays';
import { isPausedOnDate } from '../schedule/pauses';
import { getRevisionOnDate } from '../supplements/revisions';
import { getUsage, isSameUsage, type Usage } from './usagePeriods';

export const UPCOMING_DAY_COUNT = 30;

export type UpcomingChange = { supplement: Supplement; date: LocalDate } & (
  | { kind: 'start' | 'resumption' | 'change'; usage: Usage }
  | { kind: 'pause' | 'end' }
);

function findUsage(supplement: Supplement, date: LocalDate): Usage | null {
  return isInUseOnDate(supplement, date)
    ? getUsage(getRevisionOnDate(supplement, date), date)
    : null;
}

function findChange(
  supplement: Supplement,
  date: LocalDate,
  previousUsage: Usage | null,
): UpcomingChange | null {
  const usage = findUsage(supplement, date);
  if (!usage) {
    const kind = hasEnded(supplement, date) ? 'end' : 'pause';
    return previousUsage && { supplement, date, kind };
  }
  if (!previousUsage) {
    const wasPaused = isPausedOnDate(supplement, addDays(date, -1));
    return {
      supplement,
      date,
      kind: wasPaused ? 'resumption' : 'start',
      usage,
    };
  }
  return isSameUsage(previousUsage, usage)
    ? null
    : { supplement, date, kind: 'change', usage };
}

/** After an edit that follows today's last dose, today still has the earlier label and dose. */
function findTodayUsage(
  supplement: Supplement,
  { now, todayDoses }: CurrentDay,
): Usage | null {
  const usage = findUsage(supplement, now.date);
  const lastDose = todayDoses.findLast(dose => dose.supplement === supplement);
  return usage && lastDose ? getUsage(lastDose.revision, now.date) : usage;
}

/** What starts, changes or stops after today, in chronological order. */
export function listUpcomingChanges(
  supplements: readonly Supplement[],
  currentDay: CurrentDay,
): UpcomingChange[] {
  const tomorrow = addDays(currentDay.now.date, 1);
  return listDates(getRangeStartingOn(tomorrow, UPCOMING_DAY_COUNT)).flatMap(
    date =>
      supplements.flatMap(supplement => {
        const previousUsage =
          date === tomorrow
            ? findTodayUsage(supplement, currentDay)
            : findUsage(supplement, addDays(date, -1));
        return findChange(supplement, date, previousUsage) ?? [];
      }),
  );
}
