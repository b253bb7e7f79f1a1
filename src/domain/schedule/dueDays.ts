import type { DateRange, LocalDate } from '../../types/primitive.type';
import type { DoseSlot } from '../../types/schedule.type';
import type { Supplement } from '../../types/supplement.type';
import { containsDate, listDates } from '../common/localDate';
import {
  findRevisionOnDate,
  getLatestRevision,
} from '../supplements/revisions';
import { getResumeDate, isPausedOnDate } from './pauses';
import { listScheduledSlots } from './schedule';

export interface DueDay {
  date: LocalDate;
  doseSlots: DoseSlot[];
}

export function listDueSlots(
  supplement: Supplement,
  date: LocalDate,
): DoseSlot[] {
  const schedule = findRevisionOnDate(supplement, date)?.schedule;
  return schedule && !isPausedOnDate(supplement, date)
    ? listScheduledSlots(schedule, date)
    : [];
}

/** The dates of `range` on which `supplement` is due, in ascending order. */
export function listDueDays(
  supplement: Supplement,
  range: DateRange,
): DueDay[] {
  return listDates(range)
    .map(date => ({ date, doseSlots: listDueSlots(supplement, date) }))
    .filter(({ doseSlots }) => doseSlots.length > 0);
}

/** True when `supplement` is not paused on `date`, and is as needed or within its schedule's dates. */
export function isInUseOnDate(
  supplement: Supplement,
  date: LocalDate,
): boolean {
  const revision = findRevisionOnDate(supplement, date);
  return (
    revision !== undefined &&
    !isPausedOnDate(supplement, date) &&
    (revision.schedule === null || containsDate(revision.schedule, date))
  );
}

export function hasEnded(supplement: Supplement, today: LocalDate): boolean {
  return (getLatestRevision(supplement).schedule?.endDate ?? today) < today;
}

/** False when `supplement` has ended, is deleted or is paused without an end date. */
export function isOngoing(supplement: Supplement, today: LocalDate): boolean {
  return (
    supplement.archivedAt === null &&
    getResumeDate(supplement, today) !== null &&
    !hasEnded(supplement, today)
  );
}
