import type { ThemePreference } from '../../src/types/profile.type';
import type {
  DeviceServices,
  LocaleSettings,
} from '../../src/types/services.type';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeCamera } from './FakeCamera';
import type { FakeClock } from './FakeClock';
import { FakeFileServices } from './FakeFileServices';
import { FakeNotifications } from './FakeNotifications';
import { FakePurchase } from './FakePurchase';
import { FakeStorage } from './FakeStorage';

export const US_LOCALE: LocaleSettings = {
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: false,
  firstWeekday: 0,
  paperSize: 'Letter',
};

export const GERMAN_LOCALE: LocaleSettings = {
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
  paperSize: 'A4',
};

export interface FakeServices extends DeviceServices {
  clock: FakeClock;
  keyValueStorage: FakeStorage;
  notifications: FakeNotifications;
  purchase: FakePurchase;
  fileSystem: FakeFileServices;
  appLifecycle: FakeAppLifecycle;
  camera: FakeCamera;
  triggeredHaptics: string[];
  appliedThemes: ThemePreference[];
}

export function createFakeServices(
  clock: FakeClock,
  localeSettings = US_LOCALE,
): FakeServices {
  const fileServices = new FakeFileServices();
  const camera = new FakeCamera();
  const triggeredHaptics: string[] = [];
  const appliedThemes: ThemePreference[] = [];
  return {
    clock,
    locale: { getSettings: () => localeSettings },
    keyValueStorage: new FakeStorage(),
    notifications: new FakeNotifications(clock),
    purchase: new FakePurchase(),
    fileSystem: fileServices,
    pdfGenerator: fileServices,
    shareSheet: fileServices,
    haptics: { triggerFeedback: kind => triggeredHaptics.push(kind) },
    appLifecycle: new FakeAppLifecycle(),
    appearance: { setTheme: theme => appliedThemes.push(theme) },
    camera,
    photos: camera,
    imageRecognition: camera,
    triggeredHaptics,
    appliedThemes,
  };
}
