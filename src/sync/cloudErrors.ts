import type { CloudError, CloudErrorCode, CloudResult } from '../platform/cloud';

/** Why no request of this account can succeed now. */
export type ConnectionProblem =
  'offline' | 'busy' | 'signedOut' | 'accountUnavailable' | 'accountRestricted' | 'otherAccount';

const CONNECTION_PROBLEMS: Partial<Record<CloudErrorCode, ConnectionProblem>> = {
  accountTemporarilyUnavailable: 'accountUnavailable',
  managedAccountRestricted: 'accountRestricted',
  networkFailure: 'offline',
  networkUnavailable: 'offline',
  notAuthenticated: 'signedOut',
  requestRateLimited: 'busy',
  serverResponseLost: 'offline',
  serviceUnavailable: 'busy',
};

/** Sending the same record again would fail in the same way. */
const PERMANENT_RECORD_ERRORS: CloudErrorCode[] = [
  'assetFileNotFound',
  'constraintViolation',
  'invalidArguments',
  'limitExceeded',
  'referenceViolation',
  'serverRejectedRequest',
];

/** The same request may succeed later, with no action by the user. */
const TRANSIENT_ERRORS: CloudErrorCode[] = [
  'assetFileModified',
  'assetNotAvailable',
  'batchRequestFailed',
  'operationCancelled',
  'serverRecordChanged',
  'zoneBusy',
];

/** Ends the current work of every binder. */
export class ConnectionFailure extends Error {
  constructor(readonly problem: ConnectionProblem) {
    super(`Cloud connection failed with problem ${problem}`);
  }
}

/** Ends the current work of one binder. */
export class RequestFailure extends Error {
  constructor(readonly error: CloudError) {
    super(`Cloud request failed with code ${error.code}`);
  }
}

export function findConnectionProblem({ code }: CloudError): ConnectionProblem | null {
  return CONNECTION_PROBLEMS[code] ?? null;
}

export function isPermanentRecordError({ code }: CloudError): boolean {
  return PERMANENT_RECORD_ERRORS.includes(code);
}

export function isTransientError({ code }: CloudError): boolean {
  return TRANSIENT_ERRORS.includes(code);
}

export function isZoneMissingError({ code }: CloudError): boolean {
  return code === 'zoneNotFound' || code === 'userDeletedZone';
}

/** A removed participant may receive any of these. */
export function isAccessError(error: CloudError): boolean {
  return (
    isZoneMissingError(error) ||
    error.code === 'permissionFailure' ||
    error.code === 'changeTokenExpired'
  );
}

export function hasErrorCode<Value>(result: CloudResult<Value>, code: CloudErrorCode): boolean {
  return result.kind === 'failure' && result.error.code === code;
}

export function requireSuccess<Value>(result: CloudResult<Value>): Value {
  if (result.kind === 'failure') throw new RequestFailure(result.error);
  return result.value;
}
