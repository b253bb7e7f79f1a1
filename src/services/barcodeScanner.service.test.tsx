import { render } from '@testing-library/react-native';
import { useObjectOutput } from 'react-native-vision-camera';
import {
  MetadataBarcodeScanner,
  SnapshotBarcodeScanner,
} from './barcodeScanner.service';
import { photos } from './photos.service';

const mockCamera = { takeSnapshot: jest.fn() };

jest.mock('../../specs/NativeImageRecognition', () => ({
  recognizeBarcodes: async () => [{ format: 'upcA', text: '499000000019' }],
}));
jest.mock('./photos.service', () => ({ photos: { deletePhoto: jest.fn() } }));
jest.mock('react-native-vision-camera', () => ({
  Camera: ({ ref }) => {
    jest.requireActual('react').useImperativeHandle(ref, () => mockCamera);
    return null;
  },
  CommonResolutions: {},
  isScannedCode: object => 'value' in object,
  useCameraDevice: () => ({}),
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const onScan = jest.fn();

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  mockCamera.takeSnapshot.mockResolvedValue({
    saveToTemporaryFileAsync: async () => '/cache/frame.jpg',
    dispose: jest.fn(),
  });
});

it('maps the codes that iOS detects', () => {
  render(<MetadataBarcodeScanner isActive onScan={onScan} />);

  useObjectOutput.mock.lastCall[0].onObjectsScanned([
    { type: 'ean-8', value: '96385074' },
    { type: 'face' },
  ]);

  expect(onScan).toHaveBeenCalledWith([{ format: 'ean8', text: '96385074' }]);
});

describe('SnapshotBarcodeScanner', () => {
  it('continues after a failed snapshot', async () => {
    mockCamera.takeSnapshot.mockRejectedValueOnce(new Error('Not ready'));
    render(<SnapshotBarcodeScanner isActive onScan={onScan} />);

    await jest.advanceTimersByTimeAsync(200);

    expect(onScan.mock.calls).toEqual([
      [[{ format: 'upcA', text: '499000000019' }]],
    ]);
  });

  it('deletes each snapshot', async () => {
    render(<SnapshotBarcodeScanner isActive onScan={onScan} />);

    await jest.advanceTimersByTimeAsync(0);

    expect(photos.deletePhoto).toHaveBeenCalledWith('file:///cache/frame.jpg');
  });

  it('stops when it becomes inactive', async () => {
    render(<SnapshotBarcodeScanner isActive onScan={onScan} />).rerender(
      <SnapshotBarcodeScanner isActive={false} onScan={onScan} />,
    );

    await jest.advanceTimersByTimeAsync(1000);

    expect(mockCamera.takeSnapshot).toHaveBeenCalledTimes(1);
    expect(onScan).not.toHaveBeenCalled();
  });
});
