import { requireNativeModule } from 'expo';
import { printAsync, printToFileAsync } from 'expo-print';

import type { PageFooter, Printer } from '../output';
import { getErrorCode } from './errorCode';
import type { ModalTransitions } from './ModalTransitions';

interface FooterText {
  pageNumber: number;
  leftText: string;
  rightText: string;
}

/** WebKit has no page margin boxes, and repeats neither fixed elements nor table headers. */
interface NativePdfFooter {
  /** Replaces the file at `uri`, and leaves it unchanged on a failure. */
  drawFooters(uri: string, footers: FooterText[], marginPt: number): Promise<void>;
}

function listFooterTexts({ personName, details }: PageFooter, pageCount: number): FooterText[] {
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1);
  return pageNumbers.slice(1).map((pageNumber) => ({
    pageNumber,
    leftText: personName,
    rightText: `${details} · Page ${pageNumber} of ${pageCount}`,
  }));
}

export function createPrinter(transitions: ModalTransitions): Printer {
  const pdfFooter = requireNativeModule<NativePdfFooter>('PdfFooter');
  return {
    async renderPdf(html, { widthPt, heightPt, marginPt }, footer) {
      const { uri, numberOfPages } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      });
      if (footer && numberOfPages > 1) {
        // In an emergency, pages without footers are better than no PDF.
        await pdfFooter
          .drawFooters(uri, listFooterTexts(footer, numberOfPages), marginPt)
          .catch(console.error);
      }
      return { uri, pageCount: numberOfPages };
    },

    async printPdf(uri) {
      await transitions.waitUntilIdle();
      try {
        await printAsync({ uri });
        return 'completed';
      } catch (error) {
        if (getErrorCode(error) === 'ERR_PRINT_INCOMPLETE') return 'canceled';
        throw error;
      }
    },
  };
}
