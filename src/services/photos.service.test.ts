import { unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { photos } from './photos.service';

jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

it.each([
  {
    response: { assets: [{ uri: 'file:///tmp/a.jpg' }] },
    expected: 'file:///tmp/a.jpg',
  },
  { response: { didCancel: true }, expected: null },
])('resolves pickPhoto to $expected', async ({ response, expected }) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await photos.pickPhoto()).toBe(expected);
});

it('rejects pickPhoto when the picker reports an error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(photos.pickPhoto()).rejects.toThrow('Unsupported file type');
});

it('resolves deletePhoto for a missing file', async () => {
  unlink.mockRejectedValue(new Error('ENOENT'));

  await photos.deletePhoto('file:///tmp/a.jpg');

  expect(unlink).toHaveBeenCalledWith('file:///tmp/a.jpg');
});
