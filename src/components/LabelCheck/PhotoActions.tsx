import type { ReactElement } from 'react';
import { Button } from '../Controls/Button';
import { Column, Row } from '../Layout/Flex';

interface PhotoActionsProps {
  onAddPhoto: () => void;
  onRetake: () => void;
}

export function PhotoActions({
  onAddPhoto,
  onRetake,
}: PhotoActionsProps): ReactElement {
  return (
    <Row wraps>
      <Column minWidth={130}>
        <Button
          variant="tonal"
          size="small"
          icon="camera-plus-outline"
          label="Add the rest"
          accessibilityLabel="Add the rest with another photo"
          onPress={onAddPhoto}
        />
      </Column>
      <Column minWidth={100}>
        <Button
          variant="tonal"
          size="small"
          icon="camera-retake-outline"
          label="Retake"
          onPress={onRetake}
        />
      </Column>
    </Row>
  );
}
