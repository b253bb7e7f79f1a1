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
import type { PickerFieldProps } from './PickerField';

interface TimeFieldProps<Values extends FieldValues, Output>
  extends
    Pick<ControlledTextFieldProps<Values, Output>, 'control' | 'name'>,
    Pick<PickerFieldProps, 'hint' | 'isLabelHidden' | 'trailing'> {
  /** A field that is validated again whenever this one changes. */
  dependentName?: FieldPath<Values>;
}

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
  ...fieldProps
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
      {...fieldProps}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
