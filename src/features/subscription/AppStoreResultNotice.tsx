import type { ReactElement } from 'react';

import { Notice } from '../../ui/Notice';
import type { Tone } from '../../ui/tokens';
import type { AppStoreResult } from './useAppStoreActions';

type NoticeKind = AppStoreResult | 'unreachable';

const RESULT_NOTICES: Record<NoticeKind, { tone: Tone; title: string; message: string }> = {
  purchased: {
    tone: 'accent',
    title: 'Thank you',
    message: 'The App Store is confirming your plan. If it doesn’t start soon, tap Restore.',
  },
  canceled: { tone: 'neutral', title: 'Purchase canceled', message: 'You weren’t charged.' },
  awaitingApproval: {
    tone: 'blue',
    title: 'Waiting for approval',
    message: 'Your plan starts as soon as the purchase is approved. You can close this.',
  },
  failed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Check your connection and your Apple Account’s payment method, then try again.',
  },
  restored: { tone: 'accent', title: 'Restored', message: 'Your Family plan is active.' },
  nothingToRestore: {
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'The Apple Account on this iPhone has no active Family plan.',
  },
  restoreFailed: {
    tone: 'warning',
    title: 'Restore didn’t finish',
    message: 'It needs a connection to the App Store, and it may ask you to sign in.',
  },
  unreachable: {
    tone: 'warning',
    title: 'Can’t reach the App Store',
    message: 'Check your connection and try again.',
  },
};

export function AppStoreResultNotice({ result }: { result: NoticeKind }): ReactElement {
  return <Notice isAnnounced {...RESULT_NOTICES[result]} />;
}
