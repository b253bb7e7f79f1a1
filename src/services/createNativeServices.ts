import { Platform } from 'react-native';
import { notifications } from '../notifications/notifications.service';
import type { Services } from '../types/services.type';
import { appearance } from './appearance.service';
import { appLifecycle } from './appLifecycle.service';
import {
  MetadataBarcodeScanner,
  SnapshotBarcodeScanner,
} from './barcodeScanner.service';
import { camera, CameraView } from './camera.service';
import { clock } from './clock.service';
import { loadCrypto } from './crypto.service';
import {
  DialogDateTimeInput,
  InlineDateTimeInput,
} from './dateTimeInput.service';
import { fileSystem } from './fileSystem.service';
import { haptics } from './haptics.service';
import { createImageRecognition } from './imageRecognition.service';
import { createKeyValueStorage } from './keyValueStorage.service';
import { locale } from './locale.service';
import { createPdfGenerator } from './pdfGenerator.service';
import { PdfViewer } from './pdfViewer.service';
import { photos } from './photos.service';
import { createProductDatabase } from './productDatabase.service';
import { createPurchaseService } from './purchase.service';
import { shareSheet } from './shareSheet.service';

/** Call it once per launch. It needs no UI, so a headless start can call it too. */
export function createNativeServices(): Services {
  const isIos = Platform.OS === 'ios';
  return {
    clock,
    locale,
    keyValueStorage: createKeyValueStorage(),
    loadCrypto,
    notifications,
    purchase: createPurchaseService(),
    pdfGenerator: createPdfGenerator(),
    fileSystem,
    shareSheet,
    haptics,
    appLifecycle,
    appearance,
    camera,
    photos,
    imageRecognition: createImageRecognition(),
    productDatabase: createProductDatabase(),
    dateTimeInputPresentation: isIos ? 'inline' : 'dialog',
    DateTimeInput: isIos ? InlineDateTimeInput : DialogDateTimeInput,
    PdfViewer,
    CameraView,
    BarcodeScanner: isIos ? MetadataBarcodeScanner : SnapshotBarcodeScanner,
  };
}
