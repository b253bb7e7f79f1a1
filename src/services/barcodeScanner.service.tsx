import { delay } from 'es-toolkit/promise';
import { useEffect, useRef, type ReactElement } from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type CameraRef,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import NativeImageRecognition from '../../specs/NativeImageRecognition';
import type { BarcodeScannerProps, ScannedBarcode } from '../types/camera.type';
import { CameraView } from './camera.service';
import { photos } from './photos.service';

/** iOS reports UPC-A as EAN-13. A new array would recreate the output. */
const OBJECT_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e'];
const FORMATS_BY_OBJECT_TYPE: Partial<Record<ScannedObjectType, string>> = {
  'ean-8': 'ean8',
  'upc-e': 'upcE',
};
const SNAPSHOT_INTERVAL_MS = 150;
const SNAPSHOT_QUALITY = 90;

/** For iOS, whose capture session detects barcodes. */
export function MetadataBarcodeScanner({
  onScan,
  ...viewProps
}: BarcodeScannerProps): ReactElement {
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      onScan(
        objects.filter(isScannedCode).map(({ type, value = '' }) => ({
          format: FORMATS_BY_OBJECT_TYPE[type] ?? 'ean13',
          text: value,
        })),
      ),
  });
  return <CameraView {...viewProps} extraOutputs={[objectOutput]} />;
}

async function scanSnapshot(camera: CameraRef): Promise<ScannedBarcode[]> {
  const image = await camera.takeSnapshot();
  const path = await image
    .saveToTemporaryFileAsync('jpg', SNAPSHOT_QUALITY)
    .finally(() => image.dispose());
  const uri = `file://${path}`;
  return NativeImageRecognition.recognizeBarcodes(uri).finally(() =>
    photos.deletePhoto(uri),
  );
}

/** For Android, where it decodes snapshots of the preview, one at a time. */
export function SnapshotBarcodeScanner({
  onScan,
  ...viewProps
}: BarcodeScannerProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const { isActive } = viewProps;
  useEffect(() => {
    let isScanning = isActive;
    const scanRepeatedly = async (): Promise<void> => {
      while (isScanning) {
        // A snapshot fails until the preview shows its first frame.
        const barcodes =
          cameraRef.current &&
          (await scanSnapshot(cameraRef.current).catch(() => null));
        if (barcodes && isScanning) {
          onScan(barcodes);
        }
        await delay(SNAPSHOT_INTERVAL_MS);
      }
    };
    void scanRepeatedly();
    return () => {
      isScanning = false;
    };
  }, [isActive, onScan]);
  return <CameraView {...viewProps} cameraRef={cameraRef} />;
}
