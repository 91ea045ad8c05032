import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { printing } from './printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.useFakeTimers();

const html = '<p>Agenda</p>';

test("printHtml sets the paper size, and margins in the platform's form", async () => {
  await printing.printHtml(html, 'a4');

  const expectedMargins = Platform.select<object>({
    ios: { html, margins: { top: 48, right: 48, bottom: 48, left: 48 } },
    android: { html: expect.stringContaining('margin: 48pt') },
  });
  expect(printAsync).toHaveBeenLastCalledWith({ width: 595, height: 842, ...expectedMargins });
});

test('closing the print dialog resolves', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(printing.printHtml(html, 'letter')).resolves.toBeUndefined();
});

test('a rendering failure rejects', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('render failed'));

  await expect(printing.printHtml(html, 'letter')).rejects.toThrow('render failed');
});

test('sharePdf moves the rendered file to fileName and shares it', async () => {
  const renderedFile = new File(Paths.cache, 'rendered.pdf');
  await renderedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: renderedFile.uri, numberOfPages: 1 });
  await printing.sharePdf({ html, fileName: 'Agenda.pdf', paperSize: 'letter' });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Agenda\.pdf$/), {
    mimeType: 'application/pdf',
  });
  expect(renderedFile.exists).toBe(false);
});
