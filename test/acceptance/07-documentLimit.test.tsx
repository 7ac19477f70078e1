import { screen } from '@testing-library/react-native';

import { addDocument, createFileBytes } from '../support/documentFixtures';
import { pressButton, renderMoreEntry } from '../support/renderApp';
import { createDeviceWithBinder } from '../support/testDevice';

test('opens the Paywall and saves nothing when the free tier adds a sixth document', async () => {
  const device = await createDeviceWithBinder({ tier: 'free' });
  for (const title of ['A', 'B', 'C', 'D', 'E']) addDocument(device.binderStore, { title });
  device.platform.pickers.queueFile('sixth.jpg', createFileBytes('jpeg'));
  await renderMoreEntry(device, 'Documents');

  await pressButton('Add document');

  expect(screen.getByText('The free plan covers 5 documents.')).toBeOnTheScreen();
  expect(device.platform.pickers.fileResults).toHaveLength(1);
  expect(device.binderStore.listRecords('document')).toHaveLength(5);
});
