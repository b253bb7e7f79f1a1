import { useEffect, useState } from 'react';
import type { RecognizedPhoto } from '../../types/camera.type';
import { useServices } from '../app/useServices';

/** On unmount, deletes the file of every photo that `currentPhotos` has contained. */
export function usePhotoCleanup(
  currentPhotos: readonly RecognizedPhoto[],
): void {
  const { photos } = useServices();
  const [uris] = useState(() => new Set<string>());
  useEffect(
    () => currentPhotos.forEach(({ uri }) => uris.add(uri)),
    [currentPhotos, uris],
  );
  useEffect(
    () => () => uris.forEach(uri => void photos.deletePhoto(uri)),
    [photos, uris],
  );
}
