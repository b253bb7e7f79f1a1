import type { DoseLog } from '../../types/history.type';
import type { ClockReading, LocalDate } from '../../types/primitive.type';
import type {
  Supplement,
  SupplementRevision,
} from '../../types/supplement.type';
import { getEarlierDate, containsDate } from '../common/localDate';

function getRevisionAt(
  supplement: Supplement,
  index: number,
): SupplementRevision {
  const revision = supplement.revisions.at(index);
  if (!revision) {
    throw new Error(
      `Supplement "${supplement.id}" has no revision at index ${index}`,
    );
  }
  return revision;
}

/** The revision that an edit starts from. */
export function getLatestRevision(supplement: Supplement): SupplementRevision {
  return getRevisionAt(supplement, -1);
}

/** Falls back to the latest revision, which is all that remains of a damaged supplement. */
export function getLogRevision(
  supplement: Supplement,
  { revisionIndex }: DoseLog,
): SupplementRevision {
  return supplement.revisions[revisionIndex] ?? getLatestRevision(supplement);
}

/** The last revision that covers `date`. Undefined before the supplement's first date. */
export function findRevisionOnDate(
  { revisions }: Supplement,
  date: LocalDate,
): SupplementRevision | undefined {
  return revisions.findLast(
    ({ effectiveFrom, effectiveUntil }) =>
      effectiveFrom <= date && date <= (effectiveUntil ?? date),
  );
}

/** The revision of `date`, if its schedule has started and not ended on that date. */
export function findScheduledRevision(
  supplement: Supplement,
  date: LocalDate,
): SupplementRevision | undefined {
  const revision = findRevisionOnDate(supplement, date);
  return revision?.schedule && containsDate(revision.schedule, date)
    ? revision
    : undefined;
}

/** Falls back to the first revision, so that a dose of an earlier date still has a label. */
export function getRevisionOnDate(
  supplement: Supplement,
  date: LocalDate,
): SupplementRevision {
  return findRevisionOnDate(supplement, date) ?? getRevisionAt(supplement, 0);
}

/** The last revision that covers every date from `date` on, and all later ones. */
export function listRevisionsFrom(
  { revisions }: Supplement,
  date: LocalDate,
): SupplementRevision[] {
  const index = revisions.findLastIndex(
    ({ effectiveFrom, effectiveUntil }) =>
      effectiveFrom <= date && effectiveUntil === null,
  );
  return revisions.slice(Math.max(index, 0));
}

/** The earliest date that a revision covers. */
export function getFirstDate({ revisions }: Supplement): LocalDate {
  return revisions
    .map(({ effectiveFrom }) => effectiveFrom)
    .reduce(getEarlierDate);
}

/** True when `revision` counts in the unit of the stock: that of the latest revision. */
export function isInStockUnit(
  supplement: Supplement,
  revision: SupplementRevision,
): boolean {
  return (
    revision.servingUnitLabel === getLatestRevision(supplement).servingUnitLabel
  );
}

/** Appends a copy of the latest revision with `changes`, by default effective from `now.date`. */
export function addRevision(
  supplement: Supplement,
  changes: Partial<SupplementRevision>,
  { now, timestamp }: ClockReading,
): Supplement {
  const revision = {
    ...getLatestRevision(supplement),
    effectiveFrom: now.date,
    effectiveUntil: null,
    ...changes,
    createdAt: timestamp,
  };
  return {
    ...supplement,
    revisions: [...supplement.revisions, revision],
    updatedAt: timestamp,
  };
}
