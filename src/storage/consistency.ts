import { uniq } from 'es-toolkit/array';
import isDeepEqual from 'fast-deep-equal';
import { getMonth } from '../domain/common/localDate';
import { isValidNutrientAmount } from '../domain/nutrients/nutrientIntake';
import { sortPauses } from '../domain/schedule/pauses';
import { listDoseSlots } from '../domain/schedule/phases';
import type { DoseLog } from '../types/history.type';
import type { LocalDate, LocalMonth } from '../types/primitive.type';
import type { Schedule } from '../types/schedule.type';
import type { Supplement } from '../types/supplement.type';
import type { UserData } from '../types/userData.type';

// The rules that span several records, which a schema of one record cannot check.
// Each `find` function returns a phrase for the user, or undefined.

/** The fields that the days of every format version share. */
export interface RecordedDay {
  doseLogs: Omit<DoseLog, 'revisionIndex'>[];
  stockEvents: { supplementId: string }[];
}

interface ScheduledRecord {
  id: string;
  revisions: { schedule: Schedule | null }[];
}

function listSlotIds({ revisions }: ScheduledRecord): string[] {
  return uniq(
    revisions.flatMap(({ schedule }) =>
      listDoseSlots(schedule).map(({ id }) => id),
    ),
  );
}

function hasDuplicates(values: readonly string[]): boolean {
  return new Set(values).size < values.length;
}

export function findRevisionInconsistency(
  supplement: Supplement,
): string | undefined {
  const { name, revisions, pauses, archivedAt } = supplement;
  if (supplement.id in Object.prototype) {
    return `“${name}” has a reserved identifier`;
  }
  if (archivedAt !== null && pauses.every(({ endDate }) => endDate !== null)) {
    return `“${name}” is both deleted and in use`;
  }
  if (!isDeepEqual(pauses, sortPauses(pauses))) {
    return `“${name}” lists its pauses out of order`;
  }
  if (
    revisions.some(({ schedule }) =>
      hasDuplicates(listDoseSlots(schedule).map(({ id }) => id)),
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

export function findDuplicateIds(
  supplements: readonly ScheduledRecord[],
): string | undefined {
  const ids = supplements.flatMap(supplement => [
    supplement.id,
    ...listSlotIds(supplement),
  ]);
  return hasDuplicates(ids)
    ? 'a supplement or one of its dose times appears twice'
    : undefined;
}

export function findSupplementInconsistency({
  supplements,
  stocks,
}: Pick<UserData, 'supplements' | 'stocks'>): string | undefined {
  const findEntryInconsistency = ([id, supplement]: [string, Supplement]):
    string | undefined =>
    id === supplement.id && id in stocks
      ? findRevisionInconsistency(supplement)
      : `“${supplement.name}” has no stock record of its own`;
  return (
    findDuplicateIds(Object.values(supplements)) ??
    Object.entries(supplements).map(findEntryInconsistency).find(Boolean)
  );
}

function findDayInconsistency(
  date: LocalDate,
  { doseLogs, stockEvents }: RecordedDay,
  ownerIds: Map<string | null, string>,
): string | undefined {
  const hasMismatchedSlot = ({
    supplementId,
    doseSlotId,
  }: RecordedDay['doseLogs'][number]): boolean =>
    (ownerIds.get(doseSlotId) ?? supplementId) !== supplementId;
  const hasUnknownOwner = ({
    supplementId,
  }: {
    supplementId: string;
  }): boolean => ownerIds.get(supplementId) !== supplementId;

  if (doseLogs.some(hasUnknownOwner) || stockEvents.some(hasUnknownOwner)) {
    return `a record of ${date} belongs to a supplement that is missing`;
  }
  if (doseLogs.some(hasMismatchedSlot)) {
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
  historyMonth: Record<LocalDate, RecordedDay>,
  supplements: Record<string, Supplement>,
): string | undefined {
  // The supplement id for each supplement id and slot id.
  const ownerIds = new Map<string | null, string>(
    Object.values(supplements).flatMap(supplement =>
      [supplement.id, ...listSlotIds(supplement)].map(
        id => [id, supplement.id] as const,
      ),
    ),
  );
  return Object.entries(historyMonth)
    .map(([date, day]) =>
      getMonth(date) === month
        ? findDayInconsistency(date, day, ownerIds)
        : `${date} is filed under the month ${month}`,
    )
    .find(Boolean);
}
