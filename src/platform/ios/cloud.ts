import { requireNativeModule } from 'expo';

import type { Cloud, CloudEvent, CloudResult } from '../cloud';

type CloudFunctionName = Exclude<keyof Cloud, 'onEvent'>;

/** modules/binder-cloud returns each `CloudResult` as JSON text, and other values as they are. */
type NativeCloud = {
  [Name in CloudFunctionName]: Awaited<ReturnType<Cloud[Name]>> extends CloudResult<unknown>
    ? (...parameters: Parameters<Cloud[Name]>) => Promise<string>
    : Cloud[Name];
} & {
  addListener(
    eventName: 'onCloudEvent',
    listener: (body: { event: CloudEvent }) => void,
  ): { remove(): void };
};

/** The bridge rejects when it cannot convert an argument; `Cloud` methods never reject. */
async function parseResult<Value>(response: Promise<string>): Promise<CloudResult<Value>> {
  try {
    return JSON.parse(await response) as CloudResult<Value>;
  } catch {
    return { kind: 'failure', error: { code: 'internalError' } };
  }
}

export function createCloud(): Cloud {
  const native = requireNativeModule<NativeCloud>('BinderCloud');
  return {
    getAccountStatus: () => native.getAccountStatus(),
    getUserRecordName: () => parseResult(native.getUserRecordName()),
    listZones: (scope) => parseResult(native.listZones(scope)),
    createZone: (zone) => parseResult(native.createZone(zone)),
    deleteZone: (zone) => parseResult(native.deleteZone(zone)),
    saveRecords: (zone, records) => parseResult(native.saveRecords(zone, records)),
    fetchRecords: (zone, recordNames) => parseResult(native.fetchRecords(zone, recordNames)),
    downloadAsset: (zone, recordName, destinationUri) =>
      parseResult(native.downloadAsset(zone, recordName, destinationUri)),
    fetchDatabaseChanges: (scope, token) => parseResult(native.fetchDatabaseChanges(scope, token)),
    fetchZoneChanges: (zone, token) => parseResult(native.fetchZoneChanges(zone, token)),
    fetchShare: (zone) => parseResult(native.fetchShare(zone)),
    createShare: (zone) => parseResult(native.createShare(zone)),
    addParticipant: (zone, permission) => parseResult(native.addParticipant(zone, permission)),
    setParticipantPermission: (zone, participantId, permission) =>
      parseResult(native.setParticipantPermission(zone, participantId, permission)),
    removeParticipant: (zone, participantId) =>
      parseResult(native.removeParticipant(zone, participantId)),
    leaveShare: (zone) => parseResult(native.leaveShare(zone)),
    takeReceivedInvitationIds: () => native.takeReceivedInvitationIds(),
    acceptReceivedInvitation: (invitationId) =>
      parseResult(native.acceptReceivedInvitation(invitationId)),
    acceptInvitationUrl: (url) => parseResult(native.acceptInvitationUrl(url)),
    saveSubscription: (scope) => parseResult(native.saveSubscription(scope)),
    beginBackgroundTask: () => native.beginBackgroundTask(),
    endBackgroundTask: (taskId) => native.endBackgroundTask(taskId),
    onEvent(listener) {
      const subscription = native.addListener('onCloudEvent', ({ event }) => listener(event));
      return () => subscription.remove();
    },
  };
}
