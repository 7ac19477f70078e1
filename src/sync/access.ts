import type { Member } from '../domain/records';
import type { CloudParticipant, CloudPermission } from '../platform/cloud';
import type { BinderStore } from '../store/BinderStore';
import { requireSaved } from '../store/writeResult';
import type { BinderSync } from './BinderSync';
import { hasErrorCode, requireSuccess } from './cloudErrors';

export type MemberRole = 'editor' | 'viewer';

export function getPermission(role: MemberRole): CloudPermission {
  return role === 'editor' ? 'readWrite' : 'readOnly';
}

function getRole(permission: CloudPermission): MemberRole {
  return permission === 'readWrite' ? 'editor' : 'viewer';
}

/** Returns null when the zone has no share. */
export async function fetchParticipants(sync: BinderSync): Promise<CloudParticipant[] | null> {
  const result = await sync.connection.tryRequest((cloud) => cloud.fetchShare(sync.zone));
  return hasErrorCode(result, 'unknownItem') ? null : requireSuccess(result).participants;
}

function findOwnMemberId({ binderStore, state }: BinderSync): string | null {
  if (binderStore.isOwner) return binderStore.isReady ? binderStore.binder.ownerMemberId : null;
  const members = binderStore.listRecords('member').filter(({ status }) => status !== 'removed');
  const member =
    members.find(({ participantId }) => participantId && participantId === state.participantId) ??
    members.find(({ userRecordName }) => userRecordName === binderStore.store.accountName);
  return member?.id ?? null;
}

/** Sets `access.memberId` once this account's member record is on the device. */
export function matchMember(sync: BinderSync): void {
  const { store, binderId, access } = sync.binderStore;
  const memberId = findOwnMemberId(sync) ?? access.memberId;
  store.database.runTransaction(() => store.setBinderAccess(binderId, { ...access, memberId }));
}

/** Reads a participant's role from the share, which is the only authority for it. */
export async function refreshRole(sync: BinderSync): Promise<void> {
  const participants = await fetchParticipants(sync);
  const participant = participants?.find(({ isCurrentUser }) => isCurrentUser);
  const { store, binderId, access } = sync.binderStore;
  store.database.runTransaction(() => {
    const role = getRole(participant?.permission ?? 'readOnly');
    store.setBinderAccess(binderId, { ...access, role });
    sync.updateState({ participantId: participant?.participantId ?? null });
    matchMember(sync);
  });
}

export function updateMember(
  binderStore: BinderStore,
  memberId: string,
  fields: Partial<Pick<Member, 'role' | 'status' | 'userRecordName'>>,
): void {
  requireSaved(binderStore.write((writer) => writer.updateRecord('member', memberId, fields)));
}

/** Makes the owner's member records agree with the share. */
export async function reconcileMembers(sync: BinderSync): Promise<void> {
  const { binderStore, connection, zone } = sync;
  if (binderStore.access.memberId === null) return;
  const members = binderStore
    .listRecords('member')
    .filter(({ role, status }) => role !== 'owner' && status !== 'removed');
  const participants = (await fetchParticipants(sync)) ?? [];

  for (const { id, participantId, status } of members) {
    if (participantId === null) continue;
    const participant = participants.find((item) => item.participantId === participantId);
    const hasLeft =
      participant?.status === 'removed' ||
      (participant?.status === 'pending' && status === 'active');
    // A participant who left returns to pending, and their old link would admit them again.
    if (hasLeft) await connection.request((cloud) => cloud.removeParticipant(zone, participantId));

    if (!participant || hasLeft) {
      updateMember(binderStore, id, { status: 'removed' });
    } else {
      const { permission, userRecordName } = participant;
      updateMember(binderStore, id, {
        role: getRole(permission),
        ...(participant.status === 'accepted' && { status: 'active', userRecordName }),
      });
    }
  }
}
