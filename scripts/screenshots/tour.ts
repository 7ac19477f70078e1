import type { Browser, Page } from 'playwright-core';

import { openDevicePage } from '../../dev/server/openDevicePage';
import { hideToast } from './deviceSteps';
import type { Step } from './steps';

/** A sequence of states on one device. Each state's steps start from the previous state. */
export interface Tour {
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

interface TourOptions {
  browser: Browser;
  previewUrl: string;
  display: Display;
  visitState: (page: Page, stateName: string) => Promise<void>;
}

export async function runTour(
  tour: Tour,
  { browser, previewUrl, display: { fontScale, viewport }, visitState }: TourOptions,
): Promise<void> {
  const parameters = { ...tour.parameters, fontScale };
  const page = await openDevicePage(browser, previewUrl, { parameters, viewport });
  try {
    for (const [stateName, steps] of Object.entries(tour.states)) {
      try {
        for (const step of steps) await step(page);
      } catch (cause) {
        throw new Error(`Tour ${tour.name} did not reach state ${stateName}`, { cause });
      }
      await visitState(page, stateName);
      await hideToast(page);
    }
  } finally {
    await page.close();
  }
}
