import { type } from 'arktype';

import {
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
} from './primitives';

export const codeStatusSchema = type({
  kind: "'full' | 'dnr' | 'dni' | 'dnrAndDni' | 'other' | 'unknown'",
  note: noteSchema,
  orderLocation: shortTextSchema,
});
export type CodeStatus = typeof codeStatusSchema.infer;

export const profileSchema = type({
  fullName: shortTextSchema,
  birthDate: dateSchema.or('null'),
  sex: shortTextSchema,
  address: noteSchema,
  language: shortTextSchema,
  codeStatus: codeStatusSchema,
  healthCareAgentId: idSchema.or('null'),
  /** Any allergy record overrides this. */
  hasNoKnownAllergies: 'boolean',
  familyAlerts: noteSchema,
  usualMentalState: noteSchema,
  mobility: noteSchema,
  sensoryNotes: noteSchema,
  preferredHospital: shortTextSchema,
  /** The latest review of the profile or of the medications. */
  reviewedAt: instantSchema.or('null'),
  'medicationsReviewedAt?': instantSchema,
});

export const EMPTY_PROFILE_FIELDS: typeof profileSchema.infer = {
  fullName: '',
  birthDate: null,
  sex: '',
  address: '',
  language: '',
  codeStatus: { kind: 'unknown', note: '', orderLocation: '' },
  healthCareAgentId: null,
  hasNoKnownAllergies: false,
  familyAlerts: '',
  usualMentalState: '',
  mobility: '',
  sensoryNotes: '',
  preferredHospital: '',
  reviewedAt: null,
};

export const allergySchema = type({ substance: nameSchema, reaction: shortTextSchema });

export const conditionSchema = type({ name: nameSchema });

export const insuranceSchema = type({
  carrier: nameSchema,
  memberNumber: shortTextSchema,
  groupNumber: shortTextSchema,
});

export const contactSchema = type({
  name: nameSchema,
  kind: "'doctor' | 'pharmacy' | 'agency' | 'family' | 'other'",
  /** A relation (`daughter`) or a specialty (`cardiology`). */
  relationship: shortTextSchema,
  phone: shortTextSchema,
  notes: noteSchema,
  isEmergencyContact: 'boolean',
});
