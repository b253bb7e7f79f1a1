import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Controls/Button';
import { IconButton } from '../../components/Controls/IconButton';
import { Banner } from '../../components/Feedback/Banner';
import { DiscardGuard } from '../../components/Form/DiscardGuard';
import { CheckedIngredients } from '../../components/LabelCheck/CheckedIngredients';
import { CheckedNutrients } from '../../components/LabelCheck/CheckedNutrients';
import { CheckSummary } from '../../components/LabelCheck/CheckSummary';
import { LabelQuestions } from '../../components/LabelCheck/LabelQuestions';
import { PhotoActions } from '../../components/LabelCheck/PhotoActions';
import { PhotoSheet } from '../../components/LabelCheck/PhotoSheet';
import { UnusedLines } from '../../components/LabelCheck/UnusedLines';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { hasLowCoverage, parsePhotos } from '../../forms/labelCoverage';
import { useLabelReview } from '../../hooks/label/useLabelReview';
import { usePhotoCleanup } from '../../hooks/label/usePhotoCleanup';
import type { RecognizedPhoto } from '../../types/camera.type';
import type { ScreenProps } from '../../types/navigation.type';

export function LabelCheckScreen({
  route,
  navigation,
}: ScreenProps<'LabelCheck'>): ReactElement {
  const { source, ...identity } = route.params;
  const photos = source.kind === 'photos' ? source.photos : [];
  const hasPhotos = photos.length > 0;
  usePhotoCleanup(photos);
  const parsedLabel = useMemo(
    () =>
      source.kind === 'photos' ? parsePhotos(source.photos) : source.label,
    [source],
  );
  const review = useLabelReview(parsedLabel);
  const [isViewingPhotos, setIsViewingPhotos] = useState(false);
  const [submitCount, setSubmitCount] = useState(0);

  const viewPhotos = (): void => setIsViewingPhotos(true);
  const openCamera = (earlierPhotos: RecognizedPhoto[]): void =>
    navigation.navigate('LabelPhoto', { ...identity, earlierPhotos });
  const submitLabel = (): void => {
    if (review.questions.every(({ answer }) => answer)) {
      navigation.navigate('SupplementEditor', {
        ...identity,
        ...(source.kind === 'product' ? source : { kind: 'label' }),
        label: review.label,
      });
    } else {
      setSubmitCount(submitCount + 1);
    }
  };
  return (
    <ScrollScreen
      header={
        <StackHeader
          title="Check the label"
          action={
            hasPhotos && (
              <IconButton
                isOutlined
                icon="image-outline"
                accessibilityLabel="View your photo"
                onPress={viewPhotos}
              />
            )
          }
        />
      }
      footer={<Button label="Continue" onPress={submitLabel} />}
      submitCount={submitCount}
    >
      <CheckSummary review={review} source={source} onViewPhotos={viewPhotos} />
      {hasPhotos && hasLowCoverage(parsedLabel) && (
        <Banner
          tone="warning"
          title="Only a little could be read"
          message="A closer photo, in good light and without glare, usually reads more."
        />
      )}
      {hasPhotos && (
        <PhotoActions
          onAddPhoto={() => openCamera(photos)}
          onRetake={() => openCamera([])}
        />
      )}
      <LabelQuestions review={review} isSubmitted={submitCount > 0} />
      <CheckedNutrients review={review} />
      <CheckedIngredients review={review} />
      <UnusedLines lines={review.label.unparsedLines} />
      {isViewingPhotos && (
        <PhotoSheet photos={photos} onClose={() => setIsViewingPhotos(false)} />
      )}
      <DiscardGuard hasUnsavedInput={review.hasEdits} />
    </ScrollScreen>
  );
}
