import Share from 'react-native-share';
import { shareSheet } from './shareSheet.service';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  uri: 'file:///cache/exports/report.pdf',
  fileName: 'report.pdf',
  mimeType: 'application/pdf',
};

it('shares the file without treating cancellation as a failure', async () => {
  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/report.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('rejects when the share sheet fails', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('activityError'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('activityError');
});

it('shares text as a message', async () => {
  await shareSheet.shareText('Shopping list');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Shopping list',
    failOnCancel: false,
  });
});
