import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type {
  AppLifecycle,
  Clock,
  KeyValueStorage,
  Services,
} from '../../src/types/services.type';
import { FakeNotifications } from '../fakes/FakeNotifications';
import { FakePurchase, PURCHASE_OUTCOMES } from '../fakes/FakePurchase';
import { BrowserBarcodeScanner } from './BrowserBarcodeScanner';
import { GERMAN_LOCALE, US_LOCALE } from '../fakes/locales';
import {
  BrowserCameraView,
  browserPhotos,
  createBrowserCamera,
} from './browserCamera';
import { browserCrypto } from './browserCrypto';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import {
  browserFileSystem,
  browserPdfGenerator,
  browserShareSheet,
} from './browserFiles';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { createBrowserProductDatabase } from './browserProducts';
import { browserImageRecognition } from './browserRecognition';
import { damageStorage, seedStorage } from './seedStorage';

const clock: Clock = {
  getTimestamp: () => Date.now(),
  getUtcOffsetMinutes: timestamp => 0 - new Date(timestamp).getTimezoneOffset(),
};

const appLifecycle: AppLifecycle = {
  addForegroundListener(listener) {
    const notifyListener = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', notifyListener);
    return () =>
      document.removeEventListener('visibilitychange', notifyListener);
  },
};

function injectFault(
  storage: KeyValueStorage,
  fault: string | null,
): KeyValueStorage {
  const rejectCall = (): Promise<never> =>
    Promise.reject(new Error(`Simulated ${fault}`));
  return {
    getMany: keys =>
      fault === 'read-error' ? rejectCall() : storage.getMany(keys),
    setMany: entries =>
      fault === 'write-error' ? rejectCall() : storage.setMany(entries),
    removeMany: keys => storage.removeMany(keys),
    getAllKeys: () => storage.getAllKeys(),
  };
}

/** Stand-ins for the device, configured by the URL parameters that the README lists. */
export async function createBrowserServices(
  parameters: URLSearchParams,
): Promise<Services> {
  const storage = createAsyncStorage('vitasprig-preview');
  const purchaseOutcome = PURCHASE_OUTCOMES.find(
    outcome => outcome === parameters.get('purchase'),
  );
  await seedStorage(storage, clock, {
    scenario: parameters.get('scenario'),
    seed: Number(parameters.get('seed') ?? 1),
    isLocked: purchaseOutcome !== undefined,
  });
  if (parameters.get('storage') === 'damaged') {
    await damageStorage(storage);
  }

  const notifications = new FakeNotifications(clock);
  const notificationFault = parameters.get('notifications');
  notifications.permissions.canNotify = notificationFault !== 'denied';
  notifications.permissions.canScheduleExactly =
    notificationFault !== 'inexact';
  notifications.permissions.canUseReminderChannel =
    notificationFault !== 'blocked';
  const usesDecimalComma = (0.5).toLocaleString().includes(',');
  return {
    clock,
    appLifecycle,
    notifications,
    locale: {
      getSettings: () => (usesDecimalComma ? GERMAN_LOCALE : US_LOCALE),
    },
    keyValueStorage: injectFault(storage, parameters.get('storage')),
    loadCrypto: async () => browserCrypto,
    purchase: new FakePurchase(purchaseOutcome),
    fileSystem: browserFileSystem,
    pdfGenerator: browserPdfGenerator,
    shareSheet: browserShareSheet,
    haptics: { triggerFeedback: () => undefined },
    appearance: { setTheme: () => undefined },
    camera: createBrowserCamera(parameters.get('camera')),
    photos: browserPhotos,
    imageRecognition: browserImageRecognition,
    dateTimeInputPresentation: 'inline',
    DateTimeInput: BrowserDateTimeInput,
    PdfViewer: BrowserPdfViewer,
    CameraView: BrowserCameraView,
    BarcodeScanner: BrowserBarcodeScanner,
    productDatabase: createBrowserProductDatabase(parameters.get('products')),
  };
}
