import { compareStructural } from 'mobx';

import { PROFILE_RECORD_ID } from '../domain/records/binder';
import { isStoppedAt } from '../domain/schedule';
import { getLocalDate, getLocalDateTime } from '../domain/time';
import type { BinderStore } from '../store/BinderStore';
import { listMedicationsSince } from '../store/medications';
import { listUrgentConflicts } from './conflictText';
import { listPacketAttachments } from './packetAttachments';
import { findHealthCareAgent, listEmergencyContacts } from './packetContent';

/** One thing on the packet that responders act on. `value` does not depend on the time. */
export interface PacketFact {
  key: string;
  label: string;
  value: unknown;
  isStoppedMedication?: boolean;
}

function listLosingValues(binderStore: BinderStore, targetId: string): unknown[] {
  return listUrgentConflicts(binderStore, targetId).map(({ losing }) => losing.value);
}

function listProfileFacts(binderStore: BinderStore): PacketFact[] {
  const { codeStatus, familyAlerts, hasNoKnownAllergies } = binderStore.profile;
  const agent = findHealthCareAgent(binderStore);
  const allergyFacts = binderStore.listRecords('allergy').map(({ id, substance, reaction }) => ({
    key: id,
    label: `Allergy to ${substance}`,
    value: [substance, reaction],
  }));
  const noAllergiesFact = { key: 'noKnownAllergies', label: '“No known allergies”', value: true };
  return [
    {
      key: 'codeStatus',
      label: 'Code status',
      value: [codeStatus, listLosingValues(binderStore, PROFILE_RECORD_ID)],
    },
    { key: 'agent', label: 'Health care agent', value: agent && [agent.name, agent.phone] },
    { key: 'familyAlerts', label: 'Family alerts', value: familyAlerts },
    ...(allergyFacts.length === 0 && hasNoKnownAllergies ? [noAllergiesFact] : allergyFacts),
  ];
}

/** Omits the medications that were already stopped before the day of `printedAt`. */
export function listPacketFacts(
  binderStore: BinderStore,
  nowMs: number,
  printedAt = nowMs,
): PacketFact[] {
  const medications = listMedicationsSince(
    binderStore,
    getLocalDate(printedAt, binderStore.timeZone),
  );
  const now = getLocalDateTime(nowMs, binderStore.timeZone);
  return [
    ...listProfileFacts(binderStore),
    ...medications.map(({ id, name, route, instructions, schedule }) => ({
      key: id,
      label: name,
      value: [name, route, instructions, schedule, listLosingValues(binderStore, id)],
      isStoppedMedication: isStoppedAt(schedule, now),
    })),
    ...listEmergencyContacts(binderStore).map(({ id, name, phone }) => ({
      key: id,
      label: `Emergency contact ${name}`,
      value: [name, phone],
    })),
    ...listPacketAttachments(binderStore).map(({ documentId, title, pages }) => ({
      key: documentId,
      label: `Document “${title}”`,
      value: pages.length,
    })),
  ];
}

function findChangeVerb(earlier?: PacketFact, later?: PacketFact): string | null {
  // A course that ends as printed has the same value, and so is no change.
  if (earlier && later && compareStructural(earlier.value, later.value)) return null;
  const wasListed = earlier !== undefined && !earlier.isStoppedMedication;
  const isListed = later !== undefined && !later.isStoppedMedication;
  if (!wasListed) return isListed ? 'added' : null;
  if (isListed) return 'changed';
  return later ? 'stopped' : 'removed';
}

/** `Apixaban changed`, `Allergy to Latex added`. */
export function listFactChanges(
  earlierFacts: readonly PacketFact[],
  laterFacts: readonly PacketFact[],
): string[] {
  const earlierByKey = new Map(earlierFacts.map((fact) => [fact.key, fact]));
  const laterByKey = new Map(laterFacts.map((fact) => [fact.key, fact]));
  return [...new Map([...earlierByKey, ...laterByKey]).values()].flatMap(({ key, label }) => {
    const verb = findChangeVerb(earlierByKey.get(key), laterByKey.get(key));
    return verb === null ? [] : [`${label} ${verb}`];
  });
}
