import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { PrintoutFailure } from '../services/PrintoutController';
import { Notice } from '../ui/Notice';
import type { PrintoutHandle } from './usePrintout';

const FAILURE_TEXTS: Record<PrintoutFailure, { title: string; message: string }> = {
  timeout: { title: 'The PDF took too long', message: 'It may be too large for this iPhone.' },
  diskFull: { title: 'This iPhone is out of space', message: 'Free some space to make the PDF.' },
  error: { title: 'The PDF couldn’t be made', message: 'Everything in the binder is still here.' },
};

export interface PrintoutFallback {
  /** Follows the sentence that names the cause. */
  message: string;
  action: { label: string; onPress: () => void };
}

interface PrintoutFailureNoticeProps {
  handle: PrintoutHandle;
  /** A smaller PDF to offer. */
  fallback?: PrintoutFallback;
}

export function PrintoutFailureNotice({
  handle: { state, retryRender },
  fallback,
}: PrintoutFailureNoticeProps): ReactElement | null {
  if (state.kind !== 'failed') return null;
  const { title, message } = FAILURE_TEXTS[state.reason];
  const retryAction = { label: 'Try again', onPress: retryRender };
  return (
    <Notice
      isAnnounced
      icon={TriangleAlert}
      title={title}
      message={fallback ? `${message} ${fallback.message}` : message}
      actions={fallback ? [fallback.action, retryAction] : [retryAction]}
    />
  );
}
