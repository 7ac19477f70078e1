import { requireSaved } from '../../src/store/writeResult';

export function createDoseTime(time, quantityThousandths = 1000) {
  return { time, quantity: { kind: 'fixed', quantityThousandths } };
}

/** One 5 mg tablet daily at 08:00, from January 1, 2027. */
export function createStep(overrides = {}) {
  const { kind = 'daily' } = overrides;
  const hasDoseTimes = !['asNeeded', 'paused', 'stopped'].includes(kind);
  return {
    kind,
    startDate: '2027-01-01',
    startTime: '00:00',
    strength: '5 mg',
    unit: 'tablet',
    ...(hasDoseTimes && { doseTimes: [createDoseTime('08:00')] }),
    ...(kind === 'asNeeded' && { quantity: { kind: 'fixed', quantityThousandths: 1000 } }),
    ...overrides,
  };
}

function getDefaultFields(type, writer) {
  return {
    allergy: { substance: 'Penicillin', reaction: 'hives' },
    appointment: {
      title: 'Checkup',
      startsAt: writer.nowMs,
      providerId: null,
      location: '',
      driverId: null,
      notesAfter: '',
    },
    awayPeriod: { startsAt: writer.nowMs, endsAt: null, reason: 'hospital', note: '' },
    condition: { name: 'Atrial fibrillation' },
    contact: {
      name: 'Dr. Okafor',
      kind: 'doctor',
      relationship: '',
      phone: '(555) 010-0119',
      notes: '',
      isEmergencyContact: false,
    },
    document: {
      title: 'Living will',
      category: 'advanceDirective',
      pageCount: 1,
      isInPacket: false,
      packetOrder: 0,
    },
    documentPage: { pageIndex: 0, widthPx: 1700, heightPx: 2200 },
    doseEvent: {
      status: 'given',
      doseDate: '2027-01-12',
      doseTime: '08:00',
      givenAt: writer.nowMs,
      givenBy: writer.memberId,
      strength: '5 mg',
      unit: 'tablet',
      quantityThousandths: 1000,
      note: '',
      replacesEventId: null,
    },
    insurance: { carrier: 'Lakeside Health Plan', memberNumber: 'LHP 4410', groupNumber: '' },
    inventoryAdjustment: {
      kind: 'count',
      quantityThousandths: 10_000,
      unit: 'tablet',
      occurredAt: writer.nowMs,
      supersededCountIds: [],
    },
    logEntry: {
      text: 'Ate all of breakfast.',
      occurredAt: writer.nowMs,
      hasFall: false,
      painScore: null,
      hasConfusion: false,
    },
    medication: {
      name: 'Apixaban',
      form: 'tablet',
      route: '',
      purpose: '',
      instructions: '',
      schedule: [createStep()],
      refillWarningDays: 7,
      prescriberId: null,
      pharmacyId: null,
    },
    member: {
      displayName: 'David',
      role: 'editor',
      isCaredFor: false,
      status: 'active',
      participantId: null,
      userRecordName: null,
    },
    question: { text: 'Can the dose be lower?', isAsked: false },
    task: { title: 'Pick up apixaban', assigneeId: null, dueDate: null, completion: null },
  }[type];
}

/** Writes a record of `type` with valid defaults and returns the `WriteResult`. */
export function writeRecord(binderStore, type, fields = {}) {
  return binderStore.write((writer) =>
    writer.createRecord(type, { ...getDefaultFields(type, writer), ...fields }),
  );
}

/** Writes a record of `type` with valid defaults and returns it. */
export function addRecord(binderStore, type, fields = {}) {
  return requireSaved(writeRecord(binderStore, type, fields));
}

export function updateRecord(binderStore, type, id, fields) {
  return requireSaved(binderStore.write((writer) => writer.updateRecord(type, id, fields)));
}

export function deleteRecord(binderStore, type, id) {
  requireSaved(binderStore.write((writer) => writer.deleteRecord(type, id)));
}
