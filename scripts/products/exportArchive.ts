import { readSync } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import { crc32, inflateRawSync } from 'node:zlib';
import {
  fromRandomAccessReaderPromise,
  RandomAccessReader,
  type Entry,
  type ZipFile,
} from 'yauzl';
import type { ProgressLogger } from './buildSummary';

const LABEL_ENTRY_NAME = /(^|\/)\d+\.json$/;
const PROGRESS_INTERVAL_ENTRIES = 10_000;

/** The export takes about a million small reads, for which the thread pool is several times slower. */
class SynchronousReader extends RandomAccessReader {
  constructor(private readonly file: FileHandle) {
    super();
  }

  override read(
    buffer: Buffer,
    offset: number,
    length: number,
    position: number,
    callback: (error: Error | null, byteCount: number) => void,
  ): void {
    process.nextTick(
      callback,
      null,
      readSync(this.file.fd, buffer, offset, length, position),
    );
  }
}

async function readEntryText(
  file: FileHandle,
  zipFile: ZipFile,
  entry: Entry,
): Promise<string> {
  const { fileDataStart } = await zipFile.readLocalFileHeaderPromise(entry, {
    minimal: true,
  });
  const storedBytes = Buffer.allocUnsafe(entry.compressedSize);
  readSync(file.fd, storedBytes, { position: fileDataStart });
  const bytes = entry.isCompressed()
    ? inflateRawSync(storedBytes)
    : storedBytes;
  if (crc32(bytes) !== entry.crc32) {
    throw new Error(`CRC-32 mismatch in ${entry.fileName}`);
  }
  return bytes.toString('utf8');
}

/** Yields the text of each label file in the export at `zipPath`, one at a time. */
export async function* readLabelTexts(
  zipPath: string,
  logProgress: ProgressLogger,
): AsyncGenerator<string> {
  let file: FileHandle | undefined;
  try {
    file = await open(zipPath);
    const { size } = await file.stat();
    const zipFile = await fromRandomAccessReaderPromise(
      new SynchronousReader(file),
      size,
    );
    for await (const entry of zipFile.eachEntry()) {
      if (LABEL_ENTRY_NAME.test(entry.fileName)) {
        yield await readEntryText(file, zipFile, entry);
      }
      if (zipFile.entriesRead % PROGRESS_INTERVAL_ENTRIES === 0) {
        logProgress(
          `Read ${zipFile.entriesRead} of ${zipFile.entryCount} files`,
        );
      }
    }
  } catch (error) {
    throw new Error(
      `Reading the zip file ${zipPath} failed: ${(error as Error).message}`,
      { cause: error },
    );
  } finally {
    await file?.close();
  }
}
