import { memoize } from 'es-toolkit/function';
import sqlite, { type Statement } from 'node-sqlite3-wasm';
import { hash } from 'node:crypto';
import {
  mkdir,
  mkdtemp,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buildDatabase } from './buildDatabase';
import type { BuildSummary, ProgressLogger } from './buildSummary';
import { readLabelTexts } from './exportArchive';

/** The Gradle and Xcode projects and the preview name this path too. */
export const DATABASE_PATH = 'build/products/products.sqlite';

/**
 * Replaces the file at `outputPath` atomically, and only after a complete build. The
 * hash in the `.version` file beside it tells Android when its extracted copy is outdated.
 */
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
  const statementsBySql = new Map<string, Statement>();
  const prepareStatement = memoize((sql: string) => database.prepare(sql), {
    cache: statementsBySql,
  });
  try {
    const summary = await buildDatabase(
      readLabelTexts(zipPath, logProgress),
      (sql, parameters) => prepareStatement(sql).run(parameters),
      logProgress,
    );
    database.run('VACUUM INTO ?', temporaryPath);
    const version = hash('sha256', await readFile(temporaryPath));
    await rename(temporaryPath, outputPath);
    await writeFile(`${outputPath}.version`, version);
    return summary;
  } finally {
    statementsBySql.forEach(statement => statement.finalize());
    database.close();
    await rm(temporaryDirectory, { recursive: true });
  }
}
