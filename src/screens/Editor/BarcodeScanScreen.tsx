import { noop } from 'es-toolkit/function';
import { useState, type ReactElement } from 'react';
import { BarcodeSheet } from '../../components/Barcode/BarcodeSheet';
import {
  ScanRefillSheet,
  type ScanRefill,
} from '../../components/Barcode/ScanRefillSheet';
import { ScanResult } from '../../components/Barcode/ScanResult';
import { Viewfinder } from '../../components/Camera/Viewfinder';
import { Button } from '../../components/Controls/Button';
import { useServices } from '../../hooks/app/useServices';
import { useCamera } from '../../hooks/camera/useCamera';
import { useScanConfirmation } from '../../hooks/products/useScanConfirmation';
import type { Gtin } from '../../types/product.type';

const GUIDE = { hint: 'Hold the barcode inside the frame', aspectRatio: 1.9 };

export function BarcodeScanScreen(): ReactElement {
  const { BarcodeScanner } = useServices();
  const camera = useCamera();
  const [barcode, setBarcode] = useState<Gtin | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const [refill, setRefill] = useState<ScanRefill | null>(null);
  const handleScan = useScanConfirmation(setBarcode);

  const footer = (
    <>
      {barcode && (
        <ScanResult key={barcode} barcode={barcode} onRefill={setRefill} />
      )}
      <Button
        variant={barcode ? 'text' : 'tonal'}
        label="Type the number instead"
        onPress={() => setIsTyping(true)}
      />
    </>
  );
  return (
    <Viewfinder
      camera={camera}
      title="Scan barcode"
      guide={GUIDE}
      preview={
        <BarcodeScanner
          {...camera.viewProps}
          onScan={isTyping || refill ? noop : handleScan}
        />
      }
      footer={footer}
      fallbackFooter={footer}
    >
      {isTyping && (
        <BarcodeSheet
          onSubmit={setBarcode}
          onClose={() => setIsTyping(false)}
        />
      )}
      {refill && (
        <ScanRefillSheet {...refill} onClose={() => setRefill(null)} />
      )}
    </Viewfinder>
  );
}
