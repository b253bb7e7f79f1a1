import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/app/useServices';
import { useTheme } from '../../hooks/appearance/useTheme';
import type { DateTimeInputProps } from '../../types/services.type';
import { Button } from '../Controls/Button';
import { TitledSheet } from '../Sheet/TitledSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

type InputProps = Pick<
  DateTimeInputProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
>;

interface DateTimePickerProps extends InputProps {
  title: string;
  onClose: () => void;
}

/** The system's dialog, or its inline picker in a sheet of ours. */
function DateTimePicker({
  title,
  onChange,
  onClose,
  ...inputProps
}: DateTimePickerProps): ReactElement {
  const { DateTimeInput, dateTimeInputPresentation } = useServices();
  const { colorScheme } = useTheme();
  const [draftValue, setDraftValue] = useState(inputProps.value);
  const sharedProps = {
    ...inputProps,
    accessibilityLabel: title,
    colorScheme,
    onDismiss: onClose,
  };
  const confirmValue = (value: string): void => {
    onClose();
    onChange(value);
  };

  if (dateTimeInputPresentation === 'dialog') {
    return <DateTimeInput {...sharedProps} onChange={confirmValue} />;
  }
  return (
    <TitledSheet title={title} onClose={onClose}>
      <DateTimeInput
        {...sharedProps}
        value={draftValue}
        onChange={setDraftValue}
      />
      <Button label="Done" onPress={() => confirmValue(draftValue)} />
    </TitledSheet>
  );
}

/** Shows `text`, and opens a picker that starts at `value`. */
export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: InputProps & Omit<PickerFieldProps, 'onPress'>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField {...fieldProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          title={fieldProps.label}
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
