import type {
  CloudParticipant,
  CloudPermission,
  CloudShare,
  CloudZone,
} from '../../../src/platform/cloud';
import { RequestRejection } from './cloudResults';
import type { CloudState } from './CloudState';
import type { FakeParticipant, FakeZone } from './FakeZone';

const MAX_PARTICIPANT_COUNT = 100;

function getInvitationUrl({ participantId }: FakeParticipant): string {
  return `https://www.icloud.com/share/${participantId}#Family_Binder`;
}

function requireParticipants(zone: FakeZone): FakeParticipant[] {
  if (!zone.participants) throw new RequestRejection('unknownItem');
  return zone.participants;
}

function describeParticipant(participant: FakeParticipant, readerName: string): CloudParticipant {
  const { participantId, permission, status, accountName } = participant;
  const isAccepted = status === 'accepted';
  return {
    participantId,
    permission,
    status,
    userRecordName: isAccepted ? accountName : null,
    isOwner: false,
    isCurrentUser: isAccepted && accountName === readerName,
    invitationUrl: isAccepted ? null : getInvitationUrl(participant),
  };
}

/** A participant sees only the owner and themselves. */
function describeShare(zone: FakeZone, readerName: string): CloudShare {
  const isOwner = readerName === zone.ownerName;
  const owner: CloudParticipant = {
    participantId: `owner${zone.ownerName}`,
    permission: 'readWrite',
    status: 'accepted',
    userRecordName: zone.ownerName,
    isOwner: true,
    isCurrentUser: isOwner,
    invitationUrl: null,
  };
  const others = requireParticipants(zone)
    .map((participant) => describeParticipant(participant, readerName))
    .filter(({ isCurrentUser }) => isOwner || isCurrentUser);
  return { participants: [owner, ...others] };
}

export function createShareHandlers(state: CloudState, accountName: string) {
  function requireOwnedZone(cloudZone: CloudZone): FakeZone {
    const zone = state.requireZone(accountName, cloudZone);
    if (zone.ownerName !== accountName) throw new RequestRejection('permissionFailure');
    return zone;
  }

  function saveShare(zone: FakeZone): CloudShare {
    zone.logShareChange();
    state.publishChange(zone);
    return describeShare(zone, accountName);
  }

  function requireInvitation(url: string): { zone: FakeZone; participant: FakeParticipant } {
    for (const zone of state.zones.values()) {
      const participant = zone.participants?.find(
        (candidate) => getInvitationUrl(candidate).split('#')[0] === url.split('#')[0],
      );
      if (participant) return { zone, participant };
    }
    throw new RequestRejection('unknownItem');
  }

  return {
    fetchShare(cloudZone: CloudZone): CloudShare {
      return describeShare(state.requireZone(accountName, cloudZone), accountName);
    },

    createShare(cloudZone: CloudZone): CloudShare {
      const zone = requireOwnedZone(cloudZone);
      if (zone.participants) throw new RequestRejection('serverRecordChanged');
      zone.participants = [];
      return saveShare(zone);
    },

    addParticipant(cloudZone: CloudZone, permission: CloudPermission): CloudParticipant {
      const zone = requireOwnedZone(cloudZone);
      const participants = requireParticipants(zone);
      if (participants.length + 1 >= MAX_PARTICIPANT_COUNT) {
        throw new RequestRejection('tooManyParticipants');
      }
      const participant: FakeParticipant = {
        participantId: `participant-${state.generateSequenceNumber()}`,
        permission,
        status: 'pending',
        accountName: null,
        isZoneVisible: false,
      };
      participants.push(participant);
      saveShare(zone);
      return describeParticipant(participant, accountName);
    },

    setParticipantPermission(
      cloudZone: CloudZone,
      participantId: string,
      permission: CloudPermission,
    ): CloudShare {
      const zone = requireOwnedZone(cloudZone);
      const participant = zone.participants?.find((item) => item.participantId === participantId);
      if (!participant) throw new RequestRejection('unknownItem');
      participant.permission = permission;
      return saveShare(zone);
    },

    removeParticipant(cloudZone: CloudZone, participantId: string): CloudShare {
      const zone = requireOwnedZone(cloudZone);
      const member = zone.listMembers().find((item) => item.participantId === participantId);
      zone.participants = requireParticipants(zone).filter(
        (participant) => participant.participantId !== participantId,
      );
      if (member?.accountName) state.publishTo(member.accountName, zone, 'deleted');
      return saveShare(zone);
    },

    leaveShare(cloudZone: CloudZone): null {
      const zone = state.requireZone(accountName, cloudZone);
      const member = zone.findMember(accountName);
      if (!member) throw new RequestRejection('invalidArguments');
      member.status = 'pending';
      state.publishTo(accountName, zone, 'deleted');
      saveShare(zone);
      return null;
    },

    acceptInvitationUrl(url: string): CloudZone {
      const { zone, participant } = requireInvitation(url);
      const { ownerName, zoneName } = zone;
      if (ownerName === accountName) return { scope: 'private', ownerName, zoneName };
      if (!zone.findMember(accountName)) {
        const isClaimedByOther = participant.accountName && participant.accountName !== accountName;
        if (isClaimedByOther) throw new RequestRejection('permissionFailure');
        participant.accountName = accountName;
        participant.status = 'accepted';
        participant.isZoneVisible = !state.behavior.delaysZoneAppearance;
        saveShare(zone);
      }
      return { scope: 'shared', ownerName, zoneName };
    },
  };
}
