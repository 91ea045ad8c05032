import { FileTooLargeError, MAX_TEXT_FILE_BYTES } from '../../src/lib/services/FileTooLargeError';
import type { DocumentService } from '../../src/lib/services/types';

function openFileChooser() {
  return new Promise<File | undefined>((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'text/*,.csv,.tsv';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const documents: DocumentService = {
  async pickTextFile() {
    const file = await openFileChooser();
    if (!file) {
      return null;
    }
    if (file.size > MAX_TEXT_FILE_BYTES) {
      throw new FileTooLargeError(file.size);
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { name: file.name, base64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')) };
  },
};
