import { useCallback, useEffect, useRef } from 'react';
import { parseBarcode } from '../../domain/products/barcode';
import type { BarcodeScannerProps } from '../../types/camera.type';
import type { Gtin } from '../../types/product.type';
import { useServices } from '../app/useServices';

/**
 * Returns a scanner's `onScan`. It calls `onConfirm` once for a barcode in two
 * consecutive reads, because a single misread can have a valid check digit.
 */
export function useScanConfirmation(
  currentBarcode: Gtin | null,
  onConfirm: (barcode: Gtin) => void,
): BarcodeScannerProps['onScan'] {
  const { haptics } = useServices();
  const previousRead = useRef<Gtin[]>([]);
  const confirmedBarcode = useRef<Gtin>('');
  // A typed number replaces the scanned one, which can then be scanned again.
  useEffect(() => {
    confirmedBarcode.current = currentBarcode ?? '';
  }, [currentBarcode]);
  return useCallback(
    scannedBarcodes => {
      const barcodes = scannedBarcodes.flatMap(
        ({ text, format }) => parseBarcode(text, format) ?? [],
      );
      if (barcodes.length === 0) {
        return;
      }
      const repeatedBarcode = barcodes.find(barcode =>
        previousRead.current.includes(barcode),
      );
      previousRead.current = barcodes;
      if (repeatedBarcode && !barcodes.includes(confirmedBarcode.current)) {
        confirmedBarcode.current = repeatedBarcode;
        haptics.triggerFeedback('success');
        onConfirm(repeatedBarcode);
      }
    },
    [haptics, onConfirm],
  );
}
