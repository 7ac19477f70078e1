import { dirname, join } from 'node:path';

import { createCanvas } from '@napi-rs/canvas';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { JpegOptions, PdfInspection } from '../../src/platform/media';

const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));

async function readPdf<Value>(
  bytes: Uint8Array,
  read: (pdf: PDFDocumentProxy) => Promise<Value>,
): Promise<Value> {
  // pdf.js takes ownership of the buffer that it is given.
  const task = getDocument({
    data: new Uint8Array(bytes),
    standardFontDataUrl: join(PDFJS_DIRECTORY, 'standard_fonts/'),
    wasmUrl: join(PDFJS_DIRECTORY, 'wasm/'),
  });
  try {
    return await read(await task.promise);
  } finally {
    await task.destroy();
  }
}

function listPageNumbers(pdf: PDFDocumentProxy): number[] {
  return Array.from({ length: pdf.numPages }, (_, index) => index + 1);
}

export function countPdfPages(bytes: Uint8Array): Promise<number> {
  return readPdf(bytes, async (pdf) => pdf.numPages);
}

export async function inspectPdf(bytes: Uint8Array): Promise<PdfInspection> {
  try {
    return { kind: 'readable', pageCount: await countPdfPages(bytes) };
  } catch (error) {
    return { kind: (error as Error).name === 'PasswordException' ? 'locked' : 'damaged' };
  }
}

/** Returns each page's text, with every run of white space as one space. */
export function extractPageTexts(bytes: Uint8Array): Promise<string[]> {
  return readPdf(bytes, (pdf) =>
    Promise.all(
      listPageNumbers(pdf).map(async (pageNumber) => {
        const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
        const fragments = items.map((item) =>
          'str' in item ? item.str + (item.hasEOL ? ' ' : '') : '',
        );
        return fragments.join('').replace(/\s+/g, ' ');
      }),
    ),
  );
}

export interface RasterizeOptions extends JpegOptions {
  /** Every page is rendered when this is omitted. */
  pageIndex?: number;
}

export function rasterizePdf(
  bytes: Uint8Array,
  { maxEdgePx, quality, pageIndex }: RasterizeOptions,
): Promise<Buffer[]> {
  return readPdf(bytes, async (pdf) => {
    const images: Buffer[] = [];
    for (const pageNumber of pageIndex === undefined ? listPageNumbers(pdf) : [pageIndex + 1]) {
      const page = await pdf.getPage(pageNumber);
      const { width, height } = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({ scale: maxEdgePx / Math.max(width, height) });
      const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
      await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
      images.push(await canvas.encode('jpeg', quality * 100));
    }
    return images;
  });
}
