import { mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createKeyValueStorage } from './keyValueStorage.service';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/app/Library',
  mkdir: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => {
  jest.mocked(mkdir).mockReset().mockResolvedValue();
});
afterEach(() => jest.restoreAllMocks());

it('writes to the database named vitasprig', async () => {
  await createKeyValueStorage().setMany({ profile: '{}' });

  expect(await createAsyncStorage('vitasprig').getItem('profile')).toBe('{}');
});

it('excludes the database directory from backup on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  createKeyValueStorage();

  expect(mkdir).toHaveBeenCalledWith('/app/Library/Application Support', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('creates no directory on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createKeyValueStorage();

  expect(mkdir).not.toHaveBeenCalled();
});

it('stays usable when the backup exclusion fails', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(mkdir).mockRejectedValue(new Error('EPERM'));
  const storage = createKeyValueStorage();

  await storage.setMany({ manifest: '1' });

  expect(await storage.getMany(['manifest'])).toEqual({ manifest: '1' });
});
