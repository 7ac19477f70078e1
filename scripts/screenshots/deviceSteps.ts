import type { Page } from 'playwright-core';

import { parseSettings, type Settings } from '../../dev/preview/settings';
import type { FakePlatform } from '../../test/fakes/createFakePlatform';
import type { Step } from './steps';

/** A global of the device's page. */
declare const previewPlatform: FakePlatform;

const pageSettings = new WeakMap<Page, Settings>();

/** Changes settings without a reload. The others keep their values. */
export function changeSettings(changes: Partial<Settings>): Step {
  return (page) => {
    const current = pageSettings.get(page) ?? parseSettings(new URL(page.url()).searchParams);
    const settings = { ...current, ...changes };
    pageSettings.set(page, settings);
    return page.evaluate(
      (data) => dispatchEvent(new MessageEvent('message', { data, origin: location.origin })),
      { settings },
    );
  };
}

export function setPdfRendering(behavior: 'stall' | 'fail'): Step {
  return (page) =>
    page.route('**/pdf/render', (route) => (behavior === 'fail' ? route.abort() : null));
}

export function deliverInvitation(url: string): Step {
  return (page) =>
    page.evaluate((invitationUrl) => previewPlatform.cloud.deliverInvitation(invitationUrl), url);
}

export const hideToast: Step = (page) => page.evaluate(() => previewPlatform.toasts.hide());

/** Makes every screen that holds a switch fail to render. */
export const removeSwitchView: Step = (page) =>
  page.evaluate(() => Reflect.deleteProperty(previewPlatform.views, 'SwitchIndicator'));

/** Launches the app again, on a device whose databases do not open. */
export const relaunchWithoutDatabases: Step = async (page) => {
  await page.addInitScript(`
    Object.defineProperty(globalThis, 'previewPlatform', {
      set(platform) {
        platform.databases = null;
        Object.defineProperty(globalThis, 'previewPlatform', { value: platform });
      },
      configurable: true,
    });
  `);
  await page.reload();
};
