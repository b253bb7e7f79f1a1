import type { ReactElement, ReactNode } from 'react';
import { useServices } from '../../hooks/app/useServices';
import type { Camera } from '../../hooks/camera/useCamera';
import { IconButton } from '../Controls/IconButton';
import { CameraAccessState } from './CameraAccessState';
import { CameraLayout } from './CameraLayout';
import { FramingGuide, type FramingGuideProps } from './FramingGuide';

interface ViewfinderProps {
  camera: Camera;
  title: string;
  guide: FramingGuideProps;
  /** Replaces the plain camera view. */
  preview?: ReactNode;
  /** A message that is shown with or without a camera. */
  notice?: ReactNode;
  footer: ReactNode;
  /** Replaces `footer` while the camera cannot be used. */
  fallbackFooter: ReactNode;
  /** Sheets, which inside `footer` would inherit its limited text size. */
  children?: ReactNode;
}

/** A whole screen: the live preview with its guide and torch, or the reason why there is none. */
export function Viewfinder({
  camera: { status, controls, viewProps, toggleTorch, requestAccess },
  title,
  guide,
  preview,
  notice,
  footer,
  fallbackFooter,
  children,
}: ViewfinderProps): ReactElement {
  const { CameraView } = useServices();
  if (status !== 'granted' && status !== 'requesting') {
    return (
      <CameraLayout title={title} footer={fallbackFooter}>
        <CameraAccessState status={status} onRetry={requestAccess}>
          {notice}
        </CameraAccessState>
        {children}
      </CameraLayout>
    );
  }
  const { isTorchOn } = viewProps;
  return (
    <CameraLayout
      title={title}
      headerAction={
        controls?.hasTorch && (
          <IconButton
            isOutlined
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            accessibilityLabel={`Turn ${isTorchOn ? 'off' : 'on'} the light`}
            onPress={toggleTorch}
          />
        )
      }
      background={
        status === 'granted' && (preview ?? <CameraView {...viewProps} />)
      }
      footer={footer}
    >
      <FramingGuide {...guide}>{notice}</FramingGuide>
      {children}
    </CameraLayout>
  );
}
