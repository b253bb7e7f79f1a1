import type { ClockReading } from '../../../types/primitive.type';
import type { Supplement } from '../../../types/supplement.type';
import { sortDoseSlots } from '../../schedule/schedule';
import { addRevision, getLatestRevision } from '../../supplements/revisions';
import type { TimingPlan } from './timingPlanner';

/** Gives each supplement with a moved slot a new revision, and returns the others as they are. */
export function applyTimingPlan(
  supplements: readonly Supplement[],
  { moves }: TimingPlan,
  reading: ClockReading,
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
    return addRevision(supplement, { schedule }, reading);
  });
}
