import isDeepEqual from 'fast-deep-equal';
import type { Dose } from '../../types/history.type';
import type { DateRange, LocalDate } from '../../types/primitive.type';
import type { Phase } from '../../types/schedule.type';
import type {
  Supplement,
  SupplementRevision,
} from '../../types/supplement.type';
import { addDays } from '../common/localDate';
import { isInUseOnDate } from '../schedule/dueDays';
import { getPhasePosition } from '../schedule/phases';
import { getPeriodDayCount } from '../schedule/schedule';
import { hasSameLabelAmounts } from '../supplements/labelCorrections';
import { getRevisionOnDate } from '../supplements/revisions';

/** A label and the phase that applies with it. `phase` is null when as needed. */
export interface Usage {
  revision: SupplementRevision;
  phase: Phase | null;
}

/** Consecutive use of a supplement with one label and dose. A pause does not end it. */
export interface UsagePeriod extends Usage, DateRange {
  doses: Dose[];
}

export interface DayDoses {
  date: LocalDate;
  dosesBySupplementId: Partial<Record<string, Dose[]>>;
}

export function getUsage(revision: SupplementRevision, date: LocalDate): Usage {
  const { schedule } = revision;
  return {
    revision,
    phase: schedule && getPhasePosition(schedule, date).phase,
  };
}

/** The fields of `phase` that determine how much is taken. */
function getDosage(phase: Phase | null): unknown[] {
  if (!phase) {
    return [];
  }
  return [
    phase.doseSlots.map(({ units }) => units).sort(),
    getPeriodDayCount(phase),
    phase.type === 'weekdays' && phase.weekdays.length,
    phase.type === 'cycle' && phase.cycleOnDays,
  ];
}

/** Ignores the times of day, and which weekdays are due. */
export function isSameUsage(left: Usage, right: Usage): boolean {
  if (left.revision === right.revision && left.phase === right.phase) {
    return true;
  }
  return (
    left.revision.servingUnitLabel === right.revision.servingUnitLabel &&
    hasSameLabelAmounts(left.revision, right.revision) &&
    isDeepEqual(getDosage(left.phase), getDosage(right.phase))
  );
}

/** `days` are in ascending order. Each period has the schedule of its last date. */
export function listUsagePeriods(
  supplement: Supplement,
  days: readonly DayDoses[],
): UsagePeriod[] {
  const periods: UsagePeriod[] = [];
  const addUsage = (
    revision: SupplementRevision,
    date: LocalDate,
    doses: Dose[],
  ): void => {
    const usage = getUsage(revision, date);
    // On the date of an edit, doses of the old and the new revision can alternate.
    const period = periods.findLast(
      candidate =>
        (candidate === periods.at(-1) ||
          candidate.endDate >= addDays(date, -1)) &&
        isSameUsage(candidate, usage),
    );
    if (period) {
      Object.assign(period, usage, { endDate: date });
      period.doses.push(...doses);
    } else {
      periods.push({ ...usage, startDate: date, endDate: date, doses });
    }
  };

  for (const { date, dosesBySupplementId } of days) {
    const ownDoses = dosesBySupplementId[supplement.id] ?? [];
    ownDoses.forEach(dose => addUsage(dose.revision, date, [dose]));
    if (ownDoses.length === 0 && isInUseOnDate(supplement, date)) {
      addUsage(getRevisionOnDate(supplement, date), date, []);
    }
  }
  return periods;
}
