import {
  addPacketDocument,
  getPrintedText,
  listCacheFiles,
} from '../../test/support/printoutFixtures';
import { addRecord } from '../../test/support/recordFixtures';
import { createDeviceWithBinder } from '../../test/support/testDevice';
import { MINUTE_MS } from '../domain/time';
import { A4_LAYOUT, LETTER_LAYOUT } from '../print/pageLayout';
import { RENDER_TIMEOUT_MS } from '../print/PdfRenderer';
import { PRESENTATION_TIMEOUT_MS, PrintoutController } from './PrintoutController';
import { startPrintoutCleanup } from './printoutFiles';
import { createPacketPrintout } from './printoutPacket';

function flushTasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startController(prepareDevice = () => undefined) {
  const device = await createDeviceWithBinder();
  const { platform, binderStore, services } = device;
  prepareDevice(device);
  services.device.start();
  const printout = createPacketPrintout(binderStore, services.device);
  const controller = new PrintoutController(platform, binderStore, printout);
  const stopController = controller.start();
  await flushTasks();
  return { ...device, printer: platform.printer, controller, stopController };
}

const suspendRendering = ({ platform }) => platform.printer.suspendRendering();

test('uses one file for the preview, print and share', async () => {
  const { controller, printer } = await startController();

  await controller.outputPdf('print');
  await controller.outputPdf('share');

  expect(printer.renderRequests).toHaveLength(1);
});

test('waits for the PDF before printing', async () => {
  const { controller, printer } = await startController(suspendRendering);
  const pendingResult = controller.outputPdf('print');

  printer.resumeRendering();

  expect(await pendingResult).toBe('completed');
});

test('prints a change that arrives while the output is waiting', async () => {
  const { controller, printer, binderStore, platform } = await startController(suspendRendering);
  const pendingResult = controller.outputPdf('print');
  addRecord(binderStore, 'allergy', { substance: 'Latex' });

  printer.resumeRendering();
  await pendingResult;

  expect(getPrintedText(platform)).toContain('Latex');
});

test('prints while the content changes during every render', async () => {
  const { controller, printer, binderStore, stopController } = await startController();
  printer.countPages = () => {
    addRecord(binderStore, 'condition');
    return 1;
  };
  addRecord(binderStore, 'condition');

  const result = await controller.outputPdf('print');
  stopController();

  expect(result).toBe('completed');
});

test('does not print after it is stopped', async () => {
  const { controller, printer, stopController } = await startController(suspendRendering);
  const pendingResult = controller.outputPdf('print');

  stopController();
  printer.resumeRendering();

  expect(await pendingResult).toBe('unavailable');
});

test('does not render again when only the time passes', async () => {
  const { platform, printer } = await startController();

  platform.clock.advanceBy(30 * MINUTE_MS);
  await flushTasks();

  expect(printer.renderRequests).toHaveLength(1);
});

test('renews the printed time of an old PDF before printing', async () => {
  const { controller, platform } = await startController();
  platform.clock.advanceBy(30 * MINUTE_MS);

  await controller.outputPdf('print');

  expect(getPrintedText(platform)).toContain('Printed Jan 12, 2027, 10:11 AM');
});

test('ends a waiting output at the timeout', async () => {
  const { controller, platform } = await startController(suspendRendering);
  const pendingResult = controller.outputPdf('print');

  platform.clock.advanceBy(RENDER_TIMEOUT_MS);

  expect(await pendingResult).toBe('unavailable');
  expect(controller.state).toEqual({ kind: 'failed', reason: 'timeout' });
});

test('renders again when Print follows a failure', async () => {
  const { controller, platform } = await startController((device) => {
    device.platform.files.isDiskFull = true;
  });
  platform.files.isDiskFull = false;

  expect(await controller.outputPdf('print')).toBe('completed');
});

test.each([
  ['US', LETTER_LAYOUT],
  ['CA', LETTER_LAYOUT],
  ['GB', A4_LAYOUT],
  [null, LETTER_LAYOUT],
])('chooses the paper size of regionCode %s', async (regionCode, expectedLayout) => {
  const { printer } = await startController(({ platform }) =>
    platform.device.setState({ regionCode }),
  );

  expect(printer.renderRequests[0].layout).toEqual(expectedLayout);
});

describe.each([
  ['share', ({ shareSheet }) => jest.spyOn(shareSheet, 'shareFile')],
  ['print', ({ printer }) => jest.spyOn(printer, 'printPdf')],
])('a %s dialog that has not settled', (kind, spyOnDialog) => {
  async function openDialog() {
    const fixture = await startController();
    const dialog = Promise.withResolvers();
    const dialogSpy = spyOnDialog(fixture.platform).mockReturnValueOnce(dialog.promise);
    const pendingResult = fixture.controller.outputPdf(kind);
    await flushTasks();
    return { ...fixture, dialog, dialogSpy, pendingResult, uri: dialogSpy.mock.lastCall[0] };
  }

  async function advancePastPresentation({ clock }) {
    clock.advanceBy(PRESENTATION_TIMEOUT_MS);
    await flushTasks();
  }

  test('is not opened again by a double tap', async () => {
    const { controller, dialogSpy, platform } = await openDialog();

    void controller.outputPdf(kind);
    await advancePastPresentation(platform);

    expect(dialogSpy).toHaveBeenCalledTimes(1);
  });

  test('does not block a later output of the current content', async () => {
    const { controller, binderStore, platform } = await openDialog();
    await advancePastPresentation(platform);
    addRecord(binderStore, 'allergy', { substance: 'Latex' });

    await controller.outputPdf('print');

    expect(getPrintedText(platform)).toContain('Latex');
  });

  test('keeps its file after the controller stops', async () => {
    const { platform, stopController, uri } = await openDialog();

    stopController();
    await advancePastPresentation(platform);

    expect(listCacheFiles(platform)).toEqual([uri]);
  });

  test('keeps its outdated file until it settles', async () => {
    const { controller, binderStore, dialog, platform, uri } = await openDialog();
    addRecord(binderStore, 'allergy');
    await advancePastPresentation(platform);
    expect(listCacheFiles(platform)).toEqual([uri, controller.state.uri]);

    dialog.resolve('completed');
    await flushTasks();

    expect(listCacheFiles(platform)).toEqual([controller.state.uri]);
  });

  test('reports a failure that follows the presentation timeout', async () => {
    const { dialog, pendingResult, platform } = await openDialog();
    await advancePastPresentation(platform);

    dialog.reject(new Error('The job failed'));

    await expect(pendingResult).rejects.toThrow('The job failed');
  });
});

describe('generated files', () => {
  test('keeps only the current PDF', async () => {
    const { controller, binderStore, platform } = await startController();

    addPacketDocument(binderStore);
    await flushTasks();

    expect(listCacheFiles(platform)).toEqual([controller.state.uri]);
  });

  test('deletes a PDF that arrives after the timeout', async () => {
    const { platform, printer } = await startController(suspendRendering);
    platform.clock.advanceBy(RENDER_TIMEOUT_MS);

    printer.resumeRendering();
    await flushTasks();

    expect(listCacheFiles(platform)).toEqual([]);
  });

  test('deletes the PDF of a terminated launch', async () => {
    const { platform, store } = await startController();

    startPrintoutCleanup(store);

    expect(listCacheFiles(platform)).toEqual([]);
  });

  test('deletes the PDF of a removed binder', async () => {
    const { platform, store, binderStore } = await startController((device) =>
      startPrintoutCleanup(device.store),
    );

    await store.removeBinder(binderStore);

    expect(listCacheFiles(platform)).toEqual([]);
  });
});
