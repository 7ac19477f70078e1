import type {
  CloudRecord,
  CloudRecordInput,
  CloudRecordResult,
  CloudZone,
  ZoneChanges,
} from '../../../src/platform/cloud';
import { captureCloudResult, RequestRejection } from './cloudResults';
import { checkZoneAccount, type CloudState } from './CloudState';
import type { FakeZone } from './FakeZone';
import { VALID_NAME_PATTERN } from './zoneHandlers';

const MAX_RECORD_LENGTH = 1_000_000;
const MAX_REQUEST_LENGTH = 2_000_000;
const MAX_ASSET_BASE64_LENGTH = (50_000_000 * 4) / 3;

/** A `CloudRecordInput` whose file has been read. `base64` is null when the file is absent. */
export interface RecordUpload extends Omit<CloudRecordInput, 'asset'> {
  asset: { kind: 'keep' } | { kind: 'remove' } | { kind: 'upload'; base64: string | null };
}

function resolveAsset({ asset }: RecordUpload, storedBase64: string | null): string | null {
  if (asset.kind !== 'upload') return asset.kind === 'keep' ? storedBase64 : null;
  if (asset.base64 === null) throw new RequestRejection('assetFileNotFound');
  if (asset.base64.length > MAX_ASSET_BASE64_LENGTH) throw new RequestRejection('limitExceeded');
  return asset.base64;
}

export function createRecordHandlers(state: CloudState, accountName: string) {
  const { behavior } = state;

  function checkItemError(operation: 'save' | 'fetch', recordName: string): void {
    const error = behavior.getItemError(operation, recordName);
    if (error) throw new RequestRejection(error.code, error);
  }

  function requireWritableZone(cloudZone: CloudZone): FakeZone {
    const zone = state.requireZone(accountName, cloudZone);
    if (zone.findMember(accountName)?.permission === 'readOnly') {
      throw new RequestRejection('permissionFailure');
    }
    return zone;
  }

  function saveRecord(zone: FakeZone, upload: RecordUpload): CloudRecord {
    const { recordName, payload, systemFields } = upload;
    const stored = zone.records.get(recordName);
    checkItemError('save', recordName);
    if (!VALID_NAME_PATTERN.test(recordName)) throw new RequestRejection('invalidArguments');
    if (payload.length > MAX_RECORD_LENGTH) throw new RequestRejection('limitExceeded');
    if (!stored && systemFields !== null) throw new RequestRejection('unknownItem');
    if (stored && systemFields !== stored.record.systemFields) {
      const details = behavior.attachesServerRecord ? { serverRecord: stored.record } : {};
      throw new RequestRejection('serverRecordChanged', details);
    }
    if (state.fullAccountNames.has(zone.ownerName)) throw new RequestRejection('quotaExceeded');

    const assetBase64 = resolveAsset(upload, stored?.assetBase64 ?? null);
    const changeTag = state.generateSequenceNumber().toString(36);
    const modifiedAt = state.generateSaveTime();
    const createdAt = stored?.record.createdAt ?? modifiedAt;
    const record = {
      recordName,
      payload,
      changeTag,
      systemFields: `archive-${changeTag}`,
      createdAt,
      modifiedAt,
    };
    zone.putRecord(record, assetBase64);
    return record;
  }

  function fetchRecord(zone: FakeZone, recordName: string): CloudRecordResult {
    const result = captureCloudResult(() => {
      checkItemError('fetch', recordName);
      const stored = zone.records.get(recordName);
      if (!stored) throw new RequestRejection('unknownItem');
      return stored.record;
    });
    return { recordName, result };
  }

  return {
    saveRecords(cloudZone: CloudZone, uploads: RecordUpload[]): CloudRecordResult[] {
      checkZoneAccount(accountName, cloudZone);
      const requestLength = uploads.reduce((total, { payload }) => total + payload.length, 0);
      if (uploads.length > behavior.maxItemCount || requestLength > MAX_REQUEST_LENGTH) {
        throw new RequestRejection('limitExceeded');
      }
      if (new Set(uploads.map(({ recordName }) => recordName)).size < uploads.length) {
        throw new RequestRejection('invalidArguments');
      }
      if (behavior.batchFailureShape === 'request') requireWritableZone(cloudZone);
      const results = uploads.map((upload) => ({
        recordName: upload.recordName,
        result: captureCloudResult(() => saveRecord(requireWritableZone(cloudZone), upload)),
      }));
      if (results.some(({ result }) => result.kind === 'success')) {
        state.publishChange(requireWritableZone(cloudZone));
      }
      return behavior.orderPage(results);
    },

    fetchRecords(cloudZone: CloudZone, recordNames: string[]): CloudRecordResult[] {
      if (recordNames.length > behavior.maxItemCount) throw new RequestRejection('limitExceeded');
      const zone = state.requireZone(accountName, cloudZone);
      return behavior.orderPage(recordNames.map((recordName) => fetchRecord(zone, recordName)));
    },

    fetchZoneChanges(cloudZone: CloudZone, token: string | null): ZoneChanges {
      const zone = state.requireZone(accountName, cloudZone);
      const pageSize = behavior.shouldReturnEmptyPage() ? 0 : behavior.pageSize;
      const page = zone.readChanges(token, pageSize);
      const records = page.records.map(({ recordName }) => fetchRecord(zone, recordName));
      return { ...page, records: behavior.orderPage(records) };
    },

    /** Returns the asset as base64. */
    downloadAsset(cloudZone: CloudZone, recordName: string): string {
      const stored = state.requireZone(accountName, cloudZone).records.get(recordName);
      if (!stored) throw new RequestRejection('unknownItem');
      if (stored.assetBase64 === null) throw new RequestRejection('assetNotAvailable');
      return stored.assetBase64;
    },
  };
}
