import type { Member } from '../domain/records';
import type { BinderStore } from '../store/BinderStore';
import { WriteRejection } from '../store/writeResult';
import { getPermission, reconcileMembers, updateMember, type MemberRole } from './access';
import type { BinderSync } from './BinderSync';
import { hasErrorCode, isAccessError, RequestFailure, requireSuccess } from './cloudErrors';
import {
  getInvitationUrl,
  inviteMember,
  type Invitation,
  type InvitationUrlSuccess,
  type InviteSuccess,
} from './invitations';
import { deleteZone, isZoneListed } from './lostZone';
import { pushChanges } from './push';
import { getSharingFailure, type SharingResult } from './sharingResult';
import type { SyncEngine } from './SyncEngine';
import type { SyncRunner } from './SyncRunner';

const DONE = { kind: 'done' } as const;

function requireOtherMember(binderStore: BinderStore, memberId: string): Member {
  const member = binderStore.findRecord('member', memberId);
  if (!member || member.status === 'removed') throw new WriteRejection({ kind: 'notFound' });
  if (memberId === binderStore.access.memberId) throw new WriteRejection({ kind: 'forbidden' });
  return member;
}

/** Sends what it can before leaving. A change that the zone refuses does not prevent leaving. */
async function leaveShare(sync: BinderSync): Promise<void> {
  await pushChanges(sync).catch((error: unknown) => {
    if (!(error instanceof RequestFailure)) throw error;
  });
  const result = await sync.connection.tryRequest((cloud) => cloud.leaveShare(sync.zone));
  if (result.kind === 'success') return;
  const mayHaveLeft = isAccessError(result.error) || result.error.code === 'unknownItem';
  if (!mayHaveLeft || (await isZoneListed(sync))) throw new RequestFailure(result.error);
}

/** Changes who can open a binder. These operations need a connection and are never queued. */
export class MemberService {
  constructor(
    private readonly engine: SyncEngine,
    private readonly runner: SyncRunner,
  ) {}

  inviteMember(
    binderStore: BinderStore,
    invitation: Invitation,
  ): Promise<SharingResult<InviteSuccess>> {
    return this.runOperation(binderStore, 'owner', (sync) => inviteMember(sync, invitation));
  }

  getInvitationUrl(
    binderStore: BinderStore,
    memberId: string,
  ): Promise<SharingResult<InvitationUrlSuccess>> {
    return this.runOperation(binderStore, 'owner', (sync) =>
      getInvitationUrl(sync, requireOtherMember(binderStore, memberId)),
    );
  }

  changeRole(binderStore: BinderStore, memberId: string, role: MemberRole): Promise<SharingResult> {
    return this.runOperation(binderStore, 'owner', async (sync) => {
      const { participantId } = requireOtherMember(binderStore, memberId);
      if (participantId !== null) {
        const result = await sync.connection.tryRequest((cloud) =>
          cloud.setParticipantPermission(sync.zone, participantId, getPermission(role)),
        );
        if (hasErrorCode(result, 'unknownItem')) {
          await reconcileMembers(sync);
          throw new WriteRejection({ kind: 'notFound' });
        }
        requireSuccess(result);
      }
      updateMember(binderStore, memberId, { role });
      return DONE;
    });
  }

  /** Also cancels an invitation. The member's name stays on their history. */
  removeMember(binderStore: BinderStore, memberId: string): Promise<SharingResult> {
    return this.runOperation(binderStore, 'owner', async ({ connection, zone }) => {
      const { participantId } = requireOtherMember(binderStore, memberId);
      if (participantId !== null) {
        const result = await connection.tryRequest((cloud) =>
          cloud.removeParticipant(zone, participantId),
        );
        if (!hasErrorCode(result, 'unknownItem')) requireSuccess(result);
      }
      updateMember(binderStore, memberId, { status: 'removed' });
      return DONE;
    });
  }

  leaveBinder(binderStore: BinderStore): Promise<SharingResult> {
    return this.runOperation(binderStore, 'participant', async (sync) => {
      await leaveShare(sync);
      await binderStore.store.removeBinder(binderStore);
      return DONE;
    });
  }

  /** Deletes the binder from iCloud, and so from every member's device. */
  deleteBinder(binderStore: BinderStore): Promise<SharingResult> {
    return this.runOperation(binderStore, 'owner', async (sync) => {
      await deleteZone(sync);
      await binderStore.store.removeBinder(binderStore);
      return DONE;
    });
  }

  private runOperation<Success>(
    binderStore: BinderStore,
    requiredAccess: 'owner' | 'participant',
    operation: (sync: BinderSync) => Promise<Success>,
  ): Promise<SharingResult<Success>> {
    return this.runner.runExclusive(async () => {
      const sync = this.engine.getBinderSync(binderStore);
      if (!sync.isRegistered) return { kind: 'notFound' };
      if (binderStore.isOwner !== (requiredAccess === 'owner')) return { kind: 'forbidden' };
      sync.connection.invalidateAccount();
      return operation(sync).catch(getSharingFailure);
    });
  }
}
