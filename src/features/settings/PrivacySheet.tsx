import type { ReactElement } from 'react';

import { Sheet } from '../../ui/Sheet';
import { PrivacySummary } from './PrivacySummary';

export function PrivacySheet(): ReactElement {
  return (
    <Sheet title="Privacy" closeLabel="Done">
      <PrivacySummary />
    </Sheet>
  );
}
