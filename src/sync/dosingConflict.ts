import { compareStructural } from 'mobx';

import { embedInstructions } from '../domain/medicationInstructions';
import type { RecordEnvelope } from '../domain/records';
import { medicationSchema } from '../domain/records/medication';
import type { FieldEdit } from './mergeRecord';
import { isWinningEdit } from './mergeRules';

export const DOSING_FIELD_NAMES = ['schedule', 'instructions'];

const dosingSchema = medicationSchema.pick('schedule', 'instructions');

interface EditedCopy {
  record: RecordEnvelope;
  /** The edits that the other copy has not seen. */
  edits: FieldEdit[];
}

interface DosingConflict {
  /** To apply to the server copy. Empty when that copy wins. */
  localEdits: FieldEdit[];
  /** The losing schedule, whose steps hold their instructions. */
  losingEdit: FieldEdit;
}

function findEdit({ edits }: EditedCopy, fieldName: string): FieldEdit | undefined {
  return edits.find((edit) => edit.fieldName === fieldName);
}

function isLocalWinner(local: EditedCopy, server: EditedCopy): boolean {
  if (!findEdit(local, 'schedule')) return false;
  return !findEdit(server, 'schedule') || isWinningEdit(local.record, server.record, 'schedule');
}

/**
 * Instructions describe their schedule, so the two fields win or lose together when the copies
 * differ in both and contest either. A schedule edit wins over an edit of only the instructions.
 */
export function findDosingConflict(local: EditedCopy, server: EditedCopy): DosingConflict | null {
  const isContested = DOSING_FIELD_NAMES.some(
    (fieldName) => findEdit(local, fieldName) && findEdit(server, fieldName),
  );
  if (server.record.type !== 'medication' || !isContested) return null;

  const [winner, loser] = isLocalWinner(local, server) ? [local, server] : [server, local];
  const scheduleEdit = findEdit(winner, 'schedule');
  const losingEdit = findEdit(loser, 'schedule') ?? findEdit(loser, 'instructions');
  if (!scheduleEdit || !losingEdit) return null;
  if (!dosingSchema.allows(winner.record) || !dosingSchema.allows(loser.record)) return null;
  const { schedule, instructions } = winner.record;
  if (instructions === loser.record.instructions) return null;
  if (compareStructural(schedule, loser.record.schedule)) return null;

  const { timestamp } = findEdit(winner, 'instructions') ?? scheduleEdit;
  const instructionsEdit = { fieldName: 'instructions', value: instructions, timestamp };
  return {
    localEdits: winner === local ? [scheduleEdit, instructionsEdit] : [],
    losingEdit: {
      fieldName: 'schedule',
      value: embedInstructions(loser.record, instructions),
      timestamp: losingEdit.timestamp,
      instructionsTimestamp: loser.record.fieldTimestamps.instructions,
    },
  };
}
