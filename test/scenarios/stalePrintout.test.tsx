import { act, screen } from '@testing-library/react-native';

import { addRecord } from '../support/recordFixtures';
import { flushPromises, pressButton, renderPacket } from '../support/renderApp';
import { createDeviceWithBinder } from '../support/testDevice';

const TITLE = 'Your printed packet is out of date';

async function outputPacketThenAddAllergy(buttonLabel, printResult = 'completed') {
  const device = await createDeviceWithBinder();
  device.platform.printer.printResult = printResult;
  await renderPacket(device);
  await pressButton(buttonLabel);
  await act(async () => void addRecord(device.binderStore, 'allergy', { substance: 'Latex' }));
  await flushPromises();
  return device;
}

test('names a change made after printing', async () => {
  await outputPacketThenAddAllergy('Print');

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Since you printed it today: Allergy to Latex added.')).toBeOnTheScreen();
});

test('clears the notice after printing again', async () => {
  const { platform } = await outputPacketThenAddAllergy('Print');

  await pressButton('Print again');

  expect(platform.printer.printedHtml).toHaveLength(2);
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('hides the notice when it is dismissed', async () => {
  await outputPacketThenAddAllergy('Print');

  await pressButton(`Dismiss: ${TITLE}`);

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('shows no notice after a canceled print', async () => {
  await outputPacketThenAddAllergy('Print', 'canceled');

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('shows no notice after sharing', async () => {
  await outputPacketThenAddAllergy('Share');

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});
