import type { ThemePreference } from '../../src/types/profile.type';
import type { DeviceServices } from '../../src/types/services.type';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeCamera } from './FakeCamera';
import type { FakeClock } from './FakeClock';
import { FakeFileServices } from './FakeFileServices';
import { FakeNotifications } from './FakeNotifications';
import { FakePurchase } from './FakePurchase';
import { FakeStorage } from './FakeStorage';
import { US_LOCALE } from './locales';
import { nodeCrypto } from './nodeCrypto';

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
    loadCrypto: async () => nodeCrypto,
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
