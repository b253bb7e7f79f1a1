import type {
  BarcodeScannerProps,
  CameraAccess,
  CameraService,
  ImageRecognition,
  PhotoService,
} from '../../src/types/camera.type';
import type { RecognizedLine } from '../../src/types/label.type';
import type { ProgressListener } from '../../src/types/userData.type';

const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const LINE_HEIGHT = 30;

function layOutLine(text: string, lineIndex: number): RecognizedLine {
  const top = lineIndex * LINE_HEIGHT;
  const bottom = top + TEXT_HEIGHT;
  const right = text.length * CHARACTER_WIDTH;
  return {
    text,
    corners: [0, top, right, top, right, bottom, 0, bottom],
    words: [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word,
      box: [
        index * CHARACTER_WIDTH,
        top,
        (index + word.length) * CHARACTER_WIDTH,
        bottom,
      ],
    })),
  };
}

/** A camera, photo picker and recognizer whose photos are texts held in memory. */
export class FakeCamera
  implements CameraService, PhotoService, ImageRecognition
{
  access: CameraAccess = 'granted';
  /** The text in the next photo. Null cancels the picker. */
  visibleText: string | null = '';
  /** Set while a scanner is active. A test calls it once for each frame. */
  onScan: BarcodeScannerProps['onScan'] | null = null;
  recognitionDelayMs = 0;
  recognitionError: Error | null = null;
  settingsOpenCount = 0;
  /** The text of each undeleted photo, by URI. */
  readonly photoFiles = new Map<string, string>();
  private photoCount = 0;

  async getAccess(): Promise<CameraAccess> {
    return this.access;
  }

  requestAccess(): Promise<CameraAccess> {
    return this.getAccess();
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async takePhoto(): Promise<string> {
    this.photoCount += 1;
    const uri = `file:///cache/photo-${this.photoCount}.jpg`;
    this.photoFiles.set(uri, this.visibleText ?? '');
    return uri;
  }

  async pickPhoto(): Promise<string | null> {
    return this.visibleText === null ? null : this.takePhoto();
  }

  async deletePhoto(uri: string): Promise<void> {
    this.photoFiles.delete(uri);
  }

  async recognizeText(
    uri: string,
    onProgress: ProgressListener,
  ): Promise<RecognizedLine[]> {
    const text = this.photoFiles.get(uri);
    if (text === undefined) {
      throw new Error(`No photo exists at uri "${uri}"`);
    }
    onProgress(0.5);
    await new Promise(resolve => setTimeout(resolve, this.recognitionDelayMs));
    if (this.recognitionError) {
      throw this.recognitionError;
    }
    return text.split('\n').filter(Boolean).map(layOutLine);
  }
}
