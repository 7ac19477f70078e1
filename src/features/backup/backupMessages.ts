import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_ENTRY_BYTE_COUNT,
  MAX_ENTRY_COUNT,
} from '../../domain/backupFormat';
import { NO_BREAK_SPACE } from '../../domain/text';
import type { BackupFailure } from '../../services/backup/backupResult';

/** `unexpected` is an error that the service rethrew. */
export type BackupTaskFailure = Exclude<BackupFailure, 'canceled'> | 'unexpected';

export const SIZE_LIMIT_TEXT = `A backup can be up to ${MAX_BACKUP_BYTE_COUNT / 1e9}${NO_BREAK_SPACE}GB, zipped or unpacked`;

export const FAILURE_TEXTS: Record<BackupTaskFailure, { title: string; message: string }> = {
  diskFull: {
    title: 'This iPhone’s storage is full',
    message: 'Nothing was changed. Free up some space, then try again.',
  },
  tooLarge: {
    title: 'This backup is too large',
    message: `${SIZE_LIMIT_TEXT}, and hold up to ${MAX_ENTRY_COUNT.toLocaleString('en-US')} files of ${MAX_ENTRY_BYTE_COUNT / 1e6}${NO_BREAK_SPACE}MB or less.`,
  },
  forbidden: {
    title: 'View only',
    message: 'The owner, or anyone who can make changes, can back up this binder.',
  },
  firstDownloadPending: {
    title: 'This binder is still downloading',
    message:
      'A backup now would leave things out. Stay online, and you can save one when it’s done.',
  },
  notBackup: {
    title: 'This file isn’t a binder backup',
    message: 'Look for a zip file with “Binder backup” in its name.',
  },
  truncated: {
    title: 'This file is incomplete',
    message: 'Its end is missing, as if a download stopped early. Download or copy it again.',
  },
  damaged: {
    title: 'This backup is damaged',
    message: 'Part of it is missing or has changed, so nothing was restored. Try another copy.',
  },
  unsupportedZip: {
    title: 'This zip file can’t be opened',
    message:
      'It has a password or an unusual format. Choose the original backup, or unzip it and compress it again in Files.',
  },
  newerVersion: {
    title: 'This backup needs a newer app',
    message: 'A newer version of the app saved it. Update in the App Store, then try again.',
  },
  limitReached: {
    title: 'The free plan has room for one binder',
    message: 'A restored binder counts as another one, so nothing was restored.',
  },
  unexpected: {
    title: 'That didn’t work',
    message: 'Nothing was changed. Please try again.',
  },
};
