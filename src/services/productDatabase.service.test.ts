import { copyFileAssets } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { createProductDatabase } from './productDatabase.service';

let mockPaths = [];

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  MainBundlePath: '/bundle',
  readFileAssets: async () => 'v2',
  exists: async path => mockPaths.some(other => other.startsWith(path)),
  mkdir: async () => {},
  unlink: async path => {
    mockPaths = mockPaths.filter(other => !other.startsWith(path));
  },
  copyFileAssets: jest.fn(async (_name, path) => mockPaths.push(path)),
  moveFile: async (source, target) => {
    mockPaths = mockPaths.map(path => (path === source ? target : path));
  },
}));
jest.mock('@op-engineering/op-sqlite', () => ({
  open: jest.fn(() => ({
    execute: async (_sql, [id]) => ({ rows: [{ id }] }),
  })),
}));

const selectId = database => database.selectRows('SELECT ? AS id', [7]);

beforeEach(() => {
  mockPaths = [];
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('opens the file read-only in the bundle on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await selectId(createProductDatabase());

  expect(open).toHaveBeenCalledWith({
    name: 'products.sqlite',
    location: '/bundle',
    readOnly: true,
  });
});

it('opens one connection for concurrent queries', async () => {
  const database = createProductDatabase();

  await Promise.all([selectId(database), selectId(database)]);

  expect(open).toHaveBeenCalledTimes(1);
});

it('replaces the copy of an earlier version on Android', async () => {
  mockPaths = ['/files/products/v1.sqlite'];

  await selectId(createProductDatabase());

  expect(mockPaths).toEqual(['/files/products/v2.sqlite']);
});

it('reuses the copy of the current version', async () => {
  mockPaths = ['/files/products/v2.sqlite'];

  await selectId(createProductDatabase());

  expect(copyFileAssets).not.toHaveBeenCalled();
});

it('copies again after a failed copy', async () => {
  copyFileAssets.mockImplementationOnce(async (_name, path) => {
    mockPaths.push(path);
    throw new Error('ENOSPC');
  });
  const database = createProductDatabase();
  await expect(selectId(database)).rejects.toThrow('ENOSPC');

  expect(await selectId(database)).toEqual([{ id: 7 }]);
  expect(mockPaths).toEqual(['/files/products/v2.sqlite']);
});
