import { PROFILE_RECORD_ID } from '../../src/domain/records/binder';
import { listScheduledDoses } from '../../src/domain/schedule';
import { listOpenConflicts, resolveFieldConflict } from '../../src/store/conflicts';
import { recordDoses } from '../../src/store/doseWrites';
import { getQuantityOnHand, recordInventoryCount, recordRefill } from '../../src/store/inventory';
import { createDoseTime, createStep, writeRecord } from '../support/recordFixtures';

export const DOSE_DATES = ['2027-01-12', '2027-01-13', '2027-01-14'];

const TEXT_FIELDS = {
  allergy: ['reaction', 'substance'],
  document: ['title'],
  logEntry: ['text'],
  medication: ['instructions'],
};
const DELETABLE_TYPES = Object.keys(TEXT_FIELDS);

export function isStopped(schedule) {
  return schedule.at(-1).kind === 'stopped';
}

/** A conflict's schedule holds its instructions, which the invariants trace separately. */
export function omitInstructions(value) {
  return Array.isArray(value)
    ? value.map(({ instructions: _instructions, ...step }) => step)
    : value;
}

export function getPageBytes(pageId) {
  return new TextEncoder().encode(pageId);
}

function describeCreation(result) {
  return { result, kind: 'create', recordId: result.value?.id };
}

/** Each written value holds a new token, so the history invariants can trace it. */
function editField(binderStore, record, fieldName, value) {
  const result = binderStore.write((writer) =>
    writer.updateRecord(record.type, record.id, { [fieldName]: value }),
  );
  return {
    result,
    kind: 'edit',
    recordId: record.id,
    fieldName,
    value,
    seenValue: record[fieldName],
  };
}

function deleteRecord(binderStore, record) {
  const result = binderStore.write((writer) => writer.deleteRecord(record.type, record.id));
  return { result, kind: 'delete', recordId: record.id };
}

/** Each returns a description of its write, or nothing when the binder has no suitable record. */
const OPERATIONS = {
  addRecord: ({ random, binderStore }) =>
    describeCreation(writeRecord(binderStore, random.pickItem(['allergy', 'logEntry']))),

  addDocument({ binderStore, token }) {
    const pageId = `page-${token}`;
    if (!binderStore.canEdit) return;
    binderStore.store.files.setBytes(binderStore.getAssetUri(pageId), getPageBytes(pageId));
    const result = binderStore.write((writer) => {
      const document = writeRecord(binderStore, 'document', { isInPacket: true }).value;
      const page = { documentId: document.id, pageIndex: 0, widthPx: 1, heightPx: 1 };
      writer.createRecord('documentPage', page, pageId);
      return document;
    });
    return describeCreation(result);
  },

  editText({ random, binderStore, pickRecord, token }) {
    const record = pickRecord(random.pickItem(DELETABLE_TYPES));
    return (
      record && editField(binderStore, record, random.pickItem(TEXT_FIELDS[record.type]), token)
    );
  },

  editCodeStatus({ random, binderStore, token }) {
    const profile = binderStore.findRecord('profile', PROFILE_RECORD_ID);
    const codeStatus = { kind: random.pickItem(['full', 'dnr']), note: token, orderLocation: '' };
    return profile && editField(binderStore, profile, 'codeStatus', codeStatus);
  },

  editSchedule({ random, binderStore, pickRecord, token }) {
    const medication = pickRecord('medication');
    const doseTimes = [createDoseTime(random.pickItem(['08:00', '10:00']))];
    const schedule = [createStep({ strength: token, doseTimes })];
    if (random.isChosen(35)) {
      schedule.push(createStep({ kind: 'stopped', startDate: '2027-01-14' }));
    }
    return medication && editField(binderStore, medication, 'schedule', schedule);
  },

  checkOffDose({ random, binderStore, pickRecord }) {
    const medication = pickRecord('medication');
    if (!medication) return;
    const [dose] = listScheduledDoses(
      medication,
      random.pickItem(DOSE_DATES),
      binderStore.timeZone,
    );
    if (!dose) return;
    const knownIds = binderStore.queryRecords('doseEvent', {}).map(({ id }) => id);
    const quantityThousandths = random.pickItem([500, 1000, 2000]);
    const status = random.isChosen(15) ? 'skipped' : 'given';
    const result = recordDoses(binderStore, [dose], { status, quantityThousandths });
    // Reading the quantity fills its cache, which later pulls must invalidate.
    getQuantityOnHand(binderStore, medication);
    const event = binderStore
      .queryRecords('doseEvent', {})
      .find(({ id }) => !knownIds.includes(id));
    const deletedId = event?.replacesEventId;
    return event && { result, kind: 'create', recordId: event.id, deletedId };
  },

  undoDose({ binderStore, pickRecord }) {
    const event = pickRecord('doseEvent');
    return event && deleteRecord(binderStore, event);
  },

  addRefill({ binderStore, pickRecord }) {
    const medicationId = pickRecord('medication')?.id;
    const refill = { medicationId, quantityThousandths: 30_000, unit: 'tablet' };
    return medicationId && describeCreation(recordRefill(binderStore, refill));
  },

  recountQuantity({ random, binderStore, pickRecord }) {
    const medicationId = pickRecord('medication')?.id;
    // A count hides every earlier dose and refill from the quantity check, so counts are rare.
    if (!medicationId || !random.isChosen(25)) return;
    const quantityThousandths = (100 + random.nextInteger(400)) * 1000;
    const count = { medicationId, quantityThousandths, unit: 'tablet' };
    return describeCreation(
      binderStore.write((writer) => recordInventoryCount(writer, binderStore, count)),
    );
  },

  deleteRecord({ random, binderStore, pickRecord }) {
    const record = pickRecord(random.pickItem(DELETABLE_TYPES));
    return record && deleteRecord(binderStore, record);
  },

  restoreRecord({ random, binderStore }) {
    const record = random.pickItem(
      DELETABLE_TYPES.flatMap((type) => binderStore.queryRecords(type, { deleted: 'only' })),
    );
    if (!record) return;
    const result = binderStore.write((writer) => writer.restoreRecord(record.type, record.id));
    const [page] = binderStore.queryRecords('documentPage', { parentId: record.id });
    const hasPageFile = binderStore.findAssetUri('documentPage', page?.id ?? null) !== null;
    return { result, kind: 'restore', recordId: record.id, hasPageFile };
  },

  resolveFieldConflict({ random, binderStore }) {
    const conflict = random.pickItem(listOpenConflicts(binderStore));
    if (!conflict) return;
    const { id, target, fieldName, losing } = conflict;
    const choice = random.pickItem(['current', 'losing']);
    const result = resolveFieldConflict(binderStore, id, choice);
    if (choice === 'current') return { result, kind: 'delete', recordId: id };
    if (fieldName === 'deletedAt') return { result, kind: 'delete', recordId: target.id };
    return {
      result,
      kind: 'edit',
      recordId: target.id,
      fieldName,
      value: omitInstructions(losing.value),
      seenValue: target[fieldName],
      seenInstructions: fieldName === 'schedule' ? target.instructions : undefined,
    };
  },
};

/** Tries one random operation on `device`, and adds it to the history when it is accepted. */
export function runOperation(simulation, device) {
  const { random } = simulation;
  const { binderStore } = device;
  if (!binderStore) return;
  const isViewer = binderStore.access.role === 'viewer';
  const operation = OPERATIONS[random.pickItem(Object.keys(OPERATIONS))]({
    random,
    binderStore,
    token: simulation.generateToken(),
    pickRecord: (type) => random.pickItem(binderStore.queryRecords(type, {})),
  });
  if (operation?.result.kind !== 'saved') return;
  if (isViewer) throw new Error(`${device.name} accepted a write from a viewer`);
  simulation.operations.push({ ...operation, device });
  if (operation.deletedId) {
    simulation.operations.push({ kind: 'delete', recordId: operation.deletedId, device });
  }
}
