import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF, type PDFResult } from 'react-native-html-to-pdf';
import { createSerialQueue } from '../helpers/async.helper';
import type {
  ExportFile,
  PaperSize,
  PdfGenerator,
} from '../types/services.type';
import { prepareExportPath } from './exportDirectory';

type PdfRequest = Parameters<PdfGenerator['generatePdf']>[0];

const PAGE_SIZE_POINTS: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};
/** 14 mm. Android ignores `padding` and applies the document's `@page` margin. */
const IOS_MARGIN_POINTS = 40;
/** Only some WebKit versions apply `@page` margins, in addition to `padding`. */
const IOS_PAGE_STYLE = '<style>@page { margin: 0; }</style>';
const TIMEOUT_MILLISECONDS = 35_000;

/** iOS never settles after a failed page load. Android rejects after 30 s. */
function convertHtml({ html, paperSize }: PdfRequest): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`generatePDF exceeded ${TIMEOUT_MILLISECONDS} ms.`));
    }, TIMEOUT_MILLISECONDS);

    generatePDF({
      ...PAGE_SIZE_POINTS[paperSize],
      html: Platform.OS === 'ios' ? html + IOS_PAGE_STYLE : html,
      padding: IOS_MARGIN_POINTS,
      bgColor: '#FFFFFF',
    })
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}

async function writePdf(request: PdfRequest): Promise<ExportFile> {
  const { filePath } = await convertHtml(request);
  const exportPath = await prepareExportPath(request.fileName);
  // iOS also resolves after a failed write; `moveFile` then rejects.
  await moveFile(filePath, exportPath);
  return {
    uri: `file://${exportPath}`,
    fileName: request.fileName,
    mimeType: 'application/pdf',
  };
}

/** Queues the requests, since the library holds one conversion at a time. */
export function createPdfGenerator(): PdfGenerator {
  const enqueueTask = createSerialQueue();
  return { generatePdf: request => enqueueTask(() => writePdf(request)) };
}
