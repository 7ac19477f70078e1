import assert from 'node:assert/strict';

import { createChromiumRenderer } from '../../dev/server/createChromiumRenderer';
import { extractPageTexts } from '../../dev/server/pdf';
import { A4_LAYOUT, LETTER_LAYOUT } from '../../src/print/pageLayout';
import { listStampLines } from '../../src/print/printoutHeader';

export const PAPER_SIZES = [
  ['Letter', LETTER_LAYOUT],
  ['A4', A4_LAYOUT],
];

/** Renders `printout` with Chromium and returns the text of each page. */
export async function renderPageTexts(browser, binderStore, printout, layout = LETTER_LAYOUT) {
  const { files } = binderStore.store;
  const content = printout.readContent();
  const { uri } = await printout.renderPdf(content, {
    renderer: createChromiumRenderer(browser, files, layout),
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
