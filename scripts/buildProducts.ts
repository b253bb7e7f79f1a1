import { rm, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { formatBuildSummary } from './products/buildSummary';
import { buildDatabaseFile, DATABASE_PATH } from './products/databaseFile';
import { downloadFile } from './products/download';

const EXPORT_URL =
  'https://api.ods.od.nih.gov/dsld/s3/data/DSLD-full-database-JSON.zip';
const DOWNLOAD_PATH = 'build/dsld-export.zip';

async function buildProducts(): Promise<void> {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [zipArgument, ...otherArguments] = positionals;
  if (otherArguments.length > 0) {
    throw new Error('Usage: npm run products:build -- [zip]');
  }
  if (zipArgument === undefined) {
    await downloadFile(EXPORT_URL, DOWNLOAD_PATH, console.log);
  }
  // npm runs a script in the project's root, and INIT_CWD is the caller's directory.
  const zipPath =
    zipArgument === undefined
      ? DOWNLOAD_PATH
      : resolve(process.env.INIT_CWD ?? '', zipArgument);
  const summary = await buildDatabaseFile(zipPath, DATABASE_PATH, console.log);
  if (zipArgument === undefined) {
    await rm(DOWNLOAD_PATH);
  }
  const { size } = await stat(DATABASE_PATH);
  console.log(formatBuildSummary(summary));
  console.log(`Wrote ${DATABASE_PATH} (${(size / 1e6).toFixed(1)} MB)`);
}

buildProducts().catch((error: Error) => {
  console.error(`${error.message}\n${DATABASE_PATH} was not changed.`);
  process.exitCode = 1;
});
