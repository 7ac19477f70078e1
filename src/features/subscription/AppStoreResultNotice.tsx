import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '../../ui/Notice';
import type { AppStoreResult } from './useAppStoreActions';

type NoticeKind = AppStoreResult | 'unreachable';

const RESULT_NOTICES: Record<NoticeKind, ComponentProps<typeof Notice>> = {
  purchased: {
    tone: 'accent',
    icon: CircleCheck,
    title: 'Thank you',
    message: 'The App Store is confirming your plan. If it doesn’t start soon, tap Restore.',
  },
  canceled: { tone: 'neutral', title: 'Purchase canceled', message: 'You weren’t charged.' },
  awaitingApproval: {
    tone: 'blue',
    icon: Clock,
    title: 'Waiting for approval',
    message: 'Your plan starts as soon as the purchase is approved. You can close this.',
  },
  failed: {
    tone: 'danger',
    icon: CircleAlert,
    title: 'The purchase didn’t go through',
    message: 'Check your connection and your Apple Account’s payment method, then try again.',
  },
  restored: {
    tone: 'accent',
    icon: CircleCheck,
    title: 'Restored',
    message: 'Your Family plan is active.',
  },
  nothingToRestore: {
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'The Apple Account on this iPhone has no active Family plan.',
  },
  restoreFailed: {
    tone: 'warning',
    icon: CloudOff,
    title: 'Restore didn’t finish',
    message: 'It needs a connection to the App Store, and it may ask you to sign in.',
  },
  unreachable: {
    tone: 'warning',
    icon: CloudOff,
    title: 'Can’t reach the App Store',
    message: 'Check your connection and try again.',
  },
};

export function AppStoreResultNotice({ result }: { result: NoticeKind }): ReactElement {
  return <Notice isAnnounced {...RESULT_NOTICES[result]} />;
}
