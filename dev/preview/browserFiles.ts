import type {
  ExportFile,
  FileSystem,
  PdfGenerator,
  PickedFile,
  ShareSheet,
  TextFile,
} from '../../src/types/services.type';

const objectUrls: string[] = [];

async function writeExportFile({
  text,
  ...file
}: TextFile): Promise<ExportFile> {
  const uri = URL.createObjectURL(new Blob([text], { type: file.mimeType }));
  objectUrls.push(uri);
  return { ...file, uri };
}

/** Resolves to null when the user cancels. */
export function chooseFile(acceptedTypes = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: acceptedTypes,
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

async function pickFile(): Promise<PickedFile | null> {
  const file = await chooseFile();
  return (
    file && {
      fileName: file.name,
      byteCount: file.size,
      readText: () => file.text(),
    }
  );
}

/** Saving downloads the file. */
export const browserFileSystem: FileSystem = {
  writeExportFile,
  pickFile,
  async saveFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: fileName,
    }).click();
    return 'saved';
  },
  async deleteTemporaryFiles() {
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};

/** The "PDF" is the report's HTML, which the browser can show and print. */
export const browserPdfGenerator: PdfGenerator = {
  generatePdf: ({ html, fileName }) =>
    writeExportFile({ fileName, mimeType: 'text/html', text: html }),
};

/** Sharing opens the browser's print dialog, which can save a real PDF. */
export const browserShareSheet: ShareSheet = {
  async shareFile({ uri }) {
    const reportWindow = window.open(uri);
    reportWindow?.addEventListener('load', () => reportWindow.print());
  },
  async shareText(text) {
    const { uri } = await writeExportFile({
      fileName: 'shared.txt',
      mimeType: 'text/plain;charset=utf-8',
      text,
    });
    window.open(uri);
  },
};
