import type { CloudError, CloudErrorCode, CloudResult } from '../../../src/platform/cloud';

export class RequestRejection extends Error {
  readonly error: CloudError;

  constructor(code: CloudErrorCode, details: Omit<CloudError, 'code'> = {}) {
    super(`Request rejected with code ${code}`);
    this.error = { ...details, code };
  }
}

export function createFailure(error: CloudError): CloudResult<never> {
  return { kind: 'failure', error };
}

export function captureCloudResult<Value>(operation: () => Value): CloudResult<Value> {
  try {
    return { kind: 'success', value: operation() };
  } catch (error) {
    if (error instanceof RequestRejection) return createFailure(error.error);
    throw error;
  }
}
