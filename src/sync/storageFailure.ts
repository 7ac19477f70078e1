import { isDiskFullError } from '../platform/files';
import { WriteRejection } from '../store/writeResult';

export function isStorageFailure(error: unknown): boolean {
  return error instanceof WriteRejection
    ? error.failure.kind === 'diskFull'
    : isDiskFullError(error);
}
