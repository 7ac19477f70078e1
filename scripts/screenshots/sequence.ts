import type { Browser, Page } from 'playwright-core';

import { openDevicePage } from '../../dev/server/openDevicePage';
import { hideToast } from './deviceSteps';
import type { Step } from './steps';

/** The states that one device passes through. Each state's steps start from the previous state. */
export interface Sequence {
  name: string;
  /** URL parameters of the device's page. */
  parameters: Record<string, string>;
  states: Record<string, Step[]>;
}

export interface Display {
  fontScale: string;
  viewport: { width: number; height: number };
}

export const DEFAULT_DISPLAY: Display = { fontScale: '1', viewport: { width: 390, height: 844 } };
export const LARGEST_TEXT_DISPLAY: Display = {
  fontScale: '3.571',
  viewport: { width: 375, height: 812 },
};

interface SequenceOptions {
  browser: Browser;
  previewUrl: string;
  display: Display;
  visitState: (page: Page, stateName: string) => Promise<void>;
}

export async function runSequence(
  sequence: Sequence,
  { browser, previewUrl, display: { fontScale, viewport }, visitState }: SequenceOptions,
): Promise<void> {
  const parameters = { ...sequence.parameters, fontScale };
  const page = await openDevicePage(browser, previewUrl, { parameters, viewport });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  try {
    for (const [stateName, steps] of Object.entries(sequence.states)) {
      try {
        for (const step of steps) await step(page);
      } catch (cause) {
        throw new Error(`Sequence ${sequence.name} did not reach state ${stateName}`, { cause });
      }
      await visitState(page, stateName);
      await hideToast(page);
      const [cause] = pageErrors;
      if (cause)
        throw new Error(`Sequence ${sequence.name} threw in state ${stateName}`, { cause });
    }
  } finally {
    await page.close();
  }
}
