import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../types/services.type';

const FIT_WIDTH_POLICY = 0;

/** Fills its parent. On Android, unmounting it while a page renders can crash. */
export function PdfViewer({ file, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri: file.uri }}
      fitPolicy={FIT_WIDTH_POLICY}
      renderActivityIndicator={() => <ActivityIndicator />}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
