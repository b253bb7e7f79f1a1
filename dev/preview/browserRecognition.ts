import type { Bbox, Line } from 'tesseract.js';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import type { ImageRecognition } from '../../src/types/camera.type';
import type { RecognizedLine } from '../../src/types/label.type';

/** A local threshold, which tolerates the shading of a curved bottle. */
const SAUVOLA_THRESHOLDING = '2';

/** The values of `TextImage.kt`. */
const MAX_SHORT_SIDE_PIXELS = 1280;
const HORIZONTAL_STRETCH = 1.4;
const SHARPENING_AMOUNT = 1.5;

/** A Gaussian with the variance of the 5 × 5 mean that Leptonica's mask uses. */
const MASK_FILTER = 'blur(1.4px)';

/** An image as Tesseract reads it best, and the factors by which it was scaled. */
interface TextImage {
  canvas: OffscreenCanvas;
  scaleX: number;
  scaleY: number;
}

function toSourceBox(
  { x0, y0, x1, y1 }: Bbox,
  { scaleX, scaleY }: TextImage,
): [number, number, number, number] {
  return [x0 / scaleX, y0 / scaleY, x1 / scaleX, y1 / scaleY];
}

function toRecognizedLine(
  { text, bbox, words }: Line,
  image: TextImage,
): RecognizedLine {
  const [left, top, right, bottom] = toSourceBox(bbox, image);
  return {
    text: text.trim(),
    corners: [left, top, right, top, right, bottom, left, bottom],
    words: words.map(word => ({
      text: word.text,
      box: toSourceBox(word.bbox, image),
    })),
  };
}

/** An unsharp mask: amplifies each value's difference from `blurred`. */
function sharpenImage(
  { data, width }: ImageData,
  blurred: ImageData,
): ImageData {
  const blurredData = blurred.data;
  const sharpenedData = data.map(
    (value, index) =>
      value + SHARPENING_AMOUNT * (value - (blurredData[index] ?? value)),
  );
  return new ImageData(sharpenedData, width);
}

/** The browser decodes more formats than Tesseract, and applies the EXIF orientation. */
async function createTextImage(uri: string): Promise<TextImage> {
  const image = Object.assign(document.createElement('img'), { src: uri });
  await image.decode();
  const scaleY = Math.min(
    1,
    MAX_SHORT_SIDE_PIXELS / Math.min(image.width, image.height),
  );
  const scaleX = scaleY * HORIZONTAL_STRETCH;
  const width = Math.round(image.width * scaleX);
  const height = Math.round(image.height * scaleY);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  const drawPixels = (filter: string): ImageData => {
    context.filter = filter;
    context.drawImage(image, 0, 0, width, height);
    return context.getImageData(0, 0, width, height);
  };
  context.putImageData(
    sharpenImage(drawPixels('none'), drawPixels(MASK_FILTER)),
    0,
    0,
  );
  return { canvas, scaleX, scaleY };
}

/** Tesseract as WebAssembly, with the model and the settings of the Android module. */
export const browserImageRecognition: ImageRecognition = {
  async recognizeText(uri, onProgress) {
    const image = await createTextImage(uri);
    const { createWorker, OEM, PSM } = await import('tesseract.js');
    // Each omitted path would default to a CDN. Vite's `publicDir` serves the model.
    const worker = await createWorker('eng', OEM.LSTM_ONLY, {
      corePath,
      workerPath,
      langPath: location.origin,
      cacheMethod: 'none',
      logger: ({ status, progress }) =>
        status === 'recognizing text' && onProgress(progress),
      // Without a handler, a rejected job is also thrown as an uncaught error.
      errorHandler: () => undefined,
    });
    try {
      await worker.setParameters({
        tessedit_pageseg_mode: PSM.SPARSE_TEXT,
        thresholding_method: SAUVOLA_THRESHOLDING,
        debug_file: '/dev/null',
      });
      const { data } = await worker.recognize(
        image.canvas,
        {},
        { blocks: true },
      );
      return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => lines)
        .map(line => toRecognizedLine(line, image));
    } finally {
      await worker.terminate();
    }
  },
};
