import { CONTACT_KIND_LABELS } from '../domain/labels';
import type { Contact } from '../domain/records';
import { compareNames } from '../domain/text';
import type { BinderStore } from './BinderStore';

export const CONTACT_KINDS = Object.keys(CONTACT_KIND_LABELS) as Contact['kind'][];

export interface ContactGroup {
  kind: Contact['kind'];
  contacts: Contact[];
}

/** Returns the non-empty groups, each sorted by name. The group of `firstKind` comes first. */
export function listContactGroups(
  binderStore: BinderStore,
  firstKind: Contact['kind'] = 'family',
): ContactGroup[] {
  const contacts = [...binderStore.listRecords('contact')].sort((first, second) =>
    compareNames(first.name, second.name),
  );
  return [firstKind, ...CONTACT_KINDS.filter((kind) => kind !== firstKind)]
    .map((kind) => ({ kind, contacts: contacts.filter((contact) => contact.kind === kind) }))
    .filter((group) => group.contacts.length > 0);
}

/** The contacts of `listContactGroups` as one list. */
export function listContacts(binderStore: BinderStore, firstKind?: Contact['kind']): Contact[] {
  return listContactGroups(binderStore, firstKind).flatMap(({ contacts }) => contacts);
}
