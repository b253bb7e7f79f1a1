import { crc32, inflateRawSync } from 'node:zlib';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import type { ProgressLogger } from './buildSummary';

const LABEL_ENTRY_NAME = /(^|\/)\d+\.json$/;
const PROGRESS_INTERVAL_ENTRIES = 10_000;

async function readEntryText(zipFile: ZipFile, entry: Entry): Promise<string> {
  // For small entries, one synchronous call is faster than a zlib stream.
  const stream = await zipFile.openReadStreamPromise(entry, {
    decodeFileData: false,
  });
  const storedBytes = Buffer.concat(await stream.toArray());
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
  try {
    const zipFile = await openPromise(zipPath);
    for await (const entry of zipFile.eachEntry()) {
      if (LABEL_ENTRY_NAME.test(entry.fileName)) {
        yield await readEntryText(zipFile, entry);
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
  }
}
