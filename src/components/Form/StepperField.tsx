import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { stepTypedNumber, type StepDirection } from '../../forms/numberFields';
import { capitalizeText } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { ServingUnitLabel } from '../../types/supplement.type';
import { IconButton } from '../Controls/IconButton';
import type { ControlledTextFieldProps } from './ControlledTextField';
import { TextField } from './TextField';

interface StepperFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledTextFieldProps<Values, Output> {
  /** The unit of a dose, which enables half steps. */
  unitLabel?: ServingUnitLabel;
}

/** A positive number that can be typed, or stepped with the buttons beside it. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  unitLabel,
  onChangeText,
  ...fieldProps
}: StepperFieldProps<Values, Output>): ReactElement {
  const locale = useLocale();
  const { field, fieldState } = useController({ control, name });
  const changeText = (text: string): void => {
    field.onChange(text);
    onChangeText?.(text);
  };
  const renderButton = (direction: StepDirection): ReactElement => {
    const steppedText = stepTypedNumber(
      field.value,
      direction,
      locale,
      unitLabel,
    );
    return (
      <IconButton
        isRepeatable
        icon={direction === 'increase' ? 'plus' : 'minus'}
        accessibilityLabel={`${capitalizeText(direction)} ${fieldProps.label}`}
        isDisabled={steppedText === null}
        onPress={() => steppedText && changeText(steppedText)}
      />
    );
  };
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      value={field.value}
      onChangeText={changeText}
      error={fieldState.error?.message}
      leading={renderButton('decrease')}
      trailing={renderButton('increase')}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
