import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import {
  createBackupBytes,
  readBinderContent,
  restoreBytes,
} from '../../../test/support/backupFixtures';
import { addMedication, countMedication, receiveRecord } from '../../../test/support/doseFixtures';
import { addRecord } from '../../../test/support/recordFixtures';
import { addDocumentWithPage, createCloudServer } from '../../../test/support/sharedBinderFixtures';
import { createBinderFixture, createStoreFixture } from '../../../test/support/storeFixtures';
import { createSignedInDevice } from '../../../test/support/testDevice';
import { MINUTE_MS } from '../../domain/time';

const PARAMETERS = { seed: 20270112, numRuns: 60 };
const textArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 30 });

function createOperationArbitrary(kind, fields) {
  return fc.record({
    kind: fc.constant(kind),
    isDeleted: fc.nat(4).map((n) => n === 0),
    ...fields,
  });
}

const operationArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: createOperationArbitrary('dose', {
      fields: fc.record({
        status: fc.constantFrom('given', 'given', 'skipped'),
        doseDate: fc.constantFrom('2027-01-11', '2027-01-12'),
        doseTime: fc.constantFrom('08:00', '08:00', null),
        quantityThousandths: fc.integer({ min: 1, max: 3000 }),
      }),
      serverCreatedAt: fc.option(fc.integer({ min: 1, max: 20 })),
    }),
  },
  createOperationArbitrary('count', { quantity: fc.nat(90) }),
  createOperationArbitrary('refill', { quantityThousandths: fc.nat(90_000) }),
  createOperationArbitrary('allergy', { fields: fc.record({ substance: textArbitrary }) }),
  createOperationArbitrary('logEntry', {
    fields: fc.record({ text: textArbitrary, hasFall: fc.boolean() }),
  }),
  createOperationArbitrary('document', {
    fields: fc.record({ title: textArbitrary, isInPacket: fc.boolean() }),
    bytes: fc.uint8Array(),
  }),
);

function addOperationRecord(binderStore, medication, { kind, fields, ...operation }) {
  const medicationId = medication.id;
  switch (kind) {
    case 'dose': {
      const event = addRecord(binderStore, 'doseEvent', { ...fields, medicationId });
      if (operation.serverCreatedAt) receiveRecord(binderStore, event, operation.serverCreatedAt);
      return event;
    }
    case 'count':
      return countMedication(binderStore, medication, operation.quantity);
    case 'refill': {
      const refill = { medicationId, kind, quantityThousandths: operation.quantityThousandths };
      return addRecord(binderStore, 'inventoryAdjustment', refill);
    }
    case 'document':
      return addDocumentWithPage(binderStore, fields, operation.bytes).document;
    default:
      return addRecord(binderStore, kind, fields);
  }
}

function buildBinder(operations) {
  const { binderStore, clock } = createBinderFixture({ now: '2027-01-12 08:00' });
  const medication = addMedication(binderStore, { quantity: 60 });
  for (const operation of operations) {
    clock.advanceBy(MINUTE_MS);
    const { type, id } = addOperationRecord(binderStore, medication, operation);
    if (operation.isDeleted) binderStore.write((writer) => writer.deleteRecord(type, id));
  }
  clock.setNow(createStoreFixture().clock.getNow());
  return binderStore;
}

const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 40, size: 'max' });

test('restoring a backup of any binder gives the same packet, history and quantities', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const source = buildBinder(operations);

      const { binderStore } = await restoreBytes(await createBackupBytes(source));

      expect(readBinderContent(binderStore)).toEqual(readBinderContent(source));
    }),
    PARAMETERS,
  ));

test('uploading a restored binder changes no dose outcome or quantity', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const source = buildBinder(operations);
      const { store, sync } = await createSignedInDevice({ cloudServer: createCloudServer() });
      const { binderStore } = await restoreBytes(await createBackupBytes(source), { store });

      await sync.syncNow();

      expect(binderStore.table.countPendingRows()).toBe(0);
      expect(readBinderContent(binderStore)).toEqual(readBinderContent(source));
    }),
    PARAMETERS,
  ));

// Families keep backups for years. Never regenerate this file; add one for each new version.
test('restores the committed backup of format version 1 whole', async () => {
  const bytes = readFileSync(`${__dirname}/../../../test/fixtures/backup-version-1.zip`);

  const { binderStore } = await restoreBytes(new Uint8Array(bytes));

  const { packet, notes, medications } = readBinderContent(binderStore);
  expect(binderStore.table.countPendingRows()).toBe(21);
  expect(binderStore.table.countUnreadableRows()).toBe(0);
  expect(packet.header).toMatchObject({ personName: 'Margaret Ellis', warnings: [] });
  expect(JSON.stringify(packet.attachments)).toContain('[255,216,255,224]');
  expect(notes).toMatchObject([{ text: 'Ate all of breakfast. 🥣', authorName: 'Anna' }]);
  expect(medications).toMatchObject([{ quantity: { quantityThousandths: 9500 } }]);
});
