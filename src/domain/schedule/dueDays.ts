import type { DateRange } from '../../types/primitive.type';
import type { DoseSlot, Schedule } from '../../types/schedule.type';
import type { Supplement } from '../../types/supplement.type';
import { getOrCreate } from '../common/collections';
import { toDayNumber } from '../common/localDate';
import { getActiveSchedule } from '../supplements/revisions';
import { createDuePredicate } from './schedule';

/** The inclusive day numbers during which one schedule is in force. */
export interface ScheduleSpan {
  schedule: Schedule;
  firstDayNumber: number;
  /** Infinity when the schedule has no end. */
  lastDayNumber: number;
  isDue: (dayNumber: number) => boolean;
}

export interface DueDay {
  dayNumber: number;
  doseSlots: DoseSlot[];
}

const spanCache = new WeakMap<Supplement, ScheduleSpan[]>();

function createScheduleSpans({ revisions }: Supplement): ScheduleSpan[] {
  return revisions.flatMap((revision, index) => {
    const schedule = getActiveSchedule(revision);
    if (!schedule) {
      return [];
    }
    const nextRevision = revisions[index + 1];
    return {
      schedule,
      firstDayNumber: Math.max(
        toDayNumber(revision.effectiveFrom),
        toDayNumber(schedule.startDate),
      ),
      lastDayNumber: Math.min(
        nextRevision ? toDayNumber(nextRevision.effectiveFrom) - 1 : Infinity,
        schedule.endDate ? toDayNumber(schedule.endDate) : Infinity,
      ),
      isDue: createDuePredicate(schedule),
    };
  });
}

/** In ascending order, without overlaps. */
export function listScheduleSpans(supplement: Supplement): ScheduleSpan[] {
  return getOrCreate(spanCache, supplement, () =>
    createScheduleSpans(supplement),
  );
}

export function listDueSlots(
  supplement: Supplement,
  dayNumber: number,
): DoseSlot[] {
  const span = listScheduleSpans(supplement).find(
    ({ firstDayNumber, lastDayNumber }) =>
      firstDayNumber <= dayNumber && dayNumber <= lastDayNumber,
  );
  return span?.isDue(dayNumber) ? span.schedule.doseSlots : [];
}

/** The days of `range` on which `supplement` is due, in ascending order. */
export function listDueDays(
  supplement: Supplement,
  range: DateRange,
): DueDay[] {
  const dueDays: DueDay[] = [];
  const lastDayNumber = toDayNumber(range.endDate);
  for (
    let dayNumber = toDayNumber(range.startDate);
    dayNumber <= lastDayNumber;
    dayNumber += 1
  ) {
    const doseSlots = listDueSlots(supplement, dayNumber);
    if (doseSlots.length > 0) {
      dueDays.push({ dayNumber, doseSlots });
    }
  }
  return dueDays;
}
