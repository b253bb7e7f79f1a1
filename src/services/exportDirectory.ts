import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

export const EXPORT_DIRECTORY_NAME = 'exports';

/**
 * Returns the path for `fileName`, after deleting any earlier file there. The
 * cache directory is not backed up, and react-native-share can expose it.
 */
export async function prepareExportPath(fileName: string): Promise<string> {
  const directoryPath = `${CachesDirectoryPath}/${EXPORT_DIRECTORY_NAME}`;
  const filePath = `${directoryPath}/${fileName}`;
  await mkdir(directoryPath);
  if (await exists(filePath)) {
    await unlink(filePath);
  }
  return filePath;
}
