import { memo, useMemo, type ReactElement } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import type { EditorControl } from '../../forms/editorForm';
import { createScheduleFormSchema } from '../../forms/scheduleForm';
import { createNextDoseSlot } from '../../forms/scheduleValues';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { Supplement } from '../../types/supplement.type';
import { ChipGroup } from '../Controls/ChipGroup';
import { Caption } from '../Display/AppText';
import { Card } from '../Display/Card';
import { Section } from '../Display/Section';
import { FieldRow } from '../Form/FieldRow';
import { StepperField } from '../Form/StepperField';
import { DoseSlotCard, SLOTS_NAME } from './DoseSlotCard';
import { PastDatesNotice } from './PastDatesNotice';
import { ScheduleDates } from './ScheduleDates';
import { SchedulePreview } from './SchedulePreview';
import { WeekdaysField } from './WeekdaysField';

const TYPE_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Days of the week' },
  { value: 'interval', label: 'Every few days' },
  { value: 'cycle', label: 'Cycle' },
  { value: 'asNeeded', label: 'As needed' },
] as const;

interface ScheduleEditorProps {
  control: EditorControl;
  /** Undefined for a new supplement. */
  supplement: Supplement | undefined;
}

export const ScheduleEditor = memo(function ScheduleEditor({
  control,
  supplement,
}: ScheduleEditorProps): ReactElement {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const { field: typeField } = useController({
    control,
    name: 'content.schedule.type',
  });
  const values = useWatch({ control, name: 'content.schedule' });
  const schema = useMemo(() => createScheduleFormSchema(locale), [locale]);
  const schedule = schema.safeParse(values).data;
  const type = typeField.value;
  const isScheduled = type !== 'asNeeded';
  const dayCountProps = { control, inputMode: 'numeric' } as const;
  const slots = useFieldArray({ control, name: SLOTS_NAME });
  const addSlotAction = {
    label: 'Add a time',
    onPress: () => slots.append(createNextDoseSlot(values.doseSlots)),
  };
  return (
    <Section title="Schedule" action={isScheduled ? addSlotAction : undefined}>
      <ChipGroup
        label="Schedule"
        options={TYPE_OPTIONS}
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
          {type === 'weekdays' && <WeekdaysField control={control} />}
          {type === 'interval' && (
            <StepperField
              {...dayCountProps}
              name="content.schedule.intervalDays"
              label="Days from one dose to the next"
            />
          )}
          {type === 'cycle' && (
            <FieldRow>
              <StepperField
                {...dayCountProps}
                name="content.schedule.cycleOnDays"
                label="Days on"
              />
              <StepperField
                {...dayCountProps}
                name="content.schedule.cycleOffDays"
                label="Days off"
              />
            </FieldRow>
          )}
          {schedule && <SchedulePreview schedule={schedule} today={today} />}
        </Card>
      )}
      {isScheduled &&
        slots.fields.map(({ id }, index) => (
          <DoseSlotCard
            key={id}
            control={control}
            index={index}
            onRemove={slots.fields.length > 1 ? slots.remove : undefined}
          />
        ))}
      {isScheduled && <ScheduleDates control={control} today={today} />}
      {isScheduled && (
        <PastDatesNotice
          supplement={supplement}
          startDate={values.startDate}
          endDate={values.endDate}
        />
      )}
    </Section>
  );
});
