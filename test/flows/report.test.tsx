import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestStore';
import { launchApp } from '../renderApp';
import {
  doubleTapButton,
  getControl,
  pickDateTime,
  pressButtons,
  selectOption,
} from '../userActions';

async function openReportScreen() {
  const PdfViewer = jest.fn(() => null);
  const services = await createTestServices({ date: '2027-01-11' });
  await launchApp(services, { PdfViewer });
  await pressButtons('Settings', 'Report for your doctor');
  return { ...services, PdfViewer };
}

it.each(['Preview', 'Share'])(
  'disables %s for a range that ends before it starts',
  async label => {
    await openReportScreen();
    await selectOption('Custom');

    await pickDateTime('From', '2027-01-05');
    await pickDateTime('To', '2027-01-04');

    expect(getControl('button', label)).toBeDisabled();
  },
);

it('states "no records" for an empty range', async () => {
  const { fileSystem } = await openReportScreen();

  await pressButtons('Share');

  expect(fileSystem.sharedFiles[0].text).toContain('no records');
});

it('shares without mounting the PDF viewer', async () => {
  const { PdfViewer } = await openReportScreen();

  await pressButtons('Share');

  expect(PdfViewer).not.toHaveBeenCalled();
});

it('shares once after a double tap', async () => {
  const { fileSystem } = await openReportScreen();

  await doubleTapButton('Share');

  expect(fileSystem.sharedFiles).toHaveLength(1);
});

it('shares from the preview', async () => {
  const { fileSystem } = await openReportScreen();

  await pressButtons('Preview', 'Share');

  expect(fileSystem.sharedFiles).toHaveLength(1);
});

describe('after generatePdf rejects', () => {
  beforeEach(async () => {
    const { pdfGenerator } = await openReportScreen();
    jest
      .spyOn(pdfGenerator, 'generatePdf')
      .mockRejectedValueOnce(new Error('Conversion timed out'));
    await pressButtons('Preview');
  });

  it('shows the failure', () => {
    expect(screen.getByText('The report couldn’t be made')).toBeOnTheScreen();
  });

  it('opens the preview on a retry', async () => {
    await pressButtons('Preview');

    expect(screen.getByText('Your report')).toBeOnTheScreen();
  });
});

it.each([[['Share']], [['Preview', 'Share']]])(
  'shows a shareFile failure after pressing %j',
  async labels => {
    const { shareSheet } = await openReportScreen();
    jest
      .spyOn(shareSheet, 'shareFile')
      .mockRejectedValue(new Error('No activity'));

    await pressButtons(...labels);

    expect(screen.getByText('The report couldn’t be shared')).toBeOnTheScreen();
  },
);
