import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { formatTime } from '../../helpers/date.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { ControlledTextFieldProps } from './ControlledTextField';
import { DateTimeField } from './DateTimeField';

interface TimeFieldProps<Values extends FieldValues, Output> extends Pick<
  ControlledTextFieldProps<Values, Output>,
  'control' | 'name' | 'hint'
> {
  /** A field that is validated again whenever this one changes. */
  dependentName?: FieldPath<Values>;
}

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  dependentName,
}: TimeFieldProps<Values, Output>): ReactElement {
  const locale = useLocale();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: dependentName },
  });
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
