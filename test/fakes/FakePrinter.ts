import { strFromU8, strToU8 } from 'fflate';

import type {
  OutputResult,
  PageFooter,
  PageLayout,
  Printer,
  RenderedPdf,
} from '../../src/platform/output';
import type { FakeFiles } from './FakeFiles';

/** Its "PDF" is the HTML itself. The browser tests cover real pagination. */
export class FakePrinter implements Printer {
  readonly renderRequests: { html: string; layout: PageLayout; footer?: PageFooter }[] = [];
  readonly printedHtml: string[] = [];
  printResult: OutputResult = 'completed';
  /** Defaults to one page, plus one for each forced page break. */
  countPages = (html: string): number => html.split('class="attachment"').length;
  private shouldSuspend: (html: string) => boolean = () => false;
  private readonly resumeCallbacks: (() => void)[] = [];

  constructor(private readonly files: FakeFiles) {}

  /** Matching renders do not settle until `resumeRendering`, as when the web process terminates. */
  suspendRendering(shouldSuspend: (html: string) => boolean = () => true): void {
    this.shouldSuspend = shouldSuspend;
  }

  resumeRendering(): void {
    this.shouldSuspend = () => false;
    this.resumeCallbacks.splice(0).forEach((resume) => resume());
  }

  async renderPdf(html: string, layout: PageLayout, footer?: PageFooter): Promise<RenderedPdf> {
    this.renderRequests.push({ html, layout, footer });
    if (this.shouldSuspend(html)) {
      await new Promise<void>((resolve) => this.resumeCallbacks.push(resolve));
    }
    const uri = this.files.createTemporaryFile(strToU8(html), 'pdf');
    return { uri, pageCount: this.countPages(html) };
  }

  async printPdf(uri: string): Promise<OutputResult> {
    const html = strFromU8(this.files.getBytes(uri));
    if (this.printResult === 'completed') this.printedHtml.push(html);
    return this.printResult;
  }
}
