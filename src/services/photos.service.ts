import { unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoService } from '../types/camera.type';

/** Bounds the time and memory that recognition takes. */
const MAX_SIDE_PIXELS = 3000;

async function pickPhoto(): Promise<string | null> {
  const { assets, didCancel, errorCode, errorMessage } =
    await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
    });
  if (didCancel) {
    return null;
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(
      `The photo picker returned no image: ${errorMessage ?? errorCode}`,
    );
  }
  return uri;
}

export const photos: PhotoService = {
  pickPhoto,
  deletePhoto: uri => unlink(uri).catch(() => undefined),
};
