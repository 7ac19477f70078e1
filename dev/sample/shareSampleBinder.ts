import type { PlatformServices } from '../../src/platform';
import type { BinderStore } from '../../src/store/BinderStore';
import { requireSaved } from '../../src/store/writeResult';
import { getPermission, type MemberRole } from '../../src/sync/access';
import { requireSuccess } from '../../src/sync/cloudErrors';
import { SyncService } from '../../src/sync/SyncService';
import type { CloudTransport } from '../../test/fakes/cloud/FakeCloudServer';

export const SAMPLE_MEMBER_ACCOUNT_NAME = '_david';

/** Uploads the sample binder and makes David, who wrote part of its history, a participant. */
export async function shareSampleBinder(
  platform: PlatformServices,
  transport: CloudTransport,
  binderStore: BinderStore,
  role: MemberRole,
): Promise<void> {
  const { cloud } = platform;
  const { store, ownerName, binderId } = binderStore;
  const zone = { scope: 'private', ownerName, zoneName: binderId } as const;
  const david = binderStore.listRecords('member').find((member) => member.role !== 'owner');
  if (!david) throw new Error(`binderId ${binderId} must have a member besides its owner`);

  requireSuccess(await cloud.createZone(zone));
  requireSuccess(await cloud.createShare(zone));
  const { participantId, invitationUrl } = requireSuccess(
    await cloud.addParticipant(zone, getPermission(role)),
  );
  const userRecordName = SAMPLE_MEMBER_ACCOUNT_NAME;
  requireSuccess(
    await transport.sendRequest({
      accountName: userRecordName,
      method: 'acceptInvitationUrl',
      parameters: [invitationUrl],
    }),
  );
  const fields = { participantId, userRecordName, role };
  requireSaved(binderStore.write((writer) => writer.updateRecord('member', david.id, fields)));
  await new SyncService(platform, store).syncNow();
}
