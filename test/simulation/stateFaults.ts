import { DAY_MS } from '../../src/domain/time';
import { OWNER_ACCOUNT_NAME } from './Simulation';

/** Saves `record` as a device outside the simulation would. */
function saveCloudRecord(simulation, record) {
  const { ownerName, zoneName, records } = simulation.zone;
  const systemFields = records.get(record.id)?.record.systemFields ?? null;
  const payload = JSON.stringify(record);
  const upload = { recordName: record.id, payload, systemFields, asset: { kind: 'keep' } };
  const { value } = simulation.server.handleRequest({
    accountName: ownerName,
    method: 'saveRecords',
    parameters: [{ scope: 'private', ownerName, zoneName }, [upload]],
  });
  return value?.[0].result.kind === 'success';
}

function createEnvelope(simulation, type) {
  const id = simulation.generateToken();
  return { id, type, createdAt: 1, createdBy: 'other', deletedAt: null, fieldTimestamps: {} };
}

function restrictMember(simulation, device, changeMembership) {
  const { session, binderStore } = simulation.ownerDevice;
  const member = binderStore
    ?.listRecords('member')
    .find(({ displayName }) => displayName === device.name);
  if (!member) return;
  device.wasRestricted = true;
  void changeMembership(session.sync.members, binderStore, member.id);
}

/** Faults that change the state of a device or the server. `percent` is the chance per operation. */
export const STATE_FAULTS = {
  offline: {
    percent: 14,
    apply: ({ random }, { platform }) =>
      platform.device.setState({ isOnline: random.isChosen(55) }),
  },
  restart: { percent: 6, apply: (_simulation, device) => device.restart() },
  expiredToken: { percent: 2, apply: ({ server }) => server.expireTokens() },
  droppedPush: {
    percent: 2,
    apply({ server: { behavior } }) {
      behavior.dropsPushes = !behavior.dropsPushes;
    },
  },
  fullQuota: { percent: 1, apply: ({ server }) => server.fullAccountNames.add(OWNER_ACCOUNT_NAME) },
  wrongClock: {
    percent: 3,
    apply({ random }, device) {
      device.clockOffsetMs = random.pickItem([-1, 0, 1, 40]) * DAY_MS;
    },
  },
  signOut: {
    percent: 1,
    apply: (_simulation, { platform }) => platform.cloud.setAccount('noAccount'),
  },
  accountSwitch: {
    percent: 1,
    apply: (_simulation, { platform }) => platform.cloud.setAccount('available', '_other'),
  },
  demotion: {
    percent: 3,
    apply: (simulation, device) =>
      restrictMember(simulation, device, (memberService, binderStore, memberId) =>
        memberService.changeRole(
          binderStore,
          memberId,
          simulation.random.pickItem(['viewer', 'editor']),
        ),
      ),
  },
  removal: {
    percent: 1,
    apply(simulation, device) {
      if (simulation.random.isChosen(50)) return;
      restrictMember(simulation, device, (memberService, binderStore, memberId) =>
        memberService.removeMember(binderStore, memberId),
      );
    },
  },
  newerAppVersion: {
    percent: 2,
    apply(simulation) {
      saveCloudRecord(simulation, { ...createEnvelope(simulation, 'vitalSign'), pulse: 61 });
      const profile = simulation.listCloudRecords().find(({ type }) => type === 'profile');
      const isSaved = saveCloudRecord(simulation, { ...profile, bloodType: 'O' });
      if (isSaved) simulation.extendedRecordIds.add(profile.id);
    },
  },
  invalidRecord: {
    percent: 1,
    apply: (simulation) =>
      saveCloudRecord(simulation, { ...createEnvelope(simulation, 'allergy'), substance: 7 }),
  },
};
