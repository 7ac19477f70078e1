import { updateProfile } from './printoutFixtures';
import { addRecord, createDoseTime, createStep } from './recordFixtures';
import { parseInstant } from './storeFixtures';

const TWICE_DAILY = [createDoseTime('08:00'), createDoseTime('18:00')];
const WEEKDAY_QUANTITY = {
  kind: 'byWeekday',
  quantitiesThousandths: [500, 1000, 500, 500, 500, 1000, 500],
};
const MEDICATION_SAMPLES = [
  ['Apixaban', 'Atrial fibrillation', '', [{ doseTimes: TWICE_DAILY }]],
  ['Metformin', 'Diabetes', 'With food', [{ strength: '500 mg', doseTimes: TWICE_DAILY }]],
  [
    'Furosemide',
    'Swelling',
    '',
    [{ strength: '20 mg', doseTimes: [createDoseTime('12:00', 500)] }],
  ],
  [
    'Alendronate',
    'Osteoporosis',
    'Stay upright for 30 minutes afterward',
    [{ kind: 'weekdays', weekdays: [0] }],
  ],
  ['Acetaminophen', 'Hip pain', '', [{ kind: 'asNeeded', strength: '500 mg' }]],
  ['Warfarin', 'Heart valve', '', [{ doseTimes: [{ time: '18:00', quantity: WEEKDAY_QUANTITY }] }]],
  [
    'Insulin lispro',
    'Diabetes',
    'Under 150: none. 150 to 200: 2 units. 201 to 250: 4 units. Over 250: 6 units and call the nurse.',
    [
      {
        strength: '100 units/mL',
        unit: 'unit',
        doseTimes: [{ time: '12:00', quantity: { kind: 'variable' } }],
      },
    ],
  ],
  [
    'Fentanyl',
    'Pain',
    '',
    [{ kind: 'dayInterval', intervalDays: 3, anchorDate: '2027-01-02', unit: 'patch' }],
  ],
  [
    'Prednisone',
    'Inflammation',
    '',
    [
      { doseTimes: [createDoseTime('08:00', 2000)] },
      { startDate: '2027-01-15' },
      { kind: 'stopped', startDate: '2027-01-22' },
    ],
  ],
  ['Atorvastatin', 'Cholesterol', '', [{ strength: '40 mg' }]],
  ['Levothyroxine', 'Thyroid', 'Before breakfast', [{ strength: '75 mcg' }]],
  ['Metoprolol succinate', 'Blood pressure', '', [{ strength: '25 mg' }]],
  ['Donepezil', 'Memory', '', [{ doseTimes: [createDoseTime('21:00')] }]],
  ['Pantoprazole', 'Reflux', '', [{ strength: '40 mg' }]],
  ['Sertraline', 'Mood', '', [{ strength: '50 mg' }]],
];

/** Cycles through 15 realistic medications, each with a recorded dose. Returns the distinct names. */
export function addMedications(binderStore, medicationCount) {
  return Array.from({ length: medicationCount }, (_, index) => {
    const [baseName, purpose, instructions, steps] =
      MEDICATION_SAMPLES[index % MEDICATION_SAMPLES.length];
    const name = index < MEDICATION_SAMPLES.length ? baseName : `${baseName} X${index}`;
    const schedule = steps.map((step) => createStep(step));
    const { strength, unit } = schedule[0];
    const route = unit === 'tablet' ? 'by mouth' : '';
    const { id } = addRecord(binderStore, 'medication', {
      name,
      purpose,
      instructions,
      route,
      schedule,
    });
    const givenAt = parseInstant('2027-01-11 08:04');
    addRecord(binderStore, 'doseEvent', {
      medicationId: id,
      doseDate: '2027-01-11',
      givenAt,
      strength,
      unit,
    });
    return name;
  });
}

/** Returns the texts, which are distinct. */
export function addFlaggedNotes(binderStore, noteCount, sentenceCount = 1) {
  return Array.from({ length: noteCount }, (_, index) => {
    const sentence = 'Slipped getting out of the tub and bruised her left hip. ';
    const text = `Note ${index} begins. ${sentence.repeat(sentenceCount)}Note ${index} ends.`;
    const occurredAt = parseInstant('2027-01-11 21:15') - index * 5 * 60 * 60 * 1000;
    addRecord(binderStore, 'logEntry', { text, occurredAt, hasFall: true, painScore: 4 });
    return text;
  });
}

/** A complete profile with 4 allergies, 8 conditions and 3 emergency contacts. */
export function fillProfile(binderStore) {
  for (const substance of ['Penicillin', 'Latex', 'Sulfa drugs', 'Shellfish']) {
    addRecord(binderStore, 'allergy', { substance, reaction: 'hives, throat swelling' });
  }
  const conditions =
    'Atrial fibrillation, Type 2 diabetes, Osteoporosis, Glaucoma, Mild cognitive impairment, Hypothyroidism, High blood pressure, Chronic kidney disease';
  conditions.split(', ').forEach((name) => addRecord(binderStore, 'condition', { name }));
  const [agent] = ['Anna Ellis', 'David Ellis', 'Ruth Ellis'].map((name) =>
    addRecord(binderStore, 'contact', { name, relationship: 'child', isEmergencyContact: true }),
  );
  addRecord(binderStore, 'insurance', { groupNumber: '20931' });
  updateProfile(binderStore, {
    birthDate: '1942-10-14',
    sex: 'Female',
    address: '18 Alder Lane, Springfield',
    language: 'English',
    codeStatus: { kind: 'dnr', note: '', orderLocation: 'On the refrigerator' },
    healthCareAgentId: agent.id,
    familyAlerts: 'Takes a blood thinner. Pacemaker, left chest.',
    usualMentalState: 'Knows family and place, loses track of dates.',
    mobility: 'Uses a walker.',
    sensoryNotes: 'Hearing aids in both ears.',
    preferredHospital: 'Riverside General',
    reviewedAt: parseInstant('2027-01-04 10:00'),
  });
}
