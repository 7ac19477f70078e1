import { screen } from '@testing-library/react-native';

import { getPrintedText } from '../support/printoutFixtures';
import { addRecord } from '../support/recordFixtures';
import { pressButton, pressControl, renderPacket } from '../support/renderApp';
import { parseInstant } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

async function openPacketWithTwoFalls() {
  const device = await createDeviceWithBinder({ now: '2027-01-12 09:41' });
  const addFall = (text, dateTime) =>
    addRecord(device.binderStore, 'logEntry', {
      text,
      hasFall: true,
      occurredAt: parseInstant(dateTime),
    });
  addFall('Fell three days ago', '2027-01-09 09:41');
  addFall('Fell nine days ago', '2027-01-03 09:41');
  await renderPacket(device);
  return device;
}

test('shows only the 3-day-old fall in the large-text view', async () => {
  await openPacketWithTwoFalls();

  await pressControl('radio', 'Large text');

  expect(screen.getByText('Fell three days ago')).toBeOnTheScreen();
  expect(screen.queryByText('Fell nine days ago')).not.toBeOnTheScreen();
});

test('prints only the 3-day-old fall', async () => {
  const { platform } = await openPacketWithTwoFalls();

  await pressButton('Print');

  expect(getPrintedText(platform)).toContain('Fell three days ago');
  expect(getPrintedText(platform)).not.toContain('Fell nine days ago');
});
