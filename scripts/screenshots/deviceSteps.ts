import type { Settings } from '../../dev/preview/settings';
import type { ZoneChanges } from '../../src/platform/cloud';
import type { PurchaseResult } from '../../src/platform/purchases';
import type { FakePlatform } from '../../test/fakes/createFakePlatform';
import type { Step } from './steps';

/** A global of the device's page. */
declare const previewPlatform: FakePlatform;

/** Changes settings without a reload. The others keep their values. */
export function changeSettings(settings: Partial<Settings>): Step {
  return (page) =>
    page.evaluate(
      (data) => dispatchEvent(new MessageEvent('message', { data, origin: location.origin })),
      { settings },
    );
}

export function setPurchaseResult(result: PurchaseResult): Step {
  return (page) =>
    page.evaluate((purchaseResult) => {
      previewPlatform.purchases.purchaseResult = purchaseResult;
    }, result);
}

/** Reports more records after the next page of a zone, and delays them until `resumeDownload`. */
export const suspendDownload: Step = (page) =>
  page.evaluate(() => {
    let pageCount = 0;
    previewPlatform.cloud.interceptRequest = async (method, send) => {
      if (method !== 'fetchZoneChanges') return send();
      pageCount += 1;
      if (pageCount === 2) await new Promise((resolve) => addEventListener('resume', resolve));
      const result = await send();
      if (pageCount > 1 || result.kind === 'failure') return result;
      return { ...result, value: { ...(result.value as ZoneChanges), hasMore: true } };
    };
  });

export const resumeDownload: Step = (page) =>
  page.evaluate(() => dispatchEvent(new Event('resume')));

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
