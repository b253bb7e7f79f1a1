import type { ReactElement } from 'react';
import { Text, TextInput } from 'react-native';
import type {
  DateTimeInputProps,
  PdfViewerProps,
} from '../../src/types/services.type';

/** A text input that takes `yyyy-MM-dd` or `HH:mm`. */
export function FakeDateTimeInput({
  accessibilityLabel,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  return (
    <TextInput
      aria-label={`${accessibilityLabel} picker`}
      value={value}
      onChangeText={onChange}
    />
  );
}

export function FakePdfViewer({ file }: PdfViewerProps): ReactElement {
  return <Text>{file.fileName}</Text>;
}
