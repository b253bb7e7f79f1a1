import { uniq } from 'es-toolkit/array';
import type { LocalDate } from '../../types/primitive.type';
import type { Schedule } from '../../types/schedule.type';
import type {
  Supplement,
  SupplementRevision,
} from '../../types/supplement.type';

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

export function getFirstRevision(supplement: Supplement): SupplementRevision {
  return getRevisionAt(supplement, 0);
}

/** The revision that an edit starts from. It may take effect only tomorrow. */
export function getLatestRevision(supplement: Supplement): SupplementRevision {
  return getRevisionAt(supplement, -1);
}

/**
 * The revision in force on `date`. Before the first revision it returns that
 * one, so that a log of an earlier date still has a label.
 */
export function getRevisionOnDate(
  supplement: Supplement,
  date: LocalDate,
): SupplementRevision {
  let index = supplement.revisions.length - 1;
  while (index > 0 && getRevisionAt(supplement, index).effectiveFrom > date) {
    index -= 1;
  }
  return getRevisionAt(supplement, index);
}

/** True when the doses of `date` are in the unit of the stock: that of the latest revision. */
export function isInStockUnit(
  supplement: Supplement,
  date: LocalDate,
): boolean {
  return (
    getRevisionOnDate(supplement, date).servingUnitLabel ===
    getLatestRevision(supplement).servingUnitLabel
  );
}

/** Null when the revision is paused, deleted or "as needed". */
export function getActiveSchedule(
  revision: SupplementRevision,
): Schedule | null {
  return revision.status === 'active' ? revision.schedule : null;
}

/** The id of every slot of every revision. */
export function listSlotIds({ revisions }: Supplement): string[] {
  return uniq(
    revisions.flatMap(
      ({ schedule }) => schedule?.doseSlots.map(({ id }) => id) ?? [],
    ),
  );
}

/** Appends `revision`, replacing those effective on or after its date. */
export function addRevision(
  supplement: Supplement,
  revision: SupplementRevision,
): Supplement {
  const earlierRevisions = supplement.revisions.filter(
    ({ effectiveFrom }) => effectiveFrom < revision.effectiveFrom,
  );
  return { ...supplement, revisions: [...earlierRevisions, revision] };
}
