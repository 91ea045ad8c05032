import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import type { AudioFileService, FileRange } from '../audioTypes';
import { encodeHex } from '../encodeHex';

/** Uploads run one at a time, so each overwrites the copy that a killed process left. */
const PART_FILE_NAME = 'upload-part';

function getFile(fileName: string) {
  return new File(Paths.document, fileName);
}

/** `File.slice()` would load the whole file. */
async function readRange({ fileName, offsetBytes, sizeBytes }: FileRange) {
  const handle = getFile(fileName).open(FileMode.ReadOnly);
  try {
    handle.offset = offsetBytes;
    return await handle.readBytes(sizeBytes);
  } finally {
    handle.close();
  }
}

function deleteIfPresent(file: File) {
  if (file.exists) file.delete();
}

export const audioFiles: AudioFileService = {
  async getSizeBytes(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.size : 0;
  },

  async hashRange(range) {
    return encodeHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, await readRange(range))));
  },

  async uploadRange(range, url, { signal, onProgress }) {
    const partFile = new File(Paths.cache, PART_FILE_NAME);
    try {
      partFile.create({ overwrite: true });
      await partFile.write(await readRange(range));
      const { status } = await partFile.upload(url, {
        httpMethod: 'PUT',
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      return status;
    } finally {
      deleteIfPresent(partFile);
    }
  },

  getPlaybackUrl: async (fileName) => getFile(fileName).uri,
  deleteFile: async (fileName) => deleteIfPresent(getFile(fileName)),
  getFreeBytes: () => Paths.availableDiskSpace,
};
