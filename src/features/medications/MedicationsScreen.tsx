import type { ReactElement } from 'react';

import { useTabScreenProps } from '../../components/useTabScreenProps';
import { Screen } from '../../ui/Screen';

export function MedicationsScreen(): ReactElement {
  return <Screen title="Meds" {...useTabScreenProps()} />;
}
