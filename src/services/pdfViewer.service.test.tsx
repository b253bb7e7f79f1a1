import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { PdfViewer } from './pdfViewer.service';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const FILE = {
  uri: 'file:///cache/exports/report.pdf',
  fileName: 'report.pdf',
  mimeType: 'application/pdf',
};

function getPdfProps() {
  return jest.mocked(Pdf).mock.lastCall![0];
}

it('shows the file without caching a copy', () => {
  render(<PdfViewer file={FILE} onError={jest.fn()} />);

  expect(getPdfProps().source).toEqual({ uri: FILE.uri });
});

it('reports a rendering error', () => {
  const onError = jest.fn();
  render(<PdfViewer file={FILE} onError={onError} />);

  getPdfProps().onError!(new Error('Load failed'));

  expect(onError).toHaveBeenCalledWith(new Error('Load failed'));
});
