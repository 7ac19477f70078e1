import type { CloudRecord, CloudRecordInput, CloudRecordResult } from '../platform/cloud';
import type { BinderSync } from './BinderSync';

/** Sends `inputs`, halving an oversized request. An error of the request becomes each item's. */
export async function saveRecords(
  sync: BinderSync,
  inputs: CloudRecordInput[],
): Promise<CloudRecordResult[]> {
  const result = await sync.connection.tryRequest((cloud) => cloud.saveRecords(sync.zone, inputs));
  if (result.kind === 'success') {
    const payloads = new Map(inputs.map(({ recordName, payload }) => [recordName, payload]));
    return result.value.map(({ recordName, result: itemResult }) => {
      if (itemResult.kind === 'failure') return { recordName, result: itemResult };
      const value = { ...itemResult.value, payload: payloads.get(recordName) ?? null };
      return { recordName, result: { kind: 'success', value } };
    });
  }
  if (result.error.code !== 'limitExceeded' || inputs.length === 1) {
    return inputs.map(({ recordName }) => ({ recordName, result }));
  }
  const middleIndex = Math.ceil(inputs.length / 2);
  const firstResults = await saveRecords(sync, inputs.slice(0, middleIndex));
  return [...firstResults, ...(await saveRecords(sync, inputs.slice(middleIndex)))];
}

export function listSuccessfulRecords(results: CloudRecordResult[]): CloudRecord[] {
  return results.flatMap(({ result }) => (result.kind === 'success' ? result.value : []));
}
