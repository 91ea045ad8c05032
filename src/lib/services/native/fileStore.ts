import { Directory, File, Paths } from 'expo-file-system';

import { encodeHex } from '../encodeHex';

/**
 * A write passes through these extensions in order, because moving over an existing file is not
 * atomic: it deletes the destination first. A process killed at any step leaves either the old
 * value or the new one.
 */
const EXTENSIONS = ['partial', 'complete', 'value'] as const;

function getDirectory() {
  return new Directory(Paths.document, 'storage');
}

/** File names are hexadecimal, so that any key is valid and case-insensitive volumes keep keys apart. */
function getFile(key: string, extension: (typeof EXTENSIONS)[number]) {
  const hexKey = encodeHex(new TextEncoder().encode(key));
  return new File(getDirectory(), `${hexKey}.${extension}`);
}

function decodeKey(fileName: string) {
  return decodeURIComponent(fileName.replace(/\.\w+$/, '').replace(/../g, '%$&'));
}

async function commitCompleteFile(key: string) {
  const completeFile = getFile(key, 'complete');
  if (completeFile.exists) {
    await completeFile.move(getFile(key, 'value'), { overwrite: true });
  }
}

/**
 * Stores bytes in one file per key. AsyncStorage cannot: on Android it reads at most 2 MB per
 * value and holds 6 MB in total. Calls must not overlap.
 */
export const fileStore = {
  async readBytes(key: string): Promise<Uint8Array | null> {
    await commitCompleteFile(key);
    const file = getFile(key, 'value');
    return file.exists ? file.bytes() : null;
  },

  async writeBytes(key: string, bytes: Uint8Array): Promise<void> {
    await commitCompleteFile(key);
    const partialFile = getFile(key, 'partial');
    partialFile.create({ intermediates: true, overwrite: true });
    await partialFile.write(bytes);
    partialFile.rename(getFile(key, 'complete').name);
    await commitCompleteFile(key);
  },

  deleteKey(key: string): void {
    EXTENSIONS.map((extension) => getFile(key, extension))
      .filter((file) => file.exists)
      .forEach((file) => file.delete());
  },

  listKeys(): string[] {
    const directory = getDirectory();
    const fileNames = directory.exists ? directory.list().map((file) => file.name) : [];
    return [...new Set(fileNames.filter((name) => /\.(complete|value)$/.test(name)).map(decodeKey))];
  },
};
