import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { FileTooLargeError, MAX_TEXT_FILE_BYTES } from '../FileTooLargeError';
import { documents } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function mockPickedFile(bytes: Uint8Array) {
  const file = new File(Paths.cache, 'copy.csv');
  await file.write(bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'roster.csv', uri: file.uri, lastModified: 0 }],
  });
  return file;
}

test('returns the undecoded bytes as base64', async () => {
  await mockPickedFile(Uint8Array.of(0xff, 0xfe, 0x41, 0x00));

  expect(await documents.pickTextFile()).toEqual({ name: 'roster.csv', base64: '//5BAA==' });
});

test('the cached copy is deleted', async () => {
  const file = await mockPickedFile(Uint8Array.of(0x41));
  await documents.pickTextFile();

  expect(file.exists).toBe(false);
});

test('a file over the limit rejects with FileTooLargeError', async () => {
  await mockPickedFile(new Uint8Array(MAX_TEXT_FILE_BYTES + 1));

  await expect(documents.pickTextFile()).rejects.toBeInstanceOf(FileTooLargeError);
});

test('cancelling resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickTextFile()).toBeNull();
});
