import type { ClockReading } from '../../../types/primitive.type';
import type { Supplement } from '../../../types/supplement.type';
import { listDoseSlots, mapPhaseSlots } from '../../schedule/phases';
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
    if (
      !revision.schedule ||
      !listDoseSlots(revision.schedule).some(({ id }) => newTimes.has(id))
    ) {
      return supplement;
    }
    const schedule = mapPhaseSlots(revision.schedule, doseSlots =>
      sortDoseSlots(
        doseSlots.map(doseSlot => ({
          ...doseSlot,
          time: newTimes.get(doseSlot.id) ?? doseSlot.time,
        })),
      ),
    );
    return addRevision(supplement, { schedule }, reading);
  });
}
