import { chromium, type Browser } from 'playwright-core';
import which from 'which';

import type { PageLayout } from '../../src/platform/output';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const POINTS_PER_INCH = 72;

export async function launchChromium(): Promise<Browser> {
  const commands: string[] = process.env.CHROMIUM_PATH
    ? [String(process.env.CHROMIUM_PATH)]
    : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found at ${commands.join(', ')}. Install it or set CHROMIUM_PATH.`,
    );
  }
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

export async function renderPdf(
  browser: Browser,
  html: string,
  layout: PageLayout,
): Promise<Uint8Array> {
  const formatInches = (points: number) => `${points / POINTS_PER_INCH}in`;
  const margin = formatInches(layout.marginPt);
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: formatInches(layout.widthPt),
      height: formatInches(layout.heightPt),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await page.close();
  }
}
