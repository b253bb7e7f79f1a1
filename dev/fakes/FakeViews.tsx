import {
  useEffect,
  useImperativeHandle,
  type ComponentType,
  type ReactElement,
} from 'react';
import { Text, TextInput } from 'react-native';
import type {
  BarcodeScannerProps,
  CameraViewProps,
} from '../../src/types/camera.type';
import type {
  DateTimeInputProps,
  PdfViewerProps,
} from '../../src/types/services.type';
import type { FakeCamera } from './FakeCamera';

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

/** Shows its state as text, and takes its photos from `camera`. */
export function createFakeCameraView(
  camera: FakeCamera,
): ComponentType<CameraViewProps> {
  const controls = { hasTorch: true, takePhoto: () => camera.takePhoto() };
  return function FakeCameraView({ ref, isActive, isTorchOn }) {
    useImperativeHandle(ref, () => controls, []);
    return (
      <Text>
        Camera {isActive ? 'running' : 'stopped'}, torch{' '}
        {isTorchOn ? 'on' : 'off'}
      </Text>
    );
  };
}

export function createFakeBarcodeScanner(
  camera: FakeCamera,
): ComponentType<BarcodeScannerProps> {
  const CameraView = createFakeCameraView(camera);
  return function FakeBarcodeScanner({ onScan, ...viewProps }) {
    useEffect(() => {
      camera.onScan = viewProps.isActive ? onScan : null;
    });
    return <CameraView {...viewProps} />;
  };
}
