import {
  addFieldConflict,
  addPacketDocument,
  updateProfile,
} from '../../test/support/printoutFixtures';
import { addRecord, createStep, updateRecord } from '../../test/support/recordFixtures';
import { createBinderFixture, parseInstant } from '../../test/support/storeFixtures';
import { listPacketFacts } from '../print/packetFacts';
import { dismissStalePrintout, findStalePrintout, recordPrintedPacket } from './printoutStaleness';

const STOP_STEP = createStep({ kind: 'stopped', startDate: '2027-01-12' });
const FULL_CODE = { kind: 'full', note: '', orderLocation: '' };

function createPrintedBinder(schedule = [createStep()]) {
  const { binderStore, clock } = createBinderFixture();
  const medication = addRecord(binderStore, 'medication', { schedule });
  const contact = addRecord(binderStore, 'contact', { name: 'Anna', isEmergencyContact: true });
  const { document } = addPacketDocument(binderStore);
  recordPrintedPacket(binderStore, listPacketFacts(binderStore, clock.getNow()));
  return {
    binderStore,
    clock,
    medication,
    contact,
    document,
    editRecord: ({ type, id }, fields) => updateRecord(binderStore, type, id, fields),
    listChanges: () => findStalePrintout(binderStore, clock.getNow())?.changes ?? [],
  };
}

test.each([
  [
    'Metformin added',
    ({ binderStore }) => addRecord(binderStore, 'medication', { name: 'Metformin' }),
  ],
  [
    'Apixaban changed',
    ({ editRecord, medication }) =>
      editRecord(medication, { schedule: [createStep({ strength: '2.5 mg' })] }),
  ],
  [
    'Apixaban stopped',
    ({ editRecord, medication }) => editRecord(medication, { schedule: [createStep(), STOP_STEP] }),
  ],
  [
    'Apixaban removed',
    ({ binderStore, medication }) =>
      binderStore.write((writer) => writer.deleteRecord('medication', medication.id)),
  ],
  ['Allergy to Penicillin added', ({ binderStore }) => addRecord(binderStore, 'allergy')],
  [
    'Code status changed',
    ({ binderStore }) => updateProfile(binderStore, { codeStatus: FULL_CODE }),
  ],
  [
    'Emergency contact Anna changed',
    ({ editRecord, contact }) => editRecord(contact, { phone: '555' }),
  ],
  [
    'Document “Living will” removed',
    ({ editRecord, document }) => editRecord(document, { isInPacket: false }),
  ],
])('reports "%s"', (expectedChange, applyChange) => {
  const fixture = createPrintedBinder();

  applyChange(fixture);

  expect(fixture.listChanges()).toEqual([expectedChange]);
});

test('reports a new conflict on the code status', () => {
  const { binderStore, listChanges } = createPrintedBinder();

  addFieldConflict(binderStore, binderStore.profile, 'codeStatus', FULL_CODE);

  expect(listChanges()).toEqual(['Code status changed']);
});

test.each(['doseEvent', 'inventoryAdjustment', 'logEntry', 'contact'])(
  'ignores a new %s',
  (type) => {
    const { binderStore, medication, listChanges } = createPrintedBinder();

    addRecord(binderStore, type, { medicationId: medication.id });

    expect(listChanges()).toEqual([]);
  },
);

test('ignores a course that ends as printed', () => {
  const { clock, listChanges } = createPrintedBinder([
    createStep(),
    { ...STOP_STEP, startDate: '2027-01-15' },
  ]);

  clock.setNow(parseInstant('2027-01-20 09:00'));

  expect(listChanges()).toEqual([]);
});

test('ignores a change that was reverted', () => {
  const { editRecord, contact, listChanges } = createPrintedBinder();

  editRecord(contact, { phone: '555' });
  editRecord(contact, { phone: contact.phone });

  expect(listChanges()).toEqual([]);
});

test('lists dismissed changes again with the next change', () => {
  const { binderStore, clock, editRecord, contact, listChanges } = createPrintedBinder();
  addRecord(binderStore, 'allergy');
  dismissStalePrintout(binderStore, clock.getNow());

  editRecord(contact, { phone: '555' });

  expect(listChanges().sort()).toEqual([
    'Allergy to Penicillin added',
    'Emergency contact Anna changed',
  ]);
});
