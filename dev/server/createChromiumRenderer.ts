import { systemClock } from '../../src/platform/clock';
import type { PageLayout, RenderedPdf } from '../../src/platform/output';
import { PdfRenderer } from '../../src/print/PdfRenderer';
import type { FakeFiles } from '../../test/fakes/FakeFiles';
import type { ChromiumPrinter } from './ChromiumPrinter';
import { countPdfPages } from './pdf';

/** The app's renderer on Chromium, for Node. Its PDFs are stored in `files`. */
export function createChromiumRenderer(
  chromiumPrinter: ChromiumPrinter,
  files: FakeFiles,
  pageLayout: PageLayout,
): PdfRenderer {
  const printer = {
    async renderPdf(html: string, layout: PageLayout): Promise<RenderedPdf> {
      const bytes = await chromiumPrinter.renderPdf(html, layout);
      return {
        uri: files.createTemporaryFile(bytes, 'pdf'),
        pageCount: await countPdfPages(bytes),
      };
    },
  };
  return new PdfRenderer({ clock: systemClock, files, printer }, pageLayout);
}
