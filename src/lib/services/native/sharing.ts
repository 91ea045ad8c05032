import { Share } from 'react-native';

import type { SharingService } from '../types';
import { shareTemporaryFile } from './temporaryFiles';

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: ({ fileName, mimeType, content }) =>
    shareTemporaryFile({ fileName, mimeType, writeContent: (file) => file.write(content) }),
};
