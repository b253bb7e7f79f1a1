import { range } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object/omit';
import type { FieldErrors } from 'react-hook-form';
import { DAYS_PER_WEEK } from '../domain/common/localDate';
import { createId } from '../helpers/id.helper';
import {
  createDailyPhaseValues,
  toDurationValues,
  type DoseSlotValues,
  type PhaseValues,
  type ScheduleValues,
} from './scheduleValues';

/** The name under which the fields of a phase are registered in the editor's form. */
export type PhaseName =
  'content.schedule' | `content.schedule.laterPhases.${number}`;

export function getPhaseName(phaseIndex: number): PhaseName {
  return phaseIndex === 0
    ? 'content.schedule'
    : `content.schedule.laterPhases.${phaseIndex - 1}`;
}

export function listPhaseValues(values: ScheduleValues): PhaseValues[] {
  return [values, ...values.laterPhases];
}

/** The slots of every phase, each with the name of its amount field. */
export function listSlotFields(values: ScheduleValues): {
  slot: DoseSlotValues;
  unitsName: `${PhaseName}.doseSlots.${number}.units`;
}[] {
  return listPhaseValues(values).flatMap(({ doseSlots }, phaseIndex) =>
    doseSlots.map((slot, index) => ({
      slot,
      unitsName:
        `${getPhaseName(phaseIndex)}.doseSlots.${index}.units` as const,
    })),
  );
}

/**
 * Appends a daily phase with the first dose of the last phase. That phase has run
 * for `elapsedDayCount` days and gets one more week, so the change is in the future.
 */
export function appendPhase(
  values: ScheduleValues,
  elapsedDayCount: number,
): ScheduleValues {
  const doseSlots = (values.laterPhases.at(-1) ?? values).doseSlots
    .slice(0, 1)
    .map(slot => ({ ...slot, slotId: createId() }));
  const phase = {
    ...createDailyPhaseValues(doseSlots),
    startsAfter: toDurationValues(
      Math.max(elapsedDayCount, 0) + DAYS_PER_WEEK,
      'day',
    ),
  };
  return { ...values, laterPhases: [...values.laterPhases, phase] };
}

/** Every other phase keeps its duration. `values` has at least two phases. */
export function removePhase(
  values: ScheduleValues,
  phaseIndex: number,
): ScheduleValues {
  const precedingPhases = values.laterPhases.slice(0, phaseIndex);
  const removedPhase = precedingPhases.pop();
  const [nextPhase, ...remainingPhases] = values.laterPhases.slice(phaseIndex);
  if (!nextPhase) {
    return { ...values, laterPhases: precedingPhases };
  }
  if (!removedPhase) {
    return {
      ...values,
      ...omit(nextPhase, ['startsAfter']),
      laterPhases: remainingPhases,
    };
  }
  const movedPhase = { ...nextPhase, startsAfter: removedPhase.startsAfter };
  return {
    ...values,
    laterPhases: [...precedingPhases, movedPhase, ...remainingPhases],
  };
}

/** The indexes of the phases with an invalid field. A phase's duration is a field of the next phase. */
export function listInvalidPhaseIndexes(
  errors: FieldErrors<ScheduleValues>,
  phaseCount: number,
): number[] {
  const fieldNames = Object.keys(createDailyPhaseValues([]));
  return range(phaseCount).filter(index => {
    const phaseErrors = index === 0 ? errors : errors.laterPhases?.[index - 1];
    return (
      errors.laterPhases?.[index]?.startsAfter !== undefined ||
      fieldNames.some(name => name in (phaseErrors ?? {}))
    );
  });
}
