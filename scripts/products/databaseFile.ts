import sqlite from 'node-sqlite3-wasm';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buildDatabase } from './buildDatabase';
import type { BuildSummary, ProgressLogger } from './buildSummary';
import { readLabelTexts } from './exportArchive';

/** The Gradle and Xcode projects and the preview name this path too. */
export const DATABASE_PATH = 'build/products/products.sqlite';

/** Replaces the file at `outputPath` atomically, and only after a complete build. */
export async function buildDatabaseFile(
  zipPath: string,
  outputPath: string,
  logProgress: ProgressLogger,
): Promise<BuildSummary> {
  const outputDirectory = dirname(outputPath);
  await mkdir(outputDirectory, { recursive: true });
  // Android's asset packaging skips a dot directory that an interrupted build leaves behind.
  const temporaryDirectory = await mkdtemp(join(outputDirectory, '.partial-'));
  const temporaryPath = join(temporaryDirectory, 'products.sqlite');
  const database = new sqlite.Database();
  try {
    const summary = await buildDatabase(
      readLabelTexts(zipPath, logProgress),
      (sql, parameters) => database.run(sql, parameters),
      logProgress,
    );
    database.run('VACUUM INTO ?', temporaryPath);
    await rename(temporaryPath, outputPath);
    return summary;
  } finally {
    database.close();
    await rm(temporaryDirectory, { recursive: true });
  }
}
