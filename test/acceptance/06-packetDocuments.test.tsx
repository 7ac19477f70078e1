import { strToU8 } from 'fflate';

import { addPacketDocument, getSharedHtml } from '../support/printoutFixtures';
import { pressButton, renderPacket } from '../support/renderApp';
import { createDeviceWithBinder } from '../support/testDevice';

test('shares the summary followed by only the pages of the document that is in the packet', async () => {
  const device = await createDeviceWithBinder();
  const willPages = [strToU8('will 1'), strToU8('will 2')];
  addPacketDocument(device.binderStore, { title: 'Living will' }, willPages);
  addPacketDocument(device.binderStore, { title: 'Lease', isInPacket: false }, [strToU8('lease')]);
  await renderPacket(device);

  await pressButton('Share');

  const [summary, ...images] = getSharedHtml(device.platform).split('base64,');
  expect(summary).toContain('Living will (pages 2–3)');
  expect(summary).not.toContain('Lease');
  expect(images.map((image) => atob(image.split('"')[0]))).toEqual(['will 1', 'will 2']);
});
