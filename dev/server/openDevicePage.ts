import type { Browser, Page } from 'playwright-core';

export interface DevicePageOptions {
  /** URL parameters: `data`, and the settings of `dev/preview/settings.ts`. */
  parameters?: Record<string, string>;
  /** An ISO instant at which the page's clock starts. */
  now?: string;
  viewport?: { width: number; height: number };
}

/** Opens one preview device with its own storage, in New York time. */
export async function openDevicePage(
  browser: Browser,
  previewUrl: string,
  {
    parameters,
    now = '2027-01-12T09:41:00-05:00',
    viewport = { width: 390, height: 844 },
  }: DevicePageOptions = {},
): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.clock.setSystemTime(now);
  // Keeps Metro from reloading the page when a source file changes.
  await page.routeWebSocket(/./, () => undefined);
  await page.goto(`${previewUrl}/?${new URLSearchParams({ device: 'Anna', ...parameters })}`);
  await page.getByRole('heading').first().waitFor();
  return page;
}
