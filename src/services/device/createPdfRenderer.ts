import type * as HtmlToPdf from 'react-native-html-to-pdf';
import type { PdfRenderer } from '../PdfRenderer';
import type { TemporaryFiles } from './createTemporaryFiles';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Only iOS applies this. Android takes its margins from the document's `@page` rule. */
const PAGE_MARGIN_POINTS = 36;

export function createPdfRenderer(
  htmlToPdf: Pick<typeof HtmlToPdf, 'generatePDF'>,
  temporaryFiles: TemporaryFiles,
): PdfRenderer {
  return {
    async renderPdf(html, fileName) {
      // The file is named afterwards, since Android appends random digits to a given name.
      const { filePath } = await htmlToPdf.generatePDF({
        html,
        ...A4_SIZE_POINTS,
        padding: PAGE_MARGIN_POINTS,
        // The default page colour on iOS is beige.
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      });
      return temporaryFiles.moveFile(filePath, fileName);
    },
  };
}
