import { difference } from 'es-toolkit/array';
import type { LocalDate } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { getEarlierDate } from '../common/localDate';

/** The first date whose due slots can differ between `previous` and `changed`. It is no later than `today`. */
export function getFirstChangedDate(
  previous: Supplement | undefined,
  changed: Supplement,
  today: LocalDate,
): LocalDate {
  const listPauseStarts = (supplement?: Supplement): LocalDate[] =>
    supplement?.pauses.map(({ startDate }) => startDate) ?? [];
  return [
    ...changed.revisions
      .slice(previous?.revisions.length)
      .map(({ effectiveFrom }) => effectiveFrom),
    ...difference(listPauseStarts(changed), listPauseStarts(previous)),
  ].reduce(getEarlierDate, today);
}
