import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { formatTime } from '../../helpers/date.helper';
import { useLocale } from '../../hooks/useLocale';
import type { ControlledTextFieldProps } from './ControlledTextField';
import { DateTimeField } from './DateTimeField';

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
}: Pick<
  ControlledTextFieldProps<Values, Output>,
  'control' | 'name' | 'hint'
>): ReactElement {
  const locale = useLocale();
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      mode="time"
      label="Time"
      icon="clock-outline"
      text={formatTime(field.value, locale)}
      value={field.value}
      hint={hint}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
