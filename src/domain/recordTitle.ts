import { formatAwayReason } from './awayPeriod';
import { listLogFlags } from './labels';
import type { BinderRecord, RecordType } from './records';

const MAX_TITLE_CHARACTER_COUNT = 80;

export const RECORD_KIND_LABELS: Record<RecordType, string> = {
  allergy: 'Allergy',
  appointment: 'Appointment',
  awayPeriod: 'Time away',
  binder: 'Binder',
  condition: 'Condition',
  contact: 'Contact',
  document: 'Document',
  documentPage: 'Document page',
  doseEvent: 'Dose',
  fieldConflict: 'Conflicting change',
  insurance: 'Insurance',
  inventoryAdjustment: 'Quantity on hand',
  logEntry: 'Note',
  medication: 'Medication',
  member: 'Circle member',
  photo: 'Photo',
  profile: 'Profile',
  question: 'Question',
  task: 'Task',
};

function getTitleText(record: BinderRecord): string {
  switch (record.type) {
    case 'binder':
    case 'condition':
    case 'contact':
    case 'medication':
      return record.name;
    case 'appointment':
    case 'document':
    case 'task':
      return record.title;
    case 'allergy':
      return record.substance;
    case 'awayPeriod':
      return formatAwayReason(record.reason);
    case 'documentPage':
      return `Page ${record.pageIndex + 1}`;
    case 'doseEvent':
      return record.status === 'given' ? 'Dose given' : 'Dose skipped';
    case 'insurance':
      return record.carrier;
    case 'inventoryAdjustment':
      return record.kind === 'count' ? 'Recount' : 'Refill';
    case 'logEntry': {
      const flagLabels = listLogFlags(record).map(({ label }) => label);
      return record.text || flagLabels.join(', ');
    }
    case 'member':
      return record.displayName;
    case 'profile':
      return record.fullName;
    case 'question':
      return record.text;
    case 'fieldConflict':
    case 'photo':
      return '';
  }
}

/** One line of at most 80 characters. A record without text is named by its kind. */
export function formatRecordTitle(record: BinderRecord): string {
  const characters = Array.from(getTitleText(record).replace(/\s+/g, ' ').trim());
  if (characters.length === 0) return RECORD_KIND_LABELS[record.type];
  if (characters.length <= MAX_TITLE_CHARACTER_COUNT) return characters.join('');
  const shortenedText = characters.slice(0, MAX_TITLE_CHARACTER_COUNT - 1).join('');
  return `${shortenedText.trimEnd()}…`;
}
