import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { launchChromium } from '../../dev/server/chromium';
import { openDevicePage } from '../../dev/server/openDevicePage';

let browser;
before(async () => (browser = await launchChromium()));
after(() => browser.close());

test('opens on the sample family', async () => {
  const page = await openDevicePage(browser, process.env.PREVIEW_URL);

  assert.ok(await page.getByRole('button', { name: /^Open binder for Mom/ }).isVisible());
});

test('keeps a new binder over a reload', async () => {
  const page = await openDevicePage(browser, process.env.PREVIEW_URL, {
    parameters: { data: 'fresh' },
  });
  await page.getByRole('button', { name: 'Continue with iCloud' }).click();
  await page.getByRole('button', { name: 'Add binder' }).click();
  await page.getByLabel('What you call them').fill('Dad');
  await page.getByLabel('What the family calls you').fill('Sam');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.waitForTimeout(1000);

  await page.reload();

  assert.match(await page.getByRole('button', { name: /^Open binder/ }).innerText(), /Dad/);
});
