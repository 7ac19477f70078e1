import type { RenderedPdf } from '../platform/output';
import type { Html } from './html';
import type { PdfRenderer, RenderOptions } from './PdfRenderer';
import { getPageFooter, type PrintoutHeader } from './printoutHeader';
import { DEFAULT_DENSITY, DENSITIES, TIGHTEST_DENSITY, type Density } from './styles';

/** How a document is set, and the length that it states. */
export interface PageFit {
  density: Density;
  pageCount: number;
}

/** A first and a last page name the person in their own text, so only middle pages need a footer. */
export function getRenderOptions(header: PrintoutHeader, { pageCount }: PageFit): RenderOptions {
  return pageCount > 2 ? { footer: getPageFooter(header) } : {};
}

/**
 * Tightens a document until it fits one page. One that never does is set at `overflowDensity`, and
 * is rendered until the `pageCount` that it states is the real one.
 */
export async function renderFittedPdf(
  renderer: PdfRenderer,
  header: PrintoutHeader,
  createDocument: (fit: PageFit) => Html,
  overflowDensity = DEFAULT_DENSITY,
): Promise<{ pdf: RenderedPdf; fit: PageFit }> {
  const renderFit = (fit: PageFit) =>
    renderer.renderPdf(createDocument(fit), getRenderOptions(header, fit));
  let pageCount = 1;
  for (const density of DENSITIES) {
    // Each render takes time, and one step tighter does not turn three pages into one.
    if (pageCount > 2 && density !== TIGHTEST_DENSITY) continue;
    const fit = { density, pageCount: 1 };
    const pdf = await renderFit(fit);
    if (pdf.pageCount === 1) return { pdf, fit };
    pageCount = pdf.pageCount;
    await renderer.deletePdf(pdf);
  }
  for (;;) {
    const fit = { density: overflowDensity, pageCount };
    const pdf = await renderFit(fit);
    if (pdf.pageCount <= pageCount) return { pdf, fit };
    pageCount = pdf.pageCount;
    await renderer.deletePdf(pdf);
  }
}
