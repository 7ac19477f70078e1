import { compareStructural } from 'mobx';

import type { FieldTimestamp, RecordEnvelope } from '../domain/records';
import { DOSING_FIELD_NAMES, findDosingConflict } from './dosingConflict';
import {
  advanceTimestamp,
  getFieldValue,
  isLaterTimestamp,
  listLaterFieldNames,
} from './fieldTimestamps';
import { isConflictFreeField, isWinningEdit } from './mergeRules';

export interface FieldEdit {
  fieldName: string;
  value: unknown;
  timestamp: FieldTimestamp;
  /** For a schedule that holds its instructions, which can be edited without it. */
  instructionsTimestamp?: FieldTimestamp | undefined;
}

export interface MergeResult {
  /** The `server` argument itself when the local copy adds nothing to it. */
  record: RecordEnvelope;
  losingEdits: FieldEdit[];
}

/** Lists the edits of `record` that were made after `base` and that `other` has not seen. */
function listUnseenEdits(
  record: RecordEnvelope,
  other: RecordEnvelope,
  base: RecordEnvelope | null,
): FieldEdit[] {
  return listLaterFieldNames(record, base).flatMap((fieldName) => {
    const timestamp = record.fieldTimestamps[fieldName];
    const otherTimestamp = other.fieldTimestamps[fieldName];
    // After a lost response, both copies hold edits of one device, and those are in sequence.
    const isSeen =
      otherTimestamp?.deviceId === timestamp?.deviceId &&
      !isLaterTimestamp(timestamp, otherTimestamp);
    return timestamp && !isSeen
      ? { fieldName, timestamp, value: getFieldValue(record, fieldName) }
      : [];
  });
}

function applyEdit(record: RecordEnvelope, edit: FieldEdit): RecordEnvelope {
  const { fieldName, value } = edit;
  const timestamp = advanceTimestamp(edit.timestamp, record.fieldTimestamps[fieldName]);
  const fieldTimestamps = { ...record.fieldTimestamps, [fieldName]: timestamp };
  return { ...record, [fieldName]: value, fieldTimestamps };
}

/** Returns the deletion in `edits`, when `liveEdits` changed the record without seeing it. */
function findContestedDeletion(type: string, edits: FieldEdit[], liveEdits: FieldEdit[]) {
  const deletion = edits.find(
    ({ fieldName, value }) => fieldName === 'deletedAt' && value !== null,
  );
  const edit = liveEdits.find(({ fieldName }) => !isConflictFreeField(type, fieldName));
  return deletion && edit ? { deletion, edit } : null;
}

/**
 * Merges a pending `local` record into the `server` copy, field by field. `base` is the server
 * copy that `local` was edited from, or null for a record that was created on this device.
 * A deletion loses to a concurrent edit or restore, so that neither member's intent is hidden.
 */
export function mergeRecord(
  local: RecordEnvelope,
  server: RecordEnvelope,
  base: RecordEnvelope | null,
): MergeResult {
  const localEdits = listUnseenEdits(local, server, base);
  const serverEdits = listUnseenEdits(server, local, base);
  const losingEdits: FieldEdit[] = [];
  let record = server;

  const localDeletion =
    server.deletedAt === null ? findContestedDeletion(server.type, localEdits, serverEdits) : null;
  const serverDeletion =
    local.deletedAt === null ? findContestedDeletion(server.type, serverEdits, localEdits) : null;
  const contested = localDeletion ?? serverDeletion;
  if (contested) losingEdits.push(contested.deletion);
  if (serverDeletion) {
    record = applyEdit(record, { ...serverDeletion.edit, fieldName: 'deletedAt', value: null });
  }

  const dosingConflict = findDosingConflict(
    { record: local, edits: localEdits },
    { record: server, edits: serverEdits },
  );
  if (dosingConflict) {
    record = dosingConflict.localEdits.reduce(applyEdit, record);
    losingEdits.push(dosingConflict.losingEdit);
  }

  for (const [fieldName, timestamp] of Object.entries(local.fieldTimestamps)) {
    if (dosingConflict && DOSING_FIELD_NAMES.includes(fieldName)) continue;
    if (fieldName === 'deletedAt' && contested) continue;
    const localEdit = { fieldName, timestamp, value: getFieldValue(local, fieldName) };
    const serverEdit = serverEdits.find((edit) => edit.fieldName === fieldName);
    if (!serverEdit || !localEdits.some((edit) => edit.fieldName === fieldName)) {
      const isLater = isLaterTimestamp(timestamp, server.fieldTimestamps[fieldName]);
      if (isLater) record = applyEdit(record, localEdit);
    } else if (!compareStructural(localEdit.value, serverEdit.value)) {
      const isLocalWinner = isWinningEdit(local, server, fieldName);
      if (isLocalWinner) record = applyEdit(record, localEdit);
      if (fieldName !== 'deletedAt' && !isConflictFreeField(server.type, fieldName)) {
        losingEdits.push(isLocalWinner ? serverEdit : localEdit);
      }
    }
  }
  return { record, losingEdits };
}
