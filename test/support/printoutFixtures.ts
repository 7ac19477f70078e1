import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8 } from 'fflate';

import { PROFILE_RECORD_ID } from '../../src/domain/records/binder';
import { getLocalDate } from '../../src/domain/time';
import { DeviceMonitor } from '../../src/services/DeviceMonitor';
import { FakeDevice } from '../fakes/FakeDevice';
import { addDocumentWithImages } from './documentFixtures';
import { addRecord, updateRecord } from './recordFixtures';
import { createBinderFixture } from './storeFixtures';

const PAGE_BYTES = readFileSync(join(__dirname, '../../dev/sample/documents/living-will-1.jpg'));

/** The `display` and `nowMs` arguments of the functions that read a printout's content. */
export function getTimeArguments({ timeZone, store }) {
  const nowMs = store.clock.getNow();
  return [{ timeZone, today: getLocalDate(nowMs, timeZone), uses24HourClock: false }, nowMs];
}

/** The visible text of printout HTML, with every run of white space as one space. */
export function extractHtmlText(markup) {
  return markup
    .replace(/<head>.*?<\/head>/s, '')
    .replace(/<\/?(b|span)\b[^>]*>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ');
}

export function getPrintedText({ printer }) {
  return extractHtmlText(printer.printedHtml.at(-1));
}

export function getSharedHtml({ shareSheet }) {
  return strFromU8(shareSheet.sharedFiles.at(-1).bytes);
}

export function listCacheFiles({ files }) {
  return [...files.contents.keys()].filter((uri) => uri.startsWith(files.cacheDirectoryUri));
}

export function updateProfile(binderStore, fields) {
  updateRecord(binderStore, 'profile', PROFILE_RECORD_ID, fields);
}

/** Adds a document that is in the packet, with one page for each entry of `pageImages`. */
export function addPacketDocument(binderStore, fields = {}, pageImages = [PAGE_BYTES]) {
  return addDocumentWithImages(binderStore, { isInPacket: true, ...fields }, pageImages);
}

export function addFieldConflict(binderStore, target, fieldName, losingValue) {
  const { id: losingMemberId } = addRecord(binderStore, 'member');
  return addRecord(binderStore, 'fieldConflict', {
    targetType: target.type,
    targetId: target.id,
    fieldName,
    losingValue,
    losingMemberId,
    losingUpdatedAt: 0,
  });
}

/** A binder without screens, with the `device` that printouts read the time from. */
export function createPrintoutFixture(options = {}) {
  const fixture = createBinderFixture(options);
  return { ...fixture, device: new DeviceMonitor({ ...fixture, device: new FakeDevice() }) };
}
