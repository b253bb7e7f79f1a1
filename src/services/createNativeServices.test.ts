import { Platform } from 'react-native';
import { createNativeServices } from './createNativeServices';
import {
  DialogDateTimeInput,
  InlineDateTimeInput,
} from './dateTimeInput.service';

jest.mock('../../specs/NativeBilling', () => ({}));
jest.mock('../../specs/NativeDeviceCalendar', () => ({}));
jest.mock('../../specs/NativeImageRecognition', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: async () => {} }));
jest.mock('@notifee/react-native', () => ({ AndroidImportance: {} }));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({ fs: {} }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

it.each([
  ['ios', 'inline', InlineDateTimeInput],
  ['android', 'dialog', DialogDateTimeInput],
] as const)(
  'on %s supplies the %s date input',
  (platform, dateTimeInputPresentation, DateTimeInput) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(createNativeServices()).toMatchObject({
      dateTimeInputPresentation,
      DateTimeInput,
    });
  },
);
