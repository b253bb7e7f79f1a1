import type { ReactElement } from 'react';
import { RecognitionProgress } from '../../components/Camera/RecognitionProgress';
import { ShutterBar } from '../../components/Camera/ShutterBar';
import { Viewfinder } from '../../components/Camera/Viewfinder';
import { Button } from '../../components/Controls/Button';
import { Banner } from '../../components/Feedback/Banner';
import { useServices } from '../../hooks/app/useServices';
import { useAnnouncement } from '../../hooks/appearance/useAnnouncement';
import { useCamera } from '../../hooks/camera/useCamera';
import {
  useLabelRecognition,
  type RecognitionFailure,
} from '../../hooks/label/useLabelRecognition';
import type { ScreenProps } from '../../types/navigation.type';

const TITLE = 'Photo of label';
const FAILURE_TEXTS: Record<
  RecognitionFailure,
  { title: string; message: string }
> = {
  noContent: {
    title: 'No amounts could be read',
    message:
      'Try a sharper photo without glare, with the names and their amounts in view.',
  },
  noNewContent: {
    title: 'Nothing new could be read',
    message: 'Try a photo of the rows that are still missing.',
  },
  error: {
    title: 'That photo couldn’t be read',
    message: 'Please try again, or use another photo.',
  },
};

export function LabelPhotoScreen({
  route,
  navigation,
}: ScreenProps<'LabelPhoto'>): ReactElement {
  const { earlierPhotos, ...identity } = route.params;
  const { photos } = useServices();
  const camera = useCamera();
  const { isBusy, photoUri, progress, failure, readPhoto } =
    useLabelRecognition(
      earlierPhotos,
      // Without an open check to return to, `popTo` replaces this screen with one.
      photo =>
        navigation.popTo('LabelCheck', {
          ...identity,
          source: { kind: 'photos', photos: [...earlierPhotos, photo] },
        }),
    );
  const failureText = failure && FAILURE_TEXTS[failure];
  useAnnouncement(failureText?.title);

  if (photoUri) {
    return (
      <RecognitionProgress
        title={TITLE}
        photoUri={photoUri}
        progress={progress}
      />
    );
  }
  const isFirstPhoto = earlierPhotos.length === 0;
  const choosePhoto = (): Promise<void> => readPhoto(() => photos.pickPhoto());
  return (
    <Viewfinder
      camera={camera}
      title={TITLE}
      guide={{
        hint: isFirstPhoto
          ? 'Frame the Supplement Facts'
          : 'Turn the bottle to show the rest',
      }}
      notice={failureText && <Banner tone="warning" {...failureText} />}
      footer={
        <ShutterBar
          isShutterDisabled={isBusy || !camera.controls}
          onTakePhoto={() =>
            camera.controls && readPhoto(camera.controls.takePhoto)
          }
          onChoosePhoto={choosePhoto}
        />
      }
      fallbackFooter={
        <>
          <Button
            variant="tonal"
            icon="image-outline"
            label="Choose a photo"
            onPress={choosePhoto}
          />
          {isFirstPhoto && (
            <Button
              variant="text"
              label="Paste the text instead"
              onPress={() => navigation.replace('PasteLabel', identity)}
            />
          )}
        </>
      }
    />
  );
}
