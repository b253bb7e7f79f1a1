import type {
  ExportFile,
  FileSystem,
  PdfGenerator,
  PickedFile,
  SaveResult,
  ShareSheet,
  TextFile,
} from '../../src/types/services.type';

/** In-memory files, with the dialogs that save, pick and share them. A "PDF" holds its HTML. */
export class FakeFileServices implements FileSystem, PdfGenerator, ShareSheet {
  /** By URI. */
  readonly temporaryFiles = new Map<string, TextFile>();
  readonly savedFiles: TextFile[] = [];
  readonly sharedFiles: TextFile[] = [];
  readonly sharedTexts: string[] = [];
  saveResult: SaveResult = 'saved';
  /** The content of the file that the user picks. Null cancels the picker. */
  pickedText: string | null = null;

  async writeExportFile(file: TextFile): Promise<ExportFile> {
    const uri = `file:///cache/exports/${file.fileName}`;
    this.temporaryFiles.set(uri, file);
    return { uri, fileName: file.fileName, mimeType: file.mimeType };
  }

  generatePdf({
    html,
    fileName,
  }: {
    html: string;
    fileName: string;
  }): Promise<ExportFile> {
    return this.writeExportFile({
      fileName,
      mimeType: 'application/pdf',
      text: html,
    });
  }

  async saveFile(file: ExportFile): Promise<SaveResult> {
    if (this.saveResult === 'saved') {
      this.savedFiles.push(this.readFile(file));
    }
    return this.saveResult;
  }

  async shareFile(file: ExportFile): Promise<void> {
    this.sharedFiles.push(this.readFile(file));
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedText === null ? null : createPickedFile(this.pickedText);
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryFiles.clear();
  }

  private readFile({ uri }: ExportFile): TextFile {
    const file = this.temporaryFiles.get(uri);
    if (!file) {
      throw new Error(`No file exists at uri "${uri}"`);
    }
    return file;
  }
}

export function createPickedFile(text: string): PickedFile {
  return {
    fileName: 'backup.json',
    byteCount: text.length,
    readText: async () => text,
  };
}
