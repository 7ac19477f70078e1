import type { RecordFields, RecordType } from '../../src/domain/records';
import { PROFILE_RECORD_ID } from '../../src/domain/records/binder';
import { MINUTE_MS } from '../../src/domain/time';
import type { BinderStore } from '../../src/store/BinderStore';
import { listDocumentPages, listPacketDocuments } from '../../src/store/documents';
import { addRejectedChange } from '../../src/store/rejectedChanges';
import { requireSaved } from '../../src/store/writeResult';

const LONG_NOTE =
  'Crush and mix with a spoonful of applesauce, at least thirty minutes before breakfast. Keep her sitting upright afterward, and call the nurse line if she coughs for more than a few minutes.';

const LONG_FIELDS: { [Type in RecordType]?: Partial<RecordFields<Type>> } = {
  allergy: {
    substance: 'Sulfamethoxazole and trimethoprim',
    reaction: 'widespread blistering rash, fever and swelling of the lips',
  },
  appointment: {
    title: 'Transesophageal echocardiogram and pacemaker interrogation',
    location: 'Riverside University Medical Center, north pavilion, fourth floor, suite 4120',
  },
  binder: { name: 'Great-Grandmother Wilhelmina Josephine' },
  contact: {
    name: 'Dr. Oluwadamilola Featherstonehaugh-Ramaswamy',
    phone: '+1 (555) 010-0142 extension 20417',
    notes: LONG_NOTE,
  },
  document: { title: 'Durable power of attorney for health care, signed and notarized in 2019' },
  logEntry: { text: `${LONG_NOTE} ${LONG_NOTE}` },
  medication: { name: 'Hydrochlorothiazide-triamterene extended release', instructions: LONG_NOTE },
  member: { displayName: 'Annamaria Konstantinopoulou' },
  profile: { fullName: 'Wilhelmina Josephine Vandenberghe-Castellanos' },
  task: {
    title:
      'Ask the insurance company why the wheelchair rental was denied, and appeal it before the deadline',
  },
};

/** Gives the first record of each type very long text. */
function addLongText(binderStore: BinderStore): void {
  for (const type of Object.keys(LONG_FIELDS) as RecordType[]) {
    const [record] = binderStore.listRecords(type);
    if (!record) throw new Error(`The sample must hold a record of type ${type}`);
    requireSaved(
      binderStore.write((writer) => writer.updateRecord(type, record.id, LONG_FIELDS[type] ?? {})),
    );
  }
}

/** Adds an urgent conflict, a minor conflict, a duplicate check-off and two rejected changes. */
function addSyncProblems(binderStore: BinderStore): void {
  const [task] = binderStore.listRecords('task');
  const member = binderStore.listRecords('member').find(({ role }) => role !== 'owner');
  if (!task || !member) throw new Error('The sample must hold a task and a second member');
  const conflicts = [
    {
      targetType: 'profile',
      targetId: PROFILE_RECORD_ID,
      fieldName: 'codeStatus',
      losingValue: { kind: 'full', note: '', orderLocation: '' },
    },
    {
      targetType: 'task',
      targetId: task.id,
      fieldName: 'title',
      losingValue: 'Call the audiologist',
    },
  ];
  for (const conflict of conflicts) {
    requireSaved(
      binderStore.write((writer) =>
        writer.createRecord('fieldConflict', {
          ...conflict,
          losingMemberId: member.id,
          losingUpdatedAt: writer.nowMs,
        }),
      ),
    );
  }
  const doseEvent = binderStore
    .listRecords('doseEvent')
    .findLast(({ givenBy }) => givenBy === member.id);
  if (!doseEvent) throw new Error(`The sample must hold a dose given by memberId ${member.id}`);
  requireSaved(
    binderStore.write((writer) =>
      writer.createRecord('doseEvent', {
        ...doseEvent,
        givenBy: writer.memberId,
        givenAt: doseEvent.givenAt + 15 * MINUTE_MS,
      }),
    ),
  );
  addRejectedChange(binderStore, {
    reason: 'purged',
    action: 'update',
    record: { ...task, title: 'Return the shower chair' },
    fieldNames: ['title'],
  });
  addRejectedDocument(binderStore);
}

/** Lists the packet's first document as rejected, with its pages, and keeps it in the binder too. */
function addRejectedDocument(binderStore: BinderStore): void {
  const [record] = listPacketDocuments(binderStore);
  if (!record) throw new Error('The sample must hold a document');
  addRejectedChange(binderStore, {
    reason: 'forbidden',
    action: 'create',
    record,
    fieldNames: [],
    assetIds: listDocumentPages(binderStore, record.id).map(({ id }) => id),
  });
}

/** Changes to the sample binder, by the value of the preview's `data` parameter. */
export const SAMPLE_VARIANTS: Partial<Record<string, (binderStore: BinderStore) => void>> = {
  'long-text': addLongText,
  'sync-problems': addSyncProblems,
};
