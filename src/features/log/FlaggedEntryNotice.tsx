import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Notice } from '../../ui/Notice';

export function FlaggedEntryNotice({ onShare }: { onShare: () => void }): ReactElement {
  return (
    <Notice
      tone="blue"
      icon={BellOff}
      title="A flagged note doesn’t alert anyone"
      message="Your family sees it when they next open the binder. Share it to tell someone now."
      actions={[{ label: 'Share', accessibilityLabel: 'Share this note', onPress: onShare }]}
    />
  );
}
