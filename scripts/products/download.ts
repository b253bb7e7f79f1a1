import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ProgressLogger } from './buildSummary';

const PROGRESS_INTERVAL_BYTES = 25e6;

async function* logByteProgress(
  chunks: AsyncIterable<Uint8Array>,
  logProgress: ProgressLogger,
): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  let loggedByteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount - loggedByteCount >= PROGRESS_INTERVAL_BYTES) {
      loggedByteCount = byteCount;
      logProgress(`Downloaded ${Math.round(byteCount / 1e6)} MB`);
    }
    yield chunk;
  }
}

/** Leaves no file at `outputPath` when the request fails or the response is truncated. */
export async function downloadFile(
  url: string,
  outputPath: string,
  logProgress: ProgressLogger,
): Promise<void> {
  logProgress(`Downloading ${url}`);
  await mkdir(dirname(outputPath), { recursive: true });
  try {
    const response = await fetch(url);
    if (!response.ok || !response.body) {
      throw new Error(`HTTP status ${response.status}`);
    }
    await pipeline(
      logByteProgress(response.body, logProgress),
      createWriteStream(outputPath),
    );
  } catch (error) {
    await rm(outputPath, { force: true });
    // `fetch` reports every network error as "fetch failed", with the reason in `cause`.
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new Error(
      `Downloading ${url} failed: ${message}. Try again, or download the file and pass its path.`,
      { cause: error },
    );
  }
}
