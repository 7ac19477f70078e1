import { base64 } from '@scure/base';

import type {
  AccountStatus,
  Cloud,
  CloudError,
  CloudEvent,
  CloudRecordInput,
  CloudResult,
  CloudZone,
} from '../../../src/platform/cloud';
import type { Device } from '../../../src/platform/device';
import type { Files } from '../../../src/platform/files';
import type { Unsubscribe } from '../../../src/platform/subscription';
import { Emitter } from '../Emitter';
import { createFailure } from './cloudResults';
import type { CloudHandlers, CloudMethod, CloudTransport } from './FakeCloudServer';
import type { RecordUpload } from './recordHandlers';

type SendRequest = () => Promise<CloudResult<unknown>>;
export type RequestInterceptor = (
  method: CloudMethod,
  send: SendRequest,
) => ReturnType<SendRequest>;

/** One device's connection to a `FakeCloudServer`. */
export class FakeCloud implements Cloud {
  accountStatus: AccountStatus = 'available';
  accountName = '_anna';
  /** The method of each attempted server request. Account checks are answered on the device. */
  readonly requestLog: CloudMethod[] = [];
  readonly backgroundTaskIds = new Set<number>();
  /** Wraps each server request, to delay it or to replace its result. */
  interceptRequest: RequestInterceptor = (_method, send) => send();

  private readonly events = new Emitter<CloudEvent>();
  private readonly receivedUrls: string[] = [];
  private backgroundTaskCount = 0;
  private isSendingRequest = false;

  constructor(
    private readonly transport: CloudTransport,
    private readonly device: Pick<Device, 'getState'>,
    private readonly files: Files,
  ) {
    transport.onPush((accountName) => {
      // The device that made a change receives no push for it.
      const canReceive = !this.isSendingRequest && this.findConnectionError() === null;
      if (accountName === this.accountName && canReceive) this.events.emit('remoteChange');
    });
  }

  /** Changes the device's iCloud account and notifies the app. */
  setAccount(accountStatus: AccountStatus, accountName = this.accountName): void {
    this.accountStatus = accountStatus;
    this.accountName = accountName;
    this.events.emit('accountChanged');
  }

  /** Delivers `url` as the system does when the user taps an invitation. */
  deliverInvitation(url: string): void {
    this.receivedUrls.push(url);
    this.events.emit('invitationReceived');
  }

  /** Fails the next request for `method`. With `isCommitted`, the server applies it first. */
  failNextRequest(method: CloudMethod, error: CloudError, { isCommitted = false } = {}): void {
    const interceptOtherRequest = this.interceptRequest;
    let hasFailed = false;
    this.interceptRequest = async (requestMethod, send) => {
      if (hasFailed || requestMethod !== method) return interceptOtherRequest(requestMethod, send);
      hasFailed = true;
      if (isCommitted) await send();
      return createFailure(error);
    };
  }

  async getAccountStatus(): Promise<AccountStatus> {
    return this.accountStatus;
  }

  async getUserRecordName(): Promise<CloudResult<string>> {
    const error = this.findAccountError();
    return error ? createFailure(error) : { kind: 'success', value: this.accountName };
  }

  listZones = this.bindMethod('listZones');
  createZone = this.bindMethod('createZone');
  deleteZone = this.bindMethod('deleteZone');
  fetchRecords = this.bindMethod('fetchRecords');
  fetchDatabaseChanges = this.bindMethod('fetchDatabaseChanges');
  fetchZoneChanges = this.bindMethod('fetchZoneChanges');
  fetchShare = this.bindMethod('fetchShare');
  createShare = this.bindMethod('createShare');
  addParticipant = this.bindMethod('addParticipant');
  setParticipantPermission = this.bindMethod('setParticipantPermission');
  removeParticipant = this.bindMethod('removeParticipant');
  leaveShare = this.bindMethod('leaveShare');
  acceptInvitationUrl = this.bindMethod('acceptInvitationUrl');
  saveSubscription = this.bindMethod('saveSubscription');
  /** An invitation's ID is its URL. */
  acceptReceivedInvitation = this.bindMethod('acceptInvitationUrl');

  async saveRecords(zone: CloudZone, records: CloudRecordInput[]) {
    const { accountName } = this;
    const uploads = await Promise.all(records.map((record) => this.readUpload(record)));
    return this.sendRequest('saveRecords', [zone, uploads], accountName);
  }

  async downloadAsset(zone: CloudZone, recordName: string, uri: string): Promise<CloudResult> {
    const result = await this.sendRequest('downloadAsset', [zone, recordName]);
    if (result.kind === 'failure') return result;
    return this.files.writeBytes(uri, base64.decode(result.value)).then(
      () => ({ kind: 'success', value: null }),
      () => createFailure({ code: 'internalError' }),
    );
  }

  async takeReceivedInvitationIds(): Promise<string[]> {
    return this.receivedUrls.splice(0);
  }

  async beginBackgroundTask(): Promise<number> {
    this.backgroundTaskCount += 1;
    this.backgroundTaskIds.add(this.backgroundTaskCount);
    return this.backgroundTaskCount;
  }

  async endBackgroundTask(taskId: number): Promise<void> {
    this.backgroundTaskIds.delete(taskId);
  }

  onEvent(listener: (event: CloudEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  private bindMethod<Method extends CloudMethod>(method: Method) {
    return (...parameters: Parameters<CloudHandlers[Method]>) =>
      this.sendRequest(method, parameters);
  }

  private async sendRequest<Method extends CloudMethod>(
    method: Method,
    parameters: Parameters<CloudHandlers[Method]>,
    accountName = this.accountName,
  ) {
    this.requestLog.push(method);
    const result = await this.interceptRequest(method, async () => {
      const error = this.findConnectionError();
      if (error) return createFailure(error);
      this.isSendingRequest = true;
      const response = this.transport.sendRequest({ accountName, method, parameters });
      this.isSendingRequest = false;
      return response;
    });
    return result as CloudResult<ReturnType<CloudHandlers[Method]>>;
  }

  private findAccountError(): CloudError | null {
    if (this.accountStatus === 'available') return null;
    const isTemporary = this.accountStatus === 'temporarilyUnavailable';
    return { code: isTemporary ? 'accountTemporarilyUnavailable' : 'notAuthenticated' };
  }

  private findConnectionError(): CloudError | null {
    const { isOnline } = this.device.getState();
    return this.findAccountError() ?? (isOnline ? null : { code: 'networkUnavailable' });
  }

  private async readUpload({ asset, ...record }: CloudRecordInput): Promise<RecordUpload> {
    if (asset.kind !== 'upload') return { ...record, asset };
    const hasFile = this.files.getByteCount(asset.fileUri) !== null;
    const content = hasFile ? await this.files.readBase64(asset.fileUri) : null;
    return { ...record, asset: { kind: 'upload', base64: content } };
  }
}
