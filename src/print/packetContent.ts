import type { Contact, Insurance } from '../domain/records';
import { joinDetails } from '../domain/text';
import { DAY_MS, getLocalDate } from '../domain/time';
import type { TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { readAllergyList, type AllergyList } from './allergyList';
import { readCodeStatusText, type CodeStatusText } from './conflictText';
import { listFlaggedNotes, type FlaggedNote } from './flaggedNotes';
import { readMedicationList, type MedicationList } from './medicationLines';
import { listPacketAlerts, type PacketAlert } from './packetAlerts';
import {
  findImageUri,
  listMissingPageWarnings,
  listPacketAttachments,
  type PacketAttachment,
} from './packetAttachments';
import { formatPrintedDate, readPrintoutHeader, type PrintoutContent } from './printoutHeader';

const FLAGGED_NOTE_WINDOW_MS = 7 * DAY_MS;

export type PacketContact = Pick<Contact, 'id' | 'name' | 'relationship' | 'phone'>;

/** Everything that the packet says. The PDF and the large-text view both show all of it. */
export interface PacketContent extends PrintoutContent {
  photoUri: string | null;
  personDetails: string[];
  address: string;
  reviewedText: string | null;
  codeStatus: CodeStatusText;
  healthCareAgent: PacketContact | null;
  allergies: AllergyList;
  alerts: PacketAlert[];
  medications: MedicationList;
  conditions: string[];
  usualState: string[];
  flaggedNotes: FlaggedNote[];
  emergencyContacts: PacketContact[];
  insurance: { id: string; carrier: string; numbers: string }[];
  preferredHospital: string;
  attachments: PacketAttachment[];
}

function convertContact({ id, name, relationship, phone }: Contact): PacketContact {
  return { id, name, relationship, phone };
}

export function listEmergencyContacts(binderStore: BinderStore): PacketContact[] {
  return binderStore
    .listRecords('contact')
    .filter(({ isEmergencyContact }) => isEmergencyContact)
    .map(convertContact);
}

export function findHealthCareAgent(binderStore: BinderStore): PacketContact | null {
  const contact = binderStore.findRecord('contact', binderStore.profile.healthCareAgentId);
  return contact && convertContact(contact);
}

function formatInsuranceNumbers({ memberNumber, groupNumber }: Insurance): string {
  return joinDetails([
    memberNumber && `Member ID ${memberNumber}`,
    groupNumber && `Group ${groupNumber}`,
  ]);
}

export function readPacketContent(
  binderStore: BinderStore,
  display: TimeDisplay,
  nowMs: number,
): PacketContent {
  const { profile, binder } = binderStore;
  const header = readPrintoutHeader(binderStore, display);
  const attachments = listPacketAttachments(binderStore);
  const reviewedDate =
    profile.reviewedAt === null ? null : getLocalDate(profile.reviewedAt, display.timeZone);
  return {
    header: { ...header, warnings: [...header.warnings, ...listMissingPageWarnings(attachments)] },
    photoUri: findImageUri(binderStore, 'photo', binder.photoId),
    personDetails: [profile.sex, profile.language && `Speaks ${profile.language}`],
    address: profile.address,
    reviewedText: reviewedDate && `Last reviewed ${formatPrintedDate(reviewedDate)}`,
    codeStatus: readCodeStatusText(binderStore),
    healthCareAgent: findHealthCareAgent(binderStore),
    allergies: readAllergyList(binderStore),
    alerts: listPacketAlerts(binderStore, display, nowMs),
    medications: readMedicationList(binderStore, display, nowMs),
    conditions: binderStore.listRecords('condition').map(({ name }) => name),
    usualState: [profile.usualMentalState, profile.mobility, profile.sensoryNotes].filter(Boolean),
    flaggedNotes: listFlaggedNotes(binderStore, display, nowMs - FLAGGED_NOTE_WINDOW_MS),
    emergencyContacts: listEmergencyContacts(binderStore),
    insurance: binderStore.listRecords('insurance').map((insurance) => ({
      id: insurance.id,
      carrier: insurance.carrier,
      numbers: formatInsuranceNumbers(insurance),
    })),
    preferredHospital: profile.preferredHospital,
    attachments,
  };
}

/** The same content without document images, for a packet that is too large to render. */
export function omitAttachedPages(content: PacketContent): PacketContent {
  if (content.attachments.length === 0) return content;
  const warning = 'This copy is the summary alone, without the attached documents.';
  return {
    ...content,
    header: { ...content.header, warnings: [...content.header.warnings, warning] },
    attachments: content.attachments.map((attachment) => ({ ...attachment, pages: [] })),
  };
}
