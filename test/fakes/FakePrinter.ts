import { strFromU8, strToU8 } from 'fflate';

import type { OutputResult, Printer, RenderedPdf } from '../../src/platform/output';
import type { FakeFiles } from './FakeFiles';

/** Its "PDF" is the HTML itself. The browser tests cover real pagination. */
export class FakePrinter implements Printer {
  readonly printedHtml: string[] = [];
  printResult: OutputResult = 'completed';

  constructor(private readonly files: FakeFiles) {}

  async renderPdf(html: string): Promise<RenderedPdf> {
    return { uri: this.files.createTemporaryFile(strToU8(html), 'pdf'), pageCount: 1 };
  }

  async printPdf(uri: string): Promise<OutputResult> {
    if (this.printResult === 'completed')
      this.printedHtml.push(strFromU8(this.files.getBytes(uri)));
    return this.printResult;
  }
}
