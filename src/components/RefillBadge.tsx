import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import type { Medication } from '../domain/records';
import { formatRefillStatus, type RefillStatus } from '../domain/refillForecast';
import { getRefillStatus } from '../store/inventory';
import { Badge } from '../ui/Badge';
import { useBinderStore } from './BinderContext';
import { useServices } from './ServicesContext';
import { useComputed } from './useComputed';

/** Call inside an `observer` component. */
export function useRefillStatus(medication: Medication): RefillStatus | null {
  const binderStore = useBinderStore();
  const { device } = useServices();
  return useComputed(
    useCallback(
      () => getRefillStatus(binderStore, medication, device.nowMs),
      [binderStore, medication, device],
    ),
  );
}

export const RefillBadge = observer(function RefillBadge({
  medication,
}: {
  medication: Medication;
}) {
  const status = useRefillStatus(medication);
  const label = status?.isLow ? formatRefillStatus(status) : null;
  return label === null ? null : <Badge label={label} tone="warning" icon={RefreshCw} />;
});
