import { getMonth } from '../../domain/common/localDate';
import { isValidNutrientAmount } from '../../domain/nutrients/nutrientIntake';
import {
  getLatestRevision,
  listSlotIds,
} from '../../domain/supplements/revisions';
import type {
  DoseLog,
  HistoryDay,
  HistoryMonth,
} from '../../types/history.type';
import type { LocalDate, LocalMonth } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';

// The rules that span several records, which a schema of one record cannot check.
// Each `find` function returns a phrase for the user, or undefined.

/** Per supplement id, the ids of its slots. */
type SlotIdsBySupplement = Map<string, string[]>;

function hasDuplicates(values: readonly string[]): boolean {
  return new Set(values).size < values.length;
}

function findRevisionInconsistency(supplement: Supplement): string | undefined {
  const { name, revisions, archivedAt } = supplement;
  const dates = revisions.map(({ effectiveFrom }) => effectiveFrom);
  if (dates.some((date, index) => date <= (dates[index - 1] ?? ''))) {
    return `the changes to “${name}” are out of order`;
  }
  if (
    (archivedAt !== null) !==
    (getLatestRevision(supplement).status === 'deleted')
  ) {
    return `“${name}” is both deleted and in use`;
  }
  if (
    revisions.some(
      ({ schedule }) =>
        schedule && hasDuplicates(schedule.doseSlots.map(({ id }) => id)),
    )
  ) {
    return `“${name}” lists a dose time twice`;
  }
  const invalidRow = revisions
    .flatMap(({ nutrients }) => nutrients)
    .find(row => !isValidNutrientAmount(row));
  return (
    invalidRow &&
    `“${name}” has an amount of “${invalidRow.nutrientId}” that can’t be counted`
  );
}

export function findSupplementInconsistency(
  supplements: readonly Supplement[],
): string | undefined {
  if (
    hasDuplicates(
      supplements.flatMap(supplement => [
        supplement.id,
        ...listSlotIds(supplement),
      ]),
    )
  ) {
    return 'a supplement or one of its dose times appears twice';
  }
  return supplements.map(findRevisionInconsistency).find(Boolean);
}

function findDayInconsistency(
  date: LocalDate,
  { doseLogs, stockEvents }: HistoryDay,
  slotIds: SlotIdsBySupplement,
): string | undefined {
  const hasUnknownSlot = ({ supplementId, doseSlotId }: DoseLog): boolean =>
    doseSlotId !== null && !slotIds.get(supplementId)?.includes(doseSlotId);
  const hasForeignSlot = (doseLog: DoseLog): boolean =>
    hasUnknownSlot(doseLog) &&
    [...slotIds.values()].flat().some(id => id === doseLog.doseSlotId);

  if (
    [...doseLogs, ...stockEvents].some(
      ({ supplementId }) => !slotIds.has(supplementId),
    )
  ) {
    return `a record of ${date} belongs to a supplement that is missing`;
  }
  if (doseLogs.some(hasForeignSlot)) {
    return `a dose of ${date} belongs to two supplements`;
  }
  if (doseLogs.some(({ plannedDate }) => plannedDate !== date)) {
    return `a dose under ${date} has another date`;
  }
  if (
    doseLogs.some(
      ({ status, takenAt }) => (status === 'taken') === (takenAt === null),
    )
  ) {
    return `a dose of ${date} is both taken and not taken`;
  }
  const ids = doseLogs.flatMap(({ id, doseSlotId }) =>
    doseSlotId ? [id, doseSlotId] : id,
  );
  return hasDuplicates(ids) ? `a dose of ${date} is logged twice` : undefined;
}

export function findHistoryInconsistency(
  month: LocalMonth,
  historyMonth: HistoryMonth,
  supplements: readonly Supplement[],
): string | undefined {
  const slotIds = new Map(
    supplements.map(supplement => [supplement.id, listSlotIds(supplement)]),
  );
  return Object.entries(historyMonth)
    .map(([date, day]) =>
      getMonth(date) === month
        ? findDayInconsistency(date, day, slotIds)
        : `${date} is filed under the month ${month}`,
    )
    .find(Boolean);
}
