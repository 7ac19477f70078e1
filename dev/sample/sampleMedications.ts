import type { Medication, RecordFields } from '../../src/domain/records';
import type { DoseTime, DoseUnit } from '../../src/domain/records/medication';
import { listScheduledDoses } from '../../src/domain/schedule';
import { MINUTE_MS } from '../../src/domain/time';
import type { BinderStore } from '../../src/store/BinderStore';
import type { SamplePeople } from './samplePeople';
import type { SampleTimeline } from './SampleTimeline';

const HISTORY_DAY_COUNT = 20;
const MISSED_EVENING_DAY_OFFSET = -4;

type SampleMedication = Pick<RecordFields<'medication'>, 'name' | 'purpose' | 'schedule'> &
  Partial<RecordFields<'medication'>>;

function createDoseTimes(times: string[], quantityThousandths = 1000): DoseTime[] {
  return times.map((time) => ({ time, quantity: { kind: 'fixed', quantityThousandths } }));
}

function listSampleMedications(timeline: SampleTimeline): SampleMedication[] {
  const createStepFields = (
    strength: string,
    unit: DoseUnit = 'tablet',
    dayOffset = -HISTORY_DAY_COUNT,
  ) => ({
    startDate: timeline.getDate(dayOffset),
    startTime: '00:00',
    strength,
    unit,
  });
  const twiceDaily = createDoseTimes(['08:00', '18:00']);
  return [
    {
      name: 'Apixaban',
      purpose: 'Atrial fibrillation',
      schedule: [{ ...createStepFields('5 mg'), kind: 'daily', doseTimes: twiceDaily }],
    },
    {
      name: 'Metformin',
      purpose: 'Diabetes',
      instructions: 'With food',
      schedule: [{ ...createStepFields('500 mg'), kind: 'daily', doseTimes: twiceDaily }],
    },
    {
      name: 'Furosemide',
      purpose: 'Swelling',
      schedule: [
        { ...createStepFields('20 mg'), kind: 'daily', doseTimes: createDoseTimes(['12:00'], 500) },
      ],
    },
    {
      name: 'Alendronate',
      purpose: 'Osteoporosis',
      schedule: [
        {
          ...createStepFields('70 mg'),
          kind: 'weekdays',
          weekdays: [0],
          doseTimes: createDoseTimes(['07:00']),
        },
      ],
    },
    {
      name: 'Timolol',
      purpose: 'Glaucoma',
      form: 'drops',
      route: 'left eye',
      schedule: [
        {
          ...createStepFields('0.5%', 'drop'),
          kind: 'daily',
          doseTimes: createDoseTimes(['08:00']),
        },
      ],
    },
    {
      name: 'Acetaminophen',
      purpose: 'Hip pain',
      schedule: [
        {
          ...createStepFields('500 mg'),
          kind: 'asNeeded',
          quantity: { kind: 'fixed', quantityThousandths: 1000 },
        },
      ],
    },
    {
      name: 'Warfarin',
      purpose: 'Atrial fibrillation',
      schedule: [
        {
          ...createStepFields('2 mg', 'tablet', -90),
          kind: 'daily',
          doseTimes: createDoseTimes(['18:00']),
        },
        { ...createStepFields('2 mg', 'tablet', -70), kind: 'stopped' },
      ],
    },
  ];
}

function addDoseHistory(
  binderStore: BinderStore,
  timeline: SampleTimeline,
  people: SamplePeople,
  medication: Medication,
): void {
  const addGivenDose = (
    dose: Pick<
      RecordFields<'doseEvent'>,
      'doseDate' | 'doseTime' | 'givenAt' | 'givenBy' | 'strength' | 'unit' | 'quantityThousandths'
    >,
  ) =>
    timeline.writeAs(binderStore, dose.givenBy, dose.givenAt, (writer) =>
      writer.createRecord('doseEvent', {
        ...dose,
        medicationId: medication.id,
        status: 'given',
        note: '',
        replacesEventId: null,
      }),
    );

  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset <= 0; dayOffset += 1) {
    const doseDate = timeline.getDate(dayOffset);
    for (const { time, scheduledAt, strength, unit, quantityThousandths } of listScheduledDoses(
      medication,
      doseDate,
      binderStore.timeZone,
    )) {
      const isEvening = time >= '18:00';
      const isMissed = dayOffset === MISSED_EVENING_DAY_OFFSET && isEvening;
      if (isMissed || (dayOffset === 0 && unit === 'drop')) continue;
      const givenAt = scheduledAt + (4 + ((-dayOffset * 5) % 13)) * MINUTE_MS;
      const givenBy = isEvening ? people.davidId : people.annaId;
      addGivenDose({
        doseDate,
        doseTime: time,
        givenAt,
        givenBy,
        strength,
        unit,
        quantityThousandths,
      });
    }
    const [step] = medication.schedule;
    if (step?.kind === 'asNeeded' && dayOffset >= -2) {
      const { strength, unit } = step;
      const givenAt = timeline.getInstant(dayOffset, '07:10');
      addGivenDose({
        doseDate,
        doseTime: null,
        givenAt,
        givenBy: people.annaId,
        strength,
        unit,
        quantityThousandths: 1000,
      });
    }
  }
}

const TABLET_COUNTS: Record<string, number> = {
  Apixaban: 17,
  Metformin: 84,
  Furosemide: 21,
  Alendronate: 7,
  Acetaminophen: 40,
};

export function addSampleMedications(
  binderStore: BinderStore,
  timeline: SampleTimeline,
  people: SamplePeople,
): void {
  for (const sample of listSampleMedications(timeline)) {
    const medication = timeline.writeSetup(binderStore, (writer) =>
      writer.createRecord('medication', {
        form: 'tablet',
        route: 'by mouth',
        instructions: '',
        refillWarningDays: 7,
        prescriberId:
          sample.purpose === 'Atrial fibrillation' ? people.cardiologistId : people.primaryDoctorId,
        pharmacyId: people.pharmacyId,
        ...sample,
      }),
    );
    addDoseHistory(binderStore, timeline, people, medication);

    const tabletCount = TABLET_COUNTS[medication.name];
    if (tabletCount === undefined) continue;
    timeline.writeAs(binderStore, people.annaId, timeline.getInstant(-2, '06:30'), (writer) =>
      writer.createRecord('inventoryAdjustment', {
        medicationId: medication.id,
        kind: 'count',
        quantityThousandths: tabletCount * 1000,
        unit: 'tablet',
        occurredAt: writer.nowMs,
        supersededCountIds: [],
      }),
    );
  }
}
