import { useState } from 'react';
import { addsLabelContent } from '../../forms/labelCoverage';
import type { RecognizedPhoto } from '../../types/camera.type';
import { useAppNavigation } from '../app/useAppNavigation';
import { useServices } from '../app/useServices';
import { useTask } from '../common/useTask';

export type RecognitionFailure = 'error' | 'noContent' | 'noNewContent';

interface LabelRecognition {
  isBusy: boolean;
  /** The photo that is being read. */
  photoUri: string | null;
  /** From 0 to 1. */
  progress: number;
  failure: RecognitionFailure | null;
  /** `acquirePhoto` resolves to the URI of a temporary file, or to null when cancelled. */
  readPhoto: (acquirePhoto: () => Promise<string | null>) => Promise<void>;
}

/** Passes a usable photo to `onRecognized`, which then owns its file. Deletes any other. */
export function useLabelRecognition(
  earlierPhotos: readonly RecognizedPhoto[],
  onRecognized: (photo: RecognizedPhoto) => void,
): LabelRecognition {
  const { imageRecognition, photos } = useServices();
  const navigation = useAppNavigation();
  const task = useTask();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [failure, setFailure] = useState<RecognitionFailure | null>(null);

  const discardPhoto = (uri: string): void => {
    setPhotoUri(null);
    void photos.deletePhoto(uri);
  };
  const readPhoto: LabelRecognition['readPhoto'] = acquirePhoto =>
    task.runOperation(async onProgress => {
      setFailure(null);
      const uri = await acquirePhoto();
      if (uri === null) {
        return;
      }
      setPhotoUri(uri);
      try {
        const lines = await imageRecognition.recognizeText(uri, onProgress);
        // The user may have left the screen during recognition.
        if (
          navigation.isFocused() &&
          addsLabelContent({ uri, lines }, earlierPhotos)
        ) {
          onRecognized({ uri, lines });
        } else {
          setFailure(earlierPhotos.length > 0 ? 'noNewContent' : 'noContent');
          discardPhoto(uri);
        }
      } catch (error) {
        discardPhoto(uri);
        throw error;
      }
    });

  return {
    isBusy: task.status === 'running',
    photoUri,
    progress: task.progress,
    failure: task.status === 'failed' ? 'error' : failure,
    readPhoto,
  };
}
