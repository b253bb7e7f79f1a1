import { useState, type ReactElement } from 'react';
import type { RecognizedPhoto } from '../../types/camera.type';
import { Button } from '../Controls/Button';
import { SegmentedControl } from '../Controls/SegmentedControl';
import { TitledSheet } from '../Sheet/TitledSheet';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoSheetProps {
  photos: readonly RecognizedPhoto[];
  onClose: () => void;
}

export function PhotoSheet({ photos, onClose }: PhotoSheetProps): ReactElement {
  const [selectedUri, setSelectedUri] = useState(photos[0]?.uri ?? null);
  const hasMultiplePhotos = photos.length > 1;
  return (
    <TitledSheet
      title={hasMultiplePhotos ? 'Your photos' : 'Your photo'}
      isFullHeight
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {hasMultiplePhotos && (
        <SegmentedControl
          label="Photo"
          options={photos.map(({ uri }, index) => ({
            value: uri,
            label: `Photo ${index + 1}`,
          }))}
          value={selectedUri}
          onChange={setSelectedUri}
        />
      )}
      {selectedUri && <ZoomablePhoto key={selectedUri} uri={selectedUri} />}
    </TitledSheet>
  );
}
