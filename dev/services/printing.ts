import { addPageStyle } from '../../src/lib/services/pageLayout';
import type { PrintingService } from '../../src/lib/services/types';
import { downloadFile } from './downloadFile';

const PRINT_FRAME_ID = 'print-frame';

export const printing: PrintingService = {
  /** The frame stays in the page until the next print, so that a test can read it. */
  async printHtml(html, paperSize) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.hidden = true;
    frame.srcdoc = addPageStyle(html, paperSize);
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
  /** A page cannot render a PDF, so this downloads the PDF's source as `<fileName>.html`. */
  sharePdf: ({ html, fileName, paperSize }) =>
    downloadFile({
      fileName: `${fileName}.html`,
      mimeType: 'text/html',
      content: addPageStyle(html, paperSize),
    }),
};
