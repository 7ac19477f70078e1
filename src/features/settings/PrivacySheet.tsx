import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { CloseButton } from '../../ui/Sheet';
import { PrivacySummary } from './PrivacySummary';

export function PrivacySheet(): ReactElement {
  return (
    <Screen barLeft={null} barTitle="Privacy" barRight={<CloseButton label="Done" />}>
      <PrivacySummary />
    </Screen>
  );
}
