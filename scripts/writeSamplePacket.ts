import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { createSampleBinder } from '../dev/sample/createSampleBinder';
import { SampleTimeline } from '../dev/sample/SampleTimeline';
import { launchChromium } from '../dev/server/chromium';
import { ChromiumPrinter } from '../dev/server/ChromiumPrinter';
import { createChromiumRenderer } from '../dev/server/createChromiumRenderer';
import { getLocalDate } from '../src/domain/time';
import { systemClock } from '../src/platform/clock';
import { readPacketContent } from '../src/print/packetContent';
import { renderPacketPdf } from '../src/print/packetPdf';
import { LETTER_LAYOUT } from '../src/print/pageLayout';
import { listStampLines } from '../src/print/printoutHeader';
import type { BinderStore } from '../src/store/BinderStore';
import { Store } from '../src/store/Store';
import { FakeFiles } from '../test/fakes/FakeFiles';
import { MemoryDatabases } from '../test/fakes/NodeDatabases';

const TIME_ZONE = 'America/New_York';
const DOCUMENT_DIRECTORY = join(__dirname, '../dev/sample/documents');

async function createBinderInMemory(files: FakeFiles): Promise<BinderStore> {
  const timeline = new SampleTimeline(systemClock, TIME_ZONE);
  const databases = new MemoryDatabases();
  const store = new Store({
    platform: { clock: timeline.clock, databases, files, generateId: randomUUID },
    accountName: 'sample',
    deviceId: randomUUID(),
    getOwnTier: () => 'family',
  });
  return createSampleBinder(store, timeline, (name) => readFile(join(DOCUMENT_DIRECTORY, name)));
}

async function writeSamplePacket(outputPath: string): Promise<void> {
  const files = new FakeFiles();
  const binderStore = await createBinderInMemory(files);
  const nowMs = systemClock.getNow();
  const today = getLocalDate(nowMs, TIME_ZONE);
  const display = { timeZone: TIME_ZONE, today, uses24HourClock: false };
  const browser = await launchChromium();
  try {
    const pdf = await renderPacketPdf(readPacketContent(binderStore, display, nowMs), {
      renderer: createChromiumRenderer(new ChromiumPrinter(browser), files, LETTER_LAYOUT),
      stampLines: listStampLines(binderStore, display),
    });
    await writeFile(outputPath, files.getBytes(pdf.uri));
    console.log(`Wrote ${pdf.pageCount} pages to ${outputPath}`);
  } finally {
    await browser.close();
  }
}

function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

const [outputPath, ...extraArguments] = process.argv.slice(2);
if (outputPath === undefined || extraArguments.length > 0) {
  reportFailure('Usage: npm run sample:packet -- OUTPUT.pdf');
} else {
  // npm runs scripts in the package directory and passes the caller's directory as INIT_CWD.
  writeSamplePacket(resolve(String(process.env.INIT_CWD ?? ''), outputPath)).catch(reportFailure);
}
