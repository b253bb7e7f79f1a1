import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { downloadFile } from './download';

let directory;
let server;

async function downloadFromLocalServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const outputPath = join(directory, 'export.zip');
  await downloadFile(
    `http://127.0.0.1:${server.address().port}/export.zip`,
    outputPath,
    jest.fn(),
  );
  return readFile(outputPath, 'utf8');
}

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'download-'));
});

afterEach(async () => {
  server.close().closeAllConnections();
  await rm(directory, { recursive: true });
});

describe('downloadFile', () => {
  it('writes the response body to outputPath', async () => {
    expect(
      await downloadFromLocalServer((_request, response) =>
        response.end('content'),
      ),
    ).toBe('content');
  });

  it.each([
    [
      'an error status',
      (_request, response) => response.writeHead(503).end('Busy'),
      'HTTP status 503',
    ],
    [
      'a closed connection',
      request => request.socket.end(),
      'other side closed',
    ],
    [
      'a truncated body',
      (request, response) =>
        response
          .writeHead(200, { 'Content-Length': 100 })
          .write('part', () => request.socket.end()),
      'other side closed',
    ],
  ])(
    'reports %s and leaves no file',
    async (_name, handleRequest, expectedReason) => {
      await expect(downloadFromLocalServer(handleRequest)).rejects.toThrow(
        `/export.zip failed: ${expectedReason}.`,
      );

      expect(await readdir(directory)).toEqual([]);
    },
  );
});
