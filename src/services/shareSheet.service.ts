import Share from 'react-native-share';
import type { ShareSheet } from '../types/services.type';

export const shareSheet: ShareSheet = {
  shareFile: async ({ uri, mimeType }) => {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
  shareText: async text => {
    await Share.open({ message: text, failOnCancel: false });
  },
};
