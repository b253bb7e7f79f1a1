import { difference } from 'es-toolkit/array';
import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { countDaysBetween } from '../../domain/common/localDate';
import {
  listPhasePeriods,
  type PhasePeriod,
} from '../../domain/schedule/phases';
import type { EditorForm } from '../../forms/editorForm';
import {
  appendPhase,
  listInvalidPhaseIndexes,
  listPhaseValues,
  removePhase,
} from '../../forms/phaseValues';
import { getScheduleFormSchema } from '../../forms/scheduleForm';
import type { ScheduleValues } from '../../forms/scheduleValues';
import type { LocalDate } from '../../types/primitive.type';
import type { Schedule } from '../../types/schedule.type';
import { useLocale } from '../app/useLocale';

export interface Phases {
  values: ScheduleValues;
  /** Null when as needed, and undefined while a field is invalid. */
  schedule: Schedule | null | undefined;
  /** Of the last valid input, so that the rows above a field keep their height during typing. */
  periods: PhasePeriod[];
  phaseCount: number;
  /** The phases whose fields are shown, in ascending order. They include every phase with an error. */
  openIndexes: number[];
  togglePhase: (phaseIndex: number) => void;
  addPhase: () => void;
  deletePhase: (phaseIndex: number) => void;
}

export function usePhases(
  { control, getValues, reset }: EditorForm,
  today: LocalDate,
): Phases {
  const locale = useLocale();
  const values = useWatch({ control, name: 'content.schedule' });
  const { errors } = useFormState({ control });
  const schema = getScheduleFormSchema(locale);
  const schedule = schema.safeParse(values).data;
  const phaseCount = listPhaseValues(values).length;

  const [periods, setPeriods] = useState<PhasePeriod[]>([]);
  const latestPeriods = schedule?.laterPhases && listPhasePeriods(schedule);
  if (latestPeriods && !isDeepEqual(latestPeriods, periods)) {
    setPeriods(latestPeriods);
  }

  // Stored rather than derived, so that a phase stays open when its error is corrected.
  const [openIndexes, setOpenIndexes] = useState<number[]>([]);
  const hiddenInvalidIndexes = difference(
    listInvalidPhaseIndexes(errors.content?.schedule ?? {}, phaseCount),
    openIndexes,
  );
  if (hiddenInvalidIndexes.length > 0) {
    setOpenIndexes([...openIndexes, ...hiddenInvalidIndexes].sort());
  }

  /** `reset` rather than `setValue`, because it also rebuilds the nested field arrays. */
  const replaceValues = (scheduleValues: ScheduleValues): void => {
    const editorValues = getValues();
    reset(
      {
        ...editorValues,
        content: { ...editorValues.content, schedule: scheduleValues },
      },
      { keepDefaultValues: true, keepIsSubmitted: true, keepSubmitCount: true },
    );
    setPeriods([]);
  };

  return {
    values,
    schedule,
    periods,
    phaseCount,
    openIndexes,
    togglePhase: phaseIndex =>
      setOpenIndexes(openIndexes.includes(phaseIndex) ? [] : [phaseIndex]),
    addPhase() {
      const lastPeriod = phaseCount > 1 ? periods.at(-1) : undefined;
      const elapsedDayCount = countDaysBetween(
        (lastPeriod ?? values).startDate,
        today,
      );
      replaceValues(appendPhase(values, elapsedDayCount));
      setOpenIndexes([phaseCount]);
    },
    deletePhase(phaseIndex) {
      setOpenIndexes([]);
      replaceValues(removePhase(values, phaseIndex));
    },
  };
}
