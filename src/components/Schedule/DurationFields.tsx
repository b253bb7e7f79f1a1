import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  DURATION_UNITS,
  type DurationUnit,
} from '../../domain/common/duration';
import type { EditorControl } from '../../forms/editorForm';
import type { PhaseName } from '../../forms/phaseValues';
import { SegmentedControl } from '../Controls/SegmentedControl';
import { Field } from '../Form/Field';
import { FieldRow } from '../Form/FieldRow';
import { StepperField } from '../Form/StepperField';

const UNIT_LABELS: Record<DurationUnit, string> = {
  day: 'Days',
  week: 'Weeks',
};
const UNIT_OPTIONS = DURATION_UNITS.map(value => ({
  value,
  label: UNIT_LABELS[value],
}));

export function CycleFields({
  control,
  phaseName,
}: {
  control: EditorControl;
  phaseName: PhaseName;
}): ReactElement {
  const onName = `${phaseName}.cycleOnCount` as const;
  const offName = `${phaseName}.cycleOffCount` as const;
  const { field } = useController({
    control,
    name: `${phaseName}.cycleUnit`,
    rules: { deps: [onName, offName] },
  });
  const unitLabel = UNIT_LABELS[field.value];
  return (
    <>
      <SegmentedControl
        label="Cycle unit"
        options={UNIT_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldRow>
        <StepperField
          control={control}
          name={onName}
          label={`${unitLabel} on`}
          inputMode="numeric"
        />
        <StepperField
          control={control}
          name={offName}
          label={`${unitLabel} off`}
          inputMode="numeric"
        />
      </FieldRow>
    </>
  );
}

/** The duration of the phase at `phaseIndex`, which is not the last. */
export function PhaseDurationFields({
  control,
  phaseIndex,
  label,
}: {
  control: EditorControl;
  phaseIndex: number;
  label: string;
}): ReactElement {
  const name =
    `content.schedule.laterPhases.${phaseIndex}.startsAfter` as const;
  const { field } = useController({
    control,
    name: `${name}.unit`,
    rules: { deps: `${name}.count` },
  });
  return (
    <FieldRow>
      <StepperField
        control={control}
        name={`${name}.count`}
        label={label}
        inputMode="numeric"
      />
      <Field label="Counted in">
        <SegmentedControl
          label="Counted in"
          options={UNIT_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
    </FieldRow>
  );
}
