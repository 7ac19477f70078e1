import type { Member } from '../domain/records';
import { nameSchema } from '../domain/records/primitives';
import type { CloudParticipant } from '../platform/cloud';
import { requireSaved, WriteRejection } from '../store/writeResult';
import { fetchParticipants, getPermission, reconcileMembers, type MemberRole } from './access';
import type { BinderSync } from './BinderSync';
import { ConnectionFailure, RequestFailure } from './cloudErrors';
import { pushChanges } from './push';
import { getSharingProblem, type SharingProblem } from './sharingResult';

export interface Invitation {
  displayName: string;
  role: MemberRole;
  isCaredFor: boolean;
}

export type InviteSuccess =
  | { kind: 'invited'; memberId: string; url: string }
  /** The member is listed as invited, and `getInvitationUrl` returns the link once iCloud can. */
  | { kind: 'linkDelayed'; memberId: string; problem: SharingProblem };

export type InvitationUrlSuccess = { kind: 'available'; url: string } | { kind: 'notPending' };

/** A link is released only after its member record is uploaded, so no one joins unlisted. */
async function uploadMember(sync: BinderSync, memberId: string): Promise<void> {
  await pushChanges(sync);
  if (sync.binderStore.table.findRow(memberId)?.serverCreatedAt === null) {
    throw new RequestFailure({ code: 'serverRejectedRequest' });
  }
}

/** After a lost response, adopts the participant that the server added instead of adding another. */
async function addParticipant(sync: BinderSync, role: MemberRole): Promise<CloudParticipant> {
  const { connection, zone } = sync;
  const permission = getPermission(role);
  const knownParticipants =
    (await fetchParticipants(sync)) ??
    (await connection.request((cloud) => cloud.createShare(zone))).participants;
  const knownIds = knownParticipants.map(({ participantId }) => participantId);
  try {
    return await connection.request((cloud) => cloud.addParticipant(zone, permission));
  } catch (error) {
    if (!(error instanceof ConnectionFailure)) throw error;
    const participant = (await fetchParticipants(sync))?.find(
      (item) => !knownIds.includes(item.participantId) && item.permission === permission,
    );
    if (!participant) throw error;
    return participant;
  }
}

export async function inviteMember(
  sync: BinderSync,
  invitation: Invitation,
): Promise<InviteSuccess> {
  const { binderStore } = sync;
  if (!nameSchema.allows(invitation.displayName)) {
    throw new WriteRejection({ kind: 'invalid', fieldNames: ['displayName'] });
  }
  if (binderStore.isLimitReached('members')) {
    throw new WriteRejection({ kind: 'limitReached', limit: 'members' });
  }
  await pushChanges(sync);
  const { participantId, invitationUrl } = await addParticipant(sync, invitation.role);
  const { displayName, role, isCaredFor } = invitation;
  const fields = { displayName, role, isCaredFor, participantId, userRecordName: null };
  const { id: memberId } = requireSaved(
    binderStore.write((writer) => writer.createRecord('member', { ...fields, status: 'invited' })),
  );
  try {
    await uploadMember(sync, memberId);
  } catch (error) {
    return { kind: 'linkDelayed', memberId, problem: getSharingProblem(error) };
  }
  return invitationUrl
    ? { kind: 'invited', memberId, url: invitationUrl }
    : { kind: 'linkDelayed', memberId, problem: 'failed' };
}

export async function getInvitationUrl(
  sync: BinderSync,
  member: Member,
): Promise<InvitationUrlSuccess> {
  await uploadMember(sync, member.id);
  const participants = await fetchParticipants(sync);
  const url = participants?.find(
    ({ participantId }) => participantId === member.participantId,
  )?.invitationUrl;
  if (url && member.status === 'invited') return { kind: 'available', url };
  await reconcileMembers(sync);
  return { kind: 'notPending' };
}
