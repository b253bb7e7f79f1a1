import type { DateRange } from '../../types/primitive.type';
import type {
  Supplement,
  SupplementRevision,
} from '../../types/supplement.type';
import { addDays } from '../common/localDate';

/** The dates on which `revision` is in force. */
interface RevisionPeriod extends DateRange {
  revision: SupplementRevision;
}

/** The periods that overlap `range`, clipped to it, oldest first. */
function listPeriods(
  { revisions }: Supplement,
  range: DateRange,
): RevisionPeriod[] {
  return revisions
    .map((revision, index) => {
      const { effectiveFrom } = revision;
      const nextDate = revisions[index + 1]?.effectiveFrom;
      return {
        revision,
        startDate:
          effectiveFrom > range.startDate ? effectiveFrom : range.startDate,
        endDate:
          nextDate && nextDate <= range.endDate
            ? addDays(nextDate, -1)
            : range.endDate,
      };
    })
    .filter(({ startDate, endDate }) => startDate <= endDate);
}

function isInUse({ revision, startDate, endDate }: RevisionPeriod): boolean {
  const { status, schedule } = revision;
  return (
    status === 'active' &&
    (schedule === null ||
      (schedule.startDate <= endDate &&
        (schedule.endDate ?? endDate) >= startDate))
  );
}

/** The revisions in force within `range`, oldest first. */
export function listRevisionsInRange(
  supplement: Supplement,
  range: DateRange,
): SupplementRevision[] {
  return listPeriods(supplement, range).map(({ revision }) => revision);
}

/** Those of `listRevisionsInRange` that were active, and as needed or within their schedule's dates. */
export function listRevisionsInUse(
  supplement: Supplement,
  range: DateRange,
): SupplementRevision[] {
  return listPeriods(supplement, range)
    .filter(isInUse)
    .map(({ revision }) => revision);
}
