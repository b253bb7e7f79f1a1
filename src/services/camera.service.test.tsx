import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import { camera, CameraView } from './camera.service';

jest.mock('react-native-vision-camera', () => {
  const photoOutput = {
    capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }),
  };
  return {
    Camera: jest.fn(() => null),
    CommonResolutions: {},
    getDefaultCameraDevice: jest.fn(),
    useCameraDevice: jest.fn(),
    usePhotoOutput: () => photoOutput,
    VisionCamera: {},
  };
});

it.each([
  { device: {}, status: 'not-determined', expectedAccess: 'granted' },
  { device: {}, status: 'authorized', expectedAccess: 'granted' },
  { device: {}, status: 'denied', expectedAccess: 'denied' },
  { device: {}, status: 'restricted', expectedAccess: 'denied' },
  {
    device: undefined,
    status: 'not-determined',
    expectedAccess: 'unavailable',
  },
])(
  'resolves to $expectedAccess for device $device and status $status',
  async ({ device, status, expectedAccess }) => {
    getDefaultCameraDevice.mockResolvedValue(device);
    VisionCamera.cameraPermissionStatus = status;
    VisionCamera.requestCameraPermission = async () => {
      VisionCamera.cameraPermissionStatus = 'authorized';
    };

    expect(await camera.requestAccess()).toBe(expectedAccess);
  },
);

describe('CameraView', () => {
  const getCameraProps = () => Camera.mock.lastCall[0];
  const startSession = () => act(() => getCameraProps().onStarted());

  function renderView(hasTorch = true) {
    useCameraDevice.mockReturnValue({ hasTorch });
    const ref = createRef();
    render(<CameraView ref={ref} isActive isTorchOn onError={jest.fn()} />);
    return ref;
  }

  it('has no controls before the session starts', () => {
    expect(renderView().current).toBeNull();
  });

  it('returns a photo as a file URI', async () => {
    const ref = renderView();

    startSession();

    expect(await ref.current.takePhoto()).toBe('file:///tmp/photo.jpg');
  });

  it.each([
    { hasTorch: true, expectedMode: 'on' },
    { hasTorch: false, expectedMode: undefined },
  ])(
    'sets torchMode $expectedMode when hasTorch is $hasTorch',
    ({ hasTorch, expectedMode }) => {
      renderView(hasTorch);

      startSession();

      expect(getCameraProps().torchMode).toBe(expectedMode);
    },
  );
});
