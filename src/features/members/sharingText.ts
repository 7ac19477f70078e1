import { ACCOUNT_PROBLEM_TEXTS, type NoticeText } from '../../components/syncText';
import type { WriteFailure } from '../../store/writeResult';
import type { JoinResult } from '../../sync/JoinService';
import type { SharingFailure, SharingProblem } from '../../sync/sharingResult';

type JoinFailure = Exclude<JoinResult, { binderId: string }>;

const PROBLEM_TEXTS: Record<SharingProblem, NoticeText> = {
  ...ACCOUNT_PROBLEM_TEXTS,
  quotaExceeded: {
    title: 'The owner’s iCloud storage is full',
    message: 'Try again once it has some free space.',
  },
  zoneMissing: {
    title: 'This binder is no longer in iCloud',
    message: 'Open iCloud sync, under More, to see what you can do.',
  },
  tooManyMembers: {
    title: 'This circle is as large as iCloud allows',
    message: 'Someone has to be removed before another person can join.',
  },
};

const WRITE_FAILURE_MESSAGES: Record<WriteFailure['kind'], string> = {
  forbidden: 'You don’t have permission to do this.',
  archived: 'This binder is archived.',
  limitReached: 'The free plan has room for two people.',
  notFound: 'They, or this binder, are no longer in the circle.',
  invalid: 'Check what you entered and try again.',
  diskFull: 'This iPhone’s storage is full. Free up some space, then try again.',
};

const JOIN_FAILURE_TEXTS: Record<Exclude<JoinFailure['kind'], 'unavailable'>, NoticeText> = {
  invalidLink: {
    title: 'That isn’t an invitation link',
    message: 'Copy the whole message. The link starts with icloud.com/share.',
  },
  linkExpired: {
    title: 'This invitation no longer works',
    message: 'It was canceled, or the binder was deleted. Ask for a new one.',
  },
  linkUsed: {
    title: 'This invitation was already used',
    message: 'Each link works for one person. Ask for one of your own.',
  },
  needsVerification: {
    title: 'iCloud needs to confirm it’s you',
    message: 'Tap the link in the message you received instead of pasting it.',
  },
};

/** `actionName` starts the title, as in `Inviting someone`. */
export function describeSharingFailure(
  actionName: string,
  failure: SharingFailure | WriteFailure,
): NoticeText {
  const title = `${actionName} didn’t finish`;
  if (failure.kind !== 'unavailable')
    return { title, message: WRITE_FAILURE_MESSAGES[failure.kind] };
  if (failure.problem === 'offline') {
    return { title: `${actionName} needs a connection`, message: 'Try again when you’re online.' };
  }
  const cause = PROBLEM_TEXTS[failure.problem];
  return { title, message: `${cause.title}. ${cause.message}` };
}

export function describeJoinFailure(failure: JoinFailure): NoticeText {
  return failure.kind === 'unavailable'
    ? describeSharingFailure('Joining', failure)
    : JOIN_FAILURE_TEXTS[failure.kind];
}
