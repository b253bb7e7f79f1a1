import {
  CachesDirectoryPath,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type {
  ExportFile,
  FileSystem,
  PickedFile,
  SaveResult,
  TextFile,
} from '../types/services.type';
import { EXPORT_DIRECTORY_NAME, prepareExportPath } from './exportDirectory';

// These convert UTF-8 natively. react-native-fs converts it in JavaScript, which
// takes about 30 times the file's size in memory.
const { appendFile, readFile, writeFile } = BlobUtil.fs;

const BYTE_ORDER_MARK = '\uFEFF';
/** The bytes EF BB BF. */
const BYTE_ORDER_MARK_BASE64 = '77u/';

/** The name of each directory from `keepLocalCopy`, and on iOS of each photo. */
const UUID_PATTERN =
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.(jpe?g|png|gif))?$/i;
const ANDROID_PHOTO_PATTERN =
  /^(VisionCamera|nitro_image|rn_image_picker_lib_temp)_/;

function recoverFromCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** iOS drops a leading byte order mark when it converts `text` to an NSString. */
async function writeTextFile(path: string, text: string): Promise<void> {
  if (text.startsWith(BYTE_ORDER_MARK)) {
    await writeFile(path, BYTE_ORDER_MARK_BASE64, 'base64');
    await appendFile(path, text.slice(BYTE_ORDER_MARK.length), 'utf8');
  } else {
    await writeFile(path, text, 'utf8');
  }
}

async function writeExportFile({
  text,
  ...file
}: TextFile): Promise<ExportFile> {
  const path = await prepareExportPath(file.fileName);
  await writeTextFile(path, text);
  return { ...file, uri: `file://${path}` };
}

async function saveFile(file: ExportFile): Promise<SaveResult> {
  const results = await saveDocuments({
    sourceUris: [file.uri],
    fileName: file.fileName,
    mimeType: file.mimeType,
    // Without `copy`, iOS moves the source file.
    copy: true,
  }).catch(recoverFromCancellation);
  if (!results) {
    return 'cancelled';
  }
  const [{ error }] = results;
  if (error) {
    throw new Error(`Saving ${file.fileName} failed: ${error}`);
  }
  return 'saved';
}

/** Returns the path of the copy. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

/** On iOS, a file that is not valid UTF-8 has no text. */
async function readTextFile(path: string): Promise<string> {
  const text: string | undefined = await readFile(path, 'utf8');
  return text ?? '';
}

async function toPickedFile({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedFile> {
  // On iOS `keepLocalCopy` moves its source, so it succeeds only once.
  let cachePath: Promise<string> | undefined;
  const getCachePath = (): Promise<string> => (cachePath ??= copyToCache(uri));
  // An Android document provider may omit `size`.
  const byteCount = size ?? (await stat(await getCachePath())).size;

  return {
    fileName: name ?? '',
    byteCount,
    // On Android `keepLocalCopy` fails for an empty file.
    readText: async () =>
      byteCount === 0 ? '' : readTextFile(await getCachePath()),
  };
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: document providers report different MIME types for JSON.
  const documents = await pick().catch(recoverFromCancellation);
  return documents && toPickedFile(documents[0]);
}

function isTemporaryUserData(entryName: string): boolean {
  return (
    entryName === EXPORT_DIRECTORY_NAME ||
    entryName.endsWith('.pdf') ||
    // The iOS picker imports into `<bundle identifier>-Inbox`.
    entryName.endsWith('-Inbox') ||
    UUID_PATTERN.test(entryName) ||
    ANDROID_PHOTO_PATTERN.test(entryName)
  );
}

async function deleteTemporaryFiles(): Promise<void> {
  for (const directoryPath of [CachesDirectoryPath, TemporaryDirectoryPath]) {
    const entryNames = await readdir(directoryPath);
    await Promise.all(
      entryNames
        .filter(isTemporaryUserData)
        .map(entryName => unlink(`${directoryPath}/${entryName}`)),
    );
  }
}

export const fileSystem: FileSystem = {
  writeExportFile,
  saveFile,
  pickFile,
  deleteTemporaryFiles,
};
