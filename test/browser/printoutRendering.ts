import assert from 'node:assert/strict';

import { addPageFooter } from '../../dev/addPageFooter';
import { createChromiumRenderer } from '../../dev/server/createChromiumRenderer';
import { extractPageTexts } from '../../dev/server/pdf';
import { A4_LAYOUT, LETTER_LAYOUT } from '../../src/print/pageLayout';
import { PdfRenderer } from '../../src/print/PdfRenderer';
import { listStampLines } from '../../src/print/printoutHeader';

export const PAPER_SIZES = [
  ['Letter', LETTER_LAYOUT],
  ['A4', A4_LAYOUT],
];

const CHROMIUM_PIXELS_PER_POINT = 4 / 3;

/** Imitates a renderer with another `pixelsPerPoint` by resizing the area between the margins. */
function createScaledRenderer(chromiumPrinter, files, layout, pixelsPerPoint) {
  const { platform } = createChromiumRenderer(chromiumPrinter, files, layout);
  const { widthPt, heightPt, marginPt } = layout;
  const scaleLength = (lengthPt) =>
    ((lengthPt - 2 * marginPt) * pixelsPerPoint) / CHROMIUM_PIXELS_PER_POINT + 2 * marginPt;
  const scaledLayout = { widthPt: scaleLength(widthPt), heightPt: scaleLength(heightPt), marginPt };
  const printer = {
    renderPdf: (html, _layout, footer) =>
      platform.printer.renderPdf(addPageFooter(html, footer), scaledLayout),
  };
  return new PdfRenderer({ ...platform, printer }, layout);
}

/** Renders `printout` with Chromium and returns the text of each page. */
export async function renderPageTexts(
  chromiumPrinter,
  binderStore,
  printout,
  layout = LETTER_LAYOUT,
  pixelsPerPoint = CHROMIUM_PIXELS_PER_POINT,
) {
  const { files } = binderStore.store;
  const content = printout.readContent();
  const { uri } = await printout.renderPdf(content, {
    renderer: createScaledRenderer(chromiumPrinter, files, layout, pixelsPerPoint),
    stampLines: listStampLines(binderStore, content.header.display),
    reportProgress: () => undefined,
  });
  return extractPageTexts(files.getBytes(uri));
}

/** Ignores white space, because a line can wrap inside a word. */
export function assertContainsAll(pageTexts, expectedTexts) {
  const removeSpaces = (text) => text.replace(/\s/g, '');
  const printedText = removeSpaces(pageTexts.join(''));
  assert.deepEqual(
    expectedTexts.filter((text) => !printedText.includes(removeSpaces(text))),
    [],
  );
}
