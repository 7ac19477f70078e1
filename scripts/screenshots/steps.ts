import type { FileChooser, Locator, Page } from 'playwright-core';

/** One user action, wait or change to the device. */
export type Step = (page: Page) => Promise<unknown>;

type Name = string | RegExp;

export const CONTROL_SELECTOR =
  ':is([role=button], [role=checkbox], [role=link], [role=radio], [role=switch])';

const REACHABLE_AREA = ':is([role=dialog], body:not(:has([role=dialog])))';

/** While a dialog is open, only its controls match, since a user can reach no others. */
function locateControl(page: Page, name: Name): Locator {
  const controls = page.locator(
    `${REACHABLE_AREA} ${CONTROL_SELECTOR}:visible:not([aria-hidden=true] *)`,
  );
  return page.getByLabel(name, { exact: true }).and(controls).last();
}

/** Dispatches the click directly, which saves scrolling and waiting for stable frames. */
export function pressControl(name: Name): Step {
  return (page) => locateControl(page, name).dispatchEvent('click');
}

export function enterText(label: Name, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export function waitForText(text: Name): Step {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function waitForControl(name: Name): Step {
  return (page) => locateControl(page, name).waitFor();
}

/** Picks a file named `fileName` whose content is not of that format. */
export function chooseInvalidFile(buttonName: Name, fileName: string): Step {
  const file = { name: fileName, mimeType: 'text/plain', buffer: Buffer.from('Plain text') };
  return (page) => chooseFile(page, buttonName, file);
}

export async function chooseFile(
  page: Page,
  buttonName: Name,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  // A file input opens only after a real click.
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    locateControl(page, buttonName).click(),
  ]);
  await chooser.setFiles(file);
}

export const goBack = pressControl(/^Back( to .+)?$/);
export const pressCancel = pressControl('Cancel');
export const discardChanges: Step = async (page) => {
  await pressCancel(page);
  await pressControl('Discard changes')(page);
};
export const openBinder = pressControl(/^Open binder/);
export const returnToHome = pressControl(/Back to all binders$/);
export const waitForPdf: Step = (page) =>
  page.locator('[aria-label$=" preview"]:visible img').first().waitFor();

export function openTab(label: 'Today' | 'Meds' | 'Log' | 'More'): Step {
  return pressControl(`${label} tab`);
}
