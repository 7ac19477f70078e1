import { WriteRejection, type WriteFailure } from '../store/writeResult';
import { isZoneMissingError, RequestFailure } from './cloudErrors';
import { getAccountProblem, type AccountProblem } from './SyncRunner';

export type SharingProblem = AccountProblem | 'quotaExceeded' | 'zoneMissing' | 'tooManyMembers';

/** iCloud did not confirm the operation. It is safe to try again. */
export interface SharingFailure {
  kind: 'unavailable';
  problem: SharingProblem;
}

export type SharingResult<Success = { kind: 'done' }> = Success | SharingFailure | WriteFailure;

export function getSharingProblem(failure: unknown): SharingProblem {
  if (failure instanceof RequestFailure) {
    const { error } = failure;
    if (error.code === 'quotaExceeded') return 'quotaExceeded';
    if (error.code === 'tooManyParticipants') return 'tooManyMembers';
    if (isZoneMissingError(error)) return 'zoneMissing';
  }
  return getAccountProblem(failure);
}

export function getSharingFailure(failure: unknown): SharingFailure | WriteFailure {
  return failure instanceof WriteRejection
    ? failure.failure
    : { kind: 'unavailable', problem: getSharingProblem(failure) };
}
