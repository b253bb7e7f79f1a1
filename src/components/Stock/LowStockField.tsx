import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { EditorControl } from '../../forms/editorForm';
import { ControlledTextField } from '../Form/ControlledTextField';

const FIELDS = [
  { name: 'lowStockDays', suffix: 'days left' },
  { name: 'lowStockServings', suffix: 'servings left' },
] as const;

/** The threshold that fits the schedule's type. The other one appears only while it has an error. */
export function LowStockField({
  control,
}: {
  control: EditorControl;
}): ReactElement {
  const scheduleType = useWatch({ control, name: 'content.schedule.type' });
  const { errors } = useFormState({
    control,
    name: FIELDS.map(({ name }) => name),
  });
  const activeName =
    scheduleType === 'asNeeded' ? 'lowStockServings' : 'lowStockDays';
  return (
    <>
      {FIELDS.filter(({ name }) => name === activeName || errors[name]).map(
        field => (
          <ControlledTextField
            key={field.name}
            {...field}
            control={control}
            label="Low-stock alert at"
            inputMode="numeric"
          />
        ),
      )}
    </>
  );
}
