import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { FileTooLargeError, MAX_TEXT_FILE_BYTES } from '../FileTooLargeError';
import type { DocumentService } from '../types';

// Some Android document providers label a CSV file with an application/* type.
const MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

export const documents: DocumentService = {
  async pickTextFile() {
    const result = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) {
      return null;
    }
    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > MAX_TEXT_FILE_BYTES) {
        throw new FileTooLargeError(cachedCopy.size);
      }
      return { name: asset.name, base64: await cachedCopy.base64() };
    } finally {
      cachedCopy.delete();
    }
  },
};
