import { minBy } from 'es-toolkit/array';
import type { Dose, DoseLog } from '../../types/history.type';
import type {
  LocalDate,
  LocalDateTime,
  LocalTime,
} from '../../types/primitive.type';
import type { DoseSlot, Schedule } from '../../types/schedule.type';
import type { Supplement } from '../../types/supplement.type';
import { toMinuteOfDay } from '../common/localTime';
import { listDueSlots } from '../schedule/dueDays';
import { getPhasePosition, mapPhaseSlots } from '../schedule/phases';
import { getLatestRevision } from '../supplements/revisions';
import { getPlannedTime, listDoses } from './doses';

function listPhaseSlots(schedule: Schedule, date: LocalDate): DoseSlot[] {
  return getPhasePosition(schedule, date).phase.doseSlots;
}

/** How a slot of a changed schedule can continue a logged dose, best match first. */
const SLOT_MATCHERS: ((doseSlot: DoseSlot, dose: Dose) => boolean)[] = [
  (doseSlot, dose) => doseSlot.time === getPlannedTime(dose),
  (doseSlot, dose) => doseSlot.id === dose.id,
  // A slot that was not planned when the dose was logged replaces the dose's removed slot.
  (doseSlot, { revision: { schedule }, plannedDate }) =>
    !schedule ||
    listPhaseSlots(schedule, plannedDate).every(({ id }) => id !== doseSlot.id),
];

function swapSlotIds(
  doseSlots: readonly DoseSlot[],
  leftId: string,
  rightId: string,
): DoseSlot[] {
  const swappedIds = { [leftId]: rightId, [rightId]: leftId };
  return doseSlots.map(doseSlot => ({
    ...doseSlot,
    id: swappedIds[doseSlot.id] ?? doseSlot.id,
  }));
}

/** Gives the id of each logged dose to the slot that continues it, so that the slot is not due again. */
function assignLoggedSlotIds(
  initialSchedule: Schedule,
  loggedDoses: readonly Dose[],
): Schedule {
  const assignedIds = new Set<string>();
  let schedule = initialSchedule;
  for (const matchesDose of SLOT_MATCHERS) {
    for (const dose of loggedDoses.filter(({ id }) => !assignedIds.has(id))) {
      const plannedMinute = toMinuteOfDay(getPlannedTime(dose));
      const nearestSlot = minBy(
        listPhaseSlots(schedule, dose.plannedDate).filter(
          doseSlot =>
            !assignedIds.has(doseSlot.id) && matchesDose(doseSlot, dose),
        ),
        ({ time }) => Math.abs(toMinuteOfDay(time) - plannedMinute),
      );
      if (nearestSlot) {
        schedule = mapPhaseSlots(schedule, doseSlots =>
          swapSlotIds(doseSlots, nearestSlot.id, dose.id),
        );
        assignedIds.add(dose.id);
      }
    }
  }
  return schedule;
}

function preserveLoggedSlots(
  changed: Supplement,
  previousDoses: readonly Dose[],
): Supplement {
  const revision = getLatestRevision(changed);
  if (!revision.schedule) {
    return changed;
  }
  const schedule = assignLoggedSlotIds(
    revision.schedule,
    previousDoses.filter(({ doseSlot, doseLog }) => doseSlot && doseLog),
  );
  return {
    ...changed,
    revisions: [...changed.revisions.slice(0, -1), { ...revision, schedule }],
  };
}

/** A slot whose time has passed is optional, unless it was already required at that time. */
function markOptionalSlots(
  changed: Supplement,
  previousDoses: readonly Dose[],
  now: LocalDateTime,
): Supplement {
  const requiredTimes = previousDoses
    .filter(({ doseSlot, isOptional }) => doseSlot && !isOptional)
    .map(getPlannedTime);
  const wasOptional = (time: LocalTime): boolean =>
    changed.optionalSlots.some(
      slot => slot.date === now.date && slot.time === time,
    );
  const todaySlots = listDueSlots(changed, now.date)
    .filter(
      ({ time }) =>
        time < now.time && (wasOptional(time) || !requiredTimes.includes(time)),
    )
    .map(({ time }) => ({ date: now.date, time }));
  return {
    ...changed,
    optionalSlots: [
      ...changed.optionalSlots.filter(({ date }) => date !== now.date),
      ...todaySlots,
    ],
  };
}

/**
 * Fits an addition, edit or resumption into the day in progress. `previous` is
 * the supplement before the change, or undefined for a new one.
 */
export function reconcileWithToday(
  previous: Supplement | undefined,
  changed: Supplement,
  { now, todayLogs }: { now: LocalDateTime; todayLogs: readonly DoseLog[] },
): Supplement {
  const previousDoses = previous
    ? listDoses([previous], now.date, todayLogs)
    : [];
  const hasNewRevision =
    changed.revisions.length !== previous?.revisions.length;
  return markOptionalSlots(
    hasNewRevision ? preserveLoggedSlots(changed, previousDoses) : changed,
    previousDoses,
    now,
  );
}
