import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import type { EditorControl } from '../../forms/editorForm';
import { getPhaseName } from '../../forms/phaseValues';
import {
  createNextDoseSlot,
  type PhaseValues,
} from '../../forms/scheduleValues';
import type { Option } from '../../types/option.type';
import { ChipGroup } from '../Controls/ChipGroup';
import { Caption } from '../Display/AppText';
import { Card } from '../Display/Card';
import { Section } from '../Display/Section';
import { StepperField } from '../Form/StepperField';
import { DoseSlotCard } from './DoseSlotCard';
import { CycleFields } from './DurationFields';
import { WeekdaysField } from './WeekdaysField';

const PATTERN_OPTIONS: Option<PhaseValues['type']>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Days of the week' },
  { value: 'interval', label: 'Every few days' },
  { value: 'cycle', label: 'Cycle' },
];
const TYPE_OPTIONS: typeof PATTERN_OPTIONS = [
  ...PATTERN_OPTIONS,
  { value: 'asNeeded', label: 'As needed' },
];

interface PhaseFieldsProps extends PropsWithChildren {
  control: EditorControl;
  phaseIndex: number;
  isOnlyPhase?: boolean;
  /** Shown below the fields of a pattern that is not daily. */
  preview?: ReactNode;
}

/** The pattern and doses of one phase, below `children`. */
export function PhaseFields({
  control,
  phaseIndex,
  isOnlyPhase = false,
  preview,
  children,
}: PhaseFieldsProps): ReactElement {
  const phaseName = getPhaseName(phaseIndex);
  const { field: typeField } = useController({
    control,
    name: `${phaseName}.type`,
  });
  const slots = useFieldArray({ control, name: `${phaseName}.doseSlots` });
  const slotValues = useWatch({ control, name: `${phaseName}.doseSlots` });
  const type = typeField.value;
  const isScheduled = type !== 'asNeeded';
  const addSlotAction = {
    label: 'Add a time',
    onPress: () => slots.append(createNextDoseSlot(slotValues)),
  };

  return (
    <Section
      title={isOnlyPhase ? 'Schedule' : `Phase ${phaseIndex + 1}`}
      action={isScheduled ? addSlotAction : undefined}
    >
      {children}
      <ChipGroup
        label="Schedule"
        options={isOnlyPhase ? TYPE_OPTIONS : PATTERN_OPTIONS}
        value={type}
        onChange={typeField.onChange}
      />
      {!isScheduled && (
        <Caption>
          It gets no reminders and doesn’t affect your streak. Log it from Today
          whenever you take it.
        </Caption>
      )}
      {isScheduled && type !== 'daily' && (
        <Card>
          {type === 'weekdays' && (
            <WeekdaysField control={control} phaseName={phaseName} />
          )}
          {type === 'interval' && (
            <StepperField
              control={control}
              name={`${phaseName}.intervalDays`}
              label="Days from one dose to the next"
              inputMode="numeric"
            />
          )}
          {type === 'cycle' && (
            <CycleFields control={control} phaseName={phaseName} />
          )}
          {preview}
        </Card>
      )}
      {isScheduled &&
        slots.fields.map(({ id }, index) => (
          <DoseSlotCard
            key={id}
            control={control}
            phaseName={phaseName}
            index={index}
            onRemove={slots.fields.length > 1 ? slots.remove : undefined}
          />
        ))}
    </Section>
  );
}
