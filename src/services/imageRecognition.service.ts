import NativeImageRecognition from '../../specs/NativeImageRecognition';
import { createSerialQueue } from '../helpers/async.helper';
import type { ImageRecognition } from '../types/camera.type';

export function createImageRecognition(): ImageRecognition {
  // A progress event does not identify its call, so calls must not overlap.
  const enqueueTask = createSerialQueue();
  return {
    recognizeText: (uri, onProgress) =>
      enqueueTask(async () => {
        const subscription = NativeImageRecognition.onTextProgress(onProgress);
        try {
          return await NativeImageRecognition.recognizeText(uri);
        } finally {
          subscription.remove();
        }
      }),
  };
}
