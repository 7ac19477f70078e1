import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDevicePage } from '../../dev/server/openDevicePage';
import { browser, previewUrl } from './environment';

test('opens on the sample family', async () => {
  const page = await openDevicePage(browser, previewUrl);

  assert.ok(await page.getByRole('button', { name: /^Open binder for Mom/ }).isVisible());
});

test('keeps a new binder over a reload', async () => {
  const page = await openDevicePage(browser, previewUrl, {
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
