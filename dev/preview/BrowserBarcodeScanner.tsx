import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import type {
  BarcodeScannerProps,
  CameraControls,
} from '../../src/types/camera.type';
import { getBarcodeSelect } from './productPanel';

const SCAN_INTERVAL_MS = 350;
const CONTROLS: CameraControls = {
  hasTorch: true,
  takePhoto: () => Promise.reject(new Error('The scanner takes no photos')),
};
/** The widths of each digit's four alternating spaces and bars in UPC-A. */
const DIGIT_WIDTHS = '3211 2221 2122 1411 1132 1231 1114 1312 1213 3112'.split(
  ' ',
);

/** The widths of the alternating bars and spaces of a UPC-A, which total 95. */
function listBarWidths(digits: string): string[] {
  const widths = [...digits.slice(-12)].map(
    digit => DIGIT_WIDTHS[Number(digit)],
  );
  return [
    ...['111', ...widths.slice(0, 6), '11111', ...widths.slice(6), '111'].join(
      '',
    ),
  ];
}

/** A camera that points at a drawn bottle, and reports the barcode selected in the side panel. */
export function BrowserBarcodeScanner({
  ref,
  isActive,
  isTorchOn,
  onScan,
}: BarcodeScannerProps): ReactElement {
  const [digits, setDigits] = useState(() => getBarcodeSelect().value);
  useImperativeHandle(ref, () => CONTROLS, []);
  useEffect(() => {
    const intervalId = setInterval(() => {
      const text = getBarcodeSelect().value;
      setDigits(text);
      if (isActive && text) {
        onScan([{ format: 'upcA', text }]);
      }
    }, SCAN_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isActive, onScan]);
  return (
    <svg
      aria-hidden
      viewBox="0 0 195 422"
      preserveAspectRatio="xMidYMid slice"
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        filter: isTorchOn ? undefined : 'brightness(0.88)',
      }}
    >
      <linearGradient id="bottle">
        <stop stopColor="#8a6420" />
        <stop offset="0.3" stopColor="#e2b85a" />
        <stop offset="1" stopColor="#7a561c" />
      </linearGradient>
      <rect
        x="28"
        y="62"
        width="139"
        height="380"
        rx="24"
        fill="url(#bottle)"
      />
      {digits && (
        <g transform="translate(97.5 134) scale(0.85)">
          <rect x="-57" y="-27" width="114" height="56" rx="3" fill="white" />
          <path
            d="M-47.5 -3h95"
            stroke="black"
            strokeWidth="36"
            strokeDasharray={listBarWidths(digits).join(' ')}
          />
          <text y="24" fontSize="8" fontFamily="monospace" textAnchor="middle">
            {digits}
          </text>
        </g>
      )}
    </svg>
  );
}
