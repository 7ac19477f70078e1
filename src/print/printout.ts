import type { RenderedPdf } from '../platform/output';
import type { PdfRenderer } from './PdfRenderer';
import type { PrintoutContent } from './printoutHeader';

export interface RenderContext {
  renderer: PdfRenderer;
  stampLines: string[];
  /** `fraction` is from 0 to 1. */
  reportProgress: (fraction: number) => void;
}

/** One kind of PDF for one binder. */
export interface Printout<Content extends PrintoutContent> {
  /** Part of the file name. */
  title: string;
  /** Observable. The PDF is rendered again when the result changes structurally. */
  readContent(): Content;
  renderPdf(content: Content, context: RenderContext): Promise<RenderedPdf>;
  onPrinted?(content: Content): void;
}
