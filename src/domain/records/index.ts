import { type } from 'arktype';

import {
  awayPeriodSchema,
  binderSchema,
  fieldConflictSchema,
  memberSchema,
  photoSchema,
} from './binder';
import { appointmentSchema, logEntrySchema, questionSchema, taskSchema } from './care';
import { documentPageSchema, documentSchema } from './document';
import { doseEventSchema, inventoryAdjustmentSchema, medicationSchema } from './medication';
import { idSchema, instantSchema } from './primitives';
import {
  allergySchema,
  conditionSchema,
  contactSchema,
  insuranceSchema,
  profileSchema,
} from './profile';

export const fieldSchemas = {
  allergy: allergySchema,
  appointment: appointmentSchema,
  awayPeriod: awayPeriodSchema,
  binder: binderSchema,
  condition: conditionSchema,
  contact: contactSchema,
  document: documentSchema,
  documentPage: documentPageSchema,
  doseEvent: doseEventSchema,
  fieldConflict: fieldConflictSchema,
  insurance: insuranceSchema,
  inventoryAdjustment: inventoryAdjustmentSchema,
  logEntry: logEntrySchema,
  medication: medicationSchema,
  member: memberSchema,
  photo: photoSchema,
  profile: profileSchema,
  question: questionSchema,
  task: taskSchema,
};

const fieldTimestampSchema = type({
  updatedAt: instantSchema,
  deviceId: 'string',
  memberId: idSchema,
});
export type FieldTimestamp = typeof fieldTimestampSchema.infer;

/** The fields that every record has, including types that only a newer app version knows. */
export const envelopeSchema = type({
  id: idSchema,
  type: 'string',
  createdAt: instantSchema,
  /** A member ID. */
  createdBy: idSchema,
  deletedAt: instantSchema.or('null'),
  /** Holds only the fields edited since creation, `deletedAt` included. */
  fieldTimestamps: type.Record('string', fieldTimestampSchema),
  /** Marks a deleted record whose other fields and asset have been removed. */
  'isPurged?': 'true',
});

export type RecordEnvelope = typeof envelopeSchema.infer;
export type RecordType = keyof typeof fieldSchemas;
export type RecordFields<Type extends RecordType> = (typeof fieldSchemas)[Type]['infer'];
export type RecordOf<Type extends RecordType> = RecordEnvelope & {
  type: Type;
} & RecordFields<Type>;
export type BinderRecord = { [Type in RecordType]: RecordOf<Type> }[RecordType];

export type Appointment = RecordOf<'appointment'>;
export type AwayPeriod = RecordOf<'awayPeriod'>;
export type Binder = RecordOf<'binder'>;
export type Contact = RecordOf<'contact'>;
export type Document = RecordOf<'document'>;
export type DocumentPage = RecordOf<'documentPage'>;
export type DoseEvent = RecordOf<'doseEvent'>;
export type FieldConflict = RecordOf<'fieldConflict'>;
export type Insurance = RecordOf<'insurance'>;
export type InventoryAdjustment = RecordOf<'inventoryAdjustment'>;
export type LogEntry = RecordOf<'logEntry'>;
export type Medication = RecordOf<'medication'>;
export type Member = RecordOf<'member'>;
export type Question = RecordOf<'question'>;
export type Task = RecordOf<'task'>;

export function isRecordType(typeName: string): typeName is RecordType {
  return Object.hasOwn(fieldSchemas, typeName);
}

export function hasAsset(typeName: string): boolean {
  return typeName === 'documentPage' || typeName === 'photo';
}
