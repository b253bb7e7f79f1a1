import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type {
  CameraAccess,
  CameraHandle,
  CameraService,
  CameraViewProps,
} from '../types/camera.type';

// Loading the library enumerates the cameras. Metro's inline requires defer that
// to the first call, provided that no import above is read at module level.

async function getAccess(): Promise<CameraAccess> {
  if (!(await getDefaultCameraDevice('back'))) {
    return 'unavailable';
  }
  return VisionCamera.cameraPermissionStatus === 'authorized'
    ? 'granted'
    : 'denied';
}

async function requestAccess(): Promise<CameraAccess> {
  if (
    (await getAccess()) === 'denied' &&
    VisionCamera.cameraPermissionStatus === 'not-determined'
  ) {
    await VisionCamera.requestCameraPermission();
  }
  return getAccess();
}

export const camera: CameraService = {
  getAccess,
  requestAccess,
  openSettings: () => Linking.openSettings(),
};

interface NativeCameraViewProps extends CameraViewProps {
  cameraRef?: Ref<CameraRef>;
  extraOutputs?: CameraOutput[];
}

/** Fills its parent with the back camera's preview. Requires granted access. */
export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onError,
  cameraRef,
  extraOutputs = [],
}: NativeCameraViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const hasTorch = device?.hasTorch ?? false;
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle<CameraHandle, CameraHandle>(ref, () => {
    const takePhoto = async (): Promise<string> => {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    };
    return isRunning ? { hasTorch, takePhoto } : null;
  }, [isRunning, hasTorch, photoOutput]);

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      ref={cameraRef}
      device={device}
      outputs={[photoOutput, ...extraOutputs]}
      isActive={isActive}
      // Setting any mode fails without a torch, and on Android while the camera is closed.
      torchMode={hasTorch && isActive && isRunning ? torchMode : undefined}
      // The device's orientation is arbitrary while it points down at a table.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
