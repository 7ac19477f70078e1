import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../output';
import { getErrorCode } from './errorCode';
import type { ModalTransitions } from './ModalTransitions';

export function createPrinter(transitions: ModalTransitions): Printer {
  return {
    async renderPdf(html, { widthPt, heightPt, marginPt }) {
      const { uri, numberOfPages } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      });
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
