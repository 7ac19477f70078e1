import type { Contact, Document, LogEntry } from './records';
import type { Role } from './records/binder';
import type { CodeStatus } from './records/profile';

export const CODE_STATUS_LABELS: Record<CodeStatus['kind'], string> = {
  full: 'Full code',
  dnr: 'DNR: do not resuscitate',
  dni: 'DNI: do not intubate',
  dnrAndDni: 'DNR and DNI: do not resuscitate, do not intubate',
  other: 'Other',
  unknown: 'Not recorded',
};

export const CONTACT_KIND_LABELS: Record<Contact['kind'], string> = {
  family: 'Family',
  doctor: 'Doctor',
  pharmacy: 'Pharmacy',
  agency: 'Agency',
  other: 'Other',
};

export const DOCUMENT_CATEGORY_LABELS: Record<Document['category'], string> = {
  advanceDirective: 'Advance directive',
  powerOfAttorney: 'Power of attorney',
  insurance: 'Insurance',
  id: 'ID',
  other: 'Other',
};

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  editor: 'Can make changes',
  viewer: 'View only',
};

export interface LogFlag {
  kind: 'fall' | 'pain' | 'confusion';
  label: string;
}

export const LOG_FLAG_LABELS: Record<LogFlag['kind'], string> = {
  fall: 'Fall',
  pain: 'Pain',
  confusion: 'Confusion',
};

export function listLogFlags(
  entry: Pick<LogEntry, 'hasFall' | 'painScore' | 'hasConfusion'>,
): LogFlag[] {
  const flags: LogFlag[] = [];
  if (entry.hasFall) flags.push({ kind: 'fall', label: LOG_FLAG_LABELS.fall });
  if (entry.painScore !== null)
    flags.push({ kind: 'pain', label: `${LOG_FLAG_LABELS.pain} ${entry.painScore} of 10` });
  if (entry.hasConfusion) flags.push({ kind: 'confusion', label: LOG_FLAG_LABELS.confusion });
  return flags;
}
