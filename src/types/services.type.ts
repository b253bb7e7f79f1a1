import type { ComponentType } from 'react';
import type {
  BarcodeScannerProps,
  CameraService,
  CameraViewProps,
  ImageRecognition,
  PhotoService,
} from './camera.type';
import type { CryptoService } from './crypto.type';
import type { LocalDate, LocalTime, Timestamp } from './primitive.type';
import type { ProductDatabase } from './product.type';
import type { ThemePreference } from './profile.type';
import type { PurchaseService } from './purchase.type';
import type { NotificationService } from './reminder.type';

export interface Clock {
  getTimestamp(): Timestamp;
  /** Minutes east of UTC in the device's current time zone, at `timestamp`. */
  getUtcOffsetMinutes(timestamp: Timestamp): number;
}

export type PaperSize = 'A4' | 'Letter';

export interface LocaleSettings {
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  paperSize: PaperSize;
  /** BCP 47, such as `en-US`. */
  languageTag: string;
  /** ISO 4217, such as `USD`. */
  currencyCode: string;
}

export interface LocaleService {
  getSettings(): LocaleSettings;
}

export interface KeyValueStorage {
  /** A missing key has the value null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** A file in the app's export directory. */
export interface ExportFile {
  uri: string;
  /** Includes the extension, and only the characters `[A-Za-z0-9._-]`. */
  fileName: string;
  mimeType: string;
}

export interface PickedFile {
  fileName: string;
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface TextFile extends Omit<ExportFile, 'uri'> {
  text: string;
}

export type SaveResult = 'saved' | 'cancelled';

export interface FileSystem {
  writeExportFile(file: TextFile): Promise<ExportFile>;
  /** Opens the system's "save as" dialog. */
  saveFile(file: ExportFile): Promise<SaveResult>;
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes exported files, temporary PDFs, photos and copies of picked files. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface PdfGenerator {
  generatePdf(options: {
    html: string;
    fileName: string;
    paperSize: PaperSize;
  }): Promise<ExportFile>;
}

export interface ShareSheet {
  /** Also resolves when the user cancels: the OS does not confirm delivery. */
  shareFile(file: ExportFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Haptics {
  triggerFeedback(kind: 'success' | 'selection'): void;
}

export interface AppLifecycle {
  /** Returns the unsubscribe function. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
}

export interface AppearanceService {
  /** Makes native dialogs and pickers follow `theme`. */
  setTheme(theme: ThemePreference): void;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  /** A `LocalDate` in date mode and a `LocalTime` in time mode. */
  value: LocalDate | LocalTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  colorScheme: 'light' | 'dark';
  onChange: (value: LocalDate | LocalTime) => void;
  /** Called when a dialog closes without a value. */
  onDismiss: () => void;
}

export interface PdfViewerProps {
  file: ExportFile;
  onError: (error: unknown) => void;
}

/** The services that the store receives. None has a view. */
export interface DeviceServices {
  clock: Clock;
  locale: LocaleService;
  keyValueStorage: KeyValueStorage;
  loadCrypto: () => Promise<CryptoService>;
  notifications: NotificationService;
  purchase: PurchaseService;
  pdfGenerator: PdfGenerator;
  fileSystem: FileSystem;
  shareSheet: ShareSheet;
  haptics: Haptics;
  appLifecycle: AppLifecycle;
  appearance: AppearanceService;
  camera: CameraService;
  photos: PhotoService;
  imageRecognition: ImageRecognition;
}

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services extends DeviceServices {
  /**
   * `inline`: `DateTimeInput` draws a picker and reports every change.
   * `dialog`: mounting it opens a system dialog, which reports once.
   */
  dateTimeInputPresentation: 'inline' | 'dialog';
  DateTimeInput: ComponentType<DateTimeInputProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  CameraView: ComponentType<CameraViewProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  productDatabase: ProductDatabase;
}
