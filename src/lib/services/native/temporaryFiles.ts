import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Android's share sheet resolves before the receiving app has read the file. */
export const DELETION_DELAY_MS = 10 * 60 * 1000;

/** Keeps a name of 4-byte characters within the file system's limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

interface TemporaryFileOptions {
  fileName: string;
  mimeType: string;
  writeContent(file: File): Promise<void>;
}

function getRootDirectory() {
  return new Directory(Paths.cache, 'shared');
}

function sanitizeFileName(fileName: string) {
  const safeName = fileName.replace(/[^\p{L}\p{M}\p{N} .,'()_-]+/gu, '-');
  const extension = /\.\w+$/.exec(safeName)?.[0] ?? '';
  const baseName = safeName.slice(0, safeName.length - extension.length);
  return [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') + extension;
}

function scheduleDeletion(entry: Directory | File, delayMs: number) {
  setTimeout(() => {
    // The system may have cleared the cache already.
    if (entry.exists) {
      entry.delete();
    }
  }, delayMs);
}

/** Opens the share sheet for a file that `writeContent` fills, and deletes the file afterwards. */
export async function shareTemporaryFile({
  fileName,
  mimeType,
  writeContent,
}: TemporaryFileOptions): Promise<void> {
  const directory = new Directory(getRootDirectory(), `${Date.now()}_${randomUUID()}`);
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, sanitizeFileName(fileName));
    await writeContent(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    scheduleDeletion(directory, DELETION_DELAY_MS);
  }
}

/** Deletes the files of an earlier process that ended before their deletion delay did. */
export function deleteStaleTemporaryFiles(): void {
  const rootDirectory = getRootDirectory();
  for (const entry of rootDirectory.exists ? rootDirectory.list() : []) {
    const createdAtMs = Number.parseInt(entry.name, 10);
    scheduleDeletion(entry, Math.max(0, createdAtMs + DELETION_DELAY_MS - Date.now()));
  }
}
