import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '../../dev/server/chromium';
import { startPreview } from '../../dev/server/startPreview';
import { captureViewport, runAtFullHeight } from './captureState';
import { SEQUENCES } from './catalog';
import { changeSettings } from './deviceSteps';
import { listLayoutProblems } from './layoutProblems';
import { DEFAULT_DISPLAY, LARGEST_TEXT_DISPLAY, runSequence, type Sequence } from './sequence';

const USAGE = 'Usage: npm run screenshots -- OUTPUT_DIRECTORY [NAME_FILTER]';

interface CaptureOptions {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
  nameFilter: string;
}

/** Writes `TOUR.STATE.VARIANT.png` for each state whose `TOUR.STATE` contains `nameFilter`. */
async function captureSequence(sequence: Sequence, options: CaptureOptions): Promise<void> {
  const isSelected = (stateName: string) =>
    `${sequence.name}.${stateName}`.includes(options.nameFilter);
  const stateCount = Object.keys(sequence.states).filter(isSelected).length;
  if (stateCount === 0) return;

  const captureVariant = async (page: Page, stateName: string, variant: string) => {
    const fileName = `${sequence.name}.${stateName}.${variant}.png`;
    await captureViewport(page, join(options.outputDirectory, fileName));
    for (const problem of await listLayoutProblems(page)) console.warn(`${fileName}: ${problem}`);
  };
  const captureColorSchemes = async (page: Page, stateName: string) => {
    await captureVariant(page, stateName, 'light');
    await changeSettings({ appearance: 'dark' })(page);
    await captureVariant(page, stateName, 'dark');
    await changeSettings({ appearance: 'light' })(page);
  };
  const captureLargeText = (page: Page, stateName: string) =>
    captureVariant(page, stateName, 'large');

  const passes = [
    { display: DEFAULT_DISPLAY, capture: captureColorSchemes },
    { display: LARGEST_TEXT_DISPLAY, capture: captureLargeText },
  ];
  await Promise.all(
    passes.map(({ display, capture }) =>
      runSequence(sequence, {
        ...options,
        display,
        async visitState(page, stateName) {
          if (isSelected(stateName)) await runAtFullHeight(page, () => capture(page, stateName));
        },
      }),
    ),
  );
  console.log(
    `${sequence.name}: ${stateCount} of ${Object.keys(sequence.states).length} states captured`,
  );
}

async function main([directoryArgument, nameFilter = '']: string[]): Promise<void> {
  if (!directoryArgument) throw new Error(USAGE);
  // npm runs scripts in the package directory and passes the caller's directory as INIT_CWD.
  const outputDirectory = resolve(String(process.env.INIT_CWD ?? ''), directoryArgument);
  await mkdir(outputDirectory, { recursive: true });
  const runningUrl = process.env.PREVIEW_URL as string | undefined;
  const preview = runningUrl
    ? { url: runningUrl, stop: null }
    : await startPreview({ mode: 'production' });
  const browser = await launchChromium();
  try {
    const options = { browser, previewUrl: preview.url, outputDirectory, nameFilter };
    for (const sequence of SEQUENCES) await captureSequence(sequence, options);
  } finally {
    await browser.close();
    await preview.stop?.();
  }
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
