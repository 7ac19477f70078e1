import type { Contact, RecordFields, RecordType } from '../../src/domain/records';
import { PROFILE_RECORD_ID } from '../../src/domain/records/binder';
import type { BinderStore } from '../../src/store/BinderStore';
import type { SampleTimeline } from './SampleTimeline';

export type SamplePeople = Record<
  'annaId' | 'davidId' | 'cardiologistId' | 'primaryDoctorId' | 'pharmacyId',
  string
>;

const CONDITIONS = [
  'Atrial fibrillation',
  'Type 2 diabetes',
  'Osteoporosis',
  'Glaucoma',
  'Mild cognitive impairment',
];

export function addSamplePeople(binderStore: BinderStore, timeline: SampleTimeline): SamplePeople {
  const addRecord = <Type extends RecordType>(type: Type, fields: RecordFields<Type>) =>
    timeline.writeSetup(binderStore, (writer) => writer.createRecord(type, fields)).id;
  const addContact = (
    name: string,
    kind: Contact['kind'],
    relationship: string,
    lineNumber: string,
    isEmergencyContact = false,
  ) =>
    addRecord('contact', {
      name,
      kind,
      relationship,
      phone: `(555) 010-${lineNumber}`,
      notes: '',
      isEmergencyContact,
    });

  const healthCareAgentId = addContact('Anna Ellis', 'family', 'daughter', '0142', true);
  addContact('David Ellis', 'family', 'son', '0163', true);
  const people = {
    annaId: binderStore.binder.ownerMemberId,
    davidId: addRecord('member', {
      displayName: 'David',
      role: 'editor',
      isCaredFor: false,
      status: 'active',
      participantId: null,
      userRecordName: null,
    }),
    cardiologistId: addContact('Dr. Okafor', 'doctor', 'cardiology', '0119', true),
    primaryDoctorId: addContact('Dr. Lindqvist', 'doctor', 'primary care', '0125'),
    pharmacyId: addContact('Maple Street Pharmacy', 'pharmacy', '', '0177'),
  };
  addContact('Bright Days Home Care', 'agency', 'weekday aide', '0151');
  addContact('Joan Pruitt', 'other', 'neighbor with a key', '0134');

  addRecord('allergy', { substance: 'Penicillin', reaction: 'hives, throat swelling' });
  addRecord('allergy', { substance: 'Latex', reaction: 'rash' });
  CONDITIONS.forEach((name) => addRecord('condition', { name }));
  addRecord('insurance', {
    carrier: 'Lakeside Health Plan',
    memberNumber: 'LHP 4410 2287',
    groupNumber: '20931',
  });
  timeline.writeSetup(binderStore, (writer) =>
    writer.updateRecord('profile', PROFILE_RECORD_ID, {
      birthDate: '1942-10-14',
      sex: 'Female',
      address: '18 Alder Lane, Springfield',
      language: 'English',
      codeStatus: { kind: 'dnr', note: '', orderLocation: 'On the refrigerator' },
      healthCareAgentId,
      familyAlerts: 'Takes a blood thinner. Pacemaker, left chest.',
      usualMentalState: 'Knows family and place, loses track of dates.',
      mobility: 'Uses a walker.',
      sensoryNotes: 'Hearing aids in both ears.',
      preferredHospital: 'Riverside General',
      reviewedAt: timeline.getInstant(-8, '10:00'),
    }),
  );
  return people;
}
