import { Mutex } from 'es-toolkit/promise';
import type { ProgressListener } from '../types/userData.type';

export type SerialQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs tasks one at a time, in order. A rejected task does not block the next. */
export function createSerialQueue(): SerialQueue {
  const mutex = new Mutex();
  return async task => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}

/** Each step of progress costs a render. */
const MAX_PROGRESS_STEP_COUNT = 10;

/** Maps `items` in sequence, yielding after each step of progress so that it can render. */
export async function mapWithProgress<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result | Promise<Result>,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  const stepSize = Math.ceil(items.length / MAX_PROGRESS_STEP_COUNT);
  for (const item of items) {
    results.push(await mapItem(item));
    if (onProgress && (items.length - results.length) % stepSize === 0) {
      onProgress(results.length / items.length);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
  }
  return results;
}

/** Two listeners for two consecutive steps, each covering half of `onProgress`. */
export function splitProgress(
  onProgress: ProgressListener | undefined,
): [ProgressListener?, ProgressListener?] {
  return onProgress
    ? [
        fraction => onProgress(fraction / 2),
        fraction => onProgress((1 + fraction) / 2),
      ]
    : [];
}

/** Shares one call of `load` among all callers. After a rejection, the next caller starts another. */
export function memoizeUntilRejected<Result>(
  load: () => Promise<Result>,
): () => Promise<Result> {
  let result: Promise<Result> | undefined;
  return () =>
    (result ??= load().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}
