import type { SharingService } from '../../src/lib/services/types';
import { downloadFile } from './downloadFile';

export const sharing: SharingService = {
  shareText: (text) => downloadFile({ fileName: 'shared-text.txt', mimeType: 'text/plain', content: text }),
  shareFile: downloadFile,
};
