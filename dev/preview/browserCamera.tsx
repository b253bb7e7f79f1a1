import type { Event } from '@notifee/react-native';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type {
  CameraAccess,
  CameraHandle,
  CameraService,
  CameraViewProps,
  PhotoService,
} from '../../src/types/camera.type';
import { chooseFile } from './browserFiles';
import { drawSampleLabel } from './sampleLabel';

/** `mode` is the `camera` URL parameter. Opening the settings grants access. */
export function createBrowserCamera(mode: string | null): CameraService {
  let access: CameraAccess =
    mode === 'denied' || mode === 'unavailable' ? mode : 'granted';
  const getAccess = async (): Promise<CameraAccess> => {
    if (mode === 'error') {
      throw new Error('Simulated camera error');
    }
    return access;
  };
  return {
    getAccess,
    requestAccess: getAccess,
    async openSettings() {
      access = 'granted';
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}

/** Lets an image that is still loading the URL finish. */
const REVOCATION_DELAY_MS = 1000;

export const browserPhotos: PhotoService = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file && URL.createObjectURL(file);
  },
  async deletePhoto(uri) {
    setTimeout(() => URL.revokeObjectURL(uri), REVOCATION_DELAY_MS);
  },
};

function captureCanvas(canvas: HTMLCanvasElement): Promise<string> {
  return new Promise((resolve, reject) =>
    canvas.toBlob(
      blob =>
        blob
          ? resolve(URL.createObjectURL(blob))
          : reject(new Error('Encoding the canvas as JPEG failed')),
      'image/jpeg',
    ),
  );
}

/** A camera that always points at the sample label. */
export function BrowserCameraView({
  ref,
  isTorchOn,
}: CameraViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [controls, setControls] = useState<CameraHandle>(null);
  useImperativeHandle<CameraHandle, CameraHandle>(ref, () => controls, [
    controls,
  ]);
  useEffect(() => {
    const canvas = canvasRef.current;
    if (canvas) {
      void drawSampleLabel(canvas).then(() =>
        setControls({ hasTorch: true, takePhoto: () => captureCanvas(canvas) }),
      );
    }
  }, []);
  return (
    <canvas
      ref={canvasRef}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter: isTorchOn ? undefined : 'brightness(0.88)',
      }}
    />
  );
}
