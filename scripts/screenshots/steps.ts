import type { Locator, Page } from 'playwright-core';

import { parseSettings, type Settings } from '../../dev/preview/settings';

/** One user action, or one change to the device's surroundings. */
export type Step = (page: Page) => Promise<unknown>;

type Name = string | RegExp;
type ControlRole = 'button' | 'checkbox' | 'link' | 'radio' | 'switch';

const pageSettings = new WeakMap<Page, Settings>();

/** A dialog follows the screen in the document, so the last match is the topmost control. */
function locateControl(page: Page, name: Name, role: ControlRole): Locator {
  const controls = page.locator(`[role=${role}]:visible:not([aria-hidden=true] *)`);
  return page.getByLabel(name, { exact: true }).and(controls).last();
}

/** Dispatches the click directly, because waiting for stable frames would triple a tour's time. */
export function press(name: Name, role: ControlRole = 'button'): Step {
  return (page) => locateControl(page, name, role).dispatchEvent('click');
}

export function enterText(label: Name, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export function waitForText(text: Name): Step {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function waitForControl(name: Name): Step {
  return (page) => locateControl(page, name, 'button').waitFor();
}

export function chooseFile(buttonName: Name, fileName: string, content: string): Step {
  return async (page) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      locateControl(page, buttonName, 'button').click(),
    ]);
    const buffer = Buffer.from(content);
    await chooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer });
  };
}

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

export function setPdfRendering(behavior: 'succeed' | 'stall' | 'fail'): Step {
  return async (page) => {
    await page.unrouteAll();
    if (behavior === 'succeed') return;
    await page.route('**/pdf/render', (route) => (behavior === 'fail' ? route.abort() : null));
  };
}

export const goBack = press(/^Back( to .+)?$/);
export const cancel = press('Cancel');
export const discardChanges: Step = async (page) => {
  await cancel(page);
  await press('Discard changes')(page);
};
export const openBinder = press(/^Open binder/);
export const leaveBinder = press(/Back to all binders$/);
export const waitForPdf: Step = (page) =>
  page.locator('[aria-label$=" preview"]:visible img').first().waitFor();

export function openTab(label: 'Today' | 'Meds' | 'Log' | 'More'): Step {
  return press(`${label} tab`);
}
