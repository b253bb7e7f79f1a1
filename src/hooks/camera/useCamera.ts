import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type {
  CameraAccess,
  CameraHandle,
  CameraViewProps,
} from '../../types/camera.type';
import { useServices } from '../app/useServices';

type CameraStatus = CameraAccess | 'requesting' | 'failed';

export interface Camera {
  status: CameraStatus;
  controls: CameraHandle;
  viewProps: CameraViewProps;
  toggleTorch: () => void;
  requestAccess: () => void;
}

/** Requests access on mount, and checks it again on a return from the system settings. */
export function useCamera(): Camera {
  const { camera, appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const [controls, setControls] = useState<CameraHandle>(null);
  const [isForeground, setIsForeground] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const handleError = useCallback(() => setStatus('failed'), []);
  const requestAccess = useCallback(
    () => void camera.requestAccess().then(setStatus, handleError),
    [camera, handleError],
  );
  useEffect(requestAccess, [requestAccess]);
  useEffect(
    () =>
      appLifecycle.addForegroundListener(isNowForeground => {
        setIsForeground(isNowForeground);
        if (isNowForeground && status === 'denied') {
          camera.getAccess().then(setStatus, handleError);
        }
      }),
    [appLifecycle, camera, status, handleError],
  );

  return {
    status,
    controls,
    viewProps: {
      ref: setControls,
      isActive: isFocused && isForeground,
      isTorchOn,
      onError: handleError,
    },
    toggleTorch: () => setIsTorchOn(isOn => !isOn),
    requestAccess,
  };
}
