import { isDiskFullError } from '../platform/files';

export const DISK_FULL_MESSAGE =
  'Not saved. This iPhone’s storage is full. Free up some space, then try again.';

/** The toast for an exception that no caller expected. */
export function getErrorMessage(error: unknown): string {
  return isDiskFullError(error) ? DISK_FULL_MESSAGE : 'That didn’t work. Please try again.';
}
