import { formatAwayReason } from './awayPeriod';
import { formatCodeStatus } from './codeStatusText';
import { CONTACT_KIND_LABELS, DOCUMENT_CATEGORY_LABELS } from './labels';
import { fieldSchemas, type BinderRecord, type RecordFields, type RecordType } from './records';
import { formatSchedule } from './scheduleText';
import { capitalizeFirst, formatCount } from './text';
import type { LocalDateTime } from './time';
import { formatDate, formatInstant, formatTimeZone, type TimeDisplay } from './timeFormat';

export interface FieldTextContext {
  display: TimeDisplay;
  now: LocalDateTime;
  getMemberName: (memberId: string) => string;
  getContactName: (contactId: string) => string;
}

export interface FieldText {
  label: string;
  value: string;
}

type Formatter<Value> = (value: Value, context: FieldTextContext) => string;
/** A label, and a formatter for a value that is not shown as typed. */
type FieldFormat<Value> = [label: string, format?: Formatter<NonNullable<Value>>];
type FieldFormats<Fields> = { [Name in keyof Fields]?: FieldFormat<Fields[Name]> };

const EMPTY_VALUE_TEXT = 'Left blank';
const UNREADABLE_VALUE_TEXT = 'Update the app to read this';

const formatYesOrNo: Formatter<boolean> = (value) => (value ? 'Yes' : 'No');
const formatContactId: Formatter<string> = (id, { getContactName }) => getContactName(id);
const formatMemberId: Formatter<string> = (id, { getMemberName }) => getMemberName(id);
const formatInstantValue: Formatter<number> = (value, { display }) => formatInstant(value, display);
const formatDateValue: Formatter<string> = (value, { display }) => formatDate(value, display);

/** The fields that members enter, in the order that a list shows them. */
const FIELD_FORMATS: { [Type in RecordType]?: FieldFormats<RecordFields<Type>> } = {
  allergy: { substance: ['Allergic to'], reaction: ['Reaction'] },
  appointment: {
    title: ['What it’s for'],
    startsAt: ['When', formatInstantValue],
    providerId: ['Provider', formatContactId],
    location: ['Place'],
    driverId: ['Who’s driving', formatMemberId],
    notesAfter: ['What the doctor said'],
  },
  awayPeriod: {
    reason: ['Reason', formatAwayReason],
    startsAt: ['From', formatInstantValue],
    endsAt: ['Until', formatInstantValue],
    note: ['Note'],
  },
  binder: {
    name: ['Name'],
    photoId: ['Photo', () => 'An earlier one'],
    timeZone: ['Time zone', formatTimeZone],
  },
  condition: { name: ['Name'] },
  contact: {
    name: ['Name'],
    kind: ['Kind', (kind) => CONTACT_KIND_LABELS[kind]],
    relationship: ['Relationship or role'],
    phone: ['Phone'],
    notes: ['Notes'],
    isEmergencyContact: ['Emergency contact', formatYesOrNo],
  },
  document: {
    title: ['Title'],
    category: ['Type', (category) => DOCUMENT_CATEGORY_LABELS[category]],
    pageCount: ['Pages'],
    isInPacket: ['In the emergency packet', formatYesOrNo],
  },
  doseEvent: {
    givenAt: ['When', formatInstantValue],
    givenBy: ['By', formatMemberId],
    note: ['Note'],
  },
  insurance: {
    carrier: ['Insurer or plan'],
    memberNumber: ['Member ID'],
    groupNumber: ['Group number'],
  },
  inventoryAdjustment: { occurredAt: ['When', formatInstantValue] },
  logEntry: {
    text: ['Text'],
    occurredAt: ['When', formatInstantValue],
    hasFall: ['Fall', formatYesOrNo],
    painScore: ['Pain', (score) => `${score} of 10`],
    hasConfusion: ['Confusion', formatYesOrNo],
  },
  medication: {
    name: ['Name'],
    schedule: ['Schedule', (schedule, { now, display }) => formatSchedule(schedule, now, display)],
    form: ['Form', capitalizeFirst],
    route: ['How it’s taken'],
    purpose: ['What it’s for'],
    instructions: ['Instructions'],
    refillWarningDays: ['Refill warning', (dayCount) => `${formatCount(dayCount, 'day')} ahead`],
    prescriberId: ['Prescriber', formatContactId],
    pharmacyId: ['Pharmacy', formatContactId],
  },
  profile: {
    fullName: ['Full name'],
    birthDate: ['Date of birth', formatDateValue],
    sex: ['Sex'],
    address: ['Address'],
    language: ['Language'],
    codeStatus: ['Code status', formatCodeStatus],
    healthCareAgentId: ['Health care agent', formatContactId],
    hasNoKnownAllergies: ['No known allergies', formatYesOrNo],
    familyAlerts: ['Family alerts'],
    usualMentalState: ['Usual mental state'],
    mobility: ['Mobility'],
    sensoryNotes: ['Hearing and vision'],
    preferredHospital: ['Preferred hospital'],
    reviewedAt: ['Reviewed', formatInstantValue],
    medicationsReviewedAt: [
      'Medications reviewed',
      (instant, context) => formatInstantValue(instant ?? null, context),
    ],
  },
  question: { text: ['Text'], isAsked: ['Asked', formatYesOrNo] },
  task: {
    title: ['What needs doing'],
    assigneeId: ['Who’s doing it', formatMemberId],
    dueDate: ['Due date', formatDateValue],
    completion: ['Done', ({ doneAt }, { display }) => formatInstant(doneAt, display)],
  },
};

function getFieldFormats(type: RecordType): Partial<Record<string, FieldFormat<unknown>>> {
  return (FIELD_FORMATS[type] ?? {}) as Partial<Record<string, FieldFormat<unknown>>>;
}

/** Describes `value` as the field `fieldName` of `record`. It may come from a newer app version. */
export function describeField(
  record: BinderRecord,
  fieldName: string,
  value: unknown,
  context: FieldTextContext,
): FieldText {
  const fieldFormat = getFieldFormats(record.type)[fieldName];
  if (!fieldFormat) return { label: 'Another detail', value: UNREADABLE_VALUE_TEXT };
  const [label, format = String] = fieldFormat;
  const isValid: boolean = fieldSchemas[record.type].allows({ ...record, [fieldName]: value });
  if (!isValid) return { label, value: UNREADABLE_VALUE_TEXT };
  const isEmpty = value === null || value === undefined || value === '';
  return { label, value: isEmpty ? EMPTY_VALUE_TEXT : format(value, context) };
}

/** Describes `fieldNames`, or every field that is filled in when it is null. */
export function describeFields(
  record: BinderRecord,
  fieldNames: string[] | null,
  context: FieldTextContext,
): FieldText[] {
  const values: Record<string, unknown> = record;
  const isFilledIn = (name: string) => Boolean(values[name]) || values[name] === 0;
  return Object.keys(getFieldFormats(record.type))
    .filter((name) => fieldNames?.includes(name) ?? isFilledIn(name))
    .map((name) => describeField(record, name, values[name], context));
}
