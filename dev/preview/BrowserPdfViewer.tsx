import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutSize } from '../../src/hooks/appearance/useLayoutSize';
import type { PdfViewerProps } from '../../src/types/services.type';

/** A4 and its 14 mm margin, in CSS pixels. */
const PAGE_WIDTH = 794;
const PAGE_MARGIN = 53;

/** Shows the report's HTML at page width, scaled to fit as a PDF viewer would. */
export function BrowserPdfViewer({ file }: PdfViewerProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const scale = width / PAGE_WIDTH;
  return (
    <View onLayout={onLayout} style={{ flex: 1, overflow: 'hidden' }}>
      {width > 0 && (
        <iframe
          title="Report"
          src={file.uri}
          style={{
            position: 'absolute',
            boxSizing: 'border-box',
            width: PAGE_WIDTH,
            height: height / scale,
            padding: PAGE_MARGIN,
            border: 0,
            background: 'white',
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}
