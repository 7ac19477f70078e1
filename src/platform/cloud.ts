import type { Unsubscribe } from './subscription';

/** `CKError.Code` case names. Any other failure is reported as `internalError`. */
export type CloudErrorCode =
  | 'accountTemporarilyUnavailable'
  | 'alreadyShared'
  | 'assetFileModified'
  | 'assetFileNotFound'
  | 'assetNotAvailable'
  | 'badContainer'
  | 'badDatabase'
  | 'batchRequestFailed'
  | 'changeTokenExpired'
  | 'constraintViolation'
  | 'incompatibleVersion'
  | 'internalError'
  | 'invalidArguments'
  | 'limitExceeded'
  | 'managedAccountRestricted'
  | 'missingEntitlement'
  | 'networkFailure'
  | 'networkUnavailable'
  | 'notAuthenticated'
  | 'operationCancelled'
  | 'participantMayNeedVerification'
  | 'permissionFailure'
  | 'quotaExceeded'
  | 'referenceViolation'
  | 'requestRateLimited'
  | 'serverRecordChanged'
  | 'serverRejectedRequest'
  | 'serverResponseLost'
  | 'serviceUnavailable'
  | 'tooManyParticipants'
  | 'unknownItem'
  | 'userDeletedZone'
  | 'zoneBusy'
  | 'zoneNotFound';

/** `partialFailure` never appears: the native module unwraps it into its item errors. */
export interface CloudError {
  code: CloudErrorCode;
  retryAfterSeconds?: number;
  /** May accompany `serverRecordChanged`. */
  serverRecord?: CloudRecord;
  isEncryptedDataReset?: boolean;
}

export type CloudResult<Value = null> =
  { kind: 'success'; value: Value } | { kind: 'failure'; error: CloudError };

export type AccountStatus =
  'available' | 'noAccount' | 'restricted' | 'couldNotDetermine' | 'temporarilyUnavailable';

export type CloudScope = 'private' | 'shared';

export interface CloudZone {
  scope: CloudScope;
  /** The owner's real user record name, never `__defaultOwner__`. */
  ownerName: string;
  zoneName: string;
}

export interface CloudRecord {
  recordName: string;
  /** Null when the encrypted field is absent. */
  payload: string | null;
  changeTag: string;
  /** Opaque archive of the system fields, required to update the record. */
  systemFields: string;
  /** Server times, in epoch milliseconds. */
  createdAt: number;
  modifiedAt: number;
}

export interface CloudRecordInput {
  recordName: string;
  payload: string;
  /** Null inserts the record. */
  systemFields: string | null;
  asset: { kind: 'keep' } | { kind: 'remove' } | { kind: 'upload'; fileUri: string };
}

export interface CloudRecordResult {
  recordName: string;
  result: CloudResult<CloudRecord>;
}

export type CloudPermission = 'readOnly' | 'readWrite';

export interface CloudParticipant {
  participantId: string;
  /** The real user record name; null until the invitation is accepted. */
  userRecordName: string | null;
  isOwner: boolean;
  isCurrentUser: boolean;
  permission: CloudPermission;
  status: 'pending' | 'accepted' | 'removed' | 'unknown';
  /** The one-time link. Present only on the owner's device, for a pending participant. */
  invitationUrl: string | null;
}

export interface CloudShare {
  /** On a participant's device, may hold only the owner and the current user. */
  participants: CloudParticipant[];
}

export interface DatabaseChanges {
  changedZones: CloudZone[];
  deletedZones: { zone: CloudZone; reason: 'deleted' | 'purged' | 'encryptedDataReset' }[];
  token: string;
  hasMore: boolean;
}

export interface ZoneChanges {
  /** In no particular order, without assets. */
  records: CloudRecordResult[];
  /** True when this page includes a change to the zone's share; read it with `fetchShare`. */
  hasShareChanged: boolean;
  token: string;
  hasMore: boolean;
}

export type CloudEvent = 'accountChanged' | 'remoteChange' | 'invitationReceived';

/** One method for each CloudKit request. Methods return failures as values and do not reject. */
export interface Cloud {
  getAccountStatus(): Promise<AccountStatus>;
  getUserRecordName(): Promise<CloudResult<string>>;

  listZones(scope: CloudScope): Promise<CloudResult<CloudZone[]>>;
  createZone(zone: CloudZone): Promise<CloudResult>;
  deleteZone(zone: CloudZone): Promise<CloudResult>;

  /** Saves non-atomically with the `ifServerRecordUnchanged` policy. */
  saveRecords(
    zone: CloudZone,
    records: CloudRecordInput[],
  ): Promise<CloudResult<CloudRecordResult[]>>;
  /** Fetches without assets. */
  fetchRecords(zone: CloudZone, recordNames: string[]): Promise<CloudResult<CloudRecordResult[]>>;
  /** Fails with `assetNotAvailable` when the record has no asset. */
  downloadAsset(zone: CloudZone, recordName: string, destinationUri: string): Promise<CloudResult>;
  fetchDatabaseChanges(
    scope: CloudScope,
    token: string | null,
  ): Promise<CloudResult<DatabaseChanges>>;
  fetchZoneChanges(zone: CloudZone, token: string | null): Promise<CloudResult<ZoneChanges>>;

  /** Fails with `unknownItem` when the zone has no share. */
  fetchShare(zone: CloudZone): Promise<CloudResult<CloudShare>>;
  createShare(zone: CloudZone): Promise<CloudResult<CloudShare>>;
  /** Adds a one-time URL participant and returns it from the saved share. */
  addParticipant(
    zone: CloudZone,
    permission: CloudPermission,
  ): Promise<CloudResult<CloudParticipant>>;
  /** Fails with `unknownItem` when `participantId` is not on the share. */
  setParticipantPermission(
    zone: CloudZone,
    participantId: string,
    permission: CloudPermission,
  ): Promise<CloudResult<CloudShare>>;
  /** Succeeds when `participantId` is already absent. */
  removeParticipant(zone: CloudZone, participantId: string): Promise<CloudResult<CloudShare>>;
  leaveShare(zone: CloudZone): Promise<CloudResult>;

  /** Returns the IDs of the invitations that the system delivered since the previous call. */
  takeReceivedInvitationIds(): Promise<string[]>;
  /** May be retried with the same `invitationId` after a failure. */
  acceptReceivedInvitation(invitationId: string): Promise<CloudResult<CloudZone>>;
  /** The returned zone has the `private` scope when the owner opens their own link. */
  acceptInvitationUrl(url: string): Promise<CloudResult<CloudZone>>;

  /** Saves the silent-push subscription of `scope` and registers for remote notifications. */
  saveSubscription(scope: CloudScope): Promise<CloudResult>;
  beginBackgroundTask(): Promise<number>;
  endBackgroundTask(taskId: number): Promise<void>;

  onEvent(listener: (event: CloudEvent) => void): Unsubscribe;
}
