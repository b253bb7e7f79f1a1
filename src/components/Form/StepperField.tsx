import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { stepTypedNumber } from '../../forms/numberFields';
import { useLocale } from '../../hooks/app/useLocale';
import { IconButton } from '../Controls/IconButton';
import type { ControlledTextFieldProps } from './ControlledTextField';
import { TextField } from './TextField';

/** A positive number that can be typed, or changed by 1 with the buttons beside it. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledTextFieldProps<Values, Output>): ReactElement {
  const locale = useLocale();
  const { field, fieldState } = useController({ control, name });
  const renderButton = (step: '-1' | '1'): ReactElement => {
    const steppedText = stepTypedNumber(field.value, step, locale);
    return (
      <IconButton
        isRepeatable
        icon={step === '1' ? 'plus' : 'minus'}
        accessibilityLabel={`${step === '1' ? 'Increase' : 'Decrease'} ${fieldProps.label}`}
        isDisabled={steppedText === null}
        onPress={() => field.onChange(steppedText)}
      />
    );
  };
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      leading={renderButton('-1')}
      trailing={renderButton('1')}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
