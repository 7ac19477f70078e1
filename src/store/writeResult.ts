import type { TierLimit } from '../domain/tier';
import { isDiskFullError } from '../platform/files';

export type WriteFailure =
  | { kind: 'forbidden' }
  | { kind: 'archived' }
  | { kind: 'limitReached'; limit: TierLimit }
  | { kind: 'notFound' }
  /** Holds names only, never values, because values are health information. */
  | { kind: 'invalid'; fieldNames: string[] }
  | { kind: 'diskFull' };

export type WriteResult<Value = void> = { kind: 'saved'; value: Value } | WriteFailure;

/** Aborts the enclosing transaction; `captureWriteResult` converts it to its `failure`. */
export class WriteRejection extends Error {
  constructor(readonly failure: WriteFailure) {
    super(`Write rejected with failure ${JSON.stringify(failure)}`);
  }
}

export function captureWriteResult<Value>(transaction: () => Value): WriteResult<Value> {
  try {
    return { kind: 'saved', value: transaction() };
  } catch (error) {
    if (error instanceof WriteRejection) return error.failure;
    if (isDiskFullError(error)) return { kind: 'diskFull' };
    throw error;
  }
}

/** Returns the saved value or throws. Inside a write, a failure rolls back the outer write too. */
export function requireSaved<Value>(result: WriteResult<Value>): Value {
  if (result.kind !== 'saved') throw new WriteRejection(result);
  return result.value;
}
