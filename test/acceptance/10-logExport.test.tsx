import { screen } from '@testing-library/react-native';

import { extractHtmlText, getSharedHtml } from '../support/printoutFixtures';
import { addRecord } from '../support/recordFixtures';
import { enterText, pressButton, renderBinderTab } from '../support/renderApp';
import { parseInstant } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

async function pressExport(tier) {
  const device = await createDeviceWithBinder({ tier });
  for (const date of ['2027-01-02', '2027-01-05', '2027-01-09']) {
    const occurredAt = parseInstant(`${date} 12:00`);
    addRecord(device.binderStore, 'logEntry', { text: `Written ${date}`, occurredAt });
  }
  await renderBinderTab(device, 'Log');
  await pressButton('Export PDF');
  return device;
}

test('opens the Paywall on the free tier', async () => {
  const { platform } = await pressExport('free');

  expect(screen.getByText('The free plan doesn’t include exporting the log.')).toBeOnTheScreen();
  expect(platform.printer.renderRequests).toEqual([]);
});

test('makes a PDF of a date range on the paid tier', async () => {
  const { platform } = await pressExport('family');
  await enterText('First day', '2027-01-04');
  await enterText('Last day', '2027-01-06');

  await pressButton('Make PDF');
  await pressButton('Share');

  expect(extractHtmlText(getSharedHtml(platform)).match(/Written \S+/g)).toEqual([
    'Written 2027-01-05',
  ]);
});
