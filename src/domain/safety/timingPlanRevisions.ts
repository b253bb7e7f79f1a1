import type { DoseLog } from '../../types/history.type';
import type { LocalDate, LocalDateTime } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { addDays } from '../common/localDate';
import { listDoses } from '../doses/doses';
import { sortDoseSlots } from '../schedule/schedule';
import { addRevision, getLatestRevision } from '../supplements/revisions';
import type { TimingPlan } from './timingPlanner';
import { listDoseConflicts } from './timingTips';

/** Gives each supplement with a moved slot a new revision, and returns the others as they are. */
export function applyTimingPlan(
  supplements: readonly Supplement[],
  { moves }: TimingPlan,
  effectiveFrom: LocalDate,
): Supplement[] {
  const newTimes = new Map(
    moves.map(({ slot, toTime }) => [slot.doseSlot.id, toTime]),
  );
  return supplements.map(supplement => {
    const revision = getLatestRevision(supplement);
    if (!revision.schedule?.doseSlots.some(({ id }) => newTimes.has(id))) {
      return supplement;
    }
    const doseSlots = revision.schedule.doseSlots.map(doseSlot => ({
      ...doseSlot,
      time: newTimes.get(doseSlot.id) ?? doseSlot.time,
    }));
    const schedule = {
      ...revision.schedule,
      doseSlots: sortDoseSlots(doseSlots),
    };
    return addRevision(supplement, { ...revision, effectiveFrom, schedule });
  });
}

function listConflictKeys(
  supplements: readonly Supplement[],
  date: LocalDate,
  doseLogs: readonly DoseLog[],
): string[] {
  return listDoseConflicts(listDoses(supplements, date, doseLogs)).map(
    ({ rule, doses }) => [rule.id, ...doses.map(({ id }) => id).sort()].join(),
  );
}

/**
 * The whole plan starts on one date, since half of it could conflict with the
 * rest. That date is tomorrow when starting today would change a product that is
 * already logged or has a pending edit, make an upcoming dose overdue, or
 * conflict with a taken dose.
 */
export function getTimingPlanStartDate(
  supplements: readonly Supplement[],
  plan: TimingPlan,
  { now, todayLogs }: { now: LocalDateTime; todayLogs: readonly DoseLog[] },
): LocalDate {
  const isAnyMoveBlocked = plan.moves.some(
    ({ slot, toTime }) =>
      slot.revision.effectiveFrom > now.date ||
      todayLogs.some(
        ({ supplementId }) => supplementId === slot.supplement.id,
      ) ||
      (toTime < now.time && now.time <= slot.doseSlot.time),
  );
  const keysBefore = listConflictKeys(supplements, now.date, todayLogs);
  const keysAfter = listConflictKeys(
    applyTimingPlan(supplements, plan, now.date),
    now.date,
    todayLogs,
  );
  const hasNewConflict = keysAfter.some(key => !keysBefore.includes(key));
  return isAnyMoveBlocked || hasNewConflict ? addDays(now.date, 1) : now.date;
}
