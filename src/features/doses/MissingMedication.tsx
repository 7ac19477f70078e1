import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function MissingMedication(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Pill}
        tone="neutral"
        title="This is no longer in the binder"
        message="It was changed or deleted. Go back to see the current list."
      />
    </Screen>
  );
}
