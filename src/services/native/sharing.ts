import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../types';
import { writeCacheFile } from './files';

export const nativeSharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, bytes }) {
    await shareAsync(writeCacheFile(name, bytes).uri, { mimeType, dialogTitle: name });
  },
};
