import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { addPageStyle, PAGE_MARGIN_POINTS, PAGE_SIZES } from '../pageLayout';
import type { PaperSize, PrintingService } from '../types';
import { getErrorCode } from './getErrorCode';
import { shareTemporaryFile } from './temporaryFiles';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** iOS takes margins as an option; Android takes them only from CSS. */
function createPrintOptions(html: string, paperSize: PaperSize) {
  if (Platform.OS === 'android') {
    return { html: addPageStyle(html, paperSize), ...PAGE_SIZES[paperSize] };
  }
  const margin = PAGE_MARGIN_POINTS;
  return {
    html,
    ...PAGE_SIZES[paperSize],
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export const printing: PrintingService = {
  async printHtml(html, paperSize) {
    try {
      await printAsync(createPrintOptions(html, paperSize));
    } catch (error) {
      if (getErrorCode(error) !== CANCELLED_ERROR_CODE) {
        throw error;
      }
    }
  },
  sharePdf: ({ html, fileName, paperSize }) =>
    shareTemporaryFile({
      fileName,
      mimeType: 'application/pdf',
      async writeContent(file) {
        const { uri } = await printToFileAsync(createPrintOptions(html, paperSize));
        await new File(uri).move(file);
      },
    }),
};
