import type { Images, JpegImage, PdfInspection } from '../../src/platform/media';
import type { FakeFiles } from './FakeFiles';

export class FakeImages implements Images {
  pdfInspection: PdfInspection = { kind: 'readable', pageCount: 1 };

  constructor(private readonly files: FakeFiles) {}

  async encodeJpeg(sourceUri: string): Promise<JpegImage> {
    return {
      uri: this.files.createTemporaryFile(this.files.getBytes(sourceUri), 'jpg'),
      widthPx: 1700,
      heightPx: 2200,
    };
  }

  async inspectPdf(): Promise<PdfInspection> {
    return this.pdfInspection;
  }

  rasterizePdfPage(uri: string): Promise<JpegImage> {
    return this.encodeJpeg(uri);
  }
}
