import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useServices } from '../../hooks/app/useServices';
import { Button } from '../Controls/Button';
import { IconTile } from '../Display/IconTile';
import { EmptyState } from '../Feedback/EmptyState';
import { useScrollContentStyle } from '../Layout/Screen';

const TEXTS = {
  denied: {
    title: 'Camera access is off',
    message:
      'Allow it in Settings to use the camera here. What it sees never leaves this phone.',
  },
  unavailable: {
    title: 'No camera found',
    message: 'This device has no camera that Vitasprig can use.',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it.',
  },
};

interface CameraAccessStateProps extends PropsWithChildren {
  status: keyof typeof TEXTS;
  onRetry: () => void;
}

/** Says why there is no preview, with the action that can restore it. */
export function CameraAccessState({
  status,
  onRetry,
  children,
}: CameraAccessStateProps): ReactElement {
  const { camera } = useServices();
  return (
    <ScrollView contentContainerStyle={useScrollContentStyle()}>
      {children}
      <EmptyState
        illustration={
          <IconTile icon="camera-off-outline" tone="neutral" size="hero" />
        }
        {...TEXTS[status]}
      >
        {status === 'denied' && (
          <Button label="Open Settings" onPress={() => camera.openSettings()} />
        )}
        {status === 'failed' && <Button label="Try again" onPress={onRetry} />}
      </EmptyState>
    </ScrollView>
  );
}
