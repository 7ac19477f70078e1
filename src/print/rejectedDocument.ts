import type { TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { html, type Html } from './html';
import { getSafeContentHeightPx } from './pageLayout';
import { createDocument, createJpegImage } from './pageParts';
import type { Printout } from './printout';
import { readPrintoutHeader, type PrintoutContent } from './printoutHeader';

const TITLE = 'Document';
/** A block of the full page height adds a blank page. */
const SPARE_HEIGHT_PX = 8;

/** The pages have no caption, because the PDF is meant to be imported into the binder. */
export function createRejectedDocumentPrintout(
  binderStore: BinderStore,
  display: TimeDisplay,
  assetIds: string[],
): Printout<PrintoutContent> {
  return {
    title: TITLE,
    readContent: () => ({ header: readPrintoutHeader(binderStore, display) }),
    async renderPdf(_content, { renderer }) {
      const pages: Html[] = [];
      for (const assetId of assetIds) {
        const base64 = await renderer.platform.files.readBase64(binderStore.getAssetUri(assetId));
        pages.push(html`<div class="page">${createJpegImage(base64)}</div>`);
      }
      const css = `
        .page + .page { break-before: page; }
        .page img {
          display: block; margin: 0 auto;
          max-width: 100%; max-height: ${getSafeContentHeightPx(renderer.layout) - SPARE_HEIGHT_PX}px;
        }`;
      return renderer.renderPdf(createDocument({ title: TITLE, css }, pages));
    },
  };
}
