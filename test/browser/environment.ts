import { after, before } from 'node:test';

import { launchChromium } from '../../dev/server/chromium';
import { ChromiumPrinter } from '../../dev/server/ChromiumPrinter';
import { startPreview } from '../../dev/server/startPreview';

// All browser tests run in one process, and share these because each takes seconds to start.
export let browser;
export let chromiumPrinter;
export let previewUrl = process.env.PREVIEW_URL;

let preview;

before(async () => {
  browser = await launchChromium();
  chromiumPrinter = new ChromiumPrinter(browser);
  preview = previewUrl ? null : await startPreview({ mode: 'production' });
  previewUrl ??= preview.url;
});

after(async () => {
  await browser?.close();
  await preview?.stop();
});
