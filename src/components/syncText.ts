import { formatCount } from '../domain/text';
import { formatRelativeInstant, type TimeDisplay } from '../domain/timeFormat';
import type { AccountProblem } from '../sync/SyncRunner';
import type { SyncProblem } from '../sync/syncStatus';

export interface NoticeText {
  title: string;
  message: string;
}

export const ACCOUNT_PROBLEM_TEXTS: Record<AccountProblem, NoticeText> = {
  offline: { title: 'You’re offline', message: 'Syncing continues when you’re back online.' },
  busy: { title: 'iCloud is busy', message: 'This usually passes in a few minutes.' },
  signedOut: {
    title: 'You’re signed out of iCloud',
    message: 'To sync again, open the Settings app and sign in to your Apple Account.',
  },
  accountUnavailable: {
    title: 'iCloud needs your attention',
    message: 'Open the Settings app and tap your name. It may ask for your password.',
  },
  accountRestricted: {
    title: 'iCloud is restricted on this iPhone',
    message: 'Screen Time or a work profile is blocking it. Check the Settings app.',
  },
  otherAccount: {
    title: 'This iPhone uses another iCloud account',
    message: 'To sync again, sign back in to the earlier account in the Settings app.',
  },
  diskFull: {
    title: 'This iPhone’s storage is full',
    message: 'Free up some space to sync again. Nothing you saved was erased.',
  },
  failed: { title: 'iCloud had a problem', message: 'Try again in a few minutes.' },
};

export function describeSyncProblem(problem: SyncProblem): NoticeText {
  switch (problem.kind) {
    case 'quotaExceeded': {
      const ownerName = problem.ownerDisplayName;
      return {
        title: `${ownerName === null ? 'Your' : `${ownerName}’s`} iCloud storage is full`,
        message: `New changes wait on this iPhone until ${ownerName === null ? 'you free' : `${ownerName} frees`} up some space in iCloud.`,
      };
    }
    case 'zoneMissing':
      return {
        title: 'This binder is no longer in iCloud',
        message:
          'It’s still on this iPhone. Upload it again and invite your circle back, or delete it here too.',
      };
    case 'refusedRecords':
      return {
        title: `iCloud didn’t accept ${formatCount(problem.recordCount, 'change')}`,
        message: 'Nothing was erased from this iPhone, but others can’t see it yet.',
      };
    default:
      return ACCOUNT_PROBLEM_TEXTS[problem.kind];
  }
}

export function describeUnreadableRecords(recordCount: number): NoticeText {
  return {
    title: `${formatCount(recordCount, 'item')} can’t be shown`,
    message:
      'A newer version of the app may have saved this. Update the app from the App Store. Until then, lists here may be incomplete.',
  };
}

export function formatLastSync(lastSyncedAt: number | null, display: TimeDisplay): string {
  return lastSyncedAt === null
    ? 'Not synced yet'
    : `Last synced ${formatRelativeInstant(lastSyncedAt, display)}`;
}

export function formatDownloadProgress(recordCount: number): string {
  return recordCount === 0
    ? 'Starting the download…'
    : `${recordCount.toLocaleString('en-US')} ${recordCount === 1 ? 'item' : 'items'} so far`;
}

export function formatImageCount(count: number): string {
  return formatCount(count, 'page or photo', 'pages or photos');
}
