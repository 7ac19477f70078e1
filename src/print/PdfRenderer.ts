import type { PlatformServices } from '../platform';
import type { PageFooter, PageLayout, Printer, RenderedPdf } from '../platform/output';
import type { Html } from './html';

export const RENDER_TIMEOUT_MS = 30_000;

interface RenderPlatform extends Pick<PlatformServices, 'clock' | 'files'> {
  printer: Pick<Printer, 'renderPdf'>;
}

export interface RenderOptions {
  footer?: PageFooter;
  timeoutMs?: number;
}

export class RenderTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`renderPdf did not settle within timeoutMs ${timeoutMs}`);
  }
}

/** Converts HTML to temporary PDF files of one paper size. */
export class PdfRenderer {
  constructor(
    readonly platform: RenderPlatform,
    readonly layout: PageLayout,
  ) {}

  /** Rejects with `RenderTimeoutError` after `timeoutMs`, and deletes a file that arrives later. */
  renderPdf(
    document: Html,
    { footer, timeoutMs = RENDER_TIMEOUT_MS }: RenderOptions = {},
  ): Promise<RenderedPdf> {
    const { clock, printer } = this.platform;
    const pendingPdf = printer.renderPdf(document.markup, this.layout, footer);
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.startTimer(() => {
        reject(new RenderTimeoutError(timeoutMs));
        pendingPdf.then((pdf) => this.deletePdf(pdf)).catch(reject);
      }, timeoutMs);
      pendingPdf.finally(cancelTimer).then(resolve, reject);
    });
  }

  deletePdf({ uri }: RenderedPdf): Promise<void> {
    return this.platform.files.delete(uri);
  }
}
