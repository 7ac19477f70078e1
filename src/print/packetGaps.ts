import type { BinderStore } from '../store/BinderStore';
import { listPacketDocuments } from '../store/documents';
import { listEmergencyContacts } from './packetContent';

export const PACKET_PARTS = [
  'birthDate',
  'medications',
  'allergies',
  'codeStatus',
  'conditions',
  'insurance',
  'documents',
  'emergencyContacts',
] as const;
export type PacketPart = (typeof PACKET_PARTS)[number];

export function listMissingPacketParts(binderStore: BinderStore): PacketPart[] {
  const { birthDate, codeStatus, hasNoKnownAllergies } = binderStore.profile;
  const isRecorded: Record<PacketPart, boolean> = {
    birthDate: birthDate !== null,
    medications: binderStore.listRecords('medication').length > 0,
    allergies: hasNoKnownAllergies || binderStore.listRecords('allergy').length > 0,
    codeStatus: codeStatus.kind !== 'unknown',
    conditions: binderStore.listRecords('condition').length > 0,
    emergencyContacts: listEmergencyContacts(binderStore).length > 0,
    insurance: binderStore.listRecords('insurance').length > 0,
    documents: listPacketDocuments(binderStore).length > 0,
  };
  return PACKET_PARTS.filter((part) => !isRecorded[part]);
}
