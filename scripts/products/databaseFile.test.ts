import sqlite from 'node-sqlite3-wasm';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ZipFile } from 'yazl';
import { INVENTED_LABELS } from '../../dev/products/inventedLabels';
import { serializeDsldLabel } from '../../dev/products/labelBuilders';
import { buildDatabaseFile } from './databaseFile';

let directory;
let zipPath;
let outputPath;

async function createExport(labels, options) {
  const zipFile = new ZipFile();
  zipFile.addBuffer(Buffer.from('Read me'), 'export/ReadMe.csv');
  labels
    .map(serializeDsldLabel)
    .forEach((text, index) =>
      zipFile.addBuffer(Buffer.from(text), `export/${index}.json`, options),
    );
  zipFile.end({ forceZip64Format: true });
  return Buffer.concat(await zipFile.outputStream.toArray());
}

async function createAlteredExport() {
  const bytes = await createExport(INVENTED_LABELS, { compress: false });
  bytes.write('"quantity":90', bytes.indexOf('"quantity":50'));
  return bytes;
}

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'products-'));
  zipPath = join(directory, 'export.zip');
  outputPath = join(directory, 'products.sqlite');
  await writeFile(outputPath, 'earlier file');
});

afterEach(() => rm(directory, { recursive: true }));

describe('buildDatabaseFile', () => {
  it('replaces the earlier file with the products of a Zip64 export', async () => {
    await writeFile(zipPath, await createExport(INVENTED_LABELS));

    await buildDatabaseFile(zipPath, outputPath, jest.fn());

    const database = new sqlite.Database(outputPath, { readOnly: true });
    expect(database.all('SELECT id FROM product')).toHaveLength(29);
    database.close();
  });

  it.each([
    [
      'an HTML page',
      async () => '<html>Maintenance</html>',
      /Reading the zip file .*export.zip failed/,
    ],
    [
      'a truncated zip',
      async () => (await createExport(INVENTED_LABELS)).subarray(0, 5000),
      /not a zip file, or file is truncated/,
    ],
    [
      'an altered entry',
      createAlteredExport,
      'CRC-32 mismatch in export/0.json',
    ],
    [
      'a zip without labels',
      () => createExport([]),
      'The export holds no usable label file.',
    ],
  ])(
    'rejects %s and preserves the output directory',
    async (_name, createContent, expectedError) => {
      await writeFile(zipPath, await createContent());

      await expect(
        buildDatabaseFile(zipPath, outputPath, jest.fn()),
      ).rejects.toThrow(expectedError);

      expect(await readFile(outputPath, 'utf8')).toBe('earlier file');
      expect(await readdir(directory)).toEqual([
        'export.zip',
        'products.sqlite',
      ]);
    },
  );

  it('names a missing zip file', async () => {
    await expect(
      buildDatabaseFile(zipPath, outputPath, jest.fn()),
    ).rejects.toThrow(/export.zip failed: ENOENT/);
  });
});
