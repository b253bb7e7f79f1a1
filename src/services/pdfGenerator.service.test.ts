import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createPdfGenerator } from './pdfGenerator.service';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.useFakeTimers();

const REQUEST = {
  html: '<p>Report</p>',
  fileName: 'report.pdf',
  paperSize: 'A4',
} as const;

function blockNextConversion() {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(generatePDF).mockResolvedValue({ filePath: '/cache/1234.pdf' });
});
afterEach(() => jest.restoreAllMocks());

it('moves the PDF into the export directory', async () => {
  const file = await createPdfGenerator().generatePdf(REQUEST);

  expect(moveFile).toHaveBeenCalledWith(
    '/cache/1234.pdf',
    '/cache/exports/report.pdf',
  );
  expect(file).toEqual({
    uri: 'file:///cache/exports/report.pdf',
    fileName: 'report.pdf',
    mimeType: 'application/pdf',
  });
});

it.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
] as const)(
  'prints %s at %d by %d points',
  async (paperSize, width, height) => {
    await createPdfGenerator().generatePdf({ ...REQUEST, paperSize });

    expect(generatePDF).toHaveBeenCalledWith(
      expect.objectContaining({ width, height }),
    );
  },
);

it('replaces the page margin with white padding on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createPdfGenerator().generatePdf(REQUEST);

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({
      html: '<p>Report</p><style>@page { margin: 0; }</style>',
      padding: 40,
      bgColor: '#FFFFFF',
    }),
  );
});

it('passes the HTML unchanged on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createPdfGenerator().generatePdf(REQUEST);

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Report</p>' }),
  );
});

it('rejects when the conversion wrote no file', async () => {
  jest.mocked(moveFile).mockRejectedValue(new Error('ENOENT'));

  await expect(createPdfGenerator().generatePdf(REQUEST)).rejects.toThrow(
    'ENOENT',
  );
});

it('rejects a conversion that exceeds the timeout', async () => {
  blockNextConversion();
  const handleError = jest.fn();
  createPdfGenerator().generatePdf(REQUEST).catch(handleError);

  await jest.advanceTimersByTimeAsync(35_000);

  expect(handleError).toHaveBeenCalledWith(
    new Error('generatePDF exceeded 35000 ms.'),
  );
});

it('runs one conversion at a time', async () => {
  blockNextConversion();
  const pdfGenerator = createPdfGenerator();

  void Promise.allSettled([
    pdfGenerator.generatePdf(REQUEST),
    pdfGenerator.generatePdf(REQUEST),
  ]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(generatePDF).toHaveBeenCalledTimes(1);
});

it('converts again after a failure', async () => {
  jest.mocked(generatePDF).mockRejectedValueOnce(new Error('Layout failed'));
  const pdfGenerator = createPdfGenerator();
  await expect(pdfGenerator.generatePdf(REQUEST)).rejects.toThrow('Layout');

  const file = await pdfGenerator.generatePdf(REQUEST);

  expect(file.fileName).toBe('report.pdf');
});
