import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

// Codegen resolves no imported type, so these repeat those of `label.type.ts`.

export interface Word {
  text: string;
  /** Left, top, right and bottom. */
  box: number[];
}

export interface Line {
  text: string;
  /** The x and y of four corners, clockwise from the text's top left. */
  corners: number[];
  words: Word[];
}

export interface Barcode {
  /** `ean13`, `ean8`, `upcA` or `upcE`. Apple Vision reports UPC-A as `ean13`. */
  format: string;
  text: string;
}

/**
 * On-device recognition: Apple Vision on iOS, Tesseract and zxing-cpp on Android.
 * `uri` is a `file://` URI. Positions are pixels of the upright image, which is
 * reduced to at most 4,096 pixels a side, with the origin at its top left.
 */
export interface Spec extends TurboModule {
  recognizeText(uri: string): Promise<Line[]>;
  recognizeBarcodes(uri: string): Promise<Barcode[]>;
  /** The progress of the running `recognizeText` call, from 0 to 1. */
  readonly onTextProgress: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ImageRecognition');
