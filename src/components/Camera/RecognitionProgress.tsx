import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { useAnnouncement } from '../../hooks/appearance/useAnnouncement';
import { Caption } from '../Display/AppText';
import { TaskProgress } from '../Feedback/TaskProgress';
import { CameraLayout } from './CameraLayout';

const PROGRESS_LABEL = 'Reading your photo…';

interface RecognitionProgressProps {
  title: string;
  photoUri: string;
  /** From 0 to 1. */
  progress: number;
}

/** A whole screen: the photo while it is being read. */
export function RecognitionProgress({
  title,
  photoUri,
  progress,
}: RecognitionProgressProps): ReactElement {
  useAnnouncement(PROGRESS_LABEL);
  return (
    <CameraLayout
      title={title}
      footer={
        <>
          <TaskProgress label={PROGRESS_LABEL} progress={progress} />
          <Caption align="center">Vitasprig keeps no copy of it.</Caption>
        </>
      }
    >
      <Image
        source={{ uri: photoUri }}
        resizeMode="contain"
        style={styles.photo}
      />
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, marginBottom: SPACING.card },
});
