import assert from 'node:assert/strict';
import { test } from 'node:test';

import { browser, previewUrl } from './environment';

const NOTE_TEXT = 'Walked to the mailbox and back.';

async function openLogTab(page, deviceName) {
  const frame = page.frameLocator(`iframe[title="${deviceName}’s iPhone"]`);
  await frame.getByRole('button', { name: /^Open binder/ }).click();
  await frame.getByRole('button', { name: 'Log tab' }).click();
  return frame;
}

test('shows Anna’s offline note on David’s device once she reconnects', async () => {
  const viewport = { width: 1400, height: 950 };
  const page = await browser.newPage({ viewport, reducedMotion: 'reduce' });
  await page.routeWebSocket(/./, () => undefined);
  await page.goto(previewUrl);
  const annaFrame = await openLogTab(page, 'Anna');
  await page.getByRole('button', { name: 'Show David’s iPhone' }).click();
  const davidFrame = await openLogTab(page, 'David');
  const networkSelect = page.getByRole('region', { name: 'Anna’s settings' }).getByLabel('Network');
  await networkSelect.selectOption('offline');
  await annaFrame.getByRole('button', { name: 'Log a note' }).last().click();
  await annaFrame.getByRole('textbox', { name: 'Note', exact: true }).fill(NOTE_TEXT);
  await annaFrame.getByRole('button', { name: 'Save' }).click();
  assert.equal(await davidFrame.getByText(NOTE_TEXT).count(), 0);

  await networkSelect.selectOption('online');

  await davidFrame.getByText(NOTE_TEXT).waitFor();
});
