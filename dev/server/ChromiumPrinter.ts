import type { Browser, Page } from 'playwright-core';

import type { PageLayout } from '../../src/platform/output';
import { TaskQueue } from '../../src/sync/TaskQueue';

const POINTS_PER_INCH = 72;

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Renders every PDF in one page, because opening a page takes several times as long as a render. */
export class ChromiumPrinter {
  private readonly queue = new TaskQueue();
  private page: Page | null = null;

  /** Closing `browser` closes the printer's page. */
  constructor(private readonly browser: Browser) {}

  renderPdf(html: string, layout: PageLayout): Promise<Uint8Array> {
    const margin = formatInches(layout.marginPt);
    return this.queue.runTask(async () => {
      this.page ??= await this.browser.newPage({ javaScriptEnabled: false, offline: true });
      await this.page.setContent(html);
      return this.page.pdf({
        width: formatInches(layout.widthPt),
        height: formatInches(layout.heightPt),
        margin: { top: margin, right: margin, bottom: margin, left: margin },
      });
    });
  }
}
