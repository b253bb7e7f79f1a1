import { Buffer } from 'node:buffer';
import { fileSystem } from './fileSystem.service';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/temporary',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { appendFile: jest.fn(), readFile: jest.fn(), writeFile: jest.fn() },
}));

const { exists, readdir, stat, unlink } = jest.requireMock(
  '@dr.pogodin/react-native-fs',
);
const { keepLocalCopy, pick, saveDocuments } = jest.requireMock(
  '@react-native-documents/picker',
);
const { appendFile, readFile, writeFile } = jest.requireMock(
  'react-native-blob-util',
).fs;

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const BACKUP = { fileName: 'backup.json', mimeType: 'application/json' };
const BACKUP_FILE = { ...BACKUP, uri: 'file:///cache/exports/backup.json' };

beforeEach(() => jest.resetAllMocks());

describe('writeExportFile', () => {
  it('writes UTF-8 text into the export directory', async () => {
    const file = await fileSystem.writeExportFile({ ...BACKUP, text: '5 µg' });

    expect(file).toEqual(BACKUP_FILE);
    expect(writeFile).toHaveBeenCalledWith(
      '/cache/exports/backup.json',
      '5 µg',
      'utf8',
    );
  });

  it('preserves a byte order mark that the iOS string conversion drops', async () => {
    const chunks: Buffer[] = [];
    const writeChunk = (_path, data, encoding) =>
      chunks.push(Buffer.from(data.replace(/^\uFEFF/, ''), encoding));
    writeFile.mockImplementation(writeChunk);
    appendFile.mockImplementation(writeChunk);

    await fileSystem.writeExportFile({
      fileName: 'doses.csv',
      mimeType: 'text/csv',
      text: '\uFEFFµg',
    });

    expect([...Buffer.concat(chunks)]).toEqual([
      0xef, 0xbb, 0xbf, 0xc2, 0xb5, 0x67,
    ]);
  });

  it('deletes an earlier export of the same name', async () => {
    exists.mockResolvedValue(true);

    await fileSystem.writeExportFile({ ...BACKUP, text: '{}' });

    expect(unlink).toHaveBeenCalledWith('/cache/exports/backup.json');
  });
});

describe('saveFile', () => {
  it('saves a copy under the name of the export', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    expect(await fileSystem.saveFile(BACKUP_FILE)).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      ...BACKUP,
      sourceUris: [BACKUP_FILE.uri],
      copy: true,
    });
  });

  it('reports a cancelled dialog', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await fileSystem.saveFile(BACKUP_FILE)).toBe('cancelled');
  });

  it('rejects when the result holds a write error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect(fileSystem.saveFile(BACKUP_FILE)).rejects.toThrow(
      'No output stream',
    );
  });
});

describe('pickFile', () => {
  async function pickDocument({ size }: { size: number | null }) {
    pick.mockResolvedValue([{ uri: 'content://1', name: 'backup.json', size }]);
    return (await fileSystem.pickFile())!;
  }

  beforeEach(() => {
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///app%20cache/picked-file' },
    ]);
  });

  it('reports the name and size without copying the file', async () => {
    const file = await pickDocument({ size: 200_000_000 });

    expect(file).toMatchObject({
      fileName: 'backup.json',
      byteCount: 200_000_000,
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('measures a copy when the provider omits the size', async () => {
    stat.mockResolvedValue({ size: 512 });

    const file = await pickDocument({ size: null });

    expect(file.byteCount).toBe(512);
    expect(readFile).not.toHaveBeenCalled();
  });

  it('reads the copy at its decoded path', async () => {
    readFile.mockResolvedValue('{}');
    const file = await pickDocument({ size: 2 });

    expect(await file.readText()).toBe('{}');
    expect(readFile).toHaveBeenCalledWith('/app cache/picked-file', 'utf8');
  });

  it('copies once for repeated reads', async () => {
    const file = await pickDocument({ size: 2 });

    await file.readText();
    await file.readText();

    expect(keepLocalCopy).toHaveBeenCalledTimes(1);
  });

  it('reads an empty file, which Android cannot copy, as empty text', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data' },
    ]);
    const file = await pickDocument({ size: 0 });

    expect(await file.readText()).toBe('');
  });

  it('reads a binary file, which iOS cannot decode, as empty text', async () => {
    readFile.mockResolvedValue(undefined);
    const file = await pickDocument({ size: 2 });

    expect(await file.readText()).toBe('');
  });

  it('rejects the read when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
    const file = await pickDocument({ size: 2 });

    await expect(file.readText()).rejects.toThrow('ENOSPC');
  });

  it('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await fileSystem.pickFile()).toBeNull();
  });

  it('rejects with any other picker error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(fileSystem.pickFile()).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });
});

describe('deleteTemporaryFiles', () => {
  it.each([
    ['/cache', 'exports'],
    ['/cache', 'PDF_1234.pdf'],
    ['/cache', '0F8FAD5B-D9CB-469F-A165-70867728950E'],
    ['/cache', 'VisionCamera_1234.jpg'],
    ['/cache', 'rn_image_picker_lib_temp_1234.webp'],
    ['/temporary', '0F8FAD5B-D9CB-469F-A165-70867728950E.jpeg'],
    ['/temporary', '1234.pdf'],
    ['/temporary', 'app.vitasprig-Inbox'],
  ])('deletes %s/%s', async (directoryPath, entryName) => {
    readdir.mockImplementation(async (path: string) =>
      path === directoryPath ? [entryName] : [],
    );

    await fileSystem.deleteTemporaryFiles();

    expect(unlink.mock.calls).toEqual([[`${directoryPath}/${entryName}`]]);
  });

  it("keeps the system's caches", async () => {
    readdir.mockResolvedValue(['WebKit', 'com.apple.metal']);

    await fileSystem.deleteTemporaryFiles();

    expect(unlink).not.toHaveBeenCalled();
  });
});
