import { classifyJson } from '../../src/domain/records/classifyRecord';
import { findDayDose } from '../../src/store/doses';
import { recordDoses } from '../../src/store/doseWrites';
import { getQuantityOnHand, recordInventoryCount } from '../../src/store/inventory';
import { requireSaved } from '../../src/store/writeResult';
import { addRecord, createDoseTime, createStep } from './recordFixtures';
import { createBinderFixture, DEFAULT_NOW, parseInstant } from './storeFixtures';
import { createDeviceWithBinder } from './testDevice';

export const TODAY = DEFAULT_NOW.slice(0, 10);
const SETUP_TIME = '2027-01-01 00:00';

export function createDailySchedule(...times) {
  return [createStep({ doseTimes: times.map((time) => createDoseTime(time)) })];
}

export const VARIABLE_SCHEDULE = [
  createStep({
    unit: 'unit',
    strength: '',
    doseTimes: [{ time: '08:00', quantity: { kind: 'variable' } }],
  }),
];

export function setNow({ store }, dateTime) {
  store.clock.setNow(parseInstant(dateTime));
}

export function countMedication(binderStore, medication, quantity, unit = 'tablet') {
  const count = { medicationId: medication.id, quantityThousandths: quantity * 1000, unit };
  return requireSaved(
    binderStore.write((writer) => recordInventoryCount(writer, binderStore, count)),
  );
}

/** `quantity` is counted at the moment the medication is added. */
export function addMedication(binderStore, { quantity, ...fields } = {}) {
  const medication = addRecord(binderStore, 'medication', fields);
  if (quantity !== undefined)
    countMedication(binderStore, medication, quantity, medication.schedule[0].unit);
  return medication;
}

/** A binder whose medication was added on January 1, with the clock at `now`. */
export function createMedicationFixture({ now = DEFAULT_NOW, ...fields } = {}) {
  const fixture = createBinderFixture({ now: SETUP_TIME });
  const medication = addMedication(fixture.binderStore, fields);
  setNow(fixture, now);
  return { ...fixture, medication };
}

/** A device whose medications were added on January 1, with the clock at `now`. */
export async function createDeviceWithMedications(fieldSets = [{}], now = DEFAULT_NOW) {
  const device = await createDeviceWithBinder({ now: SETUP_TIME });
  const medications = fieldSets.map((fields) => addMedication(device.binderStore, fields));
  setNow(device, now);
  return { ...device, medications, medication: medications[0] };
}

export function getDose({ binderStore, medication }, dateTime = `${TODAY} 08:00`) {
  const [date, time] = dateTime.split(' ');
  const nowMs = binderStore.store.clock.getNow();
  return findDayDose(binderStore, { medicationId: medication.id, date, time }, nowMs);
}

/** Records the dose that is due at `dateTime` and returns its outcome. */
export function recordDoseAt(fixture, dateTime = `${TODAY} 08:00`, details = {}) {
  const doses = [getDose(fixture, dateTime)];
  return requireSaved(recordDoses(fixture.binderStore, doses, details))[0].doseEvent;
}

/** In whole units, or null when the quantity is not tracked. */
export function getQuantity({ binderStore, medication }) {
  const quantity = getQuantityOnHand(
    binderStore,
    binderStore.findRecord('medication', medication.id),
  );
  return quantity && quantity.quantityThousandths / 1000;
}

/** Stores `record` as sync does when it receives it from the server. */
export function receiveRecord({ table }, record, serverCreatedAt) {
  const json = JSON.stringify(record);
  const row = {
    id: record.id,
    json,
    changedAt: record.createdAt,
    isPending: 0,
    assetState: null,
    serverJson: null,
    serverCreatedAt,
    serverModifiedAt: serverCreatedAt,
    changeTag: null,
    systemFields: null,
  };
  table.putRow(row, classifyJson(json), table.findRow(record.id));
}

/** Receives a check-off by David of the same dose as `event`, which is already on the server. */
export function receiveCheckOffByDavid(binderStore, event, fields = {}) {
  const { id: memberId } = addRecord(binderStore, 'member');
  const davidEvent = {
    ...event,
    id: 'david-event',
    createdBy: memberId,
    givenBy: memberId,
    ...fields,
  };
  receiveRecord(binderStore, davidEvent, 1);
  return davidEvent;
}
