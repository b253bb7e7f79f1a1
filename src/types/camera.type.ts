import type { Ref } from 'react';
import type { RecognizedLine } from './label.type';
import type { ProgressListener } from './userData.type';

/** `unavailable` means that the device has no back camera. */
export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface CameraService {
  getAccess(): Promise<CameraAccess>;
  /** Like `getAccess`, after the permission prompt if the OS still shows it. */
  requestAccess(): Promise<CameraAccess>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface CameraControls {
  hasTorch: boolean;
  /** Resolves to the URI of a temporary file, which the caller deletes. */
  takePhoto(): Promise<string>;
}

/** Null while the camera is not running. */
export type CameraHandle = CameraControls | null;

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onError: (error: unknown) => void;
}

export interface ScannedBarcode {
  /** `ean13`, `ean8`, `upcA` or `upcE`. */
  format: string;
  text: string;
}

export interface BarcodeScannerProps extends CameraViewProps {
  /** Called with the barcodes of each decoded frame. They are unverified. */
  onScan: (barcodes: ScannedBarcode[]) => void;
}

export interface PhotoService {
  /**
   * Opens the system's photo picker. Resolves to the URI of a temporary copy,
   * which the caller deletes, or to null when the user cancels.
   */
  pickPhoto(): Promise<string | null>;
  /** Never rejects: `deleteTemporaryFiles` repeats a failed deletion at the next launch. */
  deletePhoto(uri: string): Promise<void>;
}

export interface ImageRecognition {
  recognizeText(
    uri: string,
    onProgress: ProgressListener,
  ): Promise<RecognizedLine[]>;
}

/** A temporary image file and the text in it. */
export interface RecognizedPhoto {
  uri: string;
  lines: RecognizedLine[];
}
