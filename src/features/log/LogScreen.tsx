import type { ReactElement } from 'react';

import { useTabScreenProps } from '../../components/useTabScreenProps';
import { Screen } from '../../ui/Screen';

export function LogScreen(): ReactElement {
  return <Screen title="Log" {...useTabScreenProps()} />;
}
