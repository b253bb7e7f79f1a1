import type { Line } from 'tesseract.js';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import type { ImageRecognition } from '../../src/types/camera.type';
import type { RecognizedLine } from '../../src/types/label.type';

/** A local threshold, which tolerates the shading of a curved bottle. */
const SAUVOLA_THRESHOLDING = '2';

function toRecognizedLine({ text, bbox, words }: Line): RecognizedLine {
  const { x0: left, y0: top, x1: right, y1: bottom } = bbox;
  return {
    text: text.trim(),
    corners: [left, top, right, top, right, bottom, left, bottom],
    words: words.map(word => ({
      text: word.text,
      box: [word.bbox.x0, word.bbox.y0, word.bbox.x1, word.bbox.y1],
    })),
  };
}

/** The browser decodes more formats than Tesseract, and applies the EXIF orientation. */
async function decodeImage(uri: string): Promise<OffscreenCanvas> {
  const image = Object.assign(document.createElement('img'), { src: uri });
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas;
}

/** Tesseract as WebAssembly, with the model and the settings of the Android module. */
export const browserImageRecognition: ImageRecognition = {
  async recognizeText(uri, onProgress) {
    const image = await decodeImage(uri);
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
      const { data } = await worker.recognize(image, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => lines)
        .map(toRecognizedLine);
    } finally {
      await worker.terminate();
    }
  },
};
